import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  addDays,
  getCompanyDate,
  getCompanyDateTime,
  getSlotMinutes,
  isTimeZone,
} from './calendar';

const SEEDED = { seed: 2027, numRuns: 300 };
const instants = fc.date({
  min: new Date('2020-01-01'),
  max: new Date('2040-01-01'),
  noInvalidDate: true,
});
const timeZones = fc.constantFrom(
  'Europe/Berlin',
  'America/Los_Angeles',
  'Asia/Kathmandu',
  'Pacific/Auckland',
);

describe('getCompanyDate', () => {
  test.each([
    ['winter', '2027-01-07T23:00:00Z', '2027-01-08'],
    ['summer', '2027-07-07T22:00:00Z', '2027-07-08'],
    ['the start of the 23-hour day', '2027-03-27T23:00:00Z', '2027-03-28'],
    ['the end of the 23-hour day', '2027-03-28T22:00:00Z', '2027-03-29'],
    ['the start of the 25-hour day', '2027-10-30T22:00:00Z', '2027-10-31'],
    ['the end of the 25-hour day', '2027-10-31T23:00:00Z', '2027-11-01'],
  ])('changes at local midnight in %s', (_name, midnight, expectedDate) => {
    const midnightMs = Date.parse(midnight);
    expect(getCompanyDate(midnightMs - 1, 'Europe/Berlin')).toBe(addDays(expectedDate, -1));
    expect(getCompanyDate(midnightMs, 'Europe/Berlin')).toBe(expectedDate);
  });

  test('advances by at most one day in 22 hours', () => {
    const elapsedTimes = fc.nat(22 * 60 * 60 * 1000);
    fc.assert(
      fc.property(instants, timeZones, elapsedTimes, (instant, timeZone, elapsedMs) => {
        const date = getCompanyDate(instant, timeZone);
        const laterDate = getCompanyDate(instant.getTime() + elapsedMs, timeZone);
        expect([date, addDays(date, 1)]).toContain(laterDate);
      }),
      SEEDED,
    );
  });
});

describe('getCompanyDateTime', () => {
  test('writes midnight as 00:00', () => {
    expect(getCompanyDateTime('2027-01-07T23:00:00Z', 'Europe/Berlin').time).toBe('00:00');
  });

  test('equals UTC plus the offset in a zone without clock changes', () => {
    const kathmanduOffsetMs = (5 * 60 + 45) * 60_000;
    fc.assert(
      fc.property(instants, (instant) => {
        const { date, time } = getCompanyDateTime(instant, 'Asia/Kathmandu');
        const expected = new Date(instant.getTime() + kathmanduOffsetMs).toISOString();
        expect(`${date}T${time}`).toBe(expected.slice(0, 16));
      }),
      SEEDED,
    );
  });
});

describe('addDays', () => {
  test.each([
    ['2027-12-31', 1, '2028-01-01'],
    ['2028-03-01', -1, '2028-02-29'],
  ])('%s plus %i is %s', (date, dayCount, expected) => {
    expect(addDays(date, dayCount)).toBe(expected);
  });

  test('is undone by the opposite day count', () => {
    fc.assert(
      fc.property(instants, fc.integer({ min: -800, max: 800 }), (instant, dayCount) => {
        const date = instant.toISOString().slice(0, 10);
        expect(addDays(addDays(date, dayCount), -dayCount)).toBe(date);
      }),
      SEEDED,
    );
  });
});

test('a night slot ends on the next day', () => {
  const { start, end } = getSlotMinutes({
    date: '2027-03-02',
    slotStart: '23:00',
    slotEnd: '01:00',
  });
  expect(end - start).toBe(120);
});

test.each([
  ['Europe/Berlin', true],
  ['Europe/Dresden', false],
])('isTimeZone(%s) is %s', (name, expected) => {
  expect(isTimeZone(name)).toBe(expected);
});
