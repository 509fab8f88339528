import type { Job } from '@glazeday/domain/job';
import type { Page } from '@playwright/test';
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

/** Fails for visible text that is wider than its box or extends beyond the viewport. */
export async function expectTextToFit(phone: Page) {
  const overflowingTexts = await phone
    .locator('div[dir="auto"], [role="heading"]')
    .filter({ visible: true })
    .evaluateAll((elements) => {
      if (elements.length === 0) throw new Error('The page has no text elements');
      return elements
        .filter((element) => {
          const { left, right } = element.getBoundingClientRect();
          return left < 0 || right > innerWidth || element.scrollWidth > element.clientWidth;
        })
        .map((element) => element.textContent);
    });
  expect(overflowingTexts).toEqual([]);
}

/** The periodic device check does not run in the background. */
export function moveToBackground(phone) {
  return phone.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
}
