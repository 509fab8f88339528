import type { Job } from '@glazeday/domain/job';
import { Download } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useExport } from '../../hooks/use-export';
import { Button } from '../ui/Button';
import { ExportDialog } from './ExportDialog';

export function ExportJobButton({ job }: { job: Job }) {
  const { t } = useTranslation();
  const controller = useExport();
  const name = `${job.reference} ${job.contactName}`;
  return (
    <>
      <Button
        variant="secondary"
        icon={Download}
        onClick={() => controller.mutation.mutate({ jobs: [job], name })}
      >
        {t('invoicing.exportJob')}
      </Button>
      <ExportDialog controller={controller} />
    </>
  );
}
