import sharp from 'sharp';
import { buildPhoto } from '../support/builders';
import { createJpeg } from '../support/images';
import { seedDocument } from '../support/seed';
import {
  addPhotos,
  chooseFiles,
  createJpegFiles,
  getPhotoTiles,
  openPhotos,
  readStoredFile,
  toJpegFile,
  waitForRecords,
} from './support/evidence';
import { expect, expectNoAccessibilityViolations, setPhoneNetwork, test } from './support/fixtures';
import {
  activatePhone,
  expectTextToFit,
  getButton,
  getVisibleText,
  openJob,
  seedInstallerDay,
  startOnJob,
} from './support/phone';

const EXIF_ROTATE_90_CLOCKWISE = 6;

async function startOnPhotos(phone) {
  await startOnJob(phone, { status: 'on_site' });
  await openPhotos(phone);
}

/** Calls `inspectScreen` on the empty grid, the review, the filled grid and the viewer. */
async function visitPhotoScreens(phone, inspectScreen) {
  await startOnPhotos(phone);
  await expect(getButton(phone, /Take photo|Aufnehmen/)).toBeEnabled();
  await inspectScreen(phone);

  await chooseFiles(phone, [...(await createJpegFiles(2)), toJpegFile(Buffer.from('text'))]);
  const saveButton = getButton(phone, /Save 2 photos|2 Fotos speichern/);
  await expect(saveButton).toBeEnabled();
  await inspectScreen(phone);

  await saveButton.click();
  await expect(getPhotoTiles(phone)).toHaveCount(2);
  await expect(getButton(phone, /Take photo|Aufnehmen/)).toBeEnabled();
  await inspectScreen(phone);

  await getButton(phone, /^(Photo|Foto) 1:/).click();
  await getButton(phone, /Next photo|Nächstes Foto/).click();
  await expect(getVisibleText(phone, /^2 (of|von) 2$/)).toBeVisible();
  await inspectScreen(phone);
}

test('a rotated photo with a GPS position is stored upright, at 2048 px and without metadata', async ({
  phone,
}) => {
  const cameraPhoto = await sharp(await createJpeg(2560, 640))
    .withMetadata({ orientation: EXIF_ROTATE_90_CLOCKWISE })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 3/1 0/1' } })
    .toBuffer();
  await startOnPhotos(phone);

  await addPhotos(phone, [toJpegFile(cameraPhoto)], 'Damage');

  await expect(getButton(phone, 'Photo 1: Damage, Sent')).toBeVisible();
  const [photo] = await waitForRecords('photos', 1);
  const metadata = await sharp(await readStoredFile(photo)).metadata();
  expect(metadata).toMatchObject({ format: 'jpeg', width: 512, height: 2048 });
  expect(metadata.exif).toBeUndefined();
});

test('the grid shows a thumbnail and the viewer the full photo', async ({ phone }) => {
  await startOnPhotos(phone);

  await addPhotos(phone, [toJpegFile(await createJpeg(800, 600))]);

  await expect(getPhotoTiles(phone).locator('img')).toHaveJSProperty('naturalWidth', 400);
  await getPhotoTiles(phone).click();
  await expect(phone.getByRole('dialog').locator('img')).toHaveJSProperty('naturalWidth', 800);
});

test('bad files are refused by name, and the good one among them is kept', async ({ phone }) => {
  const jpeg = await createJpeg();
  const hugeSvg = '<svg xmlns="http://www.w3.org/2000/svg" width="9000" height="6000"/>';
  await startOnPhotos(phone);

  await chooseFiles(phone, [
    toJpegFile(Buffer.from('Not an image'), 'notes.jpg'),
    toJpegFile(jpeg.subarray(0, -500), 'cut.jpg'),
    { name: 'huge.svg', mimeType: 'image/svg+xml', buffer: Buffer.from(hugeSvg) },
    toJpegFile(jpeg, 'good.jpg'),
  ]);

  await expect(phone.getByRole('alert')).toHaveText([
    /not a readable image.*notes\.jpg/,
    /incomplete.*cut\.jpg/,
    /more than 50 megapixels.*huge\.svg/,
  ]);
  await expect(getButton(phone, 'Save photo')).toBeEnabled();
});

test('a damage photo cannot take the last slot of a job without an installation photo', async ({
  phone,
}) => {
  const { installer, jobs } = await seedInstallerDay();
  await Promise.all(
    Array.from({ length: 39 }, () =>
      seedDocument('photos', buildPhoto(jobs[0], { category: 'damage' })),
    ),
  );
  await activatePhone(phone, installer.id);
  await setPhoneNetwork('offline');
  await openJob(phone, jobs[0]);
  await openPhotos(phone);

  await chooseFiles(phone, await createJpegFiles(1), 'Take photo');
  await phone.getByRole('radio', { name: 'Damage' }).click();

  await expect(phone.getByRole('alert')).toContainText('kept for an installation photo');
  await expect(getButton(phone, 'Save photo')).toBeDisabled();
});

test('accessibility: the photo grid, review and viewer', async ({ phone }) => {
  await visitPhotoScreens(phone, expectNoAccessibilityViolations);
});

test.describe('in German', () => {
  test.use({ locale: 'de-DE' });

  test('the photo screens fit a width of 320 px, with large text too', async ({ phone }) => {
    await phone.setViewportSize({ width: 320, height: 568 });
    await visitPhotoScreens(phone, expectTextToFit);
  });
});
