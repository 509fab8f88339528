import { v5 as createNameBasedUuid } from 'uuid';
import type { JobFields } from '../commands/jobs';
import { toComparableText } from './cells';

const IMPORT_NAMESPACE = '0b8f6f0e-3c52-4d7a-8f41-6a2f9d5c7e13';

type IdentityFields = Pick<
  JobFields,
  'reference' | 'date' | 'slotStart' | 'street' | 'contactName'
>;

/**
 * Rows with equal keys describe the same job. The order number alone does not, because one order
 * can have several days, installers and sites. `installer` is a name or an id.
 */
export function getJobIdentityKey(job: IdentityFields, installer: string): string {
  const parts = [job.reference, job.date, job.slotStart, installer, job.street, job.contactName];
  return JSON.stringify(parts.map(toComparableText));
}

/** The id is derived from the row, so two imports that run at once create the job only once. */
export function getImportedJobId(fields: JobFields): string {
  return createNameBasedUuid(getJobIdentityKey(fields, fields.installerId), IMPORT_NAMESPACE);
}
