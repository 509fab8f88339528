import { expect, test } from 'vitest';
import { buildJob } from '../../../../test/support/builders';
import { findNoticeGroup } from './notices';

const job = buildJob();

test('rejections are grouped only if they share the job and the reason', () => {
  const group = findNoticeGroup([
    { id: 'first', type: 'item_rejected', reason: 'photo_limit', job },
    { id: 'other job', type: 'item_rejected', reason: 'photo_limit', job: buildJob() },
    { id: 'other reason', type: 'item_rejected', reason: 'job_changed', job },
    { id: 'same cause', type: 'item_rejected', reason: 'photo_limit', job },
  ]);
  expect(group.notices.map((notice) => notice.id)).toEqual(['first', 'same cause']);
});

test('a new emergency forms no group', () => {
  expect(findNoticeGroup([{ id: 'emergency', type: 'new_emergency', job }])).toBeNull();
});
