/**
 * Works through `items` in order with `width` of them under way at any moment. After a failure it
 * starts no more, and rejects once those under way have ended.
 */
export async function inPool<T>(
  items: readonly T[],
  width: number,
  work: (item: T, index: number) => Promise<void>,
): Promise<void> {
  const failures: unknown[] = [];
  let next = 0;
  async function worker() {
    while (next < items.length && failures.length === 0) {
      const index = next++;
      await work(items[index], index).catch((error) => failures.push(error));
    }
  }
  await Promise.all(Array.from({ length: width }, worker));
  if (failures.length > 0) throw failures[0];
}
