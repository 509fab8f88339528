import { z } from 'zod';

/** Schemas use these codes as issue messages; each program translates them. */
export const VALIDATION_CODES = [
  'required',
  'too_long',
  'invalid_date',
  'invalid_time',
  'invalid_phone',
  'invalid_email',
  'invalid_time_zone',
  'invalid_country',
  'invalid_code',
  'invalid_size',
  'empty_slot',
  'invalid_value',
] as const;
export type ValidationCode = (typeof VALIDATION_CODES)[number];

export function toValidationCode(issueMessage: string | undefined): ValidationCode {
  return VALIDATION_CODES.find((code) => code === issueMessage) ?? 'invalid_value';
}

export const idSchema = z.uuid('required');
export const dateSchema = z.iso.date('invalid_date');
export const timeSchema = z.iso.time({ precision: -1, error: 'invalid_time' });
export const sha256Schema = z.hash('sha256');
export const emailSchema = z.string().trim().toLowerCase().pipe(z.email('invalid_email'));

export const languageSchema = z.enum(['en', 'de']);
export type Language = z.infer<typeof languageSchema>;

const timestampSchema = z.custom<{ toDate(): Date }>(
  (value) => typeof value === 'object' && value !== null && 'toDate' in value,
);

/**
 * Firestore stores server-clock times as Timestamps and device-clock times as ISO 8601 strings.
 * Both parse to an ISO 8601 string in UTC.
 */
export const instantSchema = z.union([
  z.iso.datetime(),
  timestampSchema.transform((timestamp) => timestamp.toDate().toISOString()),
]);

/** `maxLength` counts UTF-16 code units, as the Firestore rules do. */
export function createTextSchema(maxLength: number) {
  return z
    .string('required')
    .trim()
    .refine((text) => text.length <= maxLength, 'too_long');
}

export function createRequiredTextSchema(maxLength: number) {
  return createTextSchema(maxLength).min(1, 'required');
}
