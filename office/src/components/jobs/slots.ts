import { getCompanyDateTime, getSlotMinutes, MINUTE_MS } from '@glazeday/domain/calendar';
import type { Job } from '@glazeday/domain/job';

export type Slot = Pick<Job, 'date' | 'slotStart' | 'slotEnd'>;

export function areSlotsOverlapping(left: Slot, right: Slot): boolean {
  const [leftMinutes, rightMinutes] = [getSlotMinutes(left), getSlotMinutes(right)];
  return leftMinutes.start < rightMinutes.end && rightMinutes.start < leftMinutes.end;
}

/** Returns the slot of the same duration that starts at the wall-clock minute `startMinutes`. */
export function moveSlot(slot: Slot, startMinutes: number): Slot {
  const { start, end } = getSlotMinutes(slot);
  const toDateTime = (minutes: number) => getCompanyDateTime(minutes * MINUTE_MS, 'UTC');
  const { date, time } = toDateTime(startMinutes);
  return { date, slotStart: time, slotEnd: toDateTime(startMinutes + end - start).time };
}
