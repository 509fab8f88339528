import { addDays } from '@glazeday/domain/calendar';
import { de } from '../../phone/src/i18n/de';
import { en } from '../../phone/src/i18n/en';
import { getToday } from '../support/builders';
import { seedActivationCode, seedPhoto, seedSignature } from '../support/seed';
import { expect, expectNoAccessibilityViolations, setPhoneNetwork, test } from './support/fixtures';
import { cancelJob, lockPhone } from './support/office-commands';
import {
  addPane,
  expectSynced,
  expectTextToFit,
  getButton,
  getStatusPanel,
  getVisibleText,
  openJob,
  seedInstallerDay,
  submitActivationCode,
} from './support/phone';

const PANE = { position: 'Wohnzimmer, Terrassentür links', widthMm: 118, heightMm: 2140 };

async function seedFullDay() {
  const yesterday = addDays(getToday(), -1);
  const earlierReport = {
    feedbackId: crypto.randomUUID(),
    date: yesterday,
    step: 'measure_differs',
    note: 'Rahmen verzogen',
    panes: [PANE],
  };
  const { installer, jobs } = await seedInstallerDay([
    {
      street: 'Bürgermeister-Schwarzenberger-Straße 128a',
      contactName: 'Dr. Małgorzata Brzęczyszczykiewicz-Öztürk',
      priority: 'emergency',
      status: 'on_site',
      visit: 2,
      notes: 'Schlüssel liegt bei der Wohnungsverwaltungsgesellschaft',
      earlierReports: [earlierReport],
    },
    { date: yesterday, priority: 'urgent' },
    { status: 'customer_absent' },
    { date: addDays(getToday(), 1) },
  ]);
  await seedPhoto(jobs[0], { category: 'damage' });
  await seedSignature(jobs[0], { visit: 1 });
  return { job: jobs[0], code: await seedActivationCode(installer.id) };
}

/** Opens every screen, sheet and dialog in the language of `texts` and calls `checkPage` on each. */
async function visitScreens(phone, texts, checkPage) {
  const { job, code } = await seedFullDay();
  const pressButton = (label) => getButton(phone, label).click();

  function checkScreen(name, expectedText) {
    return test.step(name, async () => {
      await expect(getVisibleText(phone, expectedText)).toBeInViewport();
      await checkPage(phone);
    });
  }

  await phone.goto('/');
  await submitActivationCode(phone, 'ACD');
  await checkScreen('Activation', texts.common.validation.invalid_code);
  await submitActivationCode(phone, code);
  await expectSynced(phone);
  await checkScreen('Today', job.street);

  await pressButton(texts.account.title);
  await checkScreen('Account', texts.account.installer);
  await pressButton(texts.common.back);

  await openJob(phone, job);
  await checkScreen('Job Detail', job.street);
  await pressButton(texts.jobs.step.completed);
  await checkScreen('Missing documents', texts.steps.missing.addSignature);
  await pressButton(texts.common.close);
  await pressButton(texts.jobs.step.follow_up);
  await checkScreen('Follow-up sheet', texts.steps.date.choose);
  await pressButton(texts.common.close);

  await pressButton(texts.jobs.step.measure_differs);
  await addPane(phone, PANE);
  await checkScreen('Measurements sheet', texts.steps.panes.widthMm);
  await pressButton(texts.steps.send);
  await checkScreen('Size question', texts.steps.paneWarning.title);
  await setPhoneNetwork('offline');
  await pressButton(texts.steps.paneWarning.confirm);

  await getStatusPanel(phone).click();
  await checkScreen('Sync Queue', texts.queue.wait.network);
  await pressButton(texts.common.back);
  await cancelJob(job);
  await setPhoneNetwork('online');
  await checkScreen('Rejection', texts.queue.rejection.job_changed);

  await lockPhone();
  await checkScreen('Locked', texts.activation.locked.title);
}

test('accessibility: Activation, Today, Account, Job Detail, its sheets, Sync Queue and Locked', async ({
  phone,
}) => {
  await visitScreens(phone, en, expectNoAccessibilityViolations);
});

test.describe('in German', () => {
  test.use({ locale: 'de-DE' });

  test('the phone screens fit a width of 320 px, with large text too', async ({ phone }) => {
    await phone.setViewportSize({ width: 320, height: 568 });
    await visitScreens(phone, de, expectTextToFit);
  });
});
