import type { Feature } from 'geojson';
import { toLonLat, type LonLat } from '@/lib/geo/sphere';
import { shapeSource, type ScenePart } from '@/lib/map/scene';
import { MAP_COLORS } from '@/lib/theme/tokens';
import { FINEST_M, thin } from '@/lib/trails/sketch';
import type { Track } from '@/lib/trails/track';
import { strokeFeatures, strokeLayers } from '@/lib/trails/trailScene';

const TAIL_POINTS = 250;

const toFeatures = (line: LonLat[]) =>
  line.length > 0 ? strokeFeatures([{ line, straight: false }], MAP_COLORS.liveLine) : [];

function partMaker(id: string) {
  const layers = strokeLayers(id, 4, MAP_COLORS.control);
  return (features: Feature[]): ScenePart => ({ sources: { [id]: shapeSource(features) }, layers });
}

const recordedPart = partMaker('recorded');
const tailPart = partMaker('recording');

/**
 * The line of a growing track, in two parts so that a fix costs the same however long it is: a
 * short tail that changes with every point, and all the rest, which changes when the tail is full.
 */
export function createLiveLine({ points, segmentStarts }: Track) {
  let finished: Feature[] = [];
  let recorded = recordedPart(finished);
  let tail: LonLat[] = [];
  let drawn = 0;
  let nextSegment = 1;

  return function drawUpTo(pointCount: number) {
    const before = finished;
    for (; drawn < pointCount; drawn++) {
      const breaks = drawn === segmentStarts[nextSegment];
      if (breaks || tail.length >= TAIL_POINTS) {
        finished = finished.concat(toFeatures(thin(tail, FINEST_M)));
        tail = breaks ? [] : tail.slice(-1);
        if (breaks) nextSegment++;
      }
      tail.push(toLonLat(points[drawn]));
    }
    if (finished !== before) recorded = recordedPart(finished);
    return { recorded, recording: tailPart(toFeatures(tail.slice())) };
  };
}
