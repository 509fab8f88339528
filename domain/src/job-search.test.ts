import { expect, test } from 'vitest';
import { createSearchTokens, toSearchToken } from './job-search';

function isMatch(fields, searchText) {
  const job = { reference: '', contactName: '', street: '', ...fields };
  return createSearchTokens(job).includes(toSearchToken(searchText));
}

test.each([
  [{ reference: 'A-1041' }, 'a1041'],
  [{ reference: 'A1041' }, '1041'],
  [{ reference: '2027/00042' }, '42'],
  [{ reference: '2027/00042' }, '00042'],
  [{ contactName: 'Petra Vogel' }, 'VOG'],
  [{ contactName: 'Petra Vogel' }, ' petra  vo'],
  [{ contactName: 'Jörg Müller' }, 'muller'],
  [{ contactName: 'Jörg Müller' }, 'Joerg Mueller'],
  [{ contactName: 'Mueller' }, 'Müller'],
  [{ contactName: "Sean O'Brien" }, 'obrien'],
  [{ contactName: 'Łukasz Żółć' }, 'lukasz zolc'],
  [{ contactName: 'İpek Yıldız' }, 'ipek YILDIZ'],
  [{ contactName: 'Сергей Фёдоров' }, 'федоров'],
  [{ street: 'Hauptstraße 12' }, 'Hauptstr. 12'],
  [{ street: 'Hauptstr. 12' }, 'hauptstrasse'],
  [{ street: 'Hauptstraße 12' }, 'hauptstra'],
  [{ street: 'Bürgermeister-Ludwig-Reichert-Straße 7' }, 'Bürgermeister Ludwig Reichert Str 7'],
])('finds %o by "%s"', (fields, searchText) => {
  expect(isMatch(fields, searchText)).toBe(true);
});

test.each([
  [{ reference: 'A-1041' }, 'A-1042'],
  [{ contactName: 'Petra Vogel' }, 'Petra Weber'],
  [{ street: 'Hauptstraße 12' }, 'Hauptstraße 2'],
  [{ street: 'Hauptstraße 12' }, '?!'],
])('does not find %o by "%s"', (fields, searchText) => {
  expect(isMatch(fields, searchText)).toBe(false);
});
