import type { activation as english } from '../en/activation';
import type { Translation } from '../translation';

export const activation: Translation<typeof english> = {
  title: 'Telefon freischalten',
  introduction: 'Geben Sie einmalig den Code aus Ihrem Büro ein. Ein Passwort gibt es nicht.',
  code: 'Freischaltcode',
  codeHint: '8 Zeichen, 24 Stunden gültig',
  deviceName: 'Gerätename',
  deviceNameHint: 'Das Büro sieht diesen Namen',
  submit: 'Freischalten',
  errors: {
    code_refused: 'Code ungültig oder abgelaufen',
    unreachable: 'Keine Verbindung – die Freischaltung braucht Netz',
    rate_limited: 'Zu viele Versuche. Warten Sie einige Minuten und versuchen Sie es erneut.',
  },
  locked: {
    title: 'Dieses Telefon ist gesperrt',
    message:
      'Das Büro hat dieses Telefon gesperrt. Aufträge, Fotos und Unterschriften wurden davon entfernt. Einen neuen Code erhalten Sie im Büro.',
    action: 'Erneut freischalten',
  },
};
