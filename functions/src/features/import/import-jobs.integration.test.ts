import { MAX_IMPORT_ROWS } from '@glazeday/domain/commands/import';
import { expect } from 'vitest';
import { buildJobFields } from '../../../../test/support/builders';
import { readCollection } from '../../../../test/support/emulators';
import {
  buildRefusal,
  readAuditEntries,
  readPushedTokens,
  test,
} from '../../../../test/support/office-commands';
import { seedDevice, seedInstaller, seedJob } from '../../../../test/support/seed';

test('creates and audits several batches of jobs, with one push', async ({
  runCommand,
  installer,
}) => {
  await seedDevice(installer.id, { pushToken: 'token' });
  const jobs = Array.from({ length: 60 }, (_, index) =>
    buildJobFields(installer.id, { reference: `A-${index}` }),
  );

  expect(await runCommand('importJobs', { jobs })).toEqual({ createdCount: 60 });

  expect(await readCollection('jobs')).toHaveLength(60);
  expect(await readAuditEntries('importJobs')).toHaveLength(60);
  expect(await readPushedTokens()).toEqual(['token']);
});

test('the preview names the existing jobs and writes nothing', async ({
  runCommand,
  installer,
}) => {
  const jobs = [buildJobFields(installer.id, { reference: 'A-1' }), buildJobFields(installer.id)];
  await seedJob(jobs[1]);

  expect(await runCommand('previewImport', { jobs })).toEqual({ existingIndexes: [1] });
  expect(await readCollection('jobs')).toHaveLength(1);
});

test('importing twice creates no duplicate', async ({ runCommand, installer }) => {
  const jobs = [buildJobFields(installer.id)];
  await runCommand('importJobs', { jobs });

  expect(await runCommand('importJobs', { jobs })).toEqual({ createdCount: 0 });
});

test('importing again keeps a job that the office has renumbered and moved', async ({
  runCommand,
  installer,
}) => {
  const jobs = [buildJobFields(installer.id)];
  await runCommand('importJobs', { jobs });
  const [{ id: jobId }] = await readCollection('jobs');
  const fields = { ...jobs[0], reference: 'B-7', date: '2027-04-01' };
  await runCommand('updateJob', { jobId, fields, expectedVersion: 1 });

  await runCommand('importJobs', { jobs });

  expect(await readCollection('jobs')).toMatchObject([fields]);
});

test('skips a job that was typed in with another spelling and slot', async ({
  runCommand,
  installer,
}) => {
  await seedJob(buildJobFields(installer.id, { reference: 'a 1041', slotStart: '08:30' }));

  expect(await runCommand('importJobs', { jobs: [buildJobFields(installer.id)] })).toEqual({
    createdCount: 0,
  });
});

test('skips a typed-in job that was moved to another day', async ({ runCommand, installer }) => {
  const fields = buildJobFields(installer.id);
  const { id: jobId } = await seedJob(fields);
  await runCommand('updateJob', {
    jobId,
    fields: { ...fields, date: '2027-04-01' },
    expectedVersion: 1,
  });

  expect(await runCommand('importJobs', { jobs: [fields] })).toEqual({ createdCount: 0 });
});

test('imports a second visit of an order on the same day', async ({ runCommand, installer }) => {
  const morningJob = buildJobFields(installer.id);
  await seedJob(morningJob);

  await runCommand('importJobs', {
    jobs: [{ ...morningJob, slotStart: '15:00', slotEnd: '16:00' }, morningJob],
  });

  expect((await readCollection('jobs')).map(({ slotStart }) => slotStart).sort()).toEqual([
    '08:00',
    '15:00',
  ]);
});

test('writes nothing if one job is invalid', async ({ runCommand, installer }) => {
  const jobs = [buildJobFields(installer.id), buildJobFields(installer.id, { street: '' })];

  await expect(runCommand('importJobs', { jobs })).rejects.toMatchObject(
    buildRefusal('invalid_input', { 'jobs.1.street': 'required' }),
  );
  expect(await readCollection('jobs')).toEqual([]);
});

test('refuses an inactive installer', async ({ runCommand }) => {
  const { id } = await seedInstaller({ active: false });

  await expect(runCommand('importJobs', { jobs: [buildJobFields(id)] })).rejects.toMatchObject(
    buildRefusal('installer_inactive'),
  );
});

test('refuses more jobs than the limit', async ({ runCommand }) => {
  const jobs = Array(MAX_IMPORT_ROWS + 1).fill({});

  await expect(runCommand('importJobs', { jobs })).rejects.toMatchObject(
    buildRefusal('invalid_input', { jobs: 'too_long' }),
  );
});
