import { findNextJob, isCarriedOver, selectDayJobs } from '@glazeday/domain/day-order';
import type { Job } from '@glazeday/domain/job';
import type { Requirement } from '@glazeday/domain/step-rules';
import {
  MAX_WATCH_JOBS,
  watchStepSchema,
  type WatchDay,
  type WatchJob,
  type WatchNextJob,
  type WatchRequirements,
  type WatchStep,
} from '@glazeday/domain/watch-messages';
import type { JobDetail, SyncEngine } from '../../sync/engine-types';

export function toWatchRequirements(step: WatchStep, missing: Requirement[]): WatchRequirements {
  return missing.map((requirement) =>
    requirement === 'photo' && step === 'completed' ? 'installation_photo' : requirement,
  );
}

function toWatchJob(job: Job, today: string): WatchJob {
  const { id, slotStart, slotEnd, street, priority, status } = job;
  return {
    id,
    slotStart,
    slotEnd,
    street,
    priority,
    status,
    isCarriedOver: isCarriedOver(job, today),
  };
}

function toNextJob({ job, allowedSteps, feedback }: JobDetail, today: string): WatchNextJob {
  return {
    job: toWatchJob(job, today),
    visit: job.visit,
    stepCount: feedback.length,
    locality: `${job.postcode} ${job.city}`,
    contactName: job.contactName,
    contactPhone: job.contactPhone,
    actions: watchStepSchema.options.flatMap((step) => {
      const allowedStep = allowedSteps.find(({ rule }) => rule.step === step);
      return allowedStep ? [{ step, missing: toWatchRequirements(step, allowedStep.missing) }] : [];
    }),
  };
}

/** Resolves to null unless the phone is active and knows today's jobs. */
export async function readWatchDay(engine: SyncEngine): Promise<WatchDay | null> {
  const { phase, hasPulledToday, today, settings } = engine.state.getState();
  if (phase !== 'active') return null;

  const dayJobs = selectDayJobs(await engine.listJobs(), today);
  if (dayJobs.length === 0 && !hasPulledToday) return null;

  const nextJob = findNextJob(dayJobs);
  const nextJobDetail = nextJob && (await engine.getJobDetail(nextJob.id));
  const notices = await engine.listNotices();
  return {
    date: today,
    timeZone: settings.timeZone,
    jobs: dayJobs.slice(0, MAX_WATCH_JOBS).map((job) => toWatchJob(job, today)),
    next: nextJobDetail ? toNextJob(nextJobDetail, today) : null,
    hasRejection: notices.some((notice) => notice.type === 'item_rejected'),
  };
}
