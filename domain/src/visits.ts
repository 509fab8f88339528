import type { Job, PastVisit } from './job';
import { isOpenStatus } from './statuses';

export type Visit = PastVisit;

export function getPresentVisit(job: Job): Visit {
  const { visit, installerId, date, slotStart, slotEnd, status } = job;
  return { visit, installerId, date, slotStart, slotEnd, status };
}

/** Returns the job's past visits, followed by its present one. */
export function getVisits(job: Job): Visit[] {
  return [...job.pastVisits, getPresentVisit(job)];
}

function hasVisitEnded(job: Job, visit: Visit): boolean {
  return visit.visit < job.visit || !isOpenStatus(visit.status);
}

/** Whether the status alone shows that an installer went to the site. */
export function hasAttendedStatus({ status }: Pick<Visit, 'status'>): boolean {
  return status !== 'scheduled' && status !== 'cancelled';
}

/** Returns the ended visits that were never exported or gained a record after their export. */
export function getReadyVisits(job: Job): Visit[] {
  return getVisits(job).filter(
    (visit) => job.unexportedVisits.includes(visit.visit) && hasVisitEnded(job, visit),
  );
}

/** Returns the ended visits with something to invoice, whether or not they were exported. */
export function getInvoiceableVisits(job: Job): Visit[] {
  const documentedVisits = [
    ...job.unexportedVisits,
    ...job.visitExports.map((visitExport) => visitExport.visit),
  ];
  return getVisits(job).filter(
    (visit) =>
      hasVisitEnded(job, visit) &&
      (hasAttendedStatus(visit) || documentedVisits.includes(visit.visit)),
  );
}

/** Returns the time of the visit's last export, or null if it was never exported. */
export function getVisitExportTime(job: Job, visitNumber: number): string | null {
  return job.visitExports.find(({ visit }) => visit === visitNumber)?.exportedAt ?? null;
}
