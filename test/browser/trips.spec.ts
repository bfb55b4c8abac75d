import { walkerAt } from '@/dev/landscape/walk';
import { POCKET_QUERY } from '../files';
import { expect, test } from './fixtures';

const HOME_LOOP = '/?lat=40.074&lon=-105.572&zoom=11.9';

const walk = (fromM, toM, stepM = 25) =>
  Array.from({ length: Math.abs(toM - fromM) / stepM + 1 }, (_, step) =>
    walkerAt(fromM + Math.sign(toM - fromM) * step * stepM, 0),
  );

test('a backpacking weekend: search, download, then offline plan, record, get lost, backtrack and share', async ({
  phone,
}) => {
  await phone.press('Search');
  await phone.field('Search places').fill('thistle pk');
  await phone.press('Thistle Peak', 'Save as flag', 'Save');
  await expect.poll(() => phone.rows('flags')).toMatchObject([{ name: 'Thistle Peak' }]);
  // The editor leaves by the browser's history, which would undo a page load begun before it.
  await phone.sees('Sample map');
  await phone.settle();
  await phone.open(HOME_LOOP);
  await phone.download();
  await phone.goOffline();

  await phone.press('Menu', 'Plan a route');
  for (const meters of [0, 2800, 5600]) await phone.tapAt(walkerAt(meters, 0));
  await phone.press('Close the loop');
  await phone.settle();
  await phone.open();
  await expect.poll(() => phone.figure('Distance')).toBe('6.03 mi');
  await phone.press('Save');
  await phone.field('Name').fill('Big loop');
  await phone.press('Save');
  await phone.sees('The map of this whole trail is on the phone');
  const lengthMi = parseFloat(await phone.figure('Length'));

  await phone.press('Follow');
  await phone.sees(/Sunset \d/);
  await phone.sees(/Follow needs the screen on/);
  await phone.press('Record too', 'Start');
  await phone.sees('Pause');
  await phone.press('Close');
  await phone.moveThrough(walk(0, 800));
  await expect
    .poll(async () => lengthMi - parseFloat(await phone.figure('Distance left')))
    .toBeCloseTo(0.5, 1);

  await phone.moveThrough([-60, -120, -180].map((strayM) => walkerAt(1000, strayM)));
  await phone.sees('Off the trail');
  expect([(await phone.effects()).vibrations, (await phone.drawn('way-back')).length]).toEqual([
    1, 1,
  ]);
  await phone.moveThrough(walk(1000, 1100));
  await expect(phone.text('Off the trail')).toBeHidden();

  await phone.press('End', 'Trail in progress', 'Backtrack');
  await phone.sees('Following your recording home');
  await phone.moveThrough(walk(800, 0));
  await phone.sees('You are back where you started');
  await phone.press('End', 'Record', 'Stop');
  await phone.field('Name').fill('Saturday');
  await phone.press('Save');
  const { name, bytes } = await phone.sharedBy('Share');
  expect([name, bytes.toString().match(/<trkpt/g).length > 60]).toEqual(['Saturday.gpx', true]);
});

test('a geocaching day: a pocket query, nearest first, navigate, read the hint', async ({
  phone,
}) => {
  await phone.importFile(POCKET_QUERY);
  await phone.tab('Flags');
  await phone.role('checkbox', 'Geocache 2').click();
  const topOf = async (name) => (await phone.button(name).boundingBox()).y;
  expect(await topOf('GCH102')).toBeLessThan(await topOf('GCH101'));
  await phone.press('GCH102', 'Navigate');
  await phone.sees(/Hint: Behind the\s+split boulder/);
  await phone.press('Show on map');
  await expect.poll(() => phone.drawn('target')).toHaveLength(1);
  await phone.press(/^GCH102/);
  await phone.sees('Magnetic');
  await phone.moveThrough([{ lat: 40.08402, lon: -105.583 }]);
  await phone.sees('You have arrived');
});

test('a canoe trip: a strip along the river, handed to a second phone that uses metric', async ({
  phone,
  newPhone,
}) => {
  const river =
    '<gpx><rte><name>River run</name><rtept lat="40.06" lon="-105.60"/><rtept lat="40.07" lon="-105.56"/></rte></gpx>';
  await phone.tab('Trails');
  await phone.pickFile('Import', 'river.gpx', river);
  await phone.choose('Paddling');
  await phone.press('Confirm import');
  await phone.sees('Import finished');
  await phone.tapAt({ lat: 40.065, lon: -105.58 });
  await phone.sees(/This trail has no elevations/);
  await phone.press('Raise sheet', 'Download along this trail');
  await phone.choose('½ mile');
  await phone.choose('Max zoom 14');
  await phone.press('Download');
  await phone.sees('“River run” is ready to use with no signal');
  await expect(phone.role('slider', 'Elevation profile')).toBeVisible();
  await phone.press('Close');
  await phone.tab('Downloads');
  await phone.press('Export');
  await phone.role('switch', 'Include my own flags and trails').click();
  const bundle = await phone.sharedBy('Share bundle');

  const second = await newPhone();
  await second.goOffline();
  await second.open('/settings');
  await second.choose('Metric');
  await second.tab('Map');
  await second.importFile(bundle.bytes);
  await second.tab('Trails');
  await second.press('River run');
  await second.sees('Paddling · Imported');
  await second.sees('The map of this whole trail is on the phone');
  expect(await second.figure('Length')).toBe('3.58 km');
  for (const buttons of [
    [],
    ['Download along this trail'],
    ['Close', 'Follow'],
    ['End', 'Measure'],
    ['Close', 'Record'],
    ['Close', 'Menu', 'Where am I'],
  ]) {
    await second.press(...buttons);
    expect(await second.page.locator('#root').innerText()).not.toMatch(/\d (ft|mi|miles?|mph)\b/);
  }
});

test('what comes with a download works offline, and only what was edited outlives it', async ({
  phone,
}) => {
  await phone.download();
  await phone.goOffline();
  await phone.press('Search');
  await phone.field('Search places').fill('thistle');
  await phone.sees('Search needs a connection');
  await phone.press('Thistle Peak');
  expect(await phone.figure('Elevation')).toMatch(/^8,4\d\d ft$/);
  await phone.press('Edit');
  await phone.field('Notes').fill('Lunch here');
  await phone.press('Save', 'Close');

  await phone.tab('Trails');
  await phone.press('Raven Trail');
  await expect(phone.role('slider', 'Elevation profile')).toBeVisible();
  await phone.sees(/^Miles [\d.]+–[\d.]+ aren't downloaded$/);
  expect(await phone.drawn('gaps')).toHaveLength(1);
  await phone.press('Get the rest');
  await phone.sees('Waiting for a connection');
  await phone.context.setOffline(false);
  await phone.sees('“Raven Trail” is ready to use with no signal');
  await phone.press('Close');

  await phone.tab('Downloads');
  for (const left of ['1 of 1', 'None']) {
    await phone.press('Delete', 'Delete area');
    await expect(phone.role('group', `Ready offline: ${left}`)).toBeVisible();
  }
  expect([await phone.rows('flags'), await phone.rows('trails')]).toMatchObject([
    [{ name: 'Thistle Peak', notes: 'Lunch here' }],
    [],
  ]);
});
