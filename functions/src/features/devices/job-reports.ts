import type { DeviceCheckRequest } from '@glazeday/domain/api/device';
import { siteRecordSchema } from '@glazeday/domain/feedback';
import { jobSchema, type Job } from '@glazeday/domain/job';
import { FieldValue } from 'firebase-admin/firestore';
import { getCollection, parseDocuments } from '../../core/documents';
import { retryOnConflict } from '../../core/retry-on-conflict';

/** An upload marks its visit as unexported, but an export can run before the record follows. */
async function findVisitsWithLateEvidence({ id, exportedAt }: Job): Promise<number[]> {
  if (!exportedAt) return [];
  const snapshots = await Promise.all([
    getCollection('photos').where('jobId', '==', id).get(),
    getCollection('signatures').where('jobId', '==', id).get(),
  ]);
  return snapshots
    .flatMap((snapshot) => parseDocuments(siteRecordSchema, snapshot))
    .filter((record) => record.receivedAt !== null && record.receivedAt > exportedAt)
    .map((record) => record.visit);
}

/** Makes the job's other phones pull. Ignores a job that `installerId` has never had. */
export async function markJobChanged(installerId: string, jobId: string): Promise<void> {
  const snapshot = await getCollection('jobs').doc(jobId).get();
  const job = jobSchema.optional().parse(snapshot.data());
  if (!job?.installerIds.includes(installerId)) return;

  const visits = await findVisitsWithLateEvidence(job);
  await snapshot.ref.update({
    updatedAt: FieldValue.serverTimestamp(),
    ...(visits.length > 0 && {
      needsExport: true,
      unexportedVisits: FieldValue.arrayUnion(...visits),
    }),
  });
}

/** Counts only if the present installer's phone holds the present version of the emergency job. */
export function markJobDelivered(
  installerId: string,
  { jobId, version }: DeviceCheckRequest['receivedJobs'][number],
): Promise<void> {
  return retryOnConflict(async () => {
    const snapshot = await getCollection('jobs').doc(jobId).get();
    const job = jobSchema.optional().parse(snapshot.data());
    if (job?.installerId !== installerId || job.version !== version) return;
    if (job.priority !== 'emergency' || job.deliveredAt) return;

    await snapshot.ref.update(
      { deliveredAt: FieldValue.serverTimestamp(), updatedAt: FieldValue.serverTimestamp() },
      { lastUpdateTime: snapshot.updateTime },
    );
  });
}
