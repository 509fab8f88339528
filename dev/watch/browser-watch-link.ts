import type { WatchLink } from '../../phone/src/platform/ports';
import { subscribeToWindowMessages, type WatchWindowMessage } from './window-messages';

/** Links the phone's iframe to the stand-in watch. A phone in a tab of its own has no watch. */
export function createBrowserWatchLink(hubOrigin: string): WatchLink {
  return {
    publishSnapshot(json) {
      const message: WatchWindowMessage = { type: 'watch_snapshot', json };
      if (window.parent !== window) window.parent.postMessage(message, hubOrigin);
    },
    onRequest(handler) {
      return subscribeToWindowMessages(hubOrigin, 'watch_request', (json, replyPort) => {
        void handler(json).then((reply) => replyPort?.postMessage(reply));
      });
    },
  };
}
