import { jobSchema, type Job } from '@glazeday/domain/job';
import { toSearchToken } from '@glazeday/domain/job-search';
import { OPEN_STATUSES } from '@glazeday/domain/statuses';
import {
  doc,
  documentId,
  getDocFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type QueryConstraint,
} from 'firebase/firestore';
import { getCollection } from './firestore';
import type { JobFilters } from './job-filters';

export async function fetchJob(jobId: string): Promise<Job> {
  const snapshot = await getDocFromServer(doc(getCollection('jobs'), jobId));
  return jobSchema.parse(snapshot.data());
}

/** Each combination of `search`, `installer` and `status` has an entry in firestore.indexes.json. */
export function createJobListQuery(
  { search, installer, status, from, to, after }: JobFilters,
  maxCount: number,
) {
  const constraints: QueryConstraint[] = [];
  if (search?.trim())
    constraints.push(where('searchTokens', 'array-contains', toSearchToken(search)));
  if (installer) constraints.push(where('installerId', '==', installer));
  if (status) constraints.push(where('status', '==', status));
  if (from) constraints.push(where('date', '>=', from));
  if (to) constraints.push(where('date', '<=', to));
  constraints.push(orderBy('date', 'desc'), orderBy('slotStart'), orderBy(documentId()));
  if (after) constraints.push(startAfter(...after));
  return query(getCollection('jobs'), ...constraints, limit(maxCount));
}

export function createOpenJobsQuery(installerId: string, maxCount: number) {
  return query(
    getCollection('jobs'),
    where('installerId', '==', installerId),
    where('status', 'in', OPEN_STATUSES),
    orderBy('date'),
    orderBy('slotStart'),
    limit(maxCount),
  );
}
