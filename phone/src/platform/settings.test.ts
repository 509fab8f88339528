import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { readRuntimeSettings } from './settings';

beforeEach(() => {
  vi.stubEnv('EXPO_PUBLIC_FIREBASE_API_KEY', 'demo-api-key');
  vi.stubEnv('EXPO_PUBLIC_FIREBASE_PROJECT_ID', 'demo-glazeday');
});

afterEach(() => vi.unstubAllEnvs());

test('every missing setting is named', () => {
  vi.stubEnv('EXPO_PUBLIC_FIREBASE_API_KEY', undefined);
  vi.stubEnv('EXPO_PUBLIC_FIREBASE_PROJECT_ID', ' ');

  expect(readRuntimeSettings).toThrow(
    'EXPO_PUBLIC_FIREBASE_API_KEY is not set; EXPO_PUBLIC_FIREBASE_PROJECT_ID is not set',
  );
});

test.for(['EXPO_PUBLIC_FUNCTIONS_URL', 'EXPO_PUBLIC_SENTRY_DSN'])('%s refuses http', (name) => {
  vi.stubEnv(name, 'http://glaserei.example');

  expect(readRuntimeSettings).toThrow(`${name} must be an https URL`);
});

test('an https address loses its trailing slash', () => {
  vi.stubEnv('EXPO_PUBLIC_FUNCTIONS_URL', 'https://glaserei.example/api/');

  expect(readRuntimeSettings().functionsUrl).toBe('https://glaserei.example/api');
});

test('a blank DSN counts as unset', () => {
  vi.stubEnv('EXPO_PUBLIC_SENTRY_DSN', '');

  expect(readRuntimeSettings().sentryDsn).toBeUndefined();
});
