import { MAX_IMPORT_MEGABYTES } from '@glazeday/domain/commands/import';
import type { Cell } from '@glazeday/domain/job-import/cells';
import { findHeader, MAX_HEADER_ROW } from '@glazeday/domain/job-import/columns';
import { ImportFileError } from '@glazeday/domain/job-import/problems';
import { unzipSync } from 'fflate';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/universal';

export const IMPORT_FILE_EXTENSIONS = ['.xlsx', '.csv', '.tsv', '.txt'];

const MEGABYTE = 1024 * 1024;
/** Several times what a sheet at the row limit needs. More would block the page for seconds. */
const MAX_WORKBOOK_XML_BYTES = 20 * MEGABYTE;
const DELIMITERS = [';', '\t', ','];

export interface Sheet {
  name: string;
  cells: Cell[][];
}

function decodeText(bytes: ArrayBuffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ImportFileError({ code: 'unreadable_text' });
  }
}

/** Uses the delimiter that yields a header, because title rows mislead Papa Parse's own choice. */
function parseCsv(text: string): Cell[][] {
  const delimiter = DELIMITERS.find((candidate) =>
    findHeader(Papa.parse<string[]>(text, { delimiter: candidate, preview: MAX_HEADER_ROW }).data),
  );
  if (!delimiter) throw new ImportFileError({ code: 'no_header' });

  const {
    data,
    errors: [quoteError],
  } = Papa.parse<string[]>(text, { delimiter });
  if (quoteError) {
    throw new ImportFileError({ code: 'unbalanced_quotes', row: (quoteError.row ?? 0) + 1 });
  }
  return data;
}

/** Reads the sizes from the ZIP directory and inflates nothing. */
function countXmlBytes(workbook: ArrayBuffer): number {
  let byteCount = 0;
  unzipSync(new Uint8Array(workbook), {
    filter({ name, originalSize }) {
      if (name.endsWith('.xml')) byteCount += originalSize;
      return false;
    },
  });
  return byteCount;
}

async function parseWorkbook(bytes: ArrayBuffer): Promise<Sheet[]> {
  try {
    if (countXmlBytes(bytes) <= MAX_WORKBOOK_XML_BYTES) {
      const sheets = await readWorkbook(bytes);
      return sheets.map(({ sheet, data }) => ({ name: sheet, cells: data }));
    }
  } catch {
    throw new ImportFileError({ code: 'unreadable_workbook' });
  }
  throw new ImportFileError({ code: 'too_many_rows' });
}

/** Returns the sheets of `file` that have a job header, or throws an ImportFileError. */
export async function readSheets(file: File): Promise<[Sheet, ...Sheet[]]> {
  const extension = IMPORT_FILE_EXTENSIONS.find((suffix) =>
    file.name.toLowerCase().endsWith(suffix),
  );
  if (!extension) throw new ImportFileError({ code: 'unsupported_file_type' });
  if (file.size > MAX_IMPORT_MEGABYTES * MEGABYTE)
    throw new ImportFileError({ code: 'file_too_large' });

  const bytes = await file.arrayBuffer();
  if (extension !== '.xlsx') {
    return [{ name: file.name, cells: parseCsv(decodeText(bytes).replace(/\r*\n|\r/g, '\n')) }];
  }
  const [firstSheet, ...otherSheets] = (await parseWorkbook(bytes)).filter(({ cells }) =>
    findHeader(cells),
  );
  if (!firstSheet) throw new ImportFileError({ code: 'no_header' });
  return [firstSheet, ...otherSheets];
}
