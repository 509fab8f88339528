import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/use-formatters';
import type { JobImport, JobImportPreview } from '../../hooks/use-job-import';
import { translateError } from '../../services/errors';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { ImportQuestions } from './ImportQuestions';
import { PreviewTable } from './PreviewTable';
import { FileProblems, RowProblems } from './Problems';

interface ImportPreviewProps {
  jobImport: JobImport;
  preview: JobImportPreview;
}

function Totals({ jobImport, preview }: ImportPreviewProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { jobs, newJobCount, duplicateCheck } = jobImport;
  const isAnswered = !preview.hasOpenQuestions;
  const isChecked = isAnswered && (jobs.length === 0 || duplicateCheck.isSuccess);
  const totals = [
    { id: 'read', count: preview.sheet.rowCount },
    { id: 'new', count: isChecked ? newJobCount : null },
    { id: 'existing', count: isChecked ? jobs.length - newJobCount : null },
    { id: 'skipped', count: isAnswered ? preview.sheet.rowCount - jobs.length : null },
  ] as const;

  return (
    <dl aria-live="polite" className="grid grid-cols-2 gap-3 sm:grid-cols-4">
      {totals.map(({ id, count }) => (
        <div key={id} className="rounded-lg bg-ground/70 px-4 py-2.5">
          <dt className="text-ink-muted">{t(`jobImport.totals.${id}`)}</dt>
          <dd className="text-xl font-semibold tabular-nums">
            {count === null ? '–' : formatNumber(count)}
          </dd>
        </div>
      ))}
    </dl>
  );
}

export function ImportPreview({ jobImport, preview }: ImportPreviewProps) {
  const { t } = useTranslation();
  const { duplicateCheck } = jobImport;
  const { sheet, rows } = preview;
  if (sheet.rowCount === 0) return <FileProblems problems={sheet.problems} />;

  // The date question stands for all ambiguous dates.
  const problems = sheet.problems.filter(({ code }) => code !== 'ambiguous_date');
  const retryButton = (
    <Button variant="secondary" size="sm" onClick={() => void duplicateCheck.refetch()}>
      {t('common.actions.retry')}
    </Button>
  );

  return (
    <>
      <Totals jobImport={jobImport} preview={preview} />
      <ImportQuestions jobImport={jobImport} preview={preview} />
      {duplicateCheck.error && (
        <Notice tone="danger" title={t('jobImport.checkFailed')} action={retryButton}>
          {translateError(duplicateCheck.error)}
        </Notice>
      )}
      {duplicateCheck.isSuccess && jobImport.newJobCount < rows.length && (
        <Notice>
          {t('jobImport.existingHint', { count: rows.length - jobImport.newJobCount })}
        </Notice>
      )}
      {problems.length > 0 && <RowProblems problems={problems} />}
      {sheet.unusedHeadings.length > 0 && (
        <p className="line-clamp-2 text-ink-muted">
          {t('jobImport.unusedColumns', { list: sheet.unusedHeadings.join(', ') })}
        </p>
      )}
      {sheet.titleRows.length > 0 && (
        <p className="line-clamp-2 text-ink-muted">
          {t('jobImport.titleRows', { list: sheet.titleRows.join(', ') })}
        </p>
      )}
      {rows.length > 0 && (
        <PreviewTable rows={rows} existingIndexes={duplicateCheck.data?.existingIndexes} />
      )}
    </>
  );
}
