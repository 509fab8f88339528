import pLimit from 'p-limit';
import type { StoreDraft } from '../storage/store-data';
import { estimateServerTime } from './server-time';
import type { SessionContext } from './session-context';

export interface FileSource {
  fileName: string;
  /** The URI of a file to copy, or the bytes to write. */
  content: string | Uint8Array<ArrayBuffer>;
}

/** Keeps the private directory consistent with the store's `files` table. */
export interface MediaFiles {
  /**
   * Writes the files and then runs `mutate` in a transaction. The files are kept only if the
   * record `recordId` exists after it.
   */
  saveFiles<Result>(
    recordId: string,
    sources: FileSource[],
    mutate: (draft: StoreDraft) => Result,
  ): Promise<Result>;
  /** Deletes files without a row, which a crash or an expiry leaves behind. */
  removeOrphanFiles(): Promise<void>;
  /** Finishes the operations that were requested earlier, so that none can write after a wipe. */
  close(): Promise<void>;
}

export function createMediaFiles({ store, fileStore, clock }: SessionContext): MediaFiles {
  const runExclusively = pLimit(1);
  let isClosed = false;

  function runWhileOpen<Result>(operation: () => Promise<Result>): Promise<Result> {
    if (isClosed) return Promise.reject(new Error('The media files are closed'));
    return runExclusively(operation);
  }

  function writeFile({ fileName, content }: FileSource): Promise<void> {
    return typeof content === 'string'
      ? fileStore.importFile(content, fileName)
      : fileStore.writeBytes(fileName, content);
  }

  async function removeFilesWithoutRow(fileNames: string[]): Promise<void> {
    const { files } = store.getData();
    for (const fileName of fileNames) {
      if (!files.has(fileName)) await fileStore.remove(fileName);
    }
  }

  return {
    saveFiles: (recordId, sources, mutate) =>
      runWhileOpen(async () => {
        try {
          for (const source of sources) await writeFile(source);
          return await store.update((draft) => {
            const result = mutate(draft);
            if (!draft.records.has(recordId)) return result;
            const storedAt = estimateServerTime(clock, draft);
            for (const { fileName } of sources) draft.files.set(fileName, { recordId, storedAt });
            return result;
          });
        } finally {
          await removeFilesWithoutRow(sources.map(({ fileName }) => fileName));
        }
      }),

    removeOrphanFiles: () =>
      runWhileOpen(async () => removeFilesWithoutRow(await fileStore.listFileNames())),

    close() {
      isClosed = true;
      return runExclusively(() => undefined);
    },
  };
}
