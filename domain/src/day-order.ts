import { addDays } from './calendar';
import type { Job } from './job';
import { isOpenStatus } from './statuses';

type DayJob = Pick<Job, 'id' | 'date' | 'slotStart' | 'priority' | 'status'>;

function getSortKey(job: DayJob): string {
  const priorityRank = job.priority === 'emergency' ? 0 : 1;
  return `${priorityRank} ${job.date} ${job.slotStart} ${job.id}`;
}

/** Sorts emergencies first, then by slot start. The id breaks ties, so every program agrees. */
export function sortJobs<Item extends DayJob>(jobs: readonly Item[]): Item[] {
  return [...jobs].sort((left, right) => (getSortKey(left) < getSortKey(right) ? -1 : 1));
}

/** A job from the day before `today` that is still scheduled or on site stays in view. */
export function isCarriedOver(job: Pick<Job, 'date' | 'status'>, today: string): boolean {
  return isOpenStatus(job.status) && job.date === addDays(today, -1);
}

export function selectDayJobs<Item extends DayJob>(jobs: readonly Item[], today: string): Item[] {
  return sortJobs(jobs.filter((job) => job.date === today || isCarriedOver(job, today)));
}

/** `dayJobs` must be sorted. A job that is on site stays the next job until its status changes. */
export function findNextJob<Item extends DayJob>(dayJobs: readonly Item[]): Item | undefined {
  return (
    dayJobs.find((job) => job.status === 'on_site') ??
    dayJobs.find((job) => job.status === 'scheduled')
  );
}
