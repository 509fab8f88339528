import { expect, test } from 'vitest';
import { normalizePhoneNumber } from './phone-number';

test.each([
  '030 23125-001',
  '(030) 231 25 001',
  '030/23125001',
  '+49 (0)30 23125001',
  '0049 30 23125001',
])('normalises %s', (typedNumber) => {
  expect(normalizePhoneNumber(typedNumber, 'DE')).toBe('+493023125001');
});

test('returns null for text without a phone number', () => {
  expect(normalizePhoneNumber('ask the caretaker', 'DE')).toBeNull();
});
