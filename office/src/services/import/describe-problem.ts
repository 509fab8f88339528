import { MAX_IMPORT_MEGABYTES, MAX_IMPORT_ROWS } from '@glazeday/domain/commands/import';
import type { ImportProblem } from '@glazeday/domain/job-import/problems';
import { t } from 'i18next';

const MAX_QUOTED_LENGTH = 40;

export function describeProblem({ code, row, column, field, value = '' }: ImportProblem) {
  return {
    row: row ?? null,
    column: field ? t(`jobImport.fields.${field}`) : (column ?? null),
    message: t(`jobImport.problems.${code}`, {
      value: value.length > MAX_QUOTED_LENGTH ? `${value.slice(0, MAX_QUOTED_LENGTH)}…` : value,
      maxRows: MAX_IMPORT_ROWS,
      maxMegabytes: MAX_IMPORT_MEGABYTES,
    }),
  };
}
