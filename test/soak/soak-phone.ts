import { firestore, readDocument } from '../support/emulators';
import { createTestClock } from '../support/phone-clock';
import { createTestPhone } from '../support/phone-harness';
import { seedActivationCode } from '../support/seed';
import { createFaultyNetwork } from './faulty-network';
import { createKillSwitch } from './kill-switch';
import type { Random } from './random';
import type { CountFault } from './types';

/** Shorter than the product's, because a withheld response takes this long in real time. */
const TIMEOUTS = { requestMs: 5000, transferMs: 5000 };
const MAX_ACTIVATION_ATTEMPTS = 50;

export type SoakPhone = Awaited<ReturnType<typeof createSoakPhone>>;

export async function createSoakPhone(installerId: string, random: Random, countFault: CountFault) {
  const clock = createTestClock();
  const phone = await createTestPhone({
    clock,
    timeouts: TIMEOUTS,
    isForeground: true,
    hasPush: true,
  });
  const network = createFaultyNetwork(phone, random, countFault);
  let deviceId: string;

  /** Resolves to 'killed' if the app was killed before `action` had finished. */
  async function runUnlessKilled<Result>(action: () => Promise<Result>) {
    const { engine } = phone;
    try {
      const result = await action();
      if (phone.engine === engine) return result;
    } catch (error) {
      if (phone.engine === engine) throw error;
    }
    return 'killed';
  }

  async function ensureStarted() {
    while (phone.getState().phase === 'starting') await runUnlessKilled(phone.start);
  }

  /** Enters one code until it works: neither a lost reply nor a kill may use it up. */
  async function activateWithNewCode() {
    const form = { code: await seedActivationCode(installerId), deviceName: 'Van phone' };
    network.endOutage();
    for (let attempt = 1; phone.getState().phase !== 'active'; attempt++) {
      const outcome = await runUnlessKilled(() => phone.engine.activate(form));
      if (outcome === 'code_refused' || attempt === MAX_ACTIVATION_ATTEMPTS) {
        throw new Error(`Activation attempt ${attempt} ended with "${outcome}"`);
      }
      // All phones share the loopback address, so their late copies of used codes add up.
      if (outcome === 'rate_limited') {
        await firestore.recursiveDelete(firestore.collection('activationAttempts'));
      }
      await ensureStarted();
    }
    deviceId = (await readDocument('activationCodes', form.code)).deviceId;
  }

  return Object.assign(phone, {
    installerId,
    clock,
    network,
    killSwitch: createKillSwitch(phone, countFault),
    runUnlessKilled,
    ensureStarted,
    activateWithNewCode,
    getDeviceId: () => deviceId,
  });
}
