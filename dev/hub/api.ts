import type { PushMessage } from '@glazeday/domain/api/device';

/** Server-sent events of `/api/events`. The first event is always the network state. */
export type HubEvent =
  | { type: 'network'; isOnline: boolean }
  | { type: 'push'; pushToken: string; message: PushMessage };

/** An element of the response of `/api/inbox`. */
export interface InboxMessage {
  id: string;
  channel: 'email' | 'sms';
  to: string;
  text: string;
  link?: string;
}
