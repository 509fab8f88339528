import type * as en from '../en';

export const rules: typeof en.rules = {
  title: 'Rückmelderegeln',
  description:
    'Legen Sie fest, welche Rückmeldungen in welchem Status möglich sind und was sie voraussetzen.',
  discard: 'Änderungen verwerfen',
  saved: 'Regeln gespeichert',
  starter: {
    title: 'Es gibt noch keine Regeln, daher können Monteure nichts melden',
    description:
      'Die Startregeln decken einen üblichen Glaserauftrag ab. Sie können sie jederzeit ändern.',
    apply: 'Startregeln übernehmen',
    restore: 'Startregeln laden',
  },
  conflict: {
    title: 'Jemand anderes hat die Regeln inzwischen geändert',
    description:
      'Speichern ersetzt diese Regeln durch Ihre. Verwerfen Sie Ihre Änderungen, um den neuen Stand zu sehen.',
  },
  grid: {
    status: 'Im Status',
    cell: '{{step}} im Status {{status}}',
    allowed: 'Erlaubt',
    toStatus: 'führt zu',
    showPreview: 'Diesen Status in der Vorschau zeigen',
  },
  requirements: {
    requiresNote: 'Braucht eine Notiz',
    requiresPhoto: 'Braucht ein Foto',
    requiresSignature: 'Braucht eine Unterschrift',
  },
  preview: {
    title: 'Auf dem Telefon',
    hint: 'Wählen Sie eine Zeile, um ihre Schaltflächen zu sehen.',
    noActions: 'Keine Aktionen – Büro kontaktieren',
    needs: 'Braucht {{items, list}}',
    requiresNote: 'Notiz',
    requiresPhoto: 'Foto',
    installationPhoto: 'Montagefoto',
    requiresSignature: 'Unterschrift',
  },
  warnings: {
    title: 'Ein Monteur kann feststecken',
    no_steps: '„{{status}}“ erlaubt keine Rückmeldung.',
    cannot_complete: 'Von „{{status}}“ führt kein Weg zu „Erledigt“.',
  },
};
