import { getScheduleWindow, isInWindow } from '@glazeday/domain/schedule-window';
import { getAllowedRules, getMissingRequirements } from '@glazeday/domain/step-rules';
import type { StoreData, StoredJob, StoredRecord } from '../storage/store-data';
import type {
  AllowedStep,
  JobDetail,
  LocalJob,
  Notice,
  QueueEntry,
  SiteRecord,
} from './engine-types';
import {
  getShownStatus,
  groupByKind,
  isPending,
  selectEvidence,
  selectJobRecords,
  selectRecords,
} from './selectors';

/** The `sending` state exists only in memory, so it cannot outlive a restart. */
function toSiteRecord({ kind, record }: StoredRecord, sendingIds: ReadonlySet<string>): SiteRecord {
  const isSending = record.syncState === 'queued' && sendingIds.has(record.id);
  return { kind, record: isSending ? { ...record, syncState: 'sending' } : record } as SiteRecord;
}

/** Device clocks can be wrong, so the history follows the server's clock and then the queue. */
function getHistoryTime({ record }: SiteRecord): number {
  return record.receivedAt ? Date.parse(record.receivedAt) : Number.MAX_SAFE_INTEGER;
}

export function toLocalJob(data: StoreData, { job, change }: StoredJob): LocalJob {
  const pendingItems = selectJobRecords(data, job.id).filter(isPending);
  const status = getShownStatus(job, pendingItems, data.properties.rules);
  return { ...job, status, change, pendingCount: pendingItems.length };
}

export function listJobs(data: StoreData, today: string): LocalJob[] {
  const scheduleWindow = getScheduleWindow(today);
  return [...data.jobs.values()]
    .filter(({ job, isInSchedule }) => isInSchedule && isInWindow(job.date, scheduleWindow))
    .map((storedJob) => toLocalJob(data, storedJob));
}

function listAllowedSteps(data: StoreData, job: LocalJob): AllowedStep[] {
  const evidence = { ...selectEvidence(data, job.id), visit: job.visit, note: null };
  return getAllowedRules(data.properties.rules, job.status).map((rule) => ({
    rule,
    missing: getMissingRequirements(rule, evidence),
  }));
}

export function getJobDetail(
  data: StoreData,
  jobId: string,
  sendingIds: ReadonlySet<string>,
): JobDetail | null {
  const storedJob = data.jobs.get(jobId);
  if (!storedJob) return null;

  const job = toLocalJob(data, storedJob);
  const history = selectJobRecords(data, jobId)
    .map((item) => toSiteRecord(item, sendingIds))
    .sort((left, right) => getHistoryTime(left) - getHistoryTime(right));
  const allowedSteps = storedJob.isInSchedule ? listAllowedSteps(data, job) : [];
  return { job, allowedSteps, ...groupByKind(history) };
}

export function listQueue(data: StoreData, sendingIds: ReadonlySet<string>): QueueEntry[] {
  const entries: QueueEntry[] = [];
  const jobIdsWithPendingItem = new Set<string>();

  for (const item of selectRecords(
    data,
    (item) => isPending(item) || item.rejectionReason !== null,
  )) {
    const job = data.jobs.get(item.record.jobId)?.job;
    if (!job) continue;
    const hasEarlierItem = isPending(item) && jobIdsWithPendingItem.has(job.id);
    if (isPending(item)) jobIdsWithPendingItem.add(job.id);
    entries.push({
      ...toSiteRecord(item, sendingIds),
      job,
      attempts: item.attempts,
      waitReason: hasEarlierItem ? 'earlier_item' : item.waitReason,
      rejectionReason: item.rejectionReason,
    });
  }
  return entries;
}

export function listNotices(data: StoreData): Notice[] {
  return [...data.notices].flatMap(([id, notice]): Notice[] => {
    const job = data.jobs.get(notice.jobId)?.job;
    if (!job) return [];
    if (notice.type !== 'item_rejected') return [{ id, job, type: notice.type }];

    const item = data.records.get(notice.recordId);
    if (!item?.rejectionReason) return [];
    return [{ id, job, type: notice.type, item, reason: item.rejectionReason }];
  });
}
