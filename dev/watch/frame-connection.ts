import {
  watchReplySchema,
  watchSnapshotSchema,
  type WatchRequest,
} from '@glazeday/domain/watch-messages';
import { createWatchStore } from './watch-store';
import { subscribeToWindowMessages, type WatchWindowMessage } from './window-messages';

const REPLY_TIMEOUT_MS = 12_000;

/** Connects a watch store to the phone's iframe, as WatchConnectivity would. */
export function createFrameConnection(phoneOrigin: string) {
  let phoneWindow: Window | null = null;
  let isInReach = true;

  async function sendRequest(request: WatchRequest) {
    if (!isInReach || !phoneWindow) return null;
    const { port1, port2 } = new MessageChannel();
    const message: WatchWindowMessage = { type: 'watch_request', json: JSON.stringify(request) };
    phoneWindow.postMessage(message, phoneOrigin, [port2]);
    const json = await new Promise<string | null>((resolve) => {
      port1.onmessage = (event: MessageEvent<string>) => resolve(event.data);
      setTimeout(resolve, REPLY_TIMEOUT_MS, null);
    });
    port1.close();
    return json === null ? null : watchReplySchema.parse(JSON.parse(json));
  }

  const store = createWatchStore(sendRequest);

  return {
    store,
    connect(frame: HTMLIFrameElement | null) {
      phoneWindow = frame?.contentWindow ?? null;
      return subscribeToWindowMessages(phoneOrigin, 'watch_snapshot', (json) => {
        if (!isInReach) return;
        store.getState().receiveSnapshot(watchSnapshotSchema.parse(JSON.parse(json)));
      });
    },
    setInReach(value: boolean) {
      isInReach = value;
      if (isInReach) void store.getState().refreshDay();
    },
  };
}
