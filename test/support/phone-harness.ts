import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { TEST_PORTS } from '../../dev/environment/test-ports';
import { webCryptoProvider } from '../../dev/environment/web-crypto-provider';
import { createEmulatorBackend } from '../../dev/network/emulator-backend';
import { startFaultProxy } from '../../dev/network/fault-proxy';
import type { PushChannel } from '../../phone/src/platform/ports';
import type { Clock, Timeouts } from '../../phone/src/sync/dependencies';
import { createPhoneActions } from './phone-actions';
import { createDatabaseFile, createFileStore, createSecretStore } from './phone-ports';
import { createPhoneProcess } from './phone-process';
import { seedActivationCode } from './seed';

export interface TestPhoneOptions {
  clock?: Clock;
  timeouts?: Timeouts;
  /** Enables the periodic device check. */
  isForeground?: boolean;
  hasPush?: boolean;
}

export type TestPhone = Awaited<ReturnType<typeof createTestPhone>>;

function createTestPush() {
  const token = `push-${crypto.randomUUID()}`;
  const handlers = new Set<Parameters<PushChannel['onMessage']>[0]>();
  const channel: PushChannel = {
    register: async () => token,
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
  return { token, channel, send: () => handlers.forEach((handler) => handler({ type: 'sync' })) };
}

/** Starts the real engine on a fresh install with an encrypted file and its own fault proxy. */
export async function createTestPhone({
  clock,
  timeouts,
  isForeground = false,
  hasPush = false,
}: TestPhoneOptions = {}) {
  const directory = await mkdtemp(path.join(tmpdir(), 'glazeday-phone-'));
  const databasePath = path.join(directory, 'store.db');
  const proxy = await startFaultProxy(TEST_PORTS);
  const push = createTestPush();
  const errors: unknown[] = [];
  const ports = {
    secretStore: createSecretStore(path.join(directory, 'secrets')),
    databaseFile: createDatabaseFile(databasePath),
    fileStore: createFileStore(path.join(directory, 'files')),
    backend: createEmulatorBackend(proxy.port),
    pushChannel: hasPush ? push.channel : undefined,
  };
  const dependencies = {
    ...ports,
    clock,
    timeouts,
    crypto: webCryptoProvider,
    reportError: (error) => errors.push(error),
  };
  let appProcess = createPhoneProcess(dependencies);

  function start() {
    appProcess.engine.setForeground(isForeground);
    return appProcess.engine.start();
  }

  /** Running operations reject, and an open transaction is lost. */
  function kill() {
    appProcess.kill();
    ports.databaseFile.getOpenDatabase()?.close();
    appProcess = createPhoneProcess(dependencies);
  }

  await start();
  return {
    ...createPhoneActions(() => appProcess.engine, directory),
    get engine() {
      return appProcess.engine;
    },
    directory,
    databasePath,
    ports,
    proxy,
    /** What the engine passed to `reportError`. */
    errors,
    pushToken: push.token,
    sendPush: push.send,
    start,
    kill,

    /** Replaces the proxy's fault selector and gives the engine the system's network hint. */
    setOnline(isOnline: boolean) {
      proxy.setFaultSelector(() => (isOnline ? null : { type: 'drop_request' }));
      appProcess.engine.setNetworkAvailable(isOnline);
    },

    async restart() {
      await appProcess.engine.stop();
      kill();
      await start();
    },

    async dispose() {
      kill();
      await proxy.stop();
      await rm(directory, { recursive: true, force: true });
    },
  };
}

export async function createActivatedPhone(installerId: string, options?: TestPhoneOptions) {
  const phone = await createTestPhone(options);
  const outcome = await phone.activate(await seedActivationCode(installerId));
  if (!phone.getState().hasPulled) {
    await phone.dispose();
    throw new Error(`No first pull after activation outcome "${outcome}"`, {
      cause: phone.errors[0],
    });
  }
  return phone;
}
