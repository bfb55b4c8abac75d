import { existsSync, readFileSync } from 'node:fs';
import jpeg from 'jpeg-js';
import { hasSamples, samplePath } from '../samples';
import { startUsgs } from '../standIns/usgsServer';
import { expect, test } from './fixtures';

/** A checkerboard whose squares are four pixels wide, so that an enlarged tile looks different. */
function checkered(_, { z }) {
  const shade = (at) => (((at >> 4) ^ (at >> 12)) & 1 ? 10 * z : 250);
  return jpeg.encode({
    width: 256,
    height: 256,
    data: Uint8Array.from({ length: 256 * 256 * 4 }, (_, at) => shade(at)),
  }).data;
}

const tileRequests = (usgs) =>
  usgs.requests.filter(({ pathname }) => pathname.includes('/tile/')).length;

test('inside a downloaded area no tile is asked for, and a bad network never hides or blurs one', async ({
  newPhone,
}) => {
  const usgs = await startUsgs({ tile: checkered });
  const phone = await newPhone();
  await phone.open(`/?services=live&port=${usgs.port}&lat=40&lon=-105&zoom=11`);
  const { bbox } = await phone.download({ zoom: 14 });

  const asked = tileRequests(usgs);
  await phone.open('/?lat=40&lon=-105&zoom=13');
  await phone.drag({ x: 100, y: 300 }, { x: 260, y: 460 });
  await phone.settle();
  expect(tileRequests(usgs)).toBe(asked);

  // At the area's east edge: the left of the view is stored, and the right is not.
  await phone.set({ airplaneMode: true });
  await phone.open(`/?lat=40&lon=${bbox[2] + 0.008}&zoom=13`);
  const storedPart = () =>
    phone.page.screenshot({ clip: { x: 20, y: 250, width: 70, height: 300 } });
  const offline = await storedPart();
  for (const fault of [503, 'silence']) {
    usgs.fault = () => fault;
    const before = tileRequests(usgs);
    await phone.set({ airplaneMode: false });
    await expect.poll(() => tileRequests(usgs)).toBeGreaterThan(before);
    await phone.page.waitForTimeout(500);
    expect((await storedPart()).equals(offline)).toBe(true);
    await phone.set({ airplaneMode: true });
  }
  usgs.close();
});

test('the real client downloads Yellowstone byte for byte, and the map draws it offline', async ({
  newPhone,
}, info) => {
  test.skip(!hasSamples);
  const fileOf = (path) => samplePath('usgs-tiles', path.replace('tiles/', ''));
  const usgs = await startUsgs({
    tile: (source, { z, x, y }) =>
      [fileOf(`${source}/${z}/${x}/${y}.jpg`)]
        .filter(existsSync)
        .map((file) => readFileSync(file))[0],
  });
  const phone = await newPhone();
  await phone.open(`/?services=live&port=${usgs.port}&lat=44.46&lon=-110.83&zoom=10`);
  await phone.download({ zoom: 13 });

  const stored = await phone.app(async ({ services: { files } }) =>
    Promise.all(
      (await files.list('tiles')).map(async ({ path }) => [path, await files.read(path)]),
    ),
  );
  expect(stored.length).toBeGreaterThan(40);
  expect(
    stored
      .filter(([path, bytes]) => !readFileSync(fileOf(path)).equals(bytes))
      .map(([path]) => path),
  ).toEqual([]);

  await phone.goOffline();
  usgs.close();
  await phone.open('/?lat=44.46&lon=-110.83&zoom=12');
  expect(await phone.drawnShare()).toBeGreaterThan(0.9);
  await phone.page.screenshot({ path: info.outputPath('yellowstone.png') });
});

test('“Use downloaded maps only” stops the map asking, and the downloaded source is offered', async ({
  phone,
}) => {
  await phone.download();
  await phone.tab('Settings');
  await phone.role('switch', 'Use downloaded maps only').click();
  await phone.choose('Hybrid');
  await phone.open();
  await phone.sees('Only the Topo map is downloaded here');
  await phone.press('Switch to Topo');
  expect(await phone.drawnShare()).toBeGreaterThan(0.95);
  expect(await phone.page.evaluate(() => window.hachure.sampleTraffic.tiles)).toBe(0);
});

test('an area’s card follows it through waiting, pausing, failing, renaming and checking', async ({
  phone,
}) => {
  await phone.set({ airplaneMode: true, freeMb: 10 });
  await phone.press('Menu', 'Download area', 'Download');
  await phone.tab('Downloads');
  await phone.sees('Waiting for a connection');
  await phone.press('Pause');
  await phone.button('Resume').waitFor();
  await phone.set({ airplaneMode: false });
  await phone.press('Resume');
  await phone.sees('Failed');
  await phone.sees('Not enough storage');
  await phone.set({ freeMb: 1000 });
  await phone.press('Resume');
  await phone.sees('Complete');
  await phone.press('Rename');
  await phone.field('Name').fill('Thistle Peak');
  await phone.press('Save', 'Check');
  await phone.sees('Every file of “Thistle Peak” is on the phone');
});
