import * as ImagePicker from 'expo-image-picker';

export type PhotoSource = 'camera' | 'library';

// At quality 1 the picker copies the file, so that a photo is compressed only once.
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

export async function requestCameraAccess(): Promise<boolean> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  return granted;
}

/** Resolves to an empty list on cancel. The system's photo picker needs no permission. */
export async function pickAssets(
  source: PhotoSource,
  selectionLimit: number,
): Promise<ImagePicker.ImagePickerAsset[]> {
  const result =
    source === 'camera'
      ? await ImagePicker.launchCameraAsync(PICKER_OPTIONS)
      : await ImagePicker.launchImageLibraryAsync({
          ...PICKER_OPTIONS,
          allowsMultipleSelection: true,
          orderedSelection: true,
          selectionLimit,
        });
  return result.assets ?? [];
}

/** Returns what the camera delivered after Android had destroyed the app's activity. */
export async function recoverAssets(): Promise<ImagePicker.ImagePickerAsset[]> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? (result.assets ?? []) : [];
}
