import { roundDown } from '@/lib/map/scaleBar';
import type { Units } from '@/lib/settings/settings';
import { formatHeight, formatNumber, LONG_UNIT, SHORT_UNIT, UNKNOWN } from '@/lib/units/format';
import type { Course } from './course';

const SAMPLES = 160;
/** A flat trail is drawn flat, not stretched into mountains. */
const LEAST_RANGE_M = 30;

export interface Tick {
  /** From 0 to 1 along its axis. */
  share: number;
  label: string;
}

/** A chart of elevation against distance, in a unit square with 0, 0 at the bottom left. */
export interface Profile {
  /** Unbroken runs of known elevation. */
  runs: [x: number, y: number][][];
  distanceTicks: Tick[];
  elevationTicks: Tick[];
  heightShare(eleM: number): number;
}

function ticks(low: number, high: number, step: number, unit: string): Tick[] {
  const count = Math.floor((high - low) / step + 1e-9) + 1;
  return Array.from({ length: count }, (_, at) => ({
    share: (at * step) / (high - low),
    label:
      formatNumber(low + at * step, step < 1 && at > 0 ? 1 : 0) +
      (at === count - 1 ? ` ${unit}` : ''),
  }));
}

/** Where part of a course has no elevations, its climb is known only to be at least so much. */
export function formatClimb(
  course: Course | null | undefined,
  meters: number | null | undefined,
  units: Units,
) {
  if (!course || course.figures.minEleM === null) return UNKNOWN;
  return (course.lacksHeights ? '≥ ' : '') + formatHeight(meters ?? 0, units);
}

/** Null for a trail without elevations or without length. */
export function profileOf(course: Course, units: Units): Profile | null {
  const { lengthM, minEleM, maxEleM } = course.figures;
  if (minEleM === null || maxEleM === null || lengthM === 0) return null;

  const height = SHORT_UNIT[units];
  const spareM = Math.max(0, LEAST_RANGE_M - (maxEleM - minEleM)) / 2;
  const [lowest, highest] = [minEleM - spareM, maxEleM + spareM].map((m) => m / height.meters);
  const heightStep = roundDown((highest - lowest) / 1.4);
  const low = Math.floor(lowest / heightStep) * heightStep;
  const high = Math.ceil(highest / heightStep) * heightStep;
  const heightShare = (eleM: number) => (eleM / height.meters - low) / (high - low);

  const runs: Profile['runs'] = [[]];
  for (let at = 0; at <= SAMPLES; at++) {
    const eleM = course.elevationAt((lengthM * at) / SAMPLES);
    if (eleM === null) runs.push([]);
    else runs[runs.length - 1].push([at / SAMPLES, heightShare(eleM)]);
  }

  const distance = lengthM < LONG_UNIT[units].meters / 2 ? height : LONG_UNIT[units];
  const length = lengthM / distance.meters;
  return {
    runs: runs.filter((run) => run.length > 1),
    distanceTicks: ticks(0, length, roundDown(length / 2.2), distance.name),
    elevationTicks: ticks(low, high, heightStep, height.name),
    heightShare,
  };
}
