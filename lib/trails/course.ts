import { between } from '@/lib/geo/bilinear';
import type { LatLon } from '@/lib/geo/sphere';
import { createPacer } from '@/lib/system/pacer';
import { LineIndex } from './lineIndex';
import { Tally } from './tally';
import { segmentsOf, type Track } from './track';

/** Grade is taken over this far each way, since one step's is mostly noise. */
const GRADE_REACH_M = 40;

interface Spot extends LatLon {
  alongM: number;
  eleM: number | null;
  /** Rise over run, positive uphill. */
  grade: number | null;
}

/** 1 toward the trail's end, -1 toward its start. */
export type Direction = 1 | -1;

/** A track prepared so that any question about a place along it is answered without a scan. */
export async function buildCourse(track: Track) {
  const { points } = track;
  const line = await LineIndex.of(segmentsOf(track));
  const tally = new Tally();
  const gainedM = new Float64Array(points.length);
  const lostM = new Float64Array(points.length);
  const starts = new Set(track.segmentStarts);
  const pace = createPacer();
  let heightlessM = 0;
  for (let at = 0; at < points.length; at++) {
    if (starts.has(at)) tally.startSegment();
    tally.add(points[at]);
    if (at > 0 && points[at].eleM === null) heightlessM += line.alongM[at] - line.alongM[at - 1];
    gainedM[at] = tally.gainM;
    lostM[at] = tally.lossM;
    if (at % 2048 === 0) await pace();
  }

  function elevationAt(position: number): number | null {
    const from = points[Math.floor(position)].eleM;
    const to = points[Math.ceil(position)].eleM;
    return from === null || to === null ? null : between(from, to, position % 1);
  }

  function gradeAt(position: number, alongM: number): number | null {
    const segment = line.lineAt(position);
    const end = (line.lineStarts[segment + 1] ?? points.length) - 1;
    const behind = Math.max(line.positionAt(alongM - GRADE_REACH_M), line.lineStarts[segment]);
    const ahead = Math.min(line.positionAt(alongM + GRADE_REACH_M), end);
    const [from, to] = [behind, ahead].map(elevationAt);
    const runM = line.metersAt(ahead) - line.metersAt(behind);
    return from === null || to === null || runM <= 0 ? null : (to - from) / runM;
  }

  return {
    track,
    line,
    figures: tally as Pick<Tally, 'lengthM' | 'gainM' | 'lossM' | 'minEleM' | 'maxEleM'>,
    /** A twentieth or more of its length has no elevation. */
    lacksHeights: heightlessM > line.lengthM / 20,
    elevationAt: (alongM: number) => elevationAt(line.positionAt(alongM)),

    spotAt(alongM: number): Spot {
      const position = line.positionAt(alongM);
      return {
        ...line.pointAt(position),
        alongM,
        eleM: elevationAt(position),
        grade: gradeAt(position, alongM),
      };
    },

    /** How far along the trail a finger is. Where the trail passes twice, it stays with `nearM`. */
    alongAt(point: LatLon, slackM: number, nearM = 0): number {
      const nearest = line.nearest(point);
      if (!nearest) return 0;
      const passes =
        nearest.offM < 20 * slackM ? line.passesWithin(point, nearest.offM + slackM) : [];
      const cost = (pass: typeof nearest) =>
        pass.offM + Math.min(Math.abs(line.metersAt(pass.position) - nearM) / 20, slackM);
      return line.metersAt(passes.reduce((a, b) => (cost(b) < cost(a) ? b : a), nearest).position);
    },

    leftFrom(alongM: number, direction: Direction) {
      const at = Math.round(line.positionAt(alongM));
      const climbM = direction > 0 ? tally.gainM - gainedM[at] : lostM[at];
      return {
        leftM: direction > 0 ? Math.max(0, line.lengthM - alongM) : alongM,
        climbLeftM: tally.minEleM === null ? null : climbM,
      };
    },
  };
}

export type Course = Awaited<ReturnType<typeof buildCourse>>;
