import { expect, test } from 'vitest';
import { buildJob } from '../../../../test/support/builders';
import { buildBoardRows } from './board-rows';

const DATE = '2027-03-10';
const PREVIOUS_DATE = '2027-03-09';
const installer = { id: crypto.randomUUID(), active: true };

function buildSlotJob(slotStart, slotEnd, overrides = {}) {
  return buildJob({ installerId: installer.id, date: DATE, slotStart, slotEnd, ...overrides });
}

function buildRows(jobs, overrides = {}) {
  return buildBoardRows({ installers: [installer], jobs, date: DATE, today: DATE, ...overrides });
}

test('each job takes the first free lane', () => {
  const [row] = buildRows([
    buildSlotJob('08:00', '10:00'),
    buildSlotJob('09:00', '11:00'),
    buildSlotJob('10:00', '12:00'),
  ]);
  expect(row.placedJobs.map(({ laneIndex }) => laneIndex)).toEqual([0, 1, 0]);
});

test('the widened block of a very short slot does not cover the next job', () => {
  const [row] = buildRows([buildSlotJob('08:00', '08:05'), buildSlotJob('08:05', '10:00')]);
  expect(row.placedJobs.map(({ laneIndex }) => laneIndex)).toEqual([0, 1]);
});

test('today carries over only the open jobs of yesterday', () => {
  const openJob = buildSlotJob('14:00', '16:00', { date: PREVIOUS_DATE });
  const completedJob = buildSlotJob('08:00', '10:00', { date: PREVIOUS_DATE, status: 'completed' });
  expect(buildRows([openJob, completedJob])[0].carriedOverJobs).toEqual([openJob]);
});

test('a later day carries over only the night slot that reaches into it', () => {
  const dayJob = buildSlotJob('14:00', '16:00', { date: PREVIOUS_DATE });
  const nightJob = buildSlotJob('23:00', '01:00', { date: PREVIOUS_DATE });
  const [row] = buildRows([dayJob, nightJob], { today: '2027-03-01' });
  expect(row.carriedOverJobs).toEqual([nightJob]);
});

test('an inactive installer has a row only on a day with jobs', () => {
  const installers = [{ ...installer, active: false }];
  expect(buildRows([], { installers })).toHaveLength(0);
  expect(buildRows([buildSlotJob('08:00', '10:00')], { installers })).toHaveLength(1);
});
