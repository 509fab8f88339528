import { BackendError, type SignedInClient } from '../backend/backend';
import type { DeviceStatus, SendDeviceCheck } from './device-check';
import type { SessionContext } from './session-context';

type SendSignedInRequest<Result> = (client: SignedInClient, signal: AbortSignal) => Promise<Result>;

/** Keeps one Firebase sign-in, which it gets by trading the device token in a device check. */
export interface Authenticator {
  /** Also starts a sign-in if there is none. */
  checkDevice(): Promise<DeviceStatus>;
  /** Signs in if needed. If the sign-in is refused, repeats the request once under a new one. */
  runRequest<Result>(sendRequest: SendSignedInRequest<Result>, timeoutMs?: number): Promise<Result>;
  signOut(): void;
}

function isSignInFailure(error: unknown): boolean {
  return error instanceof BackendError && error.kind === 'sign_in';
}

export function createAuthenticator(
  { backend, network, reportError }: SessionContext,
  sendDeviceCheck: SendDeviceCheck,
  initialCustomToken: string | null,
): Authenticator {
  let currentSignIn: Promise<SignedInClient> | null = null;

  function discardSignIn(signIn: Promise<SignedInClient> | null): void {
    if (!signIn || signIn !== currentSignIn) return;
    currentSignIn = null;
    signIn.then((client) => client.close()).catch(reportError);
  }

  function startSignIn(
    tokenResponse: Promise<{ customToken: string | null }>,
  ): Promise<SignedInClient> {
    const signIn = tokenResponse.then(({ customToken }) => {
      if (!customToken) throw new BackendError('server', 'The response has no customToken');
      return network.runRequest((signal) => backend.signIn(customToken, signal));
    });
    currentSignIn = signIn;
    signIn.catch(() => discardSignIn(signIn));
    return signIn;
  }

  async function runAttempt<Result>(
    sendRequest: SendSignedInRequest<Result>,
    timeoutMs?: number,
  ): Promise<Result> {
    const signIn = currentSignIn ?? startSignIn(sendDeviceCheck({ needsCustomToken: true }));
    const client = await signIn;
    try {
      return await network.runRequest((signal) => sendRequest(client, signal), timeoutMs);
    } catch (error) {
      if (isSignInFailure(error)) discardSignIn(signIn);
      throw error;
    }
  }

  if (initialCustomToken) void startSignIn(Promise.resolve({ customToken: initialCustomToken }));

  return {
    checkDevice() {
      const needsCustomToken = currentSignIn === null;
      const check = sendDeviceCheck({ needsCustomToken });
      if (needsCustomToken) void startSignIn(check);
      return check;
    },

    async runRequest(sendRequest, timeoutMs) {
      try {
        return await runAttempt(sendRequest, timeoutMs);
      } catch (error) {
        if (!isSignInFailure(error)) throw error;
        return runAttempt(sendRequest, timeoutMs);
      }
    },

    signOut: () => discardSignIn(currentSignIn),
  };
}
