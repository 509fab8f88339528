import { addDays } from '@glazeday/domain/calendar';
import { getStepRuleId } from '@glazeday/domain/starter-rules';
import { expect, test } from 'vitest';
import { firestore, readCollection, readDocument } from '../support/emulators';
import {
  goOffline,
  goOnline,
  readFeedback,
  reassignJob,
  setUpDay,
  updateJob,
  waitForPendingCount,
} from './support';

const ARRIVED_RULE_PATH = `stepRules/${getStepRuleId('scheduled', 'arrived')}`;

test('a step for a cancelled job is stored as rejected with its note, and the job reloads', async () => {
  const { phone, job } = await setUpDay();
  await updateJob(job.id, { status: 'cancelled' });

  await phone.reportStep(job.id, 'customer_absent', { note: 'Rang twice' });
  await waitForPendingCount(phone, 0);

  expect(await readFeedback()).toMatchObject([{ syncState: 'rejected', note: 'Rang twice' }]);
  expect(await phone.getJob(job.id)).toMatchObject({ status: 'cancelled' });
  expect(await phone.engine.listNotices()).toMatchObject([
    { type: 'item_rejected', reason: 'job_changed' },
  ]);
});

test("a former installer's step is refused, but the photo and signature arrive", async () => {
  const { phone, job } = await setUpDay();
  await goOffline(phone);
  await phone.reportStep(job.id, 'arrived');
  await phone.addPhoto(job.id);
  await phone.addSignature(job.id);

  await reassignJob(job.id);
  await goOnline(phone);

  expect(await readFeedback()).toMatchObject([{ syncState: 'rejected' }]);
  expect(await readDocument('jobs', job.id)).toMatchObject({ status: 'scheduled' });
  expect(await readCollection('photos')).toHaveLength(1);
  expect(await readCollection('signatures')).toHaveLength(1);
  expect(await phone.engine.listJobs()).toEqual([]);
});

test('a step from an earlier visit does not change a rebooked job', async () => {
  const { phone, job } = await setUpDay();
  await goOffline(phone);
  await phone.reportStep(job.id, 'customer_absent');

  await updateJob(job.id, { date: addDays(job.date, 7), visit: 2 });
  await goOnline(phone);

  expect(await readFeedback()).toMatchObject([{ syncState: 'rejected', visit: 1 }]);
  expect(await readDocument('jobs', job.id)).toMatchObject({ status: 'scheduled' });
});

test('a signature from an earlier visit does not count for completion', async () => {
  const { phone, job } = await setUpDay({ jobs: [{ status: 'on_site', visit: 2 }] });
  await goOffline(phone);
  await phone.addPhoto(job.id);
  await phone.addSignature(job.id, { visit: 1 });

  expect(await phone.reportStep(job.id, 'completed')).toEqual({
    outcome: 'missing',
    missing: ['signature'],
  });
});

test('an edit of the notes and the slot rejects nothing', async () => {
  const { phone, job } = await setUpDay();
  await updateJob(job.id, { notes: 'Use the back door', slotEnd: '11:00' });

  await phone.reportStep(job.id, 'arrived');
  await waitForPendingCount(phone, 0);

  expect(await readFeedback()).toMatchObject([{ syncState: 'sent' }]);
});

test('a step is sent again under the new rule when only its target status changed', async () => {
  const { phone, job } = await setUpDay();
  await firestore.doc(ARRIVED_RULE_PATH).update({ toStatus: 'completed' });

  await phone.reportStep(job.id, 'arrived');
  await waitForPendingCount(phone, 0);

  expect(await readFeedback()).toMatchObject([{ syncState: 'sent', toStatus: 'completed' }]);
  expect(await phone.getJob(job.id)).toMatchObject({ status: 'completed' });
});

test('a step whose rule was removed is rejected', async () => {
  const { phone, job } = await setUpDay();
  await firestore.doc(ARRIVED_RULE_PATH).delete();

  await phone.reportStep(job.id, 'arrived');
  await waitForPendingCount(phone, 0);

  expect(await readFeedback()).toMatchObject([{ syncState: 'rejected' }]);
  expect(await phone.getJob(job.id)).toMatchObject({ status: 'scheduled' });
});
