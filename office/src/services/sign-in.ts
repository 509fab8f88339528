import {
  getAuth,
  isSignInWithEmailLink,
  sendSignInLinkToEmail,
  signInWithEmailLink,
} from 'firebase/auth';
import i18next from 'i18next';
import { getErrorCode } from './errors';

const EMAIL_STORAGE_KEY = 'glazeday.signInEmail';
const LINK_PARAMETERS = ['apiKey', 'continueUrl', 'lang', 'mode', 'oobCode'];

/** Firebase returns these for an address without an account when sign-up is switched off. */
const UNKNOWN_ACCOUNT_CODES = ['auth/admin-restricted-operation', 'auth/user-not-found'];

export function isSignInLink(search: string): boolean {
  // Firebase's parser throws on a stray percent sign, so other query strings must not reach it.
  const hasCode = new URLSearchParams(search).has('oobCode');
  return hasCode && isSignInWithEmailLink(getAuth(), location.origin + search);
}

export function removeLinkParameters(search: string): string {
  const parameters = new URLSearchParams(search);
  for (const name of LINK_PARAMETERS) parameters.delete(name);
  return parameters.toString();
}

/** Returns null if the link was requested in another browser. */
export function getStoredEmail(): string | null {
  return localStorage.getItem(EMAIL_STORAGE_KEY);
}

/** The link leads back to the current page. An unknown address gets the same result as a member's. */
export async function sendSignInLink(email: string): Promise<void> {
  const auth = getAuth();
  const url = new URL(location.pathname, location.origin);
  url.search = removeLinkParameters(location.search);
  auth.languageCode = i18next.resolvedLanguage ?? null;
  try {
    await sendSignInLinkToEmail(auth, email, { url: url.href, handleCodeInApp: true });
  } catch (error) {
    if (!UNKNOWN_ACCOUNT_CODES.includes(getErrorCode(error) ?? '')) throw error;
  }
  localStorage.setItem(EMAIL_STORAGE_KEY, email);
}

/** Redeems the link in the address bar and returns the user's id. */
export async function completeSignIn(email: string): Promise<string> {
  const { user } = await signInWithEmailLink(getAuth(), email, location.href);
  localStorage.removeItem(EMAIL_STORAGE_KEY);
  return user.uid;
}

export function signOut(): Promise<void> {
  return getAuth().signOut();
}

export function getSignInFailure(error: unknown) {
  switch (getErrorCode(error)) {
    case 'auth/expired-action-code':
    case 'auth/invalid-action-code':
      return 'link_expired';
    case 'auth/invalid-email':
      return 'email_mismatch';
    case 'auth/admin-restricted-operation':
    case 'auth/user-disabled':
      return 'no_account';
    case 'auth/quota-exceeded':
    case 'auth/too-many-requests':
      return 'rate_limited';
    case 'auth/network-request-failed':
      return 'offline';
    default:
      return 'unexpected';
  }
}
