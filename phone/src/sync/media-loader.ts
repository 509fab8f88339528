import type { MediaSize } from '@glazeday/domain/api/media';
import pLimit from 'p-limit';
import type { Authenticator } from './authenticator';
import type { MediaFiles } from './media-files';
import { getMediaFileName } from './media-names';
import type { SessionContext } from './session-context';

const MAX_CONCURRENT_DOWNLOADS = 2;

export function createMediaLoader(
  { store, fileStore, timeouts }: SessionContext,
  authenticator: Authenticator,
  mediaFiles: MediaFiles,
) {
  const limitDownloads = pLimit(MAX_CONCURRENT_DOWNLOADS);

  /** A file without a row may be incomplete. */
  async function findLocalUri(fileName: string): Promise<string | null> {
    return store.getData().files.has(fileName) ? fileStore.getUri(fileName) : null;
  }

  async function downloadFile(recordId: string, size: MediaSize, fileName: string): Promise<void> {
    const content = await authenticator.runRequest(
      (client, signal) => client.downloadFile(recordId, size, signal),
      timeouts.transferMs,
    );
    await mediaFiles.saveFiles(recordId, [{ fileName, content }], () => undefined);
  }

  return async function getMediaUri(recordId: string, size: MediaSize): Promise<string> {
    const kind = store.getData().records.get(recordId)?.kind;
    if (kind !== 'photo' && kind !== 'signature') {
      throw new Error(`No photo or signature has the id ${recordId}`);
    }

    const fileName = getMediaFileName(kind, recordId, size);
    const localUri = await findLocalUri(fileName);
    if (localUri) return localUri;

    await limitDownloads(
      downloadFile,
      recordId,
      kind === 'signature' ? 'original' : size,
      fileName,
    );
    const downloadedUri = await findLocalUri(fileName);
    if (!downloadedUri) throw new Error(`Record ${recordId} was removed during its download`);
    return downloadedUri;
  };
}
