import { Plus } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useInstallerName } from '../../hooks/use-company';
import { IconButton } from '../ui/Button';
import { CarriedOverJob } from './CarriedOverJob';
import { JobLanes, type JobLanesProps } from './JobLanes';

interface InstallerRowProps extends JobLanesProps {
  isToday: boolean;
}

export function InstallerRow({ row, isToday, onCreateJob, ...laneProps }: InstallerRowProps) {
  const { t } = useTranslation();
  const { installer, carriedOverJobs, placedJobs } = row;
  const name = useInstallerName()(installer.id);
  const jobCount = placedJobs.filter(({ job }) => job.status !== 'cancelled').length;

  return (
    <div role="group" aria-label={name} className="flex min-h-20 border-t">
      <div className="sticky left-0 z-20 w-board-name shrink-0 bg-card py-2.5 pr-1.5 pl-5">
        <h3 className="line-clamp-2 font-semibold" title={name}>
          {name}
        </h3>
        <div className="flex min-h-8 items-center justify-between gap-1 text-xs text-ink-muted">
          {installer.active ? t('board.jobCount', { count: jobCount }) : t('board.inactive')}
          {installer.active && (
            <IconButton
              label={t('board.addJobFor', { name })}
              icon={Plus}
              size="sm"
              onClick={() => onCreateJob()}
            />
          )}
        </div>
      </div>
      <div className="flex min-w-0 flex-1 flex-col">
        {carriedOverJobs.map((job) => (
          <CarriedOverJob key={job.id} job={job} isToday={isToday} />
        ))}
        <JobLanes row={row} onCreateJob={onCreateJob} {...laneProps} />
      </div>
    </div>
  );
}
