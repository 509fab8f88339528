import type * as en from '../en';

export const members: typeof en.members = {
  title: 'Büromitglieder',
  description:
    'Mitglieder können in dieser Konsole alles sehen und ändern. Die Anmeldung erfolgt über einen Link per E-Mail.',
  email: 'E-Mail-Adresse',
  createdAt: 'Mitglied seit',
  you: 'Sie',
  add: {
    title: 'Mitglied hinzufügen',
    description:
      'Es wird keine Einladung gesendet. Das neue Mitglied öffnet {{origin}} und meldet sich mit dieser Adresse an.',
    submit: 'Zugang erteilen',
    success: '{{email}} kann sich jetzt anmelden',
  },
  remove: {
    open: 'Entfernen',
    openLabel: '{{email}} entfernen',
    title: '{{email}} entfernen?',
    description: 'Der Zugang endet sofort. Frühere Änderungen bleiben im Verlauf.',
    ownDescription:
      'Das ist Ihr eigener Zugang. Er endet sofort, und nur ein anderes Mitglied kann Sie wieder hinzufügen.',
    confirm: 'Mitglied entfernen',
    success: '{{email}} entfernt',
  },
};
