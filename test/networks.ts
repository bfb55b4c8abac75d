import { readFileSync } from 'node:fs';
import { aSegment, HOME } from './builders';
import { samplePath } from './samples';

const SPACING_DEG = 0.01;

/** About `count` wavy segments between the corners of a lattice, meeting only at their ends. */
export function latticeSegments(count, pointsEach, random, from = HOME) {
  const side = Math.ceil(Math.sqrt(count / 1.5));
  const segments = [];
  for (let cell = 0; cell < side * side; cell++) {
    const [column, row] = [cell % side, Math.floor(cell / side)];
    for (const [east, north] of [
      [1, 0],
      [0, 1],
    ]) {
      const [bulge, bends] = [random() * 0.2, 1 + Math.floor(random() * 3)];
      const places = Array.from({ length: pointsEach }, (_, at) => {
        const share = at / (pointsEach - 1);
        const aside = bulge * Math.sin(Math.PI * share) * Math.sin(Math.PI * share * bends);
        return {
          lat: from.lat + (row + north * share + east * aside) * SPACING_DEG,
          lon: from.lon + (column + east * share + north * aside) * SPACING_DEG,
        };
      });
      const name = east ? `Row ${row} Part ${column >> 2}` : `Column ${column} Part ${row >> 2}`;
      if (random() < 0.75)
        segments.push(aSegment(`${cell}-${east}`, places, { name: random() < 0.3 ? null : name }));
    }
  }
  return segments;
}

export const sampleFeatures = (...path) =>
  JSON.parse(readFileSync(samplePath('areas', ...path), 'utf8')).features;

export const yosemiteSegments = () =>
  sampleFeatures('yosemite', 'trails.geojson').map(({ properties, geometry }, at) =>
    aSegment(`yosemite-${at}`, [], { name: properties.name, paths: [geometry.coordinates] }),
  );
