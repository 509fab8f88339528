import { z } from 'zod';

export const jobStatusSchema = z.enum([
  'scheduled',
  'on_site',
  'completed',
  'follow_up',
  'customer_absent',
  'measure_issue',
  'cancelled',
]);
export type JobStatus = z.infer<typeof jobStatusSchema>;

/** The order of the options is the order of the step buttons. */
export const stepSchema = z.enum([
  'arrived',
  'completed',
  'follow_up',
  'customer_absent',
  'measure_differs',
]);
export type Step = z.infer<typeof stepSchema>;

/** Statuses in which the visit has not ended. */
export const OPEN_STATUSES: readonly JobStatus[] = ['scheduled', 'on_site'];

/** Statuses from which the office can book a follow-up visit. */
export const FOLLOW_UP_STATUSES: readonly JobStatus[] = [
  'follow_up',
  'customer_absent',
  'measure_issue',
];

export function isOpenStatus(status: JobStatus): boolean {
  return OPEN_STATUSES.includes(status);
}
