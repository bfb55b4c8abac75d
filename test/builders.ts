import { destination } from '@/lib/geo/sphere';
import { newItem } from '@/lib/items/item';
import { trackPoint } from '@/lib/trails/track';

export const HOME = { lat: 40.085, lon: -105.59 };

/** So many meters east and north of home. */
export const near = (eastM, northM = 0) => destination(destination(HOME, 0, northM), 90, eastM);

export const aFlag = (fields = {}) => ({
  ...newItem('Flag', 'flag-waypoint'),
  ...HOME,
  elevationFt: null,
  origin: 'user',
  ...fields,
});

export const trailFields = (fields = {}) => ({
  ...newItem('Trail', 'trail-hiking'),
  origin: 'import',
  survey: null,
  timing: null,
  ...fields,
});

/** A track with a segment for each list of places. */
export const trackOf = (...segments) => ({
  points: segments.flat().map(({ lat, lon, eleM, t }) => trackPoint(lat, lon, eleM, t)),
  segmentStarts: segments.map((_, index) => segments.slice(0, index).flat().length),
});

/** Places `stepM` apart along straight lines between corners given as meters east and north. */
export function pathThrough(corners, stepM = 10) {
  const places = [near(...corners[0])];
  corners.slice(1).forEach(([east, north], index) => {
    const [fromEast, fromNorth] = corners[index];
    const steps = Math.max(1, Math.round(Math.hypot(east - fromEast, north - fromNorth) / stepM));
    for (let step = 1; step <= steps; step++) {
      places.push(
        near(
          fromEast + ((east - fromEast) * step) / steps,
          fromNorth + ((north - fromNorth) * step) / steps,
        ),
      );
    }
  });
  return places;
}

/** A winding walk with heights and times, a point every 5 m. */
export function wander(count, random, from = HOME) {
  let [place, bearing, eleM] = [from, random() * 360, 2500];
  return Array.from({ length: count }, (_, at) => {
    bearing += (random() - 0.5) * 25;
    eleM += Math.sin(at / 300) * 0.4 + random() - 0.5;
    place = destination(place, bearing, 5.2);
    return { ...place, eleM, t: Date.UTC(2026, 6, 4) + at * 4000 };
  });
}

export const addFlags = ({ library }, flags) =>
  library.change((draft) => flags.forEach(draft.flags.put));

export const addTrail = ({ library }, track, fields) =>
  library.change((draft) => draft.putTrail(trailFields(fields), track));

export const rows = ({ library }, table) => library.state.getState()[table].all();

export const aSegment = (id, places, fields = {}) => ({
  id,
  name: 'Ridge Trail',
  typeId: 'trail-hiking',
  foot: null,
  bike: null,
  paths: [places.map(({ lat, lon }) => [Number(lon.toFixed(6)), Number(lat.toFixed(6))])],
  ...fields,
});
