import { expect, test } from 'vitest';
import { createTextSchema, dateSchema, instantSchema } from './fields';

test('text length counts UTF-16 code units, as the Firestore rules do', () => {
  expect(createTextSchema(4).parse('🪟🪟')).toBe('🪟🪟');
  expect(() => createTextSchema(3).parse('🪟🪟')).toThrow('too_long');
});

test('a date that does not exist is refused', () => {
  expect(() => dateSchema.parse('2027-02-29')).toThrow('invalid_date');
});

test('a Firestore Timestamp parses to an ISO 8601 string', () => {
  const timestamp = { toDate: () => new Date('2027-03-02T08:00:00Z') };
  expect(instantSchema.parse(timestamp)).toBe('2027-03-02T08:00:00.000Z');
});
