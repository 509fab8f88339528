import { Progress } from '@base-ui/react/progress';
import { FileArchive } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useBeforeUnload } from 'react-router';
import type { ExportController } from '../../hooks/use-export';
import { translateError } from '../../services/errors';
import type { ExportProgress } from '../../services/export/run-export';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Notice } from '../ui/Notice';
import { MissingFilesNotice } from './MissingFilesNotice';

function ExportProgressBar({ progress }: { progress: ExportProgress | null }) {
  const { t } = useTranslation();
  useBeforeUnload((event) => event.preventDefault());
  return (
    <Progress.Root
      value={progress?.archivedJobCount ?? 0}
      max={progress?.jobCount}
      className="space-y-2"
    >
      <Progress.Label className="block font-medium tabular-nums">
        {progress
          ? t('invoicing.dialog.progress', {
              doneCount: progress.archivedJobCount,
              count: progress.jobCount,
            })
          : t('invoicing.dialog.preparing')}
      </Progress.Label>
      <Progress.Track className="h-2 overflow-hidden rounded-full bg-line motion-safe:animate-pulse">
        <Progress.Indicator className="min-w-2 rounded-full bg-action transition-[width]" />
      </Progress.Track>
      <p className="text-ink-muted">{t('invoicing.dialog.keepOpen')}</p>
    </Progress.Root>
  );
}

export function ExportDialog({ controller }: { controller: ExportController }) {
  const { t } = useTranslation();
  const { mutation, progress, close } = controller;
  const { data: result, error } = mutation;
  if (mutation.isIdle) return null;

  const footer = (
    <>
      <Button variant={result ? 'primary' : 'secondary'} onClick={close}>
        {t(result ? 'invoicing.dialog.done' : 'common.actions.cancel')}
      </Button>
      {error && (
        <Button onClick={() => mutation.mutate(mutation.variables)}>
          {t('common.actions.retry')}
        </Button>
      )}
    </>
  );

  return (
    <Dialog title={t(`invoicing.dialog.title.${mutation.status}`)} footer={footer} onClose={close}>
      {mutation.isPending && <ExportProgressBar progress={progress} />}
      {error && (
        <Notice
          tone="danger"
          title={
            error instanceof DOMException
              ? t('invoicing.dialog.storageFailed')
              : translateError(error)
          }
        >
          {t('invoicing.dialog.failedHint')}
        </Notice>
      )}
      {result?.incompleteJobs.length === 0 && (
        <Notice
          tone="done"
          title={t('invoicing.dialog.exported', { count: progress?.jobCount ?? 0 })}
        >
          {t('invoicing.dialog.verified')}
        </Notice>
      )}
      {result && result.incompleteJobs.length > 0 && (
        <MissingFilesNotice jobs={result.incompleteJobs} />
      )}
      {result && result.pendingJobCount > 0 && (
        <Notice tone="time">
          {t('invoicing.dialog.pending', { count: result.pendingJobCount })}
        </Notice>
      )}
      {result && (
        <div className="flex items-center gap-3 rounded-lg border px-4 py-3">
          <FileArchive className="size-5 shrink-0 text-action" />
          <div className="min-w-0">
            <p className="font-medium">{result.fileName}</p>
            <p className="text-xs text-ink-muted">{t('invoicing.dialog.downloaded')}</p>
          </div>
        </div>
      )}
    </Dialog>
  );
}
