// Plug the company's services in here; no other file needs to change. See docs/deploy.md.
import type { MediaStore } from '@glazeday/domain/media-store';
import type { MessageSender, PushSender } from './integrations';

/** Required. `npm run test:media-store` checks the adapter against the interface's contract. */
export const mediaStore: MediaStore | null = null;

/** Without one, the console shows each activation code for the dispatcher to pass on. */
export const messageSender: MessageSender | null = null;

/** Without one, phones learn of changes through their periodic device check. */
export const pushSender: PushSender | null = null;

/**
 * The Secret Manager secrets that the adapters need. Each is in `process.env` under its name at
 * run time, but not during deployment, so an adapter must read it on first use.
 */
export const secretNames: string[] = [];
