import { initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore/lite';
import { FIREBASE_OPTIONS, HOST } from '../../../dev/environment/addresses';
import { TEST_PORTS } from '../../../dev/environment/test-ports';
import { seedDevice } from '../../support/seed';

// The SDK logs a warning for each denied request.
setLogLevel('error');

/** Connects with an ID token that holds `claims`, or with none. */
export function connectClient(claims?) {
  const database = getFirestore(initializeApp(FIREBASE_OPTIONS, crypto.randomUUID()));
  connectFirestoreEmulator(database, HOST, TEST_PORTS.firestore, { mockUserToken: claims });
  return { database, installerId: claims?.sub, deviceId: claims?.deviceId };
}

export async function connectDevice(installerId = crypto.randomUUID(), overrides = {}) {
  const device = await seedDevice(installerId, overrides);
  return connectClient({ sub: installerId, deviceId: device.id });
}

/** Rethrows every error other than the rules' denial. */
export async function getVerdict(request: Promise<unknown>) {
  try {
    await request;
    return 'allowed';
  } catch (error) {
    if (error.code === 'permission-denied') return 'denied';
    throw error;
  }
}
