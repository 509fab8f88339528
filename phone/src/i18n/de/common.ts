import type { common as english } from '../en/common';
import type { Translation } from '../translation';

export const common: Translation<typeof english> = {
  appName: 'Glazeday',
  back: 'Zurück',
  cancel: 'Abbrechen',
  close: 'Schließen',
  useDate: 'Übernehmen',
  retry: 'Erneut versuchen',
  loading: 'Wird geladen',
  callOffice: 'Büro anrufen',
  backToToday: 'Zur Liste',
  saveFailed: 'Speichern fehlgeschlagen. Geben Sie Speicher frei und versuchen Sie es erneut.',
  linkFailed: 'Keine App auf diesem Telefon kann das öffnen.',
  loadFailed: {
    title: 'Laden fehlgeschlagen',
    message: 'Es ist nichts verloren. Versuchen Sie es erneut oder starten Sie die App neu.',
  },
  discard: {
    title: 'Eingaben verwerfen?',
    message: 'Ihre Eingaben sind noch nicht gespeichert.',
    confirm: 'Verwerfen',
    cancel: 'Weiter bearbeiten',
  },
  syncState: { queued: 'Wartet', sending: 'Sendet', sent: 'Gesendet', rejected: 'Abgelehnt' },
  validation: {
    required: 'Füllen Sie dieses Feld aus',
    too_long: 'Dieser Text ist zu lang',
    invalid_date: 'Geben Sie ein gültiges Datum ein',
    invalid_time: 'Geben Sie eine gültige Uhrzeit ein',
    invalid_phone: 'Geben Sie eine gültige Telefonnummer ein',
    invalid_email: 'Geben Sie eine gültige E-Mail-Adresse ein',
    invalid_time_zone: 'Wählen Sie eine Zeitzone',
    invalid_country: 'Wählen Sie ein Land',
    invalid_code: 'Der Code hat 8 Zeichen',
    invalid_size: 'Ganze Millimeter von 1 bis 20000',
    empty_slot: 'Das Ende muss vom Beginn abweichen',
    invalid_value: 'Prüfen Sie diese Eingabe',
  },
};
