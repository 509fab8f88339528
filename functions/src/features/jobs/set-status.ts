import { getFieldChanges } from '@glazeday/domain/audit';
import { jobStatusChangeSchema } from '@glazeday/domain/commands/jobs';
import type { Job } from '@glazeday/domain/job';
import { isOpenStatus, type JobStatus } from '@glazeday/domain/statuses';
import { getVisitExportTime, hasAttendedStatus } from '@glazeday/domain/visits';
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
    const hasRecords = await hasSiteRecords(transaction, job);
    const unexportedVisits = getUnexportedVisits(job, status, hasRecords);
    if (status === 'cancelled') await restorePreviousJobAlert(transaction, job);

    transaction.update(getJobReference(jobId), {
      ...(status === 'scheduled' && buildReset(job, hasRecords)),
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
 * A visit that the office declares attended needs an export even without a record from the site.
 * Cancelling or resetting the job withdraws that declaration, but never hides a record.
 */
function getUnexportedVisits(job: Job, status: JobStatus, hasRecords: boolean): number[] {
  const otherVisits = job.unexportedVisits.filter((visit) => visit !== job.visit);
  if (hasAttendedStatus({ status })) return [...otherVisits, job.visit];
  return hasRecords ? job.unexportedVisits : otherVisits;
}

/** A withdrawn status is not archived, because exports would list its visit as attended. */
function buildReset(job: Job, hasRecords: boolean) {
  const isWithdrawn =
    hasAttendedStatus(job) && !hasRecords && getVisitExportTime(job, job.visit) === null;
  return buildNextVisit(isWithdrawn ? { ...job, status: 'scheduled' } : job);
}

/** Booking `followUpJob` resolved the previous job's alert, so cancelling it reverts that. */
async function restorePreviousJobAlert(transaction: Transaction, followUpJob: Job): Promise<void> {
  if (followUpJob.previousJobId === null) return;
  const previousJob = await readJob(transaction, followUpJob.previousJobId);
  if (previousJob.followUpJobId !== followUpJob.id) return;
  transaction.update(getJobReference(previousJob.id), { isStatusHandled: false });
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
