import { MAX_UPLOAD_PIXELS, THUMBNAIL_LONG_EDGE_PX } from '@glazeday/domain/api/media';
import type { MediaFile } from '@glazeday/domain/media-store';
import { MediaRefusalError } from './errors';

const MAGIC_BYTES: Record<MediaFile['contentType'], Buffer> = {
  'image/jpeg': Buffer.from('ffd8ff', 'hex'),
  'image/png': Buffer.from('89504e470d0a1a0a', 'hex'),
};

/** Imports sharp on first use, which keeps it out of the other functions' cold starts. */
async function openImage(bytes: Uint8Array, limitInputPixels: number | false) {
  const { default: sharp } = await import('sharp');
  return sharp(bytes, { failOn: 'error', autoOrient: true, limitInputPixels });
}

function refuseUndecodableImage(): never {
  throw new MediaRefusalError('truncated_image', 'The image is truncated or corrupt');
}

export async function createThumbnail({ bytes, contentType }: MediaFile): Promise<MediaFile> {
  const image = await openImage(bytes, MAX_UPLOAD_PIXELS);
  const thumbnail = image.resize(THUMBNAIL_LONG_EDGE_PX, THUMBNAIL_LONG_EDGE_PX, {
    fit: 'inside',
    withoutEnlargement: true,
  });
  return { bytes: await thumbnail.toBuffer(), contentType };
}

export async function validateImage(file: MediaFile): Promise<void> {
  // Checked first, so that sharp's decoders for other formats never see an upload.
  const magicBytes = MAGIC_BYTES[file.contentType];
  if (!magicBytes.equals(file.bytes.subarray(0, magicBytes.length))) {
    throw new MediaRefusalError('not_an_image', `The body is not of type ${file.contentType}`);
  }

  const image = await openImage(file.bytes, false);
  const { width, height } = await image.metadata().catch(refuseUndecodableImage);
  if (width * height > MAX_UPLOAD_PIXELS) {
    const message = `The image has ${width}×${height} pixels; the limit is ${MAX_UPLOAD_PIXELS}`;
    throw new MediaRefusalError('too_many_pixels', message);
  }

  // Only decoding every row reveals a file that ends early.
  await createThumbnail(file).catch(refuseUndecodableImage);
}
