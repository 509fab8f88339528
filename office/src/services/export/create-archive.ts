import type { CsvTable } from '@glazeday/domain/commands/export';
import { makeZip } from 'client-zip';
import Papa from 'papaparse';
import { createArchiveEntry, type ArchiveEntry, type JobBundle } from './job-bundle';

/** Excel reads a CSV file as UTF-8 only if it starts with this mark. */
const BYTE_ORDER_MARK = '\uFEFF';

export type ArchivedJob = Omit<JobBundle, 'entries'>;

function createTextEntry(name: string, text: string): Promise<ArchiveEntry> {
  return createArchiveEntry(name, new TextEncoder().encode(text).buffer);
}

function createCsv(tables: CsvTable[]): string {
  const { header = [], delimiter } = tables[0] ?? {};
  const rows = [header, ...tables.flatMap((table) => table.rows)];
  return `${BYTE_ORDER_MARK}${Papa.unparse(rows, { delimiter })}\r\n`;
}

function addReportColumn({ visitTable, paths }: ArchivedJob): CsvTable {
  return {
    ...visitTable,
    header: [...visitTable.header, 'PDF'],
    rows: visitTable.rows.map((row) => [...row, paths.reportPath]),
  };
}

export async function* generateSummaryEntries(jobs: ArchivedJob[]) {
  yield await createTextEntry('jobs.csv', createCsv(jobs.map(addReportColumn)));

  const paneTables = jobs.map((job) => job.paneTable).filter((table) => table.rows.length > 0);
  if (paneTables.length > 0) yield await createTextEntry('panes.csv', createCsv(paneTables));

  const missingLines = jobs.flatMap((job) => job.missingPaths).map((path) => `${path}\n`);
  if (missingLines.length > 0)
    yield await createTextEntry('MISSING-FILES.txt', missingLines.join(''));
}

/** Passes `entries` through, then lists their hashes in the format of `sha256sum --check`. */
async function* appendChecksumFile(entries: AsyncIterable<ArchiveEntry>) {
  const lines: string[] = [];
  for await (const entry of entries) {
    lines.push(`${entry.sha256}  ${entry.name}\n`);
    yield entry;
  }
  yield { name: 'SHA256SUMS.txt', input: lines.join('') };
}

export function createArchive(entries: AsyncIterable<ArchiveEntry>): ReadableStream<Uint8Array> {
  return makeZip(appendChecksumFile(entries));
}
