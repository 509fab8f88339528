import { THUMBNAIL_LONG_EDGE_PX } from '@glazeday/domain/api/media';
import { PHOTO_JPEG_QUALITY, PHOTO_LONG_EDGE_PX } from '@glazeday/domain/photo';
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';
import type { PhotoInput } from '../../../sync/engine-types';

/** A photo in temporary files, which the installer has not saved yet. */
export type PhotoDraft = Omit<PhotoInput, 'jobId' | 'category'>;

const SAVE_OPTIONS = { format: SaveFormat.JPEG, compress: PHOTO_JPEG_QUALITY };

/** Returns `image` if it fits. Otherwise releases it and returns a scaled-down image. */
async function limitLongEdge(
  context: ImageManipulatorContext,
  image: ImageRef,
  longEdgePx: number,
): Promise<ImageRef> {
  const scale = longEdgePx / Math.max(image.width, image.height);
  if (scale >= 1) return image;

  const width = Math.max(1, Math.round(image.width * scale));
  const height = Math.max(1, Math.round(image.height * scale));
  const scaledImage = await context.resize({ width, height }).renderAsync();
  image.release();
  return scaledImage;
}

/** Always encodes, which converts HEIC, applies the EXIF rotation and drops the GPS position. */
export async function encodePhoto(sourceUri: string): Promise<PhotoDraft> {
  const context = ImageManipulator.manipulate(sourceUri);
  let image: ImageRef | undefined;
  try {
    // The picker swaps the width and height of some portrait photos; the decoded image is upright.
    image = await context.renderAsync();
    image = await limitLongEdge(context, image, PHOTO_LONG_EDGE_PX);
    const { uri, width, height } = await image.saveAsync(SAVE_OPTIONS);
    image = await limitLongEdge(context, image, THUMBNAIL_LONG_EDGE_PX);
    const thumbnail = await image.saveAsync(SAVE_OPTIONS);
    return { uri, thumbnailUri: thumbnail.uri, width, height };
  } finally {
    // A decoded 12-megapixel photo holds 48 MB of native memory until it is released.
    image?.release();
    context.release();
  }
}
