import { MINUTE_MS } from './calendar';
import { compareStepOrder, type Feedback } from './feedback';

type TimedStep = Pick<Feedback, 'visit' | 'fromStatus' | 'toStatus' | 'occurredAt' | 'receivedAt'>;

/**
 * Sums the periods from a step into `on_site` to the next step out of it within the same visit.
 * Returns null if no period has ended. Rejected steps and negative periods do not count.
 */
export function getMinutesOnSite(feedback: readonly TimedStep[]): number | null {
  const statusChanges = feedback
    .filter((step) => step.toStatus !== null && step.toStatus !== step.fromStatus)
    .sort(compareStepOrder);

  const durationsMs = statusChanges.flatMap((arrival, index) => {
    const departure = statusChanges[index + 1];
    if (arrival.toStatus !== 'on_site' || departure?.fromStatus !== 'on_site') return [];
    const durationMs = Date.parse(departure.occurredAt) - Date.parse(arrival.occurredAt);
    return departure.visit === arrival.visit && durationMs >= 0 ? [durationMs] : [];
  });

  if (durationsMs.length === 0) return null;
  return Math.round(durationsMs.reduce((total, duration) => total + duration) / MINUTE_MS);
}
