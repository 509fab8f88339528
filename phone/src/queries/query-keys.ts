import type { MediaSize } from '@glazeday/domain/api/media';

/** Every query whose key starts with `store` is read again when the local store changes. */
export const queryKeys = {
  store: ['store'],
  jobs: ['store', 'jobs'],
  queue: ['store', 'queue'],
  notices: ['store', 'notices'],
  getJobDetail: (jobId: string) => ['store', 'job', jobId],
  getMediaUri: (recordId: string, size: MediaSize) => ['media', recordId, size],
};
