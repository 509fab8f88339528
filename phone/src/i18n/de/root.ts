import type { root as english } from '../en/root';
import type { Translation } from '../translation';

export const root: Translation<typeof english> = {
  crash: {
    title: 'Etwas ist schiefgelaufen',
    message: 'Alles Gespeicherte ist noch auf diesem Telefon und wird ans Büro gesendet.',
  },
  notFound: {
    title: 'Seite nicht gefunden',
    message: 'Zu diesem Link gibt es in Glazeday keine Seite.',
    action: 'Zum Start',
  },
  unavailable: {
    title: 'Ihre Daten lassen sich nicht öffnen',
    message:
      'Es wurde nichts gelöscht. Entsperren Sie das Telefon, prüfen Sie den freien Speicher und versuchen Sie es erneut.',
  },
};
