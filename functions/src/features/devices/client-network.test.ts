import { expect, test } from 'vitest';
import { getClientNetwork } from './client-network';

test('entries before the last one are ignored', () => {
  expect(getClientNetwork('198.51.100.1, 198.51.100.2,203.0.113.7')).toBe('203.0.113.7');
});

test('an IPv4-mapped address counts as its IPv4 address', () => {
  expect(getClientNetwork('::ffff:203.0.113.7')).toBe('203.0.113.7');
});

test("the addresses of one subscriber's IPv6 prefix count as one network", () => {
  expect(getClientNetwork('2001:db8:0:100::1')).toBe(getClientNetwork('2001:db8:0:1ff:a:b:c:d'));
});

test('different IPv6 prefixes count as different networks', () => {
  expect(getClientNetwork('2001:db8:0:100::1')).not.toBe(getClientNetwork('2001:db8:0:200::1'));
});

test.each([undefined, '', 'not-an-address'])('%j counts as the unknown network', (header) => {
  expect(getClientNetwork(header)).toBe('unknown');
});
