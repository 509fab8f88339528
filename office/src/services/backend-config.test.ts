import { expect, test } from 'vitest';
import { parseBackendConfig } from './backend-config';

const ENVIRONMENT = {
  VITE_FIREBASE_API_KEY: 'key',
  VITE_FIREBASE_PROJECT_ID: 'glaserei',
  VITE_FUNCTIONS_URL: 'https://functions.example/',
};

test('reads the settings and drops the trailing slash of the URL', () => {
  expect(parseBackendConfig(ENVIRONMENT)).toEqual({
    firebaseOptions: { apiKey: 'key', projectId: 'glaserei' },
    functionsUrl: 'https://functions.example',
  });
});

test.each(Object.keys(ENVIRONMENT))('names the missing setting %s', (name) => {
  expect(() => parseBackendConfig({ ...ENVIRONMENT, [name]: undefined })).toThrow(
    `${name} is not set`,
  );
});

test('refuses a functions URL without https', () => {
  const environment = { ...ENVIRONMENT, VITE_FUNCTIONS_URL: 'http://functions.example' };
  expect(() => parseBackendConfig(environment)).toThrow('VITE_FUNCTIONS_URL must be an https URL');
});
