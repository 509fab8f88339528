import { WATCH_PROTOCOL_VERSION, type WatchReply } from '@glazeday/domain/watch-messages';
import type { Unsubscribe, WatchLink } from '../../platform/ports';
import type { SyncEngine } from '../../sync/engine-types';
import { createSnapshotPublisher } from './snapshot-publisher';
import { handleWatchRequest } from './watch-requests';

/** Call at app start: iOS may launch the app in the background for a tap, with no screen mounted. */
export function startWatchBridge(
  engine: SyncEngine,
  link: WatchLink,
  reportError?: (error: unknown) => void,
): Unsubscribe {
  const publishSnapshot = createSnapshotPublisher(engine, link);

  function handleError(error: unknown): null {
    reportError?.(error);
    return null;
  }

  function handleStateChange() {
    publishSnapshot().catch(handleError);
  }

  async function answerRequest(json: unknown): Promise<string> {
    const result = await handleWatchRequest(engine, json).catch(handleError);
    const reply: WatchReply = {
      version: WATCH_PROTOCOL_VERSION,
      outcome: result?.outcome ?? 'unavailable',
      missing: result?.missing ?? [],
      snapshot: await publishSnapshot().catch(handleError),
    };
    return JSON.stringify(reply);
  }

  const unsubscribeFromRequests = link.onRequest(answerRequest);
  const unsubscribeFromState = engine.state.subscribe(handleStateChange);
  handleStateChange();

  return () => {
    unsubscribeFromRequests();
    unsubscribeFromState();
  };
}
