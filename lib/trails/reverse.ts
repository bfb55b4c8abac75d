import { edited } from '@/lib/storage/fields';
import type { Library } from '@/lib/storage/library';
import type { Track } from './track';
import type { Trail } from './trail';

/** The same points from the other end. Reversing twice gives back exactly what there was. */
export function reversedTrack({ points, segmentStarts }: Track): Track {
  const turned = points.map((point, at) => {
    const straight = points[at + 1]?.straight ?? false;
    return straight === point.straight ? point : { ...point, straight };
  });
  const laterStarts = segmentStarts.slice(1).map((start) => points.length - start);
  return { points: turned.reverse(), segmentStarts: [0, ...laterStarts.reverse()] };
}

export const reverseTrail = (library: Library, trail: Trail) =>
  library.change(async (draft) => {
    const end = trail.pointCount - 1;
    const survey = trail.survey?.map((piece) => ({
      ...piece,
      first: end - piece.last,
      last: end - piece.first,
    }));
    const track = reversedTrack(await library.track(trail));
    await draft.putTrail(edited(trail, { survey: survey?.reverse() ?? null }), track);
  });
