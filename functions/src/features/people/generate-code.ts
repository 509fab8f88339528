import { randomInt } from 'node:crypto';
import { ACTIVATION_CODE_ALPHABET, ACTIVATION_CODE_LENGTH } from '@glazeday/domain/activation-code';

export function generateActivationCode(): string {
  return Array.from({ length: ACTIVATION_CODE_LENGTH }, () =>
    ACTIVATION_CODE_ALPHABET.charAt(randomInt(ACTIVATION_CODE_ALPHABET.length)),
  ).join('');
}
