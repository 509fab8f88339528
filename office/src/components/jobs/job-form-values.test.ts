import { expect, test } from 'vitest';
import { buildJob } from '../../../../test/support/builders';
import { mergeJobEdits, toFormValues } from './job-form-values';

const base = toFormValues(buildJob());

test('combines edits of different fields', () => {
  expect(mergeJobEdits(base, { ...base, notes: 'Mine' }, { ...base, city: 'Pirna' })).toEqual({
    values: { ...base, notes: 'Mine', city: 'Pirna' },
    changes: [{ field: 'city', storedValue: 'Pirna', isOverridden: false }],
  });
});

test('keeps the entered value of a field that both edited', () => {
  expect(mergeJobEdits(base, { ...base, notes: 'Mine' }, { ...base, notes: 'Theirs' })).toEqual({
    values: { ...base, notes: 'Mine' },
    changes: [{ field: 'notes', storedValue: 'Theirs', isOverridden: true }],
  });
});

test('an identical edit overrides nothing', () => {
  const edited = { ...base, city: 'Pirna' };

  expect(mergeJobEdits(base, edited, edited).changes).toMatchObject([{ isOverridden: false }]);
});
