import pTimeout from 'p-timeout';
import { BackendError } from '../backend/backend';

export type SendRequest<Result> = (signal: AbortSignal) => Promise<Result>;

/**
 * Rejects after `timeoutMs` or when `controller` aborts. Firebase requests ignore the signal and
 * may still reach the server, which is safe because every request is idempotent.
 */
export async function runWithDeadline<Result>(
  sendRequest: SendRequest<Result>,
  timeoutMs: number,
  controller = new AbortController(),
): Promise<Result> {
  const { signal } = controller;
  try {
    return await pTimeout(sendRequest(signal), {
      milliseconds: timeoutMs,
      signal,
      message: new BackendError('timeout', `No response within ${timeoutMs} ms`),
    });
  } catch (error) {
    if (signal.aborted) throw new BackendError('network', 'The request was aborted');
    controller.abort();
    throw error;
  }
}
