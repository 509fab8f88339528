import { getCompanyDateTime } from './calendar';
import type { Language } from './fields';

/** The locale of reports and messages for each `documentLanguage`. */
export const DOCUMENT_LOCALES: Record<Language, string> = { en: 'en-GB', de: 'de-DE' };

/** A `date` is a calendar day (YYYY-MM-DD). An `instant` is an ISO 8601 time, shown in `timeZone`. */
export function createDateFormatters(locale: string, timeZone: string) {
  const formatCalendarDate = (date: string, dateStyle: 'medium' | 'full') =>
    new Date(date).toLocaleDateString(locale, { dateStyle, timeZone: 'UTC' });

  return {
    formatDate: (date: string) => formatCalendarDate(date, 'medium'),
    formatLongDate: (date: string) => formatCalendarDate(date, 'full'),
    formatTime: (instant: string) => getCompanyDateTime(instant, timeZone).time,
    formatDateTime: (instant: string) => {
      const { date, time } = getCompanyDateTime(instant, timeZone);
      return `${formatCalendarDate(date, 'medium')}, ${time}`;
    },
  };
}
