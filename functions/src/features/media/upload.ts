import { randomUUID } from 'node:crypto';
import {
  MAX_UPLOAD_BYTES,
  type UploadQuery,
  type UploadResponse,
} from '@glazeday/domain/api/media';
import { jobSchema } from '@glazeday/domain/job';
import type { MediaFile, MediaStore } from '@glazeday/domain/media-store';
import type { Device } from '@glazeday/domain/people';
import { getCollection } from '../../core/documents';
import { computeSha256 } from '../../core/sha256';
import { MediaRefusalError } from './errors';
import { validateImage } from './images';
import { findReceipt, storeReceipt, type Receipt } from './receipts';

type UploadRequest = UploadQuery & { id: string; device: Device; bytes: Uint8Array };
type Upload = Omit<Receipt, 'objectKey'>;

const CONTENT_TYPES = { photo: 'image/jpeg', signature: 'image/png' } as const;
const IDENTITY_FIELDS = ['sha256', 'kind', 'category', 'jobId', 'visit', 'deviceId'] as const;

function validateBody({ bytes, sha256 }: UploadRequest): void {
  if (bytes.length > MAX_UPLOAD_BYTES) {
    const message = `The body has ${bytes.length} bytes; the limit is ${MAX_UPLOAD_BYTES}`;
    throw new MediaRefusalError('too_large', message);
  }
  if (computeSha256(bytes) !== sha256) {
    const message = `sha256 does not match the ${bytes.length} bytes received`;
    throw new MediaRefusalError('checksum_mismatch', message);
  }
}

/** A former installer qualifies too, and so does a cancelled job. */
async function requireAssignment({ jobId, installerId, visit }: Upload): Promise<void> {
  const snapshot = await getCollection('jobs').doc(jobId).get();
  const job = jobSchema.optional().parse(snapshot.data());
  if (!job?.installerIds.includes(installerId)) {
    throw new MediaRefusalError('not_assigned', `Job ${jobId} was never assigned to the caller`);
  }
  if (visit > job.visit) {
    throw new MediaRefusalError('invalid_request', `Job ${jobId} has no visit ${visit}`);
  }
}

async function storeUpload(mediaStore: MediaStore, upload: Upload, bytes: Uint8Array) {
  const file: MediaFile = { bytes, contentType: CONTENT_TYPES[upload.kind] };
  await validateImage(file);

  // Each request gets its own key, so concurrent uploads of one id never overwrite each other.
  const objectKey = await mediaStore.put(`${upload.id}_${randomUUID()}`, file);
  // If this throws, the receipt may still have been written, so the object must stay.
  const receipt = await storeReceipt({ ...upload, objectKey });
  if (receipt?.objectKey !== objectKey) await mediaStore.remove(objectKey);

  if (!receipt) {
    const message = `Job ${upload.jobId} has no photo slot left for category ${upload.category}`;
    throw new MediaRefusalError('photo_limit', message);
  }
  return receipt;
}

/** The first upload of an id is final: a repeat returns its result, and anything else is refused. */
export async function uploadMedia(
  mediaStore: MediaStore,
  request: UploadRequest,
): Promise<UploadResponse> {
  validateBody(request);
  const { device, bytes, ...parameters } = request;
  const upload: Upload = {
    category: null,
    ...parameters,
    installerId: device.installerId,
    deviceId: device.id,
    byteCount: bytes.length,
  };

  const [firstReceipt] = await Promise.all([findReceipt(upload.id), requireAssignment(upload)]);
  const receipt = firstReceipt ?? (await storeUpload(mediaStore, upload, bytes));
  if (IDENTITY_FIELDS.some((field) => receipt[field] !== upload[field])) {
    throw new MediaRefusalError('id_conflict', `Id ${upload.id} belongs to a different upload`);
  }
  return { objectKey: receipt.objectKey, sha256: receipt.sha256 };
}
