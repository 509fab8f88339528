import { createStore, del, get, set } from 'idb-keyval';
import type { SecretStore } from '../../phone/src/platform/ports';

const secrets = createStore('glazeday-secrets', 'secrets');

/** A browser has no keystore, so the values are stored in plain text. */
export const secretStore: SecretStore = {
  get: async (key) => (await get<string>(key, secrets)) ?? null,
  set: (key, value) => set(key, value, secrets),
  remove: (key) => del(key, secrets),
};
