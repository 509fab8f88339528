import { expect, test } from 'vitest';
import { createFormatters } from './formatters';

test('an instant is shown in the company’s time zone', () => {
  const { formatDateTime } = createFormatters('de-DE', 'Europe/Berlin');
  expect(formatDateTime('2027-03-09T23:30:00Z')).toBe('10.03.2027, 00:30');
});

test('a calendar day does not shift in a time zone west of UTC', () => {
  const { formatDate } = createFormatters('en-US', 'America/Los_Angeles');
  expect(formatDate('2027-03-10')).toBe('Mar 10, 2027');
});

test.each([
  [45, '45 Min.'],
  [120, '2 Std.'],
  [95, '1 Std. 35 Min.'],
])('%i minutes are shown as %s', (minutes, expectedText) => {
  expect(createFormatters('de-DE', 'Europe/Berlin').formatDuration(minutes)).toBe(expectedText);
});
