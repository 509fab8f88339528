import type { account as english } from '../en/account';
import type { Translation } from '../translation';

export const account: Translation<typeof english> = {
  title: 'Konto',
  installer: 'Monteur',
  company: 'Betrieb',
  device: 'Gerät',
  version: 'App-Version',
  deletion: {
    label: 'Ihre Daten',
    explanation:
      'Sie können das Büro bitten, Ihren Namen, Ihre Kontaktdaten und Ihre Geräte zu löschen. Auftragsdaten für die Abrechnung bleiben ohne Ihren Namen erhalten.',
    action: 'Löschung beantragen',
    confirmTitle: 'Löschung Ihrer Daten beantragen?',
    confirmMessage:
      'Sobald das Büro sie löscht, wird dieses Telefon gesperrt und Sie erhalten keine Aufträge mehr.',
    confirm: 'Antrag senden',
    requested: 'Löschung beantragt am {{time}}. Ihr Antrag liegt dem Büro vor.',
    failed:
      'Der Antrag wurde nicht gesendet. Prüfen Sie die Verbindung und versuchen Sie es erneut.',
  },
};
