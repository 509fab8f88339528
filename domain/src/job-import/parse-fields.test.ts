import { describe, expect, test } from 'vitest';
import {
  parseDateField,
  parsePostcodeField,
  parseSlotFields,
  parseTimeField,
} from './parse-fields';

describe('parseDateField', () => {
  test.each([
    '2027-05-04',
    '2027/5/4',
    '20270504',
    '2027-05-04T00:00:00Z',
    '04.05.2027',
    '4.5.27',
    '4. 5. 2027',
    '04.05.2027 00:00',
    'Di., 04.05.2027',
    'Dienstag, 4. Mai 2027',
    '4th May 2027',
    '04-May-27',
    'May 4, 2027',
    46511,
    new Date('2027-05-04T00:00:00Z'),
  ])('reads %s', (cell) => {
    expect(parseDateField(cell)).toBe('2027-05-04');
  });

  test.each(['18/05/2027', '5/18/2027'])('reads %s, which has only one reading', (text) => {
    expect(parseDateField(text)).toBe('2027-05-18');
  });

  test.each(['04/05/2027', '4-5-27'])('does not guess the order of %s', (text) => {
    expect(parseDateField(text)).toEqual({ problem: 'ambiguous_date' });
  });

  test.each([
    ['day_first', '2027-05-04'],
    ['month_first', '2027-04-05'],
  ])('applies the answer %s', (dateOrder, expected) => {
    expect(parseDateField('04/05/2027', dateOrder)).toBe(expected);
  });

  test('refuses a date that contradicts the answer', () => {
    expect(parseDateField('5/18/2027', 'day_first')).toEqual({ problem: 'invalid_date' });
  });

  test.each(['29.02.2027', '04.05.', '27/05/04', '04.05.0227', 'tomorrow', 12])(
    'refuses %s',
    (cell) => {
      expect(parseDateField(cell)).toEqual({ problem: 'invalid_date' });
    },
  );
});

describe('parseTimeField', () => {
  test.each([
    ['7:30', '07:30'],
    ['07:30:00', '07:30'],
    ['7.30 Uhr', '07:30'],
    ['7h30', '07:30'],
    ['730', '07:30'],
    ['1430', '14:30'],
    ['14', '14:00'],
    [14, '14:00'],
    ['2:30 PM', '14:30'],
    ['12am', '00:00'],
    ['12 p.m.', '12:00'],
    ['24:00', '00:00'],
    [0.3125, '07:30'],
    [new Date('1899-12-30T07:59:59.999Z'), '08:00'],
  ])('reads %s as %s', (cell, expected) => {
    expect(parseTimeField(cell)).toBe(expected);
  });

  test.each(['24:30', '7:60', '7.5', '13 pm', 'morning', 8.25, new Date('2027-10-08T00:00:00Z')])(
    'refuses %s',
    (cell) => {
      expect(parseTimeField(cell)).toEqual({ problem: 'invalid_time' });
    },
  );
});

describe('parseSlotFields', () => {
  test.each(['13:00–15:00', '13-15 Uhr', '13 bis 15', '1pm to 3pm'])('reads %s', (text) => {
    expect(parseSlotFields(text)).toEqual(['13:00', '15:00']);
  });

  test('refuses a slot in which only one time has am or pm', () => {
    expect(parseSlotFields('1-3pm')).toContainEqual({ problem: 'invalid_slot' });
  });
});

describe('parsePostcodeField', () => {
  test('restores the leading zero of a number cell', () => {
    expect(parsePostcodeField(1277, 'DE')).toBe('01277');
  });

  test('reports four digits written as text', () => {
    expect(parsePostcodeField('1277', 'DE')).toEqual({ problem: 'short_postcode' });
  });

  test('keeps four digits in a country that uses four', () => {
    expect(parsePostcodeField(5020, 'AT')).toBe('5020');
  });
});
