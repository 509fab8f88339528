import { createHash } from 'node:crypto';

export type Random = ReturnType<typeof createRandom>;

/** Draws from the hash of `seed` and a counter, so that any text names a reproducible stream. */
export function createRandom(seed: string) {
  let drawCount = 0;

  function drawFraction() {
    const digest = createHash('sha256').update(`${seed}/${drawCount++}`).digest();
    return digest.readUInt32BE() / 2 ** 32;
  }

  function drawInteger(min: number, max: number) {
    return min + Math.floor(drawFraction() * (max - min + 1));
  }

  /** Returns undefined if `values` is empty. */
  function pickValue<Value>(values: readonly Value[]) {
    return values[drawInteger(0, values.length - 1)];
  }

  return {
    drawInteger,
    pickValue,
    drawBoolean: (probability: number) => drawFraction() < probability,
    pickWeighted: <Value>(entries: readonly (readonly [weight: number, value: Value])[]) =>
      pickValue(entries.flatMap(([weight, value]) => Array<Value>(weight).fill(value))),
    createChild: (name: string) => createRandom(`${seed}/${name}`),
  };
}
