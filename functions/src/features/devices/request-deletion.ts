import type { DeletionResponse, DeviceCredentials } from '@glazeday/domain/api/device';
import { deletionRequestSchema } from '@glazeday/domain/people';
import { getFirestore } from 'firebase-admin/firestore';
import { getCollection } from '../../core/documents';
import { createRefusal } from '../../core/errors';
import { authenticateDevice } from './credentials';

/** A repeated request keeps the time of the first, from which the legal deadline runs. */
export function requestDeletion(credentials: DeviceCredentials): Promise<DeletionResponse> {
  return getFirestore().runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getCollection('devices').doc(credentials.deviceId));
    const { state, installerId } = authenticateDevice(snapshot, credentials.deviceToken);
    if (state !== 'active')
      throw createRefusal('device_not_active', `Device state is ${state}, not active`);

    const reference = getCollection('deletionRequests').doc(installerId);
    const requestSnapshot = await transaction.get(reference);
    const firstRequest = deletionRequestSchema.optional().parse(requestSnapshot.data());
    if (firstRequest) return { requestedAt: firstRequest.requestedAt };

    const requestedAt = new Date();
    transaction.create(reference, { id: installerId, installerId, requestedAt });
    return { requestedAt: requestedAt.toISOString() };
  });
}
