import { firestore, readCollection, readDocument } from '../support/emulators';
import { seedCompany, seedFeedback, seedInstaller, seedJob } from '../support/seed';
import { expect, expectNoAccessibilityViolations, test } from './support/fixtures';
import { fillRequiredJobFields, openConsole } from './support/office';

let installer;

test.beforeEach(async () => {
  await seedCompany();
  installer = await seedInstaller();
});

async function openDialog(office, path, buttonName) {
  await openConsole(office, path);
  await office.getByRole('button', { name: buttonName }).first().press('Enter');
  return office.getByRole('dialog');
}

test('creates a night job with a phone number as typed', async ({ office }) => {
  const dialog = await openDialog(office, '/jobs', 'New job');
  await fillRequiredJobFields(dialog, installer.id);
  await expect(dialog).toContainText('Ends on the next day.');
  await dialog.getByLabel('Contact phone').fill('(030) 231 250-01');
  await office.keyboard.press('Enter');

  await expect(dialog).toBeHidden();
  await expect(office.getByRole('row', { name: 'A-2001' })).toContainText('23:00–01:00');
  expect(await readCollection('jobs')).toMatchObject([
    { contactPhone: '+493023125001', postcode: '01067' },
  ]);
});

test('the job form names an invalid field and keeps its text', async ({ office }) => {
  const dialog = await openDialog(office, '/jobs', 'New job');
  await fillRequiredJobFields(dialog, installer.id);
  await dialog.getByLabel('Contact phone').fill('ask the caretaker');
  await dialog.getByRole('button', { name: 'Create job' }).click();

  await expect(dialog.getByRole('alert')).toContainText('Contact phone must be a phone number');
  await expect(dialog.getByLabel('Contact phone')).toBeFocused();
  await expect(dialog.getByLabel('Contact phone')).toHaveValue('ask the caretaker');
});

test('submitting again after a lost reply creates one job', async ({ office }) => {
  const dialog = await openDialog(office, '/jobs', 'New job');
  await fillRequiredJobFields(dialog, installer.id);
  await office.route('**/runOfficeCommand', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await dialog.getByRole('button', { name: 'Create job' }).click();
  await expect(office.getByText('The server did not answer as expected')).toBeVisible();
  expect(await readCollection('jobs')).toHaveLength(1);

  await dialog.getByRole('button', { name: 'Create job' }).click();

  await expect(dialog).toBeHidden();
  expect(await readCollection('jobs')).toHaveLength(1);
});

test("the job form points out an overlap with the installer's other jobs", async ({ office }) => {
  await seedJob({
    installerId: installer.id,
    date: '2027-03-01',
    slotStart: '22:00',
    slotEnd: '23:30',
  });
  const dialog = await openDialog(office, '/jobs', 'New job');

  await fillRequiredJobFields(dialog, installer.id);
  await dialog.getByLabel('Date').fill('2027-03-01');

  await expect(dialog).toContainText('Overlaps 22:00–23:30');
});

test('the job form offers only the installers who are free in the slot', async ({ office }) => {
  const freeInstaller = await seedInstaller({ displayName: 'Ayşe Yılmaz' });
  await seedJob({
    installerId: installer.id,
    date: '2027-03-01',
    slotStart: '23:00',
    slotEnd: '02:00',
  });
  const dialog = await openDialog(office, '/jobs', 'New job');
  await dialog.getByLabel('Date').fill('2027-03-02');
  await dialog.getByLabel('Start').fill('01:00');
  await dialog.getByLabel('End').fill('03:00');
  const freeButton = dialog.getByRole('button', { name: freeInstaller.displayName });

  await expect(freeButton).toBeVisible();
  await expect(dialog.getByRole('button', { name: installer.displayName })).toBeHidden();
  await freeButton.press('Enter');
  await expect(dialog.getByLabel('Installer')).toHaveValue(freeInstaller.id);
});

test('a new start time keeps the duration of the slot', async ({ office }) => {
  const job = await seedJob({ installerId: installer.id, slotStart: '13:00', slotEnd: '15:30' });
  const dialog = await openDialog(office, `/jobs/${job.id}`, 'Edit');

  await dialog.getByLabel('Start').fill('16:00');

  await expect(dialog.getByLabel('End')).toHaveValue('18:30');
});

test('the second of two dispatchers is told what changed and loses no input', async ({
  office,
}) => {
  const job = await seedJob({ installerId: installer.id });
  const dialog = await openDialog(office, '/jobs', 'Edit job');
  await dialog.getByLabel('Internal notes').fill('Key is at the bakery');
  await firestore.doc(`jobs/${job.id}`).update({ city: 'Pirna', version: 2 });

  await dialog.getByRole('button', { name: 'Save' }).click();
  await expect(dialog.getByRole('alert')).toContainText('City is now: Pirna');
  await dialog.getByRole('button', { name: 'Save' }).click();

  await expect(dialog).toBeHidden();
  expect(await readDocument('jobs', job.id)).toMatchObject({
    city: 'Pirna',
    notes: 'Key is at the bakery',
  });
});

test('a move asks again when the installer has reported meanwhile', async ({ office }) => {
  const job = await seedJob({ installerId: installer.id, date: '2027-03-01' });
  const dialog = await openDialog(office, '/jobs', 'Edit job');
  await dialog.getByLabel('Date').fill('2027-03-08');
  await firestore.doc(`jobs/${job.id}`).update({ status: 'on_site' });

  await dialog.getByRole('button', { name: 'Save' }).click();
  await expect(dialog.getByRole('alert')).toContainText('Status is now: On site');
  await dialog.getByRole('button', { name: 'Save' }).click();

  await expect(dialog).toBeHidden();
  expect(await readDocument('jobs', job.id)).toMatchObject({
    date: '2027-03-08',
    status: 'scheduled',
    visit: 2,
  });
});

test('cancelling a job needs a reason', async ({ office }) => {
  const job = await seedJob({ installerId: installer.id });
  const dialog = await openDialog(office, `/jobs/${job.id}`, 'Cancel job');

  await dialog.getByRole('button', { name: 'Cancel job' }).click();
  await expect(dialog.getByRole('alert')).toHaveText('Reason is required.');
  await dialog.getByLabel('Reason').fill('Order withdrawn');
  await dialog.getByRole('button', { name: 'Cancel job' }).click();

  await expect(dialog).toBeHidden();
  expect(await readDocument('jobs', job.id)).toMatchObject({ status: 'cancelled' });
});

test('corrects the status of a job', async ({ office }) => {
  const job = await seedJob({ installerId: installer.id, status: 'on_site' });
  const dialog = await openDialog(office, `/jobs/${job.id}`, 'Correct status');

  await dialog.getByLabel('New status').selectOption('completed');
  await dialog.getByLabel('Reason').fill('Reported by phone');
  await dialog.getByRole('button', { name: 'Correct status' }).click();

  await expect(dialog).toBeHidden();
  expect(await readDocument('jobs', job.id)).toMatchObject({ status: 'completed' });
});

test('books a follow-up on the proposed date', async ({ office }) => {
  const job = await seedJob({ installerId: installer.id, status: 'follow_up' });
  await seedFeedback(job, { step: 'follow_up', proposedDate: '2027-03-08' });
  const dialog = await openDialog(office, `/jobs/${job.id}`, 'Book follow-up');

  await expect(dialog.getByLabel('Date')).toHaveValue('2027-03-08');
  await dialog.getByRole('button', { name: 'Book follow-up' }).click();

  await expect(dialog).toBeHidden();
  const { followUpJobId } = await readDocument('jobs', job.id);
  expect(await readDocument('jobs', followUpJobId)).toMatchObject({
    date: '2027-03-08',
    street: job.street,
  });
});

test('accessibility: job dialogs', async ({ office }) => {
  const job = await seedJob({ installerId: installer.id, status: 'follow_up' });
  await seedFeedback(job, { step: 'follow_up', proposedDate: '2027-03-08', note: 'Pane on order' });
  await openConsole(office, `/jobs/${job.id}`);

  for (const name of ['Edit', 'Book follow-up', 'Correct status', 'Cancel job']) {
    await office.getByRole('button', { name }).first().click();
    await expect(office.getByRole('dialog')).toBeVisible();
    await expectNoAccessibilityViolations(office);
    await office.keyboard.press('Escape');
  }
});
