import {
  copyFileSync,
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import Database from 'better-sqlite3-multiple-ciphers';
import {
  DatabaseKeyError,
  type DatabaseFile,
  type PrivateFileStore,
  type SecretStore,
} from '../../phone/src/platform/ports';

// Every operation is synchronous, so a simulated kill always falls between two operations.

/** Opens a file in the SQLCipher 4 format, which expo-sqlite writes on a phone. */
export function openEncryptedDatabase(databasePath: string, hexKey: string) {
  const database = new Database(databasePath);
  try {
    database.pragma("cipher = 'sqlcipher'");
    database.pragma('legacy = 4');
    database.pragma(`key = "x'${hexKey}'"`);
    database.prepare('SELECT count(*) FROM sqlite_master').get();
    return database;
  } catch (error) {
    database.close();
    throw error.code === 'SQLITE_NOTADB' ? new DatabaseKeyError(error.message) : error;
  }
}

export function createDatabaseFile(databasePath: string) {
  let openDatabase: Database.Database | undefined;

  const databaseFile: DatabaseFile = {
    exists: async () => existsSync(databasePath),
    async open(hexKey) {
      const database = openEncryptedDatabase(databasePath, hexKey);
      openDatabase = database;
      return {
        execute: async (sql) => void database.exec(sql),
        run: async (sql, parameters) => void database.prepare(sql).run(parameters),
        query: async (sql, parameters) => database.prepare(sql).all(parameters),
        close: async () => void database.close(),
      };
    },
    async remove() {
      for (const suffix of ['', '-wal', '-shm', '-journal']) {
        rmSync(databasePath + suffix, { force: true });
      }
    },
  };
  return { ...databaseFile, getOpenDatabase: () => openDatabase };
}

export function createSecretStore(directory: string) {
  mkdirSync(directory, { recursive: true });
  const getPath = (key: string) => path.join(directory, key);

  const secretStore: SecretStore = {
    get: async (key) => (existsSync(getPath(key)) ? readFileSync(getPath(key), 'utf8') : null),
    set: async (key, value) => writeFileSync(getPath(key), value),
    remove: async (key) => rmSync(getPath(key), { force: true }),
  };
  return { ...secretStore, listKeys: () => readdirSync(directory) };
}

export function createFileStore(directory: string): PrivateFileStore {
  mkdirSync(directory, { recursive: true });
  const getPath = (fileName: string) => path.join(directory, fileName);
  const exists = (fileName: string) => existsSync(getPath(fileName));

  return {
    importFile: async (sourceUri, fileName) =>
      copyFileSync(fileURLToPath(sourceUri), getPath(fileName)),
    readBytes: async (fileName) => (exists(fileName) ? readFileSync(getPath(fileName)) : null),
    writeBytes: async (fileName, bytes) => writeFileSync(getPath(fileName), bytes),
    getUri: async (fileName) => (exists(fileName) ? pathToFileURL(getPath(fileName)).href : null),
    listFileNames: async () => readdirSync(directory),
    remove: async (fileName) => rmSync(getPath(fileName), { force: true }),
    async removeAll() {
      for (const fileName of readdirSync(directory)) rmSync(getPath(fileName));
    },
  };
}
