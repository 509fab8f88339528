import { DISPATCHER, createDispatcherToken } from '../../dev/environment/dispatcher';
import { TEST_PORTS } from '../../dev/environment/test-ports';
import { listInbox } from '../../dev/hub/inbox';
import { firestore } from '../support/emulators';
import { seedCompany, seedInstaller, seedJob } from '../support/seed';
import { expect, expectNoAccessibilityViolations, test } from './support/fixtures';
import { openConsole } from './support/office';

function getTitle(page) {
  return page.getByRole('heading', { level: 1 });
}

async function submitEmail(page, email) {
  await page.getByLabel('E-mail address').fill(email);
  await page.keyboard.press('Enter');
}

async function requestLink(page, { email = DISPATCHER.email, path = '/' } = {}) {
  await createDispatcherToken(TEST_PORTS);
  await page.goto(path);
  await submitEmail(page, email);
  await expect(getTitle(page)).toHaveText('Check your inbox');
  const messages = await listInbox(TEST_PORTS);
  return messages.find((message) => message.to === email).link;
}

test('the e-mail link signs a member in and leads to the page that they asked for', async ({
  office,
}) => {
  await office.goto(await requestLink(office, { path: '/?date=2027-03-10' }));

  await expect(getTitle(office)).toHaveText('Day board');
  await expect(office).toHaveURL('/?date=2027-03-10');
});

test('a link that is opened in another browser works only with its own address', async ({
  office,
}) => {
  const link = await requestLink(office);
  await office.evaluate(() => localStorage.clear());
  await office.goto(link);
  await expect(getTitle(office)).toHaveText('Confirm your address');

  await submitEmail(office, 'colleague@glaserei.example');
  await expect(office.getByRole('alert')).toHaveText('The link was sent to a different address.');

  await submitEmail(office, DISPATCHER.email);
  await expect(getTitle(office)).toHaveText('Day board');
});

test('a used link does not sign in again after signing out', async ({ office }) => {
  const link = await requestLink(office);
  const redirect = await fetch(link, { redirect: 'manual' });
  const consoleLink = redirect.headers.get('location');
  await office.goto(consoleLink);
  await office.getByRole('button', { name: 'Sign out' }).click();
  await expect(getTitle(office)).toHaveText('Sign in to the office');

  await office.goto(consoleLink);
  await submitEmail(office, DISPATCHER.email);

  await expect(office.getByRole('alert')).toContainText('expired or was already used');
  await expect(office.getByRole('button', { name: 'Send sign-in link' })).toBeVisible();
});

test('an account without a membership gets no access', async ({ office }) => {
  await office.goto(await requestLink(office, { email: 'stranger@example.com' }));

  await expect(getTitle(office)).toHaveText('No access yet');
  await expect(office.getByRole('navigation')).toHaveCount(0);
});

test('an open console closes when its membership is removed', async ({ office }) => {
  await seedCompany();
  const job = await seedJob({ installerId: (await seedInstaller()).id });
  await openConsole(office, `/jobs/${job.id}`);
  await expect(office.getByText(job.contactName)).toBeVisible();

  await firestore.collection('officeMembers').doc(DISPATCHER.id).delete();

  await expect(getTitle(office)).toHaveText('Your access was removed');
  await expect(office.getByText(job.contactName)).toHaveCount(0);
});

test('an invalid address is named and kept', async ({ office }) => {
  await office.goto('/');
  await submitEmail(office, 'dispatcher@');

  await expect(office.getByRole('alert')).toContainText('E-mail address must look like');
  await expect(office.getByLabel('E-mail address')).toHaveValue('dispatcher@');
});

test('accessibility: console sign-in', async ({ office }) => {
  await office.goto('/');
  await submitEmail(office, '');
  await expect(office.getByRole('alert')).toBeVisible();
  await expectNoAccessibilityViolations(office);

  const link = await requestLink(office, { email: 'stranger@example.com' });
  await expectNoAccessibilityViolations(office);

  await office.goto(link);
  await expect(getTitle(office)).toHaveText('No access yet');
  await expectNoAccessibilityViolations(office);
});
