import { firestore, readDocument } from '../support/emulators';
import { seedCompany } from '../support/seed';
import { expect, expectNoAccessibilityViolations, test } from './support/fixtures';
import { openConsole } from './support/office';

test('saves the settings of a new installation by keyboard', async ({ office }) => {
  await openConsole(office, '/settings');

  await office.getByLabel('Company name').focus();
  for (const text of ['Glas Huber', 'Ring 1, Wien', '01 5550123']) {
    await office.keyboard.type(text);
    await office.keyboard.press('Tab');
  }
  await office.getByLabel('Country').selectOption('AT');
  await office.getByLabel('Time zone').selectOption('Europe/Vienna');
  await office.getByLabel('Document language').selectOption('de');
  await office.getByRole('button', { name: 'Save' }).press('Enter');

  await expect(office.getByText('Settings saved')).toBeVisible();
  expect(await readDocument('settings', 'company')).toMatchObject({
    name: 'Glas Huber',
    address: 'Ring 1, Wien',
    officePhone: '+4315550123',
    country: 'AT',
    timeZone: 'Europe/Vienna',
    documentLanguage: 'de',
  });
});

test("a colleague's change to the settings keeps the typed text", async ({ office }) => {
  await seedCompany();
  await openConsole(office, '/settings');
  await office.getByLabel('Company name').fill('Glas Huber');

  await firestore.doc('settings/company').update({ address: 'Ring 1' });

  await expect(office.getByLabel('Address')).toHaveValue('Ring 1');
  await expect(office.getByLabel('Company name')).toHaveValue('Glas Huber');
});

test('asks before leaving unsaved settings', async ({ office }) => {
  await openConsole(office, '/settings');
  await office.getByLabel('Company name').fill('Glas Huber');

  await office.getByRole('link', { name: 'Jobs' }).click();

  await expect(office.getByRole('alertdialog')).toContainText('Discard your changes?');
});

test('accessibility: settings with an error', async ({ office }) => {
  await openConsole(office, '/settings');
  await office.getByRole('button', { name: 'Save' }).click();
  await expect(office.getByText('Company name is required.')).toBeVisible();

  await expectNoAccessibilityViolations(office);
});
