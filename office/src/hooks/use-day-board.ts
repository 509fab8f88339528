import { addDays } from '@glazeday/domain/calendar';
import { dateSchema } from '@glazeday/domain/fields';
import { jobSchema } from '@glazeday/domain/job';
import { useSearchParams } from 'react-router';
import { createDayJobsQuery } from '../services/board-queries';
import { combineQueryStates } from './combine-queries';
import { queryKeys } from './query-keys';
import { useInstallers } from './use-company';
import { useCompanyClock } from './use-company-clock';
import { useLiveQuery } from './use-live-query';

/** A date input reports years such as 0002 and 0020 while the user types 2027. */
export function isBoardDate(text: string): boolean {
  return dateSchema.safeParse(text).success && text.startsWith('2');
}

/** The day is in the URL. Without one, the board shows today and turns over at midnight. */
export function useBoardDate() {
  const today = useCompanyClock().date;
  const [searchParams, setSearchParams] = useSearchParams();
  const requestedDate = searchParams.get('date') ?? '';
  return {
    today,
    date: isBoardDate(requestedDate) ? requestedDate : today,
    setDate: (date: string) => setSearchParams(date === today ? {} : { date }),
  };
}

export function useDayJobs(date: string) {
  return useLiveQuery(queryKeys.dayJobs(date), createDayJobsQuery(date), jobSchema);
}

/** `jobs` also holds the previous day's, because some of them reach into `date`. */
export function useDayBoard(date: string) {
  const installers = useInstallers();
  const dayQueries = [useDayJobs(date), useDayJobs(addDays(date, -1))];
  return {
    ...combineQueryStates([installers, ...dayQueries]),
    installers: installers.data ?? [],
    jobs: dayQueries.flatMap((query) => query.data ?? []),
  };
}
