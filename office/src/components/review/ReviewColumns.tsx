import type { ReactNode } from 'react';

/** `details` stand beside `children` on a wide screen, and above them on a narrow one. */
export function ReviewColumns({ details, children }: { details: ReactNode; children: ReactNode }) {
  return (
    <div className="grid grid-cols-1 items-start gap-5 xl:grid-cols-[22rem_minmax(0,1fr)]">
      <div className="space-y-5">{details}</div>
      <div className="space-y-5">{children}</div>
    </div>
  );
}
