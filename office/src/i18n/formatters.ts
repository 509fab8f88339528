import { getCompanyDateTime } from '@glazeday/domain/calendar';

const MINUTES_PER_HOUR = 60;

/** A `date` is a calendar day (YYYY-MM-DD). An `instant` is an ISO 8601 time, shown in `timeZone`. */
export function createFormatters(locale: string, timeZone: string) {
  const formatDay = (date: string, dateStyle: 'medium' | 'full') =>
    new Date(date).toLocaleDateString(locale, { dateStyle, timeZone: 'UTC' });
  const formatUnit = (value: number, unit: 'hour' | 'minute') =>
    value.toLocaleString(locale, { style: 'unit', unit });

  return {
    formatDate: (date: string) => formatDay(date, 'medium'),
    formatLongDate: (date: string) => formatDay(date, 'full'),
    formatTime: (instant: string) => getCompanyDateTime(instant, timeZone).time,
    formatDateTime: (instant: string) => {
      const { date, time } = getCompanyDateTime(instant, timeZone);
      return `${formatDay(date, 'medium')}, ${time}`;
    },
    formatNumber: (value: number) => value.toLocaleString(locale),
    formatDuration: (totalMinutes: number) => {
      const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
      const minutes = totalMinutes % MINUTES_PER_HOUR;
      if (hours === 0) return formatUnit(minutes, 'minute');
      if (minutes === 0) return formatUnit(hours, 'hour');
      return `${formatUnit(hours, 'hour')} ${formatUnit(minutes, 'minute')}`;
    },
  };
}
