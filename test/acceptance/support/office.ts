import { expect, type Page } from '@playwright/test';
import { createDispatcherToken } from '../../../dev/environment/dispatcher';
import { TEST_PORTS } from '../../../dev/environment/test-ports';

/** Opens `path` as the dispatcher, creating the membership if needed, and waits for the page. */
export async function openConsole(page: Page, path = '/') {
  const customToken = await createDispatcherToken(TEST_PORTS);
  // A URL that differs only in its fragment would not load the page again.
  await page.goto('about:blank');
  await page.goto(`${path}#customToken=${customToken}`);
  await expect(page.getByRole('banner')).toBeVisible();
}

/** Freezes the page's clock at a wall-clock time of the test company. `date` must be in winter time. */
export function setCompanyTime(page: Page, date: string, time: string) {
  return page.clock.setFixedTime(`${date}T${time}:00+01:00`);
}

export async function fillRequiredJobFields(dialog, installerId: string) {
  await dialog.getByLabel('Order number').fill('A-2001');
  await dialog.getByLabel('Contact name').fill('Petra Vogel');
  await dialog.getByLabel('Street and number').fill('Lindenallee 12');
  await dialog.getByLabel('Postcode').fill('01067');
  await dialog.getByLabel('City').fill('Dresden');
  await dialog.getByLabel('Installer').selectOption(installerId);
  await dialog.getByLabel('Start').fill('23:00');
  await dialog.getByLabel('End').fill('01:00');
}
