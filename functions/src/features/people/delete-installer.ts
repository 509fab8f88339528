import { installerReferenceSchema } from '@glazeday/domain/commands/people';
import { deviceSchema, installerSchema, type Device } from '@glazeday/domain/people';
import { createRedactor } from '@glazeday/domain/redaction';
import { OPEN_STATUSES } from '@glazeday/domain/statuses';
import { getAuth } from 'firebase-admin/auth';
import { FieldValue, getFirestore, type Transaction } from 'firebase-admin/firestore';
import { writeAuditEntry } from '../../core/audit';
import { getCollection, parseDocument, parseDocuments } from '../../core/documents';
import { createRefusal, parseInput } from '../../core/errors';
import type { CommandContext } from '../../core/office-command';
import { pushToDevices } from '../../core/push';
import { ignoreMissingAccount } from './auth-accounts';
import { redactStoredText } from './redact-stored-text';

/**
 * Every stage is idempotent. The installer record is cleared last, because a run after a failure
 * needs the name and contact details to find them in free text.
 */
export async function deleteInstaller(input: unknown, context: CommandContext) {
  const { installerId } = parseInput(installerReferenceSchema, input);
  const reference = getCollection('installers').doc(installerId);
  const installer = parseDocument(installerSchema, await reference.get());
  if (installer.deletedAt) return null;

  const devices = await getFirestore().runTransaction(async (transaction) => {
    await requireNoOpenJobs(transaction, installerId);
    const devices = await revokeDevicesAndCodes(transaction, installerId);
    transaction.update(reference, { active: false });
    writeAuditEntry(transaction, context, { installerId });
    return devices;
  });
  await pushToDevices(context.integrations, devices);
  await getAuth().deleteUser(installerId).catch(ignoreMissingAccount);
  await redactStoredText(createRedactor(installer, context.settings.country));

  const deletedAt = FieldValue.serverTimestamp();
  await getFirestore()
    .batch()
    .update(reference, { displayName: '', email: null, mobile: null, active: false, deletedAt })
    .delete(getCollection('deletionRequests').doc(installerId))
    .commit();
  return null;
}

async function requireNoOpenJobs(transaction: Transaction, installerId: string): Promise<void> {
  const openJobs = await transaction.get(
    getCollection('jobs')
      .where('installerId', '==', installerId)
      .where('status', 'in', OPEN_STATUSES)
      .limit(1),
  );
  if (!openJobs.empty) {
    throw createRefusal('installer_has_open_jobs', `Installer ${installerId} has open jobs`);
  }
}

/** Returns the devices as they were before, with their push tokens. */
async function revokeDevicesAndCodes(transaction: Transaction, installerId: string) {
  const [deviceSnapshot, codeSnapshot] = await Promise.all([
    transaction.get(getCollection('devices').where('installerId', '==', installerId)),
    transaction.get(getCollection('activationCodes').where('installerId', '==', installerId)),
  ]);
  const devices = parseDocuments(deviceSchema, deviceSnapshot);

  for (const code of codeSnapshot.docs) transaction.delete(code.ref);
  for (const device of devices) {
    transaction.set(getCollection('devices').doc(device.id), buildAnonymousDevice(device));
  }
  return devices;
}

/** Keeps `tokenHash`, so that a phone that was offline throughout is still told that it is locked. */
function buildAnonymousDevice({ id, installerId, tokenHash }: Device) {
  return {
    id,
    installerId,
    tokenHash,
    name: '',
    state: 'locked',
    activatedAt: null,
    lockedAt: FieldValue.serverTimestamp(),
    pushToken: null,
    lastContactAt: null,
    unsentCount: 0,
  };
}
