import { expect, test } from 'vitest';
import { typedCodeSchema } from './activation-code';

test.each(['AC34-HK79', 'ac34 hk79', ' Ac34–hK79\n'])('reads %j as AC34HK79', (typedCode) => {
  expect(typedCodeSchema.parse(typedCode)).toBe('AC34HK79');
});

test('refuses a code with a missing character', () => {
  expect(() => typedCodeSchema.parse('AC34-HK7')).toThrow('invalid_code');
});
