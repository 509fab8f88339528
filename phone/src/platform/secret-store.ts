import * as SecureStore from 'expo-secure-store';
import type { SecretStore } from './ports';

// Watch messages and background tasks arrive while the screen is locked, when the default
// accessibility level (WHEN_UNLOCKED) refuses reads.
const OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const secretStore: SecretStore = {
  get: (key) => SecureStore.getItemAsync(key, OPTIONS),
  set: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  remove: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
