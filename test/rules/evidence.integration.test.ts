import { photoSchema } from '@glazeday/domain/photo';
import {
  MAX_EXTRA_WORK_LENGTH,
  MAX_RESERVATIONS_LENGTH,
  MAX_SIGNER_NAME_LENGTH,
  MAX_SUMMARY_LINE_LENGTH,
  MAX_WORK_DESCRIPTION_LENGTH,
  signatureSchema,
  signerRoleSchema,
} from '@glazeday/domain/signature';
import { beforeAll, describe, expect, test } from 'vitest';
import { firestore, resetEmulators } from '../support/emulators';
import { seedJob } from '../support/seed';
import { connectDevice } from './support/clients';
import { buildUploadedRecord, createRecord, omitField } from './support/writes';

const SUMMARY_LIMITS = {
  companyName: MAX_SUMMARY_LINE_LENGTH,
  reference: MAX_SUMMARY_LINE_LENGTH,
  address: MAX_SUMMARY_LINE_LENGTH,
  date: MAX_SUMMARY_LINE_LENGTH,
  workDescription: MAX_WORK_DESCRIPTION_LENGTH,
  extraWork: MAX_EXTRA_WORK_LENGTH,
  statement: MAX_SUMMARY_LINE_LENGTH,
};
const FULL_SUMMARY = Object.fromEntries(
  Object.entries(SUMMARY_LIMITS).map(([field, maxLength]) => [field, 'ä'.repeat(maxLength)]),
);
const WITH_RESERVATIONS = {
  acceptance: 'with_reservations',
  reservations: 'x'.repeat(MAX_RESERVATIONS_LENGTH),
  needsAttention: true,
};

let phone;
let job;

beforeAll(async () => {
  await resetEmulators();
  phone = await connectDevice();
  job = await seedJob({ installerId: phone.installerId, visit: 2 });
});

async function createEvidence(kind, overrides = {}, targetJob = job) {
  const record = await buildUploadedRecord(kind, phone, targetJob);
  return createRecord(phone, `${kind}s`, { ...record, ...overrides });
}

describe.each([
  ['photo', 'photos', photoSchema],
  ['signature', 'signatures', signatureSchema],
])('a %s record', (kind, collectionName, schema) => {
  test('is allowed with its upload receipt', async () => {
    expect(await createEvidence(kind)).toBe('allowed');
  });

  test('is allowed on a cancelled job', async () => {
    const cancelledJob = await seedJob({ installerId: phone.installerId, status: 'cancelled' });
    expect(await createEvidence(kind, {}, cancelledJob)).toBe('allowed');
  });

  test("is allowed for a former installer's visit", async () => {
    const installerId = crypto.randomUUID();
    const installerIds = [phone.installerId, installerId];
    const reassignedJob = await seedJob({ installerId, installerIds, visit: 2 });
    expect(await createEvidence(kind, {}, { ...reassignedJob, visit: 1 })).toBe('allowed');
  });

  test('cannot be written twice', async () => {
    const record = await buildUploadedRecord(kind, phone, job);
    await createRecord(phone, collectionName, record);
    expect(await createRecord(phone, collectionName, record)).toBe('denied');
  });

  test.each([
    ['no receipt', { id: crypto.randomUUID() }],
    ["a hash other than the receipt's", { sha256: '0'.repeat(64) }],
    ["an object key other than the receipt's", { objectKey: 'other.jpg' }],
    ["a visit other than the receipt's", { visit: 1 }],
    ['a local sync state', { syncState: 'queued' }],
    ['a receivedAt from the device clock', { receivedAt: new Date(0) }],
    ['an unknown field', { localPath: 'photo.jpg' }],
  ])('is denied with %s', async (_description, overrides) => {
    expect(await createEvidence(kind, overrides)).toBe('denied');
  });

  test("is denied with another job's receipt", async () => {
    const otherJob = await seedJob({ installerId: phone.installerId, visit: 2 });
    expect(await createEvidence(kind, { jobId: otherJob.id })).toBe('denied');
  });

  test("is denied with another device's receipt", async () => {
    const otherPhone = await connectDevice(phone.installerId);
    const record = await buildUploadedRecord(kind, otherPhone, job);
    const ownRecord = { ...record, deviceId: phone.deviceId };
    expect(await createRecord(phone, collectionName, ownRecord)).toBe('denied');
  });

  test('is denied with a receipt of the other kind', async () => {
    const record = await buildUploadedRecord(kind, phone, job);
    const otherKind = kind === 'photo' ? 'signature' : 'photo';
    await firestore.doc(`uploadReceipts/${record.id}`).update({ kind: otherKind });
    expect(await createRecord(phone, collectionName, record)).toBe('denied');
  });

  test.each(Object.keys(schema.shape))('is denied without %s', async (field) => {
    const record = await buildUploadedRecord(kind, phone, job);
    const verdict = await createRecord(phone, collectionName, omitField(record, field), record.id);
    expect(verdict).toBe('denied');
  });
});

test.each([
  ["a category other than the receipt's", { category: 'damage' }],
  ['a width of zero', { width: 0 }],
  ['a fractional height', { height: 1536.5 }],
  ['a takenAt that is not an instant', { takenAt: 'yesterday' }],
])('a photo with %s is denied', async (_description, overrides) => {
  expect(await createEvidence('photo', overrides)).toBe('denied');
});

test.each([
  ['a name at the limit', { signerName: 'Ж'.repeat(MAX_SIGNER_NAME_LENGTH) }],
  ['reservations at the limit', WITH_RESERVATIONS],
  ['reservations on several lines', { ...WITH_RESERVATIONS, reservations: 'Scratch\nLoose seal' }],
  ['a summary at every limit', { summary: FULL_SUMMARY }],
  ...signerRoleSchema.options.map((signerRole) => [`the role ${signerRole}`, { signerRole }]),
])('a signature with %s is allowed', async (_description, overrides) => {
  expect(await createEvidence('signature', overrides)).toBe('allowed');
});

test.each([
  ['a blank name', { signerName: '\u00a0' }],
  ['a name over the limit', { signerName: 'x'.repeat(MAX_SIGNER_NAME_LENGTH + 1) }],
  ['an unknown role', { signerRole: 'neighbour' }],
  ['an unknown acceptance', { acceptance: 'refused' }],
  ['a plain acceptance that has reservations', { reservations: 'Scratch' }],
  ['empty reservations', { ...WITH_RESERVATIONS, reservations: '' }],
  ['reservations that need no attention', { ...WITH_RESERVATIONS, needsAttention: false }],
  [
    'reservations over the limit',
    { ...WITH_RESERVATIONS, reservations: 'x'.repeat(MAX_RESERVATIONS_LENGTH + 1) },
  ],
  ['a signedAt that is not an instant', { signedAt: '2027-13-01T08:00:00.000Z' }],
  ['internal notes in the summary', { summary: { ...FULL_SUMMARY, notes: 'Pays late' } }],
  ['an incomplete summary', { summary: omitField(FULL_SUMMARY, 'extraWork') }],
  ...Object.entries(FULL_SUMMARY).map(([field, text]) => [
    `summary.${field} over the limit`,
    { summary: { ...FULL_SUMMARY, [field]: `${text}x` } },
  ]),
])('a signature with %s is denied', async (_description, overrides) => {
  expect(await createEvidence('signature', overrides)).toBe('denied');
});
