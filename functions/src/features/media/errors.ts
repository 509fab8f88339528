import type { MediaRefusal } from '@glazeday/domain/api/media';
import type { z } from 'zod';

const HTTP_STATUSES: Record<MediaRefusal['reason'], number> = {
  invalid_request: 400,
  checksum_mismatch: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_assigned: 403,
  not_found: 404,
  id_conflict: 409,
  photo_limit: 409,
  too_large: 413,
  too_many_pixels: 413,
  not_an_image: 415,
  truncated_image: 422,
};

export class MediaRefusalError extends Error {
  readonly reason: MediaRefusal['reason'];
  readonly httpStatus: number;

  constructor(reason: MediaRefusal['reason'], message: string) {
    super(message);
    this.reason = reason;
    this.httpStatus = HTTP_STATUSES[reason];
  }
}

/** Throws an `invalid_request` refusal that names each invalid parameter. */
export function parseParameters<Schema extends z.ZodType>(
  schema: Schema,
  parameters: unknown,
): z.output<Schema> {
  const result = schema.safeParse(parameters);
  if (result.success) return result.data;
  const names = result.error.issues.map((issue) => issue.path.join('.'));
  throw new MediaRefusalError('invalid_request', `Invalid parameters: ${names.join(', ')}`);
}
