import { firestore } from '../support/emulators';
import {
  seedCompany,
  seedDocument,
  seedFeedback,
  seedInstaller,
  seedJob,
  seedSignature,
} from '../support/seed';
import { expect, test } from './support/fixtures';
import { openConsole, setCompanyTime } from './support/office';

const TODAY = '2027-03-10';
const LAST_MONTH = '2027-02-10';
const installerId = crypto.randomUUID();

function seedOwnJob(overrides) {
  return seedJob({ installerId, date: TODAY, ...overrides });
}

async function openAttentionPanel(page, time = '07:00') {
  await setCompanyTime(page, TODAY, time);
  await openConsole(page);
  return page.getByRole('region', { name: 'Needs attention' });
}

async function seedEveryAlert() {
  await seedOwnJob({ slotStart: '15:00', slotEnd: '16:00', priority: 'emergency' });
  await seedOwnJob({ slotStart: '08:00', slotEnd: '11:00' });
  await seedOwnJob({ slotStart: '10:00', slotEnd: '12:00' });
  for (const status of ['on_site', 'customer_absent', 'measure_issue', 'follow_up']) {
    await seedOwnJob({ date: LAST_MONTH, status });
  }
  const completedJob = await seedOwnJob({ date: LAST_MONTH, status: 'completed' });
  await seedOwnJob({ date: '2027-03-12', previousJobId: completedJob.id });
  await seedFeedback(completedJob, { syncState: 'rejected', toStatus: null, needsAttention: true });
  await seedSignature(completedJob, {
    acceptance: 'with_reservations',
    reservations: 'Scratch on the frame',
    needsAttention: true,
  });
}

test.beforeEach(async () => {
  await seedCompany();
  await seedInstaller({ id: installerId });
});

test('every kind of problem is listed across days, the most urgent first', async ({ office }) => {
  await seedEveryAlert();
  const panel = await openAttentionPanel(office, '09:00');

  await expect(panel.getByRole('heading', { level: 3 })).toHaveText([
    'Emergency not on the phone yet',
    'Late arrival',
    'Customer not found',
    'Step not applied',
    'Overlapping slots',
    'Still open from an earlier day',
    'Follow-up may not be needed',
    'Measurements differ',
    'Follow-up to book',
    'Accepted with reservations',
  ]);
});

test('every kind of item can be marked as handled by keyboard', async ({ office }) => {
  await seedEveryAlert();
  const panel = await openAttentionPanel(office, '09:00');
  const buttons = panel.getByRole('button', { name: 'Mark as handled' });

  for (let itemCount = 10; itemCount > 0; itemCount -= 1) {
    await expect(buttons).toHaveCount(itemCount);
    await buttons.first().press('Enter');
  }

  await expect(panel).toContainText('Nothing needs attention');
});

test('a job becomes late while the board is open', async ({ office }) => {
  await seedOwnJob({ slotStart: '08:00' });
  const panel = await openAttentionPanel(office, '08:10');
  await expect(panel).toContainText('Nothing needs attention');

  await setCompanyTime(office, TODAY, '08:20');

  await expect(panel).toContainText('The slot began 20 min');
});

test('an emergency leaves the list when the phone confirms it', async ({ office }) => {
  const job = await seedOwnJob({ priority: 'emergency' });
  const panel = await openAttentionPanel(office);
  await expect(panel).toContainText('Emergency not on the phone yet');

  await firestore.collection('jobs').doc(job.id).update({ deliveredAt: new Date() });

  await expect(panel).toContainText('Nothing needs attention');
});

test('booking the proposed follow-up resolves its item', async ({ office }) => {
  const lastFeedbackId = crypto.randomUUID();
  const job = await seedOwnJob({ status: 'follow_up', lastFeedbackId });
  await seedFeedback(job, {
    id: lastFeedbackId,
    step: 'follow_up',
    toStatus: 'follow_up',
    proposedDate: '2027-03-24',
  });
  const panel = await openAttentionPanel(office);
  await expect(panel).toContainText('Proposed date: 24 Mar 2027');

  await panel.getByRole('button', { name: 'Book follow-up' }).click();
  const dialog = office.getByRole('dialog');
  await expect(dialog.getByLabel('Date')).toHaveValue('2027-03-24');
  await dialog.getByRole('button', { name: 'Book' }).click();

  await expect(panel).toContainText('Nothing needs attention');
});

test('a report on a job with a follow-up offers no second booking', async ({ office }) => {
  const followUpJob = await seedOwnJob({ date: '2027-03-24' });
  await seedOwnJob({ status: 'measure_issue', followUpJobId: followUpJob.id });
  const panel = await openAttentionPanel(office);

  await expect(panel).toContainText('A follow-up is already booked');
  await expect(panel.getByRole('button', { name: 'Book follow-up' })).toBeHidden();
});

test('a follow-up is questioned when its earlier job is completed', async ({ office }) => {
  const job = await seedOwnJob({ date: LAST_MONTH, status: 'follow_up', isStatusHandled: true });
  await seedOwnJob({ date: '2027-03-12', previousJobId: job.id });
  const panel = await openAttentionPanel(office);
  await expect(panel).toContainText('Nothing needs attention');

  await firestore.collection('jobs').doc(job.id).update({ status: 'completed' });

  await expect(panel).toContainText('Follow-up may not be needed');
});

test('a deletion request is shown on the board', async ({ office }) => {
  await seedDocument('deletionRequests', { id: installerId, installerId, requestedAt: new Date() });

  await openConsole(office);

  await expect(office.getByRole('status').filter({ hasText: 'Jonas Keller' })).toContainText(
    /delet/i,
  );
});

test('a narrow window links to the list below the schedule', async ({ office }) => {
  await seedOwnJob({ status: 'customer_absent' });
  await office.setViewportSize({ width: 390, height: 450 });
  const panel = await openAttentionPanel(office);
  await expect(office.getByRole('group', { name: 'Jonas Keller' })).toBeVisible();
  await expect(panel).not.toBeInViewport();

  await office.getByRole('link', { name: '1 item needs attention' }).click();

  await expect(panel.getByText('Customer not found')).toBeInViewport();
});

test('an item stays, with a message, when it is marked as handled offline', async ({ office }) => {
  await seedOwnJob({ status: 'customer_absent' });
  const panel = await openAttentionPanel(office);
  await expect(panel).toContainText('Customer not found');
  await office.context().setOffline(true);

  await panel.getByRole('button', { name: 'Mark as handled' }).click();

  await expect(office.getByRole('region', { name: 'Notifications' })).toContainText(
    'No connection',
  );
  await expect(panel).toContainText('Customer not found');
});
