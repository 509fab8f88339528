import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { createCacheFile } from '../../../test/native/files';
import { DATA_DIRECTORY_NAME } from './data-directory';
import { privateFiles } from './private-files';

jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));

const BYTES = new Uint8Array([1, 2, 3]);

test('an imported file is stored under its name alone', async () => {
  await privateFiles.importFile(createCacheFile('ImagePicker', BYTES).uri, 'photo.jpg');

  expect(await privateFiles.listFileNames()).toEqual(['photo.jpg']);
  expect(await privateFiles.readBytes('photo.jpg')).toEqual(BYTES);
});

test('a missing file has no bytes and no URI', async () => {
  expect(await privateFiles.readBytes('photo.jpg')).toBeNull();
  expect(await privateFiles.getUri('photo.jpg')).toBeNull();
});

test('a file is found after an update has moved the document directory', async () => {
  await privateFiles.writeBytes('photo.jpg', BYTES);
  const movedDirectory = new Directory(Paths.cache, 'new-container');
  movedDirectory.create();
  const movedFile = new File(movedDirectory, DATA_DIRECTORY_NAME, 'media', 'photo.jpg');
  movedFile.parentDirectory.create({ intermediates: true });
  await new File(await privateFiles.getUri('photo.jpg')).move(movedFile);

  const documentGetter = jest.spyOn(Paths, 'document', 'get').mockReturnValue(movedDirectory);
  const bytes = await privateFiles.readBytes('photo.jpg');
  documentGetter.mockRestore();

  expect(bytes).toEqual(BYTES);
});

test('a copy that fills the storage leaves no partial file', async () => {
  jest.spyOn(File.prototype, 'copy').mockImplementationOnce(async (destination) => {
    destination.write(BYTES.subarray(0, 1));
    throw new Error('ENOSPC');
  });

  const importing = privateFiles.importFile(createCacheFile('ImagePicker').uri, 'photo.jpg');

  await expect(importing).rejects.toThrow('ENOSPC');
  expect(await privateFiles.listFileNames()).toEqual([]);
});

test('a wipe deletes the private files and every image cache', async () => {
  await privateFiles.writeBytes('photo.jpg', BYTES);
  const cacheFiles = [createCacheFile('ImagePicker'), createCacheFile('ImageManipulator')];

  await privateFiles.removeAll();

  expect(await privateFiles.listFileNames()).toEqual([]);
  expect(cacheFiles.map((file) => file.exists)).toEqual([false, false]);
  expect(Image.clearMemoryCache).toHaveBeenCalled();
  expect(Image.clearDiskCache).toHaveBeenCalled();
});
