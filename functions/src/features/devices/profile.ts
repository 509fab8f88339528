import type { DeviceProfile } from '@glazeday/domain/api/device';
import { deletionRequestSchema, installerSchema, type Device } from '@glazeday/domain/people';
import { getCollection, parseDocument } from '../../core/documents';

export async function readProfile(
  device: Pick<Device, 'installerId' | 'name'>,
): Promise<DeviceProfile> {
  const [installerSnapshot, requestSnapshot] = await Promise.all([
    getCollection('installers').doc(device.installerId).get(),
    getCollection('deletionRequests').doc(device.installerId).get(),
  ]);
  const deletionRequest = deletionRequestSchema.optional().parse(requestSnapshot.data());
  return {
    installerId: device.installerId,
    installerName: parseDocument(installerSchema, installerSnapshot).displayName,
    deviceName: device.name,
    deletionRequestedAt: deletionRequest?.requestedAt ?? null,
  };
}
