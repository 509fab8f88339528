import { randomUUID } from 'node:crypto';
import { activationCodeSchema, type ActivationCode } from '@glazeday/domain/activation-code';
import type { ActivationRequest, ActivationResponse } from '@glazeday/domain/api/device';
import { deviceSchema, installerSchema, type Device } from '@glazeday/domain/people';
import { FieldValue, getFirestore, type Transaction } from 'firebase-admin/firestore';
import { getCollection, parseDocument } from '../../core/documents';
import { createRefusal } from '../../core/errors';
import { computeSha256 } from '../../core/sha256';
import { createCustomToken, deriveDeviceToken, matchesDeviceToken } from './credentials';
import { readProfile } from './profile';

type PendingDevice = Pick<Device, 'id' | 'installerId' | 'name'>;

function createPendingDevice(
  transaction: Transaction,
  code: ActivationCode,
  request: ActivationRequest,
): PendingDevice {
  const device = { id: randomUUID(), installerId: code.installerId, name: request.deviceName };
  transaction.create(getCollection('devices').doc(device.id), {
    ...device,
    tokenHash: computeSha256(deriveDeviceToken(request.activationSecret, device.id)),
    state: 'pending',
    activatedAt: null,
    lockedAt: null,
    pushToken: null,
    lastContactAt: null,
    unsentCount: 0,
  } satisfies Device);
  transaction.update(getCollection('activationCodes').doc(code.code), {
    usedAt: FieldValue.serverTimestamp(),
    deviceId: device.id,
  });
  return device;
}

/** A retry with the same `activationSecret` resumes the activation while the device is pending. */
async function findResumableDevice(
  transaction: Transaction,
  { deviceId }: ActivationCode,
  activationSecret: string,
): Promise<PendingDevice | null> {
  if (!deviceId) return null;
  const snapshot = await transaction.get(getCollection('devices').doc(deviceId));
  const device = parseDocument(deviceSchema, snapshot);
  const isSamePhone = matchesDeviceToken(device, deriveDeviceToken(activationSecret, deviceId));
  return isSamePhone && device.state === 'pending' ? device : null;
}

async function redeemCode(
  transaction: Transaction,
  request: ActivationRequest,
): Promise<PendingDevice | null> {
  // A typed code may hold characters, such as a slash, that a document id cannot.
  if (!/^[A-Z0-9]+$/.test(request.code)) return null;
  const codeSnapshot = await transaction.get(getCollection('activationCodes').doc(request.code));
  const code = activationCodeSchema.optional().parse(codeSnapshot.data());
  if (!code) return null;

  const installerSnapshot = await transaction.get(
    getCollection('installers').doc(code.installerId),
  );
  if (!installerSchema.optional().parse(installerSnapshot.data())?.active) return null;

  if (code.usedAt) return findResumableDevice(transaction, code, request.activationSecret);
  if (Date.parse(code.expiresAt) <= Date.now()) return null;
  return createPendingDevice(transaction, code, request);
}

export async function activateDevice(request: ActivationRequest): Promise<ActivationResponse> {
  const device = await getFirestore().runTransaction((transaction) =>
    redeemCode(transaction, request),
  );
  if (!device) throw createRefusal('code_refused', 'The code is unknown, used or expired');

  const [customToken, profile] = await Promise.all([
    createCustomToken(device),
    readProfile(device),
  ]);
  const deviceToken = deriveDeviceToken(request.activationSecret, device.id);
  return { deviceId: device.id, deviceToken, customToken, profile };
}
