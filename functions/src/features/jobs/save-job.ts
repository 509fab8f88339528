import { getFieldChanges } from '@glazeday/domain/audit';
import {
  createJobUpdateSchema,
  createNewJobSchema,
  startsNewVisit,
  type JobFields,
} from '@glazeday/domain/commands/jobs';
import type { Job } from '@glazeday/domain/job';
import { createSearchTokens } from '@glazeday/domain/job-search';
import type { JobStatus } from '@glazeday/domain/statuses';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { requireActiveInstaller } from '../../core/active-installer';
import { writeAuditEntry } from '../../core/audit';
import { createRefusal, parseInput } from '../../core/errors';
import { buildJobDocument, INITIAL_JOB_VERSION } from '../../core/new-job';
import type { CommandContext } from '../../core/office-command';
import {
  buildNextVisit,
  commitAndPush,
  findJob,
  getJobReference,
  readJob,
  requireStatus,
} from './job-transaction';

interface JobEdit {
  fields: JobFields;
  expectedVersion: number;
  expectedStatus: JobStatus;
}

export function createJob(input: unknown, context: CommandContext) {
  const { jobId, fields } = parseInput(createNewJobSchema(context.settings.country), input);
  return commitAndPush(context, async (transaction) => {
    const existingJob = await findJob(transaction, jobId);
    if (existingJob) return applyRepeatedSubmit(transaction, context, existingJob, fields);

    await requireActiveInstaller(transaction, fields.installerId);
    transaction.create(getJobReference(jobId), buildJobDocument(jobId, fields));
    writeAuditEntry(transaction, context, { jobId, installerId: fields.installerId });
    return [fields.installerId];
  });
}

export function updateJob(input: unknown, context: CommandContext) {
  const { jobId, ...edit } = parseInput(createJobUpdateSchema(context.settings.country), input);
  return commitAndPush(context, async (transaction) =>
    applyEdit(transaction, context, await readJob(transaction, jobId), edit),
  );
}

/** A retry after a lost response may carry corrected `fields`, so it counts as the first edit. */
export function applyRepeatedSubmit(
  transaction: Transaction,
  context: CommandContext,
  job: Job,
  fields: JobFields,
) {
  return applyEdit(transaction, context, job, {
    fields,
    expectedVersion: INITIAL_JOB_VERSION,
    expectedStatus: 'scheduled',
  });
}

/** Returns the ids of the installers that the edit affects. */
async function applyEdit(
  transaction: Transaction,
  context: CommandContext,
  job: Job,
  { fields, expectedVersion, expectedStatus }: JobEdit,
): Promise<string[]> {
  const isNewVisit = startsNewVisit(job, fields);
  const status: JobStatus = isNewVisit ? 'scheduled' : job.status;
  const changes = getFieldChanges(job, { ...fields, status });
  // Checked before the version, so that repeating a stored edit is not a conflict.
  if (changes.length === 0) return [];

  if (job.version !== expectedVersion) {
    throw createRefusal(
      'version_conflict',
      `Job version is ${job.version}, not ${expectedVersion}`,
    );
  }
  if (isNewVisit) {
    requireStatus(job, expectedStatus);
    await requireActiveInstaller(transaction, fields.installerId);
  }

  const isSlotChanged = fields.slotStart !== job.slotStart || fields.slotEnd !== job.slotEnd;
  transaction.update(getJobReference(job.id), {
    ...fields,
    ...(isSlotChanged && { handledAlertKeys: [] }),
    ...(fields.priority !== job.priority && { deliveredAt: null }),
    ...(isNewVisit && buildNextVisit(job)),
    installerIds: FieldValue.arrayUnion(fields.installerId),
    searchTokens: createSearchTokens(fields),
    version: job.version + 1,
    updatedAt: FieldValue.serverTimestamp(),
  });
  writeAuditEntry(transaction, context, {
    jobId: job.id,
    installerId: fields.installerId,
    changes,
  });
  return [job.installerId, fields.installerId];
}
