import { COLLECTIONS } from '@glazeday/domain/collections';
import { jobSchema, type Job } from '@glazeday/domain/job';
import { useQuery } from '@tanstack/react-query';
import { createLiveDocumentOptions } from './use-live-query';

export function createJobQueryOptions(jobId: string) {
  return createLiveDocumentOptions(`${COLLECTIONS.jobs}/${jobId}`, jobSchema);
}

export function useJob(jobId: string) {
  return useQuery(createJobQueryOptions(jobId));
}

/** A cancelled follow-up does not count. One that is still loading does. */
export function useHasFollowUp({ followUpJobId }: Job): boolean {
  const isLinked = followUpJobId !== null;
  const { data } = useQuery({ ...createJobQueryOptions(followUpJobId ?? ''), enabled: isLinked });
  return isLinked && data?.status !== 'cancelled';
}
