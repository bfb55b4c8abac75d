import Flatbush from 'flatbush';
import { boundsOf, padded, type Bbox } from '@/lib/geo/bbox';
import { between } from '@/lib/geo/bilinear';
import { closestOnLine, type Pass } from '@/lib/geo/closestOnLine';
import { pointBetween } from '@/lib/geo/samples';
import { lastAtMost } from '@/lib/geo/search';
import { distanceM, type LatLon } from '@/lib/geo/sphere';
import { createPacer } from '@/lib/system/pacer';

const STRETCH_STEPS = 16;
/** A tree is built in one go, so a large network gets several, and none blocks the screen. */
const STRETCHES_PER_TREE = 4096;

/** A few steps of one line. */
export interface Stretch {
  first: number;
  last: number;
  box: Bbox;
}

/**
 * Lines laid end to end, for finding what is near a point. A place on them is a position: a
 * point's index, plus the share of the step from it to the next.
 */
export class LineIndex {
  /** Longitude and latitude in turn. */
  readonly xy: number[] = [];
  /** For each point, the length of all before it. The gaps between lines count for nothing. */
  readonly alongM: number[] = [];
  readonly lineStarts: number[] = [];
  readonly stretches: Stretch[] = [];
  private readonly trees: Flatbush[] = [];
  private readonly pace = createPacer();

  static async of(lines: readonly (readonly LatLon[])[]) {
    const index = new LineIndex();
    for (const line of lines) await index.add(line);
    return index.finish();
  }

  async add(line: readonly LatLon[]) {
    const { xy, alongM } = this;
    const start = alongM.length;
    let lengthM = alongM[start - 1] ?? 0;
    this.lineStarts.push(start);
    xy.push(line[0].lon, line[0].lat);
    alongM.push(lengthM);
    for (let first = 0; first === 0 || first < line.length - 1; first += STRETCH_STEPS) {
      const last = Math.min(first + STRETCH_STEPS, line.length - 1);
      for (let at = first + 1; at <= last; at++) {
        xy.push(line[at].lon, line[at].lat);
        alongM.push((lengthM += distanceM(line[at - 1], line[at])));
      }
      const box = boundsOf(line.slice(first, last + 1));
      // A stretch across 180° lies outside its own corners.
      if (box[2] - box[0] > 180) [box[0], box[2]] = [-180, 180];
      if (this.stretches.push({ first: start + first, last: start + last, box }) % 64 === 0)
        await this.pace();
    }
  }

  async finish() {
    for (let start = 0; start < this.stretches.length; start += STRETCHES_PER_TREE) {
      const stretches = this.stretches.slice(start, start + STRETCHES_PER_TREE);
      const tree = new Flatbush(stretches.length);
      for (const { box } of stretches) tree.add(box[0], box[1], box[2], box[3]);
      tree.finish();
      this.trees.push(tree);
      await this.pace();
    }
    return this;
  }

  get lengthM() {
    return this.alongM[this.alongM.length - 1] ?? 0;
  }

  lineAt(position: number) {
    return lastAtMost(this.lineStarts, position);
  }

  metersAt(position: number) {
    return between(
      this.alongM[Math.floor(position)],
      this.alongM[Math.ceil(position)],
      position % 1,
    );
  }

  positionAt(meters: number) {
    const at = lastAtMost(this.alongM, meters);
    return (
      at + (Math.max(0, meters - this.alongM[at]) / (this.alongM[at + 1] - this.alongM[at]) || 0)
    );
  }

  pointAt(position: number): LatLon {
    const share = position % 1;
    if (share === 0) return { lat: this.xy[2 * position + 1], lon: this.xy[2 * position] };
    return pointBetween(
      this.pointAt(Math.floor(position)),
      this.pointAt(Math.ceil(position)),
      share,
    );
  }

  stretchesIn([west, south, east, north]: Bbox): Stretch[] {
    const found: Stretch[] = [];
    this.trees.forEach((tree, number) => {
      if (west > tree.maxX || east < tree.minX || south > tree.maxY || north < tree.minY) return;
      for (const at of tree.search(west, south, east, north)) {
        found.push(this.stretches[number * STRETCHES_PER_TREE + at]);
      }
    });
    return found;
  }

  /** Every place where a line comes within `reachM` and then draws away again, in order. */
  passesWithin(to: LatLon, reachM: number): Pass[] {
    const passes: Pass[] = [];

    let closingTo = -1;
    let lookedTo = -1;
    const stretches = this.stretchesIn(padded(boundsOf([to]), reachM));
    for (const { first, last } of stretches.sort((a, b) => a.first - b.first)) {
      for (let step = first; step === first || step < last; step++) {
        const pass = closestOnLine(this.xy, step, Math.min(step + 1, last), to);
        const drawsAway = pass.position === step && lookedTo === step;
        if (!drawsAway && pass.offM <= reachM) {
          if (closingTo === step) passes.pop();
          passes.push(pass);
          closingTo = pass.position;
        }
        lookedTo = step + 1;
      }
    }
    return passes;
  }

  /** Undefined only when there are no lines. */
  nearest(to: LatLon): Pass | undefined {
    const closestOf = (stretches: Stretch[], ...known: Pass[]) =>
      stretches
        .map(({ first, last }) => closestOnLine(this.xy, first, last, to))
        .concat(known)
        .reduce((best, pass) => (pass.offM < best.offM ? pass : best));
    if (this.trees.length === 0) return undefined;
    // The trees measure in degrees, so their nearest only bounds the search.
    const rough = closestOf(
      this.trees.map(
        (tree, number) =>
          this.stretches[number * STRETCHES_PER_TREE + tree.neighbors(to.lon, to.lat, 1)[0]],
      ),
    );
    return closestOf(this.stretchesIn(padded(boundsOf([to]), rough.offM + 1)), rough);
  }
}
