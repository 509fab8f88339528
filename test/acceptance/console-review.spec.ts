import { signInDispatcher } from '../../dev/environment/dispatcher';
import { TEST_PORTS } from '../../dev/environment/test-ports';
import { firestore, readDocument } from '../support/emulators';
import {
  seedCompany,
  seedFeedback,
  seedInstaller,
  seedJob,
  seedPhoto,
  seedSignature,
} from '../support/seed';
import { expect, expectNoAccessibilityViolations, test } from './support/fixtures';
import { openConsole } from './support/office';

const installerId = crypto.randomUUID();
const PANES = [{ position: 'Kitchen, left', widthMm: 1184, heightMm: 962 }];

/** Returns the instant at which the company's clock shows `time` on 10 March 2026. */
function toInstant(time) {
  return new Date(`2026-03-10T${time}:00+01:00`).toISOString();
}

function getCard(page, name) {
  return page.getByRole('region', { name });
}

function getTimelineItem(page, text) {
  return getCard(page, 'Timeline').getByRole('listitem').filter({ hasText: text });
}

async function openReview(page, overrides = {}) {
  const job = await seedJob({ installerId, status: 'completed', ...overrides });
  await openConsole(page, `/jobs/${job.id}`);
  await expect(page.getByText('Nothing reported yet')).toBeVisible();
  return job;
}

test.beforeEach(async () => {
  await seedCompany();
  await seedInstaller({ id: installerId });
});

test('steps arrive live with their source, both times and the time on site', async ({ office }) => {
  const job = await openReview(office);

  await seedFeedback(job, {
    source: 'watch',
    occurredAt: toInstant('08:05'),
    receivedAt: toInstant('11:40'),
  });
  await seedFeedback(job, {
    step: 'completed',
    fromStatus: 'on_site',
    toStatus: 'completed',
    occurredAt: toInstant('09:35'),
    receivedAt: toInstant('11:41'),
  });

  await expect(getTimelineItem(office, 'Arrived')).toContainText('10 Mar 2026, 08:05');
  await expect(getTimelineItem(office, 'Arrived')).toContainText(
    'Jonas Keller · Watch · Received 11:40',
  );
  await expect(getCard(office, 'Timeline')).toContainText('Time on site: 1 hr 30 min');
});

test('a step that was not applied keeps its note and measurements', async ({ office }) => {
  const job = await openReview(office);

  await seedFeedback(job, {
    step: 'measure_differs',
    syncState: 'rejected',
    toStatus: null,
    note: 'The frame is warped',
    panes: PANES,
  });

  const item = getTimelineItem(office, 'Not applied');
  await expect(item).toContainText('The frame is warped');
  await expect(item.getByRole('cell')).toHaveText(['Kitchen, left', '1184', '962']);
});

test('an office change shows who changed what, and why', async ({ office }) => {
  const job = await openReview(office, { status: 'scheduled' });
  const { runCommand } = await signInDispatcher(TEST_PORTS);

  await runCommand('setJobStatus', {
    jobId: job.id,
    expectedStatus: 'scheduled',
    status: 'cancelled',
    reason: 'The customer moved out',
  });

  const item = getTimelineItem(office, 'Job cancelled');
  await expect(item).toContainText('dispatcher@glaserei.example');
  await expect(item).toContainText('Status: Scheduled → Cancelled');
  await expect(item).toContainText('The customer moved out');
});

test('the keyboard opens, pages and closes the lightbox', async ({ office }) => {
  const job = await openReview(office);
  await seedPhoto(job, { category: 'damage', takenAt: toInstant('08:10') });
  await seedPhoto(job, { category: 'installation', takenAt: toInstant('09:20') });
  const tiles = getCard(office, 'Photos').getByRole('button');
  await expect(tiles).toHaveCount(2);

  await tiles.first().press('Enter');
  await expect(office.getByRole('button', { name: 'Previous photo' })).toBeFocused();
  await office.keyboard.press('ArrowRight');

  const lightbox = office.getByRole('dialog', { name: 'Photo 2 of 2' });
  await expect(lightbox.getByRole('img', { name: 'Installation' })).toHaveJSProperty(
    'naturalWidth',
    640,
  );
  await office.keyboard.press('Escape');
  await expect(tiles.first()).toBeFocused();
});

test('a note and a photo can be left out of the report', async ({ office }) => {
  const job = await openReview(office);
  const step = await seedFeedback(job, { note: 'Meant for the office only' });
  const photo = await seedPhoto(job);

  const noteSwitch = office.getByRole('switch', { name: 'Leave this note out of the report' });
  await noteSwitch.press('Space');
  await expect(noteSwitch).toBeChecked();
  await getCard(office, 'Photos').getByRole('button').click();
  await office.getByRole('switch', { name: 'Leave this photo out of the report' }).click();
  await office.keyboard.press('Escape');

  await expect(getCard(office, 'Photos')).toContainText('Not in report');
  expect((await readDocument('jobs', job.id)).excludedRecordIds).toEqual([step.id, photo.id]);
});

test('the acceptance shows what was signed, even after the job is edited', async ({ office }) => {
  const job = await openReview(office);
  await seedSignature(job, {
    signerRole: 'tenant',
    acceptance: 'with_reservations',
    reservations: 'Scratch on the frame',
  });

  await firestore.collection('jobs').doc(job.id).update({ workDescription: 'Replace two doors' });

  await expect(getCard(office, 'Details')).toContainText('Replace two doors');
  const acceptance = getCard(office, 'Acceptance');
  await expect(acceptance).toContainText('Replace the shop window');
  await expect(acceptance).toContainText('Scratch on the frame');
  await expect(acceptance).toContainText('Tenant');
  await expect(acceptance.getByRole('img', { name: 'Signature of Petra Vogel' })).toHaveJSProperty(
    'naturalWidth',
    600,
  );
});

test('a job links to the other visits of its order', async ({ office }) => {
  const job = await openReview(office);
  const followUpJob = await seedJob({
    installerId,
    orderId: job.id,
    previousJobId: job.id,
    date: '2027-03-24',
  });

  await getCard(office, 'Visits of this order').getByRole('link', { name: '24 Mar 2027' }).click();

  await expect(office).toHaveURL(`/jobs/${followUpJob.id}`);
});

test('markup, formulas and Polish, Turkish and Cyrillic names stay text', async ({ office }) => {
  const texts = {
    reference: '../x',
    street: '<img src=x onerror="throw 1">',
    contactName: 'Łukasz Żółć, İpek Işık, Дмитрий Щукин',
    workDescription: '=SUM(A1) {{reference}} $t(common.loading)',
    notes: '<script>throw 1</script>',
  };
  const job = await openReview(office, texts);
  await seedSignature(job, { signerName: '<b>$t(common.loading) {{name}} $&</b>' });

  for (const text of Object.values(texts))
    await expect(office.getByRole('main')).toContainText(text);
  await expect(getCard(office, 'Timeline')).toContainText(
    'Signed by <b>$t(common.loading) {{name}} $&</b>',
  );

  await office.goto(`/?date=${job.date}`);
  await expect(getCard(office, 'Schedule').getByRole('link')).toContainText(texts.street);
});

test('an unknown or malformed job id shows that the job was not found', async ({ office }) => {
  await openConsole(office, `/jobs/${crypto.randomUUID()}`);
  await expect(office.getByRole('heading', { name: 'Job not found' })).toBeVisible();

  await office.goto('/jobs/a%2Fb');
  await expect(office.getByRole('heading', { name: 'Job not found' })).toBeVisible();
});

test('accessibility: job review and lightbox', async ({ office }) => {
  const job = await openReview(office, { status: 'measure_issue', priority: 'emergency' });
  await seedFeedback(job, { step: 'measure_differs', note: 'The frame is warped', panes: PANES });
  await seedPhoto(job);
  await seedSignature(job);
  await expect(office.getByRole('img', { name: 'Signature of Petra Vogel' })).toBeVisible();
  await expectNoAccessibilityViolations(office);

  await getCard(office, 'Photos').getByRole('button').click();
  await expect(office.getByRole('img', { name: 'Installation' })).toBeVisible();
  await expectNoAccessibilityViolations(office);
});
