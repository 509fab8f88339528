export const signIn = {
  tagline:
    'Den Tag planen, die Arbeit vor Ort verfolgen und alle Belege für die Rechnung zur Hand haben.',
  title: 'Im Büro anmelden',
  description: 'Es gibt kein Passwort. Wir senden Ihnen einen Link zur Anmeldung.',
  email: 'E-Mail-Adresse',
  sendLink: 'Anmeldelink senden',
  signingIn: 'Sie werden angemeldet …',
  signOut: 'Abmelden',
  waitingForConnection: 'Keine Verbindung. Die Konsole öffnet sich, sobald Sie wieder online sind.',
  linkSent: {
    title: 'Prüfen Sie Ihr Postfach',
    description:
      'Wenn {{email}} Zugang hat, ist ein Anmeldelink unterwegs. Er gilt einmal. Sehen Sie auch im Spam-Ordner nach.',
    back: 'Erneut senden oder Adresse ändern',
  },
  confirm: {
    title: 'Adresse bestätigen',
    description:
      'Um sich in diesem Browser anzumelden, geben Sie die Adresse ein, an die der Link ging.',
    submit: 'Anmelden',
  },
  notMember: {
    title: 'Noch kein Zugang',
    description: '{{email}} ist kein Büromitglied. Bitten Sie jemanden im Büro, Sie hinzuzufügen.',
  },
  removed: {
    title: 'Ihr Zugang wurde entfernt',
    description: '{{email}} ist kein Büromitglied mehr. Das Büro kann Sie wieder hinzufügen.',
  },
  loadFailed: {
    title: 'Die Konsole konnte nicht starten',
    description:
      'Sie sind als {{email}} angemeldet, aber die Daten des Betriebs konnten nicht geladen werden.',
  },
  failures: {
    link_expired:
      'Dieser Link ist abgelaufen oder wurde schon verwendet. Fordern Sie einen neuen an.',
    email_mismatch: 'Der Link wurde an eine andere Adresse gesendet.',
    no_account: 'Diese Adresse hat keinen Zugang. Bitten Sie jemanden im Büro, Sie hinzuzufügen.',
    rate_limited: 'Zu viele Anmeldeversuche. Bitte versuchen Sie es später erneut.',
    offline: 'Keine Verbindung. Die Anmeldung braucht ein Netz.',
    unexpected: 'Die Anmeldung hat nicht geklappt. Bitte versuchen Sie es erneut.',
  },
};
