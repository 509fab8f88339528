import {
  deviceCredentialsSchema,
  type DeviceCredentials,
  type DeviceProfile,
} from '@glazeday/domain/api/device';
import { z } from 'zod';
import { DatabaseKeyError } from '../platform/ports';
import type { EngineDependencies } from '../sync/dependencies';
import { openLocalStore, type LocalStore } from './local-store';

const SECRET_BYTE_COUNT = 32;

export const SECRET_KEYS = {
  activationSecret: 'glazeday.activationSecret',
  credentials: 'glazeday.credentials',
  databaseKey: 'glazeday.databaseKey',
  lockMarker: 'glazeday.locked',
} as const;

const LOCK_MARKER_FILE_NAME = SECRET_KEYS.lockMarker;

export interface Activation {
  credentials: DeviceCredentials;
  store: LocalStore;
}

/**
 * Creates, opens and wipes everything that one activation stores. Each activation has a new
 * database and key, so a queue can never be sent with another activation's credentials.
 */
export function createDeviceStorage({
  secretStore,
  databaseFile,
  fileStore,
  crypto,
}: EngineDependencies) {
  async function createSecret(key: string): Promise<string> {
    const secret = z.util.uint8ArrayToHex(crypto.getRandomBytes(SECRET_BYTE_COUNT));
    await secretStore.set(key, secret);
    return secret;
  }

  /** Attempts every removal even if one fails. The store must be closed. */
  async function wipeData(): Promise<void> {
    const results = await Promise.allSettled([
      secretStore.remove(SECRET_KEYS.databaseKey),
      secretStore.remove(SECRET_KEYS.credentials),
      databaseFile.remove(),
      fileStore.removeAll(),
    ]);
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) throw new Error('The wipe is incomplete', { cause: failure.reason });
  }

  /** Moves the lock marker to a file after the wipe, because the iOS keychain outlives an uninstall. */
  async function finishLock(): Promise<void> {
    await wipeData();
    await fileStore.writeBytes(LOCK_MARKER_FILE_NAME, Uint8Array.of(1));
    await secretStore.remove(SECRET_KEYS.lockMarker);
  }

  async function wipeLockedDevice(): Promise<void> {
    await finishLock();
    await secretStore.remove(SECRET_KEYS.activationSecret);
  }

  /** Resolves to null if a part is missing, as after a reinstall or a restored backup. */
  async function openActivation(): Promise<Activation | null> {
    const credentialsJson = await secretStore.get(SECRET_KEYS.credentials);
    const hexKey = await secretStore.get(SECRET_KEYS.databaseKey);
    if (!credentialsJson || !hexKey || !(await databaseFile.exists())) return null;

    const credentials = deviceCredentialsSchema.parse(JSON.parse(credentialsJson));
    try {
      return { credentials, store: await openLocalStore(databaseFile, hexKey) };
    } catch (error) {
      if (error instanceof DatabaseKeyError) return null;
      throw error;
    }
  }

  return {
    /** Rejects, and deletes nothing, if the keystore or the database cannot be read. */
    async restoreActivation(): Promise<Activation | 'locked' | 'not_activated'> {
      // Keeps the secret of a new activation whose response was lost.
      if (await secretStore.get(SECRET_KEYS.lockMarker)) await finishLock();
      if (await fileStore.readBytes(LOCK_MARKER_FILE_NAME)) return 'locked';
      const activation = await openActivation();
      if (activation) return activation;
      await wipeData();
      return 'not_activated';
    },

    async getActivationSecret(): Promise<string> {
      const storedSecret = await secretStore.get(SECRET_KEYS.activationSecret);
      return storedSecret ?? createSecret(SECRET_KEYS.activationSecret);
    },

    /** Storing the credentials commits the activation. Until then the same code can be used again. */
    async createActivation(
      credentials: DeviceCredentials,
      profile: DeviceProfile,
    ): Promise<Activation> {
      await wipeData();
      await secretStore.remove(SECRET_KEYS.lockMarker);
      const store = await openLocalStore(databaseFile, await createSecret(SECRET_KEYS.databaseKey));
      try {
        await store.update((draft) => {
          draft.properties.profile = profile;
        });
        await secretStore.set(SECRET_KEYS.credentials, JSON.stringify(credentials));
        await secretStore.remove(SECRET_KEYS.activationSecret);
        return { credentials, store };
      } catch (error) {
        await store.close();
        throw error;
      }
    },

    /** The marker makes the next start finish an interrupted wipe. */
    storeLockMarker: () => secretStore.set(SECRET_KEYS.lockMarker, 'true'),
    wipeLockedDevice,
  };
}
