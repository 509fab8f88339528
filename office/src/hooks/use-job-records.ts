import { auditEntrySchema } from '@glazeday/domain/audit';
import { COLLECTIONS } from '@glazeday/domain/collections';
import { feedbackSchema } from '@glazeday/domain/feedback';
import { jobSchema } from '@glazeday/domain/job';
import { photoSchema } from '@glazeday/domain/photo';
import { signatureSchema } from '@glazeday/domain/signature';
import type { z } from 'zod';
import {
  createJobRecordsQuery,
  createOrderJobsQuery,
  type JobRecordCollection,
} from '../services/review-queries';
import { combineQueryStates } from './combine-queries';
import { queryKeys } from './query-keys';
import { useLiveDocument, useLiveQuery } from './use-live-query';

function useRecords<Item>(collection: JobRecordCollection, jobId: string, schema: z.ZodType<Item>) {
  const query = createJobRecordsQuery(collection, jobId);
  return useLiveQuery(queryKeys.jobRecords(jobId, collection), query, schema);
}

export function useJobRecords(jobId: string) {
  const feedback = useRecords('feedback', jobId, feedbackSchema);
  const photos = useRecords('photos', jobId, photoSchema);
  const signatures = useRecords('signatures', jobId, signatureSchema);
  const auditEntries = useRecords('auditLog', jobId, auditEntrySchema);
  return {
    ...combineQueryStates([feedback, photos, signatures, auditEntries]),
    feedback: feedback.data ?? [],
    photos: photos.data ?? [],
    signatures: signatures.data ?? [],
    auditEntries: auditEntries.data ?? [],
  };
}

export function useFeedback(feedbackId: string) {
  return useLiveDocument(`${COLLECTIONS.feedback}/${feedbackId}`, feedbackSchema);
}

/** Returns the first job of an order and all its follow-up jobs. */
export function useOrderJobs(orderId: string) {
  return useLiveQuery(queryKeys.orderJobs(orderId), createOrderJobsQuery(orderId), jobSchema);
}
