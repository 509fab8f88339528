import type { Job } from '@glazeday/domain/job';
import { ChevronLeft, ChevronRight, ClipboardList, SearchX } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useJobFilters } from '../../hooks/use-job-filters';
import { useJobList } from '../../hooks/use-job-list';
import { Button } from '../ui/Button';
import { DataTable } from '../ui/DataTable';
import { EmptyState } from '../ui/States';
import { useJobColumns } from './use-job-columns';

export function JobTable({ onEdit }: { onEdit: (job: Job) => void }) {
  const { t } = useTranslation();
  const { filters, isFiltered, showPageAfter, showPreviousPage } = useJobFilters();
  const { jobs, hasMore, error, refetch } = useJobList(filters);
  const columns = useJobColumns(onEdit);
  const lastJob = jobs?.at(-1);
  const emptyKind = isFiltered || filters.after ? 'noMatch' : 'noJobs';

  const pagination = (
    <nav aria-label={t('jobList.pages.label')} className="flex justify-end gap-2">
      <Button
        variant="secondary"
        size="sm"
        icon={ChevronLeft}
        disabled={!filters.after}
        onClick={showPreviousPage}
      >
        {t('jobList.pages.previous')}
      </Button>
      <Button
        variant="secondary"
        size="sm"
        disabled={jobs && !hasMore}
        onClick={() => lastJob && showPageAfter(lastJob)}
      >
        {t('jobList.pages.next')}
        <ChevronRight />
      </Button>
    </nav>
  );

  return (
    <DataTable
      label={t('jobList.title')}
      columns={columns}
      rows={jobs}
      getRowId={(job) => job.id}
      error={error}
      onRetry={refetch}
      empty={
        <EmptyState
          icon={emptyKind === 'noMatch' ? SearchX : ClipboardList}
          title={t(`jobList.${emptyKind}.title`)}
          description={t(`jobList.${emptyKind}.description`)}
        />
      }
      footer={(hasMore || filters.after) && pagination}
    />
  );
}
