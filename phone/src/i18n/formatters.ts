import { getCompanyDateTime } from '@glazeday/domain/calendar';

/** `date` is a calendar day (YYYY-MM-DD). An `instant` is shown in the company's `timeZone`. */
export function createFormatters(locale: string, timeZone: string) {
  function formatCalendarDay(date: string, options: Intl.DateTimeFormatOptions) {
    return new Date(`${date}T00:00:00Z`).toLocaleDateString(locale, {
      ...options,
      timeZone: 'UTC',
    });
  }

  return {
    /** Friday 8 January */
    formatDay: (date: string) =>
      formatCalendarDay(date, { weekday: 'long', day: 'numeric', month: 'long' }),
    /** 8 Jan 2027 */
    formatDate: (date: string) =>
      formatCalendarDay(date, { day: 'numeric', month: 'short', year: 'numeric' }),
    /** 14:05, on the same 24-hour clock as the slots. */
    formatTime: (instant: string) => getCompanyDateTime(instant, timeZone).time,
    /** 8 Jan, 14:05 */
    formatDateTime: (instant: string) => {
      const { date, time } = getCompanyDateTime(instant, timeZone);
      return `${formatCalendarDay(date, { day: 'numeric', month: 'short' })}, ${time}`;
    },
  };
}
