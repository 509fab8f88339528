import { jobSchema } from '@glazeday/domain/job';
import type { QueryKey } from '@tanstack/react-query';
import type { Query } from 'firebase/firestore';
import type { JobFilters } from '../services/job-filters';
import { createJobListQuery, createOpenJobsQuery } from '../services/job-queries';
import { queryKeys } from './query-keys';
import { useLiveQuery } from './use-live-query';

const PAGE_SIZE = 25;
const MAX_OPEN_JOB_COUNT = 6;

/** Reads one job more than `pageSize` to learn whether more exist, without counting them. */
function useJobPage(
  queryKey: QueryKey,
  pageSize: number,
  createQuery: (maxCount: number) => Query,
) {
  const { data, error, refetch } = useLiveQuery(queryKey, createQuery(pageSize + 1), jobSchema);
  return {
    jobs: data?.slice(0, pageSize),
    hasMore: (data?.length ?? 0) > pageSize,
    error,
    refetch,
  };
}
export type JobPage = ReturnType<typeof useJobPage>;

export function useJobList(filters: JobFilters): JobPage {
  return useJobPage(queryKeys.jobList(filters), PAGE_SIZE, (maxCount) =>
    createJobListQuery(filters, maxCount),
  );
}

export function useOpenJobs(installerId: string): JobPage {
  return useJobPage(queryKeys.openJobs(installerId), MAX_OPEN_JOB_COUNT, (maxCount) =>
    createOpenJobsQuery(installerId, maxCount),
  );
}
