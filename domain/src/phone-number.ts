import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';

export { getCountries as getCountryCodes } from 'libphonenumber-js';

/** Returns `text` in E.164 format, or null if it cannot be a phone number dialled from `country`. */
export function normalizePhoneNumber(text: string, country: string): string | null {
  const defaultCountry = isSupportedCountry(country) ? country : undefined;
  const phoneNumber = parsePhoneNumberFromString(text, defaultCountry);
  return phoneNumber?.isPossible() ? phoneNumber.number : null;
}

export function formatPhoneNumber(e164Number: string): string {
  return parsePhoneNumberFromString(e164Number)?.formatInternational() ?? e164Number;
}
