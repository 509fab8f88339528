import { addDays } from '@glazeday/domain/calendar';
import { expect, test } from 'vitest';
import { readCollection, readDocument } from '../support/emulators';
import { seedJob } from '../support/seed';
import {
  goOffline,
  holdRequests,
  injectFault,
  isCommit,
  isQuery,
  reassignJob,
  recordRequests,
  setUpDay,
  updateJob,
} from './support';

test("today's and tomorrow's jobs can be read offline after a restart", async () => {
  const { phone, installer, job } = await setUpDay();
  const tomorrowsJob = await seedJob({ installerId: installer.id, date: addDays(job.date, 1) });
  await seedJob({ installerId: installer.id, date: addDays(job.date, 3) });
  await seedJob({ installerId: installer.id, date: addDays(job.date, -2) });
  await phone.engine.syncNow();

  await goOffline(phone);
  await phone.restart();

  const jobIds = (await phone.engine.listJobs()).map(({ id }) => id);
  expect(new Set(jobIds)).toEqual(new Set([job.id, tomorrowsJob.id]));
  expect(phone.getState().hasPulled).toBe(true);
});

test('a failed pull keeps the local jobs and rules', async () => {
  const { phone, job } = await setUpDay();
  const queries = injectFault(phone, isQuery, { type: 'drop_request' });
  await updateJob(job.id, { notes: 'Use the back door' });

  await phone.engine.syncNow();

  expect(queries).not.toEqual([]);
  expect(await phone.engine.listJobs()).toMatchObject([{ id: job.id, notes: '' }]);
  expect((await phone.engine.getJobDetail(job.id)).allowedSteps).toHaveLength(2);
});

test('a pull does not undo a step that is still queued', async () => {
  const { phone, job } = await setUpDay();
  holdRequests(phone, isCommit);
  await phone.reportStep(job.id, 'arrived');

  await updateJob(job.id, { notes: 'Use the back door' });
  await phone.engine.syncNow();

  expect(await phone.getJob(job.id)).toMatchObject({
    status: 'on_site',
    notes: 'Use the back door',
    pendingCount: 1,
  });
});

test('a pull settles a step whose response never arrived', async () => {
  const { phone, job } = await setUpDay();
  injectFault(phone, isCommit, { type: 'withhold_response' });
  await phone.reportStep(job.id, 'arrived');
  await expect.poll(() => readCollection('feedback')).toHaveLength(1);

  await phone.engine.syncNow();

  expect(await phone.getJob(job.id)).toMatchObject({ status: 'on_site', pendingCount: 0 });
});

test('only the records of changed jobs are pulled', async () => {
  const { phone, jobs } = await setUpDay({ jobs: [{}, {}] });
  const queries = recordRequests(phone, isQuery);

  await updateJob(jobs[0].id, { notes: 'Use the back door' });
  await phone.engine.syncNow();

  const queryCounts = jobs.map(({ id }) => queries.filter(({ body }) => body.includes(id)).length);
  expect(queryCounts).toEqual([3, 0]);
});

test('in the foreground, the check after 10 s delivers a change without push', async () => {
  const { phone, job } = await setUpDay({ isForeground: true });
  await updateJob(job.id, { status: 'cancelled' });

  phone.clock.advance(10_000);

  await expect.poll(() => phone.getJob(job.id)).toMatchObject({ status: 'cancelled' });
});

test('the phone registers its push token', async () => {
  const { phone } = await setUpDay({ hasPush: true });

  expect(await readCollection('devices')).toMatchObject([{ pushToken: phone.pushToken }]);
});

test('a pushed emergency is announced, and the office learns that it arrived', async () => {
  const { phone, installer } = await setUpDay({ jobs: [], hasPush: true });
  const { id } = await seedJob({ installerId: installer.id, priority: 'emergency' });

  phone.sendPush();

  await expect.poll(async () => (await readDocument('jobs', id)).deliveredAt).not.toBeNull();
  expect(await phone.engine.listNotices()).toMatchObject([{ type: 'new_emergency', job: { id } }]);
});

test('a reassigned job stays on the phone only until its notice is dismissed', async () => {
  const { phone, job } = await setUpDay();
  await reassignJob(job.id);
  await phone.engine.syncNow();
  const [notice] = await phone.engine.listNotices();
  expect(notice).toMatchObject({ type: 'job_removed' });
  expect(await phone.engine.getJobDetail(job.id)).toMatchObject({ allowedSteps: [] });

  await phone.engine.dismissNotice(notice.id);
  await phone.engine.syncNow();

  expect(await phone.engine.getJobDetail(job.id)).toBeNull();
});
