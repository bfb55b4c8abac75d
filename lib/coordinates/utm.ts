import proj4 from 'proj4';
import { clamp } from '@/lib/geo/bbox';
import { wrap360, type LatLon } from '@/lib/geo/sphere';

interface Utm {
  zone: number;
  southern: boolean;
  easting: number;
  northing: number;
}

const BANDS = 'CDEFGHJKLMNPQRSTUVWX';

const converters = new Map<
  string,
  { forward(at: number[]): number[]; inverse(at: number[]): number[] }
>();

function converter(zone: number, southern: boolean) {
  const definition = `+proj=utm +zone=${zone}${southern ? ' +south' : ''} +datum=WGS84`;
  const made = converters.get(definition) ?? proj4(definition);
  converters.set(definition, made);
  return made;
}

export const hasUtm = ({ lat }: LatLon) => lat >= -80 && lat <= 84;

export const zoneOf = (lon: number) => Math.floor(wrap360(lon + 180) / 6) + 1;

/** The letter of an 8° band of latitude. N and later letters are north of the equator. */
export const bandOf = (lat: number) =>
  BANDS[clamp(Math.floor((lat + 80) / 8), 0, BANDS.length - 1)];

export function toUtm({ lat, lon }: LatLon, zone = zoneOf(lon), southern = lat < 0): Utm {
  const [easting, northing] = converter(zone, southern).forward([lon, lat]);
  return { zone, southern, easting, northing };
}

export function fromUtm({ zone, southern, easting, northing }: Utm): LatLon {
  const [lon, lat] = converter(zone, southern).inverse([easting, northing]);
  return { lat, lon };
}

/** What is wrong with each part, in words for the user. */
export function utmProblems({ zone, southern, easting, northing }: Utm) {
  const problems: Partial<Record<'zone' | 'easting' | 'northing', string>> = {};
  if (!(Number.isInteger(zone) && zone >= 1 && zone <= 60)) problems.zone = 'Zone must be 1 to 60';
  if (!(easting >= 100_000 && easting <= 900_000)) {
    problems.easting = 'Easting must be 100,000 to 900,000';
  }
  if (southern && !(northing >= 1_100_000 && northing <= 10_000_000)) {
    problems.northing = 'Northing must be 1,100,000 to 10,000,000';
  } else if (!southern && !(northing >= 0 && northing <= 9_330_000)) {
    problems.northing = 'Northing must be 0 to 9,330,000';
  }
  return problems;
}

/** Whether a zone's letter can be right for a point. A plain N for "north" always can. */
export const fitsBand = (letter: string, { lat }: LatLon) =>
  letter === 'N' || [-0.1, 0.1].some((slack) => bandOf(lat + slack) === letter);
