import { createFollowUpSchema } from '@glazeday/domain/commands/jobs';
import type { Job } from '@glazeday/domain/job';
import { FOLLOW_UP_STATUSES } from '@glazeday/domain/statuses';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { requireActiveInstaller } from '../../core/active-installer';
import { writeAuditEntry } from '../../core/audit';
import { createRefusal, parseInput } from '../../core/errors';
import { buildJobDocument } from '../../core/new-job';
import type { CommandContext } from '../../core/office-command';
import { readEarlierReports } from './earlier-reports';
import { commitAndPush, findJob, getJobReference, readJob } from './job-transaction';
import { applyRepeatedSubmit } from './save-job';

export function bookFollowUp(input: unknown, context: CommandContext) {
  const schema = createFollowUpSchema(context.settings.country);
  const { jobId, previousJobId, fields } = parseInput(schema, input);
  return commitAndPush(context, async (transaction) => {
    const existingJob = await findJob(transaction, jobId);
    if (existingJob) return applyRepeatedSubmit(transaction, context, existingJob, fields);

    const previousJob = await readJob(transaction, previousJobId);
    await requireFollowUpAllowed(transaction, previousJob);
    await requireActiveInstaller(transaction, fields.installerId);
    const earlierReports = await readEarlierReports(transaction, previousJob);

    transaction.create(getJobReference(jobId), {
      ...buildJobDocument(jobId, fields),
      orderId: previousJob.orderId,
      previousJobId,
      earlierReports,
    });
    transaction.update(getJobReference(previousJobId), {
      followUpJobId: jobId,
      isStatusHandled: true,
      updatedAt: FieldValue.serverTimestamp(),
    });
    writeAuditEntry(transaction, context, { jobId, installerId: fields.installerId });
    writeAuditEntry(transaction, context, {
      jobId: previousJobId,
      installerId: previousJob.installerId,
    });
    return [fields.installerId];
  });
}

async function requireFollowUpAllowed(transaction: Transaction, job: Job): Promise<void> {
  if (!FOLLOW_UP_STATUSES.includes(job.status)) {
    throw createRefusal('status_conflict', `Job status ${job.status} allows no follow-up`);
  }
  if (job.followUpJobId === null) return;
  const followUpJob = await readJob(transaction, job.followUpJobId);
  if (followUpJob.status !== 'cancelled') {
    throw createRefusal('follow_up_exists', `Job ${job.id} has the follow-up ${followUpJob.id}`);
  }
}
