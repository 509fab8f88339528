import type { Job } from '@glazeday/domain/job';
import { isOpenStatus } from '@glazeday/domain/statuses';
import { updateRow, type StoredJob, type StoreDraft } from '../storage/store-data';
import type { JobChange } from './engine-types';

type JobNoticeType = 'new_emergency' | 'job_removed';

export function addJobNotice(draft: StoreDraft, type: JobNoticeType, jobId: string): void {
  draft.notices.set(`${type}:${jobId}`, { type, jobId });
}

export function removeJobNotice(draft: StoreDraft, type: JobNoticeType, jobId: string): void {
  draft.notices.delete(`${type}:${jobId}`);
}

export function isOpenEmergency(job: Job): boolean {
  return job.priority === 'emergency' && isOpenStatus(job.status);
}

/**
 * Returns the mark for a job that was not in the previous pull. A job after `lastPulledDate` has
 * only come into range, which is not an office change.
 */
export function getAddedJobChange(job: Job, lastPulledDate: string | null): JobChange | null {
  if (lastPulledDate === null || !isOpenStatus(job.status)) return null;
  return job.date <= lastPulledDate || isOpenEmergency(job) ? 'new' : null;
}

/** Returns the mark for a job that was also in the previous pull. */
export function getUpdatedJobChange(
  { job: previous, change }: StoredJob,
  job: Job,
): JobChange | null {
  const wasCancelled = previous.status === 'cancelled';
  if (job.status === 'cancelled') return wasCancelled ? change : 'cancelled';
  if (wasCancelled || change === 'new') return 'new';

  const isMoved =
    job.date !== previous.date ||
    job.slotStart !== previous.slotStart ||
    job.slotEnd !== previous.slotEnd;
  return isMoved ? 'moved' : change;
}

export function clearJobChange(draft: StoreDraft, jobId: string): void {
  if (draft.jobs.get(jobId)?.change) updateRow(draft.jobs, jobId, { change: null });
  removeJobNotice(draft, 'new_emergency', jobId);
}
