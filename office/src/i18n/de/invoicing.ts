export const invoicing = {
  title: 'Abrechnung',
  description:
    'Laden Sie beendete Einsätze als ZIP herunter: eine Liste für Excel und je Auftrag einen PDF-Bericht mit Originalfotos und Unterschriften.',
  exportJob: 'Exportieren',
  exportVisits_one: '{{count, number}} Einsatz exportieren',
  exportVisits_other: '{{count, number}} Einsätze exportieren',
  selection_one: '{{selectedCount, number}} von {{count, number}} Einsatz ausgewählt.',
  selection_other:
    '{{selectedCount, number}} von {{count, number}} Einsätzen ausgewählt. Die Einsätze eines Auftrags werden immer gemeinsam exportiert.',
  selectAll: 'Alle Einsätze auswählen',
  selectOrder: 'Auftrag {{reference}} auswählen',
  columns: {
    reference: 'Auftrag',
    visit: 'Einsatz',
    customer: 'Kunde',
    installer: 'Monteur',
    status: 'Ergebnis',
    export: 'Export',
  },
  state: { never: 'Nicht exportiert', exported: 'Exportiert', changed: 'Seit Export geändert' },
  ready: {
    title: 'Bereit zur Abrechnung',
    emptyTitle: 'Nichts wartet auf die Abrechnung',
    emptyHint:
      'Ein Einsatz erscheint hier, sobald er beendet ist. Unter „Zeitraum“ können Sie ihn erneut exportieren.',
  },
  range: {
    title: 'Zeitraum',
    results: 'Einsätze in diesem Zeitraum',
    from: 'Von',
    to: 'Bis',
    lastMonth: 'Letzter Monat',
    thisMonth: 'Dieser Monat',
    emptyTitle: 'An diesen Tagen wurde kein Einsatz beendet',
    emptyHint: 'Wählen Sie einen anderen Zeitraum.',
    problem: {
      incomplete: 'Geben Sie für „Von“ und „Bis“ ein vollständiges Datum ein.',
      reversed: '„Bis“ darf nicht vor „Von“ liegen.',
      too_long: '„Von“ und „Bis“ dürfen höchstens ein Jahr auseinanderliegen.',
    },
  },
  dialog: {
    title: { pending: 'Export läuft …', success: 'Export beendet', error: 'Export abgebrochen' },
    preparing: 'Aufträge werden zusammengestellt …',
    progress_one: '{{doneCount, number}} von {{count, number}} Auftrag',
    progress_other: '{{doneCount, number}} von {{count, number}} Aufträgen',
    keepOpen:
      'Lassen Sie diesen Tab geöffnet. Der Download beginnt, sobald die ZIP-Datei fertig ist.',
    exported_one: '{{count, number}} Auftrag exportiert',
    exported_other: '{{count, number}} Aufträge exportiert',
    verified: 'Alle Fotos und Unterschriften stimmen mit den gesendeten Originalen überein.',
    downloaded: 'In den Downloads Ihres Browsers',
    pending_one:
      '{{count, number}} Auftrag läuft noch oder erhält noch Dokumente. Er erscheint für einen weiteren Export unter „Bereit zur Abrechnung“.',
    pending_other:
      '{{count, number}} Aufträge laufen noch oder erhalten noch Dokumente. Sie erscheinen für einen weiteren Export unter „Bereit zur Abrechnung“.',
    storageFailed:
      'Der Browser konnte die ZIP-Datei nicht speichern. Geben Sie Speicherplatz frei und verwenden Sie kein privates Fenster.',
    failedHint:
      'Aufträge gelten erst mit der fertigen ZIP-Datei als exportiert. Bis dahin bleiben sie unter „Bereit zur Abrechnung“.',
    done: 'Fertig',
  },
  missing: {
    title_one: '{{count, number}} Datei fehlt oder ist beschädigt',
    title_other: '{{count, number}} Dateien fehlen oder sind beschädigt',
    notMarked_one:
      'Alles andere ist in der ZIP-Datei. Dieser Auftrag gilt noch nicht als exportiert.',
    notMarked_other:
      'Alles andere ist in der ZIP-Datei. Diese Aufträge gelten noch nicht als exportiert.',
    marked_one: 'Dieser Auftrag gilt jetzt als exportiert.',
    marked_other: 'Diese Aufträge gelten jetzt als exportiert.',
    markAnyway: 'Als exportiert markieren',
  },
};
