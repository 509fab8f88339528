import { toWallClockMinutes } from '@glazeday/domain/calendar';
import { expect, test } from 'vitest';
import { moveSlot } from './slots';

const NIGHT_SLOT = { date: '2027-03-10', slotStart: '23:00', slotEnd: '01:30' };

test('a moved slot keeps its duration', () => {
  expect(moveSlot(NIGHT_SLOT, toWallClockMinutes('2027-03-10', '08:00'))).toEqual({
    date: '2027-03-10',
    slotStart: '08:00',
    slotEnd: '10:30',
  });
});

test('a slot moved past midnight gets the next date', () => {
  expect(moveSlot(NIGHT_SLOT, toWallClockMinutes('2027-03-11', '00:00'))).toEqual({
    date: '2027-03-11',
    slotStart: '00:00',
    slotEnd: '02:30',
  });
});
