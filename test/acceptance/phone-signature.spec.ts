import sharp from 'sharp';
import { seedDocument, seedJob } from '../support/seed';
import {
  getSignaturePad,
  openSignature,
  readStoredFile,
  signAcceptance,
  waitForRecords,
} from './support/evidence';
import { expect, expectNoAccessibilityViolations, setPhoneNetwork, test } from './support/fixtures';
import { openConsole } from './support/office';
import { expectTextToFit, getButton, getVisibleText, startOnJob } from './support/phone';

async function startOnSignature(phone, overrides = {}) {
  const job = await startOnJob(phone, { status: 'on_site', ...overrides });
  await openSignature(phone);
  await expect(getSignaturePad(phone)).toBeVisible();
  return job;
}

/** Triggers a sync and waits until a hidden screen below the open one has `text`. */
async function syncUntilPulled(phone, text) {
  await setPhoneNetwork('offline');
  await setPhoneNetwork('online');
  await expect(phone.getByText(text).first()).toBeAttached();
}

/** Calls `inspectScreen` on the form with every field and error, and on the refusal screen. */
async function visitSignatureScreens(phone, inspectScreen) {
  await startOnSignature(phone);
  await getButton(phone, /Add extra work|Zusatzarbeit/).click();
  await phone.getByRole('radio', { name: /With reservations|Unter Vorbehalt/ }).click();
  await getButton(phone, /Save signature|Unterschrift speichern/).click();
  await expect(phone.getByRole('alert')).toHaveCount(3);
  await inspectScreen(phone);

  await getButton(phone, /will not sign|unterschreibt nicht/).click();
  await expect(getButton(phone, /Call the office|Büro anrufen/)).toBeVisible();
  await inspectScreen(phone);
}

test('check 8: a signature appears in the history and later reaches the review screen', async ({
  phone,
  office,
}) => {
  const job = await startOnSignature(phone);
  await setPhoneNetwork('offline');

  await signAcceptance(phone, 'Łucja Öztürk');

  await expect(getVisibleText(phone, 'Signed by Łucja Öztürk')).toBeVisible();
  await openConsole(office, `/jobs/${job.id}`);
  await expect(office.getByText('No signature has arrived yet.')).toBeVisible();
  await setPhoneNetwork('online');
  await expect(office.getByAltText('Signature of Łucja Öztürk')).toBeVisible();
});

test('the stored PNG is dark ink on opaque white', async ({ phone }) => {
  await startOnSignature(phone);

  await signAcceptance(phone);

  const [signature] = await waitForRecords('signatures', 1);
  const image = sharp(await readStoredFile(signature));
  const { isOpaque, channels } = await image.stats();
  expect((await image.metadata()).format).toBe('png');
  expect(isOpaque).toBe(true);
  expect(channels[0].min).toBeLessThan(40);
  expect(channels[0].mean).toBeGreaterThan(230);
});

test('reservations, role and extra work are stored with the signature', async ({ phone }) => {
  await startOnSignature(phone);
  await getButton(phone, 'Add extra work or material').click();
  await phone.getByRole('textbox', { name: 'Extra work' }).fill('2 m of sealing tape');
  await phone.getByRole('radio', { name: 'With reservations' }).click();
  await phone.getByRole('textbox', { name: 'Reservations' }).fill('Scratch on the frame');
  await phone.getByRole('radio', { name: 'Tenant' }).click();

  await signAcceptance(phone);

  expect(await waitForRecords('signatures', 1)).toMatchObject([
    {
      signerRole: 'tenant',
      acceptance: 'with_reservations',
      reservations: 'Scratch on the frame',
      summary: {
        extraWork: '2 m of sealing tape',
        statement: 'I accept the work described above, subject to the reservations stated.',
      },
    },
  ]);
});

test('an office edit during the signing does not change what is signed', async ({ phone }) => {
  const job = await startOnSignature(phone, { workDescription: 'Replace one pane' });

  await seedDocument('jobs', {
    ...job,
    workDescription: 'Replace all panes',
    version: 2,
    updatedAt: new Date(),
  });
  await syncUntilPulled(phone, 'Replace all panes');
  await signAcceptance(phone);

  const [signature] = await waitForRecords('signatures', 1);
  expect(signature.summary.workDescription).toBe('Replace one pane');
});

test('the customer sees neither internal notes nor a new emergency', async ({ phone }) => {
  const { installerId } = await startOnSignature(phone, { notes: 'Pays late' });

  await seedJob({ installerId, priority: 'emergency', street: 'Elbufer 3' });
  await syncUntilPulled(phone, 'Elbufer 3');

  await expect(getVisibleText(phone, /Pays late|Elbufer|emergency/i)).toHaveCount(0);
});

test('a customer who will not sign leaves the steps that need no signature', async ({ phone }) => {
  await startOnSignature(phone);

  await getButton(phone, 'Customer will not sign').click();

  await expect(getButton(phone, 'Call the office')).toBeVisible();
  await expect(getButton(phone, 'Completed')).toBeHidden();
  await getButton(phone, 'Follow-up appointment').click();
  await getButton(phone, 'Send to office').click();
  await expect(phone.getByRole('heading', { name: 'History' })).toBeVisible();
  expect(await waitForRecords('feedback', 1)).toMatchObject([{ step: 'follow_up' }]);
});

test('saving with only the signature missing scrolls the pad into view', async ({ phone }) => {
  await startOnSignature(phone);
  await phone.getByLabel('Signer’s name').fill('Petra Vogel');
  await expect(getSignaturePad(phone)).not.toBeInViewport({ ratio: 0.9 });

  await getButton(phone, 'Save signature').click();

  await expect(getSignaturePad(phone)).toBeInViewport({ ratio: 0.9 });
});

test('accessibility: the signature form and the refusal screen', async ({ phone }) => {
  await visitSignatureScreens(phone, expectNoAccessibilityViolations);
});

test.describe('in German', () => {
  test.use({ locale: 'de-DE' });

  test('the signature screens fit a width of 320 px, with large text too', async ({ phone }) => {
    await phone.setViewportSize({ width: 320, height: 568 });
    await visitSignatureScreens(phone, expectTextToFit);
  });
});
