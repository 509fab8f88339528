import { deviceSchema, type Device } from '@glazeday/domain/people';
import { warn } from 'firebase-functions/logger';
import type { Integrations } from '../integrations/integrations';
import { getCollection } from './documents';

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

export async function pushToInstallers(
  integrations: Integrations,
  installerIds: readonly string[],
): Promise<void> {
  if (!integrations.pushSender) return;
  await Promise.all(
    [...new Set(installerIds)].map(async (installerId) => {
      const snapshot = await getCollection('devices')
        .where('installerId', '==', installerId)
        .where('state', '==', 'active')
        .get();
      const devices = snapshot.docs.map((document) => deviceSchema.parse(document.data()));
      await pushToDevices(integrations, devices);
    }),
  );
}
