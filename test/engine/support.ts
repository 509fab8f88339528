import { FieldValue } from 'firebase-admin/firestore';
import { expect, onTestFinished } from 'vitest';
import type { Fault, ProxiedRequest } from '../../dev/network/fault-proxy';
import { auth, firestore, readCollection, resetEmulators } from '../support/emulators';
import { createTestClock } from '../support/phone-clock';
import { createTestPhone, type TestPhone, type TestPhoneOptions } from '../support/phone-harness';
import { seedActivationCode, seedCompany, seedInstaller, seedJob } from '../support/seed';

export const DAY_MS = 24 * 60 * 60 * 1000;

/** Long enough that a slow machine never causes a failed attempt. */
const TIMEOUTS = { requestMs: 120_000, transferMs: 120_000 };

type RequestFilter = (request: ProxiedRequest) => boolean;

export const isCommit: RequestFilter = ({ url }) => url.includes(':commit');
export const isQuery: RequestFilter = ({ url }) => url.includes(':runQuery');
export const isUpload: RequestFilter = ({ method }) => method === 'PUT';

/** The phone's timers fire only through `phone.clock.advance`. An unexpected error fails the test. */
export async function setUpPhone(options: TestPhoneOptions = {}) {
  const clock = createTestClock();
  const phone = await createTestPhone({ clock, timeouts: TIMEOUTS, ...options });
  onTestFinished(async () => {
    await phone.dispose();
    expect(phone.errors).toEqual([]);
  });
  return Object.assign(phone, { clock });
}

export async function setUpActivatedPhone(installerId: string, options?: TestPhoneOptions) {
  const phone = await setUpPhone(options);
  await phone.activate(await seedActivationCode(installerId));
  expect(phone.getState()).toMatchObject({ phase: 'active', hasPulled: true });
  return phone;
}

export async function setUpInstaller(company = {}) {
  await resetEmulators();
  await seedCompany(company);
  return seedInstaller();
}

/** Seeds one job for each entry of `jobs`, and activates a phone that has pulled them. */
export async function setUpDay({ jobs: overridesByJob = [{}], company = {}, ...options } = {}) {
  const installer = await setUpInstaller(company);
  // The server treats a job that changed in the last seconds as still changing.
  const updatedAt = new Date(Date.now() - DAY_MS).toISOString();
  const jobs = await Promise.all(
    overridesByJob.map((overrides) =>
      seedJob({ installerId: installer.id, updatedAt, ...overrides }),
    ),
  );
  const phone = await setUpActivatedPhone(installer.id, options);
  return { installer, jobs, job: jobs[0], phone };
}

export async function goOffline(phone: TestPhone) {
  phone.setOnline(false);
  await phone.engine.drainQueue();
}

export async function goOnline(phone: TestPhone) {
  phone.setOnline(true);
  await phone.engine.drainQueue();
}

/** Applies `fault` to the first `maxCount` matching requests, and returns all matching requests. */
export function injectFault(
  phone: TestPhone,
  filter: RequestFilter,
  fault: Fault | null,
  maxCount = Infinity,
) {
  const requests: ProxiedRequest[] = [];
  phone.proxy.setFaultSelector((request) => {
    if (!filter(request)) return null;
    requests.push(request);
    return requests.length <= maxCount ? fault : null;
  });
  return requests;
}

export function recordRequests(phone: TestPhone, filter: RequestFilter = () => true) {
  return injectFault(phone, filter, null);
}

/** Keeps matching requests in the proxy until `release` is called. */
export function holdRequests(phone: TestPhone, filter: RequestFilter) {
  const requests: ProxiedRequest[] = [];
  let release;
  const released = new Promise<null>((resolve) => (release = () => resolve(null)));
  phone.proxy.setFaultSelector((request) => {
    if (!filter(request)) return null;
    requests.push(request);
    return released;
  });
  return { requests, release };
}

export function waitForPendingCount(phone: TestPhone, count: number) {
  return expect.poll(() => phone.getState().pendingCount).toBe(count);
}

/** Waits until the oldest item is in backoff after `attempts` failures. */
export function waitForBackoff(phone: TestPhone, attempts = 1) {
  return expect
    .poll(async () => (await phone.engine.listQueue())[0])
    .toMatchObject({ attempts, record: { syncState: 'queued' } });
}

/** Changes a job as the office commands do. */
export function updateJob(jobId: string, changes) {
  return firestore.doc(`jobs/${jobId}`).update({
    ...changes,
    version: FieldValue.increment(1),
    updatedAt: FieldValue.serverTimestamp(),
  });
}

export async function reassignJob(jobId: string) {
  const { id } = await seedInstaller({ displayName: 'Mira Aydin' });
  await updateJob(jobId, { installerId: id, installerIds: FieldValue.arrayUnion(id), visit: 2 });
}

export async function lockDevice(deviceName = 'Van phone') {
  const device = (await readCollection('devices')).find(({ name }) => name === deviceName);
  await firestore.doc(`devices/${device.id}`).update({ state: 'locked', lockedAt: new Date() });
  await auth.revokeRefreshTokens(device.installerId);
}

export async function readFeedback() {
  const snapshot = await firestore.collection('feedback').orderBy('receivedAt').get();
  return snapshot.docs.map((document) => document.data());
}
