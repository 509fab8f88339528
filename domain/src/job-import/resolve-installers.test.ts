import { expect, test } from 'vitest';
import { resolveInstallers, SKIP_ROWS } from './resolve-installers';

const JONAS = { id: 'jonas', displayName: 'Jonas Keller' };

function resolveName(name, { installers = [JONAS], answers = {} } = {}) {
  return resolveInstallers(
    [{ row: 2, job: { installer: name } }],
    installers,
    new Map(Object.entries(answers)),
  );
}

test('matches a name regardless of case and spacing', () => {
  expect(resolveName('JONAS  keller').rows).toEqual([{ row: 2, fields: { installerId: 'jonas' } }]);
});

test('asks about a name that is only similar', () => {
  expect(resolveName('Jonas')).toMatchObject({
    rows: [],
    questions: [{ name: 'Jonas', rowCount: 1 }],
  });
});

test('asks about a name that two installers share', () => {
  const installers = [JONAS, { ...JONAS, id: 'namesake' }];

  expect(resolveName('Jonas Keller', { installers })).toMatchObject({
    rows: [],
    questions: [{ name: 'Jonas Keller' }],
  });
});

test('applies the answer to a question', () => {
  expect(resolveName('JK', { answers: { jk: 'jonas' } }).rows[0].fields.installerId).toBe('jonas');
});

test('leaves out the rows that the answer skips', () => {
  expect(resolveName('JK', { answers: { jk: SKIP_ROWS } }).rows).toEqual([]);
});
