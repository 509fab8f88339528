import { COLLECTIONS } from '@glazeday/domain/collections';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  updateDoc,
  where,
} from 'firebase/firestore/lite';
import { beforeAll, describe, expect, test } from 'vitest';
import { resetEmulators } from '../support/emulators';
import { seedCompany, seedDocument, seedJob } from '../support/seed';
import { connectClient, connectDevice, getVerdict } from './support/clients';
import {
  buildRejection,
  buildStep,
  buildUploadedRecord,
  commitStep,
  createRecord,
} from './support/writes';

const OFFICE = ['office member'];
const OWNER_AND_OFFICE = ['owner', 'office member'];
const DEVICES_AND_OFFICE = ['owner', 'another installer', 'office member'];

/** Nobody may read a collection that is missing here. */
const READERS = {
  auditLog: OFFICE,
  deletionRequests: OFFICE,
  devices: OFFICE,
  feedback: OWNER_AND_OFFICE,
  installers: OFFICE,
  jobs: OWNER_AND_OFFICE,
  officeMembers: OFFICE,
  photos: OWNER_AND_OFFICE,
  signatures: OWNER_AND_OFFICE,
  stepRules: DEVICES_AND_OFFICE,
};

const installerId = crypto.randomUUID();
let clients;
let job;

const RECORD_BUILDERS = {
  feedback: (client) => buildRejection(client, job),
  photos: (client) => buildUploadedRecord('photo', client, job),
  signatures: (client) => buildUploadedRecord('signature', client, job),
};

async function connectMember(id, isVerified) {
  const email = `${id}@glaserei.example`;
  await seedDocument('officeMembers', { id, email });
  return connectClient({ sub: id, email, email_verified: isVerified });
}

async function listAllowedCallers(sendRequest) {
  const allowedCallers = [];
  for (const [name, client] of Object.entries(clients)) {
    if ((await sendRequest(client)) === 'allowed') allowedCallers.push(name);
  }
  return allowedCallers;
}

function listDocumentCallers(path, sendRequest) {
  return listAllowedCallers(({ database }) => getVerdict(sendRequest(doc(database, path))));
}

function listQueryCallers(collectionName, ...filters) {
  return listAllowedCallers(({ database }) =>
    getVerdict(getDocs(query(collection(database, collectionName), ...filters))),
  );
}

function buildOwnedDocument() {
  return { id: crypto.randomUUID(), installerId, jobId: job.id };
}

beforeAll(async () => {
  await resetEmulators();
  await seedCompany();
  job = await seedJob({ installerId });
  const anotherInstaller = await connectDevice();
  clients = {
    owner: await connectDevice(installerId),
    'another installer': anotherInstaller,
    'office member': await connectMember('member', true),
    'unverified office member': await connectMember('unverified', false),
    stranger: connectClient(),
    'self-registered account': connectClient({ sub: 'outsider', email_verified: true }),
    'owner without a device claim': connectClient({ sub: installerId }),
    'owner on a locked device': await connectDevice(installerId, { state: 'locked' }),
    'owner on a pending device': await connectDevice(installerId, { state: 'pending' }),
    "owner with another installer's device": connectClient({
      sub: installerId,
      deviceId: anotherInstaller.deviceId,
    }),
  };
});

describe.each([...Object.values(COLLECTIONS), 'unknown'])('%s', (collectionName) => {
  const readers = READERS[collectionName] ?? [];
  const creators = collectionName in RECORD_BUILDERS ? ['owner'] : [];
  let path;

  beforeAll(async () => {
    const document = await seedDocument(collectionName, buildOwnedDocument());
    path = `${collectionName}/${document.id}`;
  });

  test(`get is allowed for: ${readers.join(', ') || 'nobody'}`, async () => {
    expect(await listDocumentCallers(path, getDoc)).toEqual(readers);
  });

  test(`list is allowed for: ${readers.join(', ') || 'nobody'}`, async () => {
    const filter = where('installerId', '==', installerId);
    expect(await listQueryCallers(collectionName, filter)).toEqual(readers);
  });

  test(`create is allowed for: ${creators.join(', ') || 'nobody'}`, async () => {
    const buildDocument = RECORD_BUILDERS[collectionName] ?? buildOwnedDocument;
    const allowedCallers = await listAllowedCallers(async (client) =>
      createRecord(client, collectionName, await buildDocument(client)),
    );
    expect(allowedCallers).toEqual(creators);
  });

  test('a plain update is allowed for nobody', async () => {
    const update = (reference) => updateDoc(reference, { status: 'completed' });
    expect(await listDocumentCallers(path, update)).toEqual([]);
  });

  test('delete is allowed for nobody', async () => {
    expect(await listDocumentCallers(path, deleteDoc)).toEqual([]);
  });
});

describe.each(Object.keys(RECORD_BUILDERS))('%s of a job', (collectionName) => {
  test("are listed for the job's installer and the office", async () => {
    const filter = where('jobId', '==', job.id);
    expect(await listQueryCallers(collectionName, filter)).toEqual(OWNER_AND_OFFICE);
  });

  test('stay readable for their owner after the job is reassigned', async () => {
    const reassignedJob = await seedJob({ installerId: clients['another installer'].installerId });
    const record = { ...buildOwnedDocument(), jobId: reassignedJob.id };
    await seedDocument(collectionName, record);

    const allowedCallers = await listDocumentCallers(`${collectionName}/${record.id}`, getDoc);

    expect(allowedCallers).toEqual(DEVICES_AND_OFFICE);
  });

  test('are not listed for a former installer', async () => {
    const installerIds = [clients['another installer'].installerId, installerId];
    const reassignedJob = await seedJob({ installerId, installerIds });
    const filter = where('jobId', '==', reassignedJob.id);
    expect(await listQueryCallers(collectionName, filter)).toEqual(OWNER_AND_OFFICE);
  });

  test('may be probed for a missing id by active devices and the office', async () => {
    const path = `${collectionName}/${crypto.randomUUID()}`;
    expect(await listDocumentCallers(path, getDoc)).toEqual(DEVICES_AND_OFFICE);
  });
});

test.each(['jobs', ...Object.keys(RECORD_BUILDERS)])(
  'only the office lists %s without a filter',
  async (collectionName) => {
    expect(await listQueryCallers(collectionName)).toEqual(OFFICE);
  },
);

test('only the owner reports a step', async () => {
  const allowedCallers = await listAllowedCallers(async (client) =>
    commitStep(client, buildStep(client, await seedJob({ installerId }))),
  );
  expect(allowedCallers).toEqual(['owner']);
});

test('active devices and the office read the company settings', async () => {
  expect(await listDocumentCallers('settings/company', getDoc)).toEqual(DEVICES_AND_OFFICE);
});

test.each([
  ['updates', (reference) => updateDoc(reference, { name: 'Other' })],
  ['deletes', deleteDoc],
])('nobody %s the company settings', async (_operation, sendRequest) => {
  expect(await listDocumentCallers('settings/company', sendRequest)).toEqual([]);
});

test('nobody grants their own account the office role', async () => {
  const allowedCallers = await listAllowedCallers((client) =>
    createRecord(client, 'officeMembers', { id: client.installerId ?? 'stranger' }),
  );
  expect(allowedCallers).toEqual([]);
});
