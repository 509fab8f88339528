import { FirebaseAuthError, getAuth } from 'firebase-admin/auth';

/** A rejection handler that treats a missing Auth account as a null result. */
export function ignoreMissingAccount(error: unknown): null {
  if (error instanceof FirebaseAuthError && error.code === 'auth/user-not-found') return null;
  throw error;
}

/** Sign-up is turned off in production, so the first sign-in must not have to create the account. */
export async function ensureInstallerAccount(installerId: string): Promise<void> {
  try {
    await getAuth().createUser({ uid: installerId });
  } catch (error) {
    if (error instanceof FirebaseAuthError && error.code === 'auth/uid-already-exists') return;
    throw error;
  }
}
