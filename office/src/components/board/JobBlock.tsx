import { getMinutesLate, type Clock } from '@glazeday/domain/attention';
import { formatSlot } from '@glazeday/domain/calendar';
import { formatAddress, type Job } from '@glazeday/domain/job';
import { isOpenStatus } from '@glazeday/domain/statuses';
import { cx } from 'class-variance-authority';
import { ClockAlert } from 'lucide-react';
import type { DragEventHandler } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { PRIORITY_ICONS } from '../ui/Pills';
import { STATUS_TONES, TONE_CLASSES, type Tone } from '../ui/tones';

interface JobBlockProps {
  job: Job;
  now: Clock;
  onDragStart: DragEventHandler;
  onDragEnd: DragEventHandler;
}

function getBlockTone({ priority, status }: Job): Tone {
  if (priority === 'emergency' && isOpenStatus(status)) return 'emergency';
  if (priority === 'urgent' && status === 'scheduled') return 'danger';
  return STATUS_TONES[status];
}

export function JobBlock({ job, now, ...dragHandlers }: JobBlockProps) {
  const { t } = useTranslation();
  const tone = getBlockTone(job);
  const isLate = getMinutesLate(job, now) !== null;
  const statusText = isLate ? t('board.late') : t(`common.status.${job.status}`);
  const priorityText = job.priority === 'normal' ? null : t(`common.priority.${job.priority}`);
  // The line has room for one of the two; the icon always shows the priority.
  const isStatusNotable = isLate || job.status !== 'scheduled';
  const stateText = isStatusNotable ? statusText : (priorityText ?? statusText);
  const PriorityIcon = job.priority === 'normal' ? null : PRIORITY_ICONS[job.priority];
  // A short slot has no room for its texts, so the tooltip and the accessible name hold them all.
  const details = [
    formatSlot(job),
    formatAddress(job),
    priorityText,
    statusText,
    job.contactName,
    job.reference,
  ].filter(Boolean);

  return (
    <Link
      to={`/jobs/${job.id}`}
      draggable={job.status === 'scheduled'}
      {...dragHandlers}
      title={details.join('\n')}
      aria-label={details.join(', ')}
      className={cx(
        '@container block overflow-hidden rounded-lg border border-current/25 py-1.5 text-xs hover:border-current hover:shadow-md',
        TONE_CLASSES[tone],
        job.status === 'cancelled' && 'border-dashed',
      )}
    >
      <span className="flex flex-col gap-px pr-0.5 pl-1 @min-[5rem]:pl-2">
        <span className="truncate tabular-nums @max-[2.5rem]:text-[0.625rem]/4">
          {job.slotStart}
          <span className="hidden @min-[5.5rem]:inline">–{job.slotEnd}</span>
        </span>
        <span
          className={cx(
            'truncate font-semibold',
            job.status === 'cancelled' ? 'line-through' : tone === 'neutral' && 'text-ink',
          )}
        >
          {job.street}
        </span>
        <span className="flex items-center gap-1 *:[svg]:size-3.5 *:[svg]:shrink-0">
          {PriorityIcon ? <PriorityIcon /> : isLate && <ClockAlert className="text-time" />}
          <span className="truncate">{stateText}</span>
        </span>
      </span>
    </Link>
  );
}
