import { handledAlertSchema, recordExclusionSchema } from '@glazeday/domain/commands/jobs';
import { FieldValue, getFirestore, type Transaction } from 'firebase-admin/firestore';
import { writeAuditEntry } from '../../core/audit';
import { getCollection } from '../../core/documents';
import { createRefusal, parseInput } from '../../core/errors';
import type { CommandContext } from '../../core/office-command';
import { getJobReference, readJob, requireStatus } from './job-transaction';

// Neither command changes what a phone or the job form shows, so `version` and `updatedAt` stay.

export async function setRecordExcluded(input: unknown, context: CommandContext) {
  const { jobId, recordId, isExcluded } = parseInput(recordExclusionSchema, input);
  await getFirestore().runTransaction(async (transaction) => {
    const job = await readJob(transaction, jobId);
    if (job.excludedRecordIds.includes(recordId) === isExcluded) return;
    await requireJobRecord(transaction, ['photos', 'feedback'], { jobId, recordId });

    transaction.update(getJobReference(jobId), {
      excludedRecordIds: isExcluded
        ? FieldValue.arrayUnion(recordId)
        : FieldValue.arrayRemove(recordId),
    });
    const changes = [{ field: 'isExcluded', from: !isExcluded, to: isExcluded }];
    writeAuditEntry(transaction, context, { jobId, changes });
  });
  return null;
}

export async function markAlertHandled(input: unknown, context: CommandContext) {
  const alert = parseInput(handledAlertSchema, input);
  await getFirestore().runTransaction(async (transaction) => {
    const job = await readJob(transaction, alert.jobId);
    const jobReference = getJobReference(job.id);
    if (alert.target === 'status') {
      requireStatus(job, alert.expectedStatus);
      transaction.update(jobReference, { isStatusHandled: true });
    } else if (alert.target === 'key') {
      transaction.update(jobReference, { handledAlertKeys: FieldValue.arrayUnion(alert.key) });
    } else {
      const record = await requireJobRecord(transaction, [alert.target], alert);
      transaction.update(record.ref, { needsAttention: false });
    }
    writeAuditEntry(transaction, context, { jobId: job.id });
  });
  return null;
}

async function requireJobRecord(
  transaction: Transaction,
  collectionNames: readonly ('feedback' | 'photos' | 'signatures')[],
  { jobId, recordId }: { jobId: string; recordId: string },
) {
  const references = collectionNames.map((name) => getCollection(name).doc(recordId));
  const snapshots = await transaction.getAll(...references);
  const record = snapshots.find((snapshot) => snapshot.get('jobId') === jobId);
  if (!record) throw createRefusal('not_found', `Job ${jobId} has no record ${recordId}`);
  return record;
}
