/** Sent between the dev page and the phone's iframe. A request carries a MessagePort for its reply. */
export interface WatchWindowMessage {
  type: 'watch_snapshot' | 'watch_request';
  json: string;
}

export function subscribeToWindowMessages(
  origin: string,
  type: WatchWindowMessage['type'],
  listener: (json: string, replyPort: MessagePort | undefined) => void,
): () => void {
  function handleMessage(event: MessageEvent<WatchWindowMessage | null>) {
    if (event.origin === origin && event.data?.type === type) {
      listener(event.data.json, event.ports[0]);
    }
  }
  window.addEventListener('message', handleMessage);
  return () => window.removeEventListener('message', handleMessage);
}
