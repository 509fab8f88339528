import { notifyManager, QueryClient } from '@tanstack/react-query';
import type { SyncEngine } from '../sync/engine-types';
import { queryKeys } from './query-keys';

// The default scheduler uses a timer, which can delay a result by a frame.
notifyManager.setScheduler(queueMicrotask);

/** Creates a cache that follows the local store and is emptied when the session ends. */
export function createQueryClient(engineState: SyncEngine['state']): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // The engine works offline, and reading it again is cheaper than showing an outdated result.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
      mutations: { networkMode: 'always' },
    },
  });
  let isRefetching = false;

  /** Runs one refetch at a time, so that a stream of changes cannot cancel every read. */
  async function refetchStoreQueries() {
    isRefetching = true;
    let fetchedVersion;
    do {
      fetchedVersion = engineState.getState().dataVersion;
      // Invalidation alone would reuse a first read that began before the change.
      await queryClient.cancelQueries({ queryKey: queryKeys.store });
      await queryClient.invalidateQueries({ queryKey: queryKeys.store });
    } while (fetchedVersion !== engineState.getState().dataVersion);
    isRefetching = false;
  }

  engineState.subscribe((state, previous) => {
    if (previous.phase === 'active' && state.phase !== 'active') queryClient.clear();
    if (state.dataVersion !== previous.dataVersion && !isRefetching) void refetchStoreQueries();
  });
  return queryClient;
}
