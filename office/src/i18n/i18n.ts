import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as de from './de';
import * as en from './en';
import { selectLocale } from './locale';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function initializeI18n(): void {
  const locale = selectLocale(navigator.languages);
  document.documentElement.lang = locale;
  void i18next.use(initReactI18next).init({
    lng: locale,
    fallbackLng: 'en',
    resources: { en: { translation: { ...en } }, de: { translation: { ...de } } },
    // React escapes the rendered text.
    interpolation: { escapeValue: false },
  });
}
