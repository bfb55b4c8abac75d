import { expect, test } from 'vitest';
import { addFlags, addTrail, aFlag, rows, trackOf, trailFields, wander } from '@/test/builders';
import { seededRandom } from '@/test/random';
import { createDisk } from '@/test/standIns/disk';
import { startPhone } from '@/test/standIns/phone';
import { TABLES } from '../tables';

const manyFlags = (count) => Array.from({ length: count }, (_, at) => aFlag({ id: `flag ${at}` }));
const keysLike = (disk, text) => [...disk.values.keys()].filter((key) => key.includes(text));
const noticesOf = (app) => app.notices.state.getState().map(({ text }) => text);
const longTrack = trackOf(wander(4500, seededRandom(1)), wander(30, seededRandom(2)));

test('editing one flag among thousands is one write', async () => {
  const disk = createDisk();
  const app = await startPhone(disk);
  await addFlags(app, manyFlags(3000));
  const before = disk.writes;
  await addFlags(app, [aFlag({ id: 'flag 1500', name: 'Spring' })]);
  expect(disk.writes - before).toBe(1);
  expect((await startPhone(disk)).library.state.getState().flags.get('flag 1500').name).toBe(
    'Spring',
  );
});

test('no value passes 512 KB, whatever the notes hold and however long the trail', async () => {
  const disk = createDisk();
  const app = await startPhone(disk);
  await addFlags(
    app,
    manyFlags(40).map((flag) => ({ ...flag, notes: '山'.repeat(50_000) })),
  );
  await addTrail(app, trackOf(wander(100_000, seededRandom(3))));
  expect(
    Math.max(...[...disk.values.values()].map((value) => Buffer.byteLength(value))),
  ).toBeLessThan(512 * 1024);
});

test('a trail reads back to a centimeter, and starting up reads none of its points', async () => {
  const disk = createDisk();
  await addTrail(await startPhone(disk), longTrack);
  const app = await startPhone(disk);
  expect(disk.keysRead.filter((key) => key.includes('/track/'))).toEqual([]);

  const track = await app.library.track(rows(app, 'trails')[0]);
  expect(track.segmentStarts).toEqual([0, 4500]);
  expect(track.points.map(({ t }) => t)).toEqual(longTrack.points.map(({ t }) => t));
  const worst = (field) =>
    Math.max(
      ...track.points.map((point, at) => Math.abs(point[field] - longTrack.points[at][field])),
    );
  expect(Math.max(worst('lat'), worst('lon'))).toBeLessThan(1e-7);
  expect(worst('eleM')).toBeLessThan(0.01);
});

test.each([
  ['killAt', 0],
  ['killAt', 100],
  ['fullAt', 100],
])(
  'with %s each write, a change to a store of %i flags is whole or absent',
  async (fault, stored) => {
    for (let write = 0, done = false; !done; write++) {
      const disk = createDisk();
      const app = await startPhone(disk);
      await addFlags(app, manyFlags(stored));
      disk[fault] = disk.writes + write;
      done = await app.library
        .change(async (draft) => {
          for (const flag of manyFlags(150)) draft.flags.put({ ...flag, name: 'New' });
          await draft.putTrail(trailFields(), longTrack);
        })
        .then(
          () => !disk.killed,
          () => false,
        );

      disk.fullAt = Infinity;
      const again = await startPhone(disk);
      const applied = rows(again, 'trails').length === 1;
      expect(rows(again, 'flags').map(({ name }) => name)).toEqual(
        applied ? Array(150).fill('New') : Array(stored).fill('Flag'),
      );
      expect(keysLike(disk, '/track/')).toHaveLength(applied ? 3 : 0);
      expect(applied || !done).toBe(true);
    }
  },
);

test('a damaged page is set aside and reported once, and what can be read of it is kept', async () => {
  const disk = createDisk();
  await addFlags(await startPhone(disk), manyFlags(96));
  const [torn, spoiled] = keysLike(disk, '/page/flags/');
  disk.values.set(torn, '[{"id":');
  disk.values.set(spoiled, disk.values.get(spoiled).replace('"lat":40.085', '"lat":"north"'));
  const spoiledText = disk.values.get(spoiled);

  const app = await startPhone(disk);
  expect(noticesOf(app)).toEqual([expect.stringContaining('set aside')]);
  expect(rows(app, 'flags')).toHaveLength(96 - TABLES.flags.rowsPerPage - 1);
  await addFlags(app, manyFlags(200));

  expect(noticesOf(await startPhone(disk))).toEqual([]);
  expect([disk.values.get(torn), disk.values.get(spoiled)]).toEqual(['[{"id":', spoiledText]);
});

test('the points of a trail on a damaged page are kept with it', async () => {
  const disk = createDisk();
  await addTrail(await startPhone(disk), longTrack);
  disk.values.set(keysLike(disk, '/page/trails/')[0], '?');
  await startPhone(disk);
  await startPhone(disk);
  expect(keysLike(disk, '/track/')).toHaveLength(3);
});

test('a lost root is rebuilt from the pages', async () => {
  const disk = createDisk();
  await addFlags(await startPhone(disk), manyFlags(100));
  disk.values.set('hachure/root', '{');
  expect(rows(await startPhone(disk), 'flags')).toHaveLength(100);
});

test('unreadable settings are set aside before the defaults are saved', async () => {
  const disk = createDisk();
  disk.values.set('hachure/value/settings', '{"units":"cubits"}');
  const app = await startPhone(disk);
  expect(app.settings.getState().units).toBe('imperial');
  expect(noticesOf(app)).toEqual([expect.stringContaining("Couldn't read your settings")]);
  expect(disk.values.get(keysLike(disk, '/aside/')[0])).toBe('{"units":"cubits"}');
});

test('data from a newer version is left untouched', async () => {
  const disk = createDisk();
  await addFlags(await startPhone(disk), manyFlags(1));
  disk.values.set('hachure/version', '2');
  const before = disk.writes;
  await expect(startPhone(disk)).rejects.toThrow('newer version');
  expect(disk.writes).toBe(before);
});

test('the app opens on a full disk, and says so when a setting cannot be saved', async () => {
  const app = await startPhone(Object.assign(createDisk(), { fullAt: 0 }));
  app.settings.setState({ units: 'metric' });
  await expect
    .poll(() => noticesOf(app))
    .toEqual(["Couldn't save your settings. Not enough storage"]);
});

test('a record that would not read back is refused', async () => {
  const app = await startPhone();
  await expect(addFlags(app, [aFlag(), aFlag({ lat: NaN })])).rejects.toThrow(
    'Its lat is not valid',
  );
  expect(rows(app, 'flags')).toEqual([]);
});
