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
import { isAmbiguousDate } from './parse-date';
import { createRowParser, type ParseOptions, type SheetJob } from './parse-row';
import type { ImportProblem } from './problems';

export interface SheetRow {
  row: number;
  job: SheetJob;
}

export interface ParsedSheet {
  /** The number of job rows, or 0 if the problems concern the whole sheet. */
  rowCount: number;
  /** The rows without a problem. */
  rows: SheetRow[];
  problems: ImportProblem[];
  /** The first date whose meaning depends on `dateOrder`, as written. */
  ambiguousDate: string | null;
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

function getHeaderProblems(header: Header): ImportProblem[] {
  const row = header.rowIndex + 1;
  return [
    ...getMissingFields(header).map((field) => ({ code: 'missing_column' as const, row, field })),
    ...getRepeatedHeadings(header).map((column) => ({
      code: 'repeated_column' as const,
      row,
      column,
    })),
  ];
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

function findAmbiguousDate(jobRows: NumberedRow[], header: Header): string | null {
  const dateCells = jobRows.map(
    ({ cells }) => cells[header.columnIndexes.get('date') ?? -1] ?? null,
  );
  const cell = dateCells.find(isAmbiguousDate);
  return cell ? getCellText(cell) : null;
}

function parseJobRows(jobRows: NumberedRow[], header: Header, options: ParseOptions) {
  const parseRow = createRowParser(header, options);
  const rowsByIdentity = new Map<string, SheetRow>();
  const problems: ImportProblem[] = [];
  for (const { row, cells } of jobRows) {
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
  return { rows: [...rowsByIdentity.values()], problems };
}

function refuseSheet(...problems: ImportProblem[]): ParsedSheet {
  return {
    rowCount: 0,
    rows: [],
    problems,
    ambiguousDate: null,
    unusedHeadings: [],
    titleRows: [],
  };
}

export function parseSheet(sheet: Cell[][], options: ParseOptions): ParsedSheet {
  const header = findHeader(sheet);
  if (!header) return refuseSheet({ code: 'no_header' });
  const headerProblems = getHeaderProblems(header);
  if (headerProblems.length > 0) return refuseSheet(...headerProblems);

  const bodyRows = selectBodyRows(sheet, header);
  const titleRows = new Set(bodyRows.filter(isTitleRow).map(({ row }) => row));
  const jobRows = bodyRows.filter(({ row }) => !titleRows.has(row));
  if (jobRows.length === 0) return refuseSheet({ code: 'no_rows' });
  if (jobRows.length > MAX_IMPORT_ROWS) return refuseSheet({ code: 'too_many_rows' });

  return {
    ...parseJobRows(jobRows, header, options),
    rowCount: jobRows.length,
    ambiguousDate: findAmbiguousDate(jobRows, header),
    unusedHeadings: getUnusedHeadings(header),
    titleRows: [...titleRows],
  };
}
