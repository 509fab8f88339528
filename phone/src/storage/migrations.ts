import type { SqlConnection } from '../platform/ports';
import { runTransaction } from './transaction';

/** The entry at index N upgrades `user_version` from N to N + 1. Released entries never change. */
export const MIGRATIONS: readonly string[] = [
  `CREATE TABLE jobs (id TEXT PRIMARY KEY, json TEXT NOT NULL);
   CREATE TABLE records (id TEXT PRIMARY KEY, json TEXT NOT NULL);
   CREATE TABLE notices (id TEXT PRIMARY KEY, json TEXT NOT NULL);
   CREATE TABLE files (id TEXT PRIMARY KEY, json TEXT NOT NULL);
   CREATE TABLE properties (id TEXT PRIMARY KEY, json TEXT NOT NULL);`,
];

/** Throws without changing the database if a newer version of the app wrote it. */
export async function applyMigrations(
  connection: SqlConnection,
  migrations: readonly string[],
): Promise<void> {
  const [row] = await connection.query<{ user_version: number }>('PRAGMA user_version', []);
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new Error(
      `The store has version ${storedVersion}, but this app supports up to ${migrations.length}`,
    );
  }

  for (const [index, sql] of migrations.entries()) {
    if (index < storedVersion) continue;
    await runTransaction(connection, async () => {
      await connection.execute(sql);
      await connection.execute(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
