import { randomBytes, randomUUID } from 'node:crypto';
import { MAX_UPLOAD_BYTES } from '@glazeday/domain/api/media';
import type { MediaFile, MediaStore } from '@glazeday/domain/media-store';
import { afterEach, describe, expect, test } from 'vitest';
import { computeSha256 } from '../../functions/src/core/sha256';

/** Has the shape of the ids that the media function passes. */
function createId() {
  return `${randomUUID()}_${randomUUID()}`;
}

function createFile(byteCount = 2048, contentType: MediaFile['contentType'] = 'image/jpeg') {
  return { bytes: new Uint8Array(randomBytes(byteCount)), contentType };
}

function summarizeFile(file: MediaFile | null) {
  return file && { sha256: computeSha256(file.bytes), contentType: file.contentType };
}

/** Touches only objects that it creates under random ids, and removes them afterwards. */
export function describeMediaStoreContract(name: string, store: MediaStore) {
  const createdKeys: string[] = [];

  async function putFile(file: MediaFile, id = createId()) {
    const key = await store.put(id, file);
    createdKeys.push(key);
    return key;
  }

  async function expectStoredFile(key: string, expectedFile: MediaFile | null) {
    expect(summarizeFile(await store.get(key))).toEqual(summarizeFile(expectedFile));
  }

  describe(name, () => {
    afterEach(async () => {
      await Promise.all(createdKeys.splice(0).map((key) => store.remove(key)));
    });

    test.each(['image/jpeg', 'image/png'] as const)('returns %s byte for byte', async (type) => {
      const file = createFile(2048, type);
      await expectStoredFile(await putFile(file), file);
    });

    test('stores a file of the largest upload size', async () => {
      const file = createFile(MAX_UPLOAD_BYTES);
      await expectStoredFile(await putFile(file), file);
    });

    test('stores only the bytes of a view, not its whole buffer', async () => {
      const { bytes, contentType } = createFile();
      const file = { bytes: bytes.subarray(100, 200), contentType };
      await expectStoredFile(await putFile(file), file);
    });

    test('keeps the file under each key when a put is repeated', async () => {
      const id = createId();
      const file = createFile();

      const keys = [await putFile(file, id), await putFile(file, id)];

      for (const key of keys) await expectStoredFile(key, file);
    });

    test('keeps the files of parallel puts apart', async () => {
      const files = Array.from({ length: 8 }, () => createFile());

      const keys = await Promise.all(files.map((file) => putFile(file)));

      for (const [index, key] of keys.entries()) await expectStoredFile(key, files[index]);
    });

    test('returns null for a removed file', async () => {
      const key = await putFile(createFile());
      await store.remove(key);
      await expectStoredFile(key, null);
    });

    test('accepts the removal of a missing file', async () => {
      const key = await putFile(createFile());
      await store.remove(key);
      await expect(store.remove(key)).resolves.toBeUndefined();
    });

    test('keeps a file when the same bytes under another id are removed', async () => {
      const file = createFile();
      const keptKey = await putFile(file);

      await store.remove(await putFile(file));

      await expectStoredFile(keptKey, file);
    });
  });
}
