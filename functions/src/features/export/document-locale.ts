import { getCompanyDate } from '@glazeday/domain/calendar';
import type { CompanySettings } from '@glazeday/domain/company-settings';
import { createDateFormatters, DOCUMENT_LOCALES } from '@glazeday/domain/date-formatters';
import { createInstance } from 'i18next';
import { de } from './texts/de';
import { en } from './texts/en';

type Catalogue = typeof en;
type TextKey = {
  [Group in keyof Catalogue]: Catalogue[Group] extends string
    ? Group
    : `${Group}.${keyof Catalogue[Group] & string}`;
}[keyof Catalogue];
type Translate = (key: TextKey, values?: Record<string, string | number>) => string;

/** The CSV conventions are those that Excel expects in each language. */
const CONVENTIONS = {
  en: { csvDelimiter: ',', formatCsvDate: (date: string) => date },
  de: {
    csvDelimiter: ';',
    formatCsvDate: (date: string) => date.split('-').reverse().join('.'),
  },
};

const i18n = createInstance();
void i18n.init({
  resources: { en: { translation: en }, de: { translation: de } },
  interpolation: { escapeValue: false },
});

/** A `date` is a calendar day (YYYY-MM-DD). An `instant` is shown in the company's time zone. */
export function createDocumentLocale({ documentLanguage, timeZone }: CompanySettings) {
  const { csvDelimiter, formatCsvDate } = CONVENTIONS[documentLanguage];
  const t = i18n.getFixedT(documentLanguage) as Translate;
  const formatters = createDateFormatters(DOCUMENT_LOCALES[documentLanguage], timeZone);
  const getDate = (instant: string | number) => getCompanyDate(instant, timeZone);

  return {
    ...formatters,
    t,
    csvDelimiter,
    getDate,
    formatCsvDate,
    formatCsvDateTime: (instant: string) =>
      `${formatCsvDate(getDate(instant))} ${formatters.formatTime(instant)}`,
    formatDuration: (totalMinutes: number) => {
      const values = { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 };
      return t(values.hours > 0 ? 'duration.hours' : 'duration.minutes', values);
    },
  };
}
export type DocumentLocale = ReturnType<typeof createDocumentLocale>;
