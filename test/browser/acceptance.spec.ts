import { bearingDeg, distanceM, toLatLon } from '@/lib/geo/sphere';
import { formatDistance } from '@/lib/units/format';
import { near } from '../builders';
import { CACHES_LOC, TRIP_GPX } from '../files';
import { expect, test } from './fixtures';

const rasterSources = (phone) =>
  phone.page.evaluate(() =>
    Object.values(window.hachureMap.getStyle().sources)
      .flatMap((source) => source.tiles ?? [])
      .join(),
  );

test('check 1: a fresh install shows the position, elevation and accuracy, and no flags or trails', async ({
  phone,
}) => {
  await phone.sees(/^40\.\d{5}, -105\.\d{5}$/);
  await phone.sees(/^\d,\d{3} ft\s+·\s+±16 ft$/);
  const [dot, circle] = await phone.drawn('position');
  expect((await phone.pointOf(toLatLon(dot.geometry.coordinates))).x).toBeCloseTo(195, 0);
  expect([dot.properties.heading, circle.geometry.type]).toEqual([40, 'Polygon']);
  expect(await phone.drawnShare()).toBeGreaterThan(0.95);
  await phone.tab('Flags');
  await phone.sees('No flags yet');
  await phone.tab('Trails');
  await phone.sees('No trails yet');
});

test('check 2: the source toggle loads hybrid tiles', async ({ phone }) => {
  expect(await rasterSources(phone)).toContain('/topo/');
  await phone.press('Switch map source');
  expect(await phone.drawnShare()).toBeGreaterThan(0.95);
  expect(await rasterSources(phone)).toContain('/hybrid/');
  expect(await rasterSources(phone)).not.toContain('/topo/');
});

test('check 3: a downloaded area shows offline, after a restart, and past its max zoom', async ({
  phone,
}) => {
  const { bbox } = await phone.download({ zoom: 14 });
  await phone.goOffline();
  const center = `lat=${(bbox[1] + bbox[3]) / 2}&lon=${(bbox[0] + bbox[2]) / 2}`;
  for (const zoom of [13, 15, 16, 6]) {
    await phone.open(`/?${center}&zoom=${zoom}`);
    await phone.drag({ x: 150, y: 400 }, { x: 170, y: 430 });
    expect(await phone.drawnShare()).toBeGreaterThan(0.9);
    await phone.sees('Offline');
  }
  await phone.open('/?lat=35&lon=-80&zoom=13');
  expect(await phone.drawnShare()).toBe(0);
});

test('check 4: an area over the limit cannot be downloaded, and says why', async ({ newPhone }) => {
  const phone = await newPhone();
  await phone.open('/?lat=40&lon=-105.5&zoom=7');
  await phone.press('Menu', 'Download area');
  await phone.choose('Max zoom 16');
  await phone.sees(/over the limit of 20,000 tiles/);
  await expect(phone.button('Download')).toBeDisabled();

  await phone.settle();
  const { x, y } = await phone.role('img', 'Southeast corner').boundingBox();
  await phone.drag({ x: x + 22, y: y + 22 }, { x: 110, y: 170 });
  await expect(phone.button('Download')).toBeEnabled();
  await phone.sees(/^[\d,]+ tiles · about \d+ MB$/);
});

test('check 5: a flag entered in UTM appears there in its type’s color', async ({ phone }) => {
  await phone.longPress(120, 500);
  await phone.choose('UTM');
  await phone.field('Zone').fill('61');
  await phone.press('Save');
  await phone.sees('Zone must be 1 to 60');
  await phone.field('Zone').fill('13');
  await phone.field('Easting').fill('500000');
  await phone.field('Northing').fill('4400000');
  await phone.choose('Campsite');
  await phone.press('Save');
  await expect
    .poll(() => phone.drawn('flags'))
    .toMatchObject([
      {
        geometry: { coordinates: [expect.closeTo(-105, 7), expect.closeTo(39.7499075, 7)] },
        properties: { colour: '#2B8A3E' },
      },
    ]);
  await phone.tapAt({ lat: 39.7499075, lon: -105 });
  await phone.sees('39.74991, -105.00000');
});

test('check 6: a GPX file is previewed as “3 flags, 1 trail”, and then appears', async ({
  newPhone,
}) => {
  const phone = await newPhone();
  await phone.open('/transfer');
  await phone.pickFile('Open a file', 'trip.gpx.xml', TRIP_GPX);
  await phone.sees('3 flags, 1 trail');
  await phone.press('Confirm import');
  await phone.settle();
  await expect.poll(() => phone.drawn('flags')).toHaveLength(3);
  await expect.poll(() => phone.drawn('trails')).toHaveLength(2);
});

test('check 7: a LOC file adds two Geocache flags', async ({ phone }) => {
  await phone.importFile(CACHES_LOC);
  await phone.tab('Flags');
  await expect(phone.role('checkbox', 'Geocache 2')).toBeVisible();
  await phone.sees('Marmot’s Pantry by Pika');
});

test('check 8: a recorded walk of 200 m is saved with its length and a profile', async ({
  phone,
}) => {
  await phone.moveThrough([{ ...near(0), altitudeM: 2500 }]);
  await phone.press('Record');
  await phone.sees(/drains the battery/);
  await phone.press('Start');
  await phone.sees('Pause');
  await phone.moveThrough(
    Array.from({ length: 25 }, (_, step) => ({ ...near(8 + step * 8), altitudeM: 2500 + step })),
  );
  await phone.press('Stop');
  await phone.field('Name').fill('Morning walk');
  await phone.press('Save');
  await expect(phone.role('slider', 'Elevation profile')).toBeVisible();
  expect(await phone.figure('Length')).toBe('656 ft');
  expect(await phone.rows('trails')).toMatchObject([{ name: 'Morning walk', origin: 'recorded' }]);
  expect((await phone.effects()).ticks).toBe(2);
});

test('check 9: dragging on the chart, or on the map, moves the point along the trail', async ({
  phone,
}) => {
  await phone.importFile(TRIP_GPX);
  await phone.tapAt({ lat: 40.078, lon: -105.586 });
  await phone.role('slider', 'Elevation profile').waitFor();
  await phone.settle();
  const marker = async () => toLatLon((await phone.drawn('probe'))[0].geometry.coordinates);
  const readout = phone.role('group', 'At this point');

  const chart = await phone.role('slider', 'Elevation profile').boundingBox();
  await phone.drag(
    { x: chart.x + 80, y: chart.y + 40 },
    { x: chart.x + chart.width - 2, y: chart.y + 40 },
  );
  await expect(readout).toContainText('0.68 mi from start · 8,104 ft · -12% grade');
  expect(await marker()).toEqual({ lat: 40.081, lon: -105.574 });

  await phone.drag(
    await phone.pointOf(await marker()),
    await phone.pointOf({ lat: 40.0785, lon: -105.584 }),
  );
  await expect(readout).toContainText(/0\.21 mi from start · 8,0[34]\d ft/);
  expect((await marker()).lat).toBeCloseTo(40.078, 6);
});

test('check 10: the arrow keeps pointing at the flag as the phone turns', async ({ phone }) => {
  const { fix } = await phone.app(({ position }) => position.state.getState());
  const flag = { lat: 40.08, lon: -105.59 };
  await phone.importFile(TRIP_GPX);
  await phone.tab('Flags');
  await phone.press('001', 'Navigate');
  await phone.sees(formatDistance(distanceM(fix, flag), 'imperial'));
  for (const heading of [0, 90, 350]) {
    await phone.set({ heading });
    const degrees = (Math.round(bearingDeg(fix, flag)) - heading + 360) % 360;
    const arrow = phone.role('img', `Direction arrow: ${degrees}°`).locator('> div').last();
    const drawnDeg = (element) => {
      const { a, b } = new DOMMatrix(getComputedStyle(element).transform);
      return Math.round((Math.atan2(b, a) * 180) / Math.PI + 360) % 360;
    };
    await expect.poll(() => arrow.evaluate(drawnDeg)).toBe(degrees);
  }
  expect((await phone.effects()).awakeHolds).toBe(1);
  await phone.set({ compassAccuracy: 1 });
  await phone.sees('Calibrate compass');
});

test('check 11: Measure’s total is the sum of its two segments', async ({ phone }) => {
  await phone.press('Measure');
  await phone.settle();
  for (const [x, y] of [
    [60, 200],
    [280, 320],
    [120, 480],
  ])
    await phone.page.mouse.click(x, y);
  await expect.poll(() => phone.drawn('stops')).toHaveLength(3);
  const [a, b, c] = (await phone.drawn('stops')).map(({ geometry }) =>
    toLatLon(geometry.coordinates),
  );
  for (const meters of [distanceM(a, b), distanceM(b, c)])
    await phone.sees(formatDistance(meters, 'imperial'));
  expect(await phone.figure('Total')).toBe(
    formatDistance(distanceM(a, b) + distanceM(b, c), 'imperial'),
  );
  await phone.press('Undo');
  expect(await phone.figure('Total')).toBe(formatDistance(distanceM(a, b), 'imperial'));
  await phone.press('Clear');
  expect(await phone.figure('Total')).toBe('0 ft');
});

test('check 12: a bundle opens on a second phone that is empty and offline', async ({
  phone,
  newPhone,
}) => {
  await phone.download();
  await phone.importFile(TRIP_GPX);
  await phone.press('Menu', 'Transfer', 'Export bundle');
  await phone.sees(/^One file of about [\d.]+ MB$/);
  const bundle = await phone.sharedBy('Share bundle');
  expect(bundle.name).toMatch(/\.hachure$/);

  const second = await newPhone();
  await second.goOffline();
  await second.open();
  expect(await second.drawnShare()).toBeLessThan(0.05);
  await second.importFile(bundle.bytes);
  await expect.poll(() => second.drawnShare()).toBeGreaterThan(0.95);
  for (const table of ['areas', 'flags', 'trails']) {
    const namesOn = async (each) => (await each.rows(table)).map(({ name }) => name).sort();
    expect(await namesOn(second)).toEqual(await namesOn(phone));
  }
  expect(await second.page.evaluate(() => window.hachure.sampleTraffic.tiles)).toBe(0);
});
