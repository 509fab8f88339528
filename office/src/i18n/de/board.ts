export const board = {
  schedule: 'Einsätze',
  newJob: 'Neuer Auftrag',
  addJobFor: 'Auftrag für {{name}} anlegen',
  today: 'Heute',
  day: 'Tag',
  previousDay: 'Voriger Tag',
  nextDay: 'Nächster Tag',
  now: 'Jetzt, {{time}}',
  late: 'Verspätet',
  inactive: 'Nicht aktiv',
  jobCount_zero: 'Frei',
  jobCount_one: '{{count}} Auftrag',
  jobCount_other: '{{count}} Aufträge',
  noJobs:
    'Für diesen Tag ist nichts geplant. Ein Klick auf eine freie Stunde legt einen Auftrag an.',
  openFromYesterday: 'Offen von gestern',
  fromPreviousNight: 'Aus der Nacht davor',
  noInstallers: {
    title: 'Keine aktiven Monteure',
    description: 'Jeder Monteur erhält hier eine Zeile mit seinen Aufträgen im Tagesverlauf.',
    action: 'Monteure öffnen',
  },
  setup: {
    title: 'Glazeday einrichten',
    done: 'Erledigt',
    settings: {
      title: 'Ihr Betrieb',
      description:
        'Name und Anschrift stehen auf jedem Bericht. Die Zeitzone bestimmt, was „heute“ ist.',
      action: 'Firmendaten eingeben',
    },
    rules: {
      title: 'Rückmelderegeln',
      description:
        'Die Telefone bieten nur an, was Sie erlauben. Die Startregeln sind einen Klick entfernt.',
      action: 'Regeln festlegen',
    },
    installers: {
      title: 'Monteure',
      description:
        'Legen Sie einen Monteur an und erstellen Sie den Freischaltcode für sein Telefon.',
      action: 'Monteur anlegen',
    },
  },
};
