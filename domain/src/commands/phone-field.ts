import { z } from 'zod';
import { createTextSchema } from '../fields';
import { normalizePhoneNumber } from '../phone-number';

/** Parses a phone number as typed in `country` to E.164. An empty string stays empty. */
export function createPhoneSchema(country: string) {
  return createTextSchema(60)
    .transform((text) => (text === '' ? '' : normalizePhoneNumber(text, country)))
    .pipe(z.string('invalid_phone'));
}
