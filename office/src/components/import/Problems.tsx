import type { ImportProblem } from '@glazeday/domain/job-import/problems';
import { useTranslation } from 'react-i18next';
import { describeProblem } from '../../services/import/describe-problem';
import type { Column } from '../ui/DataTable';
import { IncrementalTable } from '../ui/IncrementalTable';
import { Notice } from '../ui/Notice';

const INITIAL_ROW_COUNT = 10;

/** Problems that prevent reading any row. */
export function FileProblems({ problems }: { problems: ImportProblem[] }) {
  const { t } = useTranslation();
  return (
    <Notice tone="danger" title={t('jobImport.fileRefused')}>
      {problems.map(describeProblem).map(({ row, column, message }, index) => (
        <p key={index}>
          {row !== null && (
            <span className="font-medium">
              {[`${t('jobImport.columns.row')} ${row}`, column].filter(Boolean).join(', ')}:{' '}
            </span>
          )}
          {message}
        </p>
      ))}
    </Notice>
  );
}

export function RowProblems({ problems }: { problems: ImportProblem[] }) {
  const { t } = useTranslation();
  const columns: Column<ImportProblem>[] = [
    {
      id: 'row',
      header: t('jobImport.columns.row'),
      className: 'w-16 tabular-nums',
      renderCell: ({ row }) => row,
    },
    {
      id: 'column',
      header: t('jobImport.columns.column'),
      className: 'w-40 font-medium',
      renderCell: ({ column }) => column,
    },
    {
      id: 'cause',
      header: t('jobImport.columns.cause'),
      className: 'min-w-60',
      renderCell: (problem) => describeProblem(problem).message,
    },
  ];
  const title = t('jobImport.problemCount', { count: problems.length });
  return (
    <section>
      <h3 className="font-semibold text-danger">{title}</h3>
      <p className="mb-2 text-ink-muted">{t('jobImport.problemsHint')}</p>
      <IncrementalTable
        isCompact
        label={title}
        columns={columns}
        rows={problems}
        getRowId={(_, index) => index}
        initialRowCount={INITIAL_ROW_COUNT}
      />
    </section>
  );
}
