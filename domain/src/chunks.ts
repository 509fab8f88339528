/** The most values that Firestore accepts in one `in` filter. */
export const MAX_IN_FILTER_VALUES = 30;

export function splitIntoChunks<Item>(items: Iterable<Item>, chunkSize: number): Item[][] {
  const list = [...items];
  return Array.from({ length: Math.ceil(list.length / chunkSize) }, (_, index) =>
    list.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}
