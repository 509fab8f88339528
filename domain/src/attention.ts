import { getSlotMinutes, toWallClockMinutes } from './calendar';
import type { JobCommands } from './commands/jobs';
import type { Feedback } from './feedback';
import type { Job } from './job';
import { getScheduleWindow } from './schedule-window';
import type { Signature } from './signature';
import { isOpenStatus } from './statuses';

/** How long after its slot start a scheduled job counts as late. */
const LATE_AFTER_MINUTES = 15;

/** The kinds in the order of their urgency. */
const ALERT_KINDS = [
  'undelivered_emergency',
  'late',
  'customer_absent',
  'not_applied',
  'overlap',
  'overdue',
  'obsolete_follow_up',
  'measure_issue',
  'follow_up',
  'reservations',
] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

export type Alert =
  | { kind: Exclude<AlertKind, 'overlap' | 'not_applied' | 'reservations'>; job: Job }
  | { kind: 'overlap'; job: Job; otherJob: Job }
  | { kind: 'not_applied'; job: Job; feedback: Feedback }
  | { kind: 'reservations'; job: Job; signature: Signature };

export type AlertDismissal = JobCommands['markAlertHandled']['input'];

/** The company's wall clock. */
export interface Clock {
  date: string;
  time: string;
}

interface AlertSources {
  /** Must hold the job of each record and the previous job of each follow-up. May repeat a job. */
  jobs: readonly Job[];
  feedback: readonly Feedback[];
  signatures: readonly Signature[];
}

/** Returns the minutes since the slot start, or null if the job is not late. */
export function getMinutesLate(job: Job, now: Clock): number | null {
  const elapsedMinutes = toWallClockMinutes(now.date, now.time) - getSlotMinutes(job).start;
  return job.status === 'scheduled' && elapsedMinutes >= LATE_AFTER_MINUTES ? elapsedMinutes : null;
}

/** Whether the job is still open although its slot ended on an earlier day. */
function isOverdue(job: Job, now: Clock): boolean {
  return (
    isOpenStatus(job.status) && getSlotMinutes(job).end < toWallClockMinutes(now.date, '00:00')
  );
}

/** A phone holds no job after tomorrow, so a later emergency cannot have reached it yet. */
function isUndeliveredEmergency(job: Job, now: Clock): boolean {
  return (
    job.priority === 'emergency' &&
    job.status === 'scheduled' &&
    job.deliveredAt === null &&
    job.date <= getScheduleWindow(now.date).lastDate
  );
}

/** A job can be completed after its follow-up is booked, as when an absent customer returns. */
function isObsoleteFollowUp(job: Job, jobsById: ReadonlyMap<string, Job>): boolean {
  if (job.status !== 'scheduled' || job.previousJobId === null) return false;
  return jobsById.get(job.previousJobId)?.status === 'completed';
}

function findStatusAlert(job: Job, now: Clock): Alert | null {
  const { status } = job;
  if (status === 'customer_absent' || status === 'measure_issue' || status === 'follow_up') {
    return { kind: status, job };
  }
  if (isOverdue(job, now)) return { kind: 'overdue', job };
  return getMinutesLate(job, now) === null ? null : { kind: 'late', job };
}

/** `jobs` must be sorted by slot start. Each job that starts inside an earlier slot gets one alert. */
function findOverlapAlerts(jobs: readonly Job[]): Alert[] {
  const alerts: Alert[] = [];
  const lastEndingJobByInstaller = new Map<string, Job>();
  for (const job of jobs.filter(({ status }) => isOpenStatus(status))) {
    const { start, end } = getSlotMinutes(job);
    const otherJob = lastEndingJobByInstaller.get(job.installerId);
    const otherEnd = otherJob ? getSlotMinutes(otherJob).end : -Infinity;
    if (otherJob && start < otherEnd) alerts.push({ kind: 'overlap', job, otherJob });
    if (end > otherEnd) lastEndingJobByInstaller.set(job.installerId, job);
  }
  return alerts;
}

/** Returns the input of the `markAlertHandled` command, which also identifies the alert. */
export function getDismissal(alert: Alert): AlertDismissal {
  const jobId = alert.job.id;
  switch (alert.kind) {
    case 'not_applied':
      return { target: 'feedback', jobId, recordId: alert.feedback.id };
    case 'reservations':
      return { target: 'signatures', jobId, recordId: alert.signature.id };
    case 'overlap': {
      const { id, date, slotStart, slotEnd } = alert.otherJob;
      return { target: 'key', jobId, key: `overlap ${id} ${date} ${slotStart} ${slotEnd}` };
    }
    case 'late':
    case 'obsolete_follow_up':
    case 'undelivered_emergency':
      return { target: 'key', jobId, key: alert.kind };
    default:
      return { target: 'status', jobId, expectedStatus: alert.job.status };
  }
}

function isHandled(alert: Alert): boolean {
  if (alert.kind === 'not_applied') return !alert.feedback.needsAttention;
  if (alert.kind === 'reservations') return !alert.signature.needsAttention;
  const dismissal = getDismissal(alert);
  if (dismissal.target === 'key') return alert.job.handledAlertKeys.includes(dismissal.key);
  return alert.job.isStatusHandled;
}

export function compareSlotStarts(left: Job, right: Job): number {
  return (
    getSlotMinutes(left).start - getSlotMinutes(right).start || left.id.localeCompare(right.id)
  );
}

/** Returns the unhandled alerts, the most urgent kind first and then the earliest slot. */
export function findAlerts(sources: AlertSources, now: Clock): Alert[] {
  const jobsById = new Map(sources.jobs.map((job) => [job.id, job]));
  const jobs = [...jobsById.values()].sort(compareSlotStarts);

  const alerts = [
    ...jobs
      .filter((job) => isUndeliveredEmergency(job, now))
      .map((job): Alert => ({ kind: 'undelivered_emergency', job })),
    ...jobs
      .filter((job) => isObsoleteFollowUp(job, jobsById))
      .map((job): Alert => ({ kind: 'obsolete_follow_up', job })),
    ...jobs.flatMap((job) => findStatusAlert(job, now) ?? []),
    ...findOverlapAlerts(jobs.filter((job) => !isOverdue(job, now))),
    ...sources.feedback.flatMap((feedback): Alert[] => {
      const job = jobsById.get(feedback.jobId);
      return job ? [{ kind: 'not_applied', job, feedback }] : [];
    }),
    ...sources.signatures.flatMap((signature): Alert[] => {
      const job = jobsById.get(signature.jobId);
      return job ? [{ kind: 'reservations', job, signature }] : [];
    }),
  ];

  return alerts
    .filter((alert) => !isHandled(alert))
    .sort((left, right) => ALERT_KINDS.indexOf(left.kind) - ALERT_KINDS.indexOf(right.kind));
}
