import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import {
  areaOf,
  aRequest,
  assertTilesAgree,
  download,
  downloadsDone,
  filesUnder,
  pathsOf,
} from '@/test/downloads';
import { createDisk } from '@/test/standIns/disk';
import { startPhone } from '@/test/standIns/phone';
import { createTiles, tileBytes } from '@/test/standIns/tiles';
import { problemsOf, progressOf } from '../words';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const pass = (ms) => vi.advanceTimersByTimeAsync(ms);
const slowly = () => new Promise((resolve) => setTimeout(resolve, 100));
const isTheOne = ({ z, x, y }) => z === 13 && x === 1693 && y === 3098;
const THE_ONE = '13/1693/3098';

async function begin(answer, fields) {
  const [disk, tiles] = [createDisk(), createTiles(answer)];
  const app = await startPhone(disk, { tiles });
  const [{ id }] = await app.downloads.add([aRequest(fields)]);
  await pass(0);
  return { app, disk, tiles, id, area: () => areaOf(app, id) };
}

test('an area gets each tile once from zoom 1 down, six at a time, with the screen awake', async () => {
  const { app, disk, tiles, area } = await begin(slowly, { maxZoom: 15 });
  await pass(650);
  expect(progressOf(area(), app.downloads.state.getState().active)).toMatch(
    /^\d+ of \d+ tiles · about 1 s left$/,
  );
  expect(app.services.system.awakeHolds).toBe(1);
  await pass(10_000);
  expect(area()).toMatchObject({
    state: 'complete',
    progress: 1,
    minZoom: 1,
    tileCount: tiles.requests,
  });
  expect(tiles.mostInFlight).toBe(6);
  expect(disk.files.get('tiles/topo/14/3386/6197.jpg')).toEqual(
    tileBytes('topo', { z: 14, x: 3386, y: 6197 }),
  );
  expect(disk.files.has('tiles/topo/1/0/0.jpg')).toBe(true);
  expect(app.services.system.awakeHolds).toBe(0);
  assertTilesAgree(app, disk);
});

test('areas wait their turn, and share the tiles that they have in common', async () => {
  const { app, disk, tiles } = await begin(slowly);
  await app.downloads.add([aRequest({ bbox: [-105.58, 40.06, -105.5, 40.11] })]);
  expect(app.downloads.state.getState().areas.map(({ state }) => state)).toEqual([
    'downloading',
    'queued',
  ]);
  await pass(10_000);
  expect(new Set(tiles.asked.values())).toEqual(new Set([1]));
  assertTilesAgree(app, disk);
});

test.each([
  ['over the limit of 20,000 tiles', { bbox: [-106, 39, -105, 40], maxZoom: 16 }],
  ['outside the United States', { bbox: [2.3, 48.8, 2.4, 48.9] }],
])('an area %s is refused', async (cause, fields) => {
  await expect((await startPhone()).downloads.add([aRequest(fields)])).rejects.toThrow(cause);
});

test('a 404 is asked for once and is no hole', async () => {
  const { tiles, area } = await begin((tile) => isTheOne(tile) && { status: 404 });
  await pass(10_000);
  expect(tiles.asked.get(THE_ONE)).toBe(1);
  expect(area()).toMatchObject({ state: 'complete', noMapCount: 1 });
  expect(problemsOf(area())).toEqual([]);
});

test.each([
  ['fails', () => Promise.reject(new Error('reset'))],
  ['never answers', () => new Promise(() => {})],
  ['is a login page', () => ({ body: new TextEncoder().encode('<html>Sign in</html>') })],
  ['is cut short', () => ({ body: Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 1, 2) })],
  ['always gives 500', () => ({ status: 500 })],
])('a tile that %s is tried four times, becomes a hole, and is repaired', async (_, fault) => {
  const { app, disk, tiles, id, area } = await begin((tile) => isTheOne(tile) && fault());
  await pass(120_000);
  expect(tiles.asked.get(THE_ONE)).toBe(4);
  expect([area().state, problemsOf(area())]).toEqual(['complete', ['1 tile missing']]);
  expect(disk.files.has(`tiles/topo/${THE_ONE}.jpg`)).toBe(false);

  Object.assign(tiles, { answer: () => undefined, requests: 0 });
  await app.downloads.resume(id);
  await pass(1000);
  expect([tiles.requests, problemsOf(area())]).toEqual([1, []]);
});

test.each([
  [({ z }) => z > 8 && { status: 404 }, 'USGS has no detailed map of this area'],
  [() => ({ body: Uint8Array.of(60) }), expect.stringContaining('sign-in page')],
])('an area with no detailed tile has failed, and can be retried', async (answer, problem) => {
  const { app, tiles, id, area } = await begin(answer);
  await pass(60_000);
  expect([area().state, problemsOf(area())]).toEqual(['failed', [problem]]);
  tiles.answer = () => undefined;
  await app.downloads.resume(id);
  await pass(1000);
  expect(area()).toMatchObject({ state: 'complete', storedCount: area().tileCount });
});

test('a 429 pauses the download for as long as Retry-After says', async () => {
  const { tiles, area } = await begin(() => ({ status: 429, retryAfter: '30' }));
  tiles.answer = () => undefined;
  await pass(29_000);
  expect([area().state, area().reason, tiles.requests]).toEqual(['paused', 'busy', 6]);
  await pass(2000);
  expect(area().state).toBe('complete');
});

test('an outage is waited out with growing pauses, and leaves no holes', async () => {
  const { tiles, area } = await begin(() => ({ status: 503 }));
  await pass(120_000);
  expect(tiles.requests).toBe(7 * 6);
  tiles.answer = () => undefined;
  await pass(10_000);
  expect([area().state, problemsOf(area())]).toEqual(['complete', []]);
});

test('a lost connection pauses the download, and its return resumes it', async () => {
  const { app, tiles, area } = await begin(slowly, { maxZoom: 15 });
  await pass(250);
  app.services.online.setState(false, true);
  const asked = tiles.requests;
  await pass(60_000);
  expect([area().state, problemsOf(area()), tiles.requests]).toEqual([
    'paused',
    ['Waiting for a connection'],
    asked,
  ]);
  expect(app.services.system.awakeHolds).toBe(0);
  app.services.online.setState(true, true);
  await pass(10_000);
  expect(area()).toMatchObject({ state: 'complete', progress: 1 });
});

test('a pause by the user outlasts a new connection and a restart', async () => {
  const { app, disk, id } = await begin(slowly, { maxZoom: 15 });
  await pass(250);
  await app.downloads.pause(id);
  app.services.online.setState(false, true);
  app.services.online.setState(true, true);
  await pass(10_000);
  const again = await startPhone(disk);
  await pass(10_000);
  expect(areaOf(again, id)).toMatchObject({ state: 'paused', reason: 'user', storedCount: 12 });
  await again.downloads.resume(id);
  await pass(1000);
  expect(again.services.tiles.requests).toBe(areaOf(again, id).tileCount - 12);
});

test.each([
  ['runs low', (disk) => (disk.free = 5 * 2 ** 20)],
  ['refuses a write', (disk) => (disk.fullAt = disk.writes)],
])('when the disk %s the area fails, and resuming skips the tiles it has', async (_, fill) => {
  const { app, disk, tiles, id, area } = await begin(slowly, { maxZoom: 15 });
  await pass(250);
  fill(disk);
  await pass(10_000);
  expect([area().state, problemsOf(area())]).toEqual(['failed', ['Not enough storage']]);

  const had = filesUnder(disk, 'tiles/').length;
  Object.assign(disk, { free: 2 ** 33, fullAt: Infinity });
  tiles.requests = 0;
  await app.downloads.resume(id);
  await pass(10_000);
  expect([area().state, tiles.requests]).toEqual(['complete', area().tileCount - had]);
  assertTilesAgree(app, disk);
});

test('deleting one of two overlapping areas leaves the other whole', async () => {
  vi.useRealTimers();
  const disk = createDisk();
  const app = await startPhone(disk);
  const first = await download(app, { maxZoom: 14 });
  const second = await download(app, { bbox: [-105.58, 40.06, -105.5, 40.11] });
  await app.downloads.remove(first.id);
  expect(filesUnder(disk, 'tiles/')).toEqual(pathsOf(second).sort());
  assertTilesAgree(app, disk);
  await app.downloads.remove(second.id);
  await downloadsDone(app);
  expect([...disk.files.keys()]).toEqual([]);
});

test('deleting an area while it downloads leaves nothing of it', async () => {
  const { app, disk, id } = await begin(slowly, { maxZoom: 15 });
  await pass(350);
  await Promise.all([app.downloads.remove(id), pass(5000)]);
  expect([...disk.files.keys()]).toEqual([]);
  assertTilesAgree(app, disk);
});
