import { getFieldChanges } from '@glazeday/domain/audit';
import { jobStatusChangeSchema } from '@glazeday/domain/commands/jobs';
import type { Job } from '@glazeday/domain/job';
import { isOpenStatus, type JobStatus } from '@glazeday/domain/statuses';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { requireActiveInstaller } from '../../core/active-installer';
import { writeAuditEntry } from '../../core/audit';
import { getCollection } from '../../core/documents';
import { parseInput } from '../../core/errors';
import type { CommandContext } from '../../core/office-command';
import {
  buildNextVisit,
  commitAndPush,
  getJobReference,
  readJob,
  requireStatus,
} from './job-transaction';

const SITE_RECORD_COLLECTIONS = ['feedback', 'photos', 'signatures', 'uploadReceipts'] as const;

export function setJobStatus(input: unknown, context: CommandContext) {
  const { jobId, expectedStatus, status, reason } = parseInput(jobStatusChangeSchema, input);
  return commitAndPush(context, async (transaction) => {
    const job = await readJob(transaction, jobId);
    if (job.status === status) return [];
    requireStatus(job, expectedStatus);
    if (isOpenStatus(status)) await requireActiveInstaller(transaction, job.installerId);
    const unexportedVisits = await getUnexportedVisits(transaction, job, status);

    transaction.update(getJobReference(jobId), {
      ...(status === 'scheduled' && buildNextVisit(job)),
      status,
      isStatusHandled: false,
      unexportedVisits,
      needsExport: unexportedVisits.length > 0,
      version: job.version + 1,
      updatedAt: FieldValue.serverTimestamp(),
    });
    const changes = getFieldChanges(job, { status });
    writeAuditEntry(transaction, context, { jobId, installerId: job.installerId, changes, reason });
    return [job.installerId];
  });
}

/**
 * A visit that the office declares ended is ready to invoice even without a record from the site.
 * Cancelling or reopening the job withdraws that declaration, but never hides a record.
 */
async function getUnexportedVisits(transaction: Transaction, job: Job, status: JobStatus) {
  const otherVisits = job.unexportedVisits.filter((visit) => visit !== job.visit);
  if (!isOpenStatus(status) && status !== 'cancelled') return [...otherVisits, job.visit];
  return (await hasSiteRecords(transaction, job)) ? job.unexportedVisits : otherVisits;
}

async function hasSiteRecords(transaction: Transaction, job: Job): Promise<boolean> {
  const snapshots = await Promise.all(
    SITE_RECORD_COLLECTIONS.map((name) =>
      transaction.get(
        getCollection(name).where('jobId', '==', job.id).where('visit', '==', job.visit).limit(1),
      ),
    ),
  );
  return snapshots.some((snapshot) => !snapshot.empty);
}
