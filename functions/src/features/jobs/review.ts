import type { AlertDismissal } from '@glazeday/domain/attention';
import { handledAlertSchema, recordExclusionSchema } from '@glazeday/domain/commands/jobs';
import type { Job } from '@glazeday/domain/job';
import { FieldValue, getFirestore, type Transaction } from 'firebase-admin/firestore';
import { writeAuditEntry } from '../../core/audit';
import { getCollection } from '../../core/documents';
import { createRefusal, parseInput } from '../../core/errors';
import type { CommandContext } from '../../core/office-command';
import { updateFollowUpReports } from './earlier-reports';
import { commitAndPush, getJobReference, readJob, requireStatus } from './job-transaction';

// No phone or job form shows the fields that these commands set, so `version` and `updatedAt` stay.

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

export function markAlertHandled(input: unknown, context: CommandContext) {
  const dismissal = parseInput(handledAlertSchema, input);
  return commitAndPush(context, async (transaction) => {
    const job = await readJob(transaction, dismissal.jobId);
    const { reference, fields } = await buildDismissalUpdate(transaction, job, dismissal);
    // A step cannot write to another job, so its alert is the server's first chance to copy it.
    const installerIds = await updateFollowUpReports(transaction, job);
    transaction.update(reference, fields);
    writeAuditEntry(transaction, context, { jobId: job.id });
    return installerIds;
  });
}

async function buildDismissalUpdate(transaction: Transaction, job: Job, dismissal: AlertDismissal) {
  const reference = getJobReference(job.id);
  if (dismissal.target === 'status') {
    requireStatus(job, dismissal.expectedStatus);
    return { reference, fields: { isStatusHandled: true } };
  }
  if (dismissal.target === 'key') {
    return { reference, fields: { handledAlertKeys: FieldValue.arrayUnion(dismissal.key) } };
  }
  const record = await requireJobRecord(transaction, [dismissal.target], dismissal);
  return { reference: record.ref, fields: { needsAttention: false } };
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
