import { isDeepStrictEqual } from 'node:util';
import { uploadReceiptSchema } from '@glazeday/domain/api/media';
import { exportMarkSchema, type JobSnapshot } from '@glazeday/domain/commands/export';
import type { Job } from '@glazeday/domain/job';
import { getFirestore, type Transaction } from 'firebase-admin/firestore';
import pLimit from 'p-limit';
import { writeAuditEntry } from '../../core/audit';
import { getCollection, readJobDocuments } from '../../core/documents';
import { parseInput } from '../../core/errors';
import type { CommandContext } from '../../core/office-command';
import { createJobSnapshot, type JobRecords } from './job-report';
import { readJobRecords } from './read-records';

const TRANSACTION_CONCURRENCY = 10;

/** Returns the visits with an uploaded file whose record a device can still send. */
async function findVisitsAwaitingRecords(
  transaction: Transaction,
  { job, photos, signatures }: JobRecords,
): Promise<number[]> {
  const recordIds = new Set([...photos, ...signatures].map((record) => record.id));
  const receipts = await readJobDocuments(
    transaction,
    'uploadReceipts',
    uploadReceiptSchema,
    job.id,
  );
  const visits: number[] = [];
  for (const receipt of receipts.filter(({ id }) => !recordIds.has(id))) {
    const device = await transaction.get(getCollection('devices').doc(receipt.deviceId));
    if (device.get('state') === 'active') visits.push(receipt.visit);
  }
  return visits;
}

/** Omits `updatedAt` and `version`, so that an export causes no pull and no edit conflict. */
function buildExportUpdate(job: Job, exportedVisits: number[]) {
  const exportedAt = new Date();
  const unexportedVisits = job.unexportedVisits.filter((visit) => !exportedVisits.includes(visit));
  const otherExports = job.visitExports
    .filter(({ visit }) => !exportedVisits.includes(visit))
    .map((visitExport) => ({ ...visitExport, exportedAt: new Date(visitExport.exportedAt) }));
  return {
    exportedAt,
    unexportedVisits,
    needsExport: unexportedVisits.length > 0,
    visitExports: [...otherExports, ...exportedVisits.map((visit) => ({ visit, exportedAt }))],
  };
}

/** Marks the visits that are unchanged since `snapshot` and expect no further record. */
function markJobExported(snapshot: JobSnapshot, context: CommandContext) {
  const { jobId } = snapshot;
  return getFirestore().runTransaction(async (transaction) => {
    const records = await readJobRecords(transaction, jobId);
    const awaitingVisits = await findVisitsAwaitingRecords(transaction, records);
    const exportedVisits = createJobSnapshot(records)
      .visits.filter((current) => snapshot.visits.some((old) => isDeepStrictEqual(old, current)))
      .map(({ visit }) => visit)
      .filter((visit) => !awaitingVisits.includes(visit));
    if (exportedVisits.length === 0) return { jobId, needsExport: records.job.needsExport };

    const update = buildExportUpdate(records.job, exportedVisits);
    transaction.update(getCollection('jobs').doc(jobId), update);
    writeAuditEntry(transaction, context, { jobId });
    return { jobId, needsExport: update.needsExport };
  });
}

export async function markExported(input: unknown, context: CommandContext) {
  const { jobs } = parseInput(exportMarkSchema, input);
  const results = await pLimit(TRANSACTION_CONCURRENCY).map(jobs, (snapshot) =>
    markJobExported(snapshot, context),
  );
  return { pendingJobIds: results.filter((job) => job.needsExport).map((job) => job.jobId) };
}
