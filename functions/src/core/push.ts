import { deviceSchema, type Device } from '@glazeday/domain/people';
import type { Query } from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';
import type { Integrations } from '../integrations/integrations';
import { getCollection, parseDocuments } from './documents';

/** A failed push is only logged, because the periodic device check delivers the same change. */
export async function pushToDevices(
  { pushSender }: Integrations,
  devices: readonly Device[],
): Promise<void> {
  await Promise.all(
    devices.map(async (device) => {
      if (!pushSender || !device.pushToken) return;
      try {
        await pushSender.send(device.pushToken, { type: 'sync' });
      } catch (error) {
        warn(`Push to device ${device.id} failed`, error);
      }
    }),
  );
}

export async function pushToActiveDevices(
  integrations: Integrations,
  devicesQuery: Query = getCollection('devices'),
): Promise<void> {
  if (!integrations.pushSender) return;
  const snapshot = await devicesQuery.where('state', '==', 'active').get();
  await pushToDevices(integrations, parseDocuments(deviceSchema, snapshot));
}

export async function pushToInstallers(
  integrations: Integrations,
  installerIds: readonly string[],
): Promise<void> {
  await Promise.all(
    [...new Set(installerIds)].map((id) =>
      pushToActiveDevices(integrations, getCollection('devices').where('installerId', '==', id)),
    ),
  );
}
