import { formatSlot } from '@glazeday/domain/calendar';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useFormatters } from '../../hooks/use-formatters';
import type { JobPage } from '../../hooks/use-job-list';
import { StatusPill } from '../ui/Pills';
import { ErrorState, Skeleton } from '../ui/States';

interface OpenJobListProps {
  installerId: string;
  openJobs: JobPage;
}

export function OpenJobList({ installerId, openJobs }: OpenJobListProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { jobs, hasMore, error, refetch } = openJobs;
  if (error) return <ErrorState onRetry={refetch} />;

  return (
    <section className="space-y-1">
      <h3 className="caps-label">{t('installers.openJobs.title')}</h3>
      {!jobs && <Skeleton className="h-5 w-full" />}
      {jobs?.length === 0 && <p>{t('installers.openJobs.none')}</p>}
      <ul className="divide-y empty:hidden">
        {jobs?.map((job) => (
          <li key={job.id} className="flex items-center justify-between gap-3 py-2">
            <div className="min-w-0">
              <p className="truncate">
                <Link to={`/jobs/${job.id}`} className="text-link">
                  {job.reference}
                </Link>{' '}
                · {job.street}
              </p>
              <p className="text-xs text-ink-muted">
                {formatDate(job.date)}, {formatSlot(job)}
              </p>
            </div>
            <StatusPill status={job.status} />
          </li>
        ))}
      </ul>
      {hasMore && (
        <Link to={`/jobs?installer=${installerId}`} className="text-link">
          {t('installers.openJobs.more')}
        </Link>
      )}
    </section>
  );
}
