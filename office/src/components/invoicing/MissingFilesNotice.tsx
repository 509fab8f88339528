import { useTranslation } from 'react-i18next';
import { useMarkExported } from '../../hooks/use-export';
import type { ArchivedJob } from '../../services/export/create-archive';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** The button keeps a job whose file is lost for good from staying in the list forever. */
export function MissingFilesNotice({ jobs }: { jobs: ArchivedJob[] }) {
  const { t } = useTranslation();
  const markExported = useMarkExported();
  const missingPaths = jobs.flatMap((job) => job.missingPaths);

  return (
    <Notice tone="danger" title={t('invoicing.missing.title', { count: missingPaths.length })}>
      <ul className="mb-2 list-disc pl-4 wrap-anywhere">
        {missingPaths.map((path) => (
          <li key={path}>{path}</li>
        ))}
      </ul>
      <p>
        {t(`invoicing.missing.${markExported.isSuccess ? 'marked' : 'notMarked'}`, {
          count: jobs.length,
        })}
      </p>
      {!markExported.isSuccess && (
        <Button
          variant="secondary"
          size="sm"
          className="mt-3"
          isPending={markExported.isPending}
          onClick={() => markExported.mutate(jobs)}
        >
          {t('invoicing.missing.markAnyway')}
        </Button>
      )}
    </Notice>
  );
}
