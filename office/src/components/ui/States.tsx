import { cx } from 'class-variance-authority';
import { CloudAlert, RotateCw, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { TONE_CLASSES, type Tone } from './tones';

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  description?: string;
  action?: ReactNode;
}

export function EmptyState({
  icon: Icon,
  tone = 'action',
  title,
  description,
  action,
}: EmptyStateProps) {
  return (
    <div className="flex flex-col items-center px-6 py-10 text-center">
      <span className={cx('mb-3 rounded-full p-3', TONE_CLASSES[tone])}>
        <Icon className="size-6" />
      </span>
      <p className="max-w-full text-base font-semibold">{title}</p>
      {description && <p className="mt-1 w-full max-w-md text-ink-muted">{description}</p>}
      {action && <div className="mt-4 flex flex-wrap justify-center gap-2">{action}</div>}
    </div>
  );
}

export function ErrorState({ onRetry }: { onRetry?: () => unknown }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CloudAlert}
      tone="danger"
      title={t('common.errors.loadFailed')}
      description={t('common.errors.loadFailedHint')}
      action={
        onRetry && (
          <Button variant="secondary" icon={RotateCw} onClick={() => void onRetry()}>
            {t('common.actions.retry')}
          </Button>
        )
      }
    />
  );
}

/** `className` gives the size of the content that the skeleton stands for. */
export function Skeleton({ className }: { className: string }) {
  return (
    <div aria-hidden className={cx('rounded-md bg-line/70 motion-safe:animate-pulse', className)} />
  );
}

/** Stands for a list whose items have an icon and two lines. */
export function ListSkeleton() {
  const { t } = useTranslation();
  return (
    <div role="progressbar" aria-label={t('common.loading')} className="space-y-6 p-5">
      {['w-1/2', 'w-2/3', 'w-2/5'].map((titleWidth) => (
        <div key={titleWidth} className="flex gap-3">
          <Skeleton className="size-8" />
          <div className="flex-1 space-y-2">
            <Skeleton className={`h-4 ${titleWidth}`} />
            <Skeleton className="h-3 w-5/6" />
          </div>
        </div>
      ))}
    </div>
  );
}
