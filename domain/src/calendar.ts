export const MINUTE_MS = 60_000;
export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

interface Slot {
  date: string;
  slotStart: string;
  slotEnd: string;
}

// Constructing an Intl.DateTimeFormat costs milliseconds on Hermes.
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  let formatter = formattersByTimeZone.get(timeZone);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-GB', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
    formattersByTimeZone.set(timeZone, formatter);
  }
  return formatter;
}

/** Returns the date (YYYY-MM-DD) and time (HH:MM) that a clock in `timeZone` shows at `instant`. */
export function getCompanyDateTime(instant: Date | number | string, timeZone: string) {
  const parts = getFormatter(timeZone).formatToParts(new Date(instant));
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map((part) => [part.type, part.value]),
  );
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

export function getCompanyDate(instant: Date | number | string, timeZone: string): string {
  return getCompanyDateTime(instant, timeZone).date;
}

export function addDays(date: string, dayCount: number): string {
  const result = new Date(`${date}T00:00:00Z`);
  result.setUTCDate(result.getUTCDate() + dayCount);
  return result.toISOString().slice(0, 10);
}

/** Maps a wall-clock date and time to a comparable number; the result is not an instant. */
export function toWallClockMinutes(date: string, time: string): number {
  return Date.parse(`${date}T${time}:00Z`) / MINUTE_MS;
}

/** A slot whose end is before its start, such as 23:00–01:00, ends on the next day. */
export function getSlotMinutes(slot: Slot): { start: number; end: number } {
  const start = toWallClockMinutes(slot.date, slot.slotStart);
  const end = toWallClockMinutes(slot.date, slot.slotEnd);
  return { start, end: end < start ? end + MINUTES_PER_DAY : end };
}

export function formatSlot(slot: Omit<Slot, 'date'>): string {
  return `${slot.slotStart}–${slot.slotEnd}`;
}

export function isTimeZone(name: string): boolean {
  try {
    getFormatter(name);
    return true;
  } catch {
    return false;
  }
}
