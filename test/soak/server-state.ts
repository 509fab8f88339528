import { createLocalMediaStore } from '../../dev/functions/local-media-store';
import { firestore, MEDIA_DIRECTORY } from '../support/emulators';
import { computeSha256 } from '../support/images';
import type { ServerState } from './types';

const COLLECTIONS_BY_KIND = { feedback: 'feedback', photo: 'photos', signature: 'signatures' };

const mediaStore = createLocalMediaStore(MEDIA_DIRECTORY);

/** Uses Firestore's own creation time, which is in commit order, unlike a server timestamp. */
async function readJobDocuments(collectionName: string, jobIds: string[]) {
  const snapshot = await firestore.collection(collectionName).where('jobId', 'in', jobIds).get();
  return snapshot.docs.map((document) => ({
    record: document.data(),
    committedAt: document.createTime.seconds * 1000 + document.createTime.nanoseconds / 1e6,
  }));
}

async function readFingerprint(kind: string, record) {
  if (kind === 'feedback') return record.source === 'watch' ? record.id : record.note;
  const file = await mediaStore.get(record.objectKey);
  return file && computeSha256(file.bytes);
}

export async function readServerState(jobIds: string[]): Promise<ServerState> {
  const records = [];
  for (const [kind, collectionName] of Object.entries(COLLECTIONS_BY_KIND)) {
    for (const item of await readJobDocuments(collectionName, jobIds)) {
      records.push({ ...item, kind, fingerprint: await readFingerprint(kind, item.record) });
    }
  }
  const auditEntries = await readJobDocuments('auditLog', jobIds);
  const jobSnapshots = await firestore.getAll(...jobIds.map((id) => firestore.doc(`jobs/${id}`)));
  return {
    jobs: jobSnapshots.map((snapshot) => snapshot.data()),
    records,
    officeChanges: auditEntries.map(({ record, committedAt }) => ({ ...record, committedAt })),
  };
}
