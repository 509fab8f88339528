import type * as en from '../en';

export const jobList: typeof en.jobList = {
  title: 'Aufträge',
  columns: {
    slot: 'Termin',
    address: 'Adresse',
    contact: 'Ansprechpartner',
    status: 'Status',
  },
  filters: {
    label: 'Filter',
    search: 'Auftragsnummer, Name oder Straße',
    all: 'Alle',
    from: 'Von',
    to: 'Bis',
    clear: 'Zurücksetzen',
  },
  pages: {
    label: 'Seiten',
    previous: 'Zurück',
    next: 'Weiter',
  },
  noJobs: {
    title: 'Noch keine Aufträge',
    description: 'Legen Sie den ersten Auftrag an oder importieren Sie eine Tabelle.',
  },
  noMatch: {
    title: 'Kein passender Auftrag',
    description:
      'Versuchen Sie den Anfang eines Namens, einer Straße oder einer Auftragsnummer, oder setzen Sie die Filter zurück.',
  },
};
