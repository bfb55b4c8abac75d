import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { problemsOf } from '@/lib/areas/words';
import { addFlags, near, rows } from '@/test/builders';
import { assertTilesAgree, download, filesUnder } from '@/test/downloads';
import { seededRandom } from '@/test/random';
import { createDisk } from '@/test/standIns/disk';
import { startPhone } from '@/test/standIns/phone';
import { exportBundle, importFile, openFile } from '@/test/transfers';
import { country, packedPhone, stretch } from '@/test/trip';
import { isOwn, keeping, select } from '../selection';

const namesOf = (app, table) =>
  rows(app, table)
    .map(({ name }) => name)
    .sort();
const filesOf = (disk) =>
  Object.fromEntries(
    [...disk.files]
      .filter(([path]) => !path.startsWith('scratch/'))
      .map(([path, bytes]) => [path, Buffer.from(bytes).toString('base64')]),
  );
const storeOf = (app) =>
  ['types', 'areas', 'flags', 'trails', 'tileIndex', 'unsettled'].map(
    (table) => new Set(rows(app, table)),
  );

function rezipped(bundle, change) {
  const entries = unzipSync(bundle);
  change(entries);
  return zipSync(entries, { level: 0 });
}

const replacing = (name, from, to) => (entries) =>
  (entries[name] = strToU8(strFromU8(entries[name]).replace(from, to)));

test('a whole trip arrives byte for byte, and importing it again writes nothing', async () => {
  const sender = await packedPhone();
  const bundle = await exportBundle(sender.app);
  const disk = createDisk();
  const app = await startPhone(disk);
  expect((await importFile(app, bundle)).counts).toEqual({ areas: 1, flags: 4, trails: 2 });

  expect(filesOf(disk)).toEqual(filesOf(sender.disk));
  for (const table of ['types', 'areas', 'flags', 'tileIndex'])
    expect(new Set(rows(app, table))).toEqual(new Set(rows(sender.app, table)));
  for (const trail of rows(sender.app, 'trails')) {
    expect(await app.library.track(app.library.state.getState().trails.get(trail.id))).toEqual(
      await sender.app.library.track(trail),
    );
  }
  expect([await app.grids.heightsAt([near(500)]), app.services.tiles.requests]).toEqual([
    [2500],
    0,
  ]);

  const before = storeOf(app);
  expect((await importFile(app, bundle)).changesAnything).toBe(false);
  expect(storeOf(app)).toEqual(before);
});

test('onto a phone with an overlapping area, tiles are shared and nothing is doubled', async () => {
  const disk = createDisk();
  const app = await startPhone(disk, country());
  const own = await download(app, stretch(1100, 3900));
  await importFile(app, await exportBundle((await packedPhone()).app));
  assertTilesAgree(app, disk);
  expect(namesOf(app, 'flags')).toEqual([
    'Home',
    'Patch 🫐',
    'Peak 0',
    'Peak 1',
    'Peak 2',
    'Peak 3',
  ]);
  expect(
    rows(app, 'trails')
      .filter(({ survey }) => survey)
      .map(({ lengthM }) => Math.round(lengthM)),
  ).toEqual([4000]);
  await app.downloads.remove(own.id);
  assertTilesAgree(app, disk);
  expect(rows(app, 'areas').flatMap(problemsOf)).toEqual([]);
});

test.each([100, 1100])(
  'an edited downloaded trail takes the place of just its own segments (area from %i m)',
  async (fromM) => {
    const { app: sender } = await packedPhone();
    const ridge = rows(sender, 'trails').find(({ survey }) => survey);
    await sender.library.change((draft) =>
      draft.trails.put({ ...ridge, name: 'Day 1', editedAt: '2026-07-01T00:00:00Z' }),
    );
    const app = await startPhone(createDisk(), country());
    await download(app, stretch(fromM, 4900));
    await importFile(app, await exportBundle(sender));
    const surveyed = rows(app, 'trails').filter(({ survey }) => survey);
    expect(surveyed.map(({ name, lengthM }) => `${name} ${Math.round(lengthM)}`).sort()).toEqual([
      'Day 1 2000',
      'Ridge Trail 3000',
    ]);
  },
);

test('one area is exported without the user’s own things, or with those inside it', async () => {
  const { app, area } = await packedPhone();
  const withOwn = await select(app.library, area.id);
  const names = ({ flags, trails, types }) =>
    [...flags, ...trails, ...types].map(({ name }) => name).sort();
  expect(names(keeping(withOwn, (item) => !isOwn(item)))).toEqual([
    'Hiking',
    'Peak 0',
    'Peak 1',
    'Ridge Trail',
    'Summit',
  ]);
  expect(names(keeping(withOwn, isOwn))).toEqual(['Berries', 'Hiking', 'Patch 🫐', 'Stroll']);
});

test.each([
  [null, 2, 'both', 0, ['Here']],
  [2, null, 'both', 0, ['Sent']],
  [3, 2, 'both', 1, ['Here', 'Sent (imported)']],
  [3, 2, 'newer', 1, ['Sent']],
  [1, 2, 'newer', 1, ['Here']],
])(
  'sent edited on day %s, here on day %s, choosing %s',
  async (sentDay, hereDay, conflicts, count, names) => {
    const [{ app: sender }, { app }] = [await packedPhone(), await packedPhone()];
    for (const [phone, name, day] of [
      [sender, 'Sent', sentDay],
      [app, 'Here', hereDay],
    ]) {
      await addFlags(phone, [
        {
          ...phone.library.state.getState().flags.get('home'),
          name,
          editedAt: day && `2026-07-0${day}T00:00:00Z`,
        },
      ]);
    }
    const bundle = await exportBundle(sender);
    expect((await importFile(app, bundle, { conflicts })).conflicts).toBe(count);
    await importFile(app, bundle, { conflicts });
    expect(namesOf(app, 'flags').filter((name) => /Here|Sent/.test(name))).toEqual(names);
  },
);

test.each([
  ['cut short', (bundle) => bundle.slice(0, bundle.length >> 1)],
  ['is damaged', (bundle) => bundle.with(Buffer.from(bundle).lastIndexOf('any/12/'), 0)],
  [
    'is damaged',
    (bundle) =>
      rezipped(bundle, (entries) => (entries['tiles/topo/2/0/1.jpg'] = strToU8('<html>'))),
  ],
  [
    'no place in a bundle',
    (bundle) =>
      rezipped(
        bundle,
        (entries) => (entries['tiles/../../escape.jpg'] = entries['tiles/topo/1/0/0.jpg']),
      ),
  ],
  [
    'newer version',
    (bundle) => rezipped(bundle, replacing('hachure.json', '"version":1', '"version":2')),
  ],
  [
    "data that isn't valid",
    (bundle) => rezipped(bundle, replacing('data/1.json', /"tileCount":\d+/, '"tileCount":3')),
  ],
  [
    "data that isn't valid",
    (bundle) => rezipped(bundle, replacing('data/2.json', '"lat":4', '"lat":14')),
  ],
  [
    "aren't valid",
    (bundle) => rezipped(bundle, replacing('tracks/1-0.json', '"lat":[', '"lat":[99')),
  ],
  ['is missing', (bundle) => rezipped(bundle, (entries) => delete entries['tracks/0-0.json'])],
])('a bad bundle is refused and leaves nothing behind: %s', async (cause, spoil) => {
  const disk = createDisk();
  const app = await startPhone(disk);
  const before = storeOf(app);
  await expect(
    importFile(app, spoil(await exportBundle((await packedPhone()).app))),
  ).rejects.toThrow(cause);
  expect([storeOf(app), filesUnder(disk, '')]).toEqual([before, []]);
});

test('a bundle larger than the free space is refused before anything is written', async () => {
  const app = await startPhone(Object.assign(createDisk(), { free: 20 * 2 ** 20 }));
  expect((await openFile(app, await exportBundle((await packedPhone()).app))).cause).toContain(
    'Not enough storage',
  );
});

test.each(['killAt', 'fullAt'])(
  'with %s each write of an import, it is all there or the store is as it was',
  async (fault) => {
    const bundle = await exportBundle((await packedPhone()).app);
    for (let write = 0, done = false; !done; write++) {
      const disk = createDisk();
      const app = await startPhone(disk, country());
      await download(app, stretch(20_100, 21_900));
      const before = [storeOf(app), filesUnder(disk, '')];
      disk[fault] = disk.writes + write;
      done = await importFile(app, bundle).then(
        () => !disk.killed,
        () => false,
      );

      disk.fullAt = Infinity;
      const again = await startPhone(disk);
      assertTilesAgree(again, disk);
      if (done || rows(again, 'areas').length === 2)
        expect([rows(again, 'flags').length, rows(again, 'trails').length]).toEqual([6, 3]);
      else expect([storeOf(again), filesUnder(disk, '')]).toEqual(before);
    }
  },
);

test('Cancel ends an import or an export midway and leaves nothing behind', async () => {
  const sender = await packedPhone();
  const bundle = await exportBundle(sender.app);
  const disk = createDisk();
  const app = await startPhone(disk);
  for (const { transfer } of [app, sender.app]) {
    transfer.state.subscribe(
      (step) => /Importing|Making/.test(step?.title) && step.share > 0.5 && transfer.dismiss(),
    );
  }
  await importFile(app, bundle);
  expect([rows(app, 'flags'), filesUnder(disk, '')]).toEqual([[], []]);
  expect([await exportBundle(sender.app), sender.app.services.exchange.sent.length]).toEqual([
    null,
    1,
  ]);
});

test('a bundle whose data is mutated is imported soundly or refused with a cause', async () => {
  const bundle = await exportBundle((await packedPhone()).app);
  const random = seededRandom(13);
  const pick = (list) => list[Math.floor(random() * list.length)];
  const outcomes = new Set();
  for (let trial = 0; trial < 300; trial++) {
    const mutant = rezipped(bundle, (entries) => {
      // Areas are remembered by id, and a real one never changes its shape.
      replacing('data/1.json', '"id":"', `"id":"${trial}`)(entries);
      const name = pick(Object.keys(entries).filter((each) => each.endsWith('.json')));
      const text = strFromU8(entries[name]);
      const { index, 0: value } = pick([...text.matchAll(/-?[\d.]+|null|"[^"]*"/g)]);
      entries[name] = strToU8(
        text.slice(0, index) +
          pick(['-1', '0', '1e99', '0.5', 'null', '""', '"__proto__"', '[]', '99999']) +
          text.slice(index + value.length),
      );
    });
    const disk = createDisk();
    outcomes.add(
      await importFile(await startPhone(disk), mutant).then(
        () => 'read',
        ({ message }) => (/^(Its?|The points) /.test(message) ? 'refused' : message),
      ),
    );
    const again = await startPhone(disk);
    assertTilesAgree(again, disk);
    expect(again.notices.state.getState()).toEqual([]);
  }
  expect(outcomes).toEqual(new Set(['read', 'refused']));
});
