import { jobLabels } from '@glazeday/domain/labels/de';
import type { jobs as english } from '../en/jobs';
import type { Translation } from '../translation';

export const jobs: Translation<typeof english> = {
  ...jobLabels,
  today: 'Heute',
  tomorrow: 'Morgen',
  fromYesterday: 'Von gestern',
  unsent: '{{count}} noch nicht gesendet',
  change: { new: 'Neu', moved: 'Verschoben', cancelled: 'Gerade storniert' },
  empty: {
    title: 'Heute keine Aufträge zugewiesen',
    message: 'Neue Aufträge erscheinen hier, sobald das Büro sie zuweist.',
  },
  notLoaded: {
    title: 'Aufträge noch nicht geladen',
    message: 'Verbinden Sie sich einmal mit dem Netz. Danach sind Ihre Aufträge offline verfügbar.',
  },
  missing: {
    title: 'Dieser Auftrag ist nicht mehr auf Ihrem Telefon',
    message:
      'Das Büro hat ihn verschoben oder neu vergeben. Was Sie erfasst haben, wird trotzdem gesendet.',
  },
  notices: {
    newEmergency: 'Neuer Notdienst',
    removed: 'Das Büro hat diesen Auftrag von Ihrer Liste genommen',
    dismiss: 'OK',
  },
  detail: {
    title: 'Auftrag {{reference}}',
    fallbackTitle: 'Auftrag',
    site: 'Adresse und Kontakt',
    openInMaps: 'Karte öffnen',
    call: 'Anrufen',
    callContact: '{{name}} anrufen',
    noPhone: 'Keine Telefonnummer',
    workDescription: 'Leistung',
    notes: 'Hinweise vom Büro',
    earlierVisits: 'Frühere Einsätze',
  },
  documents: {
    photos: 'Fotos',
    photoCount_zero: 'Noch keine',
    photoCount_one: '{{count}} Foto',
    photoCount_other: '{{count}} Fotos',
    signature: 'Unterschrift',
    signed: 'Liegt vor',
    unsigned: 'Noch keine',
    required: 'Nötig für „{{step}}“',
  },
  history: {
    title: 'Verlauf',
    empty: 'Noch nichts gemeldet.',
    fromWatch: 'Per Uhr',
    earlierVisit: 'Früherer Einsatz',
    reservations: 'Unter Vorbehalt: {{text}}',
    extraWork: 'Zusatzleistung: {{text}}',
  },
};
