import { ACTIVATION_CODE_LIFETIME_MS } from '@glazeday/domain/activation-code';
import { installerReferenceSchema, type IssuedCode } from '@glazeday/domain/commands/people';
import { getFirestore, type Transaction } from 'firebase-admin/firestore';
import { requireActiveInstaller } from '../../core/active-installer';
import { writeAuditEntry } from '../../core/audit';
import { getCollection } from '../../core/documents';
import { parseInput } from '../../core/errors';
import type { CommandContext } from '../../core/office-command';
import { ensureInstallerAccount } from './auth-accounts';
import { sendCodeMessage } from './code-message';
import { generateActivationCode } from './generate-code';

export async function issueActivationCode(
  input: unknown,
  context: CommandContext,
): Promise<IssuedCode> {
  const { installerId } = parseInput(installerReferenceSchema, input);
  const expiresAt = new Date(Date.now() + ACTIVATION_CODE_LIFETIME_MS);
  const codes = getCollection('activationCodes');

  const { installer, code } = await getFirestore().runTransaction(async (transaction) => {
    const installer = await requireActiveInstaller(transaction, installerId);
    const unusedCodes = await transaction.get(
      codes.where('installerId', '==', installerId).where('usedAt', '==', null),
    );
    const code = await generateUniqueCode(transaction);

    for (const unusedCode of unusedCodes.docs) transaction.delete(unusedCode.ref);
    transaction.create(codes.doc(code), { code, installerId, expiresAt, usedAt: null });
    writeAuditEntry(transaction, context, { installerId });
    return { installer, code };
  });

  await ensureInstallerAccount(installerId);

  const { integrations, settings } = context;
  const delivery = await sendCodeMessage(integrations.messageSender, {
    installer,
    code,
    expiresAt,
    settings,
  });
  return { code, expiresAt: expiresAt.toISOString(), delivery };
}

async function generateUniqueCode(transaction: Transaction): Promise<string> {
  const code = generateActivationCode();
  const snapshot = await transaction.get(getCollection('activationCodes').doc(code));
  return snapshot.exists ? generateUniqueCode(transaction) : code;
}
