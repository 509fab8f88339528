import type { ReactNode } from 'react';
import { useFormatters } from '../../hooks/use-formatters';
import { IconBadge, type IconBadgeProps } from '../ui/IconBadge';

interface TimelineItemProps extends IconBadgeProps {
  title: string;
  badge?: ReactNode;
  occurredAt: string;
  /** Who did it, and from where. */
  byline: string;
  children?: ReactNode;
}

export function TimelineItem({
  icon,
  tone,
  title,
  badge,
  occurredAt,
  byline,
  children,
}: TimelineItemProps) {
  const { formatDateTime } = useFormatters();
  return (
    <li className="group flex gap-3">
      <div className="flex flex-col items-center">
        <IconBadge icon={icon} tone={tone} />
        <div className="w-px flex-1 bg-line group-last:hidden" />
      </div>
      <div className="min-w-0 flex-1 space-y-2 pb-5 group-last:pb-0">
        <div>
          <div className="flex flex-wrap items-center gap-x-2">
            <h3 className="min-w-0 font-semibold">{title}</h3>
            {badge}
            <time dateTime={occurredAt} className="ml-auto text-ink-muted tabular-nums">
              {formatDateTime(occurredAt)}
            </time>
          </div>
          <p className="text-xs text-ink-muted">{byline}</p>
        </div>
        {children}
      </div>
    </li>
  );
}
