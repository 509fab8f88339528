import type { ImportField } from './columns';

type FileProblemCode =
  | 'file_too_large'
  | 'too_many_rows'
  | 'unsupported_file_type'
  | 'unreadable_text'
  | 'unreadable_workbook'
  | 'no_header'
  | 'no_rows';

export type CellProblemCode =
  | 'required'
  | 'too_long'
  | 'invalid_date'
  | 'ambiguous_date'
  | 'invalid_time'
  | 'invalid_slot'
  | 'empty_slot'
  | 'invalid_phone'
  | 'invalid_priority'
  | 'short_postcode'
  | 'converted_value'
  | 'damaged_text';

export type ProblemCode =
  | FileProblemCode
  | CellProblemCode
  | 'missing_column'
  | 'repeated_column'
  | 'unbalanced_quotes'
  | 'extra_cells'
  | 'repeated_row';

export interface ImportProblem {
  code: ProblemCode;
  /** The row number that a spreadsheet shows, which is not the line number of a CSV file. */
  row?: number;
  /** The heading as written in the file. */
  column?: string;
  field?: ImportField;
  /** The cell's text or, for `repeated_row`, the number of the first row. */
  value?: string;
}

/** Thrown if the file cannot be split into cells. */
export class ImportFileError extends Error {
  constructor(readonly problem: ImportProblem) {
    super(`The import file cannot be read: ${problem.code}`);
  }
}
