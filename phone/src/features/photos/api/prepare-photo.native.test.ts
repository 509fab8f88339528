import { File } from 'expo-file-system';
import { createPickerAsset } from '../../../../../test/native/files';
import { decodeImage } from '../../../../../test/native/image-manipulator-stand-in';
import { temporaryFiles } from '../../../platform/temporary-files';
import { preparePhoto } from './prepare-photo';

async function prepareDraft(decodedSize, assetOverrides = {}) {
  decodeImage.mockReturnValueOnce(decodedSize);
  const { draft } = await preparePhoto(createPickerAsset(assetOverrides), temporaryFiles);
  return draft;
}

test('a portrait photo that the picker reports as landscape is limited by its height', async () => {
  const draft = await prepareDraft({ width: 3000, height: 4000 }, { width: 4000, height: 3000 });

  expect(draft).toMatchObject({ width: 1536, height: 2048 });
});

test('a small photo is not enlarged', async () => {
  expect(await prepareDraft({ width: 320, height: 240 })).toMatchObject({
    width: 320,
    height: 240,
  });
});

test('a small HEIC photo is encoded as JPEG too', async () => {
  const draft = await prepareDraft({ width: 320, height: 240 }, { mimeType: 'image/heic' });

  expect(await new File(draft.uri).json()).toMatchObject({ format: 'jpeg', compress: 0.8 });
});

test('the thumbnail is 400 px on its long edge', async () => {
  const draft = await prepareDraft({ width: 4000, height: 3000 });

  expect(await new File(draft.thumbnailUri).json()).toMatchObject({ width: 400, height: 300 });
});

test('the photo of a 50-megapixel camera is accepted', async () => {
  const size = { width: 8192, height: 6144 };

  expect(await prepareDraft(size, size)).toMatchObject({ width: 2048, height: 1536 });
});

test.each([
  ['too_many_pixels', { width: 12_000, height: 9000 }],
  ['too_large', { fileSize: 60_000_000 }],
  ['not_an_image', { width: -1, height: -1 }],
])('%s is refused without decoding', async (problem, assetOverrides) => {
  const asset = createPickerAsset(assetOverrides);

  expect(await preparePhoto(asset, temporaryFiles)).toEqual({ problem });
  expect(decodeImage).not.toHaveBeenCalledWith(asset.uri);
});
