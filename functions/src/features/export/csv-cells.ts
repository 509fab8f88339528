import { formatPhoneNumber } from '@glazeday/domain/phone-number';

/** Texts that a spreadsheet would evaluate or convert. */
const CONVERTED_TEXT_PATTERNS = [
  /^[=+\-@\t\r]/, // formula
  /^0\d+$/, // loses its leading zeros
  /^\d{12,}$/, // shown in scientific notation
  /^\d+([.,]|e[+-]?)\d+$/i, // decimal number
  /^(\d{1,2}[-/.]\d{1,2}([-/.]\d{2,4})?|\d{1,2}[-/.](19|[2-9]\d)\d\d|\d{4}([-/.]\d{1,2}){1,2})$/, // date
];

/** Prefixes an apostrophe to user text that a spreadsheet would otherwise not keep as text. */
export function toTextCell(text: string): string {
  return CONVERTED_TEXT_PATTERNS.some((pattern) => pattern.test(text)) ? `'${text}` : text;
}

/** Writes `(+49) 30 23125001`, because a leading plus sign would start a formula. */
export function toPhoneCell(e164Number: string): string {
  return toTextCell(formatPhoneNumber(e164Number).replace(/^(\+\d+) /, '($1) '));
}
