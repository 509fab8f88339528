import type { Feedback } from '@glazeday/domain/feedback';
import { updateRow, type StoreDraft } from '../storage/store-data';
import type { RejectionReason, SiteRecord, WaitReason } from './engine-types';
import { isPending, isRejected, isStepApplicable } from './selectors';

const INITIAL_QUEUE_FIELDS = {
  sequence: 0,
  attempts: 0,
  waitReason: null,
  rejectionReason: null,
  isOnServer: false,
  needsJobUpdate: false,
};

export function enqueueItem(draft: StoreDraft, item: SiteRecord): void {
  const lastSequence = [...draft.records.values()].reduce(
    (maximum, { sequence }) => Math.max(maximum, sequence),
    0,
  );
  draft.records.set(item.record.id, {
    ...INITIAL_QUEUE_FIELDS,
    ...item,
    sequence: lastSequence + 1,
  });
}

export function recordFailedAttempt(draft: StoreDraft, id: string, waitReason: WaitReason): void {
  const item = draft.records.get(id);
  if (!item || !isPending(item)) return;
  updateRow(draft.records, id, { attempts: item.attempts + 1, waitReason });
}

/** Returns a copy of `item` whose record has `changes`. */
export function withRecordChanges<Item extends SiteRecord>(
  item: Item,
  changes: Partial<Item['record']>,
): Item {
  return { ...item, record: { ...item.record, ...changes } };
}

/** Takes the item out of its lane, keeps it in the store and notifies the installer. */
function rejectItem(draft: StoreDraft, id: string, rejectionReason: RejectionReason): void {
  const item = draft.records.get(id);
  if (!item) return;
  draft.records.set(id, {
    ...withRecordChanges(item, { syncState: 'rejected' }),
    waitReason: null,
    rejectionReason,
  });
  draft.notices.set(`item_rejected:${id}`, {
    type: 'item_rejected',
    jobId: item.record.jobId,
    recordId: id,
  });
}

/** Repeats the server's status change locally, unless a pull has already delivered it. */
function applyConfirmedStep(draft: StoreDraft, step: Feedback): void {
  const job = draft.jobs.get(step.jobId)?.job;
  if (!job || !step.toStatus || !isStepApplicable(step, job)) return;
  if (step.receivedAt && step.receivedAt <= job.updatedAt) return;

  updateRow(draft.jobs, job.id, {
    job: { ...job, status: step.toStatus, lastFeedbackId: step.id },
  });
  draft.properties.knownRevision = null;
}

/** Stores a record that the server holds, and settles the queue item with the same id. */
export function storeServerRecord(draft: StoreDraft, serverItem: SiteRecord): void {
  const { id } = serverItem.record;
  const localItem = draft.records.get(id);
  draft.records.set(id, { ...INITIAL_QUEUE_FIELDS, ...localItem, ...serverItem, isOnServer: true });
  if (!localItem || localItem.isOnServer) return;

  const isAppliedStep = serverItem.kind === 'feedback' && !isRejected(serverItem);
  updateRow(draft.records, id, {
    waitReason: null,
    rejectionReason: null,
    needsJobUpdate: !isAppliedStep,
  });
  if (isAppliedStep) applyConfirmedStep(draft, serverItem.record);
  if (isRejected(serverItem)) rejectItem(draft, id, 'job_changed');
}

/** Stores the result of a send, unless a pull has settled the item meanwhile. */
export function settleItem(
  draft: StoreDraft,
  id: string,
  result: SiteRecord | RejectionReason,
): void {
  const item = draft.records.get(id);
  if (!item || !isPending(item)) return;
  if (typeof result === 'string') rejectItem(draft, id, result);
  else storeServerRecord(draft, result);
}
