import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { openLocalStore } from '../../phone/src/storage/local-store';
import { applyMigrations } from '../../phone/src/storage/migrations';
import { createDatabaseFile } from '../support/phone-ports';

const HEX_KEY = '0f'.repeat(32);
const FILE_ROW = { recordId: 'record', storedAt: 1 };
const FIRST_MIGRATION = "CREATE TABLE items (name TEXT); INSERT INTO items VALUES ('kept');";
const SECOND_MIGRATION = 'ALTER TABLE items ADD COLUMN size INTEGER DEFAULT 7;';

async function setUpDatabaseFile() {
  const directory = await mkdtemp(path.join(tmpdir(), 'glazeday-store-'));
  const databaseFile = createDatabaseFile(path.join(directory, 'store.db'));
  onTestFinished(() => {
    databaseFile.getOpenDatabase()?.close();
    return rm(directory, { recursive: true });
  });
  return databaseFile;
}

async function setUpConnection(migrations: string[]) {
  const connection = await (await setUpDatabaseFile()).open(HEX_KEY);
  await applyMigrations(connection, migrations);
  return connection;
}

test('writes and deletions are there after the store is opened again', async () => {
  const databaseFile = await setUpDatabaseFile();
  const store = await openLocalStore(databaseFile, HEX_KEY);
  await store.update((draft) => draft.files.set('a.jpg', FILE_ROW).set('b.jpg', FILE_ROW));
  await store.update((draft) => {
    draft.files.delete('a.jpg');
    draft.properties.knownRevision = 'revision';
  });
  await store.close();

  const { files, properties } = (await openLocalStore(databaseFile, HEX_KEY)).getData();

  expect(files).toEqual(new Map([['b.jpg', FILE_ROW]]));
  expect(properties.knownRevision).toBe('revision');
});

test('each of several concurrent updates sees the result of the previous one', async () => {
  const store = await openLocalStore(await setUpDatabaseFile(), HEX_KEY);
  const incrementOffset = () => store.update((draft) => (draft.properties.clockOffsetMs += 1));

  await Promise.all([incrementOffset(), incrementOffset(), incrementOffset()]);

  expect(store.getData().properties.clockOffsetMs).toBe(3);
});

test('a commit that fails in its second table changes neither the file nor the memory', async () => {
  const databaseFile = await setUpDatabaseFile();
  const store = await openLocalStore(databaseFile, HEX_KEY);
  const database = databaseFile.getOpenDatabase();
  database.pragma('max_page_count = 1');

  const update = store.update((draft) => {
    draft.files.set('a.jpg', FILE_ROW);
    draft.properties.knownRevision = 'x'.repeat(100_000);
  });

  await expect(update).rejects.toThrow('database or disk is full');
  expect(store.getData().files.size).toBe(0);
  expect(database.prepare('SELECT * FROM files').all()).toEqual([]);
});

test('a closed store refuses updates', async () => {
  const store = await openLocalStore(await setUpDatabaseFile(), HEX_KEY);
  await store.close();

  await expect(store.update((draft) => draft.files.set('a.jpg', FILE_ROW))).rejects.toThrow(
    'closed',
  );
});

test('an upgrade applies only the new migrations and keeps the rows', async () => {
  const connection = await setUpConnection([FIRST_MIGRATION]);

  await applyMigrations(connection, [FIRST_MIGRATION, SECOND_MIGRATION]);

  expect(await connection.query('SELECT * FROM items', [])).toEqual([{ name: 'kept', size: 7 }]);
  expect(await connection.query('PRAGMA user_version', [])).toEqual([{ user_version: 2 }]);
});

test('a migration that fails leaves the previous version intact', async () => {
  const connection = await setUpConnection([FIRST_MIGRATION]);

  const upgrade = applyMigrations(connection, [FIRST_MIGRATION, 'DELETE FROM items; INVALID;']);

  await expect(upgrade).rejects.toThrow('syntax error');
  expect(await connection.query('SELECT * FROM items', [])).toEqual([{ name: 'kept' }]);
  expect(await connection.query('PRAGMA user_version', [])).toEqual([{ user_version: 1 }]);
});
