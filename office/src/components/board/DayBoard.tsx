import type { Clock } from '@glazeday/domain/attention';
import { addDays, toWallClockMinutes } from '@glazeday/domain/calendar';
import type { JobFields } from '@glazeday/domain/commands/jobs';
import { HardHat } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useCompanyClock } from '../../hooks/use-company-clock';
import { useDayBoard } from '../../hooks/use-day-board';
import { ButtonLink } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState, ErrorState } from '../ui/States';
import { buildBoardRows } from './board-rows';
import { BoardSkeleton } from './BoardSkeleton';
import { DaySummary } from './DaySummary';
import { InstallerRow } from './InstallerRow';
import { createTimeAxis, formatHour, getDayOffset, type TimeAxis } from './time-axis';
import { useJobDrag, type JobMove } from './use-job-drag';

const DEFAULT_SLOT_HOURS = 2;

interface DayBoardProps {
  date: string;
  onCreateJob: (defaults: Partial<JobFields>) => void;
  onMoveJob: (move: JobMove) => void;
}

function getSlotDefaults(date: string, hour: number | undefined): Partial<JobFields> {
  if (hour === undefined) return { date };
  return {
    date: addDays(date, getDayOffset(hour)),
    slotStart: `${formatHour(hour)}:00`,
    slotEnd: `${formatHour(hour + DEFAULT_SLOT_HOURS)}:00`,
  };
}

function HourLabels({ axis }: { axis: TimeAxis }) {
  return (
    <div aria-hidden className="ml-board-name flex text-xs text-ink-muted tabular-nums">
      {axis.columns.map(({ hour, isIdle, widthPercent }) => (
        <div
          key={hour}
          className="@container border-l border-line/70 py-2"
          style={{ width: `${widthPercent}%` }}
        >
          {!isIdle && (
            <span className="pl-1.5 whitespace-nowrap">
              {formatHour(hour)}
              <span className="hidden @min-[2.5rem]:inline">:00</span>
            </span>
          )}
        </div>
      ))}
    </div>
  );
}

function NowLine({ axis, now }: { axis: TimeAxis; now: Clock }) {
  const { t } = useTranslation();
  const offsetPercent = axis.getOffsetPercent(toWallClockMinutes(now.date, now.time));
  if (offsetPercent === 0 || Math.round(offsetPercent) === 100) return null;
  return (
    <div className="pointer-events-none absolute inset-y-0 right-0 left-board-name">
      <div
        role="img"
        aria-label={t('board.now', { time: now.time })}
        className="absolute top-8 bottom-0 w-0.5 bg-time"
        style={{ left: `${offsetPercent}%` }}
      >
        <div className="-mt-1 -ml-1 size-2.5 rounded-full bg-time" />
      </div>
    </div>
  );
}

export function DayBoard({ date, onCreateJob, onMoveJob }: DayBoardProps) {
  const { t } = useTranslation();
  const now = useCompanyClock();
  const { installers, jobs, isPending, isError, retry } = useDayBoard(date);
  const drag = useJobDrag(onMoveJob);
  const title = t('board.schedule');

  if (isError)
    return (
      <Card title={title}>
        <ErrorState onRetry={retry} />
      </Card>
    );
  if (isPending)
    return (
      <Card title={title} isFlush>
        <BoardSkeleton />
      </Card>
    );

  const dayJobs = jobs.filter((job) => job.date === date);
  const axis = createTimeAxis(date, dayJobs);
  const rows = buildBoardRows({ installers, jobs, date, today: now.date });

  if (rows.length === 0) {
    return (
      <Card title={title}>
        <EmptyState
          icon={HardHat}
          title={t('board.noInstallers.title')}
          description={t('board.noInstallers.description')}
          action={
            <ButtonLink to="/installers" variant="secondary">
              {t('board.noInstallers.action')}
            </ButtonLink>
          }
        />
      </Card>
    );
  }

  return (
    <Card title={title} action={<DaySummary jobs={dayJobs} />} isFlush>
      <div className="isolate scroll-pl-board-name overflow-x-auto rounded-b-xl">
        <div className="relative min-w-180">
          <HourLabels axis={axis} />
          {rows.map((row) => (
            <InstallerRow
              key={row.installer.id}
              row={row}
              axis={axis}
              now={now}
              drag={drag}
              isToday={date === now.date}
              onCreateJob={(hour) =>
                onCreateJob({ installerId: row.installer.id, ...getSlotDefaults(date, hour) })
              }
            />
          ))}
          <NowLine axis={axis} now={now} />
        </div>
      </div>
    </Card>
  );
}
