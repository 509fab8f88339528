import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { MAX_UPLOAD_BYTES } from '@glazeday/domain/api/media';
import { MAX_PHOTOS_PER_JOB } from '@glazeday/domain/photo';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  downloadFile,
  seedSignedInDevice,
  uploadFile,
} from '../../../../test/support/device-client';
import {
  MEDIA_DIRECTORY,
  readCollection,
  readDocument,
  resetEmulators,
} from '../../../../test/support/emulators';
import { computeSha256, createJpeg, createSignaturePng } from '../../../../test/support/images';
import { seedJob, seedPhoto } from '../../../../test/support/seed';

const PARALLEL_REQUEST_COUNT = 4;
const JPEG = await createJpeg();
const PNG = await createSignaturePng();

const id = crypto.randomUUID();
let phone;
let job;

async function countStoredObjects() {
  return existsSync(MEDIA_DIRECTORY) ? (await readdir(MEDIA_DIRECTORY)).length : 0;
}

function seedPhotos(count, category) {
  return Promise.all(Array.from({ length: count }, () => seedPhoto(job, { category }, JPEG)));
}

function repeatInParallel(action) {
  return Promise.all(Array.from({ length: PARALLEL_REQUEST_COUNT }, () => action()));
}

/** Rewrites the size in the JPEG's start-of-frame segment. */
function declareJpegSize(width, height) {
  const bytes = Buffer.from(JPEG);
  const frameOffset = bytes.indexOf('ffc00011', 0, 'hex');
  bytes.writeUInt16BE(height, frameOffset + 5);
  bytes.writeUInt16BE(width, frameOffset + 7);
  return bytes;
}

beforeEach(async () => {
  await resetEmulators();
  phone = await seedSignedInDevice();
  job = await seedJob({ installerId: phone.installerId });
});

describe('an upload', () => {
  test.each([
    ['photo', 'installation', JPEG],
    ['signature', null, PNG],
  ])('of a %s gets a receipt', async (kind, category, bytes) => {
    const { objectKey } = await uploadFile(phone, job, bytes, { id, kind });

    expect(await readDocument('uploadReceipts', id)).toMatchObject({
      kind,
      category,
      objectKey,
      sha256: computeSha256(bytes),
      jobId: job.id,
      deviceId: phone.id,
    });
  });

  test('marks its own visit as unexported', async () => {
    job = await seedJob({ installerId: phone.installerId, visit: 2 });
    await uploadFile(phone, job, JPEG, { visit: 1 });
    expect(await readDocument('jobs', job.id)).toMatchObject({
      needsExport: true,
      unexportedVisits: [1],
    });
  });

  test('is accepted from the former installer of a cancelled job', async () => {
    job = await seedJob({ installerIds: [phone.installerId], status: 'cancelled' });
    expect(await uploadFile(phone, job, JPEG)).toMatchObject({ status: 200 });
  });

  test('is accepted at the size limit', async () => {
    const paddedJpeg = Buffer.concat([JPEG], MAX_UPLOAD_BYTES);
    expect(await uploadFile(phone, job, paddedJpeg)).toMatchObject({ status: 200 });
  });

  test("is refused for another installer's job", async () => {
    expect(await uploadFile(phone, await seedJob({}), JPEG)).toMatchObject({
      reason: 'not_assigned',
    });
  });

  test('with an invalid parameter is refused with its name', async () => {
    expect(await uploadFile(phone, job, JPEG, { category: 'selfie' })).toMatchObject({
      reason: 'invalid_request',
      message: 'Invalid parameters: category',
    });
  });

  test.each([
    ['a text file', 'not_an_image', Buffer.from('Not an image'), {}],
    ['an empty file', 'not_an_image', Buffer.alloc(0), {}],
    ['a PNG as a photo', 'not_an_image', PNG, {}],
    ['a JPEG cut in its header', 'truncated_image', JPEG.subarray(0, 40), {}],
    ['a JPEG cut near its end', 'truncated_image', JPEG.subarray(0, -20), {}],
    ['a cut PNG', 'truncated_image', PNG.subarray(0, -200), { kind: 'signature' }],
    ['a cut transfer', 'checksum_mismatch', JPEG.subarray(0, 900), { sha256: computeSha256(JPEG) }],
    ['a file over the size limit', 'too_large', Buffer.concat([JPEG], MAX_UPLOAD_BYTES + 1), {}],
    ['an image over the pixel limit', 'too_many_pixels', declareJpegSize(10_000, 5001), {}],
    ['a visit that has not begun', 'invalid_request', JPEG, { visit: 2 }],
    ['an id that is not a UUID', 'invalid_request', JPEG, { id: 'photo.jpg' }],
  ])(
    'of %s is refused as %s and stores nothing',
    async (_description, reason, bytes, overrides) => {
      expect(await uploadFile(phone, job, bytes, overrides)).toMatchObject({ reason });
      expect(await readCollection('uploadReceipts')).toEqual([]);
      expect(await countStoredObjects()).toBe(0);
    },
  );
});

describe('a repeated id', () => {
  test('returns the first result for the same file', async () => {
    const firstResult = await uploadFile(phone, job, JPEG, { id });
    expect(await uploadFile(phone, job, JPEG, { id })).toEqual({ ...firstResult, status: 200 });
  });

  test('is refused for other bytes', async () => {
    await uploadFile(phone, job, JPEG, { id });
    expect(await uploadFile(phone, job, await createJpeg(), { id })).toMatchObject({
      reason: 'id_conflict',
    });
  });

  test('is refused for another job', async () => {
    await uploadFile(phone, job, JPEG, { id });
    const otherJob = await seedJob({ installerId: phone.installerId });
    expect(await uploadFile(phone, otherJob, JPEG, { id })).toMatchObject({
      reason: 'id_conflict',
    });
  });

  test('sent in parallel stores one object and gives each request its key', async () => {
    const results = await repeatInParallel(() => uploadFile(phone, job, JPEG, { id }));

    const { objectKey } = await readDocument('uploadReceipts', id);
    expect(new Set(results.map((result) => result.objectKey))).toEqual(new Set([objectKey]));
    expect(await countStoredObjects()).toBe(1);
  });

  test("sent in parallel with different bytes keeps the winner's bytes", async () => {
    const files = await repeatInParallel(createJpeg);

    const results = await Promise.all(files.map((bytes) => uploadFile(phone, job, bytes, { id })));

    const acceptedFiles = files.filter((_bytes, index) => results[index].status === 200);
    const response = await downloadFile(phone, id);
    expect([Buffer.from(await response.arrayBuffer())]).toEqual(acceptedFiles);
  });
});

describe('the photo limit', () => {
  test('holds for parallel uploads', async () => {
    await seedPhotos(MAX_PHOTOS_PER_JOB - 2, 'installation');

    const results = await repeatInParallel(() => uploadFile(phone, job, JPEG));

    const outcomes = results.map((result) => result.reason ?? result.status);
    expect(outcomes.sort()).toEqual([200, 200, 'photo_limit', 'photo_limit']);
    expect(await countStoredObjects()).toBe(MAX_PHOTOS_PER_JOB);
  });

  test('keeps the last slot for an installation photo', async () => {
    await seedPhotos(MAX_PHOTOS_PER_JOB - 1, 'damage');

    expect((await uploadFile(phone, job, JPEG, { category: 'damage' })).reason).toBe('photo_limit');
    expect((await uploadFile(phone, job, JPEG, { category: 'installation' })).status).toBe(200);
  });

  test('does not apply to a signature', async () => {
    await seedPhotos(MAX_PHOTOS_PER_JOB, 'installation');
    expect(await uploadFile(phone, job, PNG, { kind: 'signature' })).toMatchObject({ status: 200 });
  });
});
