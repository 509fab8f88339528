import { z } from 'zod';
import { siteRecordSchema } from './feedback';
import { instantSchema, sha256Schema } from './fields';

export const MAX_PHOTOS_PER_JOB = 40;
export const PHOTO_LONG_EDGE_PX = 2048;
export const PHOTO_JPEG_QUALITY = 0.8;

export const photoCategorySchema = z.enum(['damage', 'installation']);
export type PhotoCategory = z.infer<typeof photoCategorySchema>;

export const photoSchema = siteRecordSchema.extend({
  category: photoCategorySchema,
  /** `objectKey` and `sha256` come from the upload receipt and are null before the upload. */
  objectKey: z.string().nullable(),
  sha256: sha256Schema.nullable(),
  width: z.int().positive(),
  height: z.int().positive(),
  /** Device clock. */
  takenAt: instantSchema,
});
export type Photo = z.infer<typeof photoSchema>;

/** Until a job has an installation photo, its last slot is reserved for one. */
export function countFreePhotoSlots(
  photos: readonly Pick<Photo, 'category'>[],
  category: PhotoCategory,
): number {
  const hasInstallationPhoto = photos.some((photo) => photo.category === 'installation');
  const reservedCount = category === 'damage' && !hasInstallationPhoto ? 1 : 0;
  return Math.max(0, MAX_PHOTOS_PER_JOB - photos.length - reservedCount);
}
