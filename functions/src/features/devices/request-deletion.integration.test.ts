import { beforeEach, expect, test } from 'vitest';
import {
  callDeviceCheck,
  callFunction,
  getCallOutcome,
} from '../../../../test/support/device-client';
import { readCollection, resetEmulators } from '../../../../test/support/emulators';
import { seedDevice, seedInstaller } from '../../../../test/support/seed';

let device;

function requestDeletion({ id, deviceToken }) {
  return callFunction('requestDeletion', { deviceId: id, deviceToken });
}

beforeEach(async () => {
  await resetEmulators();
  device = await seedDevice((await seedInstaller()).id);
});

test("the request is stored for the device's installer", async () => {
  await requestDeletion(device);
  expect(await readCollection('deletionRequests')).toMatchObject([
    { installerId: device.installerId },
  ]);
});

test('a repeated request keeps the time of the first', async () => {
  const firstResponse = await requestDeletion(device);
  expect(await requestDeletion(device)).toEqual(firstResponse);
});

test('the profile shows the request', async () => {
  const { requestedAt } = await requestDeletion(device);
  expect((await callDeviceCheck(device)).profile.deletionRequestedAt).toBe(requestedAt);
});

test.each(['pending', 'locked'])('a %s device is refused', async (state) => {
  const inactiveDevice = await seedDevice(device.installerId, { state });
  expect(await getCallOutcome(requestDeletion(inactiveDevice))).toBe('device_not_active');
});

test('a wrong device token is refused', async () => {
  const call = requestDeletion({ ...device, deviceToken: crypto.randomUUID() });
  expect(await getCallOutcome(call)).toBe('device_not_active');
});
