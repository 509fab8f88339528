import type { Clock } from '@glazeday/domain/attention';
import type { Job } from '@glazeday/domain/job';
import { cx } from 'class-variance-authority';
import { Plus } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useInstallerName } from '../../hooks/use-company';
import { IconButton } from '../ui/Button';
import type { BoardRow } from './board-rows';
import { CarriedOverJob } from './CarriedOverJob';
import { JobBlock } from './JobBlock';
import { getBlockMinutes, type TimeAxis } from './time-axis';

interface InstallerRowProps {
  row: BoardRow;
  axis: TimeAxis;
  now: Clock;
  isToday: boolean;
  /** `hour` is set if the dispatcher clicked a free hour. */
  onCreateJob: (hour?: number) => void;
}

function getBlockStyle(job: Job, laneIndex: number, axis: TimeAxis) {
  const { start, end } = getBlockMinutes(job);
  const startPercent = axis.getOffsetPercent(start);
  const widthPercent = axis.getOffsetPercent(end) - startPercent;
  return { gridRow: laneIndex + 1, marginLeft: `${startPercent}%`, width: `${widthPercent}%` };
}

/** Draws the hour grid. Its cells are a pointer shortcut for the row's New job button. */
function HourCells({ axis, onSelect }: { axis: TimeAxis; onSelect?: (hour: number) => void }) {
  return (
    <div aria-hidden className="absolute inset-0 flex">
      {axis.columns.map(({ hour, isIdle, widthPercent }) => (
        <div
          key={hour}
          className={cx('border-l border-line/70', isIdle && 'bg-ground/70')}
          style={{ width: `${widthPercent}%` }}
        >
          {onSelect && (
            <div
              className="flex h-full cursor-pointer items-center justify-center bg-action-tint/60 text-action opacity-0 hover:opacity-100"
              onClick={() => onSelect(hour)}
            >
              <Plus className="size-4" />
            </div>
          )}
        </div>
      ))}
    </div>
  );
}

export function InstallerRow({ row, axis, now, isToday, onCreateJob }: InstallerRowProps) {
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
        <div className="relative flex-1">
          <HourCells axis={axis} onSelect={installer.active ? onCreateJob : undefined} />
          <ul className="grid grid-cols-1 gap-y-1 py-2">
            {placedJobs.map(({ job, laneIndex }) => (
              <li
                key={job.id}
                className="z-10 col-start-1 px-px"
                style={getBlockStyle(job, laneIndex, axis)}
              >
                <JobBlock job={job} now={now} />
              </li>
            ))}
          </ul>
        </div>
      </div>
    </div>
  );
}
