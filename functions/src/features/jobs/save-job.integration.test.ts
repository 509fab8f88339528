import { jobSchema } from '@glazeday/domain/job';
import { describe, expect } from 'vitest';
import { buildJobFields } from '../../../../test/support/builders';
import { readCollection, readDocument } from '../../../../test/support/emulators';
import {
  buildRefusal,
  readAuditEntries,
  readPushedTokens,
  test,
} from '../../../../test/support/office-commands';
import { seedDevice, seedInstaller, seedJob } from '../../../../test/support/seed';

describe('createJob', () => {
  const jobId = crypto.randomUUID();

  test('stores a scheduled job with a normalized phone number', async ({
    runCommand,
    installer,
  }) => {
    const fields = buildJobFields(installer.id, { contactPhone: '(030) 231 250-01' });

    await runCommand('createJob', { jobId, fields });

    expect(jobSchema.parse(await readDocument('jobs', jobId))).toMatchObject({
      ...fields,
      contactPhone: '+493023125001',
      status: 'scheduled',
      visit: 1,
      orderId: jobId,
      installerIds: [installer.id],
    });
  });

  test("pushes to the installer's active devices only", async ({ runCommand, installer }) => {
    await seedDevice(installer.id, { pushToken: 'active' });
    await seedDevice(installer.id, { pushToken: 'locked', state: 'locked' });
    await seedDevice(crypto.randomUUID(), { pushToken: 'colleague' });

    await runCommand('createJob', { jobId, fields: buildJobFields(installer.id) });

    expect(await readPushedTokens()).toEqual(['active']);
  });

  test('a repeated submit creates one job and one audit entry', async ({
    runCommand,
    installer,
  }) => {
    const input = { jobId, fields: buildJobFields(installer.id) };

    await runCommand('createJob', input);
    await runCommand('createJob', input);

    expect(await readCollection('jobs')).toHaveLength(1);
    expect(await readAuditEntries('createJob')).toHaveLength(1);
  });

  test('a corrected submit after a lost reply updates the job', async ({
    runCommand,
    installer,
  }) => {
    await runCommand('createJob', { jobId, fields: buildJobFields(installer.id) });

    await runCommand('createJob', {
      jobId,
      fields: buildJobFields(installer.id, { city: 'Pirna' }),
    });

    expect(await readCollection('jobs')).toMatchObject([{ city: 'Pirna' }]);
  });

  test('names every invalid field', async ({ runCommand, installer }) => {
    const fields = buildJobFields(installer.id, {
      street: ' ',
      date: '2027-02-30',
      contactPhone: 'abc',
    });

    await expect(runCommand('createJob', { jobId, fields })).rejects.toMatchObject(
      buildRefusal('invalid_input', {
        'fields.street': 'required',
        'fields.date': 'invalid_date',
        'fields.contactPhone': 'invalid_phone',
      }),
    );
  });

  test('refuses a year that was typed with two digits', async ({ runCommand, installer }) => {
    const fields = buildJobFields(installer.id, { date: '0027-03-01' });

    await expect(runCommand('createJob', { jobId, fields })).rejects.toMatchObject(
      buildRefusal('invalid_input', { 'fields.date': 'invalid_date' }),
    );
  });

  test('refuses an inactive installer', async ({ runCommand }) => {
    const installer = await seedInstaller({ active: false });

    await expect(
      runCommand('createJob', { jobId, fields: buildJobFields(installer.id) }),
    ).rejects.toMatchObject(buildRefusal('installer_inactive'));
  });
});

describe('updateJob', () => {
  function seedEditableJob(installer, overrides = {}) {
    return seedJob({ ...buildJobFields(installer.id), ...overrides });
  }

  function buildUpdate(job, changedFields, expectedStatus = 'scheduled') {
    const fields = buildJobFields(job.installerId, changedFields);
    return { jobId: job.id, fields, expectedVersion: job.version, expectedStatus };
  }

  test('keeps a status that the installer reported meanwhile', async ({
    runCommand,
    installer,
  }) => {
    const job = await seedEditableJob(installer, { status: 'on_site' });

    await runCommand('updateJob', buildUpdate(job, { slotStart: '23:00', slotEnd: '01:00' }));

    expect(await readDocument('jobs', job.id)).toMatchObject({
      slotEnd: '01:00',
      status: 'on_site',
      visit: 1,
      version: 2,
    });
  });

  test('audits the changed fields', async ({ runCommand, installer }) => {
    const job = await seedEditableJob(installer);

    await runCommand('updateJob', buildUpdate(job, { city: 'Pirna' }));

    expect(await readAuditEntries('updateJob')).toMatchObject([
      { jobId: job.id, changes: [{ field: 'city', from: 'Dresden', to: 'Pirna' }] },
    ]);
  });

  test('replaces the search tokens', async ({ runCommand, installer }) => {
    const job = await seedEditableJob(installer);

    await runCommand('updateJob', buildUpdate(job, { contactName: 'Ali Kaya' }));

    const { searchTokens } = await readDocument('jobs', job.id);
    expect(searchTokens).toContain('kaya');
    expect(searchTokens).not.toContain('vogel');
  });

  test('refuses the second of two edits of one version', async ({ runCommand, installer }) => {
    const job = await seedEditableJob(installer);
    await runCommand('updateJob', buildUpdate(job, { notes: 'First' }));

    await expect(
      runCommand('updateJob', buildUpdate(job, { notes: 'Second' })),
    ).rejects.toMatchObject(buildRefusal('version_conflict'));
  });

  test('accepts the repeat of a stored edit', async ({ runCommand, installer }) => {
    const job = await seedEditableJob(installer);
    const update = buildUpdate(job, { date: '2027-03-08' });

    await runCommand('updateJob', update);
    await runCommand('updateJob', update);

    expect(await readDocument('jobs', job.id)).toMatchObject({ version: 2, visit: 2 });
  });

  test('a move archives the visit and starts a scheduled one', async ({
    runCommand,
    installer,
  }) => {
    const job = await seedEditableJob(installer, {
      status: 'customer_absent',
      isStatusHandled: true,
      handledAlertKeys: ['late'],
      deliveredAt: new Date().toISOString(),
    });

    await runCommand('updateJob', buildUpdate(job, { date: '2027-03-08' }, 'customer_absent'));

    expect(await readDocument('jobs', job.id)).toMatchObject({
      visit: 2,
      status: 'scheduled',
      isStatusHandled: false,
      handledAlertKeys: [],
      deliveredAt: null,
      pastVisits: [{ visit: 1, date: job.date, status: 'customer_absent' }],
      latestPastVisitDate: job.date,
    });
  });

  test('refuses a move that would reset an unseen status', async ({ runCommand, installer }) => {
    const job = await seedEditableJob(installer, { status: 'completed' });

    await expect(
      runCommand('updateJob', buildUpdate(job, { date: '2027-03-08' })),
    ).rejects.toMatchObject(buildRefusal('status_conflict'));
  });

  test('a reassignment records and notifies both installers', async ({ runCommand, installer }) => {
    const colleague = await seedInstaller();
    await seedDevice(installer.id, { pushToken: 'former' });
    await seedDevice(colleague.id, { pushToken: 'present' });
    const job = await seedEditableJob(installer);

    await runCommand('updateJob', buildUpdate(job, { installerId: colleague.id }));

    expect(await readDocument('jobs', job.id)).toMatchObject({
      visit: 2,
      installerIds: [installer.id, colleague.id],
    });
    expect(await readPushedTokens()).toEqual(['former', 'present']);
  });
});
