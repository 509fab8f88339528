import { expect, test } from 'vitest';
import { runSoak, summarizeResult } from './run-soak';

const TIMEOUT_MS = 300_000;

/** Makes the engine send each step twice, the first time under a new id. */
function breakIdempotency({ ports: { backend } }) {
  const { signIn } = backend;
  backend.signIn = async (...parameters) => {
    const client = await signIn(...parameters);

    async function createRecord({ kind, record }) {
      if (kind === 'feedback') {
        await client.createRecord({ kind, record: { ...record, id: crypto.randomUUID() } });
      }
      return client.createRecord({ kind, record });
    }

    return { ...client, createRecord };
  };
}

test('a short soak loses, doubles and misorders nothing', { timeout: TIMEOUT_MS }, async () => {
  const result = await runSoak({ seed: 'short', dayCount: 6 });

  expect(result).toMatchObject({ dayCount: 6, violations: [], engineErrors: [] });
  expect(summarizeResult(result).items).toBeGreaterThan(20);
  expect(summarizeResult(result).faults).toBeGreaterThan(20);
});

test('the soak catches an engine that doubles steps', { timeout: TIMEOUT_MS }, async () => {
  const result = await runSoak({ seed: 'broken', dayCount: 2, preparePhone: breakIdempotency });

  expect(summarizeResult(result).duplicated).toBeGreaterThan(0);
});
