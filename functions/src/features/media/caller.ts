import { idSchema } from '@glazeday/domain/fields';
import { deviceSchema, type Device } from '@glazeday/domain/people';
import { getAuth, type DecodedIdToken } from 'firebase-admin/auth';
import { getCollection } from '../../core/documents';
import { findOfficeMember } from '../../core/office-access';
import { MediaRefusalError } from './errors';

export type Caller = { role: 'office' } | { role: 'installer'; device: Device };

async function verifyBearerToken(authorization: string): Promise<DecodedIdToken> {
  try {
    return await getAuth().verifyIdToken(authorization.replace(/^Bearer /i, ''));
  } catch {
    throw new MediaRefusalError('unauthenticated', 'Authorization holds no valid ID token');
  }
}

/** An ID token outlives its revocation by up to an hour, so each request reads the device. */
async function findActiveDevice(token: DecodedIdToken): Promise<Device | null> {
  const deviceId = idSchema.safeParse(token.deviceId).data;
  if (!deviceId) return null;
  const snapshot = await getCollection('devices').doc(deviceId).get();
  const device = deviceSchema.optional().parse(snapshot.data());
  return device?.state === 'active' && device.installerId === token.uid ? device : null;
}

export async function authenticateCaller(authorization = ''): Promise<Caller> {
  const token = await verifyBearerToken(authorization);
  const device = await findActiveDevice(token);
  if (device) return { role: 'installer', device };
  if (await findOfficeMember(token)) return { role: 'office' };
  throw new MediaRefusalError(
    'forbidden',
    'The caller is neither an active device nor an office member',
  );
}
