import { findAlerts } from '@glazeday/domain/attention';
import { feedbackSchema } from '@glazeday/domain/feedback';
import { jobSchema } from '@glazeday/domain/job';
import { signatureSchema } from '@glazeday/domain/signature';
import { useQueries } from '@tanstack/react-query';
import type { z } from 'zod';
import { ATTENTION_QUERY_LIMIT, createAttentionQueries } from '../services/board-queries';
import { combineQueryStates } from './combine-queries';
import { queryKeys } from './query-keys';
import { useCompanyClock } from './use-company-clock';
import { useDayJobs } from './use-day-board';
import { createJobQueryOptions } from './use-job';
import { useLiveQuery } from './use-live-query';

type SourceName = keyof ReturnType<typeof createAttentionQueries>;

function useAttentionSource<Item>(name: SourceName, today: string, schema: z.ZodType<Item>) {
  return useLiveQuery(
    queryKeys.attention(name, today),
    createAttentionQueries(today)[name],
    schema,
  );
}

/** Returns the alerts of all days. Future jobs are checked in the coming week and on `boardDate`. */
export function useAlerts(boardDate: string) {
  const now = useCompanyClock();
  const dayJobs = useDayJobs(boardDate);
  const upcomingJobs = useAttentionSource('upcomingJobs', now.date, jobSchema);
  const overdueJobs = useAttentionSource('overdueJobs', now.date, jobSchema);
  const reportedJobs = useAttentionSource('reportedJobs', now.date, jobSchema);
  const feedback = useAttentionSource('feedback', now.date, feedbackSchema);
  const signatures = useAttentionSource('signatures', now.date, signatureSchema);

  const records = { feedback: feedback.data ?? [], signatures: signatures.data ?? [] };
  const jobQueries = [dayJobs, upcomingJobs, overdueJobs, reportedJobs];
  const listedJobs = jobQueries.flatMap((query) => query.data ?? []);
  const linkedJobIds = new Set([
    ...[...records.feedback, ...records.signatures].map(({ jobId }) => jobId),
    ...listedJobs.flatMap(({ previousJobId }) => previousJobId ?? []),
  ]);
  const linkedJobs = useQueries({ queries: [...linkedJobIds].map(createJobQueryOptions) });

  const jobs = [...listedJobs, ...linkedJobs.flatMap((query) => query.data ?? [])];
  const limitedQueries = [overdueJobs, reportedJobs, feedback, signatures];

  return {
    ...combineQueryStates([...jobQueries, ...linkedJobs, feedback, signatures]),
    alerts: findAlerts({ jobs, ...records }, now),
    hasMore: limitedQueries.some((query) => query.data?.length === ATTENTION_QUERY_LIMIT),
  };
}
