import { expect, test } from 'vitest';
import { toPhoneCell, toTextCell } from './csv-cells';

test.each([
  '=SUM(A1)',
  '+1',
  '-1',
  '@A1',
  '0042',
  '202703020001',
  '12E3',
  '1.10',
  '3/12',
  '2027-03',
])('prefixes %s, which a spreadsheet would evaluate or convert', (text) => {
  expect(toTextCell(text)).toBe(`'${text}`);
});

test.each(['A-1041', '1041', '2027-0412', '<script>', '../x', 'Şahin Иванов', ''])(
  'leaves "%s" unchanged',
  (text) => {
    expect(toTextCell(text)).toBe(text);
  },
);

test('writes a phone number that is neither a formula nor a number', () => {
  expect(toPhoneCell('+493023125001')).toBe('(+49) 30 23125001');
});
