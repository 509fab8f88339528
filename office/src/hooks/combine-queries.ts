import type { UseQueryResult } from '@tanstack/react-query';

/** Summarises the queries that one view needs together. */
export function combineQueryStates(queries: readonly UseQueryResult[]) {
  const failedQueries = queries.filter((query) => query.isError);
  return {
    isPending: queries.some((query) => query.isPending),
    isError: failedQueries.length > 0,
    retry: () => Promise.all(failedQueries.map((query) => query.refetch())),
  };
}
