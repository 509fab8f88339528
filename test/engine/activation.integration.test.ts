import { expect, test, vi } from 'vitest';
import { SECRET_KEYS } from '../../phone/src/storage/device-storage';
import { readCollection } from '../support/emulators';
import { seedActivationCode } from '../support/seed';
import {
  goOffline,
  injectFault,
  lockDevice,
  setUpDay,
  setUpInstaller,
  setUpPhone,
} from './support';

test('a used code is refused on a second phone', async () => {
  const code = await seedActivationCode((await setUpInstaller()).id);
  const [firstPhone, secondPhone] = [await setUpPhone(), await setUpPhone()];

  expect(await firstPhone.activate(code)).toBe('activated');
  expect(await secondPhone.activate(code)).toBe('code_refused');
  expect(secondPhone.getState().phase).toBe('not_activated');
});

test('an activation whose response was lost can be finished after a restart', async () => {
  const code = await seedActivationCode((await setUpInstaller()).id);
  const phone = await setUpPhone();
  injectFault(phone, () => true, { type: 'drop_response' }, 1);
  expect(await phone.activate(code)).toBe('unreachable');

  await phone.restart();

  expect(await phone.activate(code)).toBe('activated');
  expect(await readCollection('devices')).toMatchObject([{ state: 'active' }]);
});

test('a locked phone can finish an activation whose response was lost after a restart', async () => {
  const { phone, installer } = await setUpDay({ jobs: [] });
  await lockDevice();
  await phone.engine.syncNow();
  const code = await seedActivationCode(installer.id);
  injectFault(phone, () => true, { type: 'drop_response' }, 1);
  expect(await phone.activate(code)).toBe('unreachable');

  await phone.restart();

  expect(await phone.activate(code)).toBe('activated');
});

test('an unreadable keystore deletes nothing, and the foreground opens the store', async () => {
  const { phone, job } = await setUpDay();
  await goOffline(phone);
  await phone.reportStep(job.id, 'arrived');
  const keystoreError = new Error('User interaction is not allowed');
  vi.spyOn(phone.ports.secretStore, 'get').mockRejectedValueOnce(keystoreError);

  await phone.restart();
  expect(phone.getState().phase).toBe('unavailable');
  expect(phone.errors.splice(0)).toEqual([keystoreError]);

  phone.engine.setForeground(true);
  await expect.poll(phone.getState).toMatchObject({ phase: 'active', pendingCount: 1 });
});

test('a store from a newer app version is neither opened nor replaced', async () => {
  const { phone } = await setUpDay();
  phone.ports.databaseFile.getOpenDatabase().pragma('user_version = 999');

  await phone.restart();

  await expect(phone.activate('ACDE2345')).rejects.toThrow('unavailable');
  expect(String(phone.errors.splice(0))).toContain('version 999');
  expect(await phone.ports.databaseFile.exists()).toBe(true);
  expect(phone.ports.secretStore.listKeys()).toContain(SECRET_KEYS.databaseKey);
});

test.each([
  ['secrets that outlived an uninstall', ({ databaseFile }) => databaseFile.remove()],
  [
    'a restored database without its key',
    ({ secretStore }) => secretStore.remove(SECRET_KEYS.databaseKey),
  ],
  [
    'a database that its key does not open',
    ({ secretStore }) => secretStore.set(SECRET_KEYS.databaseKey, 'ab'.repeat(32)),
  ],
])('the start clears %s and asks for an activation', async (_name, damageStorage) => {
  const { phone } = await setUpDay({ jobs: [] });
  await phone.engine.stop();
  await damageStorage(phone.ports);

  await phone.start();

  expect(phone.getState().phase).toBe('not_activated');
  expect(phone.ports.secretStore.listKeys()).toEqual([]);
  expect(await phone.ports.databaseFile.exists()).toBe(false);
});

test('a deletion request reaches the office and shows in the profile', async () => {
  const { phone, installer } = await setUpDay({ jobs: [] });

  await phone.engine.requestDeletion();

  expect(await readCollection('deletionRequests')).toMatchObject([{ installerId: installer.id }]);
  expect(phone.getState().profile.deletionRequestedAt).not.toBeNull();
});
