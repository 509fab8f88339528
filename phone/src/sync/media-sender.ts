import type { UploadQuery } from '@glazeday/domain/api/media';
import pLimit from 'p-limit';
import { z } from 'zod';
import type { UploadResult } from '../backend/backend';
import { updateRow } from '../storage/store-data';
import type { Authenticator } from './authenticator';
import type { RejectionReason, SiteRecord } from './engine-types';
import { getMediaFileName } from './media-names';
import { withRecordChanges } from './queue';
import type { SessionContext } from './session-context';

/** Bounds the files in memory, and leaves bandwidth for the steps of other jobs. */
export const MAX_CONCURRENT_UPLOADS = 2;

type MediaRecord = Exclude<SiteRecord, { kind: 'feedback' }>;

function buildUploadQuery(item: MediaRecord, sha256: string): UploadQuery {
  const target = { jobId: item.record.jobId, visit: item.record.visit, sha256 };
  return item.kind === 'photo'
    ? { ...target, kind: 'photo', category: item.record.category }
    : { ...target, kind: 'signature' };
}

export function createMediaSender(
  { store, fileStore, crypto, timeouts }: SessionContext,
  authenticator: Authenticator,
) {
  const limitUploads = pLimit(MAX_CONCURRENT_UPLOADS);

  async function uploadFile(
    item: MediaRecord,
  ): Promise<UploadResult | { refusal: 'file_missing' }> {
    const { id } = item.record;
    const bytes = await fileStore.readBytes(getMediaFileName(item.kind, id, 'original'));
    if (!bytes) return { refusal: 'file_missing' };

    const sha256 = z.util.uint8ArrayToHex(new Uint8Array(await crypto.digestSha256(bytes)));
    const upload = { id, bytes, query: buildUploadQuery(item, sha256) };
    return authenticator.runRequest(
      (client, signal) => client.uploadFile(upload, signal),
      timeouts.transferMs,
    );
  }

  async function createRecord(item: MediaRecord): Promise<SiteRecord | 'refused'> {
    const sentItem = withRecordChanges(item, { syncState: 'sent' });
    return (await authenticator.runRequest((client) => client.createRecord(sentItem))) ?? 'refused';
  }

  /** The item counts as sent only when the server has both its file and its record. */
  return async function sendMedia(item: MediaRecord): Promise<SiteRecord | RejectionReason> {
    if (item.record.objectKey) return createRecord(item);

    const result = await limitUploads(() => uploadFile(item));
    if ('refusal' in result) return result.refusal;

    // With the receipt stored, a retry does not upload the file again.
    const uploadedItem = withRecordChanges(item, result);
    await store.update((draft) => updateRow(draft.records, item.record.id, uploadedItem));
    return createRecord(uploadedItem);
  };
}
