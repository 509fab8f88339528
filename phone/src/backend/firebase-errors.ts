import { FirebaseError } from 'firebase/app';
import { BackendError, type FailureKind } from './backend';

const FAILURE_KINDS_BY_CODE: Record<string, FailureKind> = {
  // Firestore Lite reports a failed fetch, and a response that is not JSON, as `unknown`.
  unknown: 'network',
  'auth/network-request-failed': 'network',
  'deadline-exceeded': 'timeout',
  'permission-denied': 'sign_in',
  unauthenticated: 'sign_in',
};

export function isPermissionDenied(error: unknown): boolean {
  return error instanceof FirebaseError && error.code === 'permission-denied';
}

/** Converts an Auth or Firestore error to a `BackendError`. Other errors are returned unchanged. */
export function convertFirebaseError(error: unknown): unknown {
  if (!(error instanceof FirebaseError)) return error;
  const defaultKind = error.code.startsWith('auth/') ? 'sign_in' : 'server';
  const kind = FAILURE_KINDS_BY_CODE[error.code] ?? defaultKind;
  return new BackendError(kind, `Firebase request failed: ${error.code}`, { cause: error });
}
