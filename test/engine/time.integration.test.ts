import { getCompanyDate } from '@glazeday/domain/calendar';
import { expect, test, vi } from 'vitest';
import { TEST_SETTINGS } from '../support/builders';
import { DAY_MS, goOffline, goOnline, readFeedback, setUpDay } from './support';

test('a clock that jumps back changes no order, and both times are kept', async () => {
  const { phone, job } = await setUpDay();
  await goOffline(phone);
  await phone.reportStep(job.id, 'arrived');
  phone.clock.jump(-400 * DAY_MS);
  await phone.reportStep(job.id, 'follow_up');

  await goOnline(phone);

  const expectedSteps = [
    { step: 'arrived', syncState: 'sent' },
    { step: 'follow_up', syncState: 'sent' },
  ];
  const feedback = await readFeedback();
  const clockErrorMs = feedback[1].receivedAt.toMillis() - Date.parse(feedback[1].occurredAt);
  expect(feedback).toMatchObject(expectedSteps);
  expect(Math.round(clockErrorMs / DAY_MS)).toBe(400);
  expect((await phone.engine.getJobDetail(job.id)).feedback).toMatchObject(expectedSteps);
});

test("today follows the server's time when the phone's clock is wrong", async () => {
  const { phone } = await setUpDay();
  phone.clock.jump(30 * DAY_MS);
  vi.spyOn(phone.clock, 'now').mockReturnValue(phone.clock.now());

  await phone.engine.syncNow();

  const { today, lastSyncedAt } = phone.getState();
  expect(today).toBe(getCompanyDate(lastSyncedAt, TEST_SETTINGS.timeZone));
  expect(await phone.engine.listJobs()).toHaveLength(1);
});

test.each([
  ['an ordinary day', '2031-01-14T23:00:00Z', '2031-01-14', '2031-01-15'],
  ['a 23-hour day', '2031-03-30T22:00:00Z', '2031-03-30', '2031-03-31'],
  ['a 25-hour day', '2031-10-26T23:00:00Z', '2031-10-26', '2031-10-27'],
])("offline, %s ends at the company's midnight", async (_name, midnight, date, nextDate) => {
  const { phone } = await setUpDay({ jobs: [] });
  const now = vi.spyOn(phone.clock, 'now');

  now.mockReturnValue(Date.parse(midnight) - 30_000);
  phone.clock.advance(60_000);
  expect(phone.getState().today).toBe(date);

  now.mockReturnValue(Date.parse(midnight) + 30_000);
  phone.clock.advance(60_000);
  expect(phone.getState().today).toBe(nextDate);
});

test('a day that no pull has covered does not count as an empty day', async () => {
  const { phone } = await setUpDay({ jobs: [] });
  expect(phone.getState().hasPulledToday).toBe(true);

  phone.clock.advance(3 * DAY_MS);

  expect(phone.getState().hasPulledToday).toBe(false);
});
