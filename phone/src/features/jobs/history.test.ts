import { expect, test } from 'vitest';
import {
  buildFeedback,
  buildJob,
  buildPhoto,
  buildSignature,
} from '../../../../test/support/builders';
import { buildHistory } from './history';

const job = buildJob();

function getInstant(time) {
  return `2027-01-08T${time}:00.000Z`;
}

test('steps, photos and signatures are merged newest first', () => {
  const entries = buildHistory({
    feedback: [buildFeedback(job, { receivedAt: getInstant('08:00') })],
    photos: [buildPhoto(job, { receivedAt: getInstant('10:00') })],
    signatures: [buildSignature(job, { receivedAt: getInstant('09:00') })],
  });
  expect(entries.map((entry) => entry.kind)).toEqual(['photo', 'signature', 'feedback']);
});

test('consecutive photos share an entry only if their sync state is equal', () => {
  const photos = [
    buildPhoto(job, { receivedAt: getInstant('08:00'), syncState: 'rejected' }),
    buildPhoto(job, { receivedAt: getInstant('08:01') }),
    buildPhoto(job, { receivedAt: getInstant('08:02') }),
  ];
  const entries = buildHistory({ feedback: [], photos, signatures: [] });
  expect(entries.map((entry) => entry.photos.length)).toEqual([2, 1]);
});

test('an unsent step is the newest entry even if the device clock is behind', () => {
  const sent = buildFeedback(job, { occurredAt: getInstant('09:00') });
  const unsent = buildFeedback(job, { occurredAt: getInstant('07:00'), receivedAt: null });
  const entries = buildHistory({ feedback: [sent, unsent], photos: [], signatures: [] });
  expect(entries.map((entry) => entry.record)).toEqual([unsent, sent]);
});
