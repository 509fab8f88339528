import { addDays } from '@glazeday/domain/calendar';
import { FOLLOW_UP_STATUSES, OPEN_STATUSES } from '@glazeday/domain/statuses';
import { limit, orderBy, query, where } from 'firebase/firestore';
import { getCollection } from './firestore';

/** Bounds each attention query. Older items load as newer ones are handled. */
export const ATTENTION_QUERY_LIMIT = 50;
const OVERLAP_HORIZON_DAYS = 7;

export function createDayJobsQuery(date: string) {
  return query(getCollection('jobs'), where('date', '==', date));
}

/** Each query matches only unresolved work, so the reads do not grow with the stored history. */
export function createAttentionQueries(today: string) {
  const jobs = getCollection('jobs');
  const yesterday = addDays(today, -1);
  const isOpen = where('status', 'in', OPEN_STATUSES);
  const newestUnhandled = [
    where('isStatusHandled', '==', false),
    orderBy('date', 'desc'),
    limit(ATTENTION_QUERY_LIMIT),
  ];
  const needingAttention = [where('needsAttention', '==', true), limit(ATTENTION_QUERY_LIMIT)];

  return {
    upcomingJobs: query(
      jobs,
      isOpen,
      where('date', '>=', yesterday),
      where('date', '<=', addDays(today, OVERLAP_HORIZON_DAYS)),
    ),
    overdueJobs: query(jobs, isOpen, where('date', '<', yesterday), ...newestUnhandled),
    reportedJobs: query(jobs, where('status', 'in', FOLLOW_UP_STATUSES), ...newestUnhandled),
    feedback: query(getCollection('feedback'), ...needingAttention),
    signatures: query(getCollection('signatures'), ...needingAttention),
  };
}
