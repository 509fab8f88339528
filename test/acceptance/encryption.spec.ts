import { cp, readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import Database from 'better-sqlite3-multiple-ciphers';
import { SECRET_KEYS } from '../../phone/src/storage/device-storage';
import { createActivatedPhone } from '../support/phone-harness';
import { openEncryptedDatabase } from '../support/phone-ports';
import { seedCompany, seedInstaller, seedJob } from '../support/seed';
import { expect, test } from './support/fixtures';

const JOBS_QUERY = 'SELECT json FROM jobs';

// SQLite has no cipher in a browser, so this check runs the app's storage code in Node.js.
test('check 11: a copy of the database opens only with its key and holds no readable job text', async () => {
  await seedCompany();
  const installer = await seedInstaller();
  const job = await seedJob({ installerId: installer.id, notes: 'Key safe code 4711' });
  const phone = await createActivatedPhone(installer.id);
  const hexKey = await phone.ports.secretStore.get(SECRET_KEYS.databaseKey);

  // The app is still running, so the copy includes the write-ahead log.
  const copyDirectory = test.info().outputPath('copy');
  const databaseName = path.basename(phone.databasePath);
  const fileNames = (await readdir(phone.directory)).filter((name) =>
    name.startsWith(databaseName),
  );
  for (const name of fileNames) {
    await cp(path.join(phone.directory, name), path.join(copyDirectory, name));
  }
  await phone.dispose();

  const secretTexts = [job.id, job.street, job.contactName, job.notes, installer.displayName];
  expect(fileNames).toContain(`${databaseName}-wal`);
  for (const name of fileNames) {
    const bytes = await readFile(path.join(copyDirectory, name));
    expect(secretTexts.filter((text) => bytes.includes(text))).toEqual([]);
  }

  const copyPath = path.join(copyDirectory, databaseName);
  const keyedDatabase = openEncryptedDatabase(copyPath, hexKey);
  expect(keyedDatabase.prepare(JOBS_QUERY).pluck().get()).toContain(job.street);
  keyedDatabase.close();

  const unkeyedDatabase = new Database(copyPath);
  expect(() => unkeyedDatabase.prepare(JOBS_QUERY)).toThrow('file is not a database');
  unkeyedDatabase.close();
  expect(() => openEncryptedDatabase(copyPath, '00'.repeat(32))).toThrow('file is not a database');
});
