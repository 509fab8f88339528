import { formatSlot } from '@glazeday/domain/calendar';
import type { Job } from '@glazeday/domain/job';
import { History } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { PriorityPill, StatusPill } from '../ui/Pills';

/** A job of the previous day has no position on this day's axis, so it spans the whole row. */
export function CarriedOverJob({ job, isToday }: { job: Job; isToday: boolean }) {
  const { t } = useTranslation();
  return (
    <Link
      to={`/jobs/${job.id}`}
      className="group z-10 flex items-center gap-2 border-b border-l bg-time-tint px-3 py-1 text-xs whitespace-nowrap focus-visible:-outline-offset-2"
    >
      <History className="size-3.5 shrink-0 text-time" />
      <span className="font-semibold text-time">
        {isToday ? t('board.openFromYesterday') : t('board.fromPreviousNight')}
      </span>
      <span className="tabular-nums">{formatSlot(job)}</span>
      <span className="mr-auto truncate font-semibold group-hover:underline">{job.street}</span>
      <PriorityPill priority={job.priority} />
      <StatusPill status={job.status} />
    </Link>
  );
}
