import { addDays } from '@glazeday/domain/calendar';
import { createDefaultRule } from '@glazeday/domain/starter-rules';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { getNoonTimeZone, getToday } from '../../../../test/support/builders';
import { firestore, readCollection, resetEmulators } from '../../../../test/support/emulators';
import { createTestClock } from '../../../../test/support/phone-clock';
import { createActivatedPhone, createTestPhone } from '../../../../test/support/phone-harness';
import { seedCompany, seedInstaller, seedJob } from '../../../../test/support/seed';
import { buildWatchTap, connectTestWatch } from '../../../../test/support/watch';

beforeEach(resetEmulators);

/** The phone is offline afterwards, so every stored step stays in its queue. */
async function setUpDay(jobOverrides = [{}], companyOptions = {}) {
  const date = getToday();
  await seedCompany({ ...companyOptions, settings: { timeZone: getNoonTimeZone() } });
  const installer = await seedInstaller();
  const jobs = await Promise.all(
    jobOverrides.map((overrides) => seedJob({ installerId: installer.id, date, ...overrides })),
  );
  const clock = createTestClock();
  const phone = await createActivatedPhone(installer.id, { clock });
  onTestFinished(phone.dispose);
  phone.setOnline(false);
  return { phone, clock, watch: connectTestWatch(phone.engine), job: jobs[0] };
}

async function listQueuedRecords(phone) {
  return (await phone.engine.listQueue()).map((entry) => entry.record);
}

async function syncPhone(phone) {
  phone.setOnline(true);
  await phone.engine.drainQueue();
}

describe('the snapshot', () => {
  test("lists the day in order, with yesterday's open job and without tomorrow's", async () => {
    const { watch } = await setUpDay([
      { street: 'Morning' },
      { street: 'Emergency', priority: 'emergency', slotStart: '15:00', slotEnd: '16:00' },
      { street: 'Yesterday', date: addDays(getToday(), -1) },
      { street: 'Tomorrow', date: addDays(getToday(), 1) },
    ]);

    const { day } = (await watch.refreshDay()).snapshot;

    expect(day.jobs).toMatchObject([
      { street: 'Emergency', priority: 'emergency' },
      { street: 'Yesterday', isCarriedOver: true },
      { street: 'Morning', isCarriedOver: false },
    ]);
  });

  test('keeps a job that is on site as the next job', async () => {
    const { watch, job } = await setUpDay([{ status: 'on_site' }, { priority: 'emergency' }]);

    const { snapshot } = await watch.refreshDay();

    expect(snapshot.day.next.job.id).toBe(job.id);
  });

  test('does not claim an empty day for a date that the phone has not loaded', async () => {
    const { clock, watch } = await setUpDay();

    clock.advance(3 * 24 * 60 * 60_000);

    expect((await watch.refreshDay()).snapshot).toMatchObject({ phoneState: 'active', day: null });
  });

  test('is published after a step on the phone', async () => {
    const { phone, watch, job } = await setUpDay();

    await phone.reportStep(job.id, 'arrived');

    await expect
      .poll(() => watch.snapshots.at(-1)?.day.next.actions)
      .toEqual([{ step: 'completed', missing: ['installation_photo', 'signature'] }]);
  });

  test('reports a step that the server rejected', async () => {
    const { phone, watch, job } = await setUpDay();
    await watch.sendRequest(buildWatchTap(job));

    await firestore.doc(`jobs/${job.id}`).update({ status: 'cancelled', updatedAt: new Date() });
    await syncPhone(phone);

    await expect.poll(() => watch.snapshots.at(-1).day.hasRejection).toBe(true);
  });

  test('holds no job data after a lock', async () => {
    const { phone, watch } = await setUpDay();
    const [device] = await readCollection('devices');

    await firestore.doc(`devices/${device.id}`).update({ state: 'locked' });
    await syncPhone(phone);

    await expect
      .poll(() => watch.snapshots.at(-1))
      .toMatchObject({ phoneState: 'locked', day: null });
  });
});

describe('a tap', () => {
  test('is stored before the reply, even if it launches the app', async () => {
    const { phone, job } = await setUpDay();
    const tap = buildWatchTap(job);
    phone.kill();

    const reply = await connectTestWatch(phone.engine).sendRequest(tap);
    phone.kill();
    await phone.start();

    expect(reply.outcome).toBe('stored');
    expect(await listQueuedRecords(phone)).toMatchObject([{ id: tap.id, source: 'watch' }]);
  });

  test('is not confirmed if the app dies before it is stored', async () => {
    const { phone, watch, job } = await setUpDay();

    const pendingReply = watch.sendRequest(buildWatchTap(job));
    phone.kill();
    await phone.start();

    expect((await pendingReply).outcome).toBe('unavailable');
    expect(await listQueuedRecords(phone)).toEqual([]);
  });

  test('succeeds on a retry once the keychain can be read', async () => {
    const { phone, job } = await setUpDay();
    const tap = buildWatchTap(job);
    phone.kill();
    const getSecret = vi.spyOn(phone.ports.secretStore, 'get');
    getSecret.mockRejectedValue(new Error('The keychain is locked'));
    const watch = connectTestWatch(phone.engine);

    const firstReply = await watch.sendRequest(tap);
    getSecret.mockRestore();
    const secondReply = await watch.sendRequest(tap);

    expect(firstReply).toMatchObject({ outcome: 'unavailable', snapshot: null });
    expect(secondReply.outcome).toBe('stored');
  });

  test('reaches the server once, however often it is repeated', async () => {
    const { phone, watch, job } = await setUpDay();
    const tap = buildWatchTap(job, { id: crypto.randomUUID().toUpperCase() });

    const replies = await Promise.all([watch.sendRequest(tap), watch.sendRequest(tap)]);
    await syncPhone(phone);
    replies.push(await watch.sendRequest(tap));
    await syncPhone(phone);

    expect(replies.map((reply) => reply.outcome)).toEqual(['stored', 'stored', 'stored']);
    expect(await readCollection('feedback')).toMatchObject([{ id: tap.id.toLowerCase() }]);
  });

  test('adds no second step after the same tap on the phone', async () => {
    const { phone, watch, job } = await setUpDay();
    await phone.reportStep(job.id, 'arrived');

    const reply = await watch.sendRequest(buildWatchTap(job));

    expect(reply.outcome).toBe('already_reported');
    expect(await listQueuedRecords(phone)).toMatchObject([{ source: 'phone' }]);
  });

  test('names what is missing and queues nothing', async () => {
    const rules = [{ ...createDefaultRule('on_site', 'completed'), requiresNote: true }];
    const { phone, watch, job } = await setUpDay([{ status: 'on_site' }], { rules });

    const reply = await watch.sendRequest(buildWatchTap(job, { step: 'completed' }));

    expect(reply.missing).toEqual(['note', 'installation_photo', 'signature']);
    expect(await listQueuedRecords(phone)).toEqual([]);
  });

  test('is neither offered nor accepted if the office does not allow it', async () => {
    const rules = [createDefaultRule('scheduled', 'customer_absent')];
    const { watch, job } = await setUpDay([{}], { rules });

    const reply = await watch.sendRequest(buildWatchTap(job));

    expect(reply.outcome).toBe('not_allowed');
    expect(reply.snapshot.day.next).toMatchObject({ actions: [], stepCount: 0 });
  });

  test('is refused by a phone that is not activated', async () => {
    const phone = await createTestPhone();
    onTestFinished(phone.dispose);

    const reply = await connectTestWatch(phone.engine).sendRequest(
      buildWatchTap(await seedJob({})),
    );

    expect(reply).toMatchObject({ outcome: 'inactive', snapshot: { phoneState: 'not_activated' } });
  });
});

test('bad input gets a clear answer and changes nothing', async () => {
  const { phone, watch, job } = await setUpDay();
  const createPayload = (overrides) => JSON.stringify(buildWatchTap(job, overrides));
  const cases = [
    [undefined, 'malformed'],
    [{ version: 1, type: 'refresh' }, 'malformed'],
    ['{"version": 1,', 'malformed'],
    ['null', 'malformed'],
    [createPayload({ id: '../jobs' }), 'malformed'],
    [createPayload({ type: 'delete_job' }), 'malformed'],
    [createPayload({ step: 'customer_absent' }), 'malformed'],
    [createPayload({ version: 2 }), 'unsupported_version'],
    [createPayload({ jobId: crypto.randomUUID() }), 'unknown_job'],
    [createPayload({ visit: job.visit + 1 }), 'stale'],
    [createPayload({ fromStatus: 'follow_up' }), 'stale'],
  ];

  for (const [payload, expectedOutcome] of cases) {
    const reply = await watch.sendPayload(payload);
    expect(reply.outcome, String(payload)).toBe(expectedOutcome);
  }
  expect(await listQueuedRecords(phone)).toEqual([]);
});
