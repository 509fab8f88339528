import { getCompanyDateTime } from '@glazeday/domain/calendar';

const DATE_STYLES = {
  withWeekday: { weekday: 'long', day: 'numeric', month: 'long' },
  withYear: { day: 'numeric', month: 'short', year: 'numeric' },
  short: { day: 'numeric', month: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

// Constructing an Intl.DateTimeFormat is slow, and a list formats a date in every row.
const dateFormats = new Map<string, Intl.DateTimeFormat>();

function formatCalendarDay(date: string, locale: string, style: keyof typeof DATE_STYLES): string {
  const key = `${locale} ${style}`;
  const dateFormat =
    dateFormats.get(key) ??
    new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: 'UTC' });
  dateFormats.set(key, dateFormat);
  return dateFormat.format(new Date(`${date}T00:00:00Z`));
}

/** `date` is a calendar day (YYYY-MM-DD). An `instant` is shown in the company's `timeZone`. */
export function createFormatters(locale: string, timeZone: string) {
  return {
    /** Friday 8 January */
    formatDay: (date: string) => formatCalendarDay(date, locale, 'withWeekday'),
    /** 8 Jan 2027 */
    formatDate: (date: string) => formatCalendarDay(date, locale, 'withYear'),
    /** 14:05, on the same 24-hour clock as the slots. */
    formatTime: (instant: string) => getCompanyDateTime(instant, timeZone).time,
    /** 8 Jan, 14:05 */
    formatDateTime: (instant: string) => {
      const { date, time } = getCompanyDateTime(instant, timeZone);
      return `${formatCalendarDay(date, locale, 'short')}, ${time}`;
    },
  };
}
