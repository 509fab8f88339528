import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';
import { getEngine, pressButton, startOnJob } from '../../../../../test/native/app-harness';
import { createPickerAsset } from '../../../../../test/native/files';
import { privateFiles } from '../../../platform/private-files';
import { listTemporaryFiles } from '../../../platform/temporary-files';

const picker = jest.mocked(ImagePicker);

function createPickerResult() {
  return { canceled: false, assets: [createPickerAsset()] };
}

async function takePhoto() {
  picker.launchCameraAsync.mockResolvedValueOnce(createPickerResult());
  await pressButton('Take photo');
}

async function leaveCameraOpen(buttonName) {
  picker.launchCameraAsync.mockReturnValueOnce(new Promise(() => {}));
  await pressButton(buttonName);
}

let app;

beforeEach(async () => {
  app = await startOnJob();
  await pressButton(/^Photos/);
});

describe('with the camera denied', () => {
  beforeEach(async () => {
    picker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
    await pressButton('Take photo');
  });

  test('an explanation leads to the system settings', async () => {
    expect(await screen.findByText(/not allowed to use the camera/)).toBeOnTheScreen();

    await pressButton('Open settings');

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('the library still works', async () => {
    picker.launchImageLibraryAsync.mockResolvedValueOnce(createPickerResult());

    await pressButton('From library');
    await pressButton('Save photo');

    expect(await screen.findByLabelText(/^Photo 1: Installation/)).toBeOnTheScreen();
  });
});

describe('after the app was terminated with the camera open', () => {
  test('a delivered photo is recovered with its category', async () => {
    await takePhoto();
    fireEvent.press(await screen.findByRole('radio', { name: 'Damage' }));
    await leaveCameraOpen('Retake');
    picker.getPendingResultAsync.mockResolvedValueOnce(createPickerResult());

    await app.restartApp();
    await pressButton('Save photo');

    expect(await screen.findByLabelText(/^Photo 1: Damage/)).toBeOnTheScreen();
  });

  test('a lost photo is reported', async () => {
    await leaveCameraOpen('Take photo');

    await app.restartApp();

    expect(await screen.findByText(/closed before the last photo was saved/)).toBeOnTheScreen();
  });
});

test('a full storage saves nothing and keeps the photo for another attempt', async () => {
  await takePhoto();
  jest.spyOn(File.prototype, 'copy').mockRejectedValueOnce(new Error('ENOSPC'));

  await pressButton('Save photo');

  expect(await screen.findByText(/Free some storage/)).toBeOnTheScreen();
  expect(await privateFiles.listFileNames()).toEqual([]);
  await pressButton('Save photo');
  expect(await screen.findByLabelText(/^Photo 1:/)).toBeOnTheScreen();
});

test('a retake replaces the photo and leaves no temporary file', async () => {
  await takePhoto();
  picker.launchCameraAsync.mockResolvedValueOnce(createPickerResult());

  await pressButton('Retake');
  await pressButton('Save photo');

  expect(await screen.findByText('1 of 40')).toBeOnTheScreen();
  expect(listTemporaryFiles()).toEqual([]);
});

test('a cancelled retake keeps the photo', async () => {
  await takePhoto();
  picker.launchCameraAsync.mockResolvedValueOnce({ canceled: true, assets: null });

  await pressButton('Retake');

  expect(
    await screen.findByRole('button', { name: 'Save photo', disabled: false }),
  ).toBeOnTheScreen();
});

test('an unsaved photo is deleted only after a question', async () => {
  await takePhoto();

  await pressButton('Back');
  expect(listTemporaryFiles()).not.toEqual([]);
  await pressButton('Discard');

  expect(await screen.findByText('No photos yet')).toBeOnTheScreen();
  expect(listTemporaryFiles()).toEqual([]);
});

test('a lock during the review closes it and deletes the unsaved photo', async () => {
  await takePhoto();
  app.backend.checkDevice.mockResolvedValue({ state: 'locked' });

  await act(() => getEngine().syncNow());

  expect(await screen.findByText('This phone is locked')).toBeOnTheScreen();
  expect(listTemporaryFiles()).toEqual([]);
});

test('a photo that the camera returns after a lock is deleted', async () => {
  picker.launchCameraAsync.mockImplementationOnce(async () => {
    app.backend.checkDevice.mockResolvedValue({ state: 'locked' });
    await getEngine().syncNow();
    return createPickerResult();
  });

  await pressButton('Take photo');
  await screen.findByText('This phone is locked');
  await picker.launchCameraAsync.mock.results.at(-1).value;

  await waitFor(() => expect(listTemporaryFiles()).toEqual([]));
});
