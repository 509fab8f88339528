import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { addDays } from '@glazeday/domain/calendar';
import type { Day } from './play-day';
import { readServerState } from './server-state';
import type { SoakPhone } from './soak-phone';
import type { ServerState } from './types';

const SETTLE_TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 100;
const POLLS_PER_CLOCK_ADVANCE = 5;
const LONGEST_BACKOFF_MS = 600_000;

/**
 * Only lets the phone's time pass, so the engine must recover through its own timers. Resolves to
 * false after the timeout.
 */
export async function advanceClockUntil(phone: SoakPhone, isSatisfied) {
  const deadline = Date.now() + SETTLE_TIMEOUT_MS;
  for (let pollCount = 1; !(await isSatisfied()); pollCount++) {
    if (Date.now() > deadline) return false;
    await sleep(POLL_INTERVAL_MS);
    await phone.proxy.waitUntilIdle();
    if (pollCount % POLLS_PER_CLOCK_ADVANCE === 0) phone.clock.advance(LONGEST_BACKOFF_MS);
  }
  return true;
}

function summarizeJob({ id, status, visit, version }, records) {
  const recordStates = records.map((record) => `${record.id} ${record.syncState}`).sort();
  return [id, { status, visit, version, recordStates }];
}

async function readPhoneView(phone: SoakPhone) {
  const { phase, pendingCount } = phone.getState();
  const jobs = await phone.engine.listJobs();
  const details = await Promise.all(jobs.map((job) => phone.engine.getJobDetail(job.id)));
  const summaries = details.map(({ job, feedback, photos, signatures }) =>
    summarizeJob(job, [...feedback, ...photos, ...signatures]),
  );
  return { phase, pendingCount, jobs: Object.fromEntries(summaries) };
}

function getExpectedView(day: Day, phone: SoakPhone, server: ServerState) {
  const deviceId = phone.getDeviceId();
  if (day.lockedDeviceIds.includes(deviceId)) return { phase: 'locked', pendingCount: 0, jobs: {} };

  const records = server.records.map((item) => item.record);
  const summaries = server.jobs
    .filter((job) => job.installerId === phone.installerId && job.date <= addDays(day.date, 1))
    .map((job) =>
      summarizeJob(
        job,
        records.filter((record) => record.jobId === job.id),
      ),
    );
  return { phase: 'active', pendingCount: 0, jobs: Object.fromEntries(summaries) };
}

/** Random faults go on until the queue is empty, so that every item is sent under them. */
async function waitForEmptyQueue(phone: SoakPhone) {
  phone.killSwitch.cancelKill();
  phone.network.endOutage();
  await phone.ensureStarted();
  await advanceClockUntil(phone, () => phone.getState().pendingCount === 0);
  phone.network.stopRandomFaults();
  await phone.proxy.waitUntilIdle();
}

async function findDisagreement(day: Day, phone: SoakPhone, server: ServerState) {
  const expected = getExpectedView(day, phone, server);
  const matchesServer = async () => isDeepStrictEqual(await readPhoneView(phone), expected);
  if (await advanceClockUntil(phone, matchesServer)) return null;
  const actual = await readPhoneView(phone);
  return `A phone disagrees with the server: ${JSON.stringify({ expected, actual })}`;
}

export async function settleDay(day: Day) {
  await Promise.all(day.phones.map(waitForEmptyQueue));
  const server = await readServerState(day.jobIds);
  const results = await Promise.all(
    day.phones.map((phone) => findDisagreement(day, phone, server)),
  );
  return { server, disagreements: results.filter((result) => result !== null) };
}
