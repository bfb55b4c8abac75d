import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { HOSTS } from '../hosts';
import { createLiveServices } from '../liveServices';

test('the app’s source names no host but its four, apart from XML namespaces', () => {
  const source = ['app', 'components', 'device', 'lib']
    .flatMap((folder) =>
      readdirSync(folder, { recursive: true }).map((name) => `${folder}/${name}`),
    )
    .filter((path) => /\.tsx?$/.test(path) && !path.includes('__tests__'))
    .concat('index.ts', 'start.tsx')
    .map((path) => readFileSync(path, 'utf8').replace(/xmlns(:\w+)?="[^"]*"/g, ''));
  const four = [
    'basemap.nationalmap.gov',
    'carto.nationalmap.gov',
    'elevation.nationalmap.gov',
    'geocoding.geo.census.gov',
  ];
  expect(source.join().match(/https?:\/\/[\w.-]+/g)).toEqual(four.map((host) => `https://${host}`));
  expect(createLiveServices(HOSTS).tiles.urlTemplate('hybrid')).toBe(
    `https://${four[0]}/arcgis/rest/services/USGSImageryTopo/MapServer/tile/{z}/{y}/{x}`,
  );
});
