import { boundsOf, contains, overlaps } from '@/lib/geo/bbox';
import { samplesAlong, type Sample } from '@/lib/geo/samples';
import type { LatLon } from '@/lib/geo/sphere';
import type { Tables } from '@/lib/storage/library';
import { createPacer } from '@/lib/system/pacer';
import { NO_MAP } from '@/lib/tiles/indexBlock';
import { otherSource, type MapSource } from '@/lib/tiles/mapSource';
import { hasTile, tileAt } from '@/lib/tiles/tileSet';
import { segmentsOf, type Track } from '@/lib/trails/track';
import type { MapArea } from './area';
import { tilesOf } from './ground';
import { sizeOf } from './tileIndex';

const SAMPLE_SPACING_M = 40;

type Stored = Pick<Tables, 'areas' | 'tileIndex'>;

/** The index's entry for the area's most detailed tile at a point, or 0 outside the area. */
function detailAt({ tileIndex }: Stored, area: MapArea, point: LatLon): number {
  if (!contains(area.bbox, point)) return 0;
  const tile = tileAt(point, area.maxZoom);
  return hasTile(tilesOf(area), tile) ? sizeOf(tileIndex, area.source, tile) : 0;
}

/** Whether a point is downloaded in the other source and not in this one. */
export function isOnlyInOtherSource(stored: Stored, source: MapSource, point: LatLon) {
  const has = (wanted: MapSource) =>
    stored.areas.all().some((area) => area.source === wanted && detailAt(stored, area, point) > 0);
  return has(otherSource(source)) && !has(source);
}

/** A stretch of a trail whose map is not on the phone. */
export interface Gap {
  fromM: number;
  toM: number;
  line: LatLon[];
  /** USGS was asked, and has no map of it. */
  unmapped: boolean;
}

export async function gapsAlong(stored: Stored, track: Track): Promise<Gap[]> {
  const bounds = boundsOf(track.points);
  const areas = stored.areas.all().filter((area) => overlaps(area.bbox, bounds));
  const gaps: Gap[] = [];
  const pace = createPacer();
  let open: Gap | null = null;
  let last: Sample | null = null;

  for (const [at, sample] of samplesAlong(segmentsOf(track), SAMPLE_SPACING_M).entries()) {
    // Two samples at one distance are the end of a segment and the start of the next.
    if (last?.alongM === sample.alongM) open = last = null;
    const sizes = areas.map((area) => detailAt(stored, area, sample));
    const missing = !sizes.some((size) => size > 0);
    if (missing && !open) {
      const from: Sample = last ?? sample;
      open = { fromM: from.alongM, toM: from.alongM, line: [from], unmapped: true };
      gaps.push(open);
    }
    if (open) {
      open.toM = sample.alongM;
      open.line.push(sample);
      if (missing) open.unmapped &&= sizes.includes(NO_MAP);
      else open = null;
    }
    last = sample;
    if (at % 512 === 0) await pace();
  }
  return gaps;
}
