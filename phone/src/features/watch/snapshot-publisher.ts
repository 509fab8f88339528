import { WATCH_PROTOCOL_VERSION, type WatchSnapshot } from '@glazeday/domain/watch-messages';
import pLimit from 'p-limit';
import type { WatchLink } from '../../platform/ports';
import type { SyncEngine } from '../../sync/engine-types';
import { readWatchDay } from './watch-day';

/**
 * Returns a function that reads the current snapshot and publishes it if it has changed. It
 * resolves to null while the store is not open, so the watch keeps the day that it has.
 */
export function createSnapshotPublisher(engine: SyncEngine, link: WatchLink) {
  const launchId = new Date().toISOString();
  const runExclusively = pLimit(1);
  let sequence = 0;
  let publishedContent = '';
  let queuedUpdate: Promise<WatchSnapshot | null> | null = null;

  async function updateSnapshot(): Promise<WatchSnapshot | null> {
    queuedUpdate = null;
    const { phase: phoneState } = engine.state.getState();
    if (phoneState === 'starting' || phoneState === 'unavailable') return null;

    const day = await readWatchDay(engine);
    sequence += 1;
    const snapshot: WatchSnapshot = {
      version: WATCH_PROTOCOL_VERSION,
      launchId,
      sequence,
      phoneState,
      day,
    };
    const content = JSON.stringify({ phoneState, day });
    if (content !== publishedContent) {
      link.publishSnapshot(JSON.stringify(snapshot));
      publishedContent = content;
    }
    return snapshot;
  }

  // Calls that arrive during an update share the next one.
  return () => (queuedUpdate ??= runExclusively(updateSnapshot));
}
