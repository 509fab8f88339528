import type { JobFields } from '@glazeday/domain/commands/jobs';
import type { Job } from '@glazeday/domain/job';
import { createSearchTokens } from '@glazeday/domain/job-search';
import { FieldValue, type WithFieldValue } from 'firebase-admin/firestore';

export const INITIAL_JOB_VERSION = 1;

export type JobDocument = WithFieldValue<Job & { searchTokens: string[] }>;

/** `fields` must be the output of `createJobFieldsSchema`. */
export function buildJobDocument(jobId: string, fields: JobFields): JobDocument {
  return {
    ...fields,
    id: jobId,
    installerIds: [fields.installerId],
    searchTokens: createSearchTokens(fields),
    lat: null,
    lng: null,
    status: 'scheduled',
    version: INITIAL_JOB_VERSION,
    visit: 1,
    pastVisits: [],
    latestPastVisitDate: null,
    lastFeedbackId: null,
    createdAt: FieldValue.serverTimestamp(),
    updatedAt: FieldValue.serverTimestamp(),
    orderId: jobId,
    previousJobId: null,
    followUpJobId: null,
    earlierReports: [],
    deliveredAt: null,
    isStatusHandled: false,
    handledAlertKeys: [],
    excludedRecordIds: [],
    unexportedVisits: [],
    needsExport: false,
    exportedAt: null,
    visitExports: [],
  };
}
