import { jobSchema, pastVisitSchema, type Job } from '@glazeday/domain/job';
import type { JobStatus } from '@glazeday/domain/statuses';
import { getFirestore, type Transaction } from 'firebase-admin/firestore';
import { getCollection, parseDocument } from '../../core/documents';
import { createRefusal } from '../../core/errors';
import type { CommandContext } from '../../core/office-command';
import { pushToInstallers } from '../../core/push';

export function getJobReference(jobId: string) {
  return getCollection('jobs').doc(jobId);
}

export async function readJob(transaction: Transaction, jobId: string): Promise<Job> {
  return parseDocument(jobSchema, await transaction.get(getJobReference(jobId)));
}

export async function findJob(transaction: Transaction, jobId: string): Promise<Job | null> {
  const snapshot = await transaction.get(getJobReference(jobId));
  return snapshot.exists ? jobSchema.parse(snapshot.data()) : null;
}

/** `writeChanges` returns the ids of the installers whose phones get a push after the commit. */
export async function commitAndPush(
  context: CommandContext,
  writeChanges: (transaction: Transaction) => Promise<string[]>,
): Promise<null> {
  const installerIds = await getFirestore().runTransaction(writeChanges);
  await pushToInstallers(context.integrations, installerIds);
  return null;
}

export function requireStatus(job: Job, expectedStatus: JobStatus): void {
  if (job.status !== expectedStatus) {
    throw createRefusal('status_conflict', `Job status is ${job.status}, not ${expectedStatus}`);
  }
}

/** Returns the field updates that archive the present visit of `job` and start the next one. */
export function buildNextVisit(job: Job) {
  const previousLatestDate = job.latestPastVisitDate ?? job.date;
  return {
    visit: job.visit + 1,
    pastVisits: [...job.pastVisits, pastVisitSchema.parse(job)],
    latestPastVisitDate: previousLatestDate > job.date ? previousLatestDate : job.date,
    status: 'scheduled',
    deliveredAt: null,
    isStatusHandled: false,
    handledAlertKeys: [],
  } satisfies Partial<Job>;
}
