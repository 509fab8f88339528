import { addDays } from '../calendar';
import { dateSchema } from '../fields';
import { createKeywordMap, getCellText, toKeyword, type Cell } from './cells';

export type DateOrder = 'day_first' | 'month_first';

/** Both readings are equal unless the notation leaves the order open. Null means no such date. */
export type DateReadings = Record<DateOrder, string | null>;

/** An earlier or later date is a typing error or a misplaced year, as in 27/03/02. */
const MIN_DATE = '2020-01-01';
const MAX_DATE = '2099-12-31';
const SPREADSHEET_EPOCH = '1899-12-30';

const MONTH_BY_KEYWORD = createKeywordMap({
  '01': 'January, Januar, Jänner, Jan',
  '02': 'February, Februar, Feb',
  '03': 'March, März, Mar, Mrz',
  '04': 'April, Apr',
  '05': 'May, Mai',
  '06': 'June, Juni, Jun',
  '07': 'July, Juli, Jul',
  '08': 'August, Aug',
  '09': 'September, Sept, Sep',
  '10': 'October, Oktober, Oct, Okt',
  '11': 'November, Nov',
  '12': 'December, Dezember, Dec, Dez',
});

const WEEKDAY_PREFIX = /^(mo|tu|we|th|fr|sa|su|di|mi|do|so)[a-z]*[., ]+(den )?/i;
/** A time with a zone offset could fall on another local day, so it may only be midnight. */
const TIME_SUFFIX =
  /(T|,? )(\d{1,2}:\d\d(:\d\d(\.\d+)?)?( ?[ap]m)?|00:00[0:.]*(Z|[+-]\d\d:?\d\d))$/i;

const FIXED_ORDER_PATTERNS = [
  /^(?<year>\d{4})[-/.](?<month>\d{1,2})[-/.](?<day>\d{1,2})$/,
  /^(?<year>\d{4})(?<month>\d\d)(?<day>\d\d)$/,
  /^(?<day>\d{1,2})\. ?(?<month>\d{1,2})\. ?(?<year>\d{4}|\d\d)$/,
  /^(?<day>\d{1,2})(st|nd|rd|th)?[-/. ]*(?<month>\p{L}+)[-/., ]*(?<year>\d{4}|\d\d)$/iu,
  /^(?<month>\p{L}+)[. ]+(?<day>\d{1,2})(st|nd|rd|th)?[, ]+(?<year>\d{4})$/iu,
];
const OPEN_ORDER_PATTERN = /^(\d{1,2})[-/](\d{1,2})[-/](\d{4}|\d\d)$/;

function validateDate(date: string): string | null {
  return date >= MIN_DATE && date <= MAX_DATE && dateSchema.safeParse(date).success ? date : null;
}

function buildDate({ year = '', month = '', day = '' }: Partial<Record<string, string>>) {
  const monthNumber = MONTH_BY_KEYWORD.get(toKeyword(month)) ?? month.padStart(2, '0');
  return validateDate(`${year.padStart(4, '20')}-${monthNumber}-${day.padStart(2, '0')}`);
}

function parseFixedOrderDate(text: string): string | null {
  const isSerialNumber = /^\d{5}$/.test(text);
  if (isSerialNumber) return validateDate(addDays(SPREADSHEET_EPOCH, Number(text)));
  const parts = FIXED_ORDER_PATTERNS.map((pattern) => pattern.exec(text)?.groups).find(Boolean);
  return parts ? buildDate(parts) : null;
}

export function parseDateReadings(cell: Cell): DateReadings {
  const text = getCellText(cell).replace(WEEKDAY_PREFIX, '').replace(TIME_SUFFIX, '');
  const openOrderMatch = OPEN_ORDER_PATTERN.exec(text);
  if (openOrderMatch) {
    const [, first, second, year] = openOrderMatch;
    return {
      day_first: buildDate({ year, month: second, day: first }),
      month_first: buildDate({ year, month: first, day: second }),
    };
  }
  const date = parseFixedOrderDate(text);
  return { day_first: date, month_first: date };
}

export function isAmbiguousDate(cell: Cell): boolean {
  const { day_first: dayFirst, month_first: monthFirst } = parseDateReadings(cell);
  return dayFirst !== null && monthFirst !== null && dayFirst !== monthFirst;
}
