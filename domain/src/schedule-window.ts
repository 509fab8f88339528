import { addDays } from './calendar';

/** The inclusive range of dates whose jobs the phone holds. */
export interface ScheduleWindow {
  firstDate: string;
  lastDate: string;
}

export function getScheduleWindow(today: string): ScheduleWindow {
  return { firstDate: addDays(today, -1), lastDate: addDays(today, 1) };
}

export function isInWindow(date: string, { firstDate, lastDate }: ScheduleWindow): boolean {
  return date >= firstDate && date <= lastDate;
}
