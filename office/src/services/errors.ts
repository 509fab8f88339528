import { parseRefusal } from '@glazeday/domain/api/errors';
import { FirebaseError } from 'firebase/app';
import { t } from 'i18next';

export function getErrorCode(error: unknown): string | null {
  return error instanceof FirebaseError ? error.code : null;
}

export function isPermissionDenied(error: unknown): boolean {
  return getErrorCode(error) === 'permission-denied';
}

/** Returns a translated message for the dispatcher. */
export function translateError(error: unknown): string {
  const refusal = parseRefusal(error);
  if (refusal) return t(`common.refusal.${refusal.reason}`);
  return navigator.onLine ? t('common.errors.unexpected') : t('common.errors.offline');
}
