import { distanceM } from '@/lib/geo/sphere';
import type { Fix } from '@/lib/position/fix';

const WORST_ACCURACY_M = 50;
const LEAST_STEP_M = 5;

/** GPS wander almost never strays this far, or two thirds as far within RECENT_MS. */
const WANDER_M = 18;
const RECENT_MS = 25_000;

export const isAccurate = ({ accuracyM }: Fix) => (accuracyM ?? 0) <= WORST_ACCURACY_M;

/**
 * Picks the fixes of one segment that are travel. While the user is plainly moving, each is
 * accepted at once. Otherwise they are held until one lies beyond the reach of wander, and then
 * those that led up to it are accepted with it.
 */
export function createTravelFilter() {
  let recent: Fix[] = [];
  let held: Fix[] = [];

  function accept(fixes: Fix[]) {
    const { t } = fixes[fixes.length - 1];
    recent = [...recent, ...fixes].filter((fix) => t - fix.t <= RECENT_MS);
    held = [];
    return fixes;
  }

  /** `end`, after the held fixes that made steady progress toward it. */
  function leadUpTo(end: Fix) {
    const kept: Fix[] = [];
    let last = recent[recent.length - 1];
    for (const fix of held) {
      const leftM = distanceM(fix, end);
      const progressed = distanceM(last, end) - leftM >= LEAST_STEP_M * 0.7;
      const spaced = leftM >= LEAST_STEP_M && distanceM(last, fix) >= LEAST_STEP_M;
      if (end.t - fix.t <= RECENT_MS && progressed && spaced) kept.push((last = fix));
    }
    return accept([...kept, end]);
  }

  return {
    /** The fixes, none or several, that this one lets into the trail. */
    take(fix: Fix): Fix[] {
      if (!isAccurate(fix)) return [];
      const last = recent[recent.length - 1];
      if (!last) return accept([fix]);
      const stepM = distanceM(last, fix);
      if (stepM < LEAST_STEP_M) {
        held = [];
        return [];
      }
      const wanderM = Math.max(WANDER_M, 1.5 * (fix.accuracyM ?? 0));
      const leftBehind = (earlier: Fix) =>
        fix.t - earlier.t <= RECENT_MS && distanceM(earlier, fix) >= (wanderM * 2) / 3;
      if (stepM >= wanderM || recent.some(leftBehind)) return leadUpTo(fix);
      held = [...held.filter((earlier) => fix.t - earlier.t <= RECENT_MS), fix];
      return [];
    },

    /** At the end of the segment: where the user stands, if that has been held back. */
    finish: (): Fix[] => (held.length > 0 ? leadUpTo(held[held.length - 1]) : []),
  };
}
