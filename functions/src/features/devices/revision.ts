import { getCompanyDate } from '@glazeday/domain/calendar';
import { jobSchema } from '@glazeday/domain/job';
import { getCollection, readSettings } from '../../core/documents';

/** How long after its server timestamp a write is assumed to have committed. */
const COMMIT_DELAY_MS = 5000;

const jobUpdateSchema = jobSchema.pick({ id: true, updatedAt: true }).optional();

/** Former jobs count too, so that a reassignment changes the former installer's revision. */
async function findLastUpdatedJob(installerId: string) {
  const snapshot = await getCollection('jobs')
    .where('installerIds', 'array-contains', installerId)
    .orderBy('updatedAt', 'desc')
    .limit(1)
    .select('id', 'updatedAt')
    .get();
  return jobUpdateSchema.parse(snapshot.docs[0]?.data());
}

/** Reads two documents, however many jobs are stored. */
export async function readRevision(installerId: string) {
  const now = new Date();
  const [settings, job] = await Promise.all([readSettings(), findLastUpdatedJob(installerId)]);
  const today = getCompanyDate(now, settings.timeZone);
  const parts = [today, settings.revision, job?.id, job?.updatedAt];

  // Server timestamps are not in commit order: a write with an earlier `updatedAt` may still
  // commit. Until that is ruled out, each revision is unique, so the next check pulls again.
  if (job && now.getTime() - Date.parse(job.updatedAt) < COMMIT_DELAY_MS) {
    parts.push(`provisional-${now.getTime()}`);
  }
  return { revision: parts.join('/'), today, serverTime: now.toISOString() };
}
