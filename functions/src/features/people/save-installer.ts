import { getFieldChanges } from '@glazeday/domain/audit';
import { createInstallerInputSchema } from '@glazeday/domain/commands/people';
import { installerSchema } from '@glazeday/domain/people';
import { FieldValue, getFirestore } from 'firebase-admin/firestore';
import { writeAuditEntry } from '../../core/audit';
import { getCollection, incrementRevision } from '../../core/documents';
import { createRefusal, parseInput } from '../../core/errors';
import type { CommandContext } from '../../core/office-command';

export async function saveInstaller(input: unknown, context: CommandContext) {
  const schema = createInstallerInputSchema(context.settings.country);
  const { installerId, displayName, email, mobile, active } = parseInput(schema, input);
  const fields = { displayName, email: email || null, mobile: mobile || null, active };
  const reference = getCollection('installers').doc(installerId);

  await getFirestore().runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    if (!snapshot.exists) {
      const createdAt = FieldValue.serverTimestamp();
      transaction.create(reference, { ...fields, id: installerId, createdAt, deletedAt: null });
      writeAuditEntry(transaction, context, { installerId });
      return;
    }

    const installer = installerSchema.parse(snapshot.data());
    if (installer.deletedAt)
      throw createRefusal('not_found', `Installer ${installerId} is deleted`);
    transaction.update(reference, fields);
    if (displayName !== installer.displayName) incrementRevision(transaction);
    // Only `active` is logged: the audit log holds no name or contact details of an installer.
    const changes = getFieldChanges(installer, { active });
    writeAuditEntry(transaction, context, { installerId, changes });
  });
  return null;
}
