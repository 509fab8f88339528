import type { Refusal, RefusalReason } from '@glazeday/domain/api/errors';
import { toValidationCode } from '@glazeday/domain/fields';
import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';
import type { z } from 'zod';

const ERROR_CODES: Record<RefusalReason, FunctionsErrorCode> = {
  invalid_input: 'invalid-argument',
  not_found: 'not-found',
  not_office_member: 'permission-denied',
  device_not_active: 'permission-denied',
  code_refused: 'permission-denied',
  rate_limited: 'resource-exhausted',
  version_conflict: 'aborted',
  status_conflict: 'aborted',
  installer_inactive: 'failed-precondition',
  installer_has_open_jobs: 'failed-precondition',
  last_office_member: 'failed-precondition',
  follow_up_exists: 'already-exists',
};

export function createRefusal(
  reason: RefusalReason,
  message: string,
  fields: Refusal['fields'] = {},
): HttpsError {
  return new HttpsError(ERROR_CODES[reason], message, { reason, fields } satisfies Refusal);
}

/** Throws an `invalid_input` refusal that names each invalid field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const fields = result.error.issues.map(
    (issue) => [issue.path.join('.'), toValidationCode(issue.message)] as const,
  );
  const summary = fields.map(([path, code]) => `${path || 'input'}: ${code}`).join(', ');
  throw createRefusal('invalid_input', `Invalid input (${summary})`, Object.fromEntries(fields));
}
