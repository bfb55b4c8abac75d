/** The last index whose value is at most `target` in an ascending list, or 0. */
export function lastAtMost(values: ArrayLike<number>, target: number): number {
  let low = 0;
  for (let high = values.length - 1; low < high;) {
    const middle = (low + high + 1) >> 1;
    if (values[middle] <= target) low = middle;
    else high = middle - 1;
  }
  return low;
}
