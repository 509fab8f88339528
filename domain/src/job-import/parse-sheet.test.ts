import { expect, test } from 'vitest';
import { buildSheetRecord, toSheetCells } from '../../../test/support/import-files';
import { MAX_IMPORT_ROWS } from '../commands/import';
import { parseSheet } from './parse-sheet';

const OPTIONS = { country: 'DE' };
const [HEADER, JOB_ROW] = toSheetCells([buildSheetRecord()]);

function parseRecords(...records) {
  return parseSheet(toSheetCells(records), OPTIONS);
}

test('reads German headings in any order and case', () => {
  const { rows } = parseRecords({
    ORT: 'Dresden',
    plz: '01277',
    STRASSE: 'Am Markt',
    'Haus-Nr.': 3,
    Kunde: 'Şahin',
    'Auftrags-Nr.': '0042',
    'Monteur *': 'Team Ost',
    'Datum (TT.MM.JJJJ)': '18.5.2027',
    Zeitfenster: '23-1 Uhr',
    Prioritaet: 'Notdienst',
  });

  expect(rows[0].job).toEqual({
    reference: '0042',
    installer: 'Team Ost',
    date: '2027-05-18',
    slotStart: '23:00',
    slotEnd: '01:00',
    street: 'Am Markt 3',
    postcode: '01277',
    city: 'Dresden',
    contactName: 'Şahin',
    contactPhone: '',
    priority: 'emergency',
    workDescription: '',
    notes: '',
  });
});

test('skips title, empty and repeated header rows, but counts them', () => {
  const sheet = parseSheet(
    [['Week 20'], [], HEADER, ['Tuesday'], ['', null], HEADER, JOB_ROW],
    OPTIONS,
  );

  expect(sheet).toMatchObject({ rows: [{ row: 7 }], problems: [], titleRows: [4] });
});

test('reports a row that holds only an order number', () => {
  const { problems } = parseSheet([HEADER, ['G-311']], OPTIONS);

  expect(problems).toContainEqual(expect.objectContaining({ row: 2, code: 'required' }));
});

test.each([
  '030 / 23125-010',
  '+49 (0)30 23125010',
  '0049 30 23125010',
  "'+493023125010",
  3023125010,
  493023125010,
])('reads the phone number %s', (phone) => {
  expect(parseRecords(buildSheetRecord({ Phone: phone })).rows[0].job.contactPhone).toBe(
    '+493023125010',
  );
});

test.each([
  ['Street', ' ', 'required'],
  ['Installer', '', 'required'],
  ['Date', '', 'required'],
  ['Date', '31.04.2027', 'invalid_date'],
  ['End', '7:30', 'empty_slot'],
  ['Phone', 'ask the caretaker', 'invalid_phone'],
  ['Phone', '4,93023E+11', 'converted_value'],
  ['Order number', new Date('2027-12-01'), 'converted_value'],
  ['Priority', 'soon', 'invalid_priority'],
  ['Contact', 'M\uFFFDller', 'damaged_text'],
  ['Postcode', '0123456789012', 'too_long'],
])('reports %s "%s" as %s', (column, cell, code) => {
  const sheet = parseRecords(buildSheetRecord({ [column]: cell }));

  expect(sheet).toMatchObject({ rows: [], problems: [{ row: 2, column, code }] });
});

test('does not infer the date order from other rows', () => {
  const sheet = parseRecords(
    buildSheetRecord({ Date: '18/05/2027' }),
    buildSheetRecord({ Date: '04/05/2027' }),
  );

  expect(sheet).toMatchObject({
    ambiguousDate: '04/05/2027',
    problems: [{ row: 3, code: 'ambiguous_date' }],
  });
});

test('reports a row that repeats an earlier one', () => {
  const sheet = parseRecords(buildSheetRecord(), buildSheetRecord());

  expect(sheet).toMatchObject({
    rows: [{ row: 2 }],
    problems: [{ row: 3, code: 'repeated_row', value: '2' }],
  });
});

test('reports a row whose cells were shifted by an unquoted delimiter', () => {
  const { problems } = parseSheet([HEADER, [...JOB_ROW, 'second floor']], OPTIONS);

  expect(problems).toEqual([{ row: 2, code: 'extra_cells' }]);
});

test('names a missing column', () => {
  const { City, ...record } = buildSheetRecord();

  expect(parseRecords(record).problems).toEqual([
    { row: 1, field: 'city', code: 'missing_column' },
  ]);
});

test('names a repeated column', () => {
  const { problems } = parseRecords(buildSheetRecord({ DATE: '2027-05-19' }));

  expect(problems).toEqual([{ row: 1, column: 'DATE', code: 'repeated_column' }]);
});

test('lists the columns that it does not import', () => {
  const { unusedHeadings } = parseRecords(buildSheetRecord({ Price: 420, Customer: 'Sparkasse' }));

  expect(unusedHeadings).toEqual(['Price', 'Customer']);
});

test('refuses more rows than the limit', () => {
  const { problems } = parseSheet([HEADER, ...Array(MAX_IMPORT_ROWS + 1).fill(JOB_ROW)], OPTIONS);

  expect(problems).toEqual([{ code: 'too_many_rows' }]);
});
