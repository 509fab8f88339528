import type { StoreData } from '../storage/store-data';
import type { Clock } from './dependencies';

/** Returns the device's time corrected by its offset at the last device check. */
export function estimateServerTime(clock: Clock, data: StoreData): number {
  return clock.now() + data.properties.clockOffsetMs;
}
