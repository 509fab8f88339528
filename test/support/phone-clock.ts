import type { Clock } from '../../phone/src/sync/dependencies';

export interface TestClock extends Clock {
  /** Changes the wall clock by `deltaMs` without affecting timers, as the system settings do. */
  jump(deltaMs: number): void;
  /** Lets `durationMs` pass at once, and fires the timers that become due. */
  advance(durationMs: number): void;
}

/** Timers run `speed` times faster than real time. With `speed` 0, only `advance` fires them. */
export function createTestClock({ speed = 0 } = {}): TestClock {
  const timers = new Set<{ remainingMs: number; fire: () => void }>();
  let offsetMs = 0;

  return {
    now: () => Date.now() + offsetMs,

    setTimer(callback, delayMs) {
      const timer = { remainingMs: delayMs, fire };
      const timeout = speed > 0 ? setTimeout(fire, delayMs / speed) : undefined;

      function cancel() {
        clearTimeout(timeout);
        timers.delete(timer);
      }

      function fire() {
        if (!timers.has(timer)) return;
        cancel();
        callback();
      }

      timers.add(timer);
      return cancel;
    },

    jump(deltaMs) {
      offsetMs += deltaMs;
    },

    advance(durationMs) {
      offsetMs += durationMs;
      for (const timer of [...timers]) {
        timer.remainingMs -= durationMs;
        if (timer.remainingMs <= 0) timer.fire();
      }
    },
  };
}
