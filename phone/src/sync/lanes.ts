import { BackendError } from '../backend/backend';
import type { StoredRecord } from '../storage/store-data';
import { getBackoffDelayMs } from './backoff';
import type { CancelTimer } from './dependencies';
import type { RejectionReason, SiteRecord } from './engine-types';
import { recordFailedAttempt, settleItem } from './queue';
import { isPending, selectJobRecords, selectRecords } from './selectors';
import type { SessionContext } from './session-context';

interface LaneOptions {
  /** Resolves to the server's record or to a final rejection. Rejects if a retry may succeed. */
  sendItem: (item: StoredRecord) => Promise<SiteRecord | RejectionReason>;
  /** Called when every lane is empty or in backoff. */
  onIdle: () => void;
}

/** Each job is a lane that sends its items one at a time, oldest first. Lanes run concurrently. */
export interface Lanes {
  sendingIds: ReadonlySet<string>;
  /** Does nothing if the lane is running or in backoff. */
  startLane(jobId: string): void;
  /** Ends every backoff. An attempt that is running now is repeated at once if it fails. */
  wakeLanes(): void;
  waitUntilIdle(): Promise<void>;
  stop(): void;
}

export function createLanes(
  { store, clock, publisher, reportError }: SessionContext,
  { sendItem, onIdle }: LaneOptions,
): Lanes {
  const runningAttempts = new Map<string, Promise<void>>();
  const backoffTimers = new Map<string, CancelTimer>();
  const sendingIds = new Set<string>();
  let wakeCount = 0;
  let isStopped = false;

  /** Resolves to whether the item has left the lane. */
  async function trySendItem(item: StoredRecord): Promise<boolean> {
    const { id } = item.record;
    try {
      const result = await sendItem(item);
      await store.update((draft) => settleItem(draft, id, result));
      return true;
    } catch (error) {
      reportError(error);
      const waitReason = error instanceof BackendError ? error.kind : 'server';
      await store.update((draft) => recordFailedAttempt(draft, id, waitReason)).catch(reportError);
      return false;
    }
  }

  function startBackoff(jobId: string, failureCount: number): void {
    const cancelTimer = clock.setTimer(() => {
      backoffTimers.delete(jobId);
      startLane(jobId);
    }, getBackoffDelayMs(failureCount));
    backoffTimers.set(jobId, cancelTimer);
  }

  function cancelBackoffs(): void {
    for (const cancelTimer of backoffTimers.values()) cancelTimer();
    backoffTimers.clear();
  }

  async function runAttempt(item: StoredRecord): Promise<void> {
    const { id, jobId } = item.record;
    const initialWakeCount = wakeCount;
    sendingIds.add(id);
    const isSettled = await trySendItem(item);
    sendingIds.delete(id);
    runningAttempts.delete(jobId);
    if (isStopped) return;

    if (isSettled || wakeCount !== initialWakeCount) startLane(jobId);
    else startBackoff(jobId, item.attempts + 1);
    publisher.incrementDataVersion();
    if (runningAttempts.size === 0) onIdle();
  }

  function startLane(jobId: string): void {
    if (isStopped || runningAttempts.has(jobId) || backoffTimers.has(jobId)) return;
    const item = selectJobRecords(store.getData(), jobId).find(isPending);
    if (!item) return;
    runningAttempts.set(jobId, runAttempt(item));
    publisher.incrementDataVersion();
  }

  return {
    sendingIds,
    startLane,

    wakeLanes() {
      wakeCount += 1;
      cancelBackoffs();
      for (const { record } of selectRecords(store.getData(), isPending)) startLane(record.jobId);
    },

    async waitUntilIdle() {
      while (runningAttempts.size > 0) await Promise.all(runningAttempts.values());
    },

    stop() {
      isStopped = true;
      cancelBackoffs();
    },
  };
}
