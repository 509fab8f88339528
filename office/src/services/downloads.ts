/** The browser must have started to read the blob before its URL is revoked. */
const REVOKE_DELAY_MS = 40_000;
/** No event tells when the browser has finished copying a file to its downloads. */
const TEMPORARY_FILE_LIFETIME_MS = 30 * 60_000;

export function downloadFile(content: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(content);
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), REVOKE_DELAY_MS);
}

async function removeExpiredFiles(directory: FileSystemDirectoryHandle): Promise<void> {
  for await (const [name, handle] of directory) {
    if (handle.kind !== 'file') continue;
    const { size, lastModified } = await handle.getFile();
    // A file is empty until its writer, possibly in another tab, has closed it.
    if (size > 0 && Date.now() - lastModified > TEMPORARY_FILE_LIFETIME_MS)
      await directory.removeEntry(name);
  }
}

/**
 * Downloads `content` once it has ended. It is buffered on disk, in the origin's private file
 * system, because a Blob of several gigabytes would be held in memory.
 */
export async function downloadStream(content: ReadableStream, fileName: string): Promise<void> {
  const root = await navigator.storage.getDirectory();
  const directory = await root.getDirectoryHandle('downloads', { create: true });
  await removeExpiredFiles(directory);

  const handle = await directory.getFileHandle(crypto.randomUUID(), { create: true });
  try {
    await content.pipeTo(await handle.createWritable());
    downloadFile(await handle.getFile(), fileName);
  } finally {
    setTimeout(() => void directory.removeEntry(handle.name), TEMPORARY_FILE_LIFETIME_MS);
  }
}
