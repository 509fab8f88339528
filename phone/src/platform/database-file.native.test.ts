import { Directory, File, Paths } from 'expo-file-system';
import { getCipherVersion, openConnections } from '../../../test/native/sqlite-stand-in';
import { DATA_DIRECTORY_NAME } from './data-directory';
import { databaseFile } from './database-file';
import { DatabaseKeyError } from './ports';

const KEY = 'a1'.repeat(32);
const OTHER_KEY = 'b2'.repeat(32);

async function createDatabase() {
  const connection = await databaseFile.open(KEY);
  await connection.execute('CREATE TABLE jobs (street TEXT)');
  await connection.run('INSERT INTO jobs VALUES (?)', ['Lindenallee 12']);
  await connection.close();
}

test('the same key reads the rows again', async () => {
  await createDatabase();

  const connection = await databaseFile.open(KEY);
  const rows = await connection.query('SELECT street FROM jobs', []);
  await connection.close();

  expect(rows).toEqual([{ street: 'Lindenallee 12' }]);
});

test('another key fails with DatabaseKeyError and leaves no connection open', async () => {
  await createDatabase();

  await expect(databaseFile.open(OTHER_KEY)).rejects.toBeInstanceOf(DatabaseKeyError);
  expect(openConnections.size).toBe(0);
});

test('a busy database is not mistaken for a wrong key', async () => {
  await createDatabase();
  const writer = await databaseFile.open(KEY);
  await writer.execute('BEGIN EXCLUSIVE');

  const error = await databaseFile.open(KEY).catch((cause) => cause);
  await writer.close();

  expect(error.message).toContain('database is locked');
  expect(error).not.toBeInstanceOf(DatabaseKeyError);
});

test('a build without SQLCipher gets no connection', async () => {
  getCipherVersion.mockReturnValueOnce(null);

  await expect(databaseFile.open(KEY)).rejects.toThrow('lacks SQLCipher');
  expect(openConnections.size).toBe(0);
});

test('removing the database deletes its side files too', async () => {
  await createDatabase();
  const directory = new Directory(Paths.document, DATA_DIRECTORY_NAME);
  for (const suffix of ['-wal', '-shm', '-journal'])
    new File(directory, `glazeday.db${suffix}`).create();

  await databaseFile.remove();

  expect(directory.list()).toEqual([]);
  expect(await databaseFile.exists()).toBe(false);
});
