import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import Database from 'better-sqlite3-multiple-ciphers';
import { File } from 'expo-file-system';

export const getCipherVersion = jest.fn(() => ({ cipher_version: '4.7.0 community' }));
export const openConnections = new Set();

let diskDirectory;

export function removeDiskFiles() {
  if (diskDirectory) rmSync(diskDirectory, { recursive: true, force: true });
  diskDirectory = undefined;
}

/** Opens a real SQLCipher 4 file on disk, for which an empty file stands in Expo's mock file system. */
export async function openDatabaseAsync(name, _options, directoryUri) {
  const placeholder = new File(directoryUri, name);
  if (!placeholder.exists) {
    placeholder.create({ intermediates: true });
    removeDiskFiles();
  }
  diskDirectory ??= mkdtempSync(path.join(tmpdir(), 'glazeday-sqlite-'));

  const database = new Database(path.join(diskDirectory, name), { timeout: 0 });
  database.exec("PRAGMA cipher = 'sqlcipher'; PRAGMA legacy = 4");
  openConnections.add(database);

  return {
    async execAsync(sql) {
      try {
        database.exec(sql);
      } catch (error) {
        // The format of expo-sqlite's errors, which have no SQLite result code.
        throw new Error(
          `Calling the 'execAsync' function has failed\n→ Caused by: ${error.message}`,
        );
      }
    },
    runAsync: async (sql, parameters) => database.prepare(sql).run(...parameters),
    getAllAsync: async (sql, parameters) => database.prepare(sql).all(...parameters),
    getFirstAsync: async (sql) =>
      sql === 'PRAGMA cipher_version' ? getCipherVersion() : database.prepare(sql).get(),
    async closeAsync() {
      database.close();
      openConnections.delete(database);
    },
  };
}
