import { getCompanyDateTime, MINUTE_MS } from '@glazeday/domain/calendar';
import { useMemo, useSyncExternalStore } from 'react';
import { useSettings } from './use-company';

const POLL_INTERVAL_MS = 1000;

function subscribeToClock(onTick: () => void) {
  const timer = setInterval(onTick, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

function getMinuteStart(): number {
  return Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
}

/** Returns the company's current `date` and `time`, and renders again when the minute changes. */
export function useCompanyClock() {
  const { timeZone } = useSettings();
  const minuteStart = useSyncExternalStore(subscribeToClock, getMinuteStart);
  return useMemo(() => getCompanyDateTime(minuteStart, timeZone), [minuteStart, timeZone]);
}
