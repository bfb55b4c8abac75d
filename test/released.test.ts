import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { JOURNAL_PATH } from '@/lib/recording/journal';
import { near, rows } from './builders';
import { assertTilesAgree } from './downloads';
import { createDisk } from './standIns/disk';
import { startPhone } from './standIns/phone';
import { importFile } from './transfers';

// These files were written by format version 1, and are never rewritten. A new format adds its own.
const fixture = (name) => readFileSync(new URL(`fixtures/v1/${name}`, import.meta.url));

async function expectTheTrip(app) {
  const { flags, trails, types } = app.library.state.getState();
  expect(app.notices.state.getState()).toEqual([]);
  expect(rows(app, 'areas')).toMatchObject([
    { name: 'Lakes', source: 'topo', maxZoom: 12, state: 'complete' },
  ]);
  expect(
    flags
      .all()
      .map(({ name }) => name)
      .sort(),
  ).toEqual(['Home', 'Patch 🫐', 'Peak 0', 'Peak 1']);
  expect(flags.get('patch')).toMatchObject({
    ...near(300),
    notes: 'Ripe in August',
    elevationFt: 8200,
    typeId: 'berries',
  });
  expect(types.get('berries')).toMatchObject({ name: 'Berries', colour: '#66800B' });
  expect(trails.get('trail-km-0').survey.map(({ id }) => id)).toEqual(['km-0', 'km-1']);
  const { points, segmentStarts } = await app.library.track(trails.get('stroll'));
  expect([points.length, segmentStarts, points[1].t, Math.round(points[0].eleM)]).toEqual([
    49,
    [0, 40],
    Date.UTC(2026, 6, 4, 0, 0, 4),
    2500,
  ]);
}

test('a version 1 store opens whole', async () => {
  const app = await startPhone(
    Object.assign(createDisk(), { values: new Map(JSON.parse(fixture('store.json'))) }),
  );
  await expectTheTrip(app);
  expect(app.settings.getState()).toMatchObject({ units: 'metric', coordFormat: 'usng' });
});

test('a version 1 bundle imports whole', async () => {
  const disk = createDisk();
  const app = await startPhone(disk);
  await importFile(app, fixture('trip.hachure'));
  await expectTheTrip(app);
  assertTilesAgree(app, disk);
  expect([rows(app, 'areas')[0].progress, await app.grids.heightsAt([near(500)])]).toEqual([
    1,
    [2500],
  ]);
});

test('a version 1 journal becomes its trail', async () => {
  const disk = createDisk();
  disk.files.set(JOURNAL_PATH, new Uint8Array(fixture('journal.jsonl')));
  const trail = await (await startPhone(disk)).recorder.stop();
  expect(trail).toMatchObject({
    pointCount: 15,
    lengthM: expect.closeTo(240, 0),
    timing: { elapsedMs: expect.closeTo(265_000, -4) },
  });
});
