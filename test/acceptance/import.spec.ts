import { readCollection } from '../support/emulators';
import { buildSheetRecord } from '../support/import-files';
import { seedCompany, seedInstaller, seedJob } from '../support/seed';
import { chooseImportFile, openImportDialog } from './support/documents';
import { expect, expectNoAccessibilityViolations, test } from './support/fixtures';

const INVALID_RECORD = buildSheetRecord({ 'Order number': 'G-311', Start: 'early' });
const UNCLEAR_RECORD = buildSheetRecord({
  'Order number': 'G-312',
  Date: '04/05/2027',
  Installer: 'JK',
});

let installer;

test.beforeEach(async () => {
  [installer] = await Promise.all([seedInstaller(), seedCompany()]);
});

test('the preview gives the row, column and cause of a problem before anything is saved', async ({
  office,
}) => {
  const dialog = await openImportDialog(office);

  await chooseImportFile(dialog, [buildSheetRecord(), INVALID_RECORD]);

  await expect(dialog.getByRole('table', { name: '1 problem' }).getByRole('cell')).toHaveText([
    '3',
    'Start',
    /“early” is not a time/,
  ]);
  await expect(dialog.getByRole('button', { name: 'Import 1 job' })).toBeEnabled();
  expect(await readCollection('jobs')).toEqual([]);
});

test('an import waits for answers about an ambiguous date and an unknown installer', async ({
  office,
}) => {
  const dialog = await openImportDialog(office);
  await chooseImportFile(dialog, [buildSheetRecord(), UNCLEAR_RECORD]);

  await dialog.getByLabel('Which day is “04/05/2027”?').selectOption('month_first');
  await expect(dialog.getByRole('button', { name: 'Import jobs' })).toBeDisabled();
  await dialog.getByLabel('Which installer is “JK”?').selectOption(installer.id);
  await dialog.getByRole('button', { name: 'Import 2 jobs' }).press('Enter');

  await expect(office.getByText('2 jobs imported').first()).toBeVisible();
  expect(await readCollection('jobs')).toContainEqual(
    expect.objectContaining({ reference: 'G-312', date: '2027-04-05', installerId: installer.id }),
  );
});

test('a job that already exists is not offered for import', async ({ office }) => {
  await seedJob({ installerId: installer.id, reference: 'G-310', date: '2027-05-18' });
  const dialog = await openImportDialog(office);

  await chooseImportFile(dialog, [buildSheetRecord()]);

  await expect(dialog).toContainText('1 job already exists');
  await expect(dialog.getByRole('button', { name: 'Import jobs' })).toBeDisabled();
});

test('the template can be downloaded and is recognised as an empty job list', async ({
  office,
}) => {
  const dialog = await openImportDialog(office);
  const [download] = await Promise.all([
    office.waitForEvent('download'),
    dialog.getByRole('button', { name: 'Download template' }).click(),
  ]);
  const templatePath = test.info().outputPath(download.suggestedFilename());
  await download.saveAs(templatePath);

  await dialog.getByLabel('Choose a file').setInputFiles(templatePath);

  await expect(dialog.getByRole('alert')).toContainText('There are no jobs below the headings.');
});

test('accessibility: import dialog', async ({ office }) => {
  const dialog = await openImportDialog(office);
  await expect(dialog.getByLabel('Choose a file')).toBeFocused();
  await expectNoAccessibilityViolations(office);

  await chooseImportFile(dialog, [buildSheetRecord()], 'latin1');
  await expect(dialog.getByRole('alert')).toContainText('choose Save As and then “CSV UTF-8”');
  await expectNoAccessibilityViolations(office);

  await chooseImportFile(dialog, [buildSheetRecord(), INVALID_RECORD, UNCLEAR_RECORD]);
  await expect(dialog.getByRole('table', { name: 'Preview' })).toBeVisible();
  await expectNoAccessibilityViolations(office);
});
