import { getFieldChanges } from '@glazeday/domain/audit';
import type { JobFields } from '@glazeday/domain/commands/jobs';
import { formatPhoneNumber } from '@glazeday/domain/phone-number';

export interface ConcurrentChange {
  field: keyof JobFields;
  storedValue: string;
  /** True if this dispatcher entered a different value, which the form keeps. */
  isOverridden: boolean;
}

export function toFormValues(job: JobFields): JobFields {
  return {
    reference: job.reference,
    installerId: job.installerId,
    date: job.date,
    slotStart: job.slotStart,
    slotEnd: job.slotEnd,
    street: job.street,
    postcode: job.postcode,
    city: job.city,
    contactName: job.contactName,
    contactPhone: formatPhoneNumber(job.contactPhone),
    priority: job.priority,
    workDescription: job.workDescription,
    notes: job.notes,
  };
}

/** A three-way merge by field: the form takes `stored`, except where `entered` differs from `base`. */
export function mergeJobEdits(base: JobFields, entered: JobFields, stored: JobFields) {
  const enteredChanges = getFieldChanges(base, entered).map(
    ({ field, to }) => [field, to] as const,
  );
  const values: JobFields = { ...stored, ...Object.fromEntries(enteredChanges) };
  const changes = getFieldChanges(base, stored).map((change): ConcurrentChange => {
    const field = change.field as keyof JobFields;
    return { field, storedValue: stored[field], isOverridden: values[field] !== stored[field] };
  });
  return { values, changes };
}
