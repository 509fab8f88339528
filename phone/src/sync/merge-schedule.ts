import type { Job } from '@glazeday/domain/job';
import { isInWindow, type ScheduleWindow } from '@glazeday/domain/schedule-window';
import { isOpenStatus } from '@glazeday/domain/statuses';
import type { Schedule } from '../backend/backend';
import { updateRow, type StoreData, type StoreDraft } from '../storage/store-data';
import {
  addJobNotice,
  getAddedJobChange,
  getUpdatedJobChange,
  isOpenEmergency,
  removeJobNotice,
} from './job-changes';

interface PulledSchedule extends Schedule {
  scheduleWindow: ScheduleWindow;
  /** From a device check that preceded the request. */
  revision: string;
  /** The local jobs when the request was sent. */
  jobsBeforePull: StoreData['jobs'];
}

function storeJob(draft: StoreDraft, job: Job): void {
  const { lastPulledDate } = draft.properties;
  const storedJob = draft.jobs.get(job.id);
  const previous = storedJob?.isInSchedule ? storedJob : null;
  draft.jobs.set(job.id, {
    job,
    change: previous ? getUpdatedJobChange(previous, job) : getAddedJobChange(job, lastPulledDate),
    isInSchedule: true,
    recordsUpdatedAt: previous?.recordsUpdatedAt ?? null,
  });

  removeJobNotice(draft, 'job_removed', job.id);
  const wasOpenEmergency = previous !== null && isOpenEmergency(previous.job);
  if (!isOpenEmergency(job)) {
    removeJobNotice(draft, 'new_emergency', job.id);
  } else if (lastPulledDate !== null && !wasOpenEmergency) {
    addJobNotice(draft, 'new_emergency', job.id);
  }
}

function hideJob(draft: StoreDraft, job: Job, scheduleWindow: ScheduleWindow): void {
  updateRow(draft.jobs, job.id, { isInSchedule: false, change: null });
  removeJobNotice(draft, 'new_emergency', job.id);
  if (isOpenStatus(job.status) && isInWindow(job.date, scheduleWindow)) {
    addJobNotice(draft, 'job_removed', job.id);
  }
}

/** Whether a step that `job` may predate was confirmed while the pull was running. */
function mayBeOutdated(draft: StoreDraft, job: Job, jobsBeforePull: StoreData['jobs']): boolean {
  const lastFeedbackId = draft.jobs.get(job.id)?.job.lastFeedbackId;
  if (!lastFeedbackId || lastFeedbackId === job.lastFeedbackId) return false;
  return lastFeedbackId !== jobsBeforePull.get(job.id)?.job.lastFeedbackId;
}

/** `isComplete` is false if a job was skipped, in which case the next sync pulls again. */
export function mergeSchedule(draft: StoreDraft, pulled: PulledSchedule): { isComplete: boolean } {
  const pulledIds = new Set(pulled.jobs.map((job) => job.id));
  for (const { job, isInSchedule } of [...draft.jobs.values()]) {
    if (isInSchedule && !pulledIds.has(job.id)) hideJob(draft, job, pulled.scheduleWindow);
  }

  const currentJobs = pulled.jobs.filter(
    (job) => !mayBeOutdated(draft, job, pulled.jobsBeforePull),
  );
  for (const job of currentJobs) storeJob(draft, job);

  const isComplete = currentJobs.length === pulled.jobs.length;
  draft.properties.rules = pulled.rules;
  draft.properties.settings = pulled.settings;
  draft.properties.lastPulledDate = pulled.scheduleWindow.lastDate;
  draft.properties.knownRevision = isComplete ? pulled.revision : null;
  return { isComplete };
}
