import { BackendError } from '../backend/backend';
import { runWithDeadline, type SendRequest } from './deadline';
import type { CancelTimer, ResolvedDependencies } from './dependencies';

/** Prevents a retry loop on a network that lets some requests through and blocks others. */
const RECOVERY_COOLDOWN_MS = 1000;

interface NetworkListeners {
  onOfflineChange: (isOffline: boolean) => void;
  /** Called when a request succeeds after a network failure. */
  onRecovery: () => void;
}

/** Runs a session's requests and derives the connection state from their results. */
export interface Network {
  runRequest<Result>(sendRequest: SendRequest<Result>, timeoutMs?: number): Promise<Result>;
  abortRequests(): void;
  /** Aborts running requests. Later requests reject. */
  close(): void;
}

function isConnectionFailure(error: unknown): boolean {
  return error instanceof BackendError && (error.kind === 'network' || error.kind === 'timeout');
}

export function createNetwork(
  { clock, timeouts }: ResolvedDependencies,
  { onOfflineChange, onRecovery }: NetworkListeners,
): Network {
  const controllers = new Set<AbortController>();
  let hasFailed = false;
  let isClosed = false;
  let cancelCooldown: CancelTimer | null = null;

  function handleSuccess(): void {
    onOfflineChange(false);
    if (!hasFailed || cancelCooldown) return;
    hasFailed = false;
    cancelCooldown = clock.setTimer(() => (cancelCooldown = null), RECOVERY_COOLDOWN_MS);
    onRecovery();
  }

  function abortRequests(): void {
    for (const controller of controllers) controller.abort();
  }

  return {
    async runRequest(sendRequest, timeoutMs = timeouts.requestMs) {
      if (isClosed) throw new BackendError('network', 'The session is closed');
      const controller = new AbortController();
      controllers.add(controller);
      try {
        const result = await runWithDeadline(sendRequest, timeoutMs, controller);
        handleSuccess();
        return result;
      } catch (error) {
        if (isConnectionFailure(error)) {
          hasFailed = true;
          onOfflineChange(true);
        }
        throw error;
      } finally {
        controllers.delete(controller);
      }
    },

    abortRequests,

    close() {
      isClosed = true;
      cancelCooldown?.();
      abortRequests();
    },
  };
}
