import { addDays } from '@glazeday/domain/calendar';
import { expect, test } from 'vitest';
import { enqueueItem, settleItem, storeServerRecord } from '../../phone/src/sync/queue';
import { removeExpiredFileRows, removeExpiredJobs } from '../../phone/src/sync/retention';
import { buildJob, buildPhoto } from '../support/builders';
import { applyPull, createPulledDraft, TODAY } from './drafts';

const job = buildJob({ date: TODAY });
const photo = buildPhoto(job);
const queuedPhoto = { kind: 'photo', record: { ...photo, syncState: 'queued' } };

function createDraftWithFile() {
  const draft = createPulledDraft([job]);
  draft.files.set('photo.jpg', { recordId: photo.id, storedAt: Date.parse(TODAY) });
  return draft;
}

/** Pulls and cleans up `dayCount` days after the job's date, and returns the remaining row counts. */
function cleanUpAfter(draft, dayCount) {
  const today = addDays(TODAY, dayCount);
  applyPull(draft, dayCount <= 1 ? [job] : [], { today });
  removeExpiredJobs(draft);
  removeExpiredFileRows(draft, Date.parse(today));
  return { jobs: draft.jobs.size, records: draft.records.size, files: draft.files.size };
}

test.each([
  [1, { jobs: 1, records: 1, files: 1 }],
  [2, { jobs: 0, records: 0, files: 1 }],
  [6, { jobs: 0, records: 0, files: 1 }],
  [7, { jobs: 0, records: 0, files: 0 }],
])('%i days after a job with an uploaded photo, the phone holds %o', (dayCount, expectedCounts) => {
  const draft = createDraftWithFile();
  storeServerRecord(draft, { kind: 'photo', record: photo });

  expect(cleanUpAfter(draft, dayCount)).toEqual(expectedCounts);
});

test('a queued photo and its job never expire', () => {
  const draft = createDraftWithFile();
  enqueueItem(draft, queuedPhoto);

  expect(cleanUpAfter(draft, 365)).toEqual({ jobs: 1, records: 1, files: 1 });
});

test('a photo that the server refused never expires', () => {
  const draft = createDraftWithFile();
  enqueueItem(draft, queuedPhoto);
  settleItem(draft, photo.id, 'photo_limit');
  draft.notices.clear();

  expect(cleanUpAfter(draft, 365)).toEqual({ jobs: 1, records: 1, files: 1 });
});

test('a job stays while the camera is open for it', () => {
  const draft = createPulledDraft([job]);
  draft.properties.pendingCapture = { jobId: job.id, category: 'damage' };

  expect(cleanUpAfter(draft, 2).jobs).toBe(1);
});
