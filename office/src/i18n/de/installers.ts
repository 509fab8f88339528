import type * as en from '../en';

export const installers: typeof en.installers = {
  title: 'Monteure',
  description:
    'Monteure haben kein Passwort. Ein Code aus dem Büro schaltet jedes Telefon einmalig frei.',
  inactive: 'Inaktiv',
  empty: {
    title: 'Noch keine Monteure',
    description:
      'Legen Sie den ersten Monteur an und erstellen Sie dann einen Code für sein Telefon.',
  },
  form: {
    createTitle: 'Neuer Monteur',
    editTitle: '{{name}} bearbeiten',
    description:
      'Codes gehen an die E-Mail-Adresse, sonst an die Mobilnummer. Beide Angaben sind freiwillig.',
    displayName: 'Name',
    email: 'E-Mail-Adresse',
    mobile: 'Mobilnummer',
    active: 'Kann neue Aufträge und Codes erhalten',
    activeHint: 'Das Abwählen sperrt die Telefone nicht.',
    create: 'Monteur anlegen',
    success: '{{name}} gespeichert',
  },
  code: {
    issue: 'Code erstellen',
    issueLabel: 'Code erstellen für {{name}}',
    title: 'Freischaltcode für {{name}}',
    description: 'Er wird nur jetzt angezeigt und ersetzt einen noch nicht verwendeten Code.',
    validity: 'Gilt einmalig bis {{time}}',
    copy: 'Code kopieren',
    copied: 'Code kopiert',
    copyFailed:
      'Der Browser hat das Kopieren abgelehnt. Markieren und kopieren Sie den Code selbst.',
    done: 'Fertig',
    delivery: {
      email: 'Per E-Mail an {{recipient}} gesendet.',
      sms: 'Per SMS an {{recipient}} gesendet.',
      not_sent: 'Es wurde keine Nachricht gesendet. Geben Sie den Code selbst weiter.',
      failed:
        'Die Nachricht konnte nicht gesendet werden. Der Code gilt, geben Sie ihn selbst weiter.',
    },
  },
  devices: {
    none: 'Noch kein Telefon freigeschaltet',
    unnamed: 'Gerät ohne Namen',
    state: {
      pending: 'Wird freigeschaltet',
      active: 'Aktiv',
      locked: 'Gesperrt',
    },
    lastContact: 'Letzter Kontakt {{time}}',
    noContact: 'Noch kein Kontakt',
    unsent_zero: 'alles gesendet',
    unsent_one: '{{count}} Eintrag nicht gesendet',
    unsent_other: '{{count}} Einträge nicht gesendet',
  },
  lock: {
    open: 'Sperren',
    openLabel: '{{name}} sperren',
    title: '„{{name}}“ sperren?',
    description:
      'Das Gerät verliert sofort den Zugang und braucht danach einen neuen Code. Andere Telefone von {{installer}} funktionieren weiter.',
    lastContact: 'Letzter Kontakt',
    unsentCount: 'Dabei nicht gesendet',
    wipeTitle: 'Alles, was seitdem nicht gesendet wurde, wird gelöscht',
    wipe: 'Rückmeldungen, Fotos und Unterschriften, die nur auf diesem Telefon liegen, sind dann verloren.',
    confirm: 'Gerät sperren',
    success: '„{{name}}“ ist gesperrt',
  },
  openJobs: {
    title: 'Offene Aufträge',
    none: 'Keine',
    more: 'Es gibt weitere. Alle Aufträge anzeigen',
  },
  request: {
    title: '{{name}} hat die Löschung der eigenen Daten beantragt',
    description: 'In der App beantragt am {{time}}.',
    review: 'Antrag prüfen',
  },
  deletion: {
    open: '{{name}} löschen',
    title: '{{name}} löschen?',
    description: 'Das lässt sich nicht rückgängig machen.',
    effects: {
      devices: 'Die Telefone werden gesperrt und ihre Daten gelöscht, auch noch nicht gesendete.',
      details: 'Name, Kontaktdaten, Gerätenamen und Codes werden entfernt.',
      jobs: 'Die Aufträge bleiben ohne den Namen erhalten und lassen sich weiter exportieren.',
    },
    unsent_one: '{{count}} Eintrag ist noch nicht gesendet und ginge verloren.',
    unsent_other: '{{count}} Einträge sind noch nicht gesendet und gingen verloren.',
    confirm: 'Monteur löschen',
    success: 'Monteur gelöscht',
  },
};
