import { FORMAT_NAMES, printCoordinates } from '@/lib/coordinates/print';
import { nearestWithin } from '@/lib/flags/markers';
import { givenNumber, UNNAMED_FLAG } from '@/lib/flags/flag';
import { UNNAMED_TRAIL } from '@/lib/features/survey';
import { boundsOf, contains, nearestIn, padded } from '@/lib/geo/bbox';
import { bearingDeg, distanceM, type LatLon } from '@/lib/geo/sphere';
import type { Units } from '@/lib/settings/settings';
import type { Library } from '@/lib/storage/library';
import { LineIndex } from '@/lib/trails/lineIndex';
import { nearestOnSketch } from '@/lib/trails/sketch';
import { segmentsOf } from '@/lib/trails/track';
import type { Trail } from '@/lib/trails/trail';
import {
  compassPoint,
  formatDate,
  formatDistance,
  formatHeight,
  formatTimeOfDay,
} from '@/lib/units/format';
import type { Fix } from './fix';

export const RESCUE_FORMATS = ['dd', 'ddm', 'utm', 'usng'] as const;

/** Anything farther says little about where someone is. */
const REACH_M = 25_000;
const AT_M = 20;

interface Reference extends LatLon {
  name: string;
  kind: 'flag' | 'trail';
}

/** The date that a recording or a plan is first named by tells a rescuer nothing. */
const hasRealName = ({ name, origin, editedAt }: Trail) =>
  name !== UNNAMED_TRAIL && (origin === 'download' || origin === 'import' || editedAt !== null);

async function nearestTrail(library: Library, to: LatLon): Promise<Reference | undefined> {
  const candidates = library.state
    .getState()
    .trails.all()
    .filter(hasRealName)
    .filter(({ bbox }) => distanceM(to, nearestIn(bbox, to)) < REACH_M)
    .map((trail) => {
      const { sketch } = trail;
      return { trail, atLeastM: distanceM(to, nearestOnSketch(sketch, to)) - 4 * sketch.errorM };
    })
    .sort((a, b) => a.atLeastM - b.atLeastM);

  let nearest: Reference | undefined;
  let nearestM = REACH_M;
  for (const { trail, atLeastM } of candidates) {
    if (atLeastM > nearestM) break;
    const pass = (await LineIndex.of(segmentsOf(await library.track(trail)))).nearest(to);
    if (!pass || pass.offM > nearestM) continue;
    nearest = { name: trail.name, kind: 'trail', lat: pass.lat, lon: pass.lon };
    nearestM = pass.offM;
  }
  return nearest;
}

/** The nearest named flag and the nearest point of a named trail. */
export async function referencesNear(library: Library, at: LatLon): Promise<Reference[]> {
  await library.loaded;
  const reach = padded(boundsOf([at]), REACH_M);
  const named = library.state
    .getState()
    .flags.all()
    .filter((flag) => contains(reach, flag) && flag.name !== UNNAMED_FLAG && !givenNumber(flag));
  const flag = nearestWithin(named, at, REACH_M);
  const references = [
    flag && ({ ...flag, kind: 'flag' } as const),
    await nearestTrail(library, at),
  ];
  return references.filter((reference) => reference !== undefined);
}

/** "0.4 mi NE of Bear Lake". */
export function describeFrom(reference: Reference, at: LatLon, units: Units): string {
  const meters = distanceM(reference, at);
  if (meters < AT_M) return `${reference.kind === 'flag' ? 'At' : 'On'} ${reference.name}`;
  return `${formatDistance(meters, units, 1)} ${compassPoint(bearingDeg(reference, at))} of ${reference.name}`;
}

export const formatAccuracy = ({ accuracyM }: Fix, units: Units) =>
  `${accuracyM === null ? '' : '±'}${formatHeight(accuracyM, units)}`;

/** The whole card as a text message. It gives the fix's time, since it may be read much later. */
export const positionMessage = (fix: Fix, references: Reference[], units: Units) =>
  [
    `My position at ${formatTimeOfDay(fix.t)} on ${formatDate(fix.t)} (WGS84)`,
    ...RESCUE_FORMATS.map((format) => `${FORMAT_NAMES[format]}: ${printCoordinates(fix, format)}`),
    `Elevation ${formatHeight(fix.elevationM, units)}, accuracy ${formatAccuracy(fix, units)}`,
    ...references.map((reference) => describeFrom(reference, fix, units)),
  ].join('\n');
