import { MINUTES_PER_HOUR } from '@glazeday/domain/calendar';
import { createDateFormatters } from '@glazeday/domain/date-formatters';

export function createFormatters(locale: string, timeZone: string) {
  const formatUnit = (value: number, unit: 'hour' | 'minute') =>
    value.toLocaleString(locale, { style: 'unit', unit });

  return {
    ...createDateFormatters(locale, timeZone),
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
