import type { DeviceCheckRequest, DeviceCheckResponse } from '@glazeday/domain/api/device';
import type { Device } from '@glazeday/domain/people';
import { FieldValue } from 'firebase-admin/firestore';
import { getCollection } from '../../core/documents';
import { retryOnConflict } from '../../core/retry-on-conflict';
import { authenticateDevice, createCustomToken } from './credentials';
import { markJobChanged, markJobDelivered } from './job-reports';
import { readProfile } from './profile';
import { readRevision } from './revision';

const CONTACT_WRITE_INTERVAL_MS = 60_000;

function isUpToDate(device: Device, request: DeviceCheckRequest): boolean {
  return (
    device.state === 'active' &&
    device.unsentCount === request.unsentCount &&
    device.pushToken === (request.pushToken ?? device.pushToken) &&
    device.lastContactAt !== null &&
    Date.now() - Date.parse(device.lastContactAt) < CONTACT_WRITE_INTERVAL_MS
  );
}

/** Returns the device as it was read. The precondition keeps a concurrent lock from being undone. */
function recordContact(request: DeviceCheckRequest): Promise<Device> {
  return retryOnConflict(async () => {
    const snapshot = await getCollection('devices').doc(request.deviceId).get();
    const device = authenticateDevice(snapshot, request.deviceToken);
    if (device.state === 'locked' || isUpToDate(device, request)) return device;

    await snapshot.ref.update(
      {
        lastContactAt: FieldValue.serverTimestamp(),
        unsentCount: request.unsentCount,
        pushToken: request.pushToken ?? device.pushToken,
        ...(device.state === 'pending' && {
          state: 'active',
          activatedAt: FieldValue.serverTimestamp(),
        }),
      },
      { lastUpdateTime: snapshot.updateTime },
    );
    return device;
  });
}

export async function checkDevice(request: DeviceCheckRequest): Promise<DeviceCheckResponse> {
  const device = await recordContact(request);
  if (device.state === 'locked') return { state: 'locked' };

  await Promise.all([
    ...request.changedJobIds.map((jobId) => markJobChanged(device.installerId, jobId)),
    ...request.receivedJobs.map((job) => markJobDelivered(device.installerId, job)),
  ]);
  const [{ revision, today, serverTime }, customToken] = await Promise.all([
    readRevision(device.installerId),
    request.needsCustomToken ? createCustomToken(device) : null,
  ]);
  const profile = revision === request.knownRevision ? null : await readProfile(device);
  return { state: 'active', revision, today, serverTime, customToken, profile };
}
