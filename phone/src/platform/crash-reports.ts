import * as Sentry from '@sentry/react-native';
import Constants from 'expo-constants';
import { buildCrashEvent } from './crash-event';

export function startCrashReports(dsn: string | undefined): void {
  if (!dsn) return;
  Sentry.init({
    dsn,
    release: `glazeday@${Constants.expoConfig?.version}`,
    // Events and breadcrumbs of the native SDKs bypass `beforeSend`, and so the allow-list.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    beforeSend: buildCrashEvent,
  });
}

/** Does nothing while crash reports are off. */
export function reportError(error: unknown): void {
  Sentry.captureException(error);
}
