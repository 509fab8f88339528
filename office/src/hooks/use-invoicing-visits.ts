import { jobSchema, type Job } from '@glazeday/domain/job';
import { getInvoiceableVisits, getReadyVisits, type Visit } from '@glazeday/domain/visits';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { DateRange } from '../services/export/date-range';
import { createUnexportedJobsQuery, fetchRangeJobs } from '../services/export/invoicing-queries';
import { queryKeys } from './query-keys';
import { useLiveQuery } from './use-live-query';

export interface VisitRow {
  job: Job;
  visit: Visit;
}

export interface VisitList {
  rows: VisitRow[] | undefined;
  error: Error | null;
  refetch: () => unknown;
}

/** Sorts by date, but keeps the visits of one order together. */
function sortVisitRows(rows: VisitRow[]): VisitRow[] {
  const getKey = ({ job, visit }: VisitRow) => `${visit.date} ${visit.slotStart} ${job.reference}`;
  const rowsByOrderId = new Map<string, VisitRow[]>();
  for (const row of rows.toSorted((left, right) => getKey(left).localeCompare(getKey(right)))) {
    rowsByOrderId.set(row.job.orderId, [...(rowsByOrderId.get(row.job.orderId) ?? []), row]);
  }
  return [...rowsByOrderId.values()].flat();
}

function toVisitList(jobs: UseQueryResult<Job[]>, selectVisits: (job: Job) => Visit[]): VisitList {
  const rows = jobs.data?.flatMap((job) => selectVisits(job).map((visit) => ({ job, visit })));
  return { rows: rows && sortVisitRows(rows), error: jobs.error, refetch: jobs.refetch };
}

export function useReadyVisits(): VisitList {
  const jobs = useLiveQuery(queryKeys.unexportedJobs, createUnexportedJobsQuery(), jobSchema);
  return toVisitList(jobs, getReadyVisits);
}

export function useRangeVisits(range: DateRange): VisitList {
  const jobs = useQuery({
    queryKey: [...queryKeys.rangeJobs, range],
    queryFn: () => fetchRangeJobs(range),
  });
  return toVisitList(jobs, (job) =>
    getInvoiceableVisits(job).filter(({ date }) => date >= range.from && date <= range.to),
  );
}
