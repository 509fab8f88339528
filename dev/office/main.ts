import { connectAuthEmulator, getAuth, signInWithCustomToken } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { renderConsole } from '../../office/src/render-console';
import { initializeBackend } from '../../office/src/services/backend';
import {
  FIREBASE_OPTIONS,
  getFunctionsUrl,
  getOrigin,
  getPortsFromService,
  HOST,
} from '../environment/addresses';

/** The dev page links to `#customToken=…` for the test login. */
async function signInFromFragment(): Promise<void> {
  const customToken = new URLSearchParams(location.hash.slice(1)).get('customToken');
  if (!customToken) return;
  history.replaceState(null, '', location.pathname + location.search);
  await signInWithCustomToken(getAuth(), customToken);
}

const ports = getPortsFromService('office', Number(location.port));

initializeBackend({
  firebaseOptions: FIREBASE_OPTIONS,
  functionsUrl: getFunctionsUrl(ports.functions),
});
connectAuthEmulator(getAuth(), getOrigin(ports.auth), { disableWarnings: true });
connectFirestoreEmulator(getFirestore(), HOST, ports.firestore);

void signInFromFragment().finally(renderConsole);
