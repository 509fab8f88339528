import { addDays } from '@glazeday/domain/calendar';
import { createSearchTokens } from '@glazeday/domain/job-search';
import { buildJob } from '../support/builders';
import { seedCompany, seedDocument, seedInstaller } from '../support/seed';
import { expect, expectNoAccessibilityViolations, test } from './support/fixtures';
import { openConsole } from './support/office';

test.beforeEach(() => seedCompany());

function seedSearchableJob(overrides) {
  const job = buildJob(overrides);
  return seedDocument('jobs', { ...job, searchTokens: createSearchTokens(job) });
}

/** Seeds the jobs J-0, J-1 and so on, from the newest to the oldest. */
function seedHistory(jobCount) {
  return Promise.all(
    Array.from({ length: jobCount }, (_, index) =>
      seedSearchableJob({ reference: `J-${index}`, date: addDays('2027-03-01', -index) }),
    ),
  );
}

function getJobLinks(office) {
  return office.getByRole('table').getByRole('link');
}

test('pages through the job list by keyboard', async ({ office }) => {
  await seedHistory(51);
  await openConsole(office, '/jobs');
  await expect(getJobLinks(office)).toHaveCount(25);

  await office.getByRole('button', { name: 'Next' }).press('Enter');
  await expect(getJobLinks(office).first()).toHaveText('J-25');
  await office.keyboard.press('Enter');
  await expect(getJobLinks(office)).toHaveText(['J-50']);
  await office.getByRole('button', { name: 'Previous' }).press('Enter');

  await expect(getJobLinks(office).first()).toHaveText('J-25');
});

test('the search finds a job beyond the loaded page', async ({ office }) => {
  await seedHistory(26);
  await seedSearchableJob({ reference: 'OLD-1', date: '2020-01-01', contactName: 'Łukasz Żółć' });
  await openConsole(office, '/jobs');

  await office.getByRole('main').getByRole('searchbox').fill('lukasz zol');

  await expect(getJobLinks(office)).toHaveText(['OLD-1']);
  await expect(office).toHaveURL('/jobs?search=lukasz+zol');
});

test('the job filters combine and survive a reload', async ({ office }) => {
  const installer = await seedInstaller();
  const match = { installerId: installer.id, status: 'completed', date: '2027-03-01' };
  await seedSearchableJob({ ...match, reference: 'MATCH' });
  await seedSearchableJob({ ...match, installerId: crypto.randomUUID() });
  await seedSearchableJob({ ...match, status: 'scheduled' });
  await seedSearchableJob({ ...match, date: '2027-02-28' });
  await seedSearchableJob({ ...match, date: '2027-03-02' });
  await openConsole(office, '/jobs?from=2027-03-01&to=2027-03-01');

  await office.getByRole('combobox', { name: 'Installer' }).selectOption(installer.id);
  await expect(getJobLinks(office)).toHaveCount(2);
  await office.getByRole('combobox', { name: 'Status' }).selectOption('completed');
  await expect(getJobLinks(office)).toHaveCount(1);
  await office.reload();

  await expect(getJobLinks(office)).toHaveText(['MATCH']);
});

test('the job list ignores invalid URL parameters', async ({ office }) => {
  await seedHistory(1);

  await openConsole(office, '/jobs?status=lost&from=tomorrow&installer=..%2Fx&after=a_b');

  await expect(getJobLinks(office)).toHaveText(['J-0']);
});

test('the job list shows markup and formulas as plain text', async ({ office }) => {
  const contactName = '<script>alert(1)</script> =SUM(A1) Сергей Yıldız';
  await seedSearchableJob({ contactName });

  await openConsole(office, '/jobs');

  await expect(office.getByRole('table')).toContainText(contactName);
});

test('accessibility: job list and new job form with errors', async ({ office }) => {
  await seedSearchableJob({ priority: 'emergency' });
  await openConsole(office, '/jobs');
  await expect(getJobLinks(office)).toHaveCount(1);
  await expectNoAccessibilityViolations(office);

  await office.getByRole('button', { name: 'New job' }).click();
  await office.getByRole('button', { name: 'Create job' }).click();
  await expect(office.getByText('Order number is required.')).toBeVisible();
  await expectNoAccessibilityViolations(office);
});
