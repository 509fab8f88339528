import { expect, test } from 'vitest';
import { createFormatters } from './formatters';

test('a calendar day is written in the language of the locale', () => {
  expect(createFormatters('de-DE', 'Europe/Berlin').formatDay('2027-01-08')).toBe(
    'Freitag, 8. Januar',
  );
});

test('a calendar day does not shift in a time zone west of UTC', () => {
  expect(createFormatters('en-US', 'America/Los_Angeles').formatDate('2027-01-08')).toBe(
    'Jan 8, 2027',
  );
});

test('an instant is shown with the date and time of the company time zone', () => {
  const { formatDateTime } = createFormatters('en-GB', 'Europe/Berlin');
  expect(formatDateTime('2027-01-08T23:30:00Z')).toBe('9 Jan, 00:30');
});
