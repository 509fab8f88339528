import { describe, expect } from 'vitest';
import { buildJobFields } from '../../../../test/support/builders';
import { readDocument } from '../../../../test/support/emulators';
import { buildRefusal, readPushedTokens, test } from '../../../../test/support/office-commands';
import { seedDevice, seedFeedback, seedJob } from '../../../../test/support/seed';

const jobId = crypto.randomUUID();

function buildBooking(previousJob, installer) {
  return { jobId, previousJobId: previousJob.id, fields: buildJobFields(installer.id) };
}

test('links the two jobs and marks the earlier one as handled', async ({
  runCommand,
  installer,
}) => {
  const previousJob = await seedJob({ status: 'follow_up', orderId: crypto.randomUUID() });

  await runCommand('bookFollowUp', buildBooking(previousJob, installer));

  expect(await readDocument('jobs', jobId)).toMatchObject({
    status: 'scheduled',
    orderId: previousJob.orderId,
    previousJobId: previousJob.id,
  });
  expect(await readDocument('jobs', previousJob.id)).toMatchObject({
    status: 'follow_up',
    followUpJobId: jobId,
    isStatusHandled: true,
  });
});

test('copies the notes and measurements of the whole order', async ({ runCommand, installer }) => {
  const oldestReport = {
    feedbackId: crypto.randomUUID(),
    date: '2027-01-04',
    step: 'follow_up',
    note: 'Needs scaffolding',
    panes: [],
  };
  const panes = [{ position: 'Left', widthMm: 1180, heightMm: 2040 }];
  const previousJob = await seedJob({ status: 'measure_issue', earlierReports: [oldestReport] });
  await seedFeedback(previousJob, { step: 'arrived' });
  const feedback = await seedFeedback(previousJob, { step: 'measure_differs', panes });

  await runCommand('bookFollowUp', buildBooking(previousJob, installer));

  expect((await readDocument('jobs', jobId)).earlierReports).toEqual([
    oldestReport,
    { feedbackId: feedback.id, date: previousJob.date, step: 'measure_differs', note: null, panes },
  ]);
});

test('accepts a repeated submit', async ({ runCommand, installer }) => {
  const booking = buildBooking(await seedJob({ status: 'follow_up' }), installer);
  await runCommand('bookFollowUp', booking);

  await expect(runCommand('bookFollowUp', booking)).resolves.toBeNull();
});

test('refuses a second follow-up', async ({ runCommand, installer }) => {
  const followUpJob = await seedJob({});
  const previousJob = await seedJob({ status: 'follow_up', followUpJobId: followUpJob.id });

  await expect(
    runCommand('bookFollowUp', buildBooking(previousJob, installer)),
  ).rejects.toMatchObject(buildRefusal('follow_up_exists'));
});

test('replaces a cancelled follow-up', async ({ runCommand, installer }) => {
  const followUpJob = await seedJob({ status: 'cancelled' });
  const previousJob = await seedJob({ status: 'follow_up', followUpJobId: followUpJob.id });

  await runCommand('bookFollowUp', buildBooking(previousJob, installer));

  expect(await readDocument('jobs', previousJob.id)).toMatchObject({ followUpJobId: jobId });
});

test('refuses a job that the installer completed meanwhile', async ({ runCommand, installer }) => {
  const previousJob = await seedJob({ status: 'completed' });

  await expect(
    runCommand('bookFollowUp', buildBooking(previousJob, installer)),
  ).rejects.toMatchObject(buildRefusal('status_conflict'));
});

describe('handling the alert of a step that arrived after the booking', () => {
  const panes = [{ position: 'Left', widthMm: 1175, heightMm: 2040 }];

  async function handleLateStep(runCommand, installer) {
    const previousJob = await seedJob({ status: 'measure_issue' });
    await runCommand('bookFollowUp', buildBooking(previousJob, installer));
    await seedDevice(installer.id, { pushToken: 'next-installer' });
    await seedFeedback(previousJob, { step: 'measure_differs', panes });
    await runCommand('markAlertHandled', {
      target: 'status',
      jobId: previousJob.id,
      expectedStatus: 'measure_issue',
    });
  }

  test('copies its measurements to the follow-up', async ({ runCommand, installer }) => {
    await handleLateStep(runCommand, installer);

    expect((await readDocument('jobs', jobId)).earlierReports).toMatchObject([{ panes }]);
  });

  test("sends a push to the follow-up's installer", async ({ runCommand, installer }) => {
    await handleLateStep(runCommand, installer);

    expect(await readPushedTokens()).toEqual(['next-installer']);
  });
});

test('cancelling the follow-up restores the alert of the earlier job', async ({
  runCommand,
  installer,
}) => {
  const previousJob = await seedJob({ status: 'measure_issue' });
  await runCommand('bookFollowUp', buildBooking(previousJob, installer));

  await runCommand('setJobStatus', {
    jobId,
    expectedStatus: 'scheduled',
    status: 'cancelled',
    reason: 'The pane was not delivered',
  });

  expect(await readDocument('jobs', previousJob.id)).toMatchObject({ isStatusHandled: false });
});
