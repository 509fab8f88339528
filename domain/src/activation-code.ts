import { z } from 'zod';
import { idSchema, instantSchema } from './fields';

/** Omits the look-alikes 0/O/Q, 1/I/L and U/V, and B, S and Z, which resemble 8, 5 and 2. */
export const ACTIVATION_CODE_ALPHABET = '23456789ACDEFGHJKMNPRTWXY';
export const ACTIVATION_CODE_LENGTH = 8;
export const ACTIVATION_CODE_LIFETIME_MS = 24 * 60 * 60 * 1000;

/** Parses a code as typed, ignoring case, white space and dashes. */
export const typedCodeSchema = z
  .string('required')
  .transform((text) => text.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase())
  .pipe(z.string().length(ACTIVATION_CODE_LENGTH, 'invalid_code'));

/** The document id is `code`. */
export const activationCodeSchema = z.object({
  code: z.string().length(ACTIVATION_CODE_LENGTH),
  installerId: idSchema,
  expiresAt: instantSchema,
  usedAt: instantSchema.nullable(),
  /** The device that used the code. */
  deviceId: idSchema.nullable().default(null),
});
export type ActivationCode = z.infer<typeof activationCodeSchema>;

export function formatActivationCode(code: string): string {
  return `${code.slice(0, 4)}-${code.slice(4)}`;
}
