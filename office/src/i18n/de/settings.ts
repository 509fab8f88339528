import type * as en from '../en';

export const settings: typeof en.settings = {
  title: 'Einstellungen',
  description:
    'Sie gelten für den ganzen Betrieb. Die Telefone erhalten sie beim nächsten Abgleich.',
  company: 'Betrieb',
  region: 'Region und Sprache',
  saved: 'Einstellungen gespeichert',
  fields: {
    name: 'Firmenname',
    address: 'Anschrift',
    officePhone: 'Telefon des Büros',
    country: 'Land',
    timeZone: 'Zeitzone',
    documentLanguage: 'Sprache der Dokumente',
  },
  hints: {
    name: 'Kunden sehen ihn beim Unterschreiben und auf Berichten.',
    address: 'Steht im Kopf jedes Berichts.',
    officePhone: 'Diese Nummer rufen Monteure aus der App an.',
    country: 'Für Telefonnummern ohne Ländervorwahl.',
    timeZone: 'Bestimmt, wann ein Tag beginnt, im Büro und auf jedem Telefon.',
    documentLanguage:
      'Für Berichte, Exporte und Code-Nachrichten. Die Oberfläche folgt der Sprache des Geräts.',
  },
  languages: {
    en: 'Englisch',
    de: 'Deutsch',
  },
};
