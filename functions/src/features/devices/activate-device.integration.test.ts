import { beforeEach, describe, expect, test } from 'vitest';
import {
  callDeviceCheck,
  callFunction,
  FUNCTIONS_URL,
  getCallOutcome,
  signInWithToken,
} from '../../../../test/support/device-client';
import {
  firestore,
  readCollection,
  readDocument,
  resetEmulators,
} from '../../../../test/support/emulators';
import { seedActivationCode, seedInstaller } from '../../../../test/support/seed';
import { computeSha256 } from '../../core/sha256';
import { MAX_FAILED_ATTEMPTS } from './rate-limit';

const WRONG_CODE = 'AAAAAAAA';

let installer;
let code;

function buildRequest(overrides = {}) {
  return { code, deviceName: 'Van phone', activationSecret: crypto.randomUUID(), ...overrides };
}

function activateDevice(overrides = {}) {
  return callFunction('activateDevice', buildRequest(overrides));
}

beforeEach(async () => {
  await resetEmulators();
  installer = await seedInstaller();
  code = await seedActivationCode(installer.id);
});

describe('a valid code', () => {
  test('signs the phone in as the installer, with a device claim', async () => {
    const { customToken, deviceId } = await activateDevice();
    const { claims } = await signInWithToken(customToken);
    expect(claims).toMatchObject({ sub: installer.id, deviceId });
  });

  test('creates a pending device that holds the hash of its token', async () => {
    const { deviceId, deviceToken } = await activateDevice();
    expect(await readDocument('devices', deviceId)).toMatchObject({
      installerId: installer.id,
      name: 'Van phone',
      state: 'pending',
      tokenHash: computeSha256(deviceToken),
    });
  });

  test('is read regardless of case, spaces and dashes', async () => {
    const typedCode = ` ${code.slice(0, 4).toLowerCase()} - ${code.slice(4)}`;
    expect(await getCallOutcome(activateDevice({ code: typedCode }))).toBe('accepted');
  });

  test('activates one of two racing phones', async () => {
    const outcomes = await Promise.all([activateDevice(), activateDevice()].map(getCallOutcome));
    expect(outcomes.sort()).toEqual(['accepted', 'code_refused']);
    expect(await readCollection('devices')).toHaveLength(1);
  });
});

describe('refusals', () => {
  test('are identical for wrong, malformed, used and expired codes', async () => {
    const expiredCode = await seedActivationCode(installer.id, { expiresAt: new Date(0) });
    await activateDevice();

    for (const refusedCode of [WRONG_CODE, '../A/B/C', code, expiredCode]) {
      await expect(activateDevice({ code: refusedCode })).rejects.toMatchObject({
        code: 'functions/permission-denied',
        message: expect.stringContaining('The code is unknown, used or expired'),
        details: { reason: 'code_refused' },
      });
    }
  });

  test('include the code of an inactive installer', async () => {
    await firestore.doc(`installers/${installer.id}`).update({ active: false });
    expect(await getCallOutcome(activateDevice())).toBe('code_refused');
  });

  test('name each invalid field', async () => {
    await expect(activateDevice({ code: 'ACD', deviceName: ' ' })).rejects.toMatchObject({
      details: { fields: { code: 'invalid_code', deviceName: 'required' } },
    });
  });
});

describe('a repeat with the same secret', () => {
  const activationSecret = crypto.randomUUID();

  test('returns the same credentials while the device is pending', async () => {
    const { deviceId, deviceToken } = await activateDevice({ activationSecret });
    expect(await activateDevice({ activationSecret })).toMatchObject({ deviceId, deviceToken });
  });

  test('is refused after the first device check', async () => {
    await callDeviceCheck(await activateDevice({ activationSecret }));
    expect(await getCallOutcome(activateDevice({ activationSecret }))).toBe('code_refused');
  });

  test('is refused after the device is locked', async () => {
    const { deviceId } = await activateDevice({ activationSecret });
    await firestore.doc(`devices/${deviceId}`).update({ state: 'locked' });
    expect(await getCallOutcome(activateDevice({ activationSecret }))).toBe('code_refused');
  });
});

describe('the rate limit', () => {
  const ADDRESS = '203.0.113.7';

  /** The emulator passes X-Forwarded-For through, so its last entry stands for the peer. */
  async function activateFrom(forwardedFor, typedCode) {
    const response = await fetch(`${FUNCTIONS_URL}/activateDevice`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'x-forwarded-for': forwardedFor },
      body: JSON.stringify({ data: buildRequest({ code: typedCode }) }),
    });
    const { error } = await response.json();
    return error ? error.details.reason : 'accepted';
  }

  function seedCounter(count, expiresAt = new Date('2999-01-01')) {
    return firestore.doc(`activationAttempts/${computeSha256(ADDRESS)}`).set({ count, expiresAt });
  }

  test('refuses even a valid code after too many wrong ones', async () => {
    for (let count = 0; count < MAX_FAILED_ATTEMPTS; count++) {
      expect(await activateFrom(ADDRESS, WRONG_CODE)).toBe('code_refused');
    }
    expect(await activateFrom(ADDRESS, code)).toBe('rate_limited');
  });

  test('does not affect another network', async () => {
    await seedCounter(MAX_FAILED_ATTEMPTS);
    expect(await activateFrom('198.51.100.1', code)).toBe('accepted');
  });

  test('ignores a forged X-Forwarded-For entry', async () => {
    await seedCounter(MAX_FAILED_ATTEMPTS);
    expect(await activateFrom(`198.51.100.1, ${ADDRESS}`, code)).toBe('rate_limited');
  });

  test('holds for parallel guesses', async () => {
    await seedCounter(MAX_FAILED_ATTEMPTS - 1);
    const guesses = Array.from({ length: 4 }, () => activateFrom(ADDRESS, WRONG_CODE));
    const outcomes = await Promise.all(guesses);
    expect(outcomes.filter((outcome) => outcome !== 'rate_limited').length).toBeLessThanOrEqual(1);
  });

  test('does not count a successful activation', async () => {
    await seedCounter(MAX_FAILED_ATTEMPTS - 1);
    await activateFrom(ADDRESS, code);
    expect(await activateFrom(ADDRESS, await seedActivationCode(installer.id))).toBe('accepted');
  });

  test('ends when its counter expires', async () => {
    await seedCounter(MAX_FAILED_ATTEMPTS, new Date(0));
    expect(await activateFrom(ADDRESS, code)).toBe('accepted');
  });
});
