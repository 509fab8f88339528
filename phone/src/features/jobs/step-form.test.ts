import { expect, test } from 'vitest';
import { createStepFormSchema } from './step-form';

function parseForm(values, requiresNote = false) {
  const emptyForm = { note: '', proposedDate: null, panes: [] };
  return createStepFormSchema(requiresNote).safeParse({ ...emptyForm, ...values });
}

test('a blank optional note becomes null', () => {
  expect(parseForm({ note: '  ' }).data.note).toBeNull();
});

test('a blank required note is refused', () => {
  expect(parseForm({ note: '  ' }, true).error.issues).toMatchObject([
    { path: ['note'], message: 'required' },
  ]);
});

test('the note limit counts UTF-16 code units, as the security rules do', () => {
  expect(parseForm({ note: '🪟'.repeat(250) }).success).toBe(true);
  expect(parseForm({ note: '🪟'.repeat(251) }).success).toBe(false);
});

test.each(['', '0', '1.000', '120,5', '1e3', '-5', '20001'])(
  'the width "%s" is refused',
  (widthMm) => {
    const { error } = parseForm({ panes: [{ position: 'Door', widthMm, heightMm: '900' }] });
    expect(error.issues).toMatchObject([
      { path: ['panes', 0, 'widthMm'], message: 'invalid_size' },
    ]);
  },
);
