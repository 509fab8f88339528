import type { PushMessage } from '@glazeday/domain/api/device';

export type Unsubscribe = () => void;

export interface SecretStore {
  /** Resolves to null only if `key` has no value. Rejects if the keystore cannot be read. */
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export type SqlValue = string | number | null;

/** One SQLite connection. The caller serialises transactions on it. */
export interface SqlConnection {
  /** Runs one or more statements without parameters. */
  execute(sql: string): Promise<void>;
  run(sql: string, parameters: SqlValue[]): Promise<void>;
  query<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

/** The database file exists, but the key does not decrypt it. */
export class DatabaseKeyError extends Error {}

export interface DatabaseFile {
  exists(): Promise<boolean>;
  /** Creates the file if needed. `hexKey` is a raw 256-bit key. May throw `DatabaseKeyError`. */
  open(hexKey: string): Promise<SqlConnection>;
  /** Deletes the file and its -wal, -shm and -journal files. The connection must be closed. */
  remove(): Promise<void>;
}

/** A flat private directory. Only `fileName` is stored, because iOS moves the directory on update. */
export interface PrivateFileStore {
  /** Copies the file at `sourceUri`. A failed copy leaves no partial file. */
  importFile(sourceUri: string, fileName: string): Promise<void>;
  /** Resolves to null if the file does not exist. */
  readBytes(fileName: string): Promise<Uint8Array<ArrayBuffer> | null>;
  writeBytes(fileName: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Resolves to a URI that an image view can load, or null if the file does not exist. */
  getUri(fileName: string): Promise<string | null>;
  listFileNames(): Promise<string[]>;
  /** Succeeds if the file does not exist. */
  remove(fileName: string): Promise<void>;
  /** Deletes every private file and the picker, manipulator and image caches. */
  removeAll(): Promise<void>;
}

/** The cache files that the image picker and the image manipulator create. */
export interface TemporaryFileStore {
  readBytes(uri: string): Promise<Uint8Array>;
  /** Succeeds if the file does not exist. */
  remove(uri: string): void;
}

/** The company supplies the implementation. */
export interface PushChannel {
  register(): Promise<string>;
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
}

/** Carries JSON text to and from the watch. */
export interface WatchLink {
  /** Replaces the latest snapshot, which the system delivers when the watch is reachable. */
  publishSnapshot(json: string): void;
  /** The value that `handler` resolves to is the reply. */
  onRequest(handler: (json: unknown) => Promise<string>): Unsubscribe;
}
