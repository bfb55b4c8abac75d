const SLICE_MS = 25;

export type Pace = () => Promise<void> | undefined;

/**
 * Keeps long work from freezing the screen. Await the returned function between steps: it lets
 * the screen draw and taps through once the work has run for a slice.
 */
export function createPacer(): Pace {
  let sliceStart = Date.now();
  return () => {
    if (Date.now() - sliceStart < SLICE_MS) return undefined;
    return new Promise((resolve) =>
      setTimeout(() => {
        sliceStart = Date.now();
        resolve();
      }, 0),
    );
  };
}
