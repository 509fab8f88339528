import { expect, test } from 'vitest';
import { EMPTY_SIGNATURE_FORM, signatureFormSchema } from './signature-form';
import { extendStroke, startStroke } from './stroke';

function parseForm(overrides) {
  const strokes = [extendStroke(startStroke({ x: 0, y: 0 }), { x: 100, y: 0 })];
  return signatureFormSchema.safeParse({
    ...EMPTY_SIGNATURE_FORM,
    signerName: 'Petra Vogel',
    strokes,
    ...overrides,
  });
}

test('a blank name is refused', () => {
  expect(parseForm({ signerName: '  ' }).error.issues).toMatchObject([
    { path: ['signerName'], message: 'required' },
  ]);
});

test('an acceptance with reservations needs their text', () => {
  expect(parseForm({ acceptance: 'with_reservations' }).error.issues).toMatchObject([
    { path: ['reservations'], message: 'required' },
  ]);
});

test('withdrawn reservations are not signed', () => {
  expect(parseForm({ acceptance: 'accepted', reservations: 'Scratch' }).data.reservations).toBe('');
});
