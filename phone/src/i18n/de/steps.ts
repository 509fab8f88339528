import type { steps as english } from '../en/steps';
import type { Translation } from '../translation';

export const steps: Translation<typeof english> = {
  other: 'Weitere Rückmeldungen',
  more: 'Mehr',
  noActions: 'Keine Aktionen – Büro kontaktieren',
  saved: '{{step}}: gespeichert',
  optionalNote: 'Notiz (optional)',
  requiredNote: 'Notiz (erforderlich)',
  send: 'Ans Büro senden',
  date: {
    label: 'Terminvorschlag (optional)',
    choose: 'Datum wählen',
    clear: 'Datum entfernen',
    proposed: 'Terminvorschlag: {{date}}',
  },
  panes: {
    add: 'Scheibe hinzufügen',
    title: 'Scheibe {{number}}',
    remove: 'Scheibe {{number}} entfernen',
    position: 'Position',
    positionExample: 'z. B. Küche, links',
    widthMm: 'Breite (mm)',
    heightMm: 'Höhe (mm)',
  },
  paneWarning: {
    title: 'Sind das Millimeter?',
    too_small: '{{position}}: {{size}} ist ungewöhnlich klein. Haben Sie Zentimeter eingegeben?',
    too_large: '{{position}}: {{size}} ist ungewöhnlich groß. Ist eine Ziffer zu viel?',
    confirm: 'So senden',
    cancel: 'Maße korrigieren',
  },
  missing: {
    title: 'Nachweise fehlen',
    message: 'Noch nötig: {{items}}',
    hint: 'Es wurde noch nichts gemeldet. Ergänzen Sie, was fehlt, und tippen Sie erneut auf „{{step}}“.',
    photo: 'ein Foto',
    installationPhoto: 'ein Montagefoto',
    signature: 'die Unterschrift des Kunden',
    photoAndSignature: '{{photo}} und die Unterschrift des Kunden',
    addPhoto: 'Foto hinzufügen',
    addSignature: 'Unterschrift einholen',
  },
};
