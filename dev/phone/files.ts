import { clear, createStore, del, get, keys, set } from 'idb-keyval';
import type { PrivateFileStore, TemporaryFileStore } from '../../phone/src/platform/ports';

const files = createStore('glazeday-files', 'files');

async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

async function readBlob(blob: Blob): Promise<Uint8Array<ArrayBuffer>> {
  return new Uint8Array(await blob.arrayBuffer());
}

export const privateFiles: PrivateFileStore = {
  importFile: async (sourceUri, fileName) => set(fileName, await fetchBlob(sourceUri), files),

  async readBytes(fileName) {
    const blob = await get<Blob>(fileName, files);
    return blob ? readBlob(blob) : null;
  },

  writeBytes: (fileName, bytes) => set(fileName, new Blob([bytes]), files),

  async getUri(fileName) {
    const blob = await get<Blob>(fileName, files);
    return blob ? URL.createObjectURL(blob) : null;
  },

  listFileNames: () => keys<string>(files),
  remove: (fileName) => del(fileName, files),
  removeAll: () => clear(files),
};

/** In a browser the picker and the manipulator return blob: and data: URIs. */
export const temporaryFiles: TemporaryFileStore = {
  readBytes: async (uri) => readBlob(await fetchBlob(uri)),
  remove: (uri) => URL.revokeObjectURL(uri),
};
