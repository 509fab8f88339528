import type { AuditEntry } from '@glazeday/domain/audit';
import type { Feedback } from '@glazeday/domain/feedback';
import type { Photo } from '@glazeday/domain/photo';
import type { Signature } from '@glazeday/domain/signature';

export interface JobRecords {
  feedback: readonly Feedback[];
  photos: readonly Photo[];
  signatures: readonly Signature[];
  auditEntries: readonly AuditEntry[];
}

/** The `record` of a photo series is its first photo. */
export type TimelineEntry = { occurredAt: string } & (
  | { type: 'step'; record: Feedback }
  | { type: 'photos'; record: Photo; photoCount: number }
  | { type: 'signature'; record: Signature }
  | { type: 'office'; record: AuditEntry }
);

/** Nothing happens after its own arrival, so the server's time caps a device clock that is ahead. */
function getSortTime(entry: TimelineEntry): number {
  const receivedAt = entry.type === 'office' ? null : entry.record.receivedAt;
  return Math.min(Date.parse(entry.occurredAt), Date.parse(receivedAt ?? entry.occurredAt));
}

function isSameSeries(left: Photo, right: Photo): boolean {
  return left.category === right.category && left.visit === right.visit;
}

function mergePhotoSeries(entries: readonly TimelineEntry[]): TimelineEntry[] {
  const mergedEntries: TimelineEntry[] = [];
  for (const entry of entries) {
    const previous = mergedEntries.at(-1);
    if (
      entry.type === 'photos' &&
      previous?.type === 'photos' &&
      isSameSeries(previous.record, entry.record)
    ) {
      previous.photoCount += 1;
    } else {
      mergedEntries.push({ ...entry });
    }
  }
  return mergedEntries;
}

/** Lists everything that happened to a job, oldest first, with consecutive photos as one entry. */
export function buildTimeline(records: JobRecords): TimelineEntry[] {
  const entries = [
    ...records.auditEntries.map((record): TimelineEntry => ({
      type: 'office',
      occurredAt: record.createdAt,
      record,
    })),
    ...records.feedback.map((record): TimelineEntry => ({
      type: 'step',
      occurredAt: record.occurredAt,
      record,
    })),
    ...records.photos.map((record): TimelineEntry => ({
      type: 'photos',
      occurredAt: record.takenAt,
      record,
      photoCount: 1,
    })),
    ...records.signatures.map((record): TimelineEntry => ({
      type: 'signature',
      occurredAt: record.signedAt,
      record,
    })),
  ];
  return mergePhotoSeries(entries.sort((left, right) => getSortTime(left) - getSortTime(right)));
}
