import { appendFile, readFile } from 'node:fs/promises';
import type { PushMessage } from '@glazeday/domain/api/device';
import type {
  MessageSender,
  OutboundMessage,
  PushSender,
} from '../../functions/src/integrations/integrations';

type OutboxContent = OutboundMessage | { channel: 'push'; to: string; message: PushMessage };
export type OutboxEntry = OutboxContent & { sentAt: string };

/** Stand-ins for mail, SMS and push that append one JSON line for each message. */
export function createOutboxSenders(outboxPath: string): {
  messageSender: MessageSender;
  pushSender: PushSender;
} {
  function appendEntry(content: OutboxContent) {
    const entry: OutboxEntry = { ...content, sentAt: new Date().toISOString() };
    return appendFile(outboxPath, `${JSON.stringify(entry)}\n`);
  }
  return {
    messageSender: { send: appendEntry },
    pushSender: { send: (to, message) => appendEntry({ channel: 'push', to, message }) },
  };
}

export async function readOutbox(outboxPath: string): Promise<OutboxEntry[]> {
  const text = await readFile(outboxPath, { encoding: 'utf8', flag: 'a+' });
  const completeLines = text.split('\n').slice(0, -1);
  return completeLines.map((line) => JSON.parse(line) as OutboxEntry);
}
