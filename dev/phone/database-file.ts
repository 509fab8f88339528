import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { DatabaseFile } from '../../phone/src/platform/ports';
import { createSqlConnection } from '../../phone/src/platform/sql-connection';

const DATABASE_NAME = 'glazeday.db';

/** expo-sqlite's browser build has no cipher and cannot list files, so a flag marks the file. */
export const databaseFile: DatabaseFile = {
  exists: () => Promise.resolve(localStorage.getItem(DATABASE_NAME) !== null),

  async open() {
    const database = await openDatabaseAsync(DATABASE_NAME);
    localStorage.setItem(DATABASE_NAME, 'created');
    return createSqlConnection(database);
  },

  async remove() {
    await deleteDatabaseAsync(DATABASE_NAME);
    localStorage.removeItem(DATABASE_NAME);
  },
};
