import { addDays } from '@glazeday/domain/calendar';
import { parseSheet } from '@glazeday/domain/job-import/parse-sheet';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import { init as initializeI18n } from 'i18next';
import { expect, test } from 'vitest';
import writeWorkbook from 'write-excel-file/universal-single-thread';
import { buildSheetRecord, toCsv, toSheetCells } from '../../../../test/support/import-files';
import * as de from '../../i18n/de';
import * as en from '../../i18n/en';
import { readSheets } from './read-sheets';
import { createTemplate } from './template';

const PROPERTY_OPTIONS = { seed: 20270518, numRuns: 200 };
const HEADINGS = Object.keys(buildSheetRecord());

async function parseFile(content, name = 'jobs.csv') {
  const [sheet] = await readSheets(new File([content], name));
  return parseSheet(sheet.cells, { country: 'DE' });
}

test('reads the same job whatever the delimiter, column order, title or notation', async () => {
  const textUnit = fc.constantFrom(...'aßŁğЖ1 ,;"\t\n<=');
  const jobArbitrary = fc.record({
    date: fc.nat(3650).map((dayCount) => addDays('2024-01-01', dayCount)),
    slotStart: fc.integer({ min: 10, max: 23 }).map((hour) => `${hour}:15`),
    postcode: fc.stringMatching(/^\d{5}$/),
    notes: fc.string({ unit: textUnit }).map((text) => `Note ${text}`.trim()),
  });
  const layoutArbitrary = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t'),
    newline: fc.constantFrom('\n', '\r\n'),
    quotes: fc.boolean(),
    preamble: fc.constantFrom('', '\uFEFF', 'Plan, week 20; draft\n\n'),
    headings: fc.shuffledSubarray(HEADINGS, { minLength: HEADINGS.length }),
    isGerman: fc.boolean(),
  });

  const property = fc.asyncProperty(jobArbitrary, layoutArbitrary, async (job, layout) => {
    const record = buildSheetRecord({
      Date: layout.isGerman ? job.date.split('-').reverse().map(Number).join('.') : job.date,
      Start: layout.isGerman ? `${job.slotStart.replace(':', '.')} Uhr` : job.slotStart,
      Postcode: job.postcode,
      Notes: job.notes,
    });
    const shuffledRecord = Object.fromEntries(
      layout.headings.map((heading) => [heading, record[heading]]),
    );

    const sheet = await parseFile(layout.preamble + toCsv([shuffledRecord], layout));

    expect(sheet).toMatchObject({ rows: [{ job: { ...job } }], problems: [] });
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('any text in a cell yields either a job or a problem in its row', async () => {
  const property = fc.asyncProperty(
    fc.constantFrom(...HEADINGS),
    fc.string({ unit: 'binary' }),
    async (heading, text) => {
      const { rows, problems } = await parseFile(toCsv([buildSheetRecord({ [heading]: text })]));

      expect([...rows, ...problems]).toMatchObject([{ row: 2 }]);
    },
  );
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('reads the date, time and number cells of a workbook', async () => {
  const record = buildSheetRecord({
    Date: { value: new Date('2027-05-04T00:00:00Z'), format: 'mm/dd/yyyy' },
    Start: { value: 8 / 24, format: 'hh:mm' },
    Postcode: { value: 1277, format: '00000' },
  });
  const workbook = await writeWorkbook([[], ['Week 18'], [], ...toSheetCells([record])]).toBlob();

  const { rows } = await parseFile(workbook, 'Jobs.XLSX');

  expect(rows).toMatchObject([
    { row: 5, job: { date: '2027-05-04', slotStart: '08:00', postcode: '01277' } },
  ]);
});

test('returns every sheet of a workbook that holds jobs', async () => {
  const data = toSheetCells([buildSheetRecord()]);
  const workbook = await writeWorkbook([
    { sheet: 'Cover', data: [['Plan']] },
    { sheet: 'Week 20', data },
    { sheet: 'Week 21', data },
  ]).toBlob();

  const sheets = await readSheets(new File([workbook], 'jobs.xlsx'));

  expect(sheets.map(({ name }) => name)).toEqual(['Week 20', 'Week 21']);
});

test.each(Object.entries({ en, de }))(
  'recognises every heading of the %s template',
  async (language, catalogue) => {
    await initializeI18n({
      lng: language,
      resources: { [language]: { translation: { ...catalogue } } },
    });
    const [{ cells }] = await readSheets(new File([await createTemplate()], 'template.xlsx'));

    const sheet = parseSheet([...cells, Object.values(buildSheetRecord())], { country: 'DE' });

    expect(sheet).toEqual(await parseFile(toCsv([buildSheetRecord()])));
  },
);

test.each([
  ['unreadable_text', 'jobs.csv', () => Buffer.from(toCsv([buildSheetRecord()]), 'latin1')],
  ['file_too_large', 'jobs.csv', () => new Uint8Array(5 * 1024 * 1024 + 1)],
  ['no_header', 'jobs.csv', () => ''],
  ['unsupported_file_type', 'jobs.xls', () => ''],
  ['unreadable_workbook', 'jobs.xlsx', () => 'not a workbook'],
  [
    'too_many_rows',
    'jobs.xlsx',
    () => zipSync({ 'sheet1.xml': new Uint8Array(21 * 1024 * 1024) }, { level: 1 }),
  ],
])('refuses a file with %s', async (code, name, createContent) => {
  await expect(parseFile(createContent(), name)).rejects.toMatchObject({ problem: { code } });
});

test('names the row of an unclosed quotation mark', async () => {
  const csv = `${toCsv([buildSheetRecord()])}\nG-311,"Jonas`;

  await expect(parseFile(csv)).rejects.toMatchObject({
    problem: { code: 'unbalanced_quotes', row: 3 },
  });
});
