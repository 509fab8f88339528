import { MAX_IN_FILTER_VALUES, splitIntoChunks } from '@glazeday/domain/chunks';
import { jobSchema, type Job } from '@glazeday/domain/job';
import { getInvoiceableVisits } from '@glazeday/domain/visits';
import { query, where, type QueryConstraint } from 'firebase/firestore';
import { fetchDocuments, getCollection } from '../firestore';
import type { DateRange } from './date-range';

function fetchJobs(...constraints: QueryConstraint[]): Promise<Job[]> {
  return fetchDocuments(query(getCollection('jobs'), ...constraints), jobSchema);
}

export function createUnexportedJobsQuery() {
  return query(getCollection('jobs'), where('needsExport', '==', true));
}

/** Also returns rebooked jobs outside the range, because a past visit may fall inside it. */
export async function fetchRangeJobs({ from, to }: DateRange): Promise<Job[]> {
  const [jobsInRange, rebookedJobs] = await Promise.all([
    fetchJobs(where('date', '>=', from), where('date', '<=', to)),
    fetchJobs(where('latestPastVisitDate', '>=', from)),
  ]);
  return [...jobsInRange, ...rebookedJobs.filter((job) => job.date < from || job.date > to)];
}

/** Returns `jobs`, together with the other jobs of their orders that have something to invoice. */
export async function fetchWholeOrders(jobs: readonly Job[]): Promise<Job[]> {
  const jobIds = new Set(jobs.map((job) => job.id));
  const orderIdChunks = splitIntoChunks(
    new Set(jobs.map((job) => job.orderId)),
    MAX_IN_FILTER_VALUES,
  );
  const results = await Promise.all(
    orderIdChunks.map((ids) => fetchJobs(where('orderId', 'in', ids))),
  );
  return results.flat().filter((job) => jobIds.has(job.id) || getInvoiceableVisits(job).length > 0);
}
