import { z } from 'zod';
import { dateSchema, idSchema, timeSchema } from './fields';
import { prioritySchema } from './job';
import { jobStatusSchema, stepSchema } from './statuses';

/** Increment for any change that the other side cannot decode, and in Messages.swift too. */
export const WATCH_PROTOCOL_VERSION = 1;

/** Keeps a snapshot below the size limit of a WatchConnectivity message. */
export const MAX_WATCH_JOBS = 50;

const versionSchema = z.literal(WATCH_PROTOCOL_VERSION);
const requirementsSchema = z.array(z.enum(['note', 'photo', 'installation_photo', 'signature']));
export type WatchRequirements = z.infer<typeof requirementsSchema>;

export const watchStepSchema = stepSchema.extract(['arrived', 'completed']);
export type WatchStep = z.infer<typeof watchStepSchema>;

export const watchJobSchema = z.object({
  id: idSchema,
  slotStart: timeSchema,
  slotEnd: timeSchema,
  street: z.string(),
  priority: prioritySchema,
  status: jobStatusSchema,
  isCarriedOver: z.boolean(),
});
export type WatchJob = z.infer<typeof watchJobSchema>;

export const watchNextJobSchema = z.object({
  job: watchJobSchema,
  visit: z.int(),
  /** Tells a retry from a new tap after the job has returned to an earlier status. */
  stepCount: z.int(),
  locality: z.string(),
  contactName: z.string(),
  contactPhone: z.string(),
  actions: z.array(z.object({ step: watchStepSchema, missing: requirementsSchema })),
});
export type WatchNextJob = z.infer<typeof watchNextJobSchema>;

export const watchDaySchema = z.object({
  date: dateSchema,
  timeZone: z.string(),
  jobs: z.array(watchJobSchema).max(MAX_WATCH_JOBS),
  next: watchNextJobSchema.nullable(),
  /** True while the phone shows a notice that the server rejected an item. */
  hasRejection: z.boolean(),
});
export type WatchDay = z.infer<typeof watchDaySchema>;

export const watchSnapshotSchema = z.object({
  version: versionSchema,
  /** `sequence` orders the snapshots of one `launchId`. Timestamps are not used for ordering. */
  launchId: z.string(),
  sequence: z.int(),
  phoneState: z.enum(['active', 'not_activated', 'locked']),
  /** Null unless the phone is active and knows today's jobs. */
  day: watchDaySchema.nullable(),
});
export type WatchSnapshot = z.infer<typeof watchSnapshotSchema>;

export const watchStepRequestSchema = z.object({
  version: versionSchema,
  type: z.literal('report_step'),
  /** Becomes the feedback id. Foundation encodes a UUID in upper case. */
  id: idSchema.toLowerCase(),
  jobId: idSchema,
  step: watchStepSchema,
  fromStatus: jobStatusSchema,
  visit: z.int(),
});
export type WatchStepRequest = z.infer<typeof watchStepRequestSchema>;

export const watchRequestSchema = z.discriminatedUnion('type', [
  z.object({ version: versionSchema, type: z.literal('refresh') }),
  watchStepRequestSchema,
]);
export type WatchRequest = z.infer<typeof watchRequestSchema>;

export const watchOutcomeSchema = z.enum([
  'refreshed',
  'stored',
  'already_reported',
  'missing',
  'not_allowed',
  'stale',
  'unknown_job',
  'inactive',
  'unavailable',
  'malformed',
  'unsupported_version',
]);
export type WatchOutcome = z.infer<typeof watchOutcomeSchema>;

export const watchReplySchema = z.object({
  version: versionSchema,
  outcome: watchOutcomeSchema,
  missing: requirementsSchema,
  /** Null if the phone cannot read its store. */
  snapshot: watchSnapshotSchema.nullable(),
});
export type WatchReply = z.infer<typeof watchReplySchema>;

const envelopeSchema = z.looseObject({ version: z.int() });

export function parseWatchRequest(
  json: unknown,
): WatchRequest | { type: 'malformed' | 'unsupported_version' } {
  try {
    const envelope = envelopeSchema.parse(JSON.parse(z.string().parse(json)));
    if (envelope.version !== WATCH_PROTOCOL_VERSION) return { type: 'unsupported_version' };
    return watchRequestSchema.parse(envelope);
  } catch {
    return { type: 'malformed' };
  }
}
