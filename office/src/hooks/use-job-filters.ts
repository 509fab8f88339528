import type { Job } from '@glazeday/domain/job';
import { useLocation, useSearchParams, type NavigateOptions } from 'react-router';
import { z } from 'zod';
import { formatCursor, jobFiltersSchema, type JobFilters } from '../services/job-filters';

const earlierCursorsSchema = z.array(z.string()).catch([]);

/** Keeps the filters and the page's cursor in the URL, and earlier cursors in the history state. */
export function useJobFilters() {
  const [searchParams, setSearchParams] = useSearchParams();
  const earlierCursors = earlierCursorsSchema.parse(useLocation().state);
  const parameters = Object.fromEntries(searchParams);
  const filters = jobFiltersSchema.parse(parameters);

  function updateParameters(changes: Record<string, string>, options: NavigateOptions) {
    const entries = Object.entries({ ...parameters, ...changes });
    setSearchParams(
      entries.filter(([, value]) => value !== ''),
      options,
    );
  }

  return {
    filters,
    isFiltered: Object.values({ ...filters, after: undefined }).some(Boolean),
    setFilter: (name: keyof JobFilters, value: string) =>
      updateParameters({ [name]: value, after: '' }, { replace: true }),
    clearFilters: () => setSearchParams({}),
    showPageAfter: (job: Job) =>
      updateParameters(
        { after: formatCursor(job) },
        { state: [...earlierCursors, parameters.after ?? ''] },
      ),
    showPreviousPage: () =>
      updateParameters(
        { after: earlierCursors.at(-1) ?? '' },
        { state: earlierCursors.slice(0, -1) },
      ),
  };
}
