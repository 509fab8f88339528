import type { MediaSize } from '@glazeday/domain/api/media';
import type { MediaFile, MediaStore } from '@glazeday/domain/media-store';
import { getCollection } from '../../core/documents';
import type { Caller } from './caller';
import { MediaRefusalError } from './errors';
import { createThumbnail } from './images';
import { findReceipt, type Receipt } from './receipts';

/** A file has the readers of its record: the office, its owner and the job's present installer. */
async function canRead(caller: Caller, receipt: Receipt): Promise<boolean> {
  if (caller.role === 'office' || caller.device.installerId === receipt.installerId) return true;
  const jobSnapshot = await getCollection('jobs').doc(receipt.jobId).get();
  return jobSnapshot.get('installerId') === caller.device.installerId;
}

export async function downloadMedia(
  mediaStore: MediaStore,
  { id, size, caller }: { id: string; size: MediaSize; caller: Caller },
): Promise<MediaFile> {
  const receipt = await findReceipt(id);
  if (!receipt) throw new MediaRefusalError('not_found', `No upload has the id ${id}`);
  if (!(await canRead(caller, receipt))) {
    throw new MediaRefusalError('forbidden', `The caller may not read upload ${id}`);
  }

  const file = await mediaStore.get(receipt.objectKey);
  if (!file) throw new MediaRefusalError('not_found', `The media store has no file for ${id}`);
  return size === 'thumbnail' ? createThumbnail(file) : file;
}
