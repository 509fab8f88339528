import { openAsBlob, statSync } from 'node:fs';
import path from 'node:path';
import { parseSheet } from '@glazeday/domain/job-import/parse-sheet';
import { ImportFileError } from '@glazeday/domain/job-import/problems';
import { init as initializeI18n } from 'i18next';
import { jobImport } from '../src/i18n/en/job-import';
import { describeProblem } from '../src/services/import/describe-problem';
import { readSheets } from '../src/services/import/read-sheets';

const COUNTRY = 'DE';

async function checkFile(filePath: string) {
  try {
    const [sheet, ...otherSheets] = await readSheets(
      new File([await openAsBlob(filePath)], filePath),
    );
    if (otherSheets.length > 0) console.error(`Only the sheet "${sheet.name}" was checked.`);
    return parseSheet(sheet.cells, { country: COUNTRY });
  } catch (error) {
    if (error instanceof ImportFileError) return { rows: [], problems: [error.problem] };
    throw error;
  }
}

// npm runs scripts in the repository root; INIT_CWD is the caller's directory.
const filePath = path.resolve(process.env.INIT_CWD ?? '', process.argv[2] ?? '');
if (!statSync(filePath, { throwIfNoEntry: false })?.isFile()) {
  console.error(`${filePath} is not a file.\nUsage: npm run -s import:check -- FILE`);
  process.exit(2);
}

await initializeI18n({
  lng: 'en',
  resources: { en: { translation: { jobImport } } },
  interpolation: { escapeValue: false },
});
const { rows, problems } = await checkFile(filePath);
const jobs = rows.map(({ job }) => ({ ...job, workDescription: job.workDescription || undefined }));
console.log(JSON.stringify({ jobs, problems: problems.map(describeProblem) }, null, 2));
process.exitCode = problems.length > 0 ? 1 : 0;
