import { readdir } from 'node:fs/promises';
import { MEDIA_DIRECTORY, readCollection, readDocument } from '../support/emulators';
import { computeSha256 } from '../support/images';
import {
  addPhotos,
  createJpegFiles,
  goBack,
  openPhotos,
  openSignature,
  readStoredFile,
  signAcceptance,
} from './support/evidence';
import { expect, setPhoneNetwork, test } from './support/fixtures';
import { openConsole } from './support/office';
import {
  expectSynced,
  getButton,
  getStatusPanel,
  getVisibleText,
  startOnJob,
} from './support/phone';

const UPLOAD_TIMEOUT_MS = 180_000;

/** Reads a file from the browser's stand-in for the private directory. */
function readPhoneFile(phone, fileName) {
  return phone.evaluate(async (key) => {
    const getResult = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await getResult(indexedDB.open('glazeday-files'));
    const blob = await getResult(database.transaction('files').objectStore('files').get(key));
    return new Uint8Array(await blob.arrayBuffer());
  }, fileName);
}

/** Resolves when the server has stored upload number `uploadNumber`, whose reply is withheld. */
function interruptUpload(phone, uploadNumber) {
  let uploadCount = 0;
  return new Promise((resolve) => {
    phone.route('**/media/*', async (route) => {
      const isUpload = route.request().method() === 'PUT';
      if (isUpload && ++uploadCount === uploadNumber) resolve(await route.fetch());
      else await route.continue();
    });
  });
}

test('check 7: Completed names the missing photo and signature and queues nothing', async ({
  phone,
}) => {
  await startOnJob(phone, { status: 'on_site' });

  await getButton(phone, 'Completed').click();

  await expect(phone.getByRole('dialog')).toContainText(
    'Still needed: an installation photo and the customer’s signature',
  );
  await getButton(phone, 'Close').click();
  await goBack(phone);
  await expectSynced(phone);
  expect(await readCollection('feedback')).toEqual([]);
});

test('a job completed offline with 40 photos and a signature survives a reload during the upload', async ({
  phone,
  office,
}) => {
  test.slow();
  const job = await startOnJob(phone, { status: 'on_site' });
  await setPhoneNetwork('offline');
  await openPhotos(phone);
  await addPhotos(phone, await createJpegFiles(40));
  await expect(getVisibleText(phone, 'This job has the maximum of 40 photos.')).toBeVisible();
  await goBack(phone);
  await openSignature(phone);
  await signAcceptance(phone);
  await getButton(phone, 'Completed').click();
  await goBack(phone);
  await expect(getStatusPanel(phone)).toContainText('Offline · 42 pending');

  const interruption = interruptUpload(phone, 20);
  await setPhoneNetwork('online');
  await expect(await interruption).toBeOK();
  await phone.reload();

  await expect
    .poll(() => readDocument('jobs', job.id), { timeout: UPLOAD_TIMEOUT_MS })
    .toMatchObject({ status: 'completed' });
  const photos = await readCollection('photos');
  const signatures = await readCollection('signatures');
  expect(photos).toHaveLength(40);
  expect(signatures).toHaveLength(1);
  expect(await readdir(MEDIA_DIRECTORY)).toHaveLength(41);
  for (const record of [...photos, ...signatures]) {
    const fileName = `${record.id}.${photos.includes(record) ? 'jpg' : 'png'}`;
    expect(computeSha256(await readStoredFile(record))).toBe(
      computeSha256(await readPhoneFile(phone, fileName)),
    );
  }

  await openConsole(office, `/jobs/${job.id}`);
  await expect(office.getByRole('button', { name: /^Installation/ }).locator('img')).toHaveCount(
    40,
  );
  await expect(office.getByAltText('Signature of Petra Vogel')).toBeVisible();
});
