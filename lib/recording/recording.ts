import { newItem } from '@/lib/items/item';
import { Tally } from '@/lib/trails/tally';
import type { Track } from '@/lib/trails/track';
import type { TrailFields } from '@/lib/trails/trail';
import { formatDate, formatTimeOfDay } from '@/lib/units/format';
import type { PauseCause, RecordingEvent } from './events';

/** A step slower than this held a rest, and counts as moving only for as long as it needed. */
const SLOWEST_MOVING_MPS = 0.2;
const WALKING_MPS = 1;

/** A recording, built from its events: the same whether they are live or read from the journal. */
export class Recording {
  readonly track: Track = { points: [], segmentStarts: [] };
  readonly tally = new Tally();
  pausedBy: PauseCause | null = null;
  movingMs = 0;
  lastEventAt: number;

  private earlierMs = 0;
  private runningSince: number;
  private inSegment = false;

  constructor(
    readonly id: string,
    readonly startedAt: number,
  ) {
    this.runningSince = this.lastEventAt = startedAt;
  }

  /** Not counting pauses, or time in which the app was closed. */
  elapsedMs(now: number) {
    return this.earlierMs + (this.pausedBy ? 0 : Math.max(0, now - this.runningSince));
  }

  get movingSpeedMps() {
    return this.movingMs > 0 ? this.tally.lengthM / (this.movingMs / 1000) : null;
  }

  /** The point that the next one will be joined to, if any. */
  get openEnd() {
    return this.inSegment ? this.track.points[this.track.points.length - 1] : null;
  }

  apply(event: RecordingEvent) {
    const t = Math.max(event[1], this.lastEventAt);
    if (event[0] === 'point') {
      this.addPoint(event);
    } else if (event[0] !== 'alive') {
      this.earlierMs = this.elapsedMs(event[0] === 'gap' ? this.lastEventAt : t);
      this.runningSince = t;
      this.pausedBy = event[0] === 'pause' ? event[2] : null;
      this.inSegment = false;
    }
    this.lastEventAt = t;
  }

  /** The trail that Stop saves, before the user names it. */
  trailFields(typeId: string): TrailFields {
    return {
      ...newItem(`${formatDate(this.startedAt)}, ${formatTimeOfDay(this.startedAt)}`, typeId),
      id: this.id,
      createdAt: new Date(this.startedAt).toISOString(),
      origin: 'recorded',
      survey: null,
      timing: { elapsedMs: this.elapsedMs(this.lastEventAt), movingMs: this.movingMs },
    };
  }

  private addPoint([, t, lat, lon, eleM, accM, gpsEleM, fromGrid]: Extract<
    RecordingEvent,
    { 0: 'point' }
  >) {
    const { track, tally } = this;
    const last = this.openEnd;
    if (!last) {
      track.segmentStarts.push(track.points.length);
      tally.startSegment();
    }
    const point = { lat, lon, eleM, t, accM, gpsEleM, fromGrid, straight: false };
    const usualMps = this.movingSpeedMps ?? WALKING_MPS;
    const beforeM = tally.lengthM;
    track.points.push(point);
    tally.add(point);
    this.inSegment = true;

    const stepM = tally.lengthM - beforeM;
    const stepMs = t - (last?.t ?? t);
    const rested = stepM < (SLOWEST_MOVING_MPS * stepMs) / 1000;
    this.movingMs += rested ? Math.round((stepM / usualMps) * 1000) : stepMs;
  }
}
