import { readCollection } from '../support/emulators';
import { seedDocument } from '../support/seed';
import { expect, expectNoAccessibilityViolations, test } from './support/fixtures';
import { openConsole } from './support/office';

const COLLEAGUE = { id: 'anna', email: 'anna@glaserei.example', createdAt: new Date() };

test('adds an office member by keyboard', async ({ office }) => {
  await openConsole(office, '/members');

  await office.getByRole('button', { name: 'Add member' }).press('Enter');
  await expect(office.getByLabel('E-mail address')).toBeFocused();
  await office.keyboard.type(COLLEAGUE.email);
  await office.keyboard.press('Enter');

  await expect(office.getByRole('row', { name: COLLEAGUE.email })).toBeVisible();
});

test('removes office members until only the last is left', async ({ office }) => {
  await seedDocument('officeMembers', COLLEAGUE);
  await openConsole(office, '/members');

  await office.getByRole('button', { name: `Remove ${COLLEAGUE.email}` }).click();
  await office.getByRole('button', { name: 'Remove member' }).click();

  await expect(office.getByRole('table')).toContainText(
    'The last office member cannot be removed.',
  );
  expect(await readCollection('officeMembers')).toMatchObject([{ id: 'dispatcher' }]);
});

test('accessibility: office members page and its dialogs', async ({ office }) => {
  await seedDocument('officeMembers', COLLEAGUE);
  await openConsole(office, '/members');
  await expect(office.getByText(COLLEAGUE.email)).toBeVisible();
  await expectNoAccessibilityViolations(office);

  for (const name of ['Add member', `Remove ${COLLEAGUE.email}`]) {
    await office.getByRole('button', { name }).click();
    await expect(office.getByRole('button', { name: 'Cancel' })).toBeVisible();
    await expectNoAccessibilityViolations(office);
    await office.keyboard.press('Escape');
  }
});
