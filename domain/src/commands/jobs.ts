import { z } from 'zod';
import {
  createRequiredTextSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  timeSchema,
} from '../fields';
import { prioritySchema } from '../job';
import { MAX_WORK_DESCRIPTION_LENGTH } from '../signature';
import { jobStatusSchema } from '../statuses';
import { createPhoneSchema } from './phone-field';

/** A date input reads the typed year "27" as 0027, which would hide the job from every day. */
const jobDateSchema = dateSchema.startsWith('20', 'invalid_date');

/** The job fields that the office edits. `country` is the company's, for national phone numbers. */
export function createJobFieldsSchema(country: string) {
  return z
    .object({
      reference: createRequiredTextSchema(40),
      installerId: idSchema,
      date: jobDateSchema,
      slotStart: timeSchema,
      slotEnd: timeSchema,
      street: createRequiredTextSchema(120),
      postcode: createRequiredTextSchema(12),
      city: createRequiredTextSchema(80),
      contactName: createRequiredTextSchema(120),
      contactPhone: createPhoneSchema(country),
      priority: prioritySchema,
      workDescription: createTextSchema(MAX_WORK_DESCRIPTION_LENGTH),
      notes: createTextSchema(2000),
    })
    .refine((fields) => fields.slotStart !== fields.slotEnd, {
      path: ['slotEnd'],
      error: 'empty_slot',
    });
}
export type JobFields = z.output<ReturnType<typeof createJobFieldsSchema>>;

type Assignment = Pick<JobFields, 'date' | 'installerId'>;

export function startsNewVisit(current: Assignment, edited: Assignment): boolean {
  return edited.date !== current.date || edited.installerId !== current.installerId;
}

/** The console generates `jobId` when the form opens, so a repeated submit creates one job. */
export function createNewJobSchema(country: string) {
  return z.object({ jobId: idSchema, fields: createJobFieldsSchema(country) });
}

export function createJobUpdateSchema(country: string) {
  return createNewJobSchema(country).extend({
    expectedVersion: z.int(),
    /** Checked only if the edit starts a new visit, because only then does the status change. */
    expectedStatus: jobStatusSchema.default('scheduled'),
  });
}

export function createFollowUpSchema(country: string) {
  return createNewJobSchema(country).extend({ previousJobId: idSchema });
}

/** Cancels a job or corrects its status. */
export const jobStatusChangeSchema = z.object({
  jobId: idSchema,
  expectedStatus: jobStatusSchema,
  status: jobStatusSchema,
  reason: createRequiredTextSchema(500),
});

export const recordExclusionSchema = z.object({
  jobId: idSchema,
  recordId: idSchema,
  isExcluded: z.boolean(),
});

export const handledAlertSchema = z.discriminatedUnion('target', [
  z.object({ target: z.literal('status'), jobId: idSchema, expectedStatus: jobStatusSchema }),
  z.object({ target: z.literal('key'), jobId: idSchema, key: z.string().max(200) }),
  z.object({ target: z.enum(['feedback', 'signatures']), jobId: idSchema, recordId: idSchema }),
]);

export interface JobCommands {
  createJob: { input: z.input<ReturnType<typeof createNewJobSchema>>; result: null };
  updateJob: { input: z.input<ReturnType<typeof createJobUpdateSchema>>; result: null };
  bookFollowUp: { input: z.input<ReturnType<typeof createFollowUpSchema>>; result: null };
  setJobStatus: { input: z.input<typeof jobStatusChangeSchema>; result: null };
  setRecordExcluded: { input: z.input<typeof recordExclusionSchema>; result: null };
  markAlertHandled: { input: z.input<typeof handledAlertSchema>; result: null };
}
