import { z } from 'zod';
import { idSchema, instantSchema, sha256Schema } from '../fields';
import { photoCategorySchema } from '../photo';

/*
 * The `media` HTTP function. Every request carries `Authorization: Bearer <Firebase ID token>`.
 *
 *   PUT /{id}?jobId&visit&kind&category&sha256   body: the file; response: UploadResponse
 *   GET /{id}?size=thumbnail|original            response: the file
 *
 * A PUT needs a Content-Type header, without which the runtime drops its body.
 * A deliberate refusal has a 4xx status and a MediaRefusal body.
 */

export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;
export const MAX_UPLOAD_PIXELS = 50_000_000;
export const THUMBNAIL_LONG_EDGE_PX = 400;

export const mediaSizeSchema = z.enum(['thumbnail', 'original']);
export type MediaSize = z.infer<typeof mediaSizeSchema>;

const uploadTargetSchema = z.object({
  jobId: idSchema,
  visit: z.coerce.number().int().positive(),
  /** The sender's hash of the file, which exposes a truncated body. */
  sha256: sha256Schema,
});

export const uploadQuerySchema = z.discriminatedUnion('kind', [
  uploadTargetSchema.extend({ kind: z.literal('photo'), category: photoCategorySchema }),
  uploadTargetSchema.extend({ kind: z.literal('signature') }),
]);
export type UploadQuery = z.infer<typeof uploadQuerySchema>;

export const uploadResponseSchema = z.object({ objectKey: z.string(), sha256: sha256Schema });
export type UploadResponse = z.infer<typeof uploadResponseSchema>;

/** The document id is the id of the photo or signature. */
export const uploadReceiptSchema = uploadResponseSchema.extend({
  id: idSchema,
  kind: z.enum(['photo', 'signature']),
  category: photoCategorySchema.nullable(),
  jobId: idSchema,
  visit: z.int(),
  installerId: idSchema,
  deviceId: idSchema,
  byteCount: z.int(),
  createdAt: instantSchema,
});
export type UploadReceipt = z.infer<typeof uploadReceiptSchema>;

/** Repeating an upload that was refused for one of these reasons cannot succeed. */
export const permanentMediaRefusalSchema = z.enum([
  'invalid_request',
  'not_an_image',
  'truncated_image',
  'too_large',
  'too_many_pixels',
  'photo_limit',
  'id_conflict',
  'not_assigned',
]);
export type PermanentMediaRefusal = z.infer<typeof permanentMediaRefusalSchema>;

export const mediaRefusalSchema = z.object({
  reason: z.enum([
    ...permanentMediaRefusalSchema.options,
    'unauthenticated',
    'forbidden',
    'checksum_mismatch',
    'not_found',
  ]),
  message: z.string(),
});
export type MediaRefusal = z.infer<typeof mediaRefusalSchema>;
