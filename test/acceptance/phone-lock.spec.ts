import { seedActivationCode } from '../support/seed';
import { expect, test } from './support/fixtures';
import { lockPhone } from './support/office-commands';
import {
  getButton,
  getJobCard,
  moveToBackground,
  openJob,
  startOnToday,
  submitActivationCode,
} from './support/phone';

function getLockedHeading(phone) {
  return phone.getByRole('heading', { name: 'This phone is locked' });
}

/** Returns the content of every file in which the browser's SQLite keeps a database. */
function readDatabaseFiles(phone) {
  return phone.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const directory = await root.getDirectoryHandle('expo-sqlite');
    const handles = await Array.fromAsync(directory.values());
    const contents = await Promise.all(
      handles.map(async (handle) => (await handle.getFile()).text()),
    );
    return contents.join('');
  });
}

/** Returns the names of the secrets and private files. */
async function listStoredKeys(phone) {
  const { origins } = await phone.context().storageState({ indexedDB: true });
  return origins
    .flatMap((origin) => origin.indexedDB)
    .filter((database) => database.name.startsWith('glazeday-'))
    .flatMap((database) => database.stores)
    .flatMap((store) => store.records.map((record) => record.key));
}

async function expectLockedAndWiped(phone, job) {
  await expect(getLockedHeading(phone)).toBeVisible();
  await expect(phone.getByText(job.street)).toHaveCount(0);
  expect(await readDatabaseFiles(phone)).not.toContain(job.street);
  expect(await listStoredKeys(phone)).toEqual(['glazeday.locked']);
}

test('check 9: a locked phone shows Locked and wipes its data on the next sync', async ({
  phone,
}) => {
  // Push messages arrive through this stream.
  await phone.route('**/api/events', (route) => route.abort());
  const { jobs } = await startOnToday(phone);
  // The read fails if the app writes to the file at the same moment.
  await expect(async () => {
    expect(await readDatabaseFiles(phone)).toContain(jobs[0].street);
  }).toPass();

  await lockPhone();
  await phone.reload();

  await expectLockedAndWiped(phone, jobs[0]);
});

test('check 9: a locked phone shows Locked and wipes its data on a push', async ({ phone }) => {
  const { jobs } = await startOnToday(phone);
  await openJob(phone, jobs[0]);
  await moveToBackground(phone);

  await lockPhone();

  await expectLockedAndWiped(phone, jobs[0]);
});

test('a locked phone can be activated again with a new code', async ({ phone }) => {
  const { installer, jobs } = await startOnToday(phone);
  await lockPhone();

  await getButton(phone, 'Activate again').click();
  await submitActivationCode(phone, await seedActivationCode(installer.id));

  await expect(getJobCard(phone, jobs[0])).toBeVisible();
});
