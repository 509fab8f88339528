const INITIAL_DELAYS_MS = [5_000, 15_000, 60_000, 300_000];
const MAX_DELAY_MS = 600_000;

/** `failureCount` includes the attempt that has just failed. */
export function getBackoffDelayMs(failureCount: number): number {
  return INITIAL_DELAYS_MS[failureCount - 1] ?? MAX_DELAY_MS;
}
