import { initializeApp } from 'firebase/app';
import { browserLocalPersistence, getAuth, initializeAuth } from 'firebase/auth';
import type { BackendConfig } from './backend-config';

let functionsUrl: string;

export function initializeBackend(config: BackendConfig): void {
  functionsUrl = config.functionsUrl;
  // Unlike getAuth, initializeAuth does not load Google's iframe for pop-up sign-in.
  initializeAuth(initializeApp(config.firebaseOptions), { persistence: browserLocalPersistence });
}

export function getFunctionUrl(path: string): string {
  return `${functionsUrl}/${path}`;
}

export class HttpError extends Error {
  constructor(
    readonly status: number,
    path: string,
  ) {
    super(`The function ${path} responded with status ${status}`);
  }
}

/** Calls an HTTP function as the signed-in member. Throws an HttpError for a non-2xx status. */
export async function fetchFunction(path: string, init: RequestInit = {}): Promise<Response> {
  const user = getAuth().currentUser;
  if (!user) throw new Error(`Cannot call the function ${path} without a signed-in user`);

  const headers = new Headers(init.headers);
  headers.set('Authorization', `Bearer ${await user.getIdToken()}`);
  const response = await fetch(getFunctionUrl(path), { ...init, headers });
  if (!response.ok) throw new HttpError(response.status, path);
  return response;
}
