import type { WatchLink } from '../../platform/ports';

/**
 * Android has no watch companion. react-native-watch-connectivity throws on import where it is not
 * linked, so only native-watch-link.ios.ts imports it.
 */
export function createNativeWatchLink(): WatchLink | null {
  return null;
}
