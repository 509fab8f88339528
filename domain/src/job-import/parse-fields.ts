import { createKeywordMap, getCellText, toKeyword, type Cell } from './cells';
import { isAmbiguousDate, parseDateReadings, type DateOrder } from './parse-date';
import { parseTime, splitSlot } from './parse-time';
import type { CellProblemCode } from './problems';

export type FieldResult = string | { problem: CellProblemCode };

const FIVE_DIGIT_POSTCODE_COUNTRIES = ['DE', 'ES', 'FI', 'FR', 'IT', 'TR', 'US'];
const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?e\+\d+$/i;
/** A replacement character, or a control character other than white space. */
const UNREADABLE_CHARACTER = /\uFFFD|[^\P{Cc}\s]/u;
const EMPTY_PLACEHOLDER = /^([-–—?]+|n\/?a|k\. ?a\.|none|null|keine?)$/i;

const PRIORITY_BY_KEYWORD = createKeywordMap({
  normal: 'Normal, Standard, Regular, Regulär',
  urgent: 'Urgent, Dringend, Eilig, High, Hoch',
  emergency: 'Emergency, Emergency service, Notdienst, Notfall',
});

/** Rejects text that a spreadsheet's type conversion or a wrong encoding has corrupted. */
export function parseTextField(cell: Cell): FieldResult {
  const text = getCellText(cell);
  if (cell instanceof Date || SCIENTIFIC_NOTATION.test(text)) return { problem: 'converted_value' };
  return UNREADABLE_CHARACTER.test(text) ? { problem: 'damaged_text' } : text;
}

export function parseSingleLineField(cell: Cell): FieldResult {
  const result = parseTextField(cell);
  return typeof result === 'string' ? result.replace(/\s+/g, ' ') : result;
}

export function parsePhoneField(cell: Cell): FieldResult {
  return EMPTY_PLACEHOLDER.test(getCellText(cell)) ? '' : parseTextField(cell);
}

export function parsePriorityField(cell: Cell): FieldResult {
  const text = getCellText(cell);
  if (text === '' || EMPTY_PLACEHOLDER.test(text)) return 'normal';
  return PRIORITY_BY_KEYWORD.get(toKeyword(text)) ?? { problem: 'invalid_priority' };
}

/** A number cell cannot store a leading zero. Four digits as text may be a foreign postcode. */
export function parsePostcodeField(cell: Cell, country: string): FieldResult {
  const text = getCellText(cell);
  const isShort = FIVE_DIGIT_POSTCODE_COUNTRIES.includes(country) && /^\d{4}$/.test(text);
  if (!isShort) return parseSingleLineField(cell);
  return typeof cell === 'number' ? `0${text}` : { problem: 'short_postcode' };
}

export function parseDateField(cell: Cell, dateOrder?: DateOrder): FieldResult {
  if (!dateOrder && isAmbiguousDate(cell)) return { problem: 'ambiguous_date' };
  const readings = parseDateReadings(cell);
  const date = dateOrder ? readings[dateOrder] : (readings.day_first ?? readings.month_first);
  return date ?? { problem: 'invalid_date' };
}

export function parseTimeField(cell: Cell): FieldResult {
  return parseTime(cell) ?? { problem: 'invalid_time' };
}

export function parseSlotFields(cell: Cell): [start: FieldResult, end: FieldResult] {
  const [start, end] = splitSlot(getCellText(cell))?.map(parseTime) ?? [];
  return start && end ? [start, end] : [{ problem: 'invalid_slot' }, { problem: 'invalid_slot' }];
}
