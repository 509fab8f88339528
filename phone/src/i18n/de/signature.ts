import type { signature as english } from '../en/signature';
import type { Translation } from '../translation';

export const signature: Translation<typeof english> = {
  title: 'Unterschrift',
  alreadySigned:
    '{{name}} hat um {{time}} Uhr unterschrieben. Eine neue Unterschrift wird zusätzlich gespeichert.',
  summary: {
    label: 'Ausgeführte Arbeiten',
    reference: 'Auftrag {{reference}}',
    defaultDescription: 'Glaserarbeiten an dieser Adresse',
    extraWork: 'Zusatzarbeit oder Material',
    addExtraWork: 'Zusatzarbeit oder Material ergänzen',
    lockHint: 'Nach dem Unterschreiben nur änderbar, wenn Sie die Unterschrift löschen.',
  },
  acceptance: {
    label: 'Abnahme',
    accepted: 'Ohne Vorbehalt',
    with_reservations: 'Unter Vorbehalt',
  },
  reservations: 'Vorbehalte',
  reservationsHint: 'Beschreiben Sie, was fehlt oder nicht in Ordnung ist.',
  signerName: 'Vor- und Nachname',
  signerRole: {
    label: 'Unterschreibt als',
    client: 'Auftraggeber',
    authorised_agent: 'Bevollmächtigter',
    tenant: 'Mieter',
    other: 'Andere',
  },
  statement: {
    accepted: 'Ich nehme die oben beschriebenen Arbeiten ab.',
    with_reservations:
      'Ich nehme die oben beschriebenen Arbeiten unter den genannten Vorbehalten ab.',
  },
  pad: {
    label: 'Unterschriftsfeld',
    prompt: 'Hier unterschreiben',
    clear: 'Löschen',
    required: 'Bitte unterschreiben Sie im Feld.',
  },
  save: 'Unterschrift speichern',
  refusal: {
    open: 'Kunde unterschreibt nicht',
    title: 'Keine Unterschrift',
    message: 'Klären Sie das weitere Vorgehen mit dem Büro oder senden Sie eine Rückmeldung.',
  },
};
