import type { PushChannel, Unsubscribe } from '../../phone/src/platform/ports';
import type { HubEvent } from '../hub/api';

/** Receives push messages and the state of the network switch from the dev page's server. */
export function connectToHub(hubOrigin: string) {
  const eventSource = new EventSource(`${hubOrigin}/api/events`);
  const pushToken = crypto.randomUUID();

  function subscribe(handler: (event: HubEvent) => void): Unsubscribe {
    const listener = ({ data }: MessageEvent<string>) => handler(JSON.parse(data) as HubEvent);
    eventSource.addEventListener('message', listener);
    return () => eventSource.removeEventListener('message', listener);
  }

  const pushChannel: PushChannel = {
    register: () => Promise.resolve(pushToken),
    onMessage: (handler) =>
      subscribe((event) => {
        if (event.type === 'push' && event.pushToken === pushToken) handler(event.message);
      }),
  };

  function onNetworkChange(handler: (isOnline: boolean) => void): Unsubscribe {
    return subscribe((event) => {
      if (event.type === 'network') handler(event.isOnline);
    });
  }

  return { pushChannel, onNetworkChange };
}
