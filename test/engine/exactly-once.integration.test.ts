import { expect, test } from 'vitest';
import { readDocument } from '../support/emulators';
import {
  goOffline,
  goOnline,
  holdRequests,
  injectFault,
  isCommit,
  readFeedback,
  recordRequests,
  setUpDay,
  waitForBackoff,
  waitForPendingCount,
} from './support';

test('a step reaches the server in one request and moves its job', async () => {
  const { phone, job } = await setUpDay();
  const requests = recordRequests(phone);

  await phone.reportStep(job.id, 'arrived');
  await waitForPendingCount(phone, 0);

  expect(requests.map(isCommit)).toEqual([true]);
  expect(await readFeedback()).toMatchObject([{ step: 'arrived', syncState: 'sent', attempts: 1 }]);
  expect(await readDocument('jobs', job.id)).toMatchObject({ status: 'on_site' });
  expect(await phone.getJob(job.id)).toMatchObject({ status: 'on_site' });
});

test.each(['drop_response', 'truncate_response', 'truncate_request', 'repeat_request'])(
  'a step is stored once after the fault %s',
  async (type) => {
    const { phone, job } = await setUpDay();
    injectFault(phone, isCommit, { type }, 1);

    await phone.reportStep(job.id, 'arrived');
    await phone.engine.drainQueue();

    expect(await readFeedback()).toMatchObject([{ syncState: 'sent' }]);
    expect(await phone.engine.listQueue()).toEqual([]);
  },
);

test('concurrent retries of a step store one row and one status change', async () => {
  const { phone, job } = await setUpDay();
  const commits = holdRequests(phone, isCommit);
  await phone.reportStep(job.id, 'arrived');
  await expect.poll(() => commits.requests).toHaveLength(1);
  await phone.restart();
  await expect.poll(() => commits.requests).toHaveLength(2);

  commits.release();
  await phone.engine.drainQueue();

  const feedback = await readFeedback();
  expect(feedback).toMatchObject([{ syncState: 'sent' }]);
  expect(await readDocument('jobs', job.id)).toMatchObject({
    status: 'on_site',
    updatedAt: feedback[0].receivedAt,
  });
});

test('a second report under the same id cannot change what was entered', async () => {
  const { phone, job } = await setUpDay();
  const id = crypto.randomUUID();
  await goOffline(phone);
  await phone.reportStep(job.id, 'customer_absent', { id, note: 'Rang twice' });

  const result = await phone.reportStep(job.id, 'arrived', { id, note: 'Edited' });
  await goOnline(phone);

  expect(result).toEqual({ outcome: 'duplicate' });
  expect(await readFeedback()).toMatchObject([{ id, step: 'customer_absent', note: 'Rang twice' }]);
});

test('a watch id is still a duplicate after it was sent and the app restarted', async () => {
  const { phone, job } = await setUpDay();
  const watchStep = { id: crypto.randomUUID(), source: 'watch', fromStatus: 'scheduled' };
  await phone.reportStep(job.id, 'arrived', watchStep);
  await waitForPendingCount(phone, 0);
  await phone.restart();

  expect(await phone.reportStep(job.id, 'arrived', watchStep)).toEqual({ outcome: 'duplicate' });
});

test.each(['phone', 'watch'])('a simultaneous second tap on the %s is stale', async (source) => {
  const { phone, job } = await setUpDay();

  const results = await Promise.all([
    phone.reportStep(job.id, 'arrived'),
    phone.reportStep(job.id, 'arrived', { source }),
  ]);
  await waitForPendingCount(phone, 0);

  expect(results).toEqual([{ outcome: 'queued' }, { outcome: 'stale' }]);
  expect(await readFeedback()).toHaveLength(1);
});

test('an item that was sending when the app was killed is queued again at start', async () => {
  const { phone, job } = await setUpDay();
  const commits = holdRequests(phone, isCommit);
  await phone.reportStep(job.id, 'arrived');
  await expect.poll(() => commits.requests).toHaveLength(1);
  expect(await phone.engine.listQueue()).toMatchObject([{ record: { syncState: 'sending' } }]);

  phone.kill();
  phone.setOnline(false);
  await phone.start();
  await waitForBackoff(phone);
  await goOnline(phone);

  expect(await readFeedback()).toMatchObject([{ step: 'arrived', syncState: 'sent' }]);
});
