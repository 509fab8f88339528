import { readFile } from 'node:fs/promises';
import { expect, type Locator, type Page } from '@playwright/test';
import { openArchive } from '../../support/export-files';
import { toCsv } from '../../support/import-files';
import { openConsole } from './office';

/** Presses `exportButton` and returns the downloaded ZIP once the export has finished. */
export async function downloadArchive(office: Page, exportButton: Locator) {
  const [download] = await Promise.all([
    office.waitForEvent('download'),
    exportButton.press('Enter'),
  ]);
  await expect(office.getByRole('dialog', { name: /Export (finished|beendet)/ })).toBeVisible();
  return {
    ...openArchive(await readFile(await download.path())),
    fileName: download.suggestedFilename(),
  };
}

export async function openImportDialog(office: Page) {
  await openConsole(office, '/jobs');
  await office.getByRole('button', { name: /^(Import|Importieren)$/ }).press('Enter');
  return office.getByRole('dialog');
}

export function chooseImportFile(dialog: Locator, records, encoding: BufferEncoding = 'utf8') {
  const buffer = Buffer.from(toCsv(records), encoding);
  return dialog
    .locator('input[type=file]')
    .setInputFiles({ name: 'week.csv', mimeType: 'text/csv', buffer });
}
