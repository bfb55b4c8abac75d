import { clamp } from '@/lib/geo/bbox';
import type { Fix } from '@/lib/position/fix';

/** GPS height drifts over about a minute, so it is averaged over somewhat longer. */
const AVERAGING_MS = 70_000;

/** The average trails a real climb by no more than this, or twice the fix's accuracy. */
const MOST_LAG_M = 10;

/** Steadies the GPS heights of one segment, using only what has come before. */
export function createHeightSmoother() {
  let lastThree: number[] = [];
  let smooth: { t: number; meters: number } | null = null;

  return ({ t, elevationM, accuracyM }: Fix): number | null => {
    if (elevationM === null) return null;
    lastThree = [...lastThree.slice(-2), elevationM];
    // The middle one of three ignores a single wild reading.
    const reading = lastThree.length < 3 ? elevationM : [...lastThree].sort((a, b) => a - b)[1];
    const lagM = smooth ? (smooth.meters - reading) * Math.exp((smooth.t - t) / AVERAGING_MS) : 0;
    const mostM = Math.max(MOST_LAG_M, 2 * (accuracyM ?? 0));
    smooth = { t, meters: reading + clamp(lagM, -mostM, mostM) };
    return smooth.meters;
  };
}
