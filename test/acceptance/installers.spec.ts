import { formatActivationCode } from '@glazeday/domain/activation-code';
import { readCollection, readDocument } from '../support/emulators';
import { seedCompany, seedDevice, seedDocument, seedInstaller, seedJob } from '../support/seed';
import { expect, expectNoAccessibilityViolations, test } from './support/fixtures';
import { openConsole } from './support/office';

let installer;

test.beforeEach(async () => {
  await seedCompany();
  installer = await seedInstaller();
});

function seedDeletionRequest(installerId) {
  return seedDocument('deletionRequests', { installerId, requestedAt: new Date() }, installerId);
}

test('creates an installer by keyboard', async ({ office }) => {
  await openConsole(office, '/installers');

  await office.getByRole('button', { name: 'New installer' }).press('Enter');
  await expect(office.getByLabel('Name', { exact: true })).toBeFocused();
  await office.keyboard.type('Ayşe Demir');
  await office.keyboard.press('Tab');
  await office.keyboard.press('Tab');
  await office.keyboard.type('0171/555 0123');
  await office.keyboard.press('Enter');

  await expect(office.getByRole('article', { name: 'Ayşe Demir' })).toContainText(
    '+49 171 5550123',
  );
});

test('an installer who is set to inactive cannot get a code', async ({ office }) => {
  await openConsole(office, '/installers');

  await office.getByRole('button', { name: 'Edit Jonas Keller' }).click();
  await office.getByLabel('Can get new jobs and codes').uncheck();
  await office.getByRole('button', { name: 'Save' }).click();

  await expect(office.getByRole('article', { name: 'Jonas Keller' })).toContainText('Inactive');
  await expect(office.getByRole('button', { name: 'Issue code' })).toBeHidden();
});

test('shows an issued code once and says where it was sent', async ({ office }) => {
  await openConsole(office, '/installers');

  await office.getByRole('button', { name: 'Issue code' }).click();

  await expect(office.getByRole('dialog')).toContainText(`Sent by e-mail to ${installer.email}`);
  const [{ code }] = await readCollection('activationCodes');
  await expect(office.getByText(formatActivationCode(code))).toBeVisible();
  await office.getByRole('button', { name: 'Done' }).click();
  await expect(office.getByText(formatActivationCode(code))).toBeHidden();
});

test('locks a device after showing what is at stake', async ({ office }) => {
  const device = await seedDevice(installer.id, {
    lastContactAt: '2027-01-04T13:05:00.000Z',
    unsentCount: 3,
  });
  const openJob = await seedJob({ installerId: installer.id, status: 'on_site' });
  await seedJob({ installerId: installer.id, status: 'completed', reference: 'DONE-1' });
  await openConsole(office, '/installers');
  await expect(office.getByRole('article')).toContainText('3 items unsent');

  await office.getByRole('button', { name: 'Lock Van phone' }).click();
  const dialog = office.getByRole('alertdialog');
  await expect(dialog).toContainText('4 Jan 2027, 14:05');
  await expect(dialog).toContainText('Anything not sent since then will be wiped');
  await expect(dialog.getByRole('link')).toHaveText([openJob.reference]);
  await dialog.getByRole('button', { name: 'Lock device' }).click();

  await expect(office.getByRole('article')).toContainText('Locked');
  expect(await readDocument('devices', device.id)).toMatchObject({ state: 'locked' });
});

test('an installer with an open job cannot be deleted', async ({ office }) => {
  await seedJob({ installerId: installer.id });
  await openConsole(office, '/installers');

  await office.getByRole('button', { name: 'Delete Jonas Keller' }).click();

  await expect(office.getByRole('alertdialog')).toContainText('Reassign them first');
  await expect(office.getByRole('button', { name: 'Delete installer' })).toBeDisabled();
});

test('deletes an installer who has asked for it', async ({ office }) => {
  await seedDeletionRequest(installer.id);
  await openConsole(office, '/installers');

  await office.getByRole('button', { name: 'Review request' }).click();
  await office.getByRole('button', { name: 'Delete installer' }).click();

  await expect(office.getByText('No installers yet')).toBeVisible();
  await expect(office.getByText('Jonas Keller')).toHaveCount(0);
});

test('accessibility: installers page and its dialogs', async ({ office }) => {
  await seedDevice(installer.id, { lastContactAt: new Date().toISOString(), unsentCount: 1 });
  await seedJob({ installerId: installer.id });
  await seedDeletionRequest(installer.id);
  await openConsole(office, '/installers');
  await expect(office.getByText('Van phone')).toBeVisible();
  await expectNoAccessibilityViolations(office);

  for (const name of ['Edit Jonas', 'Issue code', 'Lock Van phone', 'Delete Jonas']) {
    await office.getByRole('button', { name }).click();
    const closeButton = office.getByRole('button', { name: 'Close' });
    await expect(closeButton).toBeVisible();
    await expectNoAccessibilityViolations(office);
    await closeButton.click();
  }
});
