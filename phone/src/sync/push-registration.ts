import type { SessionContext } from './session-context';

export interface PushRegistration {
  getToken: () => string | null;
  /** Requests a token unless one exists or is being requested. */
  ensureToken: () => void;
  stop: () => void;
}

/** Calls `requestSync` for each message, and for a new token so that a device check delivers it. */
export function startPushRegistration(
  { pushChannel, reportError }: SessionContext,
  requestSync: () => void,
): PushRegistration {
  const unsubscribe = pushChannel?.onMessage(requestSync);
  let token: string | null = null;
  let isRegistering = false;

  async function registerToken(): Promise<void> {
    if (!pushChannel || token !== null || isRegistering) return;
    isRegistering = true;
    try {
      token = await pushChannel.register();
      requestSync();
    } finally {
      isRegistering = false;
    }
  }

  return {
    getToken: () => token,
    ensureToken: () => void registerToken().catch(reportError),
    stop: () => unsubscribe?.(),
  };
}
