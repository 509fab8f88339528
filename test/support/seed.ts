import { randomBytes } from 'node:crypto';
import { ACTIVATION_CODE_LIFETIME_MS } from '@glazeday/domain/activation-code';
import { COMPANY_SETTINGS_PATH } from '@glazeday/domain/collections';
import { STARTER_RULES } from '@glazeday/domain/starter-rules';
import { createLocalMediaStore } from '../../dev/functions/local-media-store';
import { generateActivationCode } from '../../functions/src/features/people/generate-code';
import { buildFeedback, buildJob, buildPhoto, buildSignature, TEST_SETTINGS } from './builders';
import { firestore, MEDIA_DIRECTORY } from './emulators';
import { computeSha256, createJpeg, createSignaturePng } from './images';

const DEVICE_CLOCK_FIELDS = ['occurredAt', 'takenAt', 'signedAt'];

/** Converts server-clock fields to Dates, which the Admin SDK stores as Timestamps. */
export function toStoredDocument(record) {
  return Object.fromEntries(
    Object.entries(record).map(([field, value]) => {
      const isServerTime = field.endsWith('At') && !DEVICE_CLOCK_FIELDS.includes(field);
      return [field, isServerTime && typeof value === 'string' ? new Date(value) : value];
    }),
  );
}

export async function seedDocument(collection, record, id = record.id) {
  await firestore.collection(collection).doc(id).set(toStoredDocument(record));
  return record;
}

export async function seedCompany({ rules = STARTER_RULES, settings = {} } = {}) {
  const batch = firestore.batch();
  batch.set(firestore.doc(COMPANY_SETTINGS_PATH), { ...TEST_SETTINGS, ...settings });
  for (const rule of rules) batch.set(firestore.collection('stepRules').doc(rule.id), rule);
  await batch.commit();
}

export function seedInstaller(overrides = {}) {
  return seedDocument('installers', {
    id: crypto.randomUUID(),
    displayName: 'Jonas Keller',
    email: 'jonas@glaserei.example',
    mobile: null,
    active: true,
    createdAt: new Date().toISOString(),
    deletedAt: null,
    ...overrides,
  });
}

/** Returns the device record together with its plain `deviceToken`. */
export async function seedDevice(installerId, overrides = {}) {
  const deviceToken = randomBytes(32).toString('hex');
  const device = await seedDocument('devices', {
    id: crypto.randomUUID(),
    installerId,
    name: 'Van phone',
    tokenHash: computeSha256(deviceToken),
    state: 'active',
    activatedAt: new Date().toISOString(),
    lockedAt: null,
    pushToken: null,
    lastContactAt: null,
    unsentCount: 0,
    ...overrides,
  });
  return { ...device, deviceToken };
}

export async function seedActivationCode(installerId, overrides = {}) {
  const code = generateActivationCode();
  const expiresAt = new Date(Date.now() + ACTIVATION_CODE_LIFETIME_MS);
  const record = { code, installerId, expiresAt, usedAt: null, ...overrides };
  await seedDocument('activationCodes', record, code);
  return code;
}

export function seedJob(overrides) {
  return seedDocument('jobs', buildJob(overrides));
}

export function seedFeedback(job, overrides = {}) {
  return seedDocument('feedback', buildFeedback(job, overrides));
}

/** Stores the file and its receipt, and returns `record` with the receipt's key and hash. */
export async function seedUpload(kind, record, bytes) {
  const contentType = kind === 'photo' ? 'image/jpeg' : 'image/png';
  const { id, jobId, visit, installerId, deviceId, category = null } = record;
  const objectKey = await createLocalMediaStore(MEDIA_DIRECTORY).put(id, { bytes, contentType });
  const sha256 = computeSha256(bytes);
  await seedDocument('uploadReceipts', {
    id,
    kind,
    category,
    jobId,
    visit,
    installerId,
    deviceId,
    objectKey,
    sha256,
    byteCount: bytes.length,
    createdAt: new Date(),
  });
  return { ...record, objectKey, sha256 };
}

export async function seedPhoto(job, overrides = {}, bytes?) {
  const photo = buildPhoto(job, overrides);
  return seedDocument('photos', await seedUpload('photo', photo, bytes ?? (await createJpeg())));
}

export async function seedSignature(job, overrides = {}) {
  const signature = buildSignature(job, overrides);
  const bytes = await createSignaturePng();
  return seedDocument('signatures', await seedUpload('signature', signature, bytes));
}
