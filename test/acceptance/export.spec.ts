import { getPresentVisit } from '@glazeday/domain/visits';
import { createLocalMediaStore } from '../../dev/functions/local-media-store';
import { buildJob } from '../support/builders';
import { MEDIA_DIRECTORY, readDocument } from '../support/emulators';
import { readPdfText } from '../support/export-files';
import { computeSha256 } from '../support/images';
import {
  seedCompany,
  seedFeedback,
  seedInstaller,
  seedJob,
  seedPhoto,
  seedSignature,
} from '../support/seed';
import { downloadArchive } from './support/documents';
import { expect, expectNoAccessibilityViolations, test } from './support/fixtures';
import { openConsole } from './support/office';

const EMPTY_LIST_TEXT = 'Nothing is waiting to be invoiced';

let installer;

test.beforeEach(async () => {
  [installer] = await Promise.all([seedInstaller(), seedCompany()]);
});

function seedReadyJob(overrides = {}) {
  return seedJob({
    installerId: installer.id,
    date: '2027-03-02',
    status: 'completed',
    needsExport: true,
    unexportedVisits: [1],
    ...overrides,
  });
}

function getButton(office, name) {
  return office.getByRole('button', { name, exact: true });
}

test('export: the ZIP holds the list, a readable report and originals that match their hashes', async ({
  office,
}) => {
  const job = await seedReadyJob({
    contactName: 'Łucja Şahin-Иванова',
    workDescription: '=SUM(A1)',
    notes: 'Pays late',
  });
  await seedFeedback(job, { note: '<script>' });
  const [photo, signature] = await Promise.all([seedPhoto(job), seedSignature(job)]);
  await openConsole(office, '/invoicing');

  const archive = await downloadArchive(office, getButton(office, 'Export 1 visit'));

  const directory = 'A-1041 Łucja Şahin-Иванова/2027-03-02';
  const reportPath = `${directory}/A-1041 2027-03-02.pdf`;
  const { 'SHA256SUMS.txt': checksumFile, ...files } = archive.files;
  const actualChecksums = Object.fromEntries(
    Object.entries(files).map(([name, bytes]) => [name, computeSha256(bytes)]),
  );
  expect(archive.readChecksums()).toEqual(actualChecksums);
  expect(actualChecksums).toMatchObject({
    [`${directory}/photos/01-installation.jpg`]: photo.sha256,
    [`${directory}/signature-1.png`]: signature.sha256,
  });
  expect(archive.readCsv('jobs.csv')).toMatchObject([
    { Contact: job.contactName, Work: "'=SUM(A1)", Installer: 'Jonas Keller', PDF: reportPath },
  ]);

  const reportText = await readPdfText(files[reportPath]);
  for (const expected of [
    'Glaserei Lindner',
    job.street,
    job.contactName,
    '<script>',
    signature.summary.statement,
    photo.sha256,
  ]) {
    expect(reportText).toContain(expected);
  }
  expect(reportText).not.toContain(job.notes);
  await expect(office.getByText(EMPTY_LIST_TEXT)).toBeVisible();
});

test('exports only the selected orders', async ({ office }) => {
  await Promise.all([seedReadyJob({ reference: 'A-1' }), seedReadyJob({ reference: 'A-2' })]);
  await openConsole(office, '/invoicing');
  await office.getByRole('checkbox', { name: 'Select order A-1' }).press('Space');

  const archive = await downloadArchive(office, getButton(office, 'Export 1 visit'));

  expect(archive.readCsv('jobs.csv')).toMatchObject([{ 'Order number': 'A-2' }]);
});

test('a date range lists exported visits and the past visits of rebooked jobs', async ({
  office,
}) => {
  const wastedVisit = getPresentVisit(buildJob({ date: '2027-03-31', status: 'customer_absent' }));
  const rebookedFields = {
    status: 'scheduled',
    visit: 2,
    pastVisits: [wastedVisit],
    latestPastVisitDate: wastedVisit.date,
  };
  await Promise.all([
    seedReadyJob({ reference: 'Exported', needsExport: false, unexportedVisits: [] }),
    seedReadyJob({ ...rebookedFields, reference: 'Rebooked', date: '2027-04-06' }),
    seedReadyJob({ ...rebookedFields, reference: 'Redated', date: '2027-02-26' }),
    seedReadyJob({ reference: 'Open', status: 'on_site' }),
    seedReadyJob({ reference: 'Earlier', date: '2027-02-28' }),
  ]);
  await openConsole(office, '/invoicing');

  await office.getByRole('tab', { name: 'Date range' }).click();
  await office.getByLabel('From', { exact: true }).fill('2027-03-01');
  await office.getByLabel('To', { exact: true }).fill('2027-03-31');

  const links = office.getByRole('table').getByRole('link');
  await expect
    .poll(async () => (await links.allTextContents()).sort())
    .toEqual(['Exported', 'Rebooked', 'Redated']);
});

test('exports one job from its review page', async ({ office }) => {
  const job = await seedReadyJob({ reference: '../x' });
  await openConsole(office, `/jobs/${job.id}`);

  const archive = await downloadArchive(office, getButton(office, 'Export'));

  expect(archive.fileName).toBe('x Petra Vogel.zip');
  expect(archive.readCsv('jobs.csv')).toMatchObject([{ 'Order number': '../x' }]);
});

test('a job with a missing file counts as exported only on request', async ({ office }) => {
  const job = await seedReadyJob();
  await createLocalMediaStore(MEDIA_DIRECTORY).remove((await seedPhoto(job)).objectKey);
  await openConsole(office, '/invoicing');

  await downloadArchive(office, getButton(office, 'Export 1 visit'));

  await expect(office.getByRole('dialog')).toContainText('photos/01-installation.jpg');
  expect((await readDocument('jobs', job.id)).needsExport).toBe(true);
  await getButton(office, 'Mark as exported anyway').click();
  await expect(office.getByText(EMPTY_LIST_TEXT)).toBeVisible();
});

test('cancelling aborts the download and leaves the visit ready', async ({ office }) => {
  const job = await seedReadyJob();
  await seedPhoto(job);
  await openConsole(office, '/invoicing');
  const isDownload = (request) => request.url().includes('size=original');
  await office.route(/size=original/, () => {});
  await Promise.all([
    office.waitForRequest(isDownload),
    getButton(office, 'Export 1 visit').click(),
  ]);

  await Promise.all([
    office.waitForEvent('requestfailed', isDownload),
    getButton(office, 'Cancel').click(),
  ]);

  await expect(office.getByRole('dialog')).toBeHidden();
  expect((await readDocument('jobs', job.id)).needsExport).toBe(true);
});

test('accessibility: invoicing page and export dialog', async ({ office }) => {
  await seedReadyJob({ priority: 'emergency' });
  await openConsole(office, '/invoicing?view=range&from=2027-03-01&to=2027-03-31');
  await expect(getButton(office, 'Export 1 visit')).toBeVisible();
  await expectNoAccessibilityViolations(office);

  const heldRoute = new Promise((resolve) => office.route(/exportJob/, resolve));
  await getButton(office, 'Export 1 visit').click();
  await expect(office.getByRole('progressbar', { name: '0 of 1 job' })).toBeVisible();
  await expectNoAccessibilityViolations(office);

  await (await heldRoute).continue();
  await expect(getButton(office, 'Done')).toBeVisible();
  await expectNoAccessibilityViolations(office);

  await getButton(office, 'Done').click();
  await office.getByRole('tab', { name: 'Ready to invoice' }).click();
  await expect(office.getByText(EMPTY_LIST_TEXT)).toBeVisible();
  await expectNoAccessibilityViolations(office);
});
