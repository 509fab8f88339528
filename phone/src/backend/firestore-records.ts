import { COLLECTIONS } from '@glazeday/domain/collections';
import { feedbackSchema } from '@glazeday/domain/feedback';
import { photoSchema } from '@glazeday/domain/photo';
import { signatureSchema } from '@glazeday/domain/signature';
import {
  arrayUnion,
  collection,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  where,
  writeBatch,
  type Firestore,
} from 'firebase/firestore/lite';
import type { SiteRecord } from '../sync/engine-types';
import { isPermissionDenied } from './firebase-errors';

type RecordKind = SiteRecord['kind'];

const RECORD_KINDS: RecordKind[] = ['feedback', 'photo', 'signature'];

const COLLECTIONS_BY_KIND: Record<RecordKind, string> = {
  feedback: COLLECTIONS.feedback,
  photo: COLLECTIONS.photos,
  signature: COLLECTIONS.signatures,
};

function parseRecord(kind: RecordKind, data: unknown): SiteRecord {
  switch (kind) {
    case 'feedback':
      return { kind, record: feedbackSchema.parse(data) };
    case 'photo':
      return { kind, record: photoSchema.parse(data) };
    case 'signature':
      return { kind, record: signatureSchema.parse(data) };
  }
}

function getRecordReference(firestore: Firestore, { kind, record }: SiteRecord) {
  return doc(firestore, COLLECTIONS_BY_KIND[kind], record.id);
}

/** A step and the status change of its job are written atomically. */
function commitRecord(firestore: Firestore, item: SiteRecord): Promise<void> {
  const batch = writeBatch(firestore);
  batch.set(getRecordReference(firestore, item), { ...item.record, receivedAt: serverTimestamp() });
  if (item.kind === 'feedback' && item.record.syncState === 'sent') {
    batch.update(doc(firestore, COLLECTIONS.jobs, item.record.jobId), {
      status: item.record.toStatus,
      lastFeedbackId: item.record.id,
      updatedAt: serverTimestamp(),
      isStatusHandled: false,
      needsExport: true,
      unexportedVisits: arrayUnion(item.record.visit),
    });
  }
  return batch.commit();
}

export async function createRecord(
  firestore: Firestore,
  item: SiteRecord,
): Promise<SiteRecord | null> {
  try {
    await commitRecord(firestore, item);
    return item;
  } catch (error) {
    if (!isPermissionDenied(error)) throw error;
  }
  // The rules also deny the repeat of a stored write, so only a read-back tells the two apart.
  const snapshot = await getDoc(getRecordReference(firestore, item));
  return snapshot.exists() ? parseRecord(item.kind, snapshot.data()) : null;
}

export async function fetchRecords(firestore: Firestore, jobId: string): Promise<SiteRecord[]> {
  const recordsByKind = await Promise.all(
    RECORD_KINDS.map(async (kind) => {
      const snapshot = await getDocs(
        query(collection(firestore, COLLECTIONS_BY_KIND[kind]), where('jobId', '==', jobId)),
      );
      return snapshot.docs.map((document) => parseRecord(kind, document.data()));
    }),
  );
  return recordsByKind.flat();
}
