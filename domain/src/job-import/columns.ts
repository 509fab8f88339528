import { createKeywordMap, getCellText, toKeyword, type Cell } from './cells';

/** If a sheet has several headings for one field, the one that is listed first is used. */
const HEADINGS = {
  reference:
    'Order number, Order no, Order nr, Order ID, Auftragsnummer, Auftragsnr, Auftrag Nr, Job number, Job no, Reference, Ref, Order, Auftrag',
  installer:
    'Installer, Monteur, Monteurin, Technician, Techniker, Fitter, Mitarbeiter, Crew, Team',
  date: 'Date, Datum, Montagedatum, Einsatzdatum, Termin, Day, Tag',
  slotStart: 'Start, Start time, Slot start, From, Von, Uhrzeit von, Beginn, Startzeit',
  slotEnd: 'End, End time, Slot end, To, Until, Bis, Uhrzeit bis, Ende, Endzeit',
  slot: 'Slot, Time slot, Time, Zeitfenster, Uhrzeit, Zeit',
  street:
    'Street, Street and number, Straße, Str, Straße und Hausnummer, Straße Nr, Address, Adresse, Anschrift',
  houseNumber: 'House number, House no, Hausnummer, Hausnr, Hnr',
  postcode: 'Postcode, Postal code, ZIP, ZIP code, PLZ, Postleitzahl',
  city: 'City, Town, Ort, Stadt',
  contactName:
    'Contact, Contact name, Contact person, Ansprechpartner, Ansprechpartnerin, Ansprechperson, Kontakt, Kontaktperson, Customer, Kunde',
  contactPhone:
    'Phone, Phone number, Contact phone, Telephone, Telefon, Telefonnummer, Tel, Tel Nr, Rufnummer, Mobile, Mobil, Handy',
  priority: 'Priority, Priorität, Prio, Dringlichkeit',
  workDescription:
    'Work, Work description, Leistung, Leistungsbeschreibung, Arbeitsbeschreibung, Arbeiten, Description, Beschreibung',
  notes:
    'Notes, Note, Internal notes, Notizen, Notiz, Interne Notizen, Remarks, Comments, Comment, Bemerkung, Bemerkungen, Hinweis, Hinweise, Kommentar',
};
export type ImportField = keyof typeof HEADINGS;

const FIELD_BY_KEYWORD = createKeywordMap(HEADINGS);
const MIN_HEADING_COUNT = 3;
export const MAX_HEADER_ROW = 50;

export interface Header {
  rowIndex: number;
  headings: string[];
  columnIndexes: Map<ImportField, number>;
}

/** Drops a hint in brackets, as in "Date (DD.MM.YYYY)". */
function toHeadingKeyword(heading: string): string {
  return toKeyword(heading.split(/[([]/)[0] ?? '');
}

function parseHeader(cells: Cell[], rowIndex: number): Header {
  const headings = cells.map(getCellText);
  const keywords = headings.map(toHeadingKeyword);
  const columnIndexes = new Map<ImportField, number>();
  for (const [keyword, field] of FIELD_BY_KEYWORD) {
    if (keywords.includes(keyword) && !columnIndexes.has(field)) {
      columnIndexes.set(field, keywords.indexOf(keyword));
    }
  }
  return { rowIndex, headings, columnIndexes };
}

/** Skips any title rows above the header. */
export function findHeader(rows: Cell[][]): Header | undefined {
  return rows
    .slice(0, MAX_HEADER_ROW)
    .map(parseHeader)
    .find((header) => header.columnIndexes.size >= MIN_HEADING_COUNT);
}

/** Whether start and end share one column, as in "08:00–10:00". */
export function hasSlotColumn({ columnIndexes }: Header): boolean {
  return (
    columnIndexes.has('slot') && !columnIndexes.has('slotStart') && !columnIndexes.has('slotEnd')
  );
}

export function getMissingFields(header: Header): ImportField[] {
  const slotFields: ImportField[] = hasSlotColumn(header) ? [] : ['slotStart', 'slotEnd'];
  const requiredFields: ImportField[] = [
    'reference',
    'installer',
    'date',
    ...slotFields,
    'street',
    'postcode',
    'city',
    'contactName',
  ];
  return requiredFields.filter((field) => !header.columnIndexes.has(field));
}

export function getUnusedHeadings({ headings, columnIndexes }: Header): string[] {
  const usedIndexes = new Set(columnIndexes.values());
  return headings.filter((heading, index) => heading !== '' && !usedIndexes.has(index));
}

/** Returns the used headings that occur again, which leaves open which column is meant. */
export function getRepeatedHeadings(header: Header): string[] {
  const usedKeywords = [...header.columnIndexes.values()].map((index) =>
    toKeyword(header.headings[index] ?? ''),
  );
  return getUnusedHeadings(header).filter((heading) => usedKeywords.includes(toKeyword(heading)));
}
