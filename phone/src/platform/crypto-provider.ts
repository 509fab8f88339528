import { CryptoDigestAlgorithm, digest, getRandomValues, randomUUID } from 'expo-crypto';
import type { CryptoProvider } from '../sync/dependencies';

export const cryptoProvider: CryptoProvider = {
  randomUUID,
  // expo-crypto's own getRandomBytes can fall back to Math.random in a debug build.
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  digestSha256: (bytes) => digest(CryptoDigestAlgorithm.SHA256, bytes),
};
