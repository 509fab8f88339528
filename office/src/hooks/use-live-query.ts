import { useQuery, type QueryKey } from '@tanstack/react-query';
import type { Query } from 'firebase/firestore';
import type { z } from 'zod';
import { subscribeToDocument, subscribeToQuery } from '../services/firestore';
import { createLiveQueryOptions } from '../services/live-queries';
import { queryKeys } from './query-keys';

/** `queryKey` must hold every value that `query` depends on. */
export function useLiveQuery<Item>(queryKey: QueryKey, query: Query, schema: z.ZodType<Item>) {
  return useQuery(
    createLiveQueryOptions<Item[]>(queryKey, (observer) =>
      subscribeToQuery(query, schema, observer),
    ),
  );
}

export function createLiveDocumentOptions<Data>(path: string, schema: z.ZodType<Data>) {
  return createLiveQueryOptions<Data | null>(queryKeys.document(path), (observer) =>
    subscribeToDocument(path, schema, observer),
  );
}

/** The result's `data` is null if the document does not exist. */
export function useLiveDocument<Data>(path: string, schema: z.ZodType<Data>) {
  return useQuery(createLiveDocumentOptions(path, schema));
}
