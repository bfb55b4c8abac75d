import type { Heights } from '@/lib/elevation/grids';
import type { Fix } from '@/lib/position/fix';
import type { TrackPoint } from '@/lib/trails/track';
import type { RecordingEvent } from './events';
import { createHeightSmoother } from './heightSmoother';
import { createTravelFilter } from './travelFilter';

const rounded = <T extends number | null>(value: T, parts: number) =>
  (value === null ? null : Math.round(value * parts) / parts) as T;

/**
 * Turns the fixes of one segment into its points, rounded as a stored trail's are. With `last`,
 * it carries on a segment that ends at that point.
 */
export function createSegmentMaker(grids: Heights, last?: TrackPoint | null) {
  const filter = createTravelFilter();
  const smoothed = createHeightSmoother();
  if (last) {
    const elevationM = last.fromGrid ? last.gpsEleM : last.eleM;
    const fix = {
      ...last,
      t: last.t ?? 0,
      accuracyM: last.accM,
      elevationM,
      speedMps: null,
      courseDeg: null,
    };
    filter.take(fix).forEach(smoothed);
  }

  async function toEvents(fixes: Fix[]): Promise<RecordingEvent[]> {
    const groundM = fixes.length > 0 ? await grids.heightsAt(fixes) : [];
    return fixes.map((fix, at) => {
      const gpsM = smoothed(fix);
      return [
        'point',
        fix.t,
        rounded(fix.lat, 1e7),
        rounded(fix.lon, 1e7),
        rounded(groundM[at] ?? gpsM, 100),
        rounded(fix.accuracyM, 10),
        rounded(fix.elevationM, 100),
        groundM[at] !== null,
      ];
    });
  }

  return {
    take: (fixes: Fix[]) => toEvents(fixes.flatMap(filter.take)),
    finish: () => toEvents(filter.finish()),
  };
}
