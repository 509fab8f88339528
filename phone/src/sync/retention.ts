import type { StoreData, StoredJob, StoredRecord, StoreDraft } from '../storage/store-data';
import { selectJobRecords } from './selectors';

const FILE_RETENTION_MS = 7 * 24 * 60 * 60 * 1000;

/** Also true for an item that the server refused, of which the phone has the only copy. */
function hasUnsentContent(item: StoredRecord): boolean {
  return !item.isOnServer && item.rejectionReason !== 'file_missing';
}

function isJobNeeded(data: StoreData, { job, isInSchedule }: StoredJob): boolean {
  return (
    isInSchedule ||
    data.properties.pendingCapture?.jobId === job.id ||
    [...data.notices.values()].some((notice) => notice.jobId === job.id) ||
    selectJobRecords(data, job.id).some((item) => hasUnsentContent(item) || item.needsJobUpdate)
  );
}

export function removeExpiredJobs(draft: StoreDraft): void {
  for (const [jobId, storedJob] of [...draft.jobs]) {
    if (isJobNeeded(draft, storedJob)) continue;
    for (const { record } of selectJobRecords(draft, jobId)) draft.records.delete(record.id);
    draft.jobs.delete(jobId);
  }
}

/** Removes only the rows, and returns their count. The caller then deletes the orphaned files. */
export function removeExpiredFileRows(draft: StoreDraft, serverTime: number): number {
  const expiredFiles = [...draft.files].filter(([, { recordId, storedAt }]) => {
    const item = draft.records.get(recordId);
    if (item && hasUnsentContent(item)) return false;
    // A clock that jumped ahead while offline leaves a `storedAt` in the future.
    return Math.abs(serverTime - storedAt) >= FILE_RETENTION_MS;
  });
  for (const [fileName] of expiredFiles) draft.files.delete(fileName);
  return expiredFiles.length;
}
