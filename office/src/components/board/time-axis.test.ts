import { toWallClockMinutes } from '@glazeday/domain/calendar';
import { expect, test } from 'vitest';
import { buildJob } from '../../../../test/support/builders';
import { createTimeAxis, formatHour } from './time-axis';

const DATE = '2027-03-10';
const nightJob = buildJob({ date: DATE, slotStart: '23:00', slotEnd: '01:00' });

function getFirstAndLastLabel({ columns }) {
  return [formatHour(columns[0].hour), formatHour(columns.at(-1).hour)];
}

test('an empty day shows the hours from 07:00 to 18:00', () => {
  expect(getFirstAndLastLabel(createTimeAxis(DATE, []))).toEqual(['07', '17']);
});

test('the axis grows to hold an early slot and a night slot', () => {
  const earlyJob = buildJob({ date: DATE, slotStart: '04:30', slotEnd: '06:00' });
  expect(getFirstAndLastLabel(createTimeAxis(DATE, [earlyJob, nightJob]))).toEqual(['04', '00']);
});

test('empty evening hours are narrower than hours with a job', () => {
  const { columns } = createTimeAxis(DATE, [nightJob]);
  const getWidth = (hour) => columns.find((column) => column.hour === hour).widthPercent;
  expect(getWidth(20)).toBeLessThan(getWidth(23));
});

test.each([
  ['05:00', 0],
  ['12:30', 50],
  ['21:00', 100],
])('%s lies at %i percent of an empty day', (time, expectedPercent) => {
  const axis = createTimeAxis(DATE, []);
  expect(axis.getOffsetPercent(toWallClockMinutes(DATE, time))).toBeCloseTo(expectedPercent);
});

test.each(['07:30', '12:00', '20:15', '23:45'])(
  'the offset of %s maps back to that time',
  (time) => {
    const axis = createTimeAxis(DATE, [nightJob]);
    const minutes = toWallClockMinutes(DATE, time);
    expect(axis.getWallClockMinutes(axis.getOffsetPercent(minutes))).toBeCloseTo(minutes);
  },
);
