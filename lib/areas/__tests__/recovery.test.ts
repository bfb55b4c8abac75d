import { expect, test } from 'vitest';
import { rows } from '@/test/builders';
import {
  areaOf,
  assertTilesAgree,
  download,
  downloadsDone,
  filesUnder,
  pathsOf,
} from '@/test/downloads';
import { createDisk } from '@/test/standIns/disk';
import { startPhone } from '@/test/standIns/phone';
import { problemsOf } from '../words';

const NEIGHBOR = { bbox: [-105.58, 40.06, -105.5, 40.11], maxZoom: 14 };

/** Runs `act` on a phone that has one area, killed at each of its writes in turn, and restarts. */
async function* killedAtEachWrite(prepare, act) {
  for (let write = 0, killed = true; killed; write++) {
    const disk = createDisk();
    const app = await startPhone(disk);
    const kept = await download(app);
    const prepared = await prepare(app);
    disk.killAt = disk.writes + write;
    await act(app, prepared).catch(() => {});
    ({ killed } = disk);
    const had = filesUnder(disk, 'tiles/').length;
    const again = await startPhone(disk);
    yield { again, disk, kept, had };
  }
}

test('a kill at any write of a download loses no stored tile, and the download carries on', async () => {
  let kills = 0;
  for await (const { again, disk, had } of killedAtEachWrite(
    () => {},
    (app) => download(app, NEIGHBOR),
  )) {
    await downloadsDone(again);
    assertTilesAgree(again, disk);
    for (const area of rows(again, 'areas'))
      expect([area.state, problemsOf(area)]).toEqual(['complete', []]);
    expect(again.services.tiles.requests).toBe(filesUnder(disk, 'tiles/').length - had);
    kills++;
  }
  expect(kills).toBeGreaterThan(30);
});

test('a kill at any write of a delete leaves the area whole or gone, and no orphan file', async () => {
  let kills = 0;
  const remove = (app, { id }) => app.downloads.remove(id);
  for await (const { again, disk, kept } of killedAtEachWrite(
    (app) => download(app, NEIGHBOR),
    remove,
  )) {
    assertTilesAgree(again, disk);
    for (const area of rows(again, 'areas')) expect(problemsOf(area)).toEqual([]);
    if (rows(again, 'areas').length === 1) {
      expect(filesUnder(disk, 'elevation/').length * 2 ** 17).toBe(kept.elevations.count);
    }
    kills++;
  }
  expect(kills).toBeGreaterThan(20);
});

test('on a phone restored without its tiles, each area says so and can be repaired', async () => {
  const disk = createDisk();
  const { id, tileCount } = await download(await startPhone(disk));
  disk.files.clear();
  const app = await startPhone(disk);
  expect(rows(app, 'tileIndex')).toEqual([]);
  expect(problemsOf(areaOf(app, id))).toEqual([`${tileCount} tiles missing`, 'Elevations missing']);
  await app.downloads.resume(id);
  await downloadsDone(app);
  expect(problemsOf(areaOf(app, id))).toEqual([]);
  assertTilesAgree(app, disk);
});

test('a damaged index is rebuilt from the areas and their files, with no download', async () => {
  const disk = createDisk();
  const first = await startPhone(disk);
  await download(first);
  await download(first, NEIGHBOR);
  disk.values.set(
    [...disk.values.keys()].find((key) => key.includes('/tileIndex/')),
    '!',
  );
  const app = await startPhone(disk);
  assertTilesAgree(app, disk);
  expect([rows(app, 'areas').flatMap(problemsOf), app.services.tiles.requests]).toEqual([[], 0]);
});

test('Check finds a lost tile, a spoiled one and a lost grid, and fetches only those', async () => {
  const disk = createDisk();
  const app = await startPhone(disk);
  const area = await download(app);
  expect(await app.downloads.check(area.id)).toBe(true);

  const sound = new Map(disk.files);
  const [lost, spoiled] = pathsOf(area).slice(-2);
  disk.files.delete(lost);
  disk.files.set(spoiled, new Uint8Array(sound.get(spoiled).length));
  disk.files.delete(filesUnder(disk, 'elevation/')[0]);
  app.services.tiles.requests = 0;
  expect(await app.downloads.check(area.id)).toBe(false);
  await downloadsDone(app);
  expect(app.services.tiles.requests).toBe(2);
  expect(filesUnder(disk, '')).toEqual([...sound.keys()].sort());
  expect(disk.files.get(spoiled)).toEqual(sound.get(spoiled));
});
