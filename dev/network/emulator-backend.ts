import { DEFAULT_FUNCTIONS_REGION } from '@glazeday/domain/api/region';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import type { Backend } from '../../phone/src/backend/backend';
import { createFirebaseBackend } from '../../phone/src/backend/firebase-backend';
import { FIREBASE_OPTIONS, getFunctionsUrl, getOrigin, HOST } from '../environment/addresses';

/** The phone's real backend, connected to the emulators through the fault proxy on `proxyPort`. */
export function createEmulatorBackend(proxyPort: number, host = HOST): Backend {
  return createFirebaseBackend({
    firebaseOptions: FIREBASE_OPTIONS,
    region: DEFAULT_FUNCTIONS_REGION,
    functionsUrl: getFunctionsUrl(proxyPort, host),
    configureServices({ auth, firestore }) {
      connectAuthEmulator(auth, getOrigin(proxyPort, host), { disableWarnings: true });
      connectFirestoreEmulator(firestore, host, proxyPort);
    },
  });
}
