import { feedbackSchema, MAX_NOTE_LENGTH } from '@glazeday/domain/feedback';
import { MAX_PANE_EDGE_MM, MAX_PANE_POSITION_LENGTH, MAX_PANES } from '@glazeday/domain/pane';
import { createDefaultRule } from '@glazeday/domain/starter-rules';
import { jobStatusSchema, stepSchema } from '@glazeday/domain/statuses';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { resetEmulators } from '../support/emulators';
import { seedCompany, seedDocument, seedJob, seedPhoto, seedSignature } from '../support/seed';
import { connectDevice } from './support/clients';
import { buildRejection, buildStep, commitStep, createRecord, omitField } from './support/writes';

const PANE = { position: 'Kitchen, left', widthMm: 1180, heightMm: 1320 };
const FULL_PANE_LIST = Array.from({ length: MAX_PANES }, () => PANE);

let phone;
let job;

function commitStepWith(overrides) {
  return commitStep(phone, { ...buildStep(phone, job), ...overrides });
}

beforeAll(async () => {
  await resetEmulators();
  await seedCompany();
  phone = await connectDevice();
});

beforeEach(async () => {
  job = await seedJob({ installerId: phone.installerId });
});

test.each([
  ['a note at the limit', { note: 'ü'.repeat(MAX_NOTE_LENGTH) }],
  ['a note of surrogate pairs at the limit', { note: '🪟'.repeat(MAX_NOTE_LENGTH / 2) }],
  ['a leap day as the proposed date', { proposedDate: '2028-02-29' }],
  ['a device clock in 1970', { occurredAt: '1970-01-01T00:00:00.000Z' }],
  ['a device clock far in the future', { occurredAt: '2099-12-31T23:59:59Z' }],
  ['an upper-case id from the watch', { id: crypto.randomUUID().toUpperCase(), source: 'watch' }],
  [
    'the smallest and largest edge',
    { panes: [{ ...PANE, widthMm: 1, heightMm: MAX_PANE_EDGE_MM }] },
  ],
  [
    'a position at the limit',
    { panes: [{ ...PANE, position: 'ß'.repeat(MAX_PANE_POSITION_LENGTH) }] },
  ],
])('a step with %s is allowed', async (_description, overrides) => {
  expect(await commitStepWith(overrides)).toBe('allowed');
});

test.each([
  ['an unknown field', { isInvoiced: true }],
  ['an id that is not a UUID', { id: 'step-1' }],
  ["another installer's id", { installerId: crypto.randomUUID() }],
  ["another device's id", { deviceId: crypto.randomUUID() }],
  ['a receivedAt from the device clock', { receivedAt: new Date(0) }],
  ['a note over the limit', { note: 'x'.repeat(MAX_NOTE_LENGTH + 1) }],
  ['a note of surrogate pairs over the limit', { note: '🪟'.repeat(MAX_NOTE_LENGTH / 2 + 1) }],
  ['a note that is not a string', { note: ['text'] }],
  ['a proposed date in another format', { proposedDate: '01.03.2027' }],
  ['a proposed date that does not exist', { proposedDate: '2027-02-29' }],
  ['an occurredAt that is not an instant', { occurredAt: '2027-01-08T25:00:00.000Z' }],
  ['an occurredAt that is a Timestamp', { occurredAt: new Date() }],
  ['an unknown source', { source: 'office' }],
  ['a negative attempt count', { attempts: -1 }],
  ['a local sync state', { syncState: 'sending' }],
  ['needsAttention set', { needsAttention: true }],
  ['panes that are not a list', { panes: {} }],
  ['too many panes', { panes: [...FULL_PANE_LIST, PANE] }],
])('a step with %s is denied', async (_description, overrides) => {
  expect(await commitStepWith(overrides)).toBe('denied');
});

test.each([
  ['a blank position', { position: ' ' }],
  ['a position over the limit', { position: 'x'.repeat(MAX_PANE_POSITION_LENGTH + 1) }],
  ['a position that is not a string', { position: ['left'] }],
  ['an unknown field', { depthMm: 24 }],
])('a pane with %s is denied', async (_description, overrides) => {
  expect(await commitStepWith({ panes: [{ ...PANE, ...overrides }] })).toBe('denied');
});

test.each(
  ['widthMm', 'heightMm'].flatMap((field) =>
    [0, MAX_PANE_EDGE_MM + 1, 118.5, '1180'].map((value) => [field, value]),
  ),
)('a pane whose %s is %j is denied', async (field, value) => {
  expect(await commitStepWith({ panes: [{ ...PANE, [field]: value }] })).toBe('denied');
});

test.each([...FULL_PANE_LIST.keys()])('the pane at index %i is validated', async (index) => {
  const panes = FULL_PANE_LIST.with(index, { ...PANE, widthMm: 0 });
  expect(await commitStepWith({ panes })).toBe('denied');
});

test.each(Object.keys(feedbackSchema.shape))('feedback without %s is denied', async (field) => {
  const rejection = buildRejection(phone, job);
  const verdict = await createRecord(phone, 'feedback', omitField(rejection, field), rejection.id);
  expect(verdict).toBe('denied');
});

test('feedback whose id differs from the document id is denied', async () => {
  const rejection = buildRejection(phone, job);
  expect(await createRecord(phone, 'feedback', rejection, crypto.randomUUID())).toBe('denied');
});

test.each([
  ...stepSchema.options.map((step) => ({ step })),
  ...jobStatusSchema.options.map((fromStatus) => ({ fromStatus })),
])('a rejection with %j is allowed', async (overrides) => {
  const rejection = { ...buildRejection(phone, job), ...overrides };
  expect(await createRecord(phone, 'feedback', rejection)).toBe('allowed');
});

test('the costliest valid step fits the limits on expressions and look-ups', async () => {
  const rule = { ...createDefaultRule('scheduled', 'completed'), requiresNote: true };
  await seedDocument('stepRules', rule);
  const step = {
    ...buildStep(phone, job, 'completed'),
    photoId: (await seedPhoto(job)).id,
    signatureId: (await seedSignature(job)).id,
    note: 'All panes measured again',
    proposedDate: '2027-03-01',
    panes: FULL_PANE_LIST,
  };
  expect(await commitStep(phone, step)).toBe('allowed');
});
