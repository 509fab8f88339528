import { describe, expect } from 'vitest';
import { readDocument } from '../../../../test/support/emulators';
import { buildRefusal, test } from '../../../../test/support/office-commands';
import { seedFeedback, seedJob } from '../../../../test/support/seed';

describe('setRecordExcluded', () => {
  test('excludes a record and includes it again', async ({ runCommand }) => {
    const job = await seedJob({});
    const record = { jobId: job.id, recordId: (await seedFeedback(job)).id };

    await runCommand('setRecordExcluded', { ...record, isExcluded: true });
    expect((await readDocument('jobs', job.id)).excludedRecordIds).toEqual([record.recordId]);

    await runCommand('setRecordExcluded', { ...record, isExcluded: false });
    expect((await readDocument('jobs', job.id)).excludedRecordIds).toEqual([]);
  });

  test('refuses the record of another job', async ({ runCommand }) => {
    const job = await seedJob({});
    const feedback = await seedFeedback(await seedJob({}));

    await expect(
      runCommand('setRecordExcluded', { jobId: job.id, recordId: feedback.id, isExcluded: true }),
    ).rejects.toMatchObject(buildRefusal('not_found'));
  });
});

describe('markAlertHandled', () => {
  test('marks the status without raising the version', async ({ runCommand }) => {
    const job = await seedJob({ status: 'customer_absent' });

    await runCommand('markAlertHandled', {
      target: 'status',
      jobId: job.id,
      expectedStatus: job.status,
    });

    expect(await readDocument('jobs', job.id)).toMatchObject({ isStatusHandled: true, version: 1 });
  });

  test('refuses to mark a status that the dispatcher has not seen', async ({ runCommand }) => {
    const job = await seedJob({ status: 'measure_issue' });
    const alert = { target: 'status', jobId: job.id, expectedStatus: 'customer_absent' };

    await expect(runCommand('markAlertHandled', alert)).rejects.toMatchObject(
      buildRefusal('status_conflict'),
    );
  });

  test('adds an alert key', async ({ runCommand }) => {
    const job = await seedJob({ handledAlertKeys: ['late'] });

    await runCommand('markAlertHandled', { target: 'key', jobId: job.id, key: 'overlap' });

    expect((await readDocument('jobs', job.id)).handledAlertKeys).toEqual(['late', 'overlap']);
  });

  test('clears the attention flag of a rejected step', async ({ runCommand }) => {
    const job = await seedJob({});
    const feedback = await seedFeedback(job, { syncState: 'rejected', needsAttention: true });

    await runCommand('markAlertHandled', {
      target: 'feedback',
      jobId: job.id,
      recordId: feedback.id,
    });

    expect(await readDocument('feedback', feedback.id)).toMatchObject({ needsAttention: false });
  });
});
