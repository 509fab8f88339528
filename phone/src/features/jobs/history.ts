import type { Photo } from '@glazeday/domain/photo';
import type { JobDetail, SiteRecord } from '../../sync/engine-types';
import { getRecordTime } from '../queue/site-record';

/** A run of photos is one entry, whose `record` is the newest of its `photos`. */
export type HistoryEntry = SiteRecord & { photos: Photo[] };

type JobRecords = Pick<JobDetail, 'feedback' | 'photos' | 'signatures'>;

function continuesRun(entry: HistoryEntry, photo: Photo): boolean {
  return (
    entry.kind === 'photo' &&
    entry.record.category === photo.category &&
    entry.record.syncState === photo.syncState &&
    entry.record.visit === photo.visit
  );
}

function getArrivalTime({ record }: SiteRecord): number {
  return record.receivedAt === null ? Number.MAX_SAFE_INTEGER : Date.parse(record.receivedAt);
}

/** A device clock can be wrong, so it orders only the records that the server does not have yet. */
function compareNewestFirst(left: SiteRecord, right: SiteRecord): number {
  return (
    getArrivalTime(right) - getArrivalTime(left) ||
    Date.parse(getRecordTime(right)) - Date.parse(getRecordTime(left))
  );
}

/** Merges a job's records, newest first. */
export function buildHistory({ feedback, photos, signatures }: JobRecords): HistoryEntry[] {
  const items: SiteRecord[] = [
    ...feedback.map((record) => ({ kind: 'feedback' as const, record })),
    ...photos.map((record) => ({ kind: 'photo' as const, record })),
    ...signatures.map((record) => ({ kind: 'signature' as const, record })),
  ];
  items.sort(compareNewestFirst);

  const entries: HistoryEntry[] = [];
  for (const item of items) {
    const lastEntry = entries.at(-1);
    if (item.kind !== 'photo') entries.push({ ...item, photos: [] });
    else if (lastEntry && continuesRun(lastEntry, item.record)) lastEntry.photos.push(item.record);
    else entries.push({ ...item, photos: [item.record] });
  }
  return entries;
}
