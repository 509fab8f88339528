import { getPresentVisit } from '@glazeday/domain/visits';
import { deleteApp } from 'firebase/app';
import { getFunctions, httpsCallableFromURL } from 'firebase/functions';
import { beforeAll, expect, test } from 'vitest';
import { signInDispatcher } from '../../../../dev/environment/dispatcher';
import { TEST_PORTS } from '../../../../dev/environment/test-ports';
import { buildJob, buildPhoto } from '../../../../test/support/builders';
import { callFunction, FUNCTIONS_URL } from '../../../../test/support/device-client';
import { readDocument, resetEmulators } from '../../../../test/support/emulators';
import { createJpeg } from '../../../../test/support/images';
import { buildRefusal, readAuditEntries } from '../../../../test/support/office-commands';
import {
  seedCompany,
  seedDevice,
  seedFeedback,
  seedInstaller,
  seedJob,
  seedPhoto,
  seedUpload,
} from '../../../../test/support/seed';

let dispatcher;

beforeAll(async () => {
  await resetEmulators();
  [dispatcher] = await Promise.all([signInDispatcher(TEST_PORTS), seedCompany()]);
  return () => deleteApp(dispatcher.app);
});

async function seedReadyJob(overrides = {}) {
  const job = await seedJob({
    status: 'completed',
    needsExport: true,
    unexportedVisits: [1],
    ...overrides,
  });
  await seedFeedback(job);
  return job;
}

async function exportJob({ id }) {
  const callable = httpsCallableFromURL(getFunctions(dispatcher.app), `${FUNCTIONS_URL}/exportJob`);
  return (await callable({ jobId: id })).data;
}

/** Returns the stored job after marking `snapshot` as exported. */
async function markExported({ snapshot }) {
  await dispatcher.runCommand('markExported', { jobs: [snapshot] });
  return readDocument('jobs', snapshot.jobId);
}

test('refuses a caller who is no office member', async () => {
  const job = await seedReadyJob();

  await expect(callFunction('exportJob', { jobId: job.id })).rejects.toMatchObject(
    buildRefusal('not_office_member'),
  );
});

test('refuses an unknown job', async () => {
  await expect(exportJob(buildJob())).rejects.toMatchObject(buildRefusal('not_found'));
});

test('generating the report does not mark the job', async () => {
  const job = await seedReadyJob();

  await exportJob(job);

  expect(await readDocument('jobs', job.id)).toMatchObject({ needsExport: true, exportedAt: null });
});

test('marks an unchanged visit, with an audit entry', async () => {
  const job = await seedReadyJob();

  const storedJob = await markExported(await exportJob(job));

  expect(storedJob).toMatchObject({
    needsExport: false,
    unexportedVisits: [],
    visitExports: [{ visit: 1 }],
  });
  expect(await readAuditEntries('markExported')).toContainEqual(
    expect.objectContaining({ jobId: job.id }),
  );
});

test('a repeated export says when the visit was exported before', async () => {
  const job = await seedReadyJob();
  await markExported(await exportJob(job));

  const { header, rows } = (await exportJob(job)).visitTable;

  expect(rows[0][header.indexOf('Exported before')]).toMatch(/^\d{4}-\d\d-\d\d \d\d:\d\d$/);
});

test('a visit that gains a photo during the export stays ready', async () => {
  const job = await seedReadyJob();
  const jobExport = await exportJob(job);
  await seedPhoto(job);

  expect(await markExported(jobExport)).toMatchObject({ needsExport: true, unexportedVisits: [1] });
});

test('an open visit stays unexported while the ended one is marked', async () => {
  const pastVisits = [getPresentVisit(buildJob({ status: 'customer_absent' }))];
  const job = await seedReadyJob({
    status: 'on_site',
    visit: 2,
    pastVisits,
    unexportedVisits: [1, 2],
  });

  expect(await markExported(await exportJob(job))).toMatchObject({
    needsExport: true,
    unexportedVisits: [2],
  });
});

test.each([
  ['active', true],
  ['locked', false],
])(
  'with an upload whose record a device in state %s has not sent, needsExport is %s',
  async (state, expected) => {
    const job = await seedReadyJob();
    const device = await seedDevice(job.installerId, { state });
    await seedUpload('photo', buildPhoto(job, { deviceId: device.id }), await createJpeg());

    expect((await markExported(await exportJob(job))).needsExport).toBe(expected);
  },
);

test("exports a deleted installer's job without the name", async () => {
  const installer = await seedInstaller();
  const job = await seedReadyJob({ installerId: installer.id });
  await dispatcher.runCommand('deleteInstaller', { installerId: installer.id });

  expect((await exportJob(job)).visitTable.rows[0]).toContain('Former installer');
});
