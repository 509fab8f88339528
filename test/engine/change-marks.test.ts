import { addDays } from '@glazeday/domain/calendar';
import { expect, test } from 'vitest';
import { clearJobChange } from '../../phone/src/sync/job-changes';
import { listNotices } from '../../phone/src/sync/queries';
import { buildJob } from '../support/builders';
import { applyPull, createPulledDraft, TODAY } from './drafts';

const job = buildJob({ date: TODAY });
const emergency = { ...job, priority: 'emergency' };

function getMarks(draft) {
  return {
    change: draft.jobs.get(job.id).change,
    notices: listNotices(draft).map(({ type }) => type),
  };
}

test('the first pull marks and announces nothing', () => {
  expect(getMarks(createPulledDraft([emergency]))).toEqual({ change: null, notices: [] });
});

test.each([
  ['an added job', [], [job], 'new', []],
  ['an added emergency', [], [emergency], 'new', ['new_emergency']],
  ['a job that becomes an emergency', [job], [emergency], null, ['new_emergency']],
  ['a new slot', [job], [{ ...job, slotStart: '09:00' }], 'moved', []],
  ['a new date', [job], [{ ...job, date: addDays(TODAY, 1) }], 'moved', []],
  ['a cancellation', [job], [{ ...job, status: 'cancelled' }], 'cancelled', []],
  ['a reverted cancellation', [{ ...job, status: 'cancelled' }], [job], 'new', []],
  ['an edit of the notes', [job], [{ ...job, notes: 'Back door' }], null, []],
  ['the removal of an open job', [job], [], null, ['job_removed']],
  ['the removal of a completed job', [{ ...job, status: 'completed' }], [], null, []],
])('a pull sets the marks for %s', (_name, previousJobs, pulledJobs, change, notices) => {
  const draft = createPulledDraft(previousJobs);

  applyPull(draft, pulledJobs);

  expect(getMarks(draft)).toEqual({ change, notices });
});

test('a mark stays through later pulls until the job is opened', () => {
  const draft = createPulledDraft([]);
  applyPull(draft, [emergency]);
  applyPull(draft, [emergency]);
  expect(getMarks(draft)).toEqual({ change: 'new', notices: ['new_emergency'] });

  clearJobChange(draft, job.id);
  applyPull(draft, [emergency]);

  expect(getMarks(draft)).toEqual({ change: null, notices: [] });
});

test('a cancelled emergency is no longer announced', () => {
  const draft = createPulledDraft([]);
  applyPull(draft, [emergency]);

  applyPull(draft, [{ ...emergency, status: 'cancelled' }]);

  expect(getMarks(draft)).toEqual({ change: 'cancelled', notices: [] });
});

test('a job that comes into range at midnight is not marked', () => {
  const draft = createPulledDraft([]);

  applyPull(draft, [{ ...job, date: addDays(TODAY, 2) }], { today: addDays(TODAY, 1) });

  expect(getMarks(draft)).toEqual({ change: null, notices: [] });
});

test('a job that falls out of range at midnight is not announced as removed', () => {
  const draft = createPulledDraft([job]);

  applyPull(draft, [], { today: addDays(TODAY, 2) });

  expect(getMarks(draft)).toEqual({ change: null, notices: [] });
});
