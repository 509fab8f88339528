import { readCollection } from '../support/emulators';
import { seedActivationCode } from '../support/seed';
import {
  expect,
  expectNoAccessibilityViolations,
  HUB_ORIGIN,
  setPhoneNetwork,
  test,
} from './support/fixtures';
import {
  expectSynced,
  getButton,
  getStatusPanel,
  seedInstallerDay,
  submitActivationCode,
} from './support/phone';

/** Opens the dev page, which shows the phone beside the stand-in watch, and activates the phone. */
async function pairWatch(page, jobOverrides = [{}]) {
  const { installer, jobs } = await seedInstallerDay(jobOverrides);
  await page.goto(HUB_ORIGIN);
  const phone = page.frameLocator('iframe[title=Phone]');
  const watch = page.getByRole('region', { name: 'Watch screen' });
  await submitActivationCode(phone, await seedActivationCode(installer.id));
  await expectSynced(phone);
  return { phone, watch, job: jobs[0] };
}

test('check 10: Arrived on the watch is queued on the phone with source watch', async ({
  page,
}) => {
  const { phone, watch, job } = await pairWatch(page);
  await setPhoneNetwork('offline');

  await getButton(watch, 'Arrived').click();

  await expect(watch).toContainText('Saved on phone');
  await expect(getStatusPanel(phone)).toContainText('1 pending');
  await setPhoneNetwork('online');
  await expect
    .poll(() => readCollection('feedback'))
    .toMatchObject([{ jobId: job.id, step: 'arrived', source: 'watch' }]);
});

test('a watch tap out of reach is confirmed only after a retry in reach', async ({ page }) => {
  const { watch } = await pairWatch(page);
  const reachSwitch = page.getByRole('switch', { name: 'Phone out of reach' });
  await expect(getButton(watch, 'Arrived')).toBeVisible();

  await reachSwitch.check();
  await getButton(watch, 'Arrived').click();
  await expect(watch).toContainText('Phone not reachable');
  await reachSwitch.uncheck();
  await getButton(watch, 'Try again').click();

  await expect(watch).toContainText('Saved on phone');
  await expect.poll(() => readCollection('feedback')).toHaveLength(1);
});

test.describe('in German', () => {
  test.use({ locale: 'de-DE' });

  test('accessibility: the next job and the day list on the watch', async ({ page }) => {
    const { watch } = await pairWatch(page, [{}, { street: 'Altmarkt 3', priority: 'emergency' }]);

    await expect(watch.getByRole('link', { name: 'Petra Vogel anrufen' })).toBeVisible();
    await expectNoAccessibilityViolations(page);
    await getButton(watch, 'Alle Aufträge').click();

    await expect(watch.getByRole('listitem')).toHaveText([/Notdienst.*Altmarkt 3/, /Lindenallee/]);
    await expectNoAccessibilityViolations(page);
  });
});
