import { createDefaultRule } from '@glazeday/domain/starter-rules';
import { expect, test } from 'vitest';
import {
  goOffline,
  goOnline,
  holdRequests,
  injectFault,
  isCommit,
  readFeedback,
  setUpDay,
  waitForBackoff,
  waitForPendingCount,
} from './support';

test('the steps of a job arrive in the order in which they were tapped', async () => {
  const { phone, job } = await setUpDay();
  const steps = ['customer_absent', 'arrived', 'measure_differs', 'arrived', 'follow_up'];
  await goOffline(phone);
  for (const step of steps) await phone.reportStep(job.id, step);
  expect(await phone.getJob(job.id)).toMatchObject({ status: 'follow_up', pendingCount: 5 });

  await goOnline(phone);

  expect(await readFeedback()).toMatchObject(steps.map((step) => ({ step, syncState: 'sent' })));
});

test('the lanes of different jobs send concurrently', async () => {
  const { phone, jobs } = await setUpDay({ jobs: [{}, {}, {}] });
  const commits = holdRequests(phone, isCommit);

  for (const job of jobs) await phone.reportStep(job.id, 'arrived');

  await expect.poll(() => commits.requests).toHaveLength(3);
});

test('the queue says why each item waits', async () => {
  const { phone, job } = await setUpDay();
  await goOffline(phone);

  await phone.reportStep(job.id, 'arrived');
  await phone.addPhoto(job.id);
  await waitForBackoff(phone);

  expect(await phone.engine.listQueue()).toMatchObject([
    { kind: 'feedback', attempts: 1, waitReason: 'network' },
    { kind: 'photo', attempts: 0, waitReason: 'earlier_item' },
  ]);
  expect(phone.getState()).toMatchObject({ isOffline: true, pendingCount: 2 });
});

test('retries wait 5 s, 15 s, 60 s, 5 min and then 10 min', async () => {
  const { phone, job } = await setUpDay();
  await goOffline(phone);
  await phone.reportStep(job.id, 'arrived');

  for (const [index, delaySeconds] of [5, 15, 60, 300, 600, 600].entries()) {
    await waitForBackoff(phone, index + 1);
    phone.clock.advance(delaySeconds * 1000 - 1);
    expect(await phone.engine.listQueue()).toMatchObject([{ record: { syncState: 'queued' } }]);
    phone.clock.advance(1);
    expect(await phone.engine.listQueue()).toMatchObject([{ record: { syncState: 'sending' } }]);
  }
});

test.each([
  ['Retry now', (engine) => engine.syncNow()],
  ['the return of the network', (engine) => engine.setNetworkAvailable(true)],
  ['entering the foreground', (engine) => engine.setForeground(true)],
])('%s ends the backoff', async (_name, triggerRetry) => {
  const { phone, job } = await setUpDay();
  injectFault(phone, isCommit, { type: 'drop_request' }, 1);
  await phone.reportStep(job.id, 'arrived');
  await waitForBackoff(phone);

  await triggerRetry(phone.engine);
  await waitForPendingCount(phone, 0);

  expect(await readFeedback()).toMatchObject([{ syncState: 'sent', attempts: 2 }]);
});

test('a request that succeeds after a network failure wakes the other lanes', async () => {
  const { phone, jobs } = await setUpDay({ jobs: [{}, {}] });
  injectFault(phone, isCommit, { type: 'drop_request' }, 1);
  await phone.reportStep(jobs[0].id, 'arrived');
  await waitForBackoff(phone);

  await phone.reportStep(jobs[1].id, 'arrived');
  await waitForPendingCount(phone, 0);

  expect(await readFeedback()).toHaveLength(2);
});

test('a step that lacks its note, installation photo and signature queues nothing', async () => {
  const rules = [{ ...createDefaultRule('on_site', 'completed'), requiresNote: true }];
  const { phone, job } = await setUpDay({ jobs: [{ status: 'on_site' }], company: { rules } });
  await goOffline(phone);
  await phone.addPhoto(job.id, { category: 'damage' });

  const result = await phone.reportStep(job.id, 'completed', { note: '  ' });

  expect(result).toEqual({ outcome: 'missing', missing: ['note', 'photo', 'signature'] });
  expect(await phone.engine.listQueue()).toMatchObject([{ kind: 'photo' }]);
});

test('a step without a rule is not allowed', async () => {
  const { phone, job } = await setUpDay();

  expect(await phone.reportStep(job.id, 'completed')).toEqual({ outcome: 'not_allowed' });
});

test('a note over the limit is refused before it is queued', async () => {
  const { phone, job } = await setUpDay();

  await expect(phone.reportStep(job.id, 'arrived', { note: 'x'.repeat(501) })).rejects.toThrow(
    'too_long',
  );
  expect(await phone.engine.listQueue()).toEqual([]);
});
