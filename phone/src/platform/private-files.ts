/* eslint-disable @typescript-eslint/require-await -- `async` turns expo-file-system's synchronous errors into rejections. */
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { DATA_DIRECTORY_NAME } from './data-directory';
import type { PrivateFileStore } from './ports';
import { listTemporaryFiles, removeIfExists } from './temporary-files';

function getDirectory(): Directory {
  return new Directory(Paths.document, DATA_DIRECTORY_NAME, 'media');
}

function getFile(fileName: string): File {
  return new File(getDirectory(), fileName);
}

/** Renames the file into place, so that a full disk or a crash never truncates `fileName`. */
async function writeAtomically(
  fileName: string,
  write: (partialFile: File) => Promise<void> | void,
): Promise<void> {
  getDirectory().create({ intermediates: true, idempotent: true });
  const partialFileName = `${fileName}.part`;
  try {
    await write(getFile(partialFileName));
    await getFile(partialFileName).move(getFile(fileName), { overwrite: true });
  } finally {
    removeIfExists(getFile(partialFileName));
  }
}

export const privateFiles: PrivateFileStore = {
  importFile: (sourceUri, fileName) =>
    writeAtomically(fileName, (partialFile) =>
      new File(sourceUri).copy(partialFile, { overwrite: true }),
    ),

  writeBytes: (fileName, bytes) =>
    writeAtomically(fileName, (partialFile) => partialFile.write(bytes)),

  async readBytes(fileName) {
    const file = getFile(fileName);
    return file.exists ? file.bytes() : null;
  },

  async getUri(fileName) {
    const file = getFile(fileName);
    return file.exists ? file.uri : null;
  },

  async listFileNames() {
    const directory = getDirectory();
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  remove: async (fileName) => removeIfExists(getFile(fileName)),

  async removeAll() {
    removeIfExists(getDirectory());
    listTemporaryFiles().forEach(removeIfExists);
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
