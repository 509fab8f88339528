import { expect, test } from 'vitest';
import { createRedactor } from './redaction';

const PERSON = {
  displayName: 'Jonas Keller',
  email: 'jonas@glaserei.example',
  mobile: '+491715550123',
};

test.each([
  ['Ask JONAS  keller first', 'Ask […] first'],
  ['Mail Jonas@glaserei.example.', 'Mail […].'],
  ['Call 0171 555 01 23 or +49 171 5550123', 'Call […] or […]'],
])('redacts "%s"', (text, expectedText) => {
  expect(createRedactor(PERSON, 'DE')(text)).toBe(expectedText);
});

test.each(['Fenster im Keller', 'Jonas Kellermann signs', 'Call 0171 555 01 24'])(
  'keeps "%s"',
  (text) => {
    expect(createRedactor(PERSON, 'DE')(text)).toBe(text);
  },
);

test('matches regular expression characters in a name literally', () => {
  const redact = createRedactor({ displayName: 'J. (Van 2', email: null, mobile: null }, 'DE');

  expect(redact('J. (Van 2 and Jo (Van 2')).toBe('[…] and Jo (Van 2');
});

test('keeps an ordinary word that equals a one-word name', () => {
  const redact = createRedactor({ displayName: 'Keller', email: null, mobile: null }, 'DE');

  expect(redact('Fenster im Keller')).toBe('Fenster im Keller');
});
