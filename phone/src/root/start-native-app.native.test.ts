import * as Sentry from '@sentry/react-native';
import { screen } from '@testing-library/react-native';
import { launchCameraAsync } from 'expo-image-picker';
import { getItemAsync } from 'expo-secure-store';
import { pressButton, startOnJob } from '../../../test/native/app-harness';
import { createPickerAsset } from '../../../test/native/files';

jest.mock('../features/signature/screens/SignatureScreen', () => ({
  SignatureScreen() {
    throw new Error('Render failed');
  },
}));

let app;

beforeEach(async () => {
  app = await startOnJob();
  jest.mocked(launchCameraAsync).mockResolvedValueOnce({ assets: [createPickerAsset()] });
  await pressButton(/^Photos/);
  await pressButton('Take photo');
  await pressButton('Save photo');
  await screen.findByText('1 of 40');
  await pressButton('Back');
});

test('a screen that crashes is reported and leads back to an intact queue', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});

  await pressButton(/^Signature/);
  await pressButton('Back to Today');

  expect(await screen.findByText(/1 pending/)).toBeOnTheScreen();
  expect(Sentry.captureException).toHaveBeenCalledWith(new Error('Render failed'));
  consoleError.mockRestore();
});

test('a keychain that cannot be read at start loses nothing', async () => {
  jest.mocked(getItemAsync).mockRejectedValueOnce(new Error('User interaction is not allowed.'));

  await app.restartApp();
  await pressButton('Try again');

  expect(await screen.findByText(/1 pending/)).toBeOnTheScreen();
});
