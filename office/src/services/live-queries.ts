import { hashKey, queryOptions, type QueryKey } from '@tanstack/react-query';
import type { Unsubscribe } from 'firebase/firestore';
import type { Observer } from './firestore';

/** How long a listener outlives its last component, so that going back costs no reads. */
const LISTENER_RETENTION_MS = 60_000;

const listenersByQueryHash = new Map<string, Unsubscribe>();

export function stopListener(queryHash: string): void {
  listenersByQueryHash.get(queryHash)?.();
  listenersByQueryHash.delete(queryHash);
}

/**
 * Defines a query that one shared listener feeds: the first result resolves the query, and later
 * results replace its data. The query client stops the listener when it drops the query.
 */
export function createLiveQueryOptions<Data>(
  queryKey: QueryKey,
  subscribe: (observer: Observer<Data>) => Unsubscribe,
) {
  return queryOptions({
    queryKey,
    staleTime: Infinity,
    gcTime: LISTENER_RETENTION_MS,
    // Firestore retries network failures itself; the errors that it reports are permanent.
    retry: false,
    queryFn: ({ client }) =>
      new Promise<Data>((resolve, reject) => {
        const queryHash = hashKey(queryKey);
        let isResolved = false;
        stopListener(queryHash);
        const unsubscribe = subscribe({
          onData(data) {
            if (isResolved) client.setQueryData(queryKey, data);
            else resolve(data);
            isResolved = true;
          },
          onError(error) {
            // A failed listener never fires again, so its data must not stay on screen as if live.
            if (isResolved) void client.resetQueries({ queryKey, exact: true });
            else reject(error);
          },
        });
        listenersByQueryHash.set(queryHash, unsubscribe);
      }),
  });
}
