import { COLLECTIONS } from '@glazeday/domain/collections';
import { jobSchema } from '@glazeday/domain/job';
import { useQuery } from '@tanstack/react-query';
import { createLiveDocumentOptions } from './use-live-query';

export function createJobQueryOptions(jobId: string) {
  return createLiveDocumentOptions(`${COLLECTIONS.jobs}/${jobId}`, jobSchema);
}

export function useJob(jobId: string) {
  return useQuery(createJobQueryOptions(jobId));
}
