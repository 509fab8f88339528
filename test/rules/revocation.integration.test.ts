import { connectFirestoreEmulator, doc, getDoc, getFirestore } from 'firebase/firestore/lite';
import { beforeAll, describe, expect, test } from 'vitest';
import { HOST } from '../../dev/environment/addresses';
import { signInDispatcher } from '../../dev/environment/dispatcher';
import { TEST_PORTS } from '../../dev/environment/test-ports';
import { seedSignedInDevice, uploadFile } from '../support/device-client';
import { firestore, resetEmulators } from '../support/emulators';
import { createJpeg } from '../support/images';
import { seedCompany, seedDocument, seedInstaller, seedJob } from '../support/seed';
import { connectClient, getVerdict } from './support/clients';
import { buildStep, commitStep } from './support/writes';

let job;

async function signInPhone(installerId) {
  const device = await seedSignedInDevice(installerId);
  const database = getFirestore(device.app);
  connectFirestoreEmulator(database, HOST, TEST_PORTS.firestore);
  return { ...device, deviceId: device.id, database };
}

function readJob({ database }) {
  return getVerdict(getDoc(doc(database, 'jobs', job.id)));
}

beforeAll(async () => {
  await resetEmulators();
  await seedCompany();
  job = await seedJob({ installerId: (await seedInstaller()).id });
});

describe('an ID token issued before a lock', () => {
  let lockedPhone;
  let otherPhone;

  beforeAll(async () => {
    lockedPhone = await signInPhone(job.installerId);
    otherPhone = await signInPhone(job.installerId);
    const dispatcher = await signInDispatcher(TEST_PORTS);
    await dispatcher.runCommand('lockDevice', { deviceId: lockedPhone.id });
  });

  test('reads no job', async () => {
    expect(await readJob(lockedPhone)).toBe('denied');
  });

  test('reports no step', async () => {
    expect(await commitStep(lockedPhone, buildStep(lockedPhone, job))).toBe('denied');
  });

  test('uploads no file', async () => {
    const { reason } = await uploadFile(lockedPhone, job, await createJpeg());
    expect(reason).toBeOneOf(['unauthenticated', 'forbidden']);
  });

  test("still reads jobs on the installer's other phone", async () => {
    expect(await readJob(otherPhone)).toBe('allowed');
  });
});

test('removing an office member takes effect on the next request', async () => {
  await seedDocument('officeMembers', { id: 'member', email: 'member@glaserei.example' });
  const member = connectClient({ sub: 'member', email_verified: true });
  expect(await readJob(member)).toBe('allowed');

  await firestore.doc('officeMembers/member').delete();

  expect(await readJob(member)).toBe('denied');
});
