import { dateSchema, idSchema, timeSchema } from '@glazeday/domain/fields';
import type { Job } from '@glazeday/domain/job';
import { jobStatusSchema } from '@glazeday/domain/statuses';
import { z } from 'zod';

const CURSOR_SEPARATOR = '_';

const cursorSchema = z
  .string()
  .transform((text) => text.split(CURSOR_SEPARATOR))
  .pipe(z.tuple([dateSchema, timeSchema, idSchema]));

/** The job list's URL parameters. An invalid value is ignored. */
export const jobFiltersSchema = z.object({
  search: z.string().optional(),
  installer: idSchema.optional().catch(undefined),
  status: jobStatusSchema.optional().catch(undefined),
  from: dateSchema.optional().catch(undefined),
  to: dateSchema.optional().catch(undefined),
  /** The sort values of the previous page's last job. */
  after: cursorSchema.optional().catch(undefined),
});
export type JobFilters = z.infer<typeof jobFiltersSchema>;

export function formatCursor(job: Job): string {
  return [job.date, job.slotStart, job.id].join(CURSOR_SEPARATOR);
}
