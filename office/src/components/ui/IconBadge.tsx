import { cx } from 'class-variance-authority';
import type { LucideIcon } from 'lucide-react';
import { TONE_CLASSES, type Tone } from './tones';

export interface IconBadgeProps {
  icon: LucideIcon;
  tone: Tone;
}

export function IconBadge({ icon: Icon, tone }: IconBadgeProps) {
  return (
    <span
      className={cx(
        'flex size-8 shrink-0 items-center justify-center rounded-full',
        TONE_CLASSES[tone],
      )}
    >
      <Icon className="size-4" />
    </span>
  );
}
