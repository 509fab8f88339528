import type { PushMessage } from '@glazeday/domain/api/device';
import type { MediaStore } from '@glazeday/domain/media-store';

export type OutboundMessage =
  | { channel: 'email'; to: string; subject: string; text: string }
  | { channel: 'sms'; to: string; text: string };

/** Sends e-mail and SMS. `text` is plain text, never HTML. */
export interface MessageSender {
  send(message: OutboundMessage): Promise<void>;
}

export interface PushSender {
  send(pushToken: string, message: PushMessage): Promise<void>;
}

/** The services that a company supplies. Messages and push are optional. */
export interface Integrations {
  mediaStore: MediaStore;
  messageSender: MessageSender | null;
  pushSender: PushSender | null;
}
