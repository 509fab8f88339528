import { THUMBNAIL_LONG_EDGE_PX } from '@glazeday/domain/api/media';
import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';
import { createDispatcherToken } from '../../../../dev/environment/dispatcher';
import { TEST_PORTS } from '../../../../dev/environment/test-ports';
import { createLocalMediaStore } from '../../../../dev/functions/local-media-store';
import {
  downloadFile,
  FUNCTIONS_URL,
  seedSignedInDevice,
  signInWithToken,
  uploadFile,
} from '../../../../test/support/device-client';
import { auth, MEDIA_DIRECTORY, resetEmulators } from '../../../../test/support/emulators';
import { createJpeg } from '../../../../test/support/images';
import { seedJob, seedPhoto } from '../../../../test/support/seed';

const JPEG = await createJpeg(600, 1200);

let callers;
let job;
let photo;

async function signInAs(uid, claims = {}) {
  return signInWithToken(await auth.createCustomToken(uid, claims));
}

beforeAll(async () => {
  await resetEmulators();
  const owner = await seedSignedInDevice();
  const presentInstaller = await seedSignedInDevice();
  callers = {
    'the owner': owner,
    "the job's present installer": presentInstaller,
    'an office member': await signInWithToken(await createDispatcherToken(TEST_PORTS)),
    'another installer': await seedSignedInDevice(),
    'a stranger': {},
    'a forged token': { idToken: 'not.a.token' },
    'a self-registered account': await signInAs('outsider'),
    'the owner without a device claim': await signInAs(owner.installerId),
    'the owner on a locked device': await seedSignedInDevice(owner.installerId, {
      state: 'locked',
    }),
    "an account with the owner's device claim": await signInAs('outsider', { deviceId: owner.id }),
  };
  const { installerId } = presentInstaller;
  job = await seedJob({ installerId, installerIds: [owner.installerId, installerId] });
  photo = await seedPhoto(job, { installerId: owner.installerId }, JPEG);
});

test.each([
  ['the owner', 200, 200],
  ["the job's present installer", 200, 200],
  ['an office member', 200, 403],
  ['another installer', 403, 403],
  ['a stranger', 401, 401],
  ['a forged token', 401, 401],
  ['a self-registered account', 403, 403],
  ['the owner without a device claim', 403, 403],
  ['the owner on a locked device', 403, 403],
  ["an account with the owner's device claim", 403, 403],
])('%s gets %i for a download and %i for an upload', async (name, downloadStatus, uploadStatus) => {
  expect((await downloadFile(callers[name], photo.id)).status).toBe(downloadStatus);
  expect((await uploadFile(callers[name], job, JPEG)).status).toBe(uploadStatus);
});

test('the original is served byte for byte', async () => {
  const response = await downloadFile(callers['an office member'], photo.id);
  expect(response.headers.get('content-type')).toBe('image/jpeg');
  expect(Buffer.from(await response.arrayBuffer())).toEqual(JPEG);
});

test('a thumbnail is scaled down on its long edge', async () => {
  const response = await downloadFile(callers['an office member'], photo.id, 'thumbnail');
  expect(await sharp(await response.arrayBuffer()).metadata()).toMatchObject({
    width: THUMBNAIL_LONG_EDGE_PX / 2,
    height: THUMBNAIL_LONG_EDGE_PX,
  });
});

test.each([
  ['an office member', 'private, max-age=3600'],
  ['the owner', 'private, no-store'],
])('%s gets Cache-Control: %s', async (name, expectedHeader) => {
  const { headers } = await downloadFile(callers[name], photo.id);
  expect(headers.get('cache-control')).toBe(expectedHeader);
  expect(headers.get('vary')).toContain('Authorization');
});

test('an unknown id is not found', async () => {
  const response = await downloadFile(callers['an office member'], crypto.randomUUID());
  expect(await response.json()).toMatchObject({ reason: 'not_found' });
});

test('a file that the media store has lost is not found', async () => {
  const lostPhoto = await seedPhoto(job);
  await createLocalMediaStore(MEDIA_DIRECTORY).remove(lostPhoto.objectKey);

  const response = await downloadFile(callers['an office member'], lostPhoto.id);

  expect(await response.json()).toMatchObject({ reason: 'not_found' });
});

test("the console's preflight request needs no sign-in", async () => {
  const { headers } = await fetch(`${FUNCTIONS_URL}/media/${photo.id}`, {
    method: 'OPTIONS',
    headers: {
      origin: 'https://office.glaserei.example',
      'access-control-request-method': 'GET',
      'access-control-request-headers': 'authorization',
    },
  });
  expect(headers.get('access-control-allow-origin')).toBe('https://office.glaserei.example');
  expect(headers.get('access-control-allow-headers')).toBe('authorization');
});
