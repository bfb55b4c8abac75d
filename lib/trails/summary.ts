import crc32 from 'crc-32';
import { boundsOf } from '@/lib/geo/bbox';
import { createPacer } from '@/lib/system/pacer';
import { sketchTrack } from './sketch';
import { Tally } from './tally';
import { segmentsOf, type Track } from './track';
import type { TrackSummary } from './trail';

/** Equal for two tracks that pass through the same positions in the same order. */
export function fingerprintOf({ points }: Track): string {
  const whole = new Int32Array(points.length * 2);
  for (let at = 0; at < points.length; at++) {
    whole[2 * at] = Math.round(points[at].lat * 1e7);
    whole[2 * at + 1] = Math.round(points[at].lon * 1e7);
  }
  const checksum = crc32.buf(new Uint8Array(whole.buffer));
  return [points.length, whole[0], checksum].map((part) => (part >>> 0).toString(36)).join('.');
}

/** All that lists and the map need to know of a track without reading its points. */
export async function summarizeTrack(track: Track, pace = createPacer()): Promise<TrackSummary> {
  const tally = new Tally();
  for (const segment of segmentsOf(track)) {
    tally.startSegment();
    for (let at = 0; at < segment.length; at++) {
      tally.add(segment[at]);
      if (at % 4096 === 0) await pace();
    }
  }
  const fingerprint = fingerprintOf(track);
  await pace();
  const { lengthM, gainM, lossM, minEleM, maxEleM, durationMs } = tally;
  return {
    lengthM,
    gainM,
    lossM,
    minEleM,
    maxEleM,
    durationMs,
    pointCount: track.points.length,
    bbox: boundsOf(track.points),
    fingerprint,
    sketch: await sketchTrack(track, pace),
  };
}
