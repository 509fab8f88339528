import { z } from 'zod';
import { createTextSchema, dateSchema, idSchema, instantSchema } from './fields';
import { MAX_PANES, paneSchema } from './pane';
import { jobStatusSchema, stepSchema } from './statuses';

export const MAX_NOTE_LENGTH = 500;

export const syncStateSchema = z.enum(['queued', 'sending', 'sent', 'rejected']);
export type SyncState = z.infer<typeof syncStateSchema>;

export const feedbackSourceSchema = z.enum(['phone', 'watch']);
export type FeedbackSource = z.infer<typeof feedbackSourceSchema>;

/** The fields that feedback, photos and signatures share. The device generates `id`. */
export const siteRecordSchema = z.object({
  id: idSchema,
  jobId: idSchema,
  installerId: idSchema,
  deviceId: idSchema,
  visit: z.int(),
  /** Firestore holds only `sent` and, for feedback, `rejected`. */
  syncState: syncStateSchema,
  /** Server clock. */
  receivedAt: instantSchema.nullable(),
});

/** What the installer enters with a step. */
export const stepDetailsSchema = z.object({
  note: createTextSchema(MAX_NOTE_LENGTH).nullable().default(null),
  proposedDate: dateSchema.nullable().default(null),
  panes: z.array(paneSchema).max(MAX_PANES, 'too_long').default([]),
});
export type StepDetails = z.infer<typeof stepDetailsSchema>;

export const feedbackSchema = siteRecordSchema.extend({
  ...stepDetailsSchema.shape,
  step: stepSchema,
  /** The status that the job showed when the step was tapped. */
  fromStatus: jobStatusSchema,
  /** The sender sets the next four fields at send time; a stored rejection has null in each. */
  toStatus: jobStatusSchema.nullable(),
  ruleId: idSchema.nullable(),
  photoId: idSchema.nullable(),
  signatureId: idSchema.nullable(),
  /** Device clock. */
  occurredAt: instantSchema,
  source: feedbackSourceSchema,
  attempts: z.int(),
  /** True for a stored rejection until the office marks it as handled. */
  needsAttention: z.boolean().default(false),
});
export type Feedback = z.infer<typeof feedbackSchema>;

type ReceivedStep = Pick<Feedback, 'receivedAt' | 'occurredAt'>;

/** The server receives a job's steps in tap order, even if the device clock jumps. */
export function compareStepOrder(left: ReceivedStep, right: ReceivedStep): number {
  const getSortKey = ({ receivedAt, occurredAt }: ReceivedStep) =>
    `${receivedAt ?? occurredAt} ${occurredAt}`;
  return getSortKey(left).localeCompare(getSortKey(right));
}
