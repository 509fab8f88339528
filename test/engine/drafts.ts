import type { Job } from '@glazeday/domain/job';
import { getScheduleWindow } from '@glazeday/domain/schedule-window';
import { STARTER_RULES } from '@glazeday/domain/starter-rules';
import { DEFAULT_PROPERTIES, type StoreDraft } from '../../phone/src/storage/store-data';
import { mergeSchedule } from '../../phone/src/sync/merge-schedule';
import { TEST_SETTINGS } from '../support/builders';

export const TODAY = '2031-05-14';

export function applyPull(
  draft: StoreDraft,
  jobs: Job[],
  { today = TODAY, jobsBeforePull = new Map(draft.jobs) } = {},
) {
  return mergeSchedule(draft, {
    jobs,
    rules: [...STARTER_RULES],
    settings: TEST_SETTINGS,
    scheduleWindow: getScheduleWindow(today),
    revision: 'revision',
    jobsBeforePull,
  });
}

/** Returns the store's data after a first pull that delivered `jobs`. */
export function createPulledDraft(jobs: Job[]) {
  const draft: StoreDraft = {
    jobs: new Map(),
    records: new Map(),
    notices: new Map(),
    files: new Map(),
    properties: { ...DEFAULT_PROPERTIES },
  };
  applyPull(draft, jobs);
  return draft;
}
