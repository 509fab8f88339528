import type { Priority } from '@glazeday/domain/job';
import type { JobStatus } from '@glazeday/domain/statuses';
import { cx } from 'class-variance-authority';
import { Ban, Siren, TriangleAlert, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { STATUS_TONES, TONE_CLASSES, type Tone } from './tones';

export const PRIORITY_ICONS = { urgent: TriangleAlert, emergency: Siren };

interface PillProps {
  tone?: Tone;
  icon?: LucideIcon;
  children: ReactNode;
}

export function Pill({ tone = 'neutral', icon: Icon, children }: PillProps) {
  return (
    <span
      className={cx(
        'inline-flex h-6 shrink-0 items-center gap-1 rounded-full px-2.5 text-xs font-semibold whitespace-nowrap',
        TONE_CLASSES[tone],
      )}
    >
      {Icon && <Icon className="size-3.5" />}
      {children}
    </span>
  );
}

export function StatusPill({ status }: { status: JobStatus }) {
  const { t } = useTranslation();
  return (
    <Pill tone={STATUS_TONES[status]} icon={status === 'cancelled' ? Ban : undefined}>
      {t(`common.status.${status}`)}
    </Pill>
  );
}

/** Renders nothing for the normal priority, so that the others stand out. */
export function PriorityPill({ priority }: { priority: Priority }) {
  const { t } = useTranslation();
  if (priority === 'normal') return null;
  return (
    <Pill tone={priority === 'emergency' ? 'emergency' : 'danger'} icon={PRIORITY_ICONS[priority]}>
      {t(`common.priority.${priority}`)}
    </Pill>
  );
}
