import type { MediaStore } from '@glazeday/domain/media-store';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { computeSha256 } from '../../../core/sha256';
import type { JobReport } from '../job-report';

/** Leaves room for fonts and text within a report of 8 MB. */
const TOTAL_IMAGE_BYTES = 7_000_000;
/** About 300 dpi at the printed width of a photo. */
const LONG_EDGE_PX = 1024;
const JPEG_QUALITY = 72;
const DOWNSCALE_MARGIN = 0.95;
const DECODE_CONCURRENCY = 2;

// Each image is used once, so the operation cache would only hold memory.
sharp.cache(false);

/** JPEG data by record id. A missing or damaged file has no entry. */
export type ReportImages = ReadonlyMap<string, Buffer>;

async function scaleImage(
  original: Uint8Array,
  maxByteCount: number,
  longEdge = LONG_EDGE_PX,
): Promise<Buffer> {
  const scaled = await sharp(original)
    .autoOrient()
    .resize(longEdge, longEdge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
  if (scaled.length <= maxByteCount) return scaled;
  const scale = Math.sqrt(maxByteCount / scaled.length) * DOWNSCALE_MARGIN;
  return scaleImage(original, maxByteCount, Math.floor(longEdge * scale));
}

export async function loadReportImages(
  { visits }: JobReport,
  mediaStore: MediaStore,
): Promise<ReportImages> {
  const records = visits.flatMap(({ photos, signatures }) => [...photos, ...signatures]);
  const images = new Map<string, Buffer>();
  await pLimit(DECODE_CONCURRENCY).map(records, async ({ id, objectKey, sha256 }) => {
    const original = objectKey === null ? null : await mediaStore.get(objectKey);
    if (!original || computeSha256(original.bytes) !== sha256) return;
    images.set(id, await scaleImage(original.bytes, TOTAL_IMAGE_BYTES / records.length));
  });
  return images;
}
