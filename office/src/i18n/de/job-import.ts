export const jobImport = {
  open: 'Importieren',
  title: 'Aufträge importieren',
  description: 'Sie sehen zuerst eine Vorschau. Gespeichert wird erst nach Ihrer Bestätigung.',
  chooseFile: 'Datei auswählen oder hier ablegen',
  replaceFile: 'Zum Ersetzen eine andere Datei auswählen oder ablegen',
  limits: 'Excel (.xlsx) oder CSV, bis zu {{maxRows, number}} Aufträge und {{maxMegabytes}} MB',
  columnsHint:
    'Ein Auftrag je Zeile, unter den Überschriften Auftragsnummer, Monteur, Datum, Von, Bis, Straße, PLZ, Ort und Ansprechpartner. Telefon, Priorität, Leistung und Notizen sind optional. Die Überschriften können deutsch oder englisch sein, in beliebiger Reihenfolge.',
  template: 'Vorlage herunterladen',
  templateFileName: 'Vorlage Auftragsimport.xlsx',
  sheet: 'Tabellenblatt',
  sheetHint:
    'Mehrere Blätter dieser Arbeitsmappe enthalten Aufträge. Importieren Sie sie nacheinander.',
  fileRefused: 'Diese Datei kann nicht importiert werden',
  checkFailed: 'Der Abgleich mit vorhandenen Aufträgen ist fehlgeschlagen',
  failed:
    'Der Import wurde nicht beendet. Versuchen Sie es erneut: Bereits gespeicherte Aufträge werden nicht doppelt angelegt.',
  submit_one: '{{count, number}} Auftrag importieren',
  submit_other: '{{count, number}} Aufträge importieren',
  imported_one: '{{count, number}} Auftrag importiert',
  imported_other: '{{count, number}} Aufträge importiert',
  existingHint_one:
    '{{count, number}} Auftrag ist bereits vorhanden. Der Import lässt ihn unverändert.',
  existingHint_other:
    '{{count, number}} Aufträge sind bereits vorhanden. Der Import lässt sie unverändert.',
  problemCount_one: '{{count, number}} Problem',
  problemCount_other: '{{count, number}} Probleme',
  problemsHint:
    'Diese Zeilen werden ausgelassen. Sie können die Datei korrigieren und erneut importieren, ohne dass Duplikate entstehen.',
  unusedColumns: 'Nicht importierte Spalten: {{list}}',
  titleRows: 'Als Zwischentitel übersprungene Zeilen: {{list}}',
  preview: 'Vorschau',
  totals: {
    read: 'Gelesene Zeilen',
    new: 'Neue Aufträge',
    existing: 'Bereits vorhanden',
    skipped: 'Ausgelassen',
  },
  result: { new: 'Neu', existing: 'Vorhanden' },
  columns: {
    row: 'Zeile',
    column: 'Spalte',
    cause: 'Ursache',
    site: 'Einsatzort',
    result: 'Ergebnis',
  },
  questions: {
    open: 'Bitte vor dem Import beantworten',
    answered: 'Ihre Antworten',
    choose: 'Auswählen …',
    date: 'Welcher Tag ist „{{value}}“?',
    dateHint: 'Gilt für jedes so geschriebene Datum.',
    installer: 'Welcher Monteur ist „{{name}}“?',
    installerHint_one: 'Gilt für {{count, number}} Zeile.',
    installerHint_other: 'Gilt für {{count, number}} Zeilen.',
    skip_one: 'Diese Zeile auslassen',
    skip_other: 'Diese Zeilen auslassen',
  },
  fields: {
    reference: 'Auftragsnummer',
    installer: 'Monteur',
    date: 'Datum',
    slotStart: 'Von',
    slotEnd: 'Bis',
    slot: 'Termin',
    street: 'Straße',
    houseNumber: 'Hausnummer',
    postcode: 'PLZ',
    city: 'Ort',
    contactName: 'Ansprechpartner',
    contactPhone: 'Telefon',
    priority: 'Priorität',
    workDescription: 'Leistung',
    notes: 'Notizen',
  },
  problems: {
    file_too_large:
      'Die Datei ist größer als {{maxMegabytes}} MB. Teilen Sie sie in kleinere Dateien auf.',
    too_many_rows:
      'Die Datei hat mehr als {{maxRows, number}} Zeilen. Teilen Sie sie in kleinere Dateien auf.',
    unsupported_file_type:
      'Dieser Dateityp kann nicht gelesen werden. Speichern Sie die Datei als „Excel-Arbeitsmappe (.xlsx)“ oder „CSV UTF-8“.',
    unreadable_text:
      'Der Text ist nicht in UTF-8 gespeichert, Namen könnten verfälscht werden. Wählen Sie in Excel „Speichern unter“ und dann „CSV UTF-8“ oder „Excel-Arbeitsmappe (.xlsx)“.',
    unreadable_workbook:
      'Die Arbeitsmappe ist beschädigt oder hat ein Kennwort. Öffnen Sie sie in Excel und speichern Sie sie ohne Kennwort erneut als .xlsx.',
    no_header:
      'Es wurde keine Zeile mit Überschriften wie Auftragsnummer, Monteur und Datum gefunden. Die Vorlage zeigt alle Überschriften.',
    no_rows: 'Unter den Überschriften stehen keine Aufträge.',
    missing_column: 'Diese Spalte fehlt.',
    repeated_column:
      'Diese Überschrift kommt doppelt vor. Benennen Sie eine der Spalten um oder entfernen Sie sie.',
    unbalanced_quotes:
      'Ein Anführungszeichen in dieser Zeile steht falsch oder wird nicht geschlossen.',
    extra_cells:
      'Diese Zeile hat mehr Zellen als Überschriften. Setzen Sie Text, der das Trennzeichen enthält, in Anführungszeichen.',
    repeated_row: 'Dies ist derselbe Auftrag wie in Zeile {{value}}.',
    required: 'Diese Zelle ist leer, muss aber ausgefüllt sein.',
    too_long: '„{{value}}“ ist zu lang.',
    invalid_date: '„{{value}}“ ist kein gültiges Datum. Schreiben Sie es wie 31.03.2027.',
    ambiguous_date:
      '„{{value}}“ ist mehrdeutig: Tag oder Monat könnten zuerst stehen. Schreiben Sie es wie 31.03.2027.',
    invalid_time: '„{{value}}“ ist keine Uhrzeit. Schreiben Sie sie wie 08:30.',
    invalid_slot: '„{{value}}“ ist kein Zeitfenster. Schreiben Sie es wie 08:00–10:30.',
    empty_slot: 'Das Ende muss sich vom Beginn unterscheiden.',
    invalid_phone:
      '„{{value}}“ ist keine Telefonnummer. Geben Sie genau eine Nummer mit Vorwahl an.',
    invalid_priority:
      '„{{value}}“ ist keine Priorität. Verwenden Sie Normal, Dringend oder Notdienst.',
    short_postcode:
      '„{{value}}“ hat nur vier Ziffern. Ergänzen Sie die führende Null oder im Ausland ein Kürzel wie in AT-5020.',
    converted_value:
      'Excel hat daraus die Zahl oder das Datum „{{value}}“ gemacht. Formatieren Sie die Spalte als Text und geben Sie den Wert neu ein.',
    damaged_text:
      '„{{value}}“ enthält unlesbare Zeichen. Korrigieren Sie sie und speichern Sie die Datei als „CSV UTF-8“ oder .xlsx.',
  },
};
