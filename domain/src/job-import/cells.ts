/** A CSV file yields only strings. An .xlsx date or time holds its wall-clock value as UTC. */
export type Cell = string | number | boolean | Date | null;

/** Removes the `'0123` and `="0123"` notations, which force a spreadsheet to keep text as typed. */
function unwrapForcedText(text: string): string {
  return text.replace(/^'(?=[\d=+@-])/, '').replace(/^="([^"]*)"$/, '$1');
}

export function getCellText(cell: Cell | undefined): string {
  if (cell instanceof Date) return cell.toISOString().slice(0, 10);
  const text = String(cell ?? '')
    .normalize()
    .replace(/[\u200B\u200E\u200F\u202A-\u202E\uFEFF]/g, '')
    .replace(/[\u00A0\u2009\u202F]/g, ' ')
    .trim();
  return unwrapForcedText(text);
}

/** Reduces a word to letters and digits, so that "Priorität" equals "PRIORITAET *". */
export function toKeyword(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replaceAll('ß', 'ss')
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(/([aou])e/g, '$1');
}

/** Maps the keyword of each comma-separated synonym to its key in `synonymsByValue`. */
export function createKeywordMap<Value extends string>(synonymsByValue: Record<Value, string>) {
  const values = Object.keys(synonymsByValue) as Value[];
  return new Map(
    values.flatMap((value) =>
      synonymsByValue[value].split(',').map((word) => [toKeyword(word), value] as const),
    ),
  );
}

/** Ignores case and repeated white space, but no difference in spelling. */
export function toComparableText(text: string): string {
  return text.normalize().toLowerCase().replace(/\s+/g, ' ').trim();
}
