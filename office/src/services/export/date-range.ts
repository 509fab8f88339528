import { addDays } from '@glazeday/domain/calendar';
import { dateSchema } from '@glazeday/domain/fields';

const MAX_EXPORT_DAY_COUNT = 366;

/** Both dates are inclusive. */
export type DateRange = { from: string; to: string };

export function getDateRangeProblem({ from, to }: DateRange) {
  if (![from, to].every((date) => dateSchema.safeParse(date).success)) return 'incomplete';
  if (to < from) return 'reversed';
  return to >= addDays(from, MAX_EXPORT_DAY_COUNT) ? 'too_long' : null;
}

export function getMonthRange(date: string): DateRange {
  const from = `${date.slice(0, 7)}-01`;
  const nextMonthStart = `${addDays(from, 31).slice(0, 7)}-01`;
  return { from, to: addDays(nextMonthStart, -1) };
}
