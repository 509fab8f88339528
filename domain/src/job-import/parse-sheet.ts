import { MAX_IMPORT_ROWS } from '../commands/import';
import { getCellText, type Cell } from './cells';
import {
  findHeader,
  getMissingFields,
  getRepeatedHeadings,
  getUnusedHeadings,
  type Header,
} from './columns';
import { getJobIdentityKey } from './job-identity';
import { createRowParser, type ParseOptions, type SheetJob } from './parse-row';
import { ImportFileError, type ImportProblem } from './problems';

export interface SheetRow {
  row: number;
  job: SheetJob;
}

export interface ParsedSheet {
  /** The rows without a problem. */
  rows: SheetRow[];
  problems: ImportProblem[];
  unusedHeadings: string[];
  /** Rows below the header that hold only a title, such as a weekday. */
  titleRows: number[];
}

interface NumberedRow {
  row: number;
  cells: Cell[];
}

function isFilled(cell: Cell): boolean {
  return cell !== null && getCellText(cell) !== '';
}

function requireHeader(sheet: Cell[][]): Header {
  const header = findHeader(sheet);
  if (!header) throw new ImportFileError([{ code: 'no_header' }]);
  const row = header.rowIndex + 1;
  const problems: ImportProblem[] = [
    ...getMissingFields(header).map((field) => ({ code: 'missing_column' as const, row, field })),
    ...getRepeatedHeadings(header).map((column) => ({
      code: 'repeated_column' as const,
      row,
      column,
    })),
  ];
  if (problems.length > 0) throw new ImportFileError(problems);
  return header;
}

/** Returns the rows below the header, without empty rows and repetitions of the header. */
function selectBodyRows(sheet: Cell[][], header: Header): NumberedRow[] {
  const isHeader = (cells: Cell[]) =>
    header.headings.every((heading, index) => getCellText(cells[index]) === heading);
  return sheet.flatMap((cells, index) =>
    index > header.rowIndex && cells.some(isFilled) && !isHeader(cells)
      ? [{ cells, row: index + 1 }]
      : [],
  );
}

/** A lone word with a digit may be the order number of an incomplete job, so it is no title. */
function isTitleRow({ cells }: NumberedRow): boolean {
  const index = cells.findIndex(isFilled);
  if (index !== cells.findLastIndex(isFilled)) return false;
  const text = getCellText(cells[index]);
  const isUnsplitRow = text.split(/[,;\t]/).length > 5;
  return !isUnsplitRow && (text.includes(' ') || !/\d/.test(text));
}

/** Throws an ImportFileError if the header is unusable or the row count is out of range. */
export function parseSheet(sheet: Cell[][], options: ParseOptions): ParsedSheet {
  const header = requireHeader(sheet);
  const bodyRows = selectBodyRows(sheet, header);
  const titleRows = new Set(bodyRows.filter(isTitleRow).map(({ row }) => row));
  const jobRows = bodyRows.filter(({ row }) => !titleRows.has(row));
  if (jobRows.length === 0) throw new ImportFileError([{ code: 'no_rows' }]);
  if (jobRows.length > MAX_IMPORT_ROWS) throw new ImportFileError([{ code: 'too_many_rows' }]);

  const parseRow = createRowParser(header, options);
  const rowsByIdentity = new Map<string, SheetRow>();
  const problems: ImportProblem[] = [];
  for (const { row, cells } of jobRows) {
    if (cells.slice(header.headings.length).some(isFilled)) {
      problems.push({ code: 'extra_cells', row });
      continue;
    }
    const result = parseRow(cells, row);
    if ('problems' in result) {
      problems.push(...result.problems);
      continue;
    }
    const identityKey = getJobIdentityKey(result.job, result.job.installer);
    const firstRow = rowsByIdentity.get(identityKey);
    if (firstRow) problems.push({ code: 'repeated_row', row, value: String(firstRow.row) });
    else rowsByIdentity.set(identityKey, { row, job: result.job });
  }

  return {
    rows: [...rowsByIdentity.values()],
    problems,
    unusedHeadings: getUnusedHeadings(header),
    titleRows: [...titleRows],
  };
}
