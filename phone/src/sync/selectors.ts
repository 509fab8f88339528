import type { Feedback } from '@glazeday/domain/feedback';
import type { Job } from '@glazeday/domain/job';
import type { Photo } from '@glazeday/domain/photo';
import type { Signature } from '@glazeday/domain/signature';
import type { JobStatus } from '@glazeday/domain/statuses';
import { findRule, type StepRule } from '@glazeday/domain/step-rules';
import type { StoreData, StoredRecord } from '../storage/store-data';
import type { SiteRecord } from './engine-types';

interface RecordsByKind {
  feedback: Feedback[];
  photos: Photo[];
  signatures: Signature[];
}

export function isPending({ record }: SiteRecord): boolean {
  return record.syncState === 'queued';
}

export function isRejected({ record }: SiteRecord): boolean {
  return record.syncState === 'rejected';
}

/** Returns the records that match `predicate`, in queue order. */
export function selectRecords(
  data: StoreData,
  predicate: (item: StoredRecord) => boolean,
): StoredRecord[] {
  return [...data.records.values()]
    .filter(predicate)
    .sort((left, right) => left.sequence - right.sequence);
}

export function selectJobRecords(data: StoreData, jobId: string): StoredRecord[] {
  return selectRecords(data, ({ record }) => record.jobId === jobId);
}

export function groupByKind(items: readonly SiteRecord[]): RecordsByKind {
  return {
    feedback: items.filter((item) => item.kind === 'feedback').map((item) => item.record),
    photos: items.filter((item) => item.kind === 'photo').map((item) => item.record),
    signatures: items.filter((item) => item.kind === 'signature').map((item) => item.record),
  };
}

/** Returns the job's records that the server has or will get. */
export function selectEvidence(data: StoreData, jobId: string): RecordsByKind {
  return groupByKind(selectJobRecords(data, jobId).filter((item) => !isRejected(item)));
}

export function isStepApplicable(
  step: Feedback,
  job: Pick<Job, 'status' | 'visit' | 'lastFeedbackId'>,
): boolean {
  return (
    step.id !== job.lastFeedbackId && step.visit === job.visit && step.fromStatus === job.status
  );
}

/** Returns the server's status with those of `pendingItems` applied that still fit the job. */
export function getShownStatus(
  job: Job,
  pendingItems: readonly SiteRecord[],
  rules: readonly StepRule[],
): JobStatus {
  const { visit, lastFeedbackId } = job;
  let status = job.status;
  for (const step of groupByKind(pendingItems).feedback) {
    if (!isStepApplicable(step, { status, visit, lastFeedbackId })) continue;
    status = findRule(rules, status, step.step)?.toStatus ?? step.toStatus ?? status;
  }
  return status;
}
