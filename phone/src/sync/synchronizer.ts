import type { StoredRecord } from '../storage/store-data';
import type { Authenticator } from './authenticator';
import type { CancelTimer } from './dependencies';
import {
  selectRecordsNeedingJobUpdate,
  selectUndeliveredEmergencies,
  type DeviceStatus,
} from './device-check';
import { createLanes } from './lanes';
import type { MediaFiles } from './media-files';
import { createMediaSender } from './media-sender';
import { createPuller, needsPull } from './puller';
import { removeExpiredFileRows, removeExpiredJobs } from './retention';
import { isPending, selectRecords } from './selectors';
import type { SessionContext } from './session-context';
import { createStepSender } from './step-sender';

const DEVICE_CHECK_INTERVAL_MS = 10_000;
/** The system reports no event when the uplink of a connected network returns. */
const RECONNECT_CHECK_INTERVAL_MS = 2000;

/** Decides when the queue, the device check, the pull and the clean-up run. */
export function createSynchronizer(
  context: SessionContext,
  authenticator: Authenticator,
  mediaFiles: MediaFiles,
) {
  const { store, clock, reportError } = context;
  const pullChanges = createPuller(context, authenticator);
  const sendStep = createStepSender(context, authenticator, reloadSchedule);
  const sendMedia = createMediaSender(context, authenticator);
  const lanes = createLanes(context, { sendItem, onIdle: reportSentRecords });
  const runningSyncs = new Set<Promise<void>>();
  let isPolling = false;
  let cancelPoll: CancelTimer | undefined;

  function sendItem(item: StoredRecord) {
    if (item.kind !== 'feedback') return sendMedia(item);
    return sendStep({ ...item.record, attempts: item.attempts + 1 });
  }

  async function reloadSchedule(): Promise<void> {
    await pullChanges(await authenticator.checkDevice());
  }

  function reportSentRecords(): void {
    if (selectRecordsNeedingJobUpdate(store.getData()).length > 0) void checkAndPull();
  }

  /** Expiry uses the server's time, so a wrong device clock deletes nothing. */
  async function finishSync({ serverTime }: DeviceStatus): Promise<void> {
    const expiredFileCount = await store.update((draft) => {
      draft.properties.lastSyncedAt = serverTime;
      removeExpiredJobs(draft);
      return removeExpiredFileRows(draft, Date.parse(serverTime));
    });
    if (expiredFileCount > 0) await mediaFiles.removeOrphanFiles();
  }

  function schedulePoll(delayMs: number): void {
    cancelPoll?.();
    if (isPolling) cancelPoll = clock.setTimer(() => void checkAndPull(), delayMs);
  }

  function hasPendingItems(): boolean {
    return selectRecords(store.getData(), isPending).length > 0;
  }

  async function applyStatus(status: DeviceStatus): Promise<void> {
    const isOutdated = needsPull(store.getData(), status);
    if (isOutdated) await pullChanges(status);
    await finishSync(status);
    // The office is waiting to learn that an emergency has reached the phone.
    if (isOutdated && selectUndeliveredEmergencies(store.getData()).length > 0) {
      await authenticator.checkDevice();
    }
  }

  async function runSync(): Promise<void> {
    const status = await authenticator.checkDevice().catch(reportError);
    if (status) await applyStatus(status).catch(reportError);
    const isQueueBlocked = !status && hasPendingItems();
    schedulePoll(isQueueBlocked ? RECONNECT_CHECK_INTERVAL_MS : DEVICE_CHECK_INTERVAL_MS);
  }

  /** Leaves the lanes' backoff alone, and never rejects. */
  function checkAndPull(): Promise<void> {
    const sync = runSync().finally(() => runningSyncs.delete(sync));
    runningSyncs.add(sync);
    return sync;
  }

  /** A lane that finishes can start a sync, and a sync that succeeds can wake the lanes. */
  async function waitUntilIdle(): Promise<void> {
    do {
      await Promise.all(runningSyncs);
      await lanes.waitUntilIdle();
    } while (runningSyncs.size > 0);
  }

  function syncNow(): Promise<void> {
    // The check starts first so that lanes without a sign-in share its custom token.
    const sync = checkAndPull();
    lanes.wakeLanes();
    return sync;
  }

  async function drainQueue(): Promise<void> {
    const hadPendingItems = hasPendingItems();
    await syncNow();
    await waitUntilIdle();
    if (!hadPendingItems) return;
    // Reports the new unsent count before the system suspends the app.
    await checkAndPull();
    await waitUntilIdle();
  }

  function setPolling(isEnabled: boolean): void {
    isPolling = isEnabled;
    schedulePoll(DEVICE_CHECK_INTERVAL_MS);
  }

  return { lanes, checkAndPull, syncNow, drainQueue, setPolling };
}
