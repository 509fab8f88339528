import { jobSchema } from '@glazeday/domain/job';
import { getInvoiceableVisits, getReadyVisits } from '@glazeday/domain/visits';
import { expect } from 'vitest';
import { readDocument } from '../../../../test/support/emulators';
import { buildRefusal, readAuditEntries, test } from '../../../../test/support/office-commands';
import { seedFeedback, seedInstaller, seedJob } from '../../../../test/support/seed';

const UNEXPORTED = { needsExport: true, unexportedVisits: [1] };

function buildChange(job, status) {
  return { jobId: job.id, expectedStatus: job.status, status, reason: 'Customer called' };
}

test('audits the status change with its reason', async ({ runCommand }) => {
  await runCommand('setJobStatus', buildChange(await seedJob({}), 'cancelled'));

  expect(await readAuditEntries('setJobStatus')).toMatchObject([
    {
      reason: 'Customer called',
      changes: [{ field: 'status', from: 'scheduled', to: 'cancelled' }],
    },
  ]);
});

test('refuses a change from a status that the job has left', async ({ runCommand }) => {
  const job = await seedJob({ status: 'completed' });
  const change = { ...buildChange(job, 'cancelled'), expectedStatus: 'scheduled' };

  await expect(runCommand('setJobStatus', change)).rejects.toMatchObject(
    buildRefusal('status_conflict'),
  );
});

test('a status corrected to an ended one is ready to invoice', async ({ runCommand }) => {
  const job = await seedJob({});

  await runCommand('setJobStatus', buildChange(job, 'completed'));

  expect(await readDocument('jobs', job.id)).toMatchObject({ status: 'completed', ...UNEXPORTED });
});

test('a visit corrected to on site is ready to invoice once the job is moved', async ({
  runCommand,
  installer,
}) => {
  const job = await seedJob({ installerId: installer.id, date: '2027-03-01' });
  await runCommand('setJobStatus', buildChange(job, 'on_site'));

  await runCommand('updateJob', {
    jobId: job.id,
    expectedVersion: 2,
    expectedStatus: 'on_site',
    fields: { ...job, date: '2027-03-02' },
  });

  const movedJob = jobSchema.parse(await readDocument('jobs', job.id));
  expect(getReadyVisits(movedJob)).toMatchObject([{ date: '2027-03-01', status: 'on_site' }]);
});

test('a cancelled job without site records is not ready to invoice', async ({ runCommand }) => {
  const job = await seedJob({ status: 'completed', ...UNEXPORTED });

  await runCommand('setJobStatus', buildChange(job, 'cancelled'));

  expect(await readDocument('jobs', job.id)).toMatchObject({
    needsExport: false,
    unexportedVisits: [],
  });
});

test('a cancelled job with site records stays ready to invoice', async ({ runCommand }) => {
  const job = await seedJob({ status: 'on_site', ...UNEXPORTED });
  await seedFeedback(job);

  await runCommand('setJobStatus', buildChange(job, 'cancelled'));

  expect(await readDocument('jobs', job.id)).toMatchObject({ status: 'cancelled', ...UNEXPORTED });
});

test('a reset to scheduled starts one new visit, even if repeated', async ({
  runCommand,
  installer,
}) => {
  const job = await seedJob({ installerId: installer.id, status: 'customer_absent' });
  await seedFeedback(job);

  await runCommand('setJobStatus', buildChange(job, 'scheduled'));
  await runCommand('setJobStatus', buildChange(job, 'scheduled'));

  expect(await readDocument('jobs', job.id)).toMatchObject({
    visit: 2,
    pastVisits: [{ visit: 1, status: 'customer_absent' }],
  });
});

test('a correction that is reset leaves no visit to invoice', async ({ runCommand, installer }) => {
  const job = await seedJob({ installerId: installer.id });
  await runCommand('setJobStatus', buildChange(job, 'completed'));

  await runCommand('setJobStatus', buildChange({ ...job, status: 'completed' }, 'scheduled'));

  expect(getInvoiceableVisits(jobSchema.parse(await readDocument('jobs', job.id)))).toEqual([]);
});

test('refuses to reopen the job of an inactive installer', async ({ runCommand }) => {
  const installer = await seedInstaller({ active: false });
  const job = await seedJob({ installerId: installer.id, status: 'completed' });

  await expect(runCommand('setJobStatus', buildChange(job, 'scheduled'))).rejects.toMatchObject(
    buildRefusal('installer_inactive'),
  );
});
