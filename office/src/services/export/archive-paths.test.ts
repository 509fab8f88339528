import { expect, test } from 'vitest';
import { buildJob } from '../../../../test/support/builders';
import { planArchivePaths, toFileName } from './archive-paths';

test.each([
  ['../x', 'x'],
  ['A/../B\\C', 'A___B_C'],
  ['=SUM(A1)', 'SUM(A1)'],
  ['A <script>', 'A _script_'],
  ['Müller & Co.', 'Müller & Co'],
  ['Żółć Şahin Иванов', 'Żółć Şahin Иванов'],
  ['...', 'job'],
])('turns %s into the file name %s', (text, expected) => {
  expect(toFileName(text)).toBe(expected);
});

test('keeps the jobs of one order adjacent and in one directory', () => {
  const firstJob = buildJob({ reference: 'A-1', date: '2027-03-01' });
  const otherJob = buildJob({ reference: 'A-2', date: '2027-03-02' });
  const followUp = buildJob({ reference: 'A-3', date: '2027-03-03', orderId: firstJob.id });

  expect(
    planArchivePaths([followUp, otherJob, firstJob]).map(({ reportPath }) => reportPath),
  ).toEqual([
    'A-1 Petra Vogel/2027-03-01/A-1 2027-03-01.pdf',
    'A-1 Petra Vogel/2027-03-03/A-3 2027-03-03.pdf',
    'A-2 Petra Vogel/2027-03-02/A-2 2027-03-02.pdf',
  ]);
});

test('gives distinct directories to jobs whose names differ only in case', () => {
  const jobs = ['A-1', 'a-1'].map((reference) => buildJob({ reference, date: '2027-03-01' }));

  const directories = planArchivePaths(jobs).map(({ jobDirectory }) => jobDirectory.toLowerCase());

  expect(new Set(directories).size).toBe(2);
});
