import { NIL as UNRESOLVED_INSTALLER_ID } from 'uuid';
import { createJobFieldsSchema, type JobFields } from '../commands/jobs';
import { getCellText, type Cell } from './cells';
import { hasSlotColumn, type Header, type ImportField } from './columns';
import type { DateOrder } from './parse-date';
import {
  parseDateField,
  parsePhoneField,
  parsePostcodeField,
  parsePriorityField,
  parseSingleLineField,
  parseSlotFields,
  parseTextField,
  parseTimeField,
  type FieldResult,
} from './parse-fields';
import type { CellProblemCode, ImportProblem } from './problems';

/** `installer` is the name as written; the console resolves it to an id. */
export type SheetJob = Omit<JobFields, 'installerId'> & { installer: string };

export interface ParseOptions {
  country: string;
  /** The dispatcher's answer for dates such as 02/03/2027. */
  dateOrder?: DateOrder;
}

type RowResult = { job: SheetJob } | { problems: ImportProblem[] };
type GetCell = (field: ImportField) => Cell;

const SCHEMA_PROBLEM_CODES = ['too_long', 'invalid_phone', 'empty_slot'] as const;

function parseFields(getCell: GetCell, header: Header, options: ParseOptions) {
  const [slotStart, slotEnd] = hasSlotColumn(header)
    ? parseSlotFields(getCell('slot'))
    : [parseTimeField(getCell('slotStart')), parseTimeField(getCell('slotEnd'))];
  return {
    reference: parseSingleLineField(getCell('reference')),
    installer: parseSingleLineField(getCell('installer')) || { problem: 'required' },
    date: parseDateField(getCell('date'), options.dateOrder),
    slotStart,
    slotEnd,
    street: parseSingleLineField(getCell('street')) || { problem: 'required' },
    houseNumber: parseSingleLineField(getCell('houseNumber')),
    postcode: parsePostcodeField(getCell('postcode'), options.country),
    city: parseSingleLineField(getCell('city')),
    contactName: parseSingleLineField(getCell('contactName')),
    contactPhone: parsePhoneField(getCell('contactPhone')),
    priority: parsePriorityField(getCell('priority')),
    workDescription: parseTextField(getCell('workDescription')),
    notes: parseTextField(getCell('notes')),
  } satisfies Partial<Record<ImportField, FieldResult>>;
}

/** Returns a function that validates a row with the same schema as the job form. */
export function createRowParser(header: Header, options: ParseOptions) {
  const schema = createJobFieldsSchema(options.country);
  const getColumnIndex = (field: ImportField) => {
    const isSlotPart = hasSlotColumn(header) && (field === 'slotStart' || field === 'slotEnd');
    return header.columnIndexes.get(isSlotPart ? 'slot' : field) ?? -1;
  };

  return (cells: Cell[], row: number): RowResult => {
    if (cells.slice(header.headings.length).some((cell) => getCellText(cell) !== '')) {
      return { problems: [{ code: 'extra_cells', row }] };
    }
    const getCell: GetCell = (field) => cells[getColumnIndex(field)] ?? null;
    const problemsByColumn = new Map<number, ImportProblem>();
    const addProblem = (field: ImportField, code: CellProblemCode) => {
      const columnIndex = getColumnIndex(field);
      if (problemsByColumn.has(columnIndex)) return;
      const value = getCellText(getCell(field));
      const column = header.headings[columnIndex];
      problemsByColumn.set(columnIndex, { row, column, value, code: value ? code : 'required' });
    };

    const values: Partial<Record<ImportField, string>> = {};
    for (const [field, result] of Object.entries(parseFields(getCell, header, options)) as [
      ImportField,
      FieldResult,
    ][]) {
      if (typeof result === 'string') values[field] = result;
      else addProblem(field, result.problem);
    }

    const { data, error } = schema.safeParse({
      ...values,
      street: `${values.street ?? ''} ${values.houseNumber ?? ''}`,
      installerId: UNRESOLVED_INSTALLER_ID,
    });
    for (const { path, message } of error?.issues ?? []) {
      const code = SCHEMA_PROBLEM_CODES.find((candidate) => candidate === message) ?? 'required';
      addProblem(path[0] as ImportField, code);
    }
    if (!data || problemsByColumn.size > 0) return { problems: [...problemsByColumn.values()] };

    const { reference, installerId, ...fields } = data;
    return { job: { reference, installer: values.installer ?? '', ...fields } };
  };
}
