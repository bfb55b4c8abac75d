import * as mgrs from 'mgrs';
import type { LatLon } from '@/lib/geo/sphere';
import { isInUs } from '@/lib/geo/usExtent';
import { NUMBER, plain, readAngle } from './readAngle';
import { fitsBand, fromUtm, utmProblems, zoneOf } from './utm';

/** A position, or what is wrong with it and perhaps the position that was probably meant. */
export type Coordinates = { at: LatLon; problem?: never } | { problem: string; at?: LatLon };

const LONGEST = 200;
const UTM = new RegExp(
  String.raw`^(?:UTM )?(?:ZONE )?(\d{1,2}) ?([C-HJ-NP-X])?[ ,/]+(?:E ?)?(\d{6,7}(?:\.\d+)?) ?M? ?E?[ ,/]+(?:N ?)?(\d+(?:\.\d+)?) ?M? ?N?$`,
);
const USNG = /^(?:USNG |MGRS )?(\d{1,2}) ?([C-HJ-NP-X]) ?([A-HJ-NP-Z][A-HJ-NP-V]) ?(\d+) ?(\d*)$/;

/** Reads a position in any form that people type or paste. Null means that it is other text. */
export function readCoordinates(text: string): Coordinates | null {
  if (/^\s*geo:/i.test(text)) return readGeoLink(text);
  if (text.length > LONGEST) return null;
  const clean = plain(text);
  return readUtm(clean) ?? readUsng(clean) ?? readPair(clean);
}

function readGeoLink(link: string): Coordinates {
  // Android's links put 0,0 first and the place in `q`.
  const pair = String.raw`([-+]?${NUMBER}),\s?([-+]?${NUMBER})`;
  const text = link.replace(/%2C/gi, ',');
  const match = new RegExp(`[?&]q=${pair}`).exec(text) ?? new RegExp(`geo:${pair}`, 'i').exec(text);
  const placed = match && (Number(match[1]) !== 0 || Number(match[2]) !== 0);
  return (
    (placed && readPair(`${match[1]},${match[2]}`)) || { problem: 'This link holds no position' }
  );
}

function readUtm(text: string): Coordinates | null {
  const [, zone, band = 'N', easting, northing] = UTM.exec(text) ?? [];
  if (!zone) return null;
  const utm = { zone: +zone, southern: band < 'N', easting: +easting, northing: +northing };
  const [problem] = Object.values(utmProblems(utm));
  if (problem) return { problem };
  const at = fromUtm(utm);
  return fitsBand(band, at) ? { at } : { problem: `That northing isn't in latitude band ${band}` };
}

function readUsng(text: string): Coordinates | null {
  const [, zone, band, square, first, second] = USNG.exec(text) ?? [];
  if (!zone) return null;
  const digits = first + second;
  if (digits.length % 2 || digits.length > 10 || (second && second.length !== first.length)) {
    return { problem: 'USNG needs as many digits east as north, up to five each' };
  }
  const nowhere = { problem: `There is no square ${square} in zone ${zone}${band}` };
  try {
    const [lon, lat] = mgrs.toPoint(zone + band + square + digits);
    const inZone = [-0.5, 0.5].some((slack) => zoneOf(lon + slack) === +zone);
    return inZone && fitsBand(band, { lat, lon }) ? { at: { lat, lon } } : nowhere;
  } catch {
    return nowhere;
  }
}

/** The text of the first angle and of the second. */
function halves(text: string): string[] | null {
  if (!/^[NSEW\d .,;/+-]+$/.test(text)) return null;
  const words = text.replace(/[,;/ ]+/g, ' ').trim();
  const lettered =
    /^([NSEW][^A-Z]+)([NSEW][^A-Z]+)$/.exec(words) ??
    /^([^A-Z]+[NSEW])([^A-Z]+[NSEW])$/.exec(words);
  if (lettered) return lettered.slice(1);
  const punctuated = text.split(/[,;/]| (?=-)/).filter((part) => /\d/.test(part));
  if (punctuated.length === 2) return punctuated;
  const numbers = words.split(' ');
  if (![2, 4, 6].includes(numbers.length) || !numbers.every((part) => /\d/.test(part))) return null;
  const middle = numbers.length / 2;
  return [numbers.slice(0, middle).join(' '), numbers.slice(middle).join(' ')];
}

function readPair(text: string): Coordinates | null {
  const parts = halves(text.replace(/\b(LAT(ITUDE)?|LONG?(ITUDE)?|LNG)\b\.? ?=?/g, '').trim());
  if (!parts) return null;
  if (/[EW]/.test(parts[0]) || /^L[ON]/.test(text)) parts.reverse();
  const lat = readAngle(parts[0], 'lat');
  const lon = readAngle(parts[1], 'lon');
  if (typeof lat === 'string') return { problem: lat };
  if (typeof lon === 'string') return { problem: lon };
  return missingMinus({ lat, lon }, parts[1]) ?? { at: { lat, lon } };
}

/** A US longitude typed with neither its minus sign nor a letter lands on the far side of Earth. */
export function missingMinus({ lat, lon }: LatLon, typed: string): Coordinates | null {
  const meant = { lat, lon: -lon };
  if (lon <= 0 || /[E+]/i.test(typed) || isInUs({ lat, lon }) || !isInUs(meant)) return null;
  const where = lon < 150 || lat > 50 ? 'in Asia' : 'in the Pacific off Asia';
  return { problem: `That point is ${where}. US longitudes need a minus sign or a W.`, at: meant };
}
