export const between = (from: number, to: number, share: number) => from + (to - from) * share;

/** A grid's value between its nodes. */
export function bilinear(x: number, y: number, node: (x: number, y: number) => number): number {
  const left = Math.floor(x);
  const low = Math.floor(y);
  const across = (row: number) => between(node(left, row), node(Math.ceil(x), row), x - left);
  return between(across(low), across(Math.ceil(y)), y - low);
}
