import { MAX_UPLOAD_PIXELS } from '@glazeday/domain/api/media';
import type { ImagePickerAsset } from 'expo-image-picker';
import type { TemporaryFileStore } from '../../../platform/ports';
import { encodePhoto, type PhotoDraft } from './encode-photo';
import { isTruncatedJpeg } from './truncated-jpeg';

export type AssetProblem =
  'not_an_image' | 'truncated_image' | 'too_large' | 'too_many_pixels' | 'encoding_failed';

/** Higher than the upload limit, because only the compressed copy is uploaded. */
const MAX_SOURCE_BYTES = 50 * 1024 * 1024;
/** The margin admits cameras sold as 50 megapixels, whose photos have up to 50.4 million. */
const MAX_SOURCE_PIXELS = MAX_UPLOAD_PIXELS * 1.01;

async function findAssetProblem(
  asset: ImagePickerAsset,
  temporaryFiles: TemporaryFileStore,
): Promise<AssetProblem | null> {
  const hasDimensions = asset.width > 0 && asset.height > 0;
  if ((asset.fileSize ?? 0) > MAX_SOURCE_BYTES) return 'too_large';
  if (!hasDimensions) return 'not_an_image';
  if (asset.width * asset.height > MAX_SOURCE_PIXELS) return 'too_many_pixels';
  return isTruncatedJpeg(await temporaryFiles.readBytes(asset.uri)) ? 'truncated_image' : null;
}

/** Turns a picked file into a draft, and deletes the picker's copy in every case. */
export async function preparePhoto(
  asset: ImagePickerAsset,
  temporaryFiles: TemporaryFileStore,
): Promise<{ draft: PhotoDraft } | { problem: AssetProblem }> {
  try {
    const problem = await findAssetProblem(asset, temporaryFiles);
    return problem ? { problem } : { draft: await encodePhoto(asset.uri) };
  } catch {
    return { problem: 'encoding_failed' };
  } finally {
    temporaryFiles.remove(asset.uri);
  }
}
