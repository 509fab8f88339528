import { expect, test } from 'vitest';
import { buildFeedback, buildJob } from '../../test/support/builders';
import { getMinutesOnSite } from './time-on-site';

const job = buildJob();

function buildArrival(time, overrides = {}) {
  const occurredAt = `2027-03-10T${time}:00.000Z`;
  return buildFeedback(job, { occurredAt, receivedAt: occurredAt, ...overrides });
}

function buildDeparture(time, overrides = {}) {
  const transition = { step: 'completed', fromStatus: 'on_site', toStatus: 'completed' };
  return buildArrival(time, { ...transition, ...overrides });
}

test('measures from the arrival to the step that ends the stay, in any input order', () => {
  expect(getMinutesOnSite([buildDeparture('09:35'), buildArrival('08:05')])).toBe(90);
});

test('adds up several stays without the break between them', () => {
  const steps = [
    buildArrival('08:00'),
    buildDeparture('08:10'),
    buildArrival('13:00'),
    buildDeparture('14:00'),
  ];
  expect(getMinutesOnSite(steps)).toBe(70);
});

test('uses the tap times of steps that were sent later', () => {
  const steps = [
    buildArrival('08:00', { receivedAt: '2027-03-10T17:00:00.000Z' }),
    buildDeparture('09:00', { receivedAt: '2027-03-10T17:00:01.000Z' }),
  ];
  expect(getMinutesOnSite(steps)).toBe(60);
});

test('returns null while the installer is still on site', () => {
  expect(getMinutesOnSite([buildArrival('08:00')])).toBeNull();
});

test('a step that keeps the job on site does not end the stay', () => {
  const steps = [
    buildArrival('08:00'),
    buildDeparture('08:30', { toStatus: 'on_site' }),
    buildDeparture('09:00'),
  ];
  expect(getMinutesOnSite(steps)).toBe(60);
});

test('a rejected step does not end the stay', () => {
  const rejectedStep = buildDeparture('09:00', { toStatus: null, syncState: 'rejected' });
  expect(getMinutesOnSite([buildArrival('08:00'), rejectedStep])).toBeNull();
});

test('a stay never spans two visits', () => {
  expect(
    getMinutesOnSite([buildArrival('08:00'), buildDeparture('15:00', { visit: 2 })]),
  ).toBeNull();
});

test('a device clock that jumps back gives no negative time', () => {
  const departure = buildDeparture('07:00', { receivedAt: '2027-03-10T09:00:00.000Z' });
  expect(getMinutesOnSite([buildArrival('08:00'), departure])).toBeNull();
});
