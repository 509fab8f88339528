import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { HOST, PROJECT_ID, type Ports } from './addresses';

/** Points this process's Admin SDK at the emulators. */
export function connectAdmin(ports: Ports) {
  if (getApps().length === 0) {
    process.env.METADATA_SERVER_DETECTION = 'none';
    process.env.FIRESTORE_EMULATOR_HOST = `${HOST}:${ports.firestore}`;
    process.env.FIREBASE_AUTH_EMULATOR_HOST = `${HOST}:${ports.auth}`;
    initializeApp({ projectId: PROJECT_ID });
  }
  return { auth: getAuth(), firestore: getFirestore() };
}
