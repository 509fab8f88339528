/* eslint-disable @typescript-eslint/require-await -- `async` turns expo-file-system's synchronous errors into rejections. */
import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { DATA_DIRECTORY_NAME } from './data-directory';
import { DatabaseKeyError, type DatabaseFile } from './ports';
import { createSqlConnection } from './sql-connection';

const DATABASE_NAME = 'glazeday.db';
// The main file is last, so that an interrupted removal never leaves a side file without it.
const FILE_SUFFIXES = ['-wal', '-shm', '-journal', ''];

function getDirectory(): Directory {
  return new Directory(Paths.document, DATA_DIRECTORY_NAME);
}

/** Plain SQLite ignores `PRAGMA key` without an error and would store readable text. */
async function requireSqlCipher(database: SQLiteDatabase): Promise<void> {
  const row = await database.getFirstAsync<{ cipher_version: string }>('PRAGMA cipher_version');
  if (!row?.cipher_version) {
    throw new Error('This build lacks SQLCipher. Set useSQLCipher in the expo-sqlite plugin.');
  }
}

async function applyKey(database: SQLiteDatabase, hexKey: string): Promise<void> {
  await database.execAsync(`PRAGMA key = "x'${hexKey}'"`);
  try {
    // SQLCipher verifies the key on the first read.
    await database.execAsync('SELECT count(*) FROM sqlite_master');
  } catch (error) {
    // expo-sqlite exposes SQLITE_NOTADB only through its message.
    if (error instanceof Error && error.message.includes('file is not a database')) {
      throw new DatabaseKeyError(`hexKey does not decrypt ${DATABASE_NAME}.`);
    }
    throw error;
  }
}

export const databaseFile: DatabaseFile = {
  exists: async () => new File(getDirectory(), DATABASE_NAME).exists,

  async open(hexKey) {
    // A cached connection would keep the key of its first user.
    const options = { useNewConnection: true };
    const database = await openDatabaseAsync(DATABASE_NAME, options, getDirectory().uri);
    try {
      await requireSqlCipher(database);
      await applyKey(database, hexKey);
    } catch (error) {
      await database.closeAsync();
      throw error;
    }
    return createSqlConnection(database);
  },

  async remove() {
    for (const suffix of FILE_SUFFIXES) {
      const file = new File(getDirectory(), DATABASE_NAME + suffix);
      if (file.exists) file.delete();
    }
  },
};
