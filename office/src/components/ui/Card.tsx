import { cx } from 'class-variance-authority';
import { useId, type ReactNode } from 'react';

interface CardProps {
  title?: string;
  action?: ReactNode;
  /** Lets a list reach the card's edges. */
  isFlush?: boolean;
  className?: string;
  children: ReactNode;
}

export function Card({ title, action, isFlush, className, children }: CardProps) {
  const titleId = useId();
  return (
    <section aria-labelledby={title && titleId} className={cx('surface-card min-w-0', className)}>
      {title && (
        <div className="flex min-h-12 flex-wrap items-center justify-between gap-x-3 border-b px-5 py-1.5">
          <h2 id={titleId} className="min-w-0 text-base font-semibold">
            {title}
          </h2>
          {action}
        </div>
      )}
      <div className={isFlush ? undefined : 'p-5'}>{children}</div>
    </section>
  );
}
