import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInWithCustomToken } from 'firebase/auth';
import { FIREBASE_OPTIONS, getOrigin, type Ports } from './addresses';

/** Creates a separate Firebase app, so that several users can be signed in at once. */
export async function createSignedInApp(ports: Ports, customToken: string) {
  const app = initializeApp(FIREBASE_OPTIONS, crypto.randomUUID());
  const auth = getAuth(app);
  connectAuthEmulator(auth, getOrigin(ports.auth), { disableWarnings: true });
  const { user } = await signInWithCustomToken(auth, customToken);
  return { app, user };
}
