import { t } from 'i18next';
import writeWorkbook from 'write-excel-file/universal-single-thread';

const PREFORMATTED_ROW_COUNT = 500;

/** Text columns stop Excel from dropping leading zeros or turning an order number into a date. */
const COLUMNS = [
  { field: 'reference', width: 18, isText: true },
  { field: 'installer', width: 20, isText: true },
  { field: 'date', width: 12, isText: false },
  { field: 'slotStart', width: 8, isText: false },
  { field: 'slotEnd', width: 8, isText: false },
  { field: 'street', width: 28, isText: true },
  { field: 'postcode', width: 10, isText: true },
  { field: 'city', width: 18, isText: true },
  { field: 'contactName', width: 26, isText: true },
  { field: 'contactPhone', width: 18, isText: true },
  { field: 'priority', width: 12, isText: true },
  { field: 'workDescription', width: 40, isText: true },
  { field: 'notes', width: 40, isText: true },
] as const;

/** Returns an empty .xlsx workbook with the headings in the console's language. */
export function createTemplate(): Promise<Blob> {
  const header = COLUMNS.map(({ field }) => ({
    value: t(`jobImport.fields.${field}`),
    fontWeight: 'bold' as const,
  }));
  const emptyRow = COLUMNS.map(({ isText }) => (isText ? { type: String, format: '@' } : null));
  const rows = [header, ...Array.from({ length: PREFORMATTED_ROW_COUNT }, () => emptyRow)];
  return writeWorkbook(rows, {
    columns: COLUMNS.map(({ width }) => ({ width })),
    stickyRowsCount: 1,
  }).toBlob();
}
