import { getSlotMinutes, MINUTES_PER_HOUR, toWallClockMinutes } from '@glazeday/domain/calendar';
import type { Job } from '@glazeday/domain/job';

const HOURS_PER_DAY = 24;
const WORKDAY_HOURS = { start: 8, end: 17 };

/** Empty hours outside the workday are narrow, so that a night job fits beside the day's jobs. */
const IDLE_HOUR_WEIGHT = 0.2;

/** A shorter slot is drawn with this length, so that it can be read and clicked. */
const MIN_BLOCK_MINUTES = 45;

export interface HourColumn {
  /** Hours since the start of the day; 24 and above belong to a night slot's next morning. */
  hour: number;
  isIdle: boolean;
  widthPercent: number;
}

export interface TimeAxis {
  columns: HourColumn[];
  /** Returns the distance of a wall-clock minute from the axis start, clamped to 0–100. */
  getOffsetPercent: (wallClockMinutes: number) => number;
  /** The inverse of `getOffsetPercent`. */
  getWallClockMinutes: (offsetPercent: number) => number;
}

/** Returns the wall-clock minutes that the job's block covers on the board. */
export function getBlockMinutes(job: Job) {
  const { start, end } = getSlotMinutes(job);
  return { start, end: Math.max(end, start + MIN_BLOCK_MINUTES) };
}

export function formatHour(hour: number): string {
  return String(hour % HOURS_PER_DAY).padStart(2, '0');
}

export function getDayOffset(hour: number): number {
  return Math.floor(hour / HOURS_PER_DAY);
}

function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

function clampShare(share: number): number {
  return Math.min(Math.max(share, 0), 1);
}

/** The axis covers the workday with an hour to spare on each side, and the slots of `jobs`. */
export function createTimeAxis(date: string, jobs: readonly Job[]): TimeAxis {
  const midnight = toWallClockMinutes(date, '00:00');
  const toHours = (wallClockMinutes: number) => (wallClockMinutes - midnight) / MINUTES_PER_HOUR;
  const slotHours = jobs
    .map(getBlockMinutes)
    .map(({ start, end }) => ({ start: Math.floor(toHours(start)), end: Math.ceil(toHours(end)) }));
  const busyHours = [WORKDAY_HOURS, ...slotHours];

  const firstHour = Math.min(WORKDAY_HOURS.start - 1, ...slotHours.map(({ start }) => start));
  const endHour = Math.max(WORKDAY_HOURS.end + 1, ...slotHours.map(({ end }) => end));
  const hours = Array.from({ length: endHour - firstHour }, (_, index) => firstHour + index);

  const isIdle = (hour: number) => !busyHours.some(({ start, end }) => start <= hour && hour < end);
  const getWeight = (hour: number) => (isIdle(hour) ? IDLE_HOUR_WEIGHT : 1);
  const totalWeight = sumValues(hours.map(getWeight));
  const columns = hours.map((hour) => ({
    hour,
    isIdle: isIdle(hour),
    widthPercent: (100 * getWeight(hour)) / totalWeight,
  }));

  function getOffsetPercent(wallClockMinutes: number): number {
    const getElapsedShare = (hour: number) => clampShare(toHours(wallClockMinutes) - hour);
    return sumValues(columns.map(({ hour, widthPercent }) => widthPercent * getElapsedShare(hour)));
  }

  function getWallClockMinutes(offsetPercent: number): number {
    const elapsedShares = columns.map(({ hour, widthPercent }) => {
      const columnOffsetPercent = getOffsetPercent(midnight + hour * MINUTES_PER_HOUR);
      return clampShare((offsetPercent - columnOffsetPercent) / widthPercent);
    });
    return midnight + (firstHour + sumValues(elapsedShares)) * MINUTES_PER_HOUR;
  }

  return { columns, getOffsetPercent, getWallClockMinutes };
}
