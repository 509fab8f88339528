import {
  WATCH_PROTOCOL_VERSION,
  watchReplySchema,
  watchSnapshotSchema,
  type WatchSnapshot,
} from '@glazeday/domain/watch-messages';
import { startWatchBridge } from '../../phone/src/features/watch/watch-bridge';
import type { WatchLink } from '../../phone/src/platform/ports';
import type { SyncEngine } from '../../phone/src/sync/engine-types';

export function buildWatchTap(job, overrides = {}) {
  return {
    version: WATCH_PROTOCOL_VERSION,
    type: 'report_step',
    id: crypto.randomUUID(),
    jobId: job.id,
    step: 'arrived',
    fromStatus: job.status,
    visit: job.visit,
    ...overrides,
  };
}

/** Starts the real bridge over an in-memory link. */
export function connectTestWatch(engine: SyncEngine) {
  const snapshots: WatchSnapshot[] = [];
  let handleRequest;
  const link: WatchLink = {
    publishSnapshot: (json) => snapshots.push(watchSnapshotSchema.parse(JSON.parse(json))),
    onRequest(handler) {
      handleRequest = handler;
      return () => {};
    },
  };
  startWatchBridge(engine, link);

  async function sendPayload(payload: unknown) {
    return watchReplySchema.parse(JSON.parse(await handleRequest(payload)));
  }

  function sendRequest(request) {
    return sendPayload(JSON.stringify(request));
  }

  function refreshDay() {
    return sendRequest({ version: WATCH_PROTOCOL_VERSION, type: 'refresh' });
  }

  return { snapshots, sendPayload, sendRequest, refreshDay };
}
