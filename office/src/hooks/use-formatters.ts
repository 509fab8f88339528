import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormatters } from '../i18n/formatters';
import { useSettings } from './use-company';

/** Formats in the browser's locale and the company's time zone. */
export function useFormatters() {
  const locale = useTranslation().i18n.language;
  const { timeZone } = useSettings();
  return useMemo(() => createFormatters(locale, timeZone), [locale, timeZone]);
}
