import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { positionText, readElevation, readPosition } from '@/lib/flags/flagForm';
import { distanceM, toLatLon } from '@/lib/geo/sphere';
import { US_BOXES } from '@/lib/geo/usExtent';
import { geoidHeightM } from '@/lib/position/geoid';
import { hasSamples, samplePath } from '@/test/samples';
import { printCoordinates } from '../print';
import { readCoordinates } from '../read';
import { fromUtm, toUtm } from '../utm';
import { gridSpacingM, utmGridLines } from '../utmGrid';

const DENVER = { lat: 39.7499075, lon: -105 };

test('UTM 13 / 500000 / 4400000 is 39.7499075, -105', () => {
  const { lat, lon } = fromUtm({
    zone: 13,
    southern: false,
    easting: 500_000,
    northing: 4_400_000,
  });
  expect([lat.toFixed(7), lon.toFixed(7)]).toEqual(['39.7499075', '-105.0000000']);
});

test.each([
  '39.74991, -105',
  '39.74991 -105.0',
  '39.74991,−105',
  '(39.74991°, -105.00000°)',
  '39.74991N 105W',
  '39.74991° N, 105.0° W',
  'n39.74991 w105',
  'W 105 N 39.74991',
  'Lat: 39.74991, Lon: -105',
  'lon -105 lat 39.74991',
  'N 39° 44.994 W 105° 00.000',
  "39° 44.994' N 105° 0.000' W",
  '39 44.994, -105 00.000',
  '39 44.994 -105 0',
  `39°44'59.7"N 105°00'00.0"W`,
  '39°44’59.7”N 105°00’00”W',
  '39°44′59.7″N, 105°0′0″W',
  "39º44'59.7'' North 105º0'0'' West",
  '39:44:59.7N 105:00:00W',
  '13 500000 4400000',
  '13 / 500000 / 4400000',
  '13S 500000 4400000',
  '13N 0500000mE 4400000mN',
  'UTM zone 13 500000E, 4400000N',
  '13S EE 00000 00000',
  '13see0000000000',
  'geo:39.74991,-105',
  'geo:39.74991,-105,1609;u=35',
  'geo:0,0?q=39.74991%2C-105(Camp)',
])('%s is read', (text) => {
  const { at, problem } = readCoordinates(text);
  expect(problem).toBeUndefined();
  expect(distanceM(at, DENVER)).toBeLessThan(1.5);
});

test.each([
  ['91, -105', 'Latitude must be between'],
  ['39.7, -181', 'Longitude must be between'],
  ['N 39° 64.0 W 105° 00.0', 'under 60'],
  ['39.7N 105S', 'Longitude is E or W'],
  ['61 500000 4400000', 'Zone must be 1 to 60'],
  ['13 950000 4400000', 'Easting must be'],
  ['2S 530000 8420000', "isn't in latitude band S"],
  ['13S EE 000 00000', 'as many digits'],
  ['13S WE 00000 00000', 'no square WE'],
  ['geo:0,0?q=Denver', 'holds no position'],
])('%s is refused with its cause', (text, cause) => {
  expect(readCoordinates(text)).toEqual({ problem: expect.stringContaining(cause) });
});

test.each(['Mount Whitney', '1600 Pennsylvania Ave', 'Trail 401', '80302', 'NEWS', ''])(
  '“%s” is not coordinates',
  (text) => {
    expect(readCoordinates(text)).toBeNull();
  },
);

test('a missing minus sign is pointed out, but Guam and a stated E are taken as typed', () => {
  expect(readCoordinates('39.75, 105')).toEqual({
    problem: expect.stringContaining('in Asia'),
    at: { lat: 39.75, lon: -105 },
  });
  expect(readCoordinates('13.44, 144.79')).toEqual({ at: { lat: 13.44, lon: 144.79 } });
  expect(readCoordinates('39.75N 105E')).toEqual({ at: { lat: 39.75, lon: 105 } });
});

test('rounding carries into the degrees', () => {
  const at = { lat: 39.9999999, lon: -104.9999999 };
  expect(printCoordinates(at, 'ddm')).toBe('N 40° 00.000′ W 105° 00.000′');
  expect(printCoordinates(at, 'dms')).toBe('40°00′00.0″N 105°00′00.0″W');
});

test.each(['dd', 'ddm', 'dms', 'utm', 'usng'])('%s reads back what it printed', (format) => {
  const share = fc.integer({ min: 1, max: 1e9 - 1 }).map((part) => part / 1e9);
  fc.assert(
    fc.property(
      fc.constantFrom(...US_BOXES),
      share,
      share,
      ([west, south, east, north], across, up) => {
        const at = { lat: south + (north - south) * up, lon: west + (east - west) * across };
        expect(distanceM(readCoordinates(printCoordinates(at, format)).at, at)).toBeLessThan(2.2);
      },
    ),
    { seed: 3, numRuns: 1000 },
  );
});

test('the editor puts each error on its field', () => {
  const text = positionText(DENVER, 'utm');
  expect(Object.keys(readPosition('utm', { ...text, zone: '61', northing: '' }).errors)).toEqual([
    'zone',
    'northing',
  ]);
  expect(readPosition('degrees', { ...text, lon: '105' }).errors).toEqual({
    lon: expect.stringContaining('Asia'),
  });
  expect(readPosition('utm', { ...text, zone: '13S', easting: '500,000' }).at.lat).toBeCloseTo(
    DENVER.lat,
    6,
  );
  expect(
    readPosition('utm', { zone: '2', easting: '532000', northing: '8421500', southern: true }).at
      .lat,
  ).toBeCloseTo(-14.278, 2);
  expect(['', '14,505', 'high'].map((typed) => readElevation(typed, 'imperial'))).toEqual([
    null,
    expect.closeTo(4421.1, 1),
    expect.stringContaining('Enter a number'),
  ]);
});

test('each zone’s grid lines are true to it, and end at the boundary', () => {
  const lines = utmGridLines({ boxes: [[-108.05, 39.97, -107.95, 40.03]], zoom: 12 });
  expect(
    lines.filter(({ properties }) => properties.boundary).map(({ properties }) => properties.label),
  ).toEqual(['Zones 12 | 13']);
  const grid = lines.filter(({ properties }) => !properties.boundary);
  expect(new Set(grid.map(({ properties }) => properties.zone))).toEqual(new Set([12, 13]));
  for (const { geometry, properties } of grid) {
    for (const at of geometry.coordinates.map(toLatLon)) {
      const meters = toUtm(at, properties.zone)[
        properties.label.endsWith('E') ? 'easting' : 'northing'
      ];
      expect(Math.abs(meters - parseInt(properties.label))).toBeLessThan(0.1);
      expect(properties.zone === 12 ? at.lon <= -108 : at.lon >= -108).toBe(true);
    }
  }
  expect([3, 6, 9, 12, 16].map((zoom) => gridSpacingM(40, zoom))).toEqual([
    undefined,
    100_000,
    10_000,
    1000,
    100,
  ]);
});

test.skipIf(!hasSamples)(
  '140 reference positions agree: UTM to 1 cm, USNG exactly, the geoid to 0.5 m',
  () => {
    const lines = readFileSync(samplePath('coordinates.csv'), 'utf8')
      .trim()
      .split(/\r?\n/)
      .slice(1);
    expect(lines).toHaveLength(140);
    for (const line of lines) {
      const [lat, lon, zone, hemisphere, easting, northing, , usng, geoid] = line
        .split(',')
        .slice(-9);
      const at = { lat: +lat, lon: +lon };
      const utm = toUtm(at);
      expect([utm.zone, utm.southern], line).toEqual([+zone, hemisphere === 'S']);
      expect(Math.hypot(utm.easting - easting, utm.northing - northing), line).toBeLessThan(0.01);
      expect(
        distanceM(fromUtm({ ...utm, easting: +easting, northing: +northing }), at),
        line,
      ).toBeLessThan(0.01);
      expect(printCoordinates(at, 'usng'), line).toBe(usng);
      expect(distanceM(readCoordinates(usng).at, at), line).toBeLessThan(1.5);
      expect(Math.abs(geoidHeightM(at) - geoid), line).toBeLessThan(0.5);
    }
  },
);
