import { createDefaultRule } from '@glazeday/domain/starter-rules';
import { readCollection } from '../support/emulators';
import { expect, setPhoneNetwork, test } from './support/fixtures';
import { cancelJob } from './support/office-commands';
import {
  expectSynced,
  getButton,
  getStatusPanel,
  getVisibleText,
  moveToBackground,
  startOnJob,
} from './support/phone';

const STEP_LABELS =
  /^(Arrived|Completed|Follow-up appointment|Customer not found|Measurements differ)$/;
const COMMIT_URL = /documents:commit/;
const MAX_RECONNECT_DELAY_MS = 10_000;

test('check 4: only the steps that the office allows are shown', async ({ phone }) => {
  await startOnJob(
    phone,
    {},
    {
      rules: [createDefaultRule('scheduled', 'arrived'), createDefaultRule('on_site', 'completed')],
    },
  );

  await expect(getButton(phone, STEP_LABELS)).toHaveText(['Arrived']);
});

test('a job without rules offers a call to the office', async ({ phone }) => {
  await startOnJob(phone, {}, { rules: [] });

  await expect(getVisibleText(phone, 'No actions – contact office')).toBeVisible();
  await expect(getButton(phone, 'Call the office')).toBeVisible();
});

test('a finished job leads back to Today', async ({ phone }) => {
  await startOnJob(phone, { status: 'completed' });

  await getButton(phone, 'Back to Today').click();

  await expect(phone.getByRole('heading', { name: 'Today' })).toBeVisible();
});

test('More scrolls the other steps into view', async ({ phone }) => {
  await phone.setViewportSize({ width: 320, height: 568 });
  await startOnJob(phone);
  await expect(getButton(phone, 'Customer not found')).not.toBeInViewport();

  await getButton(phone, 'More').click();

  await expect(getButton(phone, 'Customer not found')).toBeInViewport();
});

test('check 5: a step tapped offline shows at once and is sent when the network returns', async ({
  phone,
}) => {
  const job = await startOnJob(phone);
  await setPhoneNetwork('offline');

  await getButton(phone, 'Arrived').click();

  await expect(getStatusPanel(phone)).toContainText('On site');
  await expect(getStatusPanel(phone)).toContainText('Offline · 1 pending');
  expect(await readCollection('feedback')).toEqual([]);

  await setPhoneNetwork('online');

  await expect
    .poll(() => readCollection('feedback'), { timeout: MAX_RECONNECT_DELAY_MS })
    .toMatchObject([{ jobId: job.id, step: 'arrived', source: 'phone' }]);
  await expectSynced(phone);
});

test('check 6: a step whose reply is dropped after the insert is stored once', async ({
  phone,
}) => {
  await startOnJob(phone);
  const commitBodies = [];
  await phone.route(COMMIT_URL, async (route) => {
    commitBodies.push(route.request().postData());
    if (commitBodies.length > 1) return route.continue();
    expect((await route.fetch()).ok()).toBe(true);
    await route.abort('connectionreset');
  });

  await getButton(phone, 'Arrived').click();
  await expect.poll(() => commitBodies.length).toBeGreaterThan(1);
  await expectSynced(phone);

  const rows = await readCollection('feedback');
  expect(rows).toMatchObject([{ step: 'arrived', syncState: 'sent' }]);
  for (const body of commitBodies) expect(body).toContain(`feedback/${rows[0].id}`);
});

test('the second tap of a double tap does not hit the button that appears next', async ({
  phone,
}) => {
  const rules = [
    createDefaultRule('scheduled', 'arrived'),
    createDefaultRule('on_site', 'customer_absent'),
  ];
  await startOnJob(phone, {}, { rules });
  // Taps the same point as soon as the next button is drawn, whatever the machine's speed.
  await getButton(phone, 'Arrived').evaluate((button) => {
    const { x, y, width, height } = button.getBoundingClientRect();
    new MutationObserver((_mutations, observer) => {
      if (button.isConnected) return;
      observer.disconnect();
      document.elementFromPoint(x + width / 2, y + height / 2).click();
    }).observe(document.body, { childList: true, subtree: true });
  });

  await getButton(phone, 'Arrived').click();
  await getButton(phone, 'Customer not found').click({ trial: true });
  await expectSynced(phone);

  expect(await readCollection('feedback')).toMatchObject([{ step: 'arrived' }]);
});

test('a step on a job that the office cancelled meanwhile is reported as not applied', async ({
  phone,
}) => {
  const job = await startOnJob(phone);
  await setPhoneNetwork('offline');
  await getButton(phone, 'Arrived').click();
  await expect(getStatusPanel(phone)).toContainText('1 pending');

  await cancelJob(job);
  await setPhoneNetwork('online');

  await expect(
    getVisibleText(phone, 'Office changed this job; action not applied'),
  ).toBeInViewport();
  await expect(getStatusPanel(phone)).toContainText('Cancelled');
});

test('the sync queue explains a waiting step, and Retry now sends it', async ({ phone }) => {
  const job = await startOnJob(phone);
  await moveToBackground(phone);
  await phone.route('**', (route) => route.abort());
  await getButton(phone, 'Arrived').click();

  await getStatusPanel(phone).click();

  const entry = phone.getByTestId('queue-entry');
  await expect(entry).toContainText(`Arrived${job.reference} · ${job.street}`);
  await expect(entry).toContainText('No connection');

  // After the third attempt, the backoff is longer than the timeout of an assertion.
  await expect(async () => {
    await getButton(phone, 'Retry now').click();
    expect(await entry.textContent()).toMatch(/[3-9] attempts/);
  }).toPass();
  await phone.unroute('**');
  await getButton(phone, 'Retry now').click();

  await expect(getVisibleText(phone, 'Everything is sent')).toBeVisible();
  expect(await readCollection('feedback')).toHaveLength(1);
});
