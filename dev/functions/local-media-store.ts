import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { MediaStore } from '@glazeday/domain/media-store';

export function createLocalMediaStore(directory: string): MediaStore {
  const getObjectPath = (key: string) => path.join(directory, `object-${encodeURIComponent(key)}`);

  return {
    async put(id, file) {
      const key = `${id}.${file.contentType === 'image/png' ? 'png' : 'jpg'}`;
      const temporaryPath = path.join(directory, `${crypto.randomUUID()}.part`);
      await mkdir(directory, { recursive: true, mode: 0o700 });
      await writeFile(temporaryPath, file.bytes);
      await rename(temporaryPath, getObjectPath(key));
      return key;
    },

    async get(key) {
      if (!existsSync(getObjectPath(key))) return null;
      return {
        bytes: await readFile(getObjectPath(key)),
        contentType: key.endsWith('.png') ? 'image/png' : 'image/jpeg',
      };
    },

    remove: (key) => rm(getObjectPath(key), { force: true }),
  };
}
