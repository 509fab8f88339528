import { DocumentReference, Query } from 'firebase-admin/firestore';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { buildDeviceCheck } from '../../../../test/support/builders';
import {
  callDeviceCheck,
  getCallOutcome,
  signInWithToken,
} from '../../../../test/support/device-client';
import { firestore, readDocument, resetEmulators } from '../../../../test/support/emulators';
import {
  seedCompany,
  seedDevice,
  seedInstaller,
  seedJob,
  seedPhoto,
} from '../../../../test/support/seed';
import { checkDevice } from './check-device';

const PAST_INSTANT = '2020-01-01T00:00:00.000Z';

let installerId;
let device;

function seedOwnJob(overrides = {}) {
  return seedJob({ installerId, updatedAt: PAST_INSTANT, ...overrides });
}

function updateDevice(fields) {
  return firestore.doc(`devices/${device.id}`).update(fields);
}

beforeEach(async () => {
  await resetEmulators();
  await seedCompany({ rules: [] });
  installerId = (await seedInstaller()).id;
  device = await seedDevice(installerId);
});

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

describe('the device state', () => {
  test('changes from pending to active', async () => {
    await updateDevice({ state: 'pending', activatedAt: null });
    await callDeviceCheck(device);
    expect(await readDocument('devices', device.id)).toMatchObject({
      state: 'active',
      activatedAt: expect.anything(),
    });
  });

  test('is all that a locked device learns', async () => {
    await updateDevice({ state: 'locked' });
    expect(await callDeviceCheck(device, { needsCustomToken: true })).toEqual({ state: 'locked' });
  });

  test('stays locked if the lock arrives during the first check', async () => {
    await updateDevice({ state: 'pending' });
    const pendingSnapshot = await firestore.doc(`devices/${device.id}`).get();
    await updateDevice({ state: 'locked' });
    vi.spyOn(DocumentReference.prototype, 'get').mockResolvedValueOnce(pendingSnapshot);

    const request = buildDeviceCheck({ deviceId: device.id, deviceToken: device.deviceToken });

    expect(await checkDevice(request)).toEqual({ state: 'locked' });
  });

  test.each(['deviceId', 'deviceToken'])('is not revealed for a wrong %s', async (field) => {
    await updateDevice({ state: 'locked' });
    const call = callDeviceCheck(device, { [field]: crypto.randomUUID() });
    expect(await getCallOutcome(call)).toBe('device_not_active');
  });
});

test('the device token is traded for a sign-in on request', async () => {
  const { customToken } = await callDeviceCheck(device, { needsCustomToken: true });
  const { claims } = await signInWithToken(customToken);
  expect(claims).toMatchObject({ sub: installerId, deviceId: device.id });
});

describe('at a fixed time', () => {
  const NOW = new Date('2027-03-10T22:30:00Z');

  /** Runs the handler in this process, whose clock the tests control. */
  function checkInProcess(overrides = {}) {
    const credentials = { deviceId: device.id, deviceToken: device.deviceToken };
    return checkDevice(buildDeviceCheck({ ...credentials, ...overrides }));
  }

  async function hasRevisionChanged(makeChange) {
    const { revision } = await checkInProcess();
    await makeChange();
    return (await checkInProcess()).revision !== revision;
  }

  function advanceClock(durationMs) {
    vi.setSystemTime(Date.now() + durationMs);
  }

  beforeEach(async () => {
    vi.useFakeTimers({ toFake: ['Date'], now: NOW });
    await updateDevice({ lastContactAt: new Date(), pushToken: 'first' });
    await seedOwnJob();
  });

  test('an idle check reads three documents', async () => {
    await seedOwnJob();
    const { revision } = await checkInProcess();
    const getDocument = vi.spyOn(DocumentReference.prototype, 'get');
    const runQuery = vi.spyOn(Query.prototype, 'get');

    await checkInProcess({ knownRevision: revision });

    expect(getDocument).toHaveBeenCalledTimes(2);
    expect(runQuery.mock.settledResults.map((result) => result.value.size)).toEqual([1]);
  });

  test('an idle check leaves the device unchanged', async () => {
    const expectedDevice = await readDocument('devices', device.id);
    await checkInProcess();
    expect(await readDocument('devices', device.id)).toEqual(expectedDevice);
  });

  test('the last contact is written again after a minute', async () => {
    advanceClock(60_000);
    await checkInProcess();
    expect((await readDocument('devices', device.id)).lastContactAt.toDate()).not.toEqual(NOW);
  });

  test.each([{ unsentCount: 3 }, { pushToken: 'second' }])(
    '%j is stored at once',
    async (fields) => {
      await checkInProcess(fields);
      expect(await readDocument('devices', device.id)).toMatchObject({
        pushToken: 'first',
        ...fields,
      });
    },
  );

  test("today is the date in the company's time zone", async () => {
    await seedCompany({ rules: [], settings: { timeZone: 'Asia/Tokyo' } });
    expect((await checkInProcess()).today).toBe('2027-03-11');
  });

  test.each([
    ['a job changes', () => seedOwnJob({ updatedAt: '2021-01-01T00:00:00.000Z' })],
    [
      'a job is reassigned',
      () => seedJob({ installerIds: [installerId], updatedAt: '2021-01-01T00:00:00.000Z' }),
    ],
    ['the settings or rules change', () => seedCompany({ rules: [], settings: { revision: 2 } })],
    ["the company's day ends", () => advanceClock(30 * 60_000)],
  ])('the revision changes when %s', async (_description, makeChange) => {
    expect(await hasRevisionChanged(makeChange)).toBe(true);
  });

  test.each([
    ["another installer's job changes", () => seedJob({})],
    ['time passes', () => advanceClock(1000)],
  ])('the revision stays when %s', async (_description, makeChange) => {
    expect(await hasRevisionChanged(makeChange)).toBe(false);
  });

  test('a write that commits after one with a later timestamp is not missed', async () => {
    await seedOwnJob({ updatedAt: NOW.toISOString() });
    const hasChanged = await hasRevisionChanged(async () => {
      await seedOwnJob({ updatedAt: new Date(NOW.getTime() - 1).toISOString() });
      advanceClock(100);
    });
    expect(hasChanged).toBe(true);
  });
});

describe('changedJobIds', () => {
  async function reportChange(job) {
    await callDeviceCheck(device, { changedJobIds: [job.id, crypto.randomUUID()] });
    return readDocument('jobs', job.id);
  }

  test("sets updatedAt of the installer's former job", async () => {
    const job = await seedJob({ installerIds: [installerId], updatedAt: PAST_INSTANT });
    expect((await reportChange(job)).updatedAt.toMillis()).toBeGreaterThan(
      Date.parse(PAST_INSTANT),
    );
  });

  test("leaves another installer's job unchanged", async () => {
    const job = await seedJob({ updatedAt: PAST_INSTANT });
    expect((await reportChange(job)).updatedAt.toMillis()).toBe(Date.parse(PAST_INSTANT));
  });

  test('marks only the visit whose record arrived after the export as unexported', async () => {
    const job = await seedOwnJob({ visit: 2, exportedAt: '2021-01-01T00:00:00.000Z' });
    await seedPhoto(job, { visit: 1, receivedAt: PAST_INSTANT });
    await seedPhoto(job, { visit: 2 });
    expect(await reportChange(job)).toMatchObject({ needsExport: true, unexportedVisits: [2] });
  });
});

describe('receivedJobs', () => {
  async function reportReceipt(overrides) {
    const job = await seedOwnJob({ priority: 'emergency', ...overrides });
    await callDeviceCheck(device, { receivedJobs: [{ jobId: job.id, version: 1 }] });
    return (await readDocument('jobs', job.id)).deliveredAt;
  }

  test('marks an emergency job as delivered', async () => {
    expect(await reportReceipt({})).not.toBeNull();
  });

  test('keeps the time of the first delivery', async () => {
    const deliveredAt = await reportReceipt({ deliveredAt: PAST_INSTANT });
    expect(deliveredAt.toMillis()).toBe(Date.parse(PAST_INSTANT));
  });

  test('ignores an outdated version', async () => {
    expect(await reportReceipt({ version: 2 })).toBeNull();
  });

  test('ignores a former installer', async () => {
    const reassignment = { installerId: crypto.randomUUID(), installerIds: [installerId] };
    expect(await reportReceipt(reassignment)).toBeNull();
  });
});
