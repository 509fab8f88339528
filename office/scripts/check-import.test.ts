import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { execa } from 'execa';
import { expect, onTestFinished, test } from 'vitest';
import { buildSheetRecord, toCsv } from '../../test/support/import-files';

test('prints the jobs and problems of a file as JSON', async () => {
  const directory = await mkdtemp(path.join(tmpdir(), 'glazeday-import-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filePath = path.join(directory, 'jobs.csv');
  await writeFile(filePath, toCsv([buildSheetRecord(), buildSheetRecord({ Start: 'early' })]));

  const { stdout, exitCode } = await execa('npm', ['run', '-s', 'import:check', '--', filePath], {
    reject: false,
  });

  expect(exitCode).toBe(1);
  expect(JSON.parse(stdout)).toEqual({
    jobs: [expect.objectContaining({ reference: 'G-310', installer: 'Jonas Keller' })],
    problems: [{ row: 3, column: 'Start', message: '“early” is not a time. Write it like 08:30.' }],
  });
});
