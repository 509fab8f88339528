import { VALIDATION_CODES } from '@glazeday/domain/fields';
import { expect, test } from 'vitest';
import { de } from './de';
import { en } from './en';

function listEntries(catalog, prefix = '') {
  return Object.entries(catalog).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

function listKeys(catalog) {
  return listEntries(catalog)
    .map(([key]) => key)
    .sort();
}

function listPlaceholders(catalog) {
  return listEntries(catalog)
    .flatMap(([key, text]) => (text.match(/{{.+?}}/g) ?? []).map((name) => `${key} ${name}`))
    .sort();
}

test('German and English have the same keys', () => {
  expect(listKeys(de)).toEqual(listKeys(en));
});

test('each German text has the placeholders of its English text', () => {
  expect(listPlaceholders(de)).toEqual(listPlaceholders(en));
});

test('every validation code has a message', () => {
  expect(listKeys(en.common.validation)).toEqual([...VALIDATION_CODES].sort());
});
