import { createHmac } from 'node:crypto';
import { deviceSchema, type Device } from '@glazeday/domain/people';
import { getAuth } from 'firebase-admin/auth';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { createRefusal } from '../../core/errors';
import { computeSha256 } from '../../core/sha256';

/**
 * Both inputs are random. Deriving the token makes every repeat of an activation return the same
 * one, so a late duplicate request cannot invalidate the token that the phone has stored.
 */
export function deriveDeviceToken(activationSecret: string, deviceId: string): string {
  return createHmac('sha256', activationSecret).update(deviceId).digest('hex');
}

export function matchesDeviceToken(device: Device, deviceToken: string): boolean {
  return computeSha256(deviceToken) === device.tokenHash;
}

/** Returns the device in any state. An unknown id and a wrong token get the same refusal. */
export function authenticateDevice(snapshot: DocumentSnapshot, deviceToken: string): Device {
  const device = deviceSchema.optional().parse(snapshot.data());
  if (!device || !matchesDeviceToken(device, deviceToken)) {
    throw createRefusal('device_not_active', 'deviceId and deviceToken match no device');
  }
  return device;
}

export function createCustomToken(device: Pick<Device, 'id' | 'installerId'>): Promise<string> {
  return getAuth().createCustomToken(device.installerId, { deviceId: device.id });
}
