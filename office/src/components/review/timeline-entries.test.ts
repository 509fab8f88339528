import { expect, test } from 'vitest';
import { buildFeedback, buildJob, buildPhoto } from '../../../../test/support/builders';
import { buildTimeline } from './timeline-entries';

const job = buildJob();
const NO_RECORDS = { feedback: [], photos: [], signatures: [], auditEntries: [] };
const auditEntries = [{ id: 'edit', createdAt: toInstant('09:00') }];

function toInstant(time) {
  return `2027-03-10T${time}:00.000Z`;
}

function listTypes(records) {
  return buildTimeline({ ...NO_RECORDS, ...records }).map((entry) => entry.type);
}

test('a step that was sent late stands where it happened', () => {
  const step = buildFeedback(job, {
    occurredAt: toInstant('08:00'),
    receivedAt: toInstant('12:00'),
  });
  expect(listTypes({ feedback: [step], auditEntries })).toEqual(['step', 'office']);
});

test('a step from a device clock that is ahead stands where it arrived', () => {
  const step = buildFeedback(job, {
    occurredAt: toInstant('20:00'),
    receivedAt: toInstant('08:00'),
  });
  expect(listTypes({ feedback: [step], auditEntries })).toEqual(['step', 'office']);
});

test('consecutive photos of one category form one entry', () => {
  const photos = ['damage', 'damage', 'installation'].map((category, index) =>
    buildPhoto(job, {
      category,
      takenAt: toInstant(`08:0${index}`),
      receivedAt: toInstant('12:00'),
    }),
  );
  expect(buildTimeline({ ...NO_RECORDS, photos }).map((entry) => entry.photoCount)).toEqual([2, 1]);
});
