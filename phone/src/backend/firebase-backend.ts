import {
  activationResponseSchema,
  deletionResponseSchema,
  deviceCheckResponseSchema,
} from '@glazeday/domain/api/device';
import { deleteApp, initializeApp, type FirebaseApp, type FirebaseOptions } from 'firebase/app';
import {
  initializeAuth,
  inMemoryPersistence,
  signInWithCustomToken,
  type Auth,
} from 'firebase/auth';
import { getFirestore, setLogLevel, type Firestore } from 'firebase/firestore/lite';
import { BackendError, type Backend, type SignedInClient } from './backend';
import { createFunctionCaller } from './callables';
import { convertFirebaseError } from './firebase-errors';
import { createSignedInClient } from './signed-in-client';

export interface FirebaseBackendOptions {
  firebaseOptions: FirebaseOptions & { projectId: string };
  region: string;
  /** The base URL of the functions. Defaults to the project's address in `region`. */
  functionsUrl?: string;
  /** Called with the services of each sign-in before their first request. */
  configureServices?: (services: { auth: Auth; firestore: Firestore }) => void;
}

let appCount = 0;

function createApp(firebaseOptions: FirebaseOptions): FirebaseApp {
  appCount += 1;
  return initializeApp(firebaseOptions, `glazeday-${appCount}`);
}

export function createFirebaseBackend({
  firebaseOptions,
  region,
  functionsUrl = `https://${region}-${firebaseOptions.projectId}.cloudfunctions.net`,
  configureServices,
}: FirebaseBackendOptions): Backend {
  // Firestore logs the body of every failed request, which would put job data in the system log.
  setLogLevel('silent');

  // This app has no Auth, so an expired or revoked ID token cannot delay or fail a device check.
  const callFunction = createFunctionCaller(createApp(firebaseOptions), functionsUrl);

  /** Each sign-in has its own app, so a request can never continue under a later identity. */
  async function signIn(customToken: string, signal: AbortSignal): Promise<SignedInClient> {
    const app = createApp(firebaseOptions);
    try {
      const auth = initializeAuth(app, { persistence: inMemoryPersistence });
      const firestore = getFirestore(app);
      configureServices?.({ auth, firestore });
      const { user } = await signInWithCustomToken(auth, customToken);
      if (signal.aborted) throw new BackendError('network', 'The sign-in was aborted');
      return createSignedInClient(firestore, user, `${functionsUrl}/media`);
    } catch (error) {
      await deleteApp(app);
      throw convertFirebaseError(error);
    }
  }

  return {
    activateDevice: (request) => callFunction('activateDevice', request, activationResponseSchema),
    checkDevice: (request) => callFunction('checkDevice', request, deviceCheckResponseSchema),
    requestDeletion: (request) => callFunction('requestDeletion', request, deletionResponseSchema),
    signIn,
  };
}
