import { distanceM } from '@/lib/geo/sphere';
import type { TrackPoint } from './track';

const CLIMB_THRESHOLD_M = 3;

/** A trail's figures, kept up point by point, so that live and saved ones cannot differ. */
export class Tally {
  lengthM = 0;
  gainM = 0;
  lossM = 0;
  minEleM: number | null = null;
  maxEleM: number | null = null;
  private spanMs: number | null = null;
  private last: TrackPoint | null = null;
  private lastTime: number | null = null;
  private countedEleM: number | null = null;
  private countedFromGrid = false;

  /** Time within segments, also on a reversed trail. Null until two points of one have times. */
  get durationMs() {
    return this.spanMs === null ? null : Math.abs(this.spanMs);
  }

  /** No distance, time or climb is counted between the last point and the next. */
  startSegment() {
    this.last = this.lastTime = this.countedEleM = null;
  }

  add(point: TrackPoint) {
    if (this.last) this.lengthM += distanceM(this.last, point);
    this.last = point;

    const { t, eleM } = point;
    if (t !== null) {
      if (this.lastTime !== null) this.spanMs = (this.spanMs ?? 0) + t - this.lastTime;
      this.lastTime = t;
    }

    if (eleM === null) return;
    if (this.minEleM === null || eleM < this.minEleM) this.minEleM = eleM;
    if (this.maxEleM === null || eleM > this.maxEleM) this.maxEleM = eleM;

    // The grid and the GPS disagree by meters, so a change from one to the other is not a climb.
    if (this.countedEleM !== null && point.fromGrid === this.countedFromGrid) {
      const riseM = eleM - this.countedEleM;
      if (riseM >= CLIMB_THRESHOLD_M) this.gainM += riseM;
      else if (riseM <= -CLIMB_THRESHOLD_M) this.lossM -= riseM;
      else return;
    }
    this.countedEleM = eleM;
    this.countedFromGrid = point.fromGrid;
  }
}
