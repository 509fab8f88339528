import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { getAuth } from 'firebase/auth';
import { translateError, isPermissionDenied } from './errors';
import { stopListener } from './live-queries';
import { showErrorToast } from './toasts';

type RequestMeta = {
  /** Returns true for an error that the component displays itself. */
  isErrorHandled?: (error: Error) => boolean;
};

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: RequestMeta;
    mutationMeta: RequestMeta;
  }
}

function reportRequestError(error: Error, meta: RequestMeta | undefined): void {
  // The rules deny a read only without a membership, which has a screen of its own.
  if (isPermissionDenied(error) || meta?.isErrorHandled?.(error)) return;
  console.error(error);
  showErrorToast(translateError(error));
}

/** The client reports every failed query and mutation, and drops all loaded data on sign-out. */
export function createQueryClient(): QueryClient {
  const queryCache = new QueryCache({
    onError: (error, query) => reportRequestError(error, query.meta),
  });
  queryCache.subscribe((event) => {
    if (event.type === 'removed') stopListener(event.query.queryHash);
  });

  const client = new QueryClient({
    queryCache,
    mutationCache: new MutationCache({
      onError: (error, _variables, _result, mutation) => reportRequestError(error, mutation.meta),
    }),
    defaultOptions: {
      queries: { retry: 1, refetchOnWindowFocus: false },
      // An offline change fails at once; by default it would be sent later, unseen.
      mutations: { networkMode: 'always' },
    },
  });
  getAuth().onAuthStateChanged((user) => {
    if (!user) client.removeQueries({ predicate: (query) => query.state.data !== undefined });
  });
  return client;
}
