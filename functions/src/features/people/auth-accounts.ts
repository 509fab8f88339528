import { FirebaseAuthError } from 'firebase-admin/auth';

/** A rejection handler that treats a missing Auth account as a null result. */
export function ignoreMissingAccount(error: unknown): null {
  if (error instanceof FirebaseAuthError && error.code === 'auth/user-not-found') return null;
  throw error;
}
