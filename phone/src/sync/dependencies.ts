import type { Backend } from '../backend/backend';
import type { DatabaseFile, PrivateFileStore, PushChannel, SecretStore } from '../platform/ports';

export interface CryptoProvider {
  randomUUID(): string;
  getRandomBytes(byteCount: number): Uint8Array;
  digestSha256(bytes: Uint8Array<ArrayBuffer>): Promise<ArrayBuffer>;
}

export type CancelTimer = () => void;

export interface Clock {
  /** The device's wall clock in epoch milliseconds. It may be wrong and may jump. */
  now(): number;
  setTimer(callback: () => void, delayMs: number): CancelTimer;
}

export interface Timeouts {
  requestMs: number;
  /** For the upload or download of one file. */
  transferMs: number;
}

export interface EngineDependencies {
  secretStore: SecretStore;
  databaseFile: DatabaseFile;
  fileStore: PrivateFileStore;
  backend: Backend;
  crypto: CryptoProvider;
  /** Receives unexpected errors from background work. Network failures are not reported. */
  reportError: (error: unknown) => void;
  pushChannel?: PushChannel;
  clock?: Clock;
  timeouts?: Timeouts;
}

export type ResolvedDependencies = EngineDependencies & { clock: Clock; timeouts: Timeouts };

const SYSTEM_CLOCK: Clock = {
  now: () => Date.now(),
  setTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

const DEFAULT_TIMEOUTS: Timeouts = { requestMs: 15_000, transferMs: 180_000 };

export function resolveDependencies(dependencies: EngineDependencies): ResolvedDependencies {
  const { clock = SYSTEM_CLOCK, timeouts = DEFAULT_TIMEOUTS } = dependencies;
  return { ...dependencies, clock, timeouts };
}
