import { expect, type Page } from '@playwright/test';
import { createLocalMediaStore } from '../../../dev/functions/local-media-store';
import { MEDIA_DIRECTORY, readCollection } from '../../support/emulators';
import { createJpeg } from '../../support/images';
import { getButton } from './phone';

export function toJpegFile(buffer: Buffer, name = 'photo.jpg') {
  return { name, mimeType: 'image/jpeg', buffer };
}

/** Small enough that the browser does not resize them, which it does slowly in JavaScript. */
export function createJpegFiles(count: number) {
  return Promise.all(
    Array.from({ length: count }, async () => toJpegFile(await createJpeg(400, 300))),
  );
}

export async function openPhotos(phone: Page) {
  await getButton(phone, /^(Photos|Fotos)/).click();
}

export async function openSignature(phone: Page) {
  await getButton(phone, /^(Signature|Unterschrift)/).click();
}

export async function goBack(phone: Page) {
  await getButton(phone, /^(Back|Zurück)$/).click();
}

/** In a browser, the camera and the library both open a file chooser. */
export async function chooseFiles(
  phone: Page,
  files,
  buttonName: string | RegExp = /From library|Aus Galerie/,
) {
  const [fileChooser] = await Promise.all([
    phone.waitForEvent('filechooser'),
    getButton(phone, buttonName).click(),
  ]);
  await fileChooser.setFiles(files);
}

export function getPhotoTiles(phone: Page) {
  return getButton(phone, /^(Photo|Foto) \d+:/);
}

/** Starts and ends on the Photos screen. */
export async function addPhotos(phone: Page, files, categoryLabel = 'Installation') {
  await chooseFiles(phone, files);
  await phone.getByRole('radio', { name: categoryLabel }).click();
  await getButton(phone, /^Save|speichern$/).click();
  await expect(getPhotoTiles(phone).first()).toBeVisible();
}

export function getSignaturePad(phone: Page) {
  return phone.getByRole('img', { name: /Signature pad|Unterschriftsfeld/ });
}

export async function drawSignature(phone: Page) {
  const pad = getSignaturePad(phone);
  await pad.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  const { x, y } = await pad.boundingBox();
  await phone.mouse.move(x + 30, y + 140);
  await phone.mouse.down();
  for (let angle = 1; angle <= 19; angle++) {
    await phone.mouse.move(
      x + 30 + angle * 9 + 25 * Math.sin(angle),
      y + 100 + 40 * Math.cos(angle),
    );
  }
  await phone.mouse.up();
}

/** Starts on the Signature screen and ends on Job Detail. */
export async function signAcceptance(phone: Page, signerName = 'Petra Vogel') {
  await phone.getByLabel(/Signer’s name|Vor- und Nachname/).fill(signerName);
  await drawSignature(phone);
  await getButton(phone, /Save signature|Unterschrift speichern/).click();
  await expect(getSignaturePad(phone)).toBeHidden();
}

export async function waitForRecords(collection: string, count: number) {
  await expect.poll(() => readCollection(collection)).toHaveLength(count);
  return readCollection(collection);
}

export async function readStoredFile({ objectKey }) {
  const file = await createLocalMediaStore(MEDIA_DIRECTORY).get(objectKey);
  return Buffer.from(file.bytes);
}
