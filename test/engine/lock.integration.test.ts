import { readdir } from 'node:fs/promises';
import { expect, test, vi } from 'vitest';
import { SECRET_KEYS } from '../../phone/src/storage/device-storage';
import { auth, firestore, readCollection } from '../support/emulators';
import { seedActivationCode, seedInstaller } from '../support/seed';
import {
  goOffline,
  goOnline,
  holdRequests,
  isQuery,
  lockDevice,
  readFeedback,
  setUpDay,
  setUpPhone,
  updateJob,
} from './support';

async function expectLockedAndWiped(phone) {
  await expect.poll(() => phone.getState().phase).toBe('locked');
  const entries = await readdir(phone.directory, { recursive: true, withFileTypes: true });
  const fileNames = entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
  expect(fileNames).toEqual([SECRET_KEYS.lockMarker]);
  expect(phone.getState()).toMatchObject({ profile: null, pendingCount: 0 });
  expect(await phone.engine.listJobs()).toEqual([]);
}

test('the next sync wipes a locked phone, and its queue does not reach the server', async () => {
  const { phone, job } = await setUpDay();
  await goOffline(phone);
  await phone.reportStep(job.id, 'arrived');
  await phone.addPhoto(job.id);

  await lockDevice();
  await goOnline(phone);

  await expectLockedAndWiped(phone);
  expect(await readFeedback()).toEqual([]);
});

test('a push wipes a locked phone', async () => {
  const { phone } = await setUpDay({ hasPush: true });
  await lockDevice();

  phone.sendPush();

  await expectLockedAndWiped(phone);
});

test('a denied send leads to the device check that wipes a locked phone', async () => {
  const { phone, job } = await setUpDay();
  await lockDevice();

  await phone.reportStep(job.id, 'arrived');

  await expectLockedAndWiped(phone);
});

test('an interrupted wipe finishes at the next start, without a network', async () => {
  const { phone, job } = await setUpDay();
  await lockDevice();
  const { secretStore } = phone.ports;
  vi.spyOn(secretStore, 'remove').mockImplementationOnce(async () => phone.kill());
  await phone.addPhoto(job.id);
  await expect.poll(() => secretStore.remove).toHaveBeenCalled();
  expect(await phone.ports.fileStore.listFileNames()).toHaveLength(2);

  phone.setOnline(false);
  await phone.start();

  await expectLockedAndWiped(phone);
});

test('a locked phone stays locked after a restart', async () => {
  const { phone } = await setUpDay();
  await lockDevice();
  await phone.engine.syncNow();

  await phone.restart();

  await expectLockedAndWiped(phone);
});

test('a reinstall that keeps the keychain of a locked phone leads to activation', async () => {
  const { phone } = await setUpDay();
  await lockDevice();
  await phone.engine.syncNow();
  await expectLockedAndWiped(phone);

  await phone.ports.fileStore.removeAll();
  await phone.restart();

  expect(phone.getState().phase).toBe('not_activated');
});

test('a pull that is in flight during the wipe writes nothing back', async () => {
  const { phone, job } = await setUpDay();
  await updateJob(job.id, { notes: 'Use the back door' });
  const queries = holdRequests(phone, isQuery);
  const earlierSync = phone.engine.syncNow();
  await expect.poll(() => queries.requests).toHaveLength(2);

  await lockDevice();
  await phone.engine.syncNow();
  // The rules must answer the held queries as they would have before the lock.
  const [device] = await readCollection('devices');
  await firestore.doc(`devices/${device.id}`).update({ state: 'active' });
  queries.release();
  await earlierSync;

  await expectLockedAndWiped(phone);
});

test('a photo that is being copied when the lock arrives is wiped too', async () => {
  const { phone, job } = await setUpDay();
  const { fileStore, secretStore } = phone.ports;
  const { importFile } = fileStore;
  await lockDevice();
  vi.spyOn(fileStore, 'importFile').mockImplementationOnce(async (uri, fileName) => {
    void phone.engine.syncNow();
    await expect.poll(() => secretStore.get(SECRET_KEYS.lockMarker)).not.toBeNull();
    await importFile(uri, fileName);
  });

  await phone.addPhoto(job.id);

  await expectLockedAndWiped(phone);
});

test('a refused device check that does not say "locked" wipes nothing', async () => {
  const { phone, job } = await setUpDay();
  await firestore.recursiveDelete(firestore.collection('devices'));

  await phone.reportStep(job.id, 'arrived');
  await phone.engine.drainQueue();

  expect(phone.getState()).toMatchObject({ phase: 'active', pendingCount: 1 });
});

test('another installer who activates a locked phone inherits neither jobs nor queue', async () => {
  const { phone, job } = await setUpDay();
  await lockDevice();
  await phone.reportStep(job.id, 'arrived');
  await expectLockedAndWiped(phone);

  const colleague = await seedInstaller({ displayName: 'Mira Aydin' });
  await phone.activate(await seedActivationCode(colleague.id));
  await phone.restart();

  expect(phone.getState()).toMatchObject({
    phase: 'active',
    profile: { installerName: 'Mira Aydin' },
    pendingCount: 0,
  });
  expect(await phone.engine.listJobs()).toEqual([]);
  expect(await readFeedback()).toEqual([]);
});

test("the installer's other phone signs in again after the revocation and loses nothing", async () => {
  const { installer, job } = await setUpDay();
  const otherPhone = await setUpPhone();
  await otherPhone.activate(await seedActivationCode(installer.id), 'Spare phone');
  await goOffline(otherPhone);
  await otherPhone.addPhoto(job.id);
  await otherPhone.reportStep(job.id, 'arrived');
  const signIn = vi.spyOn(otherPhone.ports.backend, 'signIn');

  await lockDevice('Van phone');
  // A revocation spares tokens from the same second, whereas deleting the user invalidates all.
  await auth.deleteUser(installer.id);
  await goOnline(otherPhone);

  expect(signIn).toHaveBeenCalled();
  expect(await readCollection('photos')).toHaveLength(1);
  expect(await readFeedback()).toMatchObject([{ syncState: 'sent' }]);
});
