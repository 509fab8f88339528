import type { StoreApi } from 'zustand/vanilla';
import { BackendError } from '../backend/backend';
import type { Activation } from '../storage/device-storage';
import { createAuthenticator } from './authenticator';
import type { ResolvedDependencies } from './dependencies';
import { createDeviceCheck } from './device-check';
import type { EngineState } from './engine-types';
import { createMediaFiles } from './media-files';
import { createMediaLoader } from './media-loader';
import { createNetwork } from './network';
import { startPushRegistration } from './push-registration';
import { createRecorder } from './recorder';
import type { SessionContext } from './session-context';
import { startStatePublisher } from './state-publisher';
import { createSynchronizer } from './synchronizer';

interface SessionOptions {
  activation: Activation;
  /** The token of the activation response, or null after a restart. */
  customToken: string | null;
  state: StoreApi<EngineState>;
  onLocked: () => Promise<void>;
}

export type Session = ReturnType<typeof createSession>;

/** Connects the parts that work on one activation. After `close`, none of them can write. */
export function createSession(
  dependencies: ResolvedDependencies,
  { activation, customToken, state, onLocked }: SessionOptions,
) {
  const { store, credentials } = activation;
  let isClosed = false;
  let wasNetworkAvailable = true;

  const publisher = startStatePublisher(state, store, dependencies.clock);
  const network = createNetwork(dependencies, {
    onOfflineChange: publisher.setOffline,
    onRecovery: wakeLanes,
  });
  const context: SessionContext = {
    ...dependencies,
    ...activation,
    network,
    publisher,
    reportError,
  };
  const push = startPushRegistration(context, () => void syncNow());
  const sendDeviceCheck = createDeviceCheck(context, { getPushToken: push.getToken, onLocked });
  const authenticator = createAuthenticator(context, sendDeviceCheck, customToken);
  const mediaFiles = createMediaFiles(context);
  const synchronizer = createSynchronizer(context, authenticator, mediaFiles);
  const { lanes } = synchronizer;
  mediaFiles.removeOrphanFiles().catch(reportError);

  /** Failed requests, and work that `close` interrupts, are expected. */
  function reportError(error: unknown): void {
    if (!isClosed && !(error instanceof BackendError)) dependencies.reportError(error);
  }

  function wakeLanes(): void {
    lanes.wakeLanes();
  }

  function syncNow(): Promise<void> {
    push.ensureToken();
    return synchronizer.syncNow();
  }

  function setForeground(isForeground: boolean): void {
    publisher.refreshDate();
    synchronizer.setPolling(isForeground);
  }

  function setNetworkAvailable(isAvailable: boolean): void {
    // Requests from before the outage would otherwise block their lanes until the deadline.
    if (isAvailable && !wasNetworkAvailable) network.abortRequests();
    wasNetworkAvailable = isAvailable;
    if (isAvailable) {
      void syncNow();
    } else {
      // The hint can be wrong, in which case the check succeeds and clears the flag.
      publisher.setOffline(true);
      void synchronizer.checkAndPull();
    }
  }

  async function requestDeletion(): Promise<void> {
    const { requestedAt } = await network.runRequest(() =>
      dependencies.backend.requestDeletion(credentials),
    );
    await store.update(({ properties }) => {
      properties.profile &&= { ...properties.profile, deletionRequestedAt: requestedAt };
    });
  }

  async function close(): Promise<void> {
    isClosed = true;
    publisher.stop();
    push.stop();
    synchronizer.setPolling(false);
    lanes.stop();
    network.close();
    authenticator.signOut();
    await mediaFiles.close();
    await store.close();
  }

  return {
    ...createRecorder(context, mediaFiles, (jobId) => lanes.startLane(jobId)),
    store,
    sendingIds: lanes.sendingIds,
    getMediaUri: createMediaLoader(context, authenticator, mediaFiles),
    drainQueue: synchronizer.drainQueue,
    syncNow,
    setForeground,
    setNetworkAvailable,
    requestDeletion,
    close,
  };
}
