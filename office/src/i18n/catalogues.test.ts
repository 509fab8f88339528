import { expect, test } from 'vitest';
import * as de from './de';
import * as en from './en';

function listTexts(catalogue, prefix = '') {
  return Object.entries(catalogue).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listTexts(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(catalogue) {
  return Object.fromEntries(
    listTexts(catalogue).map(([key, text]) => [key, new Set(text.match(/{{.+?}}/g))]),
  );
}

test('German and English have the same keys with the same placeholders', () => {
  expect(getPlaceholdersByKey(de)).toEqual(getPlaceholdersByKey(en));
});

test('no text is empty', () => {
  expect(listTexts({ en, de }).filter(([, text]) => text.trim() === '')).toEqual([]);
});
