import { expect, test } from 'vitest';
import { selectLocale } from './locale';

test('selects the first preferred locale that has a catalogue', () => {
  expect(selectLocale(['pl-PL', 'de-AT', 'en-US'])).toBe('de-AT');
});

test('falls back to English', () => {
  expect(selectLocale(['tr-TR'])).toBe('en-GB');
});
