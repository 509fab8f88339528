import type { Job } from '@glazeday/domain/job';
import type { Page } from '@playwright/test';
import { COMPACT_FONT_SCALE } from '../../../phone/src/components/font-scale';
import { getNoonTimeZone, getToday } from '../../support/builders';
import { seedActivationCode, seedCompany, seedInstaller, seedJob } from '../../support/seed';
import { expect, PHONE_ORIGIN } from './fixtures';

/** Seeds the company, one installer and one job for each element of `jobOverrides`. */
export async function seedInstallerDay(jobOverrides: Partial<Job>[] = [{}], companyOptions?) {
  const date = getToday();
  const settings = { timeZone: getNoonTimeZone(), ...companyOptions?.settings };
  const [installer] = await Promise.all([
    seedInstaller(),
    seedCompany({ ...companyOptions, settings }),
  ]);
  const jobs = await Promise.all(
    jobOverrides.map((overrides) => seedJob({ installerId: installer.id, date, ...overrides })),
  );
  return { installer, jobs };
}

export function getButton(phone, name: string | RegExp) {
  return phone.getByRole('button', { name, exact: true });
}

/** Screens below the open one stay in the page, hidden. */
export function getVisibleText(phone, text: string | RegExp) {
  return phone.getByText(text, { exact: true }).filter({ visible: true });
}

export function getStatusPanel(phone) {
  return phone.getByTestId('status-panel').filter({ visible: true });
}

export function getJobCard(phone, job: Job) {
  return phone.getByTestId('job-card').filter({ hasText: job.street });
}

/** `phone` is a page or a frame that shows the Activation screen, in English or German. */
export async function submitActivationCode(phone, code: string, deviceName = 'Van phone') {
  await phone.getByLabel(/Activation code|Freischaltcode/).fill(code);
  await phone.getByLabel(/Device name|Gerätename/).fill(deviceName);
  await getButton(phone, /^(Activate|Freischalten)$/).click();
}

export async function expectSynced(phone) {
  await expect(getStatusPanel(phone)).toContainText(/Synced|Synchronisiert/);
}

/** Activates a fresh install and resolves when Today shows the first pull. */
export async function activatePhone(phone: Page, installerId: string) {
  const [code] = await Promise.all([seedActivationCode(installerId), phone.goto(PHONE_ORIGIN)]);
  await submitActivationCode(phone, code);
  await expectSynced(phone);
}

export async function openJob(phone, job: Job) {
  await getJobCard(phone, job).click();
  await expect(phone.getByRole('heading', { name: job.reference })).toBeVisible();
}

/** Seeds a day and shows it on Today. */
export async function startOnToday(phone: Page, jobOverrides?: Partial<Job>[], companyOptions?) {
  const day = await seedInstallerDay(jobOverrides, companyOptions);
  await activatePhone(phone, day.installer.id);
  return day;
}

/** Seeds one job and shows it on Job Detail. */
export async function startOnJob(phone: Page, overrides: Partial<Job> = {}, companyOptions?) {
  const { jobs } = await startOnToday(phone, [overrides], companyOptions);
  await openJob(phone, jobs[0]);
  return jobs[0];
}

/** Adds a pane to the open "Measurements differ" sheet, in English or German. */
export async function addPane(phone, { position, widthMm, heightMm }) {
  const panes = phone.getByRole('dialog').getByRole('group');
  const pane = panes.nth(await panes.count());
  await getButton(phone, /Add a pane|Scheibe hinzufügen/).click();
  await pane.getByLabel('Position').fill(position);
  await pane.getByLabel(/Width|Breite/).fill(String(widthMm));
  await pane.getByLabel(/Height|Höhe/).fill(String(heightMm));
}

function getTextElements(phone: Page) {
  return phone.locator('div[dir="auto"], [role="heading"]').filter({ visible: true });
}

/** Emulates the system's font scale, which changes text sizes and no other dimension. */
function setFontScale(phone: Page, fontScale: number) {
  return getTextElements(phone).evaluateAll(
    (elements: HTMLElement[], scales) => {
      for (const element of elements) {
        Object.assign(element.style, { fontSize: '', lineHeight: '' });
        const { fontSize, lineHeight } = getComputedStyle(element);
        const scale = element.closest('[data-testid="compact-view"]')
          ? scales.compact
          : scales.full;
        element.style.fontSize = `calc(${fontSize} * ${scale})`;
        element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
      }
    },
    { full: fontScale, compact: Math.min(fontScale, COMPACT_FONT_SCALE) },
  );
}

/** Returns the visible texts that are wider than their box or extend beyond the viewport. */
function findOverflowingTexts(phone: Page, options: { allowsEllipsis: boolean }) {
  return getTextElements(phone).evaluateAll((elements, { allowsEllipsis }) => {
    if (elements.length === 0) throw new Error('The page has no text elements');
    return elements
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        if (left < 0 || right > innerWidth) return true;
        if (allowsEllipsis && getComputedStyle(element).textOverflow === 'ellipsis') return false;
        return element.scrollWidth > element.clientWidth;
      })
      .map((element) => element.textContent);
  }, options);
}

/** Checks three font scales and ends on the default one. Only enlarged text may be truncated. */
export async function expectTextToFit(phone: Page) {
  for (const fontScale of [2, 1.5, 1]) {
    await setFontScale(phone, fontScale);
    const overflowingTexts = await findOverflowingTexts(phone, { allowsEllipsis: fontScale > 1 });
    expect(overflowingTexts, `overflowing texts at font scale ${fontScale}`).toEqual([]);
    const header = await phone.locator('[role="banner"]:visible').last().boundingBox();
    expect(header.height, `header height at font scale ${fontScale}`).toBeLessThan(
      phone.viewportSize().height / 2,
    );
  }
}

/** The periodic device check does not run in the background. */
export function moveToBackground(phone) {
  return phone.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
}
