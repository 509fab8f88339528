import type { Job } from '@glazeday/domain/job';
import { jobStatusSchema } from '@glazeday/domain/statuses';
import { useTranslation } from 'react-i18next';
import { Pill } from '../ui/Pills';
import { STATUS_TONES } from '../ui/tones';

/** Counts the jobs in each status, and so is also the legend of the board's colours. */
export function DaySummary({ jobs }: { jobs: readonly Job[] }) {
  const { t } = useTranslation();
  if (jobs.length === 0) return <p className="text-ink-muted">{t('board.noJobs')}</p>;

  const statusCounts = jobStatusSchema.options
    .map((status) => ({ status, count: jobs.filter((job) => job.status === status).length }))
    .filter(({ count }) => count > 0);

  return (
    <div className="flex flex-wrap gap-1.5 py-1">
      {statusCounts.map(({ status, count }) => (
        <Pill key={status} tone={STATUS_TONES[status]}>
          {count} {t(`common.status.${status}`)}
        </Pill>
      ))}
    </div>
  );
}
