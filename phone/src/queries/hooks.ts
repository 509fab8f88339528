import type { MediaSize } from '@glazeday/domain/api/media';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useEngine } from '../root/app-context';
import type { EngineState } from '../sync/engine-types';
import { queryKeys } from './query-keys';

const MEDIA_RETRY_INTERVAL_MS = 10_000;

export function useEngineState<Value>(selector: (state: EngineState) => Value): Value {
  return useStore(useEngine().state, selector);
}

/** Stays pending until the first pull. */
export function useJobs() {
  const engine = useEngine();
  const hasPulled = useEngineState((state) => state.hasPulled);
  return useQuery({
    queryKey: queryKeys.jobs,
    queryFn: () => engine.listJobs(),
    enabled: hasPulled,
  });
}

/** `data` is null if the phone does not hold the job. */
export function useJobDetail(jobId: string) {
  const engine = useEngine();
  return useQuery({
    queryKey: queryKeys.getJobDetail(jobId),
    queryFn: () => engine.getJobDetail(jobId),
  });
}

export function useQueue() {
  const engine = useEngine();
  return useQuery({ queryKey: queryKeys.queue, queryFn: () => engine.listQueue() });
}

export function useNotices() {
  const engine = useEngine();
  return useQuery({ queryKey: queryKeys.notices, queryFn: () => engine.listNotices() });
}

/** Fails while a file that only the server holds cannot be downloaded, and keeps trying. */
export function useMediaUri(recordId: string, size: MediaSize) {
  const engine = useEngine();
  return useQuery({
    queryKey: queryKeys.getMediaUri(recordId, size),
    queryFn: () => engine.getMediaUri(recordId, size),
    refetchInterval: (query) => query.state.status === 'error' && MEDIA_RETRY_INTERVAL_MS,
  });
}

export function useSyncNow() {
  const engine = useEngine();
  return useMutation({ mutationFn: () => engine.syncNow() });
}
