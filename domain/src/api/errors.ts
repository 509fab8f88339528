import { z } from 'zod';
import { VALIDATION_CODES } from '../fields';

export const refusalReasonSchema = z.enum([
  'invalid_input',
  'not_found',
  'not_office_member',
  'device_not_active',
  'code_refused',
  'rate_limited',
  'version_conflict',
  'status_conflict',
  'installer_inactive',
  'installer_has_open_jobs',
  'last_office_member',
  'follow_up_exists',
]);
export type RefusalReason = z.infer<typeof refusalReasonSchema>;

/**
 * The `details` of every error that a callable function throws deliberately. An error without them
 * is a transport or internal failure, and the outcome of the call is unknown.
 */
export const refusalSchema = z.object({
  reason: refusalReasonSchema,
  /** For `invalid_input`: the validation code of each invalid field, by dotted path. */
  fields: z.record(z.string(), z.enum(VALIDATION_CODES)).default({}),
});
export type Refusal = z.infer<typeof refusalSchema>;

const callableErrorSchema = z.object({ details: refusalSchema });

export function parseRefusal(error: unknown): Refusal | null {
  return callableErrorSchema.safeParse(error).data?.details ?? null;
}
