import { MINUTE_MS, MINUTES_PER_DAY } from '../calendar';
import { getCellText, type Cell } from './cells';

const TIME_PATTERN =
  /^(\d{1,2}?)(?:[:.h]?([0-5]\d)(?::[0-5]\d(?:\.\d+)?)?)? ?(?:([ap])\.?m\.?|uhr|h)?$/i;
const DAY_FRACTION_PATTERN = /^0[.,]\d{3,}$/;
const SLOT_SEPARATOR = /[-–—]|\bbis\b|\bto\b/i;
const MERIDIEM_PATTERN = /[ap]\.?m/i;

function formatMinutes(minutes: number): string {
  return new Date(Math.round(minutes) * MINUTE_MS).toISOString().slice(11, 16);
}

/** A spreadsheet stores a time alone on its epoch day; German Excel turns "8.10" into 8 October. */
function parseTimeCell(cell: Date): string | null {
  const time = formatMinutes(cell.getTime() / MINUTE_MS);
  const isDateWithoutTime = cell.getTime() > 0 && time === '00:00';
  return isDateWithoutTime ? null : time;
}

function parseTimeText(text: string): string | null {
  const match = TIME_PATTERN.exec(text);
  if (!match) return null;
  const hour = Number(match[1]);
  const minute = Number(match[2] ?? 0);
  const meridiem = match[3]?.toLowerCase();
  if (meridiem && (hour < 1 || hour > 12)) return null;

  const clockHour = meridiem ? (hour % 12) + (meridiem === 'p' ? 12 : 0) : hour;
  const minutes = clockHour * 60 + minute;
  return minutes <= MINUTES_PER_DAY ? formatMinutes(minutes) : null;
}

/** Returns the time as HH:MM, or null if `cell` holds no unambiguous time of day. */
export function parseTime(cell: Cell): string | null {
  if (cell instanceof Date) return parseTimeCell(cell);
  if (typeof cell === 'number' && !Number.isInteger(cell)) {
    // Above 1 it is no fraction of a day, and 8.25 could mean 08:25 or 08:15.
    return cell > 0 && cell < 1 ? formatMinutes(cell * MINUTES_PER_DAY) : null;
  }
  const text = getCellText(cell);
  return DAY_FRACTION_PATTERN.test(text)
    ? parseTime(Number(text.replace(',', '.')))
    : parseTimeText(text);
}

/** Splits "8–10 Uhr" into its two times. "1–3 pm" is refused, because its start would be 01:00. */
export function splitSlot(text: string): [start: string, end: string] | null {
  const [start, end, ...rest] = text.split(SLOT_SEPARATOR);
  if (start === undefined || end === undefined || rest.length > 0) return null;
  return MERIDIEM_PATTERN.test(start) === MERIDIEM_PATTERN.test(end) ? [start, end] : null;
}
