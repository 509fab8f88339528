import { compareStepOrder, feedbackSchema, type Feedback } from '@glazeday/domain/feedback';
import type { Job } from '@glazeday/domain/job';
import { createJobRecordsQuery } from '../services/review-queries';
import { queryKeys } from './query-keys';
import { useLiveQuery } from './use-live-query';

/** Returns the newest step of the job's present visit that has a proposed date or a note. */
export function useLastReport(job: Job): Feedback | undefined {
  const feedbackQuery = createJobRecordsQuery('feedback', job.id);
  return useLiveQuery(queryKeys.jobRecords(job.id, 'feedback'), feedbackQuery, feedbackSchema)
    .data?.toSorted(compareStepOrder)
    .findLast(({ visit, proposedDate, note }) => visit === job.visit && (proposedDate || note));
}
