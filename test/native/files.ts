import { randomUUID } from 'node:crypto';
import { File, Paths } from 'expo-file-system';

export function createCacheFile(directoryName, content = 'image') {
  const file = new File(Paths.cache, directoryName, randomUUID());
  file.create({ intermediates: true });
  file.write(content);
  return file;
}

export function clearFileSystem() {
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
}

export function createPickerAsset(overrides = {}) {
  return { uri: createCacheFile('ImagePicker').uri, width: 4000, height: 3000, ...overrides };
}
