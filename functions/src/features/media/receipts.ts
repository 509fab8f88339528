import { uploadReceiptSchema, type UploadReceipt } from '@glazeday/domain/api/media';
import {
  countFreePhotoSlots,
  MAX_PHOTOS_PER_JOB,
  photoSchema,
  type PhotoCategory,
} from '@glazeday/domain/photo';
import { FieldValue, getFirestore } from 'firebase-admin/firestore';
import { getCollection, parseDocuments } from '../../core/documents';
import { retryOnConflict } from '../../core/retry-on-conflict';

export type Receipt = Omit<UploadReceipt, 'createdAt'>;

const photoReceiptSchema = photoSchema.pick({ category: true });

export async function findReceipt(id: string): Promise<Receipt | undefined> {
  const snapshot = await getCollection('uploadReceipts').doc(id).get();
  return uploadReceiptSchema.optional().parse(snapshot.data());
}

/** Returns the index of the job's next photo, or null if it has no slot left for `category`. */
async function findFreeSlotIndex(jobId: string, category: PhotoCategory): Promise<number | null> {
  const snapshot = await getCollection('uploadReceipts')
    .where('jobId', '==', jobId)
    .where('kind', '==', 'photo')
    .limit(MAX_PHOTOS_PER_JOB)
    .select('category')
    .get();
  const photos = parseDocuments(photoReceiptSchema, snapshot);
  return countFreePhotoSlots(photos, category) > 0 ? photos.length : null;
}

/** Fails with ALREADY_EXISTS if a parallel upload has taken the id or the photo slot. */
async function commitReceipt(receipt: Receipt, slotIndex: number | null): Promise<void> {
  const batch = getFirestore().batch();
  batch.update(getCollection('jobs').doc(receipt.jobId), {
    needsExport: true,
    unexportedVisits: FieldValue.arrayUnion(receipt.visit),
  });
  batch.create(getCollection('uploadReceipts').doc(receipt.id), {
    ...receipt,
    createdAt: FieldValue.serverTimestamp(),
  });
  if (slotIndex !== null) {
    const slot = getCollection('photoSlots').doc(`${receipt.jobId}_${slotIndex}`);
    batch.create(slot, { id: slot.id, photoId: receipt.id });
  }
  await batch.commit();
}

/**
 * Returns the receipt that holds the id afterwards: `receipt`, or that of a parallel upload which
 * came first. Returns null if the job has no slot left for the photo.
 */
export function storeReceipt(receipt: Receipt): Promise<Receipt | null> {
  const { id, jobId, category } = receipt;
  return retryOnConflict(async () => {
    // In this order, a parallel upload of the same id that took the last slot is always found.
    const slotIndex = category ? await findFreeSlotIndex(jobId, category) : null;
    const firstReceipt = await findReceipt(id);
    if (firstReceipt) return firstReceipt;
    if (category && slotIndex === null) return null;

    await commitReceipt(receipt, slotIndex);
    return receipt;
  });
}
