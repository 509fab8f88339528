import * as SecureStore from 'expo-secure-store';
import { secretStore } from './secret-store';

test('a secret is readable after the first unlock and stays on this device', async () => {
  await secretStore.set('token', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('token', 'secret', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('a removed secret reads as null', async () => {
  await secretStore.set('token', 'secret');
  await secretStore.remove('token');

  expect(await secretStore.get('token')).toBeNull();
});

test('a keychain error is not mistaken for a missing secret', async () => {
  jest
    .mocked(SecureStore.getItemAsync)
    .mockRejectedValueOnce(new Error('User interaction is not allowed.'));

  await expect(secretStore.get('token')).rejects.toThrow('User interaction is not allowed.');
});
