import { updateApplicationContext, watchEvents } from 'react-native-watch-connectivity';
import type { WatchLink } from '../../platform/ports';

const RETRY_DELAY_MS = 1000;
const MAX_RETRIES = 3;

/**
 * Every payload is `{ json }`, because WatchConnectivity refuses null values and the library
 * overwrites a message's top-level `id` with the key of its reply handler.
 */
export function createNativeWatchLink(): WatchLink | null {
  let snapshotJson: string | null = null;
  let retryCount = 0;

  function sendSnapshot() {
    if (snapshotJson) updateApplicationContext({ json: snapshotJson });
  }

  // An update fails until the session is active, and the library has no event for the activation.
  function scheduleRetry() {
    retryCount += 1;
    if (retryCount <= MAX_RETRIES) setTimeout(sendSnapshot, RETRY_DELAY_MS);
  }

  return {
    publishSnapshot(json) {
      snapshotJson = json;
      retryCount = 0;
      sendSnapshot();
    },

    onRequest(handler) {
      const subscriptions = [
        // Must be first: the library emits all buffered events once it has any listener.
        watchEvents.addListener('message', (message, sendReply) => {
          void handler(message.json).then((json) => sendReply?.({ json }));
        }),
        watchEvents.addListener('application-context-error', scheduleRetry),
        watchEvents.addListener('installed', sendSnapshot),
        watchEvents.addListener('reachability', sendSnapshot),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
