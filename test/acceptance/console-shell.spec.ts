import { seedCompany } from '../support/seed';
import { expect, expectNoAccessibilityViolations, test } from './support/fixtures';
import { openConsole } from './support/office';

test.beforeEach(() => seedCompany());

test('the first Tab stop skips to the content', async ({ office }) => {
  await openConsole(office, '/unknown-page');
  await office.keyboard.press('Tab');
  await expect(office.getByRole('link', { name: 'Skip to content' })).toBeFocused();

  await office.keyboard.press('Enter');

  await expect(office.getByRole('main')).toBeFocused();
});

test('the keyboard reaches the job search from any page', async ({ office }) => {
  await openConsole(office);
  await expect(office.getByText('No active installers')).toBeVisible();

  await office.keyboard.press('Control+k');
  await office.keyboard.type('Vogel & Co');
  await office.keyboard.press('Enter');

  await expect(office).toHaveURL('/jobs?search=Vogel+%26+Co');
});

test('a page whose code fails to load offers a reload and keeps the navigation', async ({
  office,
}) => {
  await office.route('**/DayBoardPage-*.js', (route) => route.abort());
  await openConsole(office);
  await expect(office.getByText('This page could not be shown')).toBeVisible();
  await expect(office.getByRole('navigation')).toBeVisible();

  await office.unrouteAll();
  await office.getByRole('button', { name: 'Reload' }).click();

  await expect(office.getByRole('heading', { name: 'Day board' })).toBeVisible();
});

test('accessibility: console not-found page and navigation drawer', async ({ office }) => {
  await office.setViewportSize({ width: 390, height: 800 });
  await office.emulateMedia({ reducedMotion: 'reduce' });
  await openConsole(office, '/unknown-page');
  await expect(office.getByRole('heading', { name: 'Page not found' })).toBeVisible();
  await expectNoAccessibilityViolations(office);

  await office.getByRole('button', { name: 'Open menu' }).click();
  await expect(office.getByRole('dialog').getByRole('link', { name: 'Day board' })).toBeVisible();
  await expectNoAccessibilityViolations(office);
});

test.describe('in a German browser', () => {
  test.use({ locale: 'de-DE' });

  test('the console uses German texts and dates', async ({ office }) => {
    await openConsole(office, '/?date=2027-03-10');

    await expect(office.getByRole('heading', { name: 'Tagesplan' })).toBeVisible();
    await expect(office.getByText('Mittwoch, 10. März 2027')).toBeVisible();
  });
});
