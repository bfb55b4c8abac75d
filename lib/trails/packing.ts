import { z } from 'zod';
import { parseStored } from '@/lib/storage/values';
import { createPacer } from '@/lib/system/pacer';
import type { Track, TrackPoint } from './track';

const CHUNK_POINTS = 2000;

/** Each column holds whole numbers of these parts of a unit, as steps from the value before. */
const SCALES = { lat: 1e7, lon: 1e7, eleM: 100, t: 1, accM: 10, gpsEleM: 100 } as const;
type Measure = keyof typeof SCALES;
const MEASURES = Object.keys(SCALES) as Measure[];

type Column = (number | null)[];
const column = z.custom<Column>(Array.isArray);
const positions = z.custom<number[]>(Array.isArray);

/** A column with no value at all is empty. The last three list the points that they apply to. */
const chunkSchema = z.object({
  lat: column,
  lon: column,
  eleM: column,
  t: column,
  accM: column,
  gpsEleM: column,
  segmentStarts: positions,
  fromGrid: positions,
  straight: positions,
});

export const chunkNumbers = (pointCount: number) =>
  Array.from({ length: Math.ceil(pointCount / CHUNK_POINTS) }, (_, number) => number);

/** A track as compact pieces of JSON, for the store and for bundles. */
export async function packTrack(track: Track, pace = createPacer()): Promise<string[]> {
  const chunks: string[] = [];
  for (let first = 0; first < track.points.length; first += CHUNK_POINTS) {
    const points = track.points.slice(first, first + CHUNK_POINTS);
    const chunk = {
      ...Object.fromEntries(MEASURES.map((measure) => [measure, toSteps(points, measure)])),
      segmentStarts: track.segmentStarts
        .filter((start) => start >= first && start < first + points.length)
        .map((start) => start - first),
      fromGrid: positionsWith(points, 'fromGrid'),
      straight: positionsWith(points, 'straight'),
    };
    chunks.push(JSON.stringify(chunk));
    await pace();
  }
  return chunks;
}

/** Null unless the chunks hold a sound track. */
export async function unpackTrack(chunks: readonly (string | null)[]): Promise<Track | null> {
  const points: TrackPoint[] = [];
  const segmentStarts: number[] = [];
  const pace = createPacer();
  for (const text of chunks) {
    const chunk = parseStored(text, chunkSchema);
    if (!chunk) return null;
    const [lat, lon, eleM, t, accM, gpsEleM] = MEASURES.map((measure) =>
      fromSteps(chunk[measure], measure),
    );
    if (!lat || !lon || !eleM || !t || !accM || !gpsEleM) return null;
    if (lat.length !== lon.length || lat.includes(null) || lon.includes(null)) return null;
    const marks = [chunk.segmentStarts, chunk.fromGrid, chunk.straight];
    if (!marks.every((list) => isAscendingBelow(list, lat.length))) return null;

    const first = points.length;
    for (let at = 0; at < lat.length; at++) {
      points.push({
        lat: lat[at] as number,
        lon: lon[at] as number,
        eleM: eleM[at] ?? null,
        t: t[at] ?? null,
        accM: accM[at] ?? null,
        gpsEleM: gpsEleM[at] ?? null,
        fromGrid: false,
        straight: false,
      });
    }
    for (const at of chunk.segmentStarts) segmentStarts.push(first + at);
    for (const at of chunk.fromGrid) points[first + at].fromGrid = true;
    for (const at of chunk.straight) points[first + at].straight = true;
    await pace();
  }
  return segmentStarts[0] === 0 ? { points, segmentStarts } : null;
}

const isAscendingBelow = (list: number[], limit: number) =>
  list.every(
    (at, index) => Number.isInteger(at) && at > (index > 0 ? list[index - 1] : -1) && at < limit,
  );

function toSteps(points: TrackPoint[], measure: Measure): Column {
  const scale = SCALES[measure];
  const steps: Column = [];
  let last = 0;
  let any = false;
  for (let at = 0; at < points.length; at++) {
    const value = points[at][measure];
    if (value === null) {
      steps[at] = null;
    } else {
      const whole = Math.round(value * scale);
      steps[at] = whole - last;
      last = whole;
      any = true;
    }
  }
  return any ? steps : [];
}

const LARGEST: Record<Measure, number> = {
  lat: 90,
  lon: 180,
  eleM: 1e8,
  t: 1e15,
  accM: 1e8,
  gpsEleM: 1e8,
};

/** Null when a value is not a number or is out of range. */
function fromSteps(steps: Column, measure: Measure): Column | null {
  const scale = SCALES[measure];
  const largest = LARGEST[measure] * scale;
  const values: Column = [];
  for (let at = 0, whole = 0; at < steps.length; at++) {
    const step = steps[at];
    if (
      step !== null &&
      !(typeof step === 'number' && (whole += step) >= -largest && whole <= largest)
    )
      return null;
    values[at] = step === null ? null : whole / scale;
  }
  return values;
}

function positionsWith(points: TrackPoint[], mark: 'fromGrid' | 'straight') {
  const found: number[] = [];
  for (let at = 0; at < points.length; at++) if (points[at][mark]) found.push(at);
  return found;
}
