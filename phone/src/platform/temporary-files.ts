import { Directory, File, Paths } from 'expo-file-system';
import type { TemporaryFileStore } from './ports';

// react-native-view-shot has no entry: the signature is captured as a data URI, because that
// library writes its files outside the cache directory, on Android to external storage.
const CACHE_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator'];
const MAX_FILE_AGE_MS = 24 * 60 * 60 * 1000;

export function removeIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export function listTemporaryFiles(): File[] {
  return CACHE_DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name))
    .filter((directory) => directory.exists)
    .flatMap((directory) => directory.list())
    .filter((entry) => entry instanceof File);
}

/** Deletes what a terminated process left behind. A recent file may be a recoverable capture. */
export function removeStaleTemporaryFiles(): void {
  const cutoffTime = Date.now() - MAX_FILE_AGE_MS;
  listTemporaryFiles()
    .filter((file) => file.lastModified !== null && file.lastModified < cutoffTime)
    .forEach(removeIfExists);
}

export const temporaryFiles: TemporaryFileStore = {
  readBytes: (uri) => new File(uri).bytes(),
  remove: (uri) => removeIfExists(new File(uri)),
};
