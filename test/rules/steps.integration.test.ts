import { createDefaultRule, getStepRuleId, STARTER_RULES } from '@glazeday/domain/starter-rules';
import { doc, updateDoc, writeBatch } from 'firebase/firestore/lite';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { readDocument, resetEmulators } from '../support/emulators';
import { seedCompany, seedDocument, seedJob, seedPhoto, seedSignature } from '../support/seed';
import { connectDevice, getVerdict } from './support/clients';
import {
  buildJobUpdate,
  buildRejection,
  buildStep,
  commitStep,
  createRecord,
} from './support/writes';

const RULES = [
  ...STARTER_RULES,
  { ...createDefaultRule('scheduled', 'follow_up'), requiresNote: true },
  { ...createDefaultRule('scheduled', 'measure_differs'), requiresPhoto: true },
];

let phone;
let job;

function seedOwnJob(overrides = {}) {
  return seedJob({ installerId: phone.installerId, ...overrides });
}

function seedReassignedJob() {
  const installerId = crypto.randomUUID();
  return seedJob({ installerId, installerIds: [phone.installerId, installerId], visit: 2 });
}

function updateJobAlone(feedback) {
  return getVerdict(updateDoc(doc(phone.database, 'jobs', job.id), buildJobUpdate(feedback)));
}

beforeAll(async () => {
  await resetEmulators();
  await seedCompany({ rules: RULES });
  phone = await connectDevice();
});

beforeEach(async () => {
  job = await seedOwnJob();
});

describe('a step', () => {
  test("moves the job to the rule's target status", async () => {
    const step = buildStep(phone, job);

    await commitStep(phone, step);

    expect(await readDocument('jobs', job.id)).toMatchObject({
      status: 'on_site',
      lastFeedbackId: step.id,
      unexportedVisits: [1],
    });
  });

  test('is allowed on a visit that is already unexported', async () => {
    job = await seedOwnJob({ visit: 2, unexportedVisits: [2, 1], needsExport: true });
    expect(await commitStep(phone, buildStep(phone, job))).toBe('allowed');
  });

  test('is allowed after an edit that keeps the status and visit', async () => {
    const step = buildStep(phone, job);
    await seedDocument('jobs', { ...job, version: 2, slotStart: '09:00', notes: 'Ring twice' });
    expect(await commitStep(phone, step)).toBe('allowed');
  });

  test('cannot be applied again after the status has returned', async () => {
    const step = buildStep(phone, job);
    await commitStep(phone, step);
    await seedDocument('jobs', job);
    expect(await commitStep(phone, step)).toBe('denied');
  });

  test.each([
    ['the status has changed', { status: 'customer_absent' }],
    ['the job is cancelled', { status: 'cancelled' }],
    ['a new visit has begun', { visit: 2, unexportedVisits: [1, 2] }],
  ])('is denied once %s', async (_description, change) => {
    const step = buildStep(phone, job);
    await seedDocument('jobs', { ...job, ...change });
    expect(await commitStep(phone, step)).toBe('denied');
  });

  test('is denied for a former installer', async () => {
    expect(await commitStep(phone, buildStep(phone, await seedReassignedJob()))).toBe('denied');
  });

  test('is denied if the office has no rule for it', async () => {
    job = await seedOwnJob({ status: 'completed' });
    expect(await commitStep(phone, buildStep(phone, job))).toBe('denied');
  });

  test.each([
    ['the rule of another status', { ruleId: getStepRuleId('follow_up', 'arrived') }],
    ['the rule of another step', { step: 'completed' }],
    ['no rule', { ruleId: null }],
    ["a target status other than the rule's", { toStatus: 'completed' }],
  ])('is denied if it names %s', async (_description, overrides) => {
    expect(await commitStep(phone, { ...buildStep(phone, job), ...overrides })).toBe('denied');
  });

  test('is denied without its job update', async () => {
    expect(await createRecord(phone, 'feedback', buildStep(phone, job))).toBe('denied');
  });
});

describe('the job update', () => {
  test('is denied without a step', async () => {
    expect(await updateJobAlone(buildStep(phone, job))).toBe('denied');
  });

  test('cannot reuse a step that is already stored', async () => {
    const step = buildStep(phone, job);
    await commitStep(phone, step);
    await seedDocument('jobs', job);
    expect(await updateJobAlone(step)).toBe('denied');
  });

  test('cannot use the step of another job', async () => {
    const { database } = phone;
    const step = buildStep(phone, await seedOwnJob());
    const batch = writeBatch(database)
      .set(doc(database, 'feedback', step.id), step)
      .update(doc(database, 'jobs', step.jobId), buildJobUpdate(step))
      .update(doc(database, 'jobs', job.id), buildJobUpdate(step));
    expect(await getVerdict(batch.commit())).toBe('denied');
  });

  test('cannot drop an unexported visit', async () => {
    job = await seedOwnJob({ visit: 2, unexportedVisits: [1], needsExport: true });
    expect(await commitStep(phone, buildStep(phone, job), { unexportedVisits: [2] })).toBe(
      'denied',
    );
  });

  test.each([
    { status: 'completed' },
    { updatedAt: new Date(0) },
    { isStatusHandled: true },
    { needsExport: false },
    { unexportedVisits: [] },
    { notes: 'Changed' },
    { version: 2 },
    { visit: 2 },
    { installerIds: [] },
  ])('cannot set %j', async (jobOverrides) => {
    expect(await commitStep(phone, buildStep(phone, job), jobOverrides)).toBe('denied');
  });
});

describe('requirements', () => {
  async function buildCompletion({ photoOverrides = {}, signatureOverrides = {} } = {}) {
    const jobOnSite = await seedOwnJob({ status: 'on_site', visit: 2 });
    const photo = await seedPhoto(jobOnSite, photoOverrides);
    const signature = await seedSignature(jobOnSite, signatureOverrides);
    const step = buildStep(phone, jobOnSite, 'completed');
    return { ...step, photoId: photo.id, signatureId: signature.id };
  }

  test.each([
    ['Frame is rotten', 'allowed'],
    [null, 'denied'],
    [' \n\u00a0', 'denied'],
  ])('a step that requires a note, sent with %j, is %s', async (note, expectedVerdict) => {
    const step = { ...buildStep(phone, job, 'follow_up'), note };
    expect(await commitStep(phone, step)).toBe(expectedVerdict);
  });

  test('completion is allowed with an installation photo and a signature', async () => {
    expect(await commitStep(phone, await buildCompletion())).toBe('allowed');
  });

  test('completion accepts a photo from an earlier visit', async () => {
    const step = await buildCompletion({ photoOverrides: { visit: 1 } });
    expect(await commitStep(phone, step)).toBe('allowed');
  });

  test.each(['photoId', 'signatureId'])('completion is denied without %s', async (field) => {
    expect(await commitStep(phone, { ...(await buildCompletion()), [field]: null })).toBe('denied');
  });

  test.each(['photoId', 'signatureId'])('completion is denied if %s is unknown', async (field) => {
    const step = { ...(await buildCompletion()), [field]: crypto.randomUUID() };
    expect(await commitStep(phone, step)).toBe('denied');
  });

  test.each([
    ['a damage photo', { photoOverrides: { category: 'damage' } }],
    ["another job's photo", { photoOverrides: { jobId: crypto.randomUUID() } }],
    ["another job's signature", { signatureOverrides: { jobId: crypto.randomUUID() } }],
    ['the signature of an earlier visit', { signatureOverrides: { visit: 1 } }],
  ])('completion is denied with %s', async (_description, overrides) => {
    expect(await commitStep(phone, await buildCompletion(overrides))).toBe('denied');
  });

  test('a damage photo counts for a step other than completion', async () => {
    const photo = await seedPhoto(job, { category: 'damage' });
    const step = { ...buildStep(phone, job, 'measure_differs'), photoId: photo.id };
    expect(await commitStep(phone, step)).toBe('allowed');
  });
});

describe('a stored rejection', () => {
  test('is allowed on a cancelled job', async () => {
    const rejection = buildRejection(phone, job);
    await seedDocument('jobs', { ...job, status: 'cancelled' });
    expect(await createRecord(phone, 'feedback', rejection)).toBe('allowed');
  });

  test('is allowed for a former installer', async () => {
    const rejection = { ...buildRejection(phone, await seedReassignedJob()), visit: 1 };
    expect(await createRecord(phone, 'feedback', rejection)).toBe('allowed');
  });

  test.each(['on_site', null])("cannot move the job's status to %s", async (status) => {
    expect(await commitStep(phone, buildRejection(phone, job), { status })).toBe('denied');
  });

  test('keeps a late copy of the step from being applied', async () => {
    const rejection = buildRejection(phone, job);
    await createRecord(phone, 'feedback', rejection);
    expect(await commitStep(phone, { ...buildStep(phone, job), id: rejection.id })).toBe('denied');
  });

  test.each([
    ['toStatus', 'on_site'],
    ['ruleId', getStepRuleId('scheduled', 'arrived')],
    ['photoId', crypto.randomUUID()],
    ['signatureId', crypto.randomUUID()],
    ['needsAttention', false],
    ['syncState', 'queued'],
    ['step', 'paused'],
    ['fromStatus', 'paused'],
    ['visit', 2],
  ])('is denied with a wrong %s', async (field, value) => {
    const rejection = { ...buildRejection(phone, job), [field]: value };
    expect(await createRecord(phone, 'feedback', rejection)).toBe('denied');
  });
});
