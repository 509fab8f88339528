export const shell = {
  skipToContent: 'Zum Inhalt springen',
  navigation: 'Hauptnavigation',
  openMenu: 'Menü öffnen',
  sections: { work: 'Tagesgeschäft', company: 'Betrieb' },
  pages: {
    board: 'Tagesplan',
    jobs: 'Aufträge',
    invoicing: 'Abrechnung',
    installers: 'Monteure',
    members: 'Büromitglieder',
    rules: 'Rückmelderegeln',
    settings: 'Einstellungen',
  },
  search: {
    label: 'Auftrag finden',
    placeholder: 'Auftragsnummer, Kontakt oder Straße suchen',
    shortcut: 'Strg K',
  },
  offline:
    'Keine Verbindung. Die Anzeige kann veraltet sein, und Änderungen lassen sich nicht speichern.',
  notFound: {
    title: 'Seite nicht gefunden',
    message: 'Unter dieser Adresse gibt es nichts',
    hint: 'Der Link ist vielleicht unvollständig oder veraltet.',
    openBoard: 'Tagesplan öffnen',
  },
  crash: {
    title: 'Diese Seite konnte nicht angezeigt werden',
    hint: 'Alles Gespeicherte bleibt erhalten. Prüfen Sie Ihre Verbindung und laden Sie die Seite neu.',
    reload: 'Neu laden',
  },
};
