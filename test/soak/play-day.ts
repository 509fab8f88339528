import { setTimeout as sleep } from 'node:timers/promises';
import { getToday } from '../support/builders';
import type { TestPhone } from '../support/phone-harness';
import { seedInstaller } from '../support/seed';
import { repeatWatchStep, workOnJob } from './installer-actions';
import type { Office } from './office';
import * as officeActions from './office-actions';
import type { Random } from './random';
import { advanceClockUntil, settleDay } from './settle';
import { createSoakPhone, type SoakPhone } from './soak-phone';
import type { CountFault, DayOutcome, ActionLogEntry } from './types';

const ACTIONS_PER_DAY = 24;
const HOUR_MS = 3_600_000;

interface DayOptions {
  office: Office;
  random: Random;
  countFault: CountFault;
  /** Called with each phone before its activation. */
  preparePhone?: (phone: TestPhone) => void;
}

export interface Day extends DayOptions {
  date: string;
  /** The day's installer, and the colleague to whom the office reassigns jobs. */
  installerIds: string[];
  jobIds: string[];
  phones: SoakPhone[];
  actionLog: ActionLogEntry[];
  lockedDeviceIds: string[];
}

function jumpClock({ random, countFault }: Day, phone: SoakPhone) {
  const hourCount = random.pickValue([1, 24, 24 * 365]) * random.pickValue([-1, 1]);
  phone.clock.jump(hourCount * HOUR_MS);
  countFault('clock_jump');
}

const WEIGHTED_ACTIONS: [number, (day: Day, phone: SoakPhone) => unknown][] = [
  [114, workOnJob],
  [8, repeatWatchStep],
  [12, ({ random }, phone) => phone.clock.advance(random.drawInteger(1000, 120_000))],
  [4, (_day, phone) => phone.engine.setForeground(true)],
  [16, (_day, phone) => phone.network.toggleOutage()],
  [5, (_day, phone) => phone.network.expireToken()],
  [4, (_day, phone) => phone.killSwitch.killApp()],
  [8, ({ random }, phone) => phone.killSwitch.killAfterWrites(random.drawInteger(0, 25))],
  [5, jumpClock],
  [2, officeActions.createJob],
  [6, officeActions.editJob],
  [3, officeActions.moveJob],
  [5, officeActions.reassignJob],
  [5, officeActions.setJobStatus],
  [1, officeActions.changeRules],
  [2, officeActions.lockDevice],
];

async function addPhone(day: Day, installerId: string) {
  const { random, phones, countFault } = day;
  const networkRandom = random.createChild(`phone ${phones.length}`);
  const phone = await createSoakPhone(installerId, networkRandom, countFault);
  phones.push(phone);
  day.preparePhone?.(phone);
  if (random.drawBoolean(0.1)) phone.killSwitch.killAfterWrites(random.drawInteger(0, 25));
  await phone.activateWithNewCode();
  const hasPulled = await advanceClockUntil(phone, async () => {
    await phone.ensureStarted();
    return phone.getState().hasPulled;
  });
  if (!hasPulled) throw new Error('The first pull never finished', { cause: phone.errors[0] });
}

async function setUpDay(day: Day) {
  const { random, installerIds } = day;
  const jobCount = random.drawInteger(2, 4);
  while (day.jobIds.length < jobCount) await officeActions.createJob(day);
  await addPhone(day, installerIds[0]);
  if (random.drawBoolean(0.25)) await addPhone(day, installerIds[0]);
  if (random.drawBoolean(0.1)) await addPhone(day, installerIds[1]);
}

/** `random` is the action's own stream, so the choice of action does not depend on timing. */
async function playAction(day: Day, random: Random) {
  const phone = random.pickValue(day.phones);
  await phone.ensureStarted();
  const isLockedByOffice = day.lockedDeviceIds.includes(phone.getDeviceId());
  if (isLockedByOffice && phone.getState().phase !== 'active') await phone.activateWithNewCode();

  // The action sometimes overlaps the requests that earlier ones have started.
  await sleep(random.drawInteger(1, 40));
  if (random.drawBoolean(0.6)) await phone.proxy.waitUntilIdle();

  if (phone.getState().phase === 'active') await random.pickWeighted(WEIGHTED_ACTIONS)(day, phone);
}

/** Plays one installer's day on freshly installed phones. */
export async function playDay(options: DayOptions): Promise<DayOutcome> {
  const startedAt = Date.now();
  const installers = [await seedInstaller(), await seedInstaller()];
  const day: Day = {
    ...options,
    date: getToday(),
    installerIds: installers.map((installer) => installer.id),
    jobIds: [],
    phones: [],
    actionLog: [],
    lockedDeviceIds: [],
  };

  try {
    await setUpDay(day);
    for (let index = 0; index < ACTIONS_PER_DAY; index++) {
      await playAction(day, day.random.createChild(`action ${index}`));
    }
    return {
      ...(await settleDay(day)),
      actionLog: day.actionLog,
      lockedDeviceIds: day.lockedDeviceIds,
      ruleVersions: day.office.ruleVersions.filter((version) => version.validUntil >= startedAt),
      engineErrors: day.phones.flatMap((phone) => phone.errors),
    };
  } finally {
    await Promise.all(day.phones.map((phone) => phone.dispose()));
    await Promise.all(day.phones.map((phone) => phone.proxy.waitUntilIdle()));
  }
}
