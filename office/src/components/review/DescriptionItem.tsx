import type { ReactNode } from 'react';

/** One entry of a `dl`. Renders nothing without a value. */
export function DescriptionItem({ label, children }: { label: string; children: ReactNode }) {
  if (!children) return null;
  return (
    <div className="min-w-0">
      <dt className="caps-label mb-0.5">{label}</dt>
      <dd className="whitespace-pre-line">{children}</dd>
    </div>
  );
}
