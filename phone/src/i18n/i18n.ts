// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { languageSchema } from '@glazeday/domain/fields';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { de } from './de';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Returns the first preferred locale that has a catalogue. Its region selects the formats. */
function getDeviceLocale(): string {
  const locale = getLocales().find(
    ({ languageCode }) => languageSchema.safeParse(languageCode).success,
  );
  return locale?.languageTag ?? 'en-GB';
}

export function initializeI18n(): void {
  void i18next.use(initReactI18next).init({
    resources: { en: { translation: en }, de: { translation: de } },
    lng: getDeviceLocale(),
    fallbackLng: 'en',
    initAsync: false,
    // React Native renders text, never markup.
    interpolation: { escapeValue: false },
  });
}

/** Android changes the language without restarting the app. */
export function applyDeviceLocale(): void {
  const locale = getDeviceLocale();
  if (locale !== i18next.language) void i18next.changeLanguage(locale);
}
