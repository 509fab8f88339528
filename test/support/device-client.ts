import { parseRefusal } from '@glazeday/domain/api/errors';
import { initializeApp } from 'firebase/app';
import { getFunctions, httpsCallableFromURL } from 'firebase/functions';
import { FIREBASE_OPTIONS, getFunctionsUrl } from '../../dev/environment/addresses';
import { createSignedInApp } from '../../dev/environment/sign-in';
import { TEST_PORTS } from '../../dev/environment/test-ports';
import { buildDeviceCheck } from './builders';
import { auth } from './emulators';
import { computeSha256 } from './images';
import { seedDevice } from './seed';

export const FUNCTIONS_URL = getFunctionsUrl(TEST_PORTS.functions);

const signedOutFunctions = getFunctions(initializeApp(FIREBASE_OPTIONS, 'signed-out'));

export async function callFunction(name, input) {
  const response = await httpsCallableFromURL(
    signedOutFunctions,
    `${FUNCTIONS_URL}/${name}`,
  )(input);
  return response.data;
}

export function callDeviceCheck({ id, deviceId = id, deviceToken }, overrides = {}) {
  return callFunction('checkDevice', buildDeviceCheck({ deviceId, deviceToken, ...overrides }));
}

/** Resolves to the reason of the refusal, or to 'accepted'. */
export function getCallOutcome(call: Promise<unknown>) {
  return call.then(
    () => 'accepted',
    (error) => parseRefusal(error)?.reason ?? Promise.reject(error),
  );
}

export async function signInWithToken(customToken) {
  const { app, user } = await createSignedInApp(TEST_PORTS, customToken);
  const { token: idToken, claims } = await user.getIdTokenResult();
  return { app, idToken, claims };
}

export async function seedSignedInDevice(installerId = crypto.randomUUID(), overrides = {}) {
  const device = await seedDevice(installerId, overrides);
  const customToken = await auth.createCustomToken(installerId, { deviceId: device.id });
  return { ...device, ...(await signInWithToken(customToken)) };
}

function sendMediaRequest({ idToken }, { id, ...parameters }, options = {}) {
  return fetch(`${FUNCTIONS_URL}/media/${id}?${new URLSearchParams(parameters)}`, {
    ...options,
    headers: { ...options.headers, ...(idToken && { authorization: `Bearer ${idToken}` }) },
  });
}

export function downloadFile(caller, id, size = 'original') {
  return sendMediaRequest(caller, { id, size });
}

/** Resolves to the JSON body of the response, together with its `status`. */
export async function uploadFile(caller, job, bytes, overrides = {}) {
  const parameters = {
    id: crypto.randomUUID(),
    jobId: job.id,
    visit: job.visit,
    kind: 'photo',
    category: 'installation',
    sha256: computeSha256(bytes),
    ...overrides,
  };
  const response = await sendMediaRequest(caller, parameters, {
    method: 'PUT',
    headers: { 'content-type': 'application/octet-stream' },
    body: bytes,
  });
  return { status: response.status, ...(await response.json()) };
}
