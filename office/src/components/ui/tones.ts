import type { JobStatus } from '@glazeday/domain/statuses';

export const TONE_CLASSES = {
  neutral: 'bg-ground text-ink-muted',
  action: 'bg-action-tint text-action',
  time: 'bg-time-tint text-time',
  done: 'bg-done-tint text-done',
  danger: 'bg-danger-tint text-danger',
  emergency: 'bg-danger text-on-chrome',
};
export type Tone = keyof typeof TONE_CLASSES;

export const STATUS_TONES: Record<JobStatus, Tone> = {
  scheduled: 'neutral',
  on_site: 'action',
  completed: 'done',
  follow_up: 'time',
  customer_absent: 'time',
  measure_issue: 'time',
  cancelled: 'neutral',
};
