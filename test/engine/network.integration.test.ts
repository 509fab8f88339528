import { expect, onTestFinished, test, vi } from 'vitest';
import {
  goOffline,
  holdRequests,
  injectFault,
  isCommit,
  readFeedback,
  recordRequests,
  setUpDay,
  waitForBackoff,
  waitForPendingCount,
} from './support';

test('a wrong offline hint does not block a send', async () => {
  const { phone, job } = await setUpDay();
  phone.engine.setNetworkAvailable(false);

  await phone.reportStep(job.id, 'arrived');
  await waitForPendingCount(phone, 0);

  expect(phone.getState().isOffline).toBe(false);
});

test('a wrong online hint leaves the item queued and the phone offline', async () => {
  const { phone, job } = await setUpDay();
  injectFault(phone, () => true, { type: 'drop_request' });
  await phone.reportStep(job.id, 'arrived');
  await waitForBackoff(phone);

  phone.engine.setNetworkAvailable(true);
  await waitForBackoff(phone, 2);

  expect(phone.getState()).toMatchObject({ isOffline: true, pendingCount: 1 });
});

test.each([200, 403])(
  'a captive portal that answers %i neither settles an item nor locks the phone',
  async (status) => {
    const { phone, jobs } = await setUpDay({ jobs: [{}, {}] });
    injectFault(phone, () => true, { type: 'captive_portal', status });

    await phone.reportStep(jobs[0].id, 'arrived');
    await phone.addPhoto(jobs[1].id);
    await phone.engine.drainQueue();

    const waitingEntry = { waitReason: 'network', record: { syncState: 'queued' } };
    expect(await phone.engine.listQueue()).toMatchObject([waitingEntry, waitingEntry]);
    expect(phone.getState()).toMatchObject({ phase: 'active', isOffline: true });
  },
);

test('a request without a response ends at its deadline and stays queued', async () => {
  const timeouts = { requestMs: 120_000, transferMs: 120_000 };
  const { phone, job } = await setUpDay({ timeouts });
  timeouts.requestMs = 10;
  holdRequests(phone, isCommit);

  await phone.reportStep(job.id, 'arrived');
  await waitForBackoff(phone);

  expect(await phone.engine.listQueue()).toMatchObject([{ waitReason: 'timeout' }]);
});

test('the return of the network does not wait for a request from before the outage', async () => {
  const { phone, job } = await setUpDay();
  const { requests } = holdRequests(phone, () => true);
  await phone.reportStep(job.id, 'arrived');
  phone.engine.setNetworkAvailable(false);
  await expect.poll(() => requests).toHaveLength(2);

  phone.setOnline(true);
  await waitForPendingCount(phone, 0);

  expect(await readFeedback()).toMatchObject([{ syncState: 'sent' }]);
});

test('an uplink that returns without a system event is noticed after 2 s', async () => {
  const { phone, job } = await setUpDay({ isForeground: true });
  injectFault(phone, () => true, { type: 'drop_request' });
  await phone.reportStep(job.id, 'arrived');
  await phone.engine.drainQueue();

  phone.proxy.setFaultSelector(() => null);
  phone.clock.advance(2000);

  await waitForPendingCount(phone, 0);
});

test('after an outage that outlasts the ID token, a step needs only one token refresh', async () => {
  const { phone, job } = await setUpDay();
  await goOffline(phone);
  await phone.reportStep(job.id, 'arrived');
  await waitForBackoff(phone);
  // Firebase Auth reads the system clock to decide that a token has expired.
  vi.setSystemTime(Date.now() + 2 * 60 * 60 * 1000);
  onTestFinished(() => vi.useRealTimers());

  const requests = recordRequests(phone);
  phone.clock.advance(5000);
  await waitForPendingCount(phone, 0);

  expect(requests.map(({ service }) => service)).toEqual(['auth', 'firestore']);
});
