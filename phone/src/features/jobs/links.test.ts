import { expect, test } from 'vitest';
import { getCallUrl, getMapsUrl } from './links';

const location = {
  street: 'Hof & Söhne #3?',
  postcode: '01067',
  city: 'Dresden',
  lat: null,
  lng: null,
};

test.each(['ios', 'android'])('an address stays one query value on %s', (platform) => {
  const url = new URL(getMapsUrl(location, platform));
  expect([...url.searchParams]).toEqual([['q', 'Hof & Söhne #3?, 01067 Dresden']]);
});

test('coordinates take precedence over the address', () => {
  expect(getMapsUrl({ ...location, lat: 51.05, lng: 0 }, 'android')).toBe('geo:0,0?q=51.05,0');
});

test('a phone number cannot carry dialler commands', () => {
  expect(getCallUrl('*+49 (30) 2312-5001;,#')).toBe('tel:+493023125001');
});
