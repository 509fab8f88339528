import type { JobFields } from '@glazeday/domain/commands/jobs';
import type { Job } from '@glazeday/domain/job';
import { toKeyword } from '@glazeday/domain/job-import/cells';
import { getVisits, type Visit } from '@glazeday/domain/visits';

export interface ImportCandidate {
  jobId: string;
  fields: JobFields;
}

type Appointment = Pick<Job, 'id' | 'reference'> &
  Pick<Visit, 'date' | 'slotStart' | 'installerId'>;

/** From the closest match to the loosest, so that a stored job pairs with its most similar row. */
const MATCH_KEYS: ((appointment: Appointment) => string)[] = [
  ({ id }) => id,
  (item) => `${toKeyword(item.reference)} ${item.date} ${item.slotStart} ${item.installerId}`,
  (item) => `${toKeyword(item.reference)} ${item.date} ${item.slotStart}`,
  (item) => `${toKeyword(item.reference)} ${item.date} ${item.installerId}`,
  (item) => `${toKeyword(item.reference)} ${item.date}`,
];

/** Indexes past visits too, so that a job is still recognised after the office has moved it. */
function indexJobs(jobs: Iterable<Job>, getKey: (appointment: Appointment) => string) {
  const jobsByKey = new Map<string, Job[]>();
  for (const job of jobs) {
    for (const visit of getVisits(job)) {
      const key = getKey({ ...visit, id: job.id, reference: job.reference });
      const group = jobsByKey.get(key) ?? [];
      group.push(job);
      jobsByKey.set(key, group);
    }
  }
  return jobsByKey;
}

/**
 * Returns the candidates that match no stored job. Each stored job accounts for one candidate, so
 * a second installer or a second visit on the same day is still imported.
 */
export function selectNewCandidates(candidates: ImportCandidate[], storedJobs: Job[]) {
  const unmatchedCandidates = new Set(candidates);
  const unmatchedJobs = new Set(storedJobs);
  for (const getKey of MATCH_KEYS) {
    const jobsByKey = indexJobs(unmatchedJobs, getKey);
    for (const candidate of unmatchedCandidates) {
      const key = getKey({ ...candidate.fields, id: candidate.jobId });
      const match = jobsByKey.get(key)?.find((job) => unmatchedJobs.has(job));
      if (!match) continue;
      unmatchedJobs.delete(match);
      unmatchedCandidates.delete(candidate);
    }
  }
  return unmatchedCandidates;
}
