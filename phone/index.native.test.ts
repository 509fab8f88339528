import * as Sentry from '@sentry/react-native';
import { screen } from '@testing-library/react-native';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { renderRegisteredRoot } from '../test/native/app-harness';

beforeAll(() => {
  process.env.EXPO_PUBLIC_FIREBASE_API_KEY = 'demo-api-key';
  process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID = 'demo-glazeday';
  process.env.EXPO_PUBLIC_SENTRY_DSN = 'https://key@127.0.0.1/1';
  jest.requireActual('./index');
});

test('a fresh install opens on Activation', async () => {
  renderRegisteredRoot();

  expect(await screen.findByLabelText('Activation code')).toBeOnTheScreen();
});

test('loading the entry defines the background task', () => {
  expect(defineTask).toHaveBeenCalledTimes(1);
});

test('crash reports use the configured DSN', () => {
  expect(Sentry.init).toHaveBeenCalledWith(
    expect.objectContaining({ dsn: 'https://key@127.0.0.1/1' }),
  );
});

test('only iOS listens to the watch', () => {
  const { watchEvents } = jest.requireMock('react-native-watch-connectivity');
  const isListening = watchEvents.addListener.mock.calls.length > 0;

  expect(isListening).toBe(Platform.OS === 'ios');
});
