import {
  ACTIVATION_CODE_ALPHABET,
  ACTIVATION_CODE_LIFETIME_MS,
  formatActivationCode,
} from '@glazeday/domain/activation-code';
import { describe, expect } from 'vitest';
import {
  auth,
  readCollection,
  readDocument,
  readSentMessages,
} from '../../../../test/support/emulators';
import {
  buildRefusal,
  readAuditEntries,
  readPushedTokens,
  test,
} from '../../../../test/support/office-commands';
import {
  seedActivationCode,
  seedDevice,
  seedInstaller,
  seedJob,
} from '../../../../test/support/seed';

describe('saveInstaller', () => {
  const fields = { displayName: 'Ayşe Demir', email: '', mobile: '0171 555 0123', active: true };

  test('creates an installer with normalized contact details', async ({ runCommand }) => {
    await runCommand('saveInstaller', { ...fields, installerId: crypto.randomUUID() });

    expect(await readCollection('installers')).toMatchObject([
      { displayName: 'Ayşe Demir', email: null, mobile: '+491715550123' },
    ]);
  });

  test('audits an edit without personal details', async ({ runCommand, installer }) => {
    await runCommand('saveInstaller', { ...fields, installerId: installer.id, active: false });

    expect(await readAuditEntries('saveInstaller')).toMatchObject([
      { installerId: installer.id, changes: [{ field: 'active', from: true, to: false }] },
    ]);
  });

  test('a new name makes the phones pull their profile', async ({ runCommand, installer }) => {
    await runCommand('saveInstaller', { ...fields, installerId: installer.id });

    expect(await readDocument('settings', 'company')).toMatchObject({ revision: 2 });
  });

  test('refuses to restore a deleted installer', async ({ runCommand }) => {
    const installer = await seedInstaller({ deletedAt: new Date().toISOString() });

    await expect(
      runCommand('saveInstaller', { ...fields, installerId: installer.id }),
    ).rejects.toMatchObject(buildRefusal('not_found'));
  });
});

describe('issueActivationCode', () => {
  test('stores a code that is valid for 24 hours', async ({ runCommand, installer }) => {
    const requestedAt = Date.now();
    const { code, expiresAt } = await runCommand('issueActivationCode', {
      installerId: installer.id,
    });

    expect(code).toMatch(new RegExp(`^[${ACTIVATION_CODE_ALPHABET}]{8}$`));
    const storedExpiry = (await readDocument('activationCodes', code)).expiresAt.toMillis();
    expect(storedExpiry).toBe(Date.parse(expiresAt));
    expect(storedExpiry).toBeGreaterThanOrEqual(requestedAt + ACTIVATION_CODE_LIFETIME_MS);
    expect(storedExpiry).toBeLessThanOrEqual(Date.now() + ACTIVATION_CODE_LIFETIME_MS);
  });

  test("creates the installer's Auth account", async ({ runCommand, installer }) => {
    await runCommand('issueActivationCode', { installerId: installer.id });
    expect(await auth.getUser(installer.id)).toMatchObject({ uid: installer.id, providerData: [] });
  });

  test('sends the code to the installer', async ({ runCommand, installer }) => {
    const { code, delivery } = await runCommand('issueActivationCode', {
      installerId: installer.id,
    });

    expect(delivery).toBe('email');
    expect(await readSentMessages()).toMatchObject([
      { to: installer.email, text: expect.stringContaining(formatActivationCode(code)) },
    ]);
  });

  test("replaces only this installer's unused code", async ({ runCommand, installer }) => {
    await seedActivationCode(installer.id);
    const usedCode = await seedActivationCode(installer.id, { usedAt: new Date() });
    const colleagueCode = await seedActivationCode(crypto.randomUUID());

    const { code } = await runCommand('issueActivationCode', { installerId: installer.id });

    const storedCodes = (await readCollection('activationCodes')).map((record) => record.code);
    expect(storedCodes.sort()).toEqual([code, usedCode, colleagueCode].sort());
  });

  test('refuses an inactive installer', async ({ runCommand }) => {
    const installer = await seedInstaller({ active: false });

    await expect(
      runCommand('issueActivationCode', { installerId: installer.id }),
    ).rejects.toMatchObject(buildRefusal('installer_inactive'));
  });
});

describe('lockDevice', () => {
  test('locks and notifies only the named device', async ({ runCommand, installer }) => {
    const lostDevice = await seedDevice(installer.id, { pushToken: 'lost' });
    const otherDevice = await seedDevice(installer.id, { pushToken: 'other' });

    await runCommand('lockDevice', { deviceId: lostDevice.id });

    expect(await readDocument('devices', lostDevice.id)).toMatchObject({ state: 'locked' });
    expect(await readDocument('devices', otherDevice.id)).toMatchObject({ state: 'active' });
    expect(await readPushedTokens()).toEqual(['lost']);
  });

  test("makes other phones pull the device's unreported records", async ({
    runCommand,
    installer,
  }) => {
    const device = await seedDevice(installer.id);
    const job = await seedJob({ installerId: installer.id, updatedAt: new Date(0).toISOString() });

    await runCommand('lockDevice', { deviceId: device.id });

    expect((await readDocument('jobs', job.id)).updatedAt.toMillis()).toBeGreaterThan(0);
  });

  test('revokes the refresh tokens', async ({ runCommand, installer }) => {
    const device = await seedDevice(installer.id);
    const account = await auth.createUser({ uid: installer.id });
    expect(account.tokensValidAfterTime).toBeUndefined();

    await runCommand('lockDevice', { deviceId: device.id });

    expect((await auth.getUser(installer.id)).tokensValidAfterTime).toBeDefined();
  });

  test('a repeated lock is audited once', async ({ runCommand, installer }) => {
    const device = await seedDevice(installer.id);

    await runCommand('lockDevice', { deviceId: device.id });
    await runCommand('lockDevice', { deviceId: device.id });

    expect(await readAuditEntries('lockDevice')).toHaveLength(1);
  });
});
