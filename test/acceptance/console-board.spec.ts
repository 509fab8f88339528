import { firestore } from '../support/emulators';
import { seedCompany, seedInstaller, seedJob } from '../support/seed';
import { expect, expectNoAccessibilityViolations, test } from './support/fixtures';
import { openConsole, setCompanyTime } from './support/office';

const TODAY = '2027-03-10';

async function openBoard(page, jobOverrides = [], time = '07:30') {
  await seedCompany();
  const installer = await seedInstaller();
  const jobs = await Promise.all(
    jobOverrides.map((overrides) =>
      seedJob({ installerId: installer.id, date: TODAY, ...overrides }),
    ),
  );
  await setCompanyTime(page, TODAY, time);
  await openConsole(page);
  const row = page.getByRole('group', { name: installer.displayName });
  await expect(row).toBeVisible();
  return { installer, jobs, row };
}

test('the board shows a status change without a reload', async ({ office }) => {
  const { jobs, row } = await openBoard(office, [{ priority: 'emergency' }]);
  await expect(row.getByRole('link')).toHaveAccessibleName(/Emergency, Scheduled/);

  await firestore.collection('jobs').doc(jobs[0].id).update({ status: 'on_site' });

  await expect(row.getByRole('link')).toHaveAccessibleName(/Emergency, On site/);
});

test('overlapping jobs and a night slot are all in view without covering each other', async ({
  office,
}) => {
  const { row } = await openBoard(office, [
    { slotStart: '08:00', slotEnd: '10:00' },
    { slotStart: '09:00', slotEnd: '11:00' },
    { slotStart: '23:00', slotEnd: '01:00' },
  ]);

  const firstBox = await row.getByRole('link', { name: '08:00–10:00' }).boundingBox();
  const secondBox = await row.getByRole('link', { name: '09:00–11:00' }).boundingBox();
  expect(secondBox.y).toBeGreaterThanOrEqual(firstBox.y + firstBox.height);
  await expect(row.getByRole('link', { name: '23:00–01:00' })).toBeInViewport({ ratio: 0.99 });
});

test('the board turns over at the company’s midnight and marks the jobs left open', async ({
  office,
}) => {
  const { row } = await openBoard(
    office,
    [{ street: 'Hafenweg 3' }, { status: 'completed' }],
    '23:59',
  );

  await setCompanyTime(office, '2027-03-11', '00:00');

  await expect(row).toContainText('Open from yesterday');
  await expect(row.getByRole('link')).toHaveText([/Hafenweg 3/]);
});

test('the now line crosses the running slot', async ({ office }) => {
  const { row } = await openBoard(office, [{ slotStart: '08:00', slotEnd: '10:00' }], '09:00');

  const jobBox = await row.getByRole('link').boundingBox();
  const lineBox = await office.getByRole('img', { name: 'Now, 09:00' }).boundingBox();
  expect(lineBox.x).toBeCloseTo(jobBox.x + jobBox.width / 2, 0);
});

test('the chosen day is kept in the URL', async ({ office }) => {
  const { row } = await openBoard(office, [{ date: '2027-06-02', street: 'Hafenweg 3' }]);

  await office.getByLabel('Day', { exact: true }).fill('2027-06-01');
  await expect(office.getByText('1 June 2027')).toBeVisible();
  await office.getByRole('button', { name: 'Next day' }).press('Enter');
  await expect(office).toHaveURL('/?date=2027-06-02');
  await office.reload();

  await expect(row.getByRole('link')).toContainText('Hafenweg 3');
});

test('an invalid day in the URL shows today', async ({ office }) => {
  await setCompanyTime(office, TODAY, '07:30');
  await openConsole(office, '/?date=2027-02-31');

  await expect(office.getByLabel('Day', { exact: true })).toHaveValue(TODAY);
});

test('a click on a free hour opens a new job for that installer and hour', async ({ office }) => {
  await seedInstaller({ displayName: 'Ayşe Yılmaz' });
  const { installer, row } = await openBoard(office);
  const hourBox = await office.getByText('13:00', { exact: true }).boundingBox();
  const rowBox = await row.boundingBox();

  await office.mouse.click(hourBox.x + hourBox.width / 2, rowBox.y + rowBox.height / 2);

  const dialog = office.getByRole('dialog');
  await expect(dialog.getByLabel('Installer')).toHaveValue(installer.id);
  await expect(dialog.getByLabel('Date')).toHaveValue(TODAY);
  await expect(dialog.locator('[name=slotStart]')).toHaveValue('13:00');
});

test('dragging a job proposes another installer and slot, and Save applies them', async ({
  office,
}) => {
  const otherInstaller = await seedInstaller({ displayName: 'Ayşe Yılmaz' });
  const { row } = await openBoard(office, [{ slotStart: '08:00', slotEnd: '09:00' }]);
  const otherRow = office.getByRole('group', { name: otherInstaller.displayName });
  const hourBox = await office.getByText('13:00', { exact: true }).boundingBox();
  const rowBox = await otherRow.boundingBox();

  await row.getByRole('link').dragTo(otherRow, {
    targetPosition: { x: hourBox.x + 0.75 * hourBox.width - rowBox.x, y: rowBox.height / 2 },
  });
  await office.getByRole('dialog').getByRole('button', { name: 'Save' }).click();

  await expect(otherRow.getByRole('link')).toHaveAccessibleName(/13:00–14:00/);
});

test('Escape asks before it drops typed text, and the focus returns to the row', async ({
  office,
}) => {
  const { row } = await openBoard(office);
  const addButton = row.getByRole('button', { name: 'Add a job for Jonas Keller' });
  await addButton.press('Enter');
  await office.getByLabel('Order number').fill('A-2001');

  await office.keyboard.press('Escape');
  await office.getByRole('button', { name: 'Keep editing' }).press('Enter');
  await expect(office.getByLabel('Order number')).toBeFocused();
  await expect(office.getByLabel('Order number')).toHaveValue('A-2001');

  await office.keyboard.press('Escape');
  await office.getByRole('button', { name: 'Discard' }).click();
  await expect(addButton).toBeFocused();
});

test('a day that cannot be loaded offline is never shown as empty', async ({ office }) => {
  const { row } = await openBoard(office, [{ date: '2027-06-01', street: 'Hafenweg 3' }]);
  const schedule = office.getByRole('region', { name: 'Schedule' });

  await office.context().setOffline(true);
  await expect(office.getByRole('alert')).toContainText('No connection');
  await office.getByLabel('Day', { exact: true }).fill('2027-06-01');
  await expect(schedule.getByRole('progressbar')).toBeVisible();
  await expect(schedule).not.toContainText('Nothing planned');

  await office.context().setOffline(false);
  await expect(row.getByRole('link')).toContainText('Hafenweg 3');
  await expect(office.getByRole('alert')).toHaveCount(0);
});

test('a new installation is led to its settings, rules and installers', async ({ office }) => {
  await openConsole(office);
  const checklist = office.getByRole('region', { name: 'Set up Glazeday' });
  await expect(checklist.getByRole('link')).toHaveText([
    'Enter company details',
    'Choose step rules',
    'Add an installer',
  ]);

  await seedCompany();
  await expect(checklist.getByRole('link')).toHaveText(['Add an installer']);

  await seedInstaller();
  await expect(checklist).toHaveCount(0);
});

test('accessibility: day board with set-up list and alerts', async ({ office }) => {
  const { row } = await openBoard(
    office,
    [
      { date: '2027-03-09', status: 'on_site' },
      { status: 'completed' },
      { status: 'cancelled' },
      { slotStart: '10:00', slotEnd: '10:15', status: 'follow_up' },
      { slotStart: '11:00', slotEnd: '13:00', priority: 'urgent' },
      { slotStart: '23:00', slotEnd: '01:00', priority: 'emergency' },
    ],
    '11:30',
  );
  await seedCompany({ settings: { name: '' } });
  await expect(office.getByRole('region', { name: 'Set up Glazeday' })).toBeVisible();
  await expect(row.getByRole('link')).toHaveCount(6);

  await expectNoAccessibilityViolations(office);
});
