import { isDeepStrictEqual } from 'node:util';
import { compareStepOrder, feedbackSchema } from '@glazeday/domain/feedback';
import type { EarlierReport, Job } from '@glazeday/domain/job';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { readJobDocuments } from '../../core/documents';
import { getJobReference, readJob } from './job-transaction';

/** Returns the notes and measurements that a follow-up of `job` inherits, oldest first. */
export async function readEarlierReports(
  transaction: Transaction,
  job: Job,
): Promise<EarlierReport[]> {
  const steps = await readJobDocuments(transaction, 'feedback', feedbackSchema, job.id);
  const reports = steps
    .filter(({ note, panes }) => note || panes.length > 0)
    .sort(compareStepOrder)
    .map(({ id, visit, step, note, panes }) => ({
      feedbackId: id,
      date: job.pastVisits.find((pastVisit) => pastVisit.visit === visit)?.date ?? job.date,
      step,
      note,
      panes,
    }));
  return [...job.earlierReports, ...reports];
}

/**
 * Copies the reports that `job` gained after its follow-up was booked. Returns the ids of the
 * installers whose phones must pull.
 */
export async function updateFollowUpReports(transaction: Transaction, job: Job): Promise<string[]> {
  if (job.followUpJobId === null) return [];
  const followUpJob = await readJob(transaction, job.followUpJobId);
  const earlierReports = await readEarlierReports(transaction, job);
  if (isDeepStrictEqual(earlierReports, followUpJob.earlierReports)) return [];

  transaction.update(getJobReference(followUpJob.id), {
    earlierReports,
    updatedAt: FieldValue.serverTimestamp(),
  });
  return [followUpJob.installerId];
}
