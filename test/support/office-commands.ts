import { deleteApp } from 'firebase/app';
import { test as baseTest } from 'vitest';
import { signInDispatcher } from '../../dev/environment/dispatcher';
import { TEST_PORTS } from '../../dev/environment/test-ports';
import { readCollection, readSentMessages, resetEmulators } from './emulators';
import { seedCompany, seedInstaller } from './seed';

/** Provides erased emulators with a company, one `installer` and the dispatcher's `runCommand`. */
export const test = baseTest.extend({
  runCommand: [
    // eslint-disable-next-line no-empty-pattern -- Vitest requires a destructuring pattern.
    async ({}, provide) => {
      await resetEmulators();
      const [dispatcher] = await Promise.all([signInDispatcher(TEST_PORTS), seedCompany()]);
      await provide(dispatcher.runCommand);
      await deleteApp(dispatcher.app);
    },
    { auto: true },
  ],
  // eslint-disable-next-line no-empty-pattern -- Vitest requires a destructuring pattern.
  installer: async ({}, provide) => provide(await seedInstaller()),
});

/** Returns the shape of a callable error, for `rejects.toMatchObject`. */
export function buildRefusal(reason, fields = {}) {
  return { details: { reason, fields } };
}

export async function readPushedTokens() {
  const messages = await readSentMessages();
  return messages
    .filter(({ channel }) => channel === 'push')
    .map(({ to }) => to)
    .sort();
}

export async function readAuditEntries(command) {
  return (await readCollection('auditLog')).filter((entry) => entry.command === command);
}
