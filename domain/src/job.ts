import { z } from 'zod';
import { dateSchema, idSchema, instantSchema, timeSchema } from './fields';
import { paneSchema } from './pane';
import { jobStatusSchema, stepSchema } from './statuses';

export const prioritySchema = z.enum(['normal', 'urgent', 'emergency']);
export type Priority = z.infer<typeof prioritySchema>;

/** A step from an earlier job of the same order, copied so that the installer has it offline. */
export const earlierReportSchema = z.object({
  feedbackId: idSchema,
  date: dateSchema,
  step: stepSchema,
  note: z.string().nullable(),
  panes: z.array(paneSchema),
});
export type EarlierReport = z.infer<typeof earlierReportSchema>;

/** The state of a job at the moment when the server incremented its `visit`. */
export const pastVisitSchema = z.object({
  visit: z.int(),
  installerId: idSchema,
  date: dateSchema,
  slotStart: timeSchema,
  slotEnd: timeSchema,
  status: jobStatusSchema,
});
export type PastVisit = z.infer<typeof pastVisitSchema>;

export const jobSchema = z.object({
  id: idSchema,
  /** The order number. */
  reference: z.string(),
  installerId: idSchema,
  /** Every installer that the job has had, including the present one. */
  installerIds: z.array(idSchema),
  date: dateSchema,
  slotStart: timeSchema,
  slotEnd: timeSchema,
  street: z.string(),
  postcode: z.string(),
  city: z.string(),
  lat: z.number().nullable().default(null),
  lng: z.number().nullable().default(null),
  contactName: z.string(),
  contactPhone: z.string(),
  priority: prioritySchema,
  status: jobStatusSchema,
  /** What the customer signs for. */
  workDescription: z.string(),
  /** Internal: never shown on the signature screen or in a report. */
  notes: z.string(),
  /** Incremented by office changes only, so that a reported step never conflicts with an edit. */
  version: z.int(),
  /** Incremented when the office changes the date or installer, or resets the status to scheduled. */
  visit: z.int(),
  pastVisits: z.array(pastVisitSchema).default([]),
  /** The latest `date` in `pastVisits`; stored because Firestore cannot filter inside a list. */
  latestPastVisitDate: dateSchema.nullable().default(null),
  lastFeedbackId: idSchema.nullable().default(null),
  createdAt: instantSchema,
  /** Set by every change to the job or its records that a phone must pull. */
  updatedAt: instantSchema,

  /** The id of the first job in a chain of follow-up visits. */
  orderId: idSchema,
  previousJobId: idSchema.nullable().default(null),
  followUpJobId: idSchema.nullable().default(null),
  earlierReports: z.array(earlierReportSchema).default([]),

  /** When a phone of the present installer confirmed that it holds this emergency job. */
  deliveredAt: instantSchema.nullable().default(null),
  /** Whether the office has dealt with the present status. Every status change resets it. */
  isStatusHandled: z.boolean().default(false),
  /** Keys of handled alerts that do not depend on the status, such as overlapping slots. */
  handledAlertKeys: z.array(z.string()).default([]),

  /** Photos, and steps whose note, the office has excluded from the report. */
  excludedRecordIds: z.array(idSchema).default([]),
  /** Visits that gained a step, photo or signature after their last export. */
  unexportedVisits: z.array(z.int()).default([]),
  /** Equals `unexportedVisits.length > 0`; stored because Firestore cannot filter on a length. */
  needsExport: z.boolean().default(false),
  exportedAt: instantSchema.nullable().default(null),
  /** The last export of each exported visit, which warns against invoicing a visit twice. */
  visitExports: z.array(z.object({ visit: z.int(), exportedAt: instantSchema })).default([]),
});
export type Job = z.infer<typeof jobSchema>;

export function formatAddress(job: Pick<Job, 'street' | 'postcode' | 'city'>): string {
  return `${job.street}, ${job.postcode} ${job.city}`;
}
