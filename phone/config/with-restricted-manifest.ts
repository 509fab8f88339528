import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const STORAGE_PERMISSION = 'android.permission.WRITE_EXTERNAL_STORAGE';
const ANDROID_9_API_LEVEL = '28';

/** Forbids cleartext traffic and limits the storage permission to the versions that need it. */
const withRestrictedManifest: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:usesCleartextTraffic'] = 'false';

    // Up to Android 9, expo-image-picker refuses to open the camera without this permission.
    for (const permission of modConfig.modResults.manifest['uses-permission'] ?? []) {
      if (permission.$['android:name'] === STORAGE_PERMISSION) {
        Object.assign(permission.$, { 'android:maxSdkVersion': ANDROID_9_API_LEVEL });
      }
    }
    return modConfig;
  });

export default withRestrictedManifest;
