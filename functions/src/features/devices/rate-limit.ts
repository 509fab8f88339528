import { instantSchema } from '@glazeday/domain/fields';
import { FieldValue, Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import { z } from 'zod';
import { getCollection } from '../../core/documents';
import { createRefusal } from '../../core/errors';
import { retryOnConflict } from '../../core/retry-on-conflict';
import { computeSha256 } from '../../core/sha256';

export const MAX_FAILED_ATTEMPTS = 20;
const COUNTER_LIFETIME_MS = 15 * 60 * 1000;

const counterSchema = z.object({ count: z.int(), expiresAt: instantSchema });

function createRateLimitRefusal() {
  return createRefusal('rate_limited', 'Too many failed activations from this network');
}

/** Deletes an expired counter, so that the next increment starts from zero. */
function readCount(counter: DocumentReference): Promise<number> {
  return retryOnConflict(async () => {
    const snapshot = await counter.get();
    if (!snapshot.exists) return 0;
    const { count, expiresAt } = counterSchema.parse(snapshot.data());
    if (Date.parse(expiresAt) > Date.now()) return count;
    await counter.delete({ lastUpdateTime: snapshot.updateTime });
    return 0;
  });
}

async function addToCount(counter: DocumentReference, amount: number): Promise<void> {
  const expiresAt = Timestamp.fromMillis(Date.now() + COUNTER_LIFETIME_MS);
  await counter.set({ count: FieldValue.increment(amount), expiresAt }, { merge: true });
}

/**
 * Runs `attempt` unless `clientNetwork` has failed too often. There is no global counter, because
 * one caller could exhaust it for the whole company.
 */
export async function limitFailedAttempts<Result>(
  clientNetwork: string,
  attempt: () => Promise<Result>,
): Promise<Result> {
  const counter = getCollection('activationAttempts').doc(computeSha256(clientNetwork));
  if ((await readCount(counter)) >= MAX_FAILED_ATTEMPTS) throw createRateLimitRefusal();

  // An attempt counts as failed until it succeeds, so parallel attempts see each other.
  await addToCount(counter, 1);
  if ((await readCount(counter)) > MAX_FAILED_ATTEMPTS) {
    await addToCount(counter, -1);
    throw createRateLimitRefusal();
  }

  const result = await attempt();
  await addToCount(counter, -1);
  return result;
}
