import { AxeBuilder } from '@axe-core/playwright';
import { test as baseTest, expect, type Page } from '@playwright/test';
import { getOrigin } from '../../../dev/environment/addresses';
import { TEST_PORTS } from '../../../dev/environment/test-ports';
import { resetEmulators } from '../../support/emulators';

export const HUB_ORIGIN = getOrigin(TEST_PORTS.hub);
export const PHONE_ORIGIN = getOrigin(TEST_PORTS.phone);
const OFFICE_ORIGIN = getOrigin(TEST_PORTS.office);

/** Operates the dev page's network switch. The phone page can still be reloaded while it is off. */
export async function setPhoneNetwork(state: 'online' | 'offline') {
  await fetch(`${HUB_ORIGIN}/api/network/${state}`, { method: 'PUT' });
}

export async function expectNoAccessibilityViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .setLegacyMode()
    .analyze();
  const findings = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect(findings).toEqual([]);
}

/** Provides a blank page and fails the test if the page throws an uncaught error. */
async function providePage(browser, contextOptions, provide) {
  const context = await browser.newContext(contextOptions);
  const pageErrors: string[] = [];
  context.on('weberror', (webError) => pageErrors.push(webError.error().message));
  await provide(await context.newPage());
  await context.close();
  expect(pageErrors).toEqual([]);
}

export const test = baseTest.extend<{ emptyBackend: void; phone: Page; office: Page }>({
  emptyBackend: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provide) => {
      await resetEmulators();
      await setPhoneNetwork('online');
      await provide();
    },
    { auto: true },
  ],
  phone: ({ browser, locale }, provide) =>
    providePage(
      browser,
      { baseURL: PHONE_ORIGIN, locale, viewport: { width: 390, height: 844 } },
      provide,
    ),
  office: ({ browser, locale }, provide) =>
    providePage(
      browser,
      { baseURL: OFFICE_ORIGIN, locale, viewport: { width: 1440, height: 900 } },
      provide,
    ),
});

export { expect };
