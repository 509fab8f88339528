import type { CsvTable } from '@glazeday/domain/commands/export';
import { downloadZip } from 'client-zip';
import Papa from 'papaparse';
import { createArchiveEntry, type ArchiveEntry, type JobBundle } from './job-bundle';

/** Excel reads a CSV file as UTF-8 only if it starts with this mark. */
const BYTE_ORDER_MARK = '\uFEFF';

export type ArchivedJob = Omit<JobBundle, 'entries'>;

function createCsv(tables: CsvTable[]): Blob {
  const { header = [], delimiter } = tables[0] ?? {};
  const rows = [header, ...tables.flatMap((table) => table.rows)];
  return new Blob([BYTE_ORDER_MARK, Papa.unparse(rows, { delimiter }), '\r\n']);
}

function addReportColumn({ visitTable, paths }: ArchivedJob): CsvTable {
  return {
    ...visitTable,
    header: [...visitTable.header, 'PDF'],
    rows: visitTable.rows.map((row) => [...row, paths.reportPath]),
  };
}

async function* generateSummaryEntries(jobs: ArchivedJob[]) {
  yield await createArchiveEntry('jobs.csv', createCsv(jobs.map(addReportColumn)));

  const paneTables = jobs.map((job) => job.paneTable).filter((table) => table.rows.length > 0);
  if (paneTables.length > 0) yield await createArchiveEntry('panes.csv', createCsv(paneTables));

  const missingLines = jobs.flatMap((job) => job.missingPaths).map((path) => `${path}\n`);
  if (missingLines.length > 0)
    yield await createArchiveEntry('MISSING-FILES.txt', new Blob(missingLines));
}

/** The format that `sha256sum --check` reads. */
function formatChecksumLine({ name, sha256 }: ArchiveEntry): string {
  return `${sha256}  ${name}\n`;
}

/** Streams `bundles` into a ZIP, so that each job's files are released once they are written. */
export async function createArchive(bundles: AsyncIterable<JobBundle>) {
  const jobs: ArchivedJob[] = [];

  async function* generateEntries() {
    const checksumLines: string[] = [];
    for await (const { entries, ...job } of bundles) {
      jobs.push(job);
      checksumLines.push(...entries.map(formatChecksumLine));
      yield* entries;
    }
    for await (const entry of generateSummaryEntries(jobs)) {
      checksumLines.push(formatChecksumLine(entry));
      yield entry;
    }
    yield { name: 'SHA256SUMS.txt', input: new Blob(checksumLines) };
  }

  const content = await downloadZip(generateEntries()).blob();
  return { content, jobs };
}
