import { cp, readFile } from 'node:fs/promises';
import { expect, test, vi } from 'vitest';
import { MAX_CONCURRENT_UPLOADS } from '../../phone/src/sync/media-sender';
import { readCollection, readDocument } from '../support/emulators';
import { computeSha256, createJpeg } from '../support/images';
import {
  DAY_MS,
  goOffline,
  goOnline,
  holdRequests,
  injectFault,
  isCommit,
  isUpload,
  readFeedback,
  recordRequests,
  setUpActivatedPhone,
  setUpDay,
  setUpPhone,
  waitForBackoff,
  waitForPendingCount,
} from './support';

test('a job that was completed offline arrives with its photo and signature', async () => {
  const { phone, job } = await setUpDay({ jobs: [{ status: 'on_site' }] });
  const bytes = await createJpeg();
  await goOffline(phone);
  await phone.addPhoto(job.id, { bytes });
  await phone.addSignature(job.id, { acceptance: 'with_reservations', reservations: 'Scratch' });
  await phone.reportStep(job.id, 'completed');

  await goOnline(phone);

  expect(await readCollection('photos')).toMatchObject([{ sha256: computeSha256(bytes) }]);
  expect(await readCollection('signatures')).toMatchObject([{ needsAttention: true }]);
  expect(await readDocument('jobs', job.id)).toMatchObject({ status: 'completed' });
});

test('no record is stored while the upload is unconfirmed', async () => {
  const { phone, job } = await setUpDay();
  injectFault(phone, isUpload, { type: 'drop_response' });

  await phone.addPhoto(job.id);
  await waitForBackoff(phone);
  expect(await readCollection('photos')).toEqual([]);

  await goOnline(phone);
  expect(await readCollection('photos')).toHaveLength(1);
});

test('a photo whose record failed stays queued and is not uploaded again', async () => {
  const { phone, job } = await setUpDay();
  injectFault(phone, isCommit, { type: 'drop_request' });
  await phone.addPhoto(job.id);
  await waitForBackoff(phone);

  const uploads = recordRequests(phone, isUpload);
  await phone.engine.drainQueue();

  expect(uploads).toEqual([]);
  expect(await readCollection('photos')).toHaveLength(1);
});

test('a file that the server refuses is kept with its reason, and its lane goes on', async () => {
  const { phone, job } = await setUpDay();

  await phone.addPhoto(job.id, { bytes: Buffer.from('not an image') });
  await phone.reportStep(job.id, 'arrived');
  await waitForPendingCount(phone, 0);

  expect(await phone.engine.listQueue()).toMatchObject([{ rejectionReason: 'not_an_image' }]);
  expect(await phone.ports.fileStore.listFileNames()).toHaveLength(2);
  expect(await readFeedback()).toMatchObject([{ syncState: 'sent' }]);
});

test('a photo whose file has disappeared is rejected as missing', async () => {
  const { phone, job } = await setUpDay();
  await goOffline(phone);
  await phone.addPhoto(job.id);
  await waitForBackoff(phone);

  await phone.ports.fileStore.removeAll();
  await goOnline(phone);

  expect(await phone.engine.listQueue()).toMatchObject([{ rejectionReason: 'file_missing' }]);
});

test("only a few files are read at once, and another job's step overtakes them", async () => {
  const { phone, jobs } = await setUpDay({ jobs: [{}, {}, {}, {}] });
  const [stepJob, ...photoJobs] = jobs;
  const readBytes = vi.spyOn(phone.ports.fileStore, 'readBytes');
  holdRequests(phone, isUpload);
  for (const job of photoJobs) await phone.addPhoto(job.id);

  await phone.reportStep(stepJob.id, 'arrived');
  await waitForPendingCount(phone, photoJobs.length);

  expect(await readFeedback()).toHaveLength(1);
  expect(readBytes).toHaveBeenCalledTimes(MAX_CONCURRENT_UPLOADS);
});

test('the last of 40 photo slots is reserved for an installation photo', async () => {
  const { phone, job } = await setUpDay();
  const bytes = await createJpeg();
  const addPhoto = (category) => phone.addPhoto(job.id, { category, bytes });
  await goOffline(phone);
  await Promise.all(Array.from({ length: 39 }, () => addPhoto('damage')));

  expect(await addPhoto('damage')).toBe('photo_limit');
  expect(await addPhoto('installation')).toBe('queued');
  expect(await addPhoto('installation')).toBe('photo_limit');
  expect(await phone.ports.fileStore.listFileNames()).toHaveLength(2 * 40);
});

test('a queued photo is sent after the private directory has moved', async () => {
  const { phone, job } = await setUpDay();
  await goOffline(phone);
  await phone.addPhoto(job.id);
  await phone.engine.stop();

  const updatedPhone = await setUpPhone();
  await cp(phone.directory, updatedPhone.directory, { recursive: true });
  await phone.ports.fileStore.removeAll();
  await updatedPhone.restart();
  await updatedPhone.engine.drainQueue();

  expect(await readCollection('photos')).toHaveLength(1);
});

test('a full disk during a copy saves no part of the photo', async () => {
  const { phone, job } = await setUpDay();
  const { fileStore } = phone.ports;
  const { importFile } = fileStore;
  vi.spyOn(fileStore, 'importFile')
    .mockImplementationOnce(importFile)
    .mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(phone.addPhoto(job.id)).rejects.toThrow('ENOSPC');

  expect(await fileStore.listFileNames()).toEqual([]);
  expect(await phone.engine.listQueue()).toEqual([]);
});

test('a full database saves no part of the signature, and the app still opens', async () => {
  const { phone, job } = await setUpDay({ jobs: [{ workDescription: '€'.repeat(2000) }] });
  phone.ports.databaseFile.getOpenDatabase().exec('VACUUM; PRAGMA max_page_count = 1');

  await expect(phone.addSignature(job.id)).rejects.toThrow('database or disk is full');
  expect(await phone.ports.fileStore.listFileNames()).toEqual([]);

  await phone.restart();
  expect(await phone.engine.getJobDetail(job.id)).toMatchObject({ signatures: [] });
});

test('a file that a crash left without a row is deleted at start', async () => {
  const { phone, job } = await setUpDay();
  await goOffline(phone);
  await phone.addSignature(job.id);
  const [{ record }] = await phone.engine.listQueue();
  await phone.ports.fileStore.writeBytes('orphan.jpg', await createJpeg());

  await phone.restart();

  await expect.poll(() => phone.ports.fileStore.listFileNames()).toEqual([`${record.id}.png`]);
});

test('a photo that is over 7 days old is deleted only after its upload', async () => {
  const { phone, job } = await setUpDay();
  injectFault(phone, isUpload, { type: 'drop_request' });
  phone.clock.jump(-8 * DAY_MS);
  await phone.addPhoto(job.id);

  await phone.engine.drainQueue();
  expect(await phone.ports.fileStore.listFileNames()).toHaveLength(2);

  await goOnline(phone);
  expect(await readCollection('photos')).toHaveLength(1);
  expect(await phone.ports.fileStore.listFileNames()).toEqual([]);
});

test('a replacement phone shows the earlier records and can complete the job', async () => {
  const { phone, installer, job } = await setUpDay();
  const bytes = await createJpeg();
  await phone.reportStep(job.id, 'arrived');
  await phone.addPhoto(job.id, { bytes });
  await phone.addSignature(job.id);
  await phone.engine.drainQueue();

  const replacement = await setUpActivatedPhone(installer.id);
  const detail = await replacement.engine.getJobDetail(job.id);
  const photoUri = await replacement.engine.getMediaUri(detail.photos[0].id, 'original');
  await replacement.reportStep(job.id, 'completed');
  await waitForPendingCount(replacement, 0);

  expect(detail).toMatchObject({ feedback: [{ step: 'arrived' }], signatures: [{ visit: 1 }] });
  expect(computeSha256(await readFile(new URL(photoUri)))).toBe(computeSha256(bytes));
  expect(await readDocument('jobs', job.id)).toMatchObject({ status: 'completed' });
});

test("a photo reaches the installer's other phone", async () => {
  const { phone, installer, job } = await setUpDay();
  const otherPhone = await setUpActivatedPhone(installer.id);

  await phone.addPhoto(job.id);
  await phone.engine.drainQueue();
  await otherPhone.engine.syncNow();

  expect((await otherPhone.engine.getJobDetail(job.id)).photos).toHaveLength(1);
});

test('the job and category of an open camera survive a kill of the app', async () => {
  const { phone, job } = await setUpDay();
  const capture = { jobId: job.id, category: 'damage' };
  await phone.engine.setPendingCapture(capture);

  phone.kill();
  await phone.start();

  expect(await phone.engine.getPendingCapture()).toEqual(capture);
});
