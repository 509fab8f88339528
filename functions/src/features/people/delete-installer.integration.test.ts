import { expect } from 'vitest';
import { buildJobFields, buildFeedback } from '../../../../test/support/builders';
import { auth, firestore, readCollection, readDocument } from '../../../../test/support/emulators';
import { buildRefusal, readPushedTokens, test } from '../../../../test/support/office-commands';
import {
  seedDevice,
  seedDocument,
  seedFeedback,
  seedInstaller,
  seedJob,
} from '../../../../test/support/seed';

/** Returns every document of every collection and every Auth account as one text. */
async function dumpBackend() {
  const collections = await firestore.listCollections();
  const documents = await Promise.all(collections.map(({ id }) => readCollection(id)));
  return JSON.stringify([documents, (await auth.listUsers()).users]);
}

test('no collection or account holds a personal detail afterwards', async ({ runCommand }) => {
  const installer = await seedInstaller({ mobile: '+491715550123' });
  const installerId = installer.id;
  const colleague = await seedInstaller({ displayName: 'Ayşe Demir', email: null });
  const mention = 'Ask Jonas Keller, jonas@glaserei.example, 0171 5550123';
  await auth.createUser({ uid: installerId, email: installer.email });
  await seedDevice(installerId, { name: 'Blue Pixel', pushToken: 'push-token-1' });
  await seedDocument('deletionRequests', { installerId, requestedAt: new Date() }, installerId);
  const { code } = await runCommand('issueActivationCode', { installerId });
  const job = await seedJob({ installerId, notes: mention });
  await seedFeedback(job, { note: mention });
  await runCommand('setJobStatus', {
    jobId: job.id,
    expectedStatus: 'scheduled',
    status: 'follow_up',
    reason: mention,
  });
  const followUp = {
    jobId: crypto.randomUUID(),
    fields: buildJobFields(colleague.id, { notes: mention }),
  };
  await runCommand('bookFollowUp', { ...followUp, previousJobId: job.id });
  await runCommand('updateJob', {
    ...followUp,
    fields: buildJobFields(colleague.id),
    expectedVersion: 1,
  });
  const details = [
    'Jonas',
    'Keller',
    installer.email,
    '1715550123',
    '0171 5550123',
    'Blue Pixel',
    'push-token-1',
    code,
  ];
  const dumpBefore = await dumpBackend();
  expect(details.filter((detail) => dumpBefore.includes(detail))).toEqual(details);

  await runCommand('deleteInstaller', { installerId });

  const dumpAfter = await dumpBackend();
  expect(details.filter((detail) => dumpAfter.includes(detail))).toEqual([]);
  expect(await readCollection('deletionRequests')).toEqual([]);
});

test('keeps the job records', async ({ runCommand, installer }) => {
  const job = await seedJob({ installerId: installer.id, status: 'completed' });
  await seedFeedback(job, { note: 'Fenster im Keller' });
  const recordsBefore = await Promise.all(['jobs', 'feedback'].map(readCollection));

  await runCommand('deleteInstaller', { installerId: installer.id });

  expect(await Promise.all(['jobs', 'feedback'].map(readCollection))).toEqual(recordsBefore);
});

test('locks and notifies each device and keeps its token hash', async ({
  runCommand,
  installer,
}) => {
  const device = await seedDevice(installer.id, { pushToken: 'van' });

  await runCommand('deleteInstaller', { installerId: installer.id });

  expect(await readDocument('devices', device.id)).toMatchObject({
    state: 'locked',
    tokenHash: device.tokenHash,
  });
  expect(await readPushedTokens()).toEqual(['van']);
});

test('changes nothing while the installer has an open job', async ({ runCommand, installer }) => {
  const device = await seedDevice(installer.id);
  await seedJob({ installerId: installer.id, status: 'on_site' });

  await expect(runCommand('deleteInstaller', { installerId: installer.id })).rejects.toMatchObject(
    buildRefusal('installer_has_open_jobs'),
  );
  expect(await readDocument('devices', device.id)).toMatchObject({ state: 'active' });
});

test('finishes when run again after a failure', async ({ runCommand, installer }) => {
  await seedJob({ notes: 'Ask Jonas Keller' });
  const malformedJob = firestore.doc('jobs/malformed');
  await malformedJob.set({ notes: 1 });
  await expect(runCommand('deleteInstaller', { installerId: installer.id })).rejects.toThrow();
  await malformedJob.delete();

  await runCommand('deleteInstaller', { installerId: installer.id });

  expect(await dumpBackend()).not.toContain('Jonas Keller');
});

test('redacts thousands of documents', async ({ runCommand, installer }) => {
  const feedbackCount = 2100;
  const job = await seedJob({ installerId: installer.id, status: 'completed' });
  const batch = firestore.batch();
  for (let index = 0; index < feedbackCount; index++) {
    const feedback = buildFeedback(job, { note: 'Fitted by Jonas Keller' });
    batch.set(firestore.doc(`feedback/${feedback.id}`), feedback);
  }
  await batch.commit();

  await runCommand('deleteInstaller', { installerId: installer.id });

  const redacted = await firestore
    .collection('feedback')
    .where('note', '==', 'Fitted by […]')
    .count()
    .get();
  expect(redacted.data().count).toBe(feedbackCount);
});
