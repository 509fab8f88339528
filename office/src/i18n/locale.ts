import { languageSchema } from '@glazeday/domain/fields';

const FALLBACK_LOCALE = 'en-GB';

/** Returns the first locale that has a catalogue. Its region decides the date and number formats. */
export function selectLocale(preferredLocales: readonly string[]): string {
  const hasCatalogue = (locale: string) => languageSchema.safeParse(locale.split('-')[0]).success;
  return preferredLocales.find(hasCatalogue) ?? FALLBACK_LOCALE;
}
