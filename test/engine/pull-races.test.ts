import { expect, test } from 'vitest';
import { needsPull } from '../../phone/src/sync/puller';
import { listJobs } from '../../phone/src/sync/queries';
import { enqueueItem, settleItem } from '../../phone/src/sync/queue';
import { buildFeedback, buildJob } from '../support/builders';
import { applyPull, createPulledDraft, TODAY } from './drafts';

const job = buildJob({ date: TODAY });
const arrived = buildFeedback(job, { receivedAt: null });

function createDraftWithQueuedStep() {
  const draft = createPulledDraft([job]);
  enqueueItem(draft, { kind: 'feedback', record: { ...arrived, syncState: 'queued' } });
  return draft;
}

function confirmStep(draft) {
  settleItem(draft, arrived.id, { kind: 'feedback', record: arrived });
}

test('only a new revision needs a pull', () => {
  const draft = createPulledDraft([]);

  expect(needsPull(draft, { revision: 'revision' })).toBe(false);
  expect(needsPull(draft, { revision: 'newer revision' })).toBe(true);
});

test('a slow pull does not overwrite a step that was confirmed meanwhile', () => {
  const draft = createDraftWithQueuedStep();
  const jobsBeforePull = new Map(draft.jobs);
  confirmStep(draft);

  const { isComplete } = applyPull(draft, [job], { jobsBeforePull });

  expect(listJobs(draft, TODAY)).toMatchObject([{ status: 'on_site' }]);
  expect(isComplete).toBe(false);
});

test('a slow confirmation does not overwrite a later office change', () => {
  const draft = createDraftWithQueuedStep();
  applyPull(draft, [{ ...job, status: 'cancelled', lastFeedbackId: arrived.id }]);

  confirmStep(draft);

  expect(listJobs(draft, TODAY)).toMatchObject([{ status: 'cancelled' }]);
});

test('a queued step from an earlier visit does not change the shown status', () => {
  const draft = createDraftWithQueuedStep();

  applyPull(draft, [{ ...job, visit: 2 }]);

  expect(listJobs(draft, TODAY)).toMatchObject([{ status: 'scheduled', pendingCount: 1 }]);
});
