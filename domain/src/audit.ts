import { z } from 'zod';
import { idSchema, instantSchema } from './fields';

const auditValueSchema = z.union([z.string(), z.number(), z.boolean(), z.null()]);

export const fieldChangeSchema = z.object({
  field: z.string(),
  from: auditValueSchema,
  to: auditValueSchema,
});
export type FieldChange = z.infer<typeof fieldChangeSchema>;

/** Lists the fields of `after` whose value differs from `before`. */
export function getFieldChanges<Fields extends Record<string, FieldChange['to']>>(
  before: NoInfer<Fields>,
  after: Fields,
): FieldChange[] {
  return Object.entries(after)
    .map(([field, to]) => ({ field, from: before[field] ?? null, to }))
    .filter(({ from, to }) => from !== to);
}

/** Refers to installers and devices by id only, never by name or contact details. */
export const auditEntrySchema = z.object({
  id: z.string(),
  /** The name of the office command. */
  command: z.string(),
  actorEmail: z.string(),
  jobId: idSchema.nullable(),
  installerId: idSchema.nullable(),
  changes: z.array(fieldChangeSchema),
  reason: z.string().nullable(),
  createdAt: instantSchema,
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;
