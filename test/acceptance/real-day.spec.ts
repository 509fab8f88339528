import { addDays } from '@glazeday/domain/calendar';
import { getToday } from '../support/builders';
import { readCollection } from '../support/emulators';
import { readPdfText } from '../support/export-files';
import { buildSheetRecord } from '../support/import-files';
import { chooseImportFile, downloadArchive, openImportDialog } from './support/documents';
import {
  addPhotos,
  createJpegFiles,
  goBack,
  openPhotos,
  openSignature,
  signAcceptance,
  waitForRecords,
} from './support/evidence';
import { expect, setPhoneNetwork, test } from './support/fixtures';
import {
  activatePhone,
  addPane,
  getButton,
  getJobCard,
  getVisibleText,
  openJob,
  seedInstallerDay,
} from './support/phone';

const MEASURING_NOTE = 'The opening is narrower than ordered';
const RESERVATIONS = 'Scratch on the lower frame';

test('real day: an imported job gets new measurements offline, a follow-up, reservations and one export', async ({
  office,
  phone,
}) => {
  test.slow();
  const today = getToday();
  const { installer } = await seedInstallerDay([]);

  const job = await test.step('the office imports a week', async () => {
    const week = [0, 1, 2, 3, 4].map((dayIndex) =>
      buildSheetRecord({
        'Order number': `G-31${dayIndex}`,
        Date: addDays(today, dayIndex),
        Street: `Am Markt ${dayIndex + 1}`,
      }),
    );
    const dialog = await openImportDialog(office);
    await chooseImportFile(dialog, week);
    await dialog.getByRole('button', { name: 'Import 5 jobs' }).click();
    return (await waitForRecords('jobs', 5)).find(({ date }) => date === today);
  });

  await test.step('the installer reports differing measurements offline', async () => {
    await activatePhone(phone, installer.id);
    await openJob(phone, job);
    await setPhoneNetwork('offline');
    await getButton(phone, 'Arrived').click();
    await getButton(phone, 'Measurements differ').click();
    await phone.getByLabel('Note (optional)').fill(MEASURING_NOTE);
    await addPane(phone, { position: 'Shop window', widthMm: 1180, heightMm: 2040 });
    await getButton(phone, 'Send to office').click();
    await expect(getVisibleText(phone, 'Measuring issue')).toBeVisible();
    expect(await readCollection('feedback')).toEqual([]);

    await setPhoneNetwork('online');
    await waitForRecords('feedback', 2);
    await goBack(phone);
  });

  await test.step('the office books the follow-up', async () => {
    await office.getByRole('link', { name: job.reference }).click();
    await office.getByRole('button', { name: 'Book follow-up' }).first().click();
    const dialog = office.getByRole('dialog');
    await dialog.getByLabel('Date').fill(today);
    await dialog.getByLabel('Start').fill('15:00');
    await dialog.getByLabel('End').fill('17:00');
    await dialog.getByRole('button', { name: 'Book follow-up' }).click();
    await expect(dialog).toBeHidden();
  });

  await test.step('the installer sees the measurements and completes with reservations', async () => {
    await getJobCard(phone, job).filter({ hasText: '15:00' }).click();
    await expect(getVisibleText(phone, MEASURING_NOTE)).toBeVisible();
    await getButton(phone, 'Arrived').click();
    await openPhotos(phone);
    await addPhotos(phone, await createJpegFiles(1));
    await goBack(phone);
    await openSignature(phone);
    await phone.getByRole('radio', { name: 'With reservations' }).click();
    await phone.getByRole('textbox', { name: 'Reservations' }).fill(RESERVATIONS);
    await signAcceptance(phone);
    await getButton(phone, 'Completed').click();
    await waitForRecords('feedback', 4);
  });

  await test.step('the office exports both visits', async () => {
    await office.getByRole('link', { name: 'Invoicing' }).click();
    const archive = await downloadArchive(office, getButton(office, 'Export 2 visits'));

    const inOrderDirectory = expect.stringMatching(/^G-310 Łucja Żółć\//);
    const visits = archive.readCsv('jobs.csv');
    expect(visits).toMatchObject([
      {
        Status: 'Measuring issue',
        Measurements: 'Shop window: 1180 × 2040 mm',
        PDF: inOrderDirectory,
      },
      { Status: 'Completed', Reservations: RESERVATIONS, Photos: '1', PDF: inOrderDirectory },
    ]);
    expect(archive.readCsv('panes.csv')).toMatchObject([
      { 'Width (mm)': '1180', 'Height (mm)': '2040' },
    ]);
    expect(await readPdfText(archive.files[visits[0].PDF])).toContain('Shop window 1180 2040');
    expect(await readPdfText(archive.files[visits[1].PDF])).toContain(
      `Accepted with reservations Reservations ${RESERVATIONS}`,
    );
  });
});
