import type { CryptoProvider } from '../../phone/src/sync/dependencies';

/** Replaces expo-crypto in a browser and in Node.js. */
export const webCryptoProvider: CryptoProvider = {
  randomUUID: () => crypto.randomUUID(),
  getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
  digestSha256: (bytes) => crypto.subtle.digest('SHA-256', bytes),
};
