import { expect, test } from 'vitest';
import { removeItems } from '@/lib/items/removeItems';
import { addFlags, addTrail, aFlag, near, rows, trackOf, wander } from './builders';
import { assertTilesAgree, download, downloadsDone } from './downloads';
import { seededRandom } from './random';
import { createDisk } from './standIns/disk';
import { startPhone } from './standIns/phone';
import { rawFix } from './standIns/scriptedLocation';
import { importFile } from './transfers';
import { country, stretch } from './trip';

const OPERATIONS = 10_000;

const own = (app, table) => rows(app, table).filter(({ origin }) => origin !== 'download');
const without = (list, value) => list.toSpliced(list.indexOf(value), 1);

/** The model: flags by name, trails by their number of points, areas by name, and the recording. */
const observe = (app) => ({
  flags: own(app, 'flags').map(({ name }) => name),
  trails: own(app, 'trails').map(({ pointCount }) => pointCount),
  areas: rows(app, 'areas').map(({ name }) => name),
  recorded: app.recorder.state.getState().pointCount,
});

const asText = ({ recorded, flags, trails, areas }) =>
  JSON.stringify([recorded, ...[flags, trails, areas].map((list) => list.toSorted())]);

/** Each gives how the model changes and the act that should change the app so, or nothing. */
function operationsFor(app, model, name, random) {
  const pick = (list) => list[Math.floor(random() * list.length)];
  const [flag, trail, area] = [
    pick(own(app, 'flags')),
    pick(own(app, 'trails')),
    pick(rows(app, 'areas')),
  ];
  const remove = (item) => async () => expect(await removeItems(app, [item])).toBe(true);
  const size = 1 + Math.floor(random() ** 8 * 2500);
  const fromM = Math.floor(random() * 20) * 1000;

  async function recordOnePoint() {
    await app.recorder.start();
    await app.recorder.resume();
    await app.takeBackgroundFixes([
      rawFix({ ...near(model.recorded * 30), t: Date.UTC(2099, 0) + name * 1000 }),
    ]);
    expect(app.recorder.state.getState().unsaved).toBeNull();
  }

  return [
    [{ flags: [...model.flags, name] }, () => addFlags(app, [aFlag({ name })])],
    flag && [
      { flags: [...without(model.flags, flag.name), name] },
      () => addFlags(app, [{ ...flag, name }]),
    ],
    ...Array(model.flags.length > 150 ? 3 : 1).fill(
      flag && [{ flags: without(model.flags, flag.name) }, remove(flag)],
    ),
    [{ trails: [...model.trails, size] }, () => addTrail(app, trackOf(wander(size, random)))],
    ...Array(model.trails.length > 40 ? 4 : 1).fill(
      trail && [{ trails: without(model.trails, trail.pointCount) }, remove(trail)],
    ),
    [
      { flags: [...model.flags, name], trails: [...model.trails, 1] },
      () =>
        importFile(
          app,
          `<gpx><wpt lat="40" lon="-105"><name>${name}</name></wpt><rte><rtept lat="40.${name}1" lon="-105"/></rte></gpx>`,
        ),
    ],
    ...Array(3).fill([{ recorded: model.recorded + 1 }, recordOnePoint]),
    model.recorded > 0 && [
      { recorded: 0, trails: [...model.trails, model.recorded] },
      () => app.recorder.stop(),
    ],
    model.areas.length < 4 &&
      random() < 0.5 && [
        { areas: [...model.areas, name] },
        () => download(app, { ...stretch(fromM, fromM + 4000), name, maxZoom: pick([12, 14]) }),
      ],
    area &&
      random() < 0.4 && [
        { areas: without(model.areas, area.name) },
        () => app.downloads.remove(area.id),
      ],
    area &&
      random() < 0.4 && [{}, () => app.downloads.resume(area.id).then(() => downloadsDone(app))],
  ].filter(Boolean);
}

test('through 10,000 operations with kills and full disks, nothing acknowledged is lost', async () => {
  const random = seededRandom(2027);
  const disk = createDisk();
  const world = country();
  let app = await startPhone(disk, world);
  let model = observe(app);
  let interrupted = 0;

  for (let step = 0; step < OPERATIONS; step++) {
    const choices = operationsFor(app, model, String(step), random);
    const [change, act] = choices[Math.floor(random() * choices.length)];
    const fault = ['killAt', 'fullAt'][Math.floor(random() * 14)];
    if (fault) disk[fault] = disk.writes + Math.floor(random() ** 4 * 40);
    const acknowledged = await act().then(
      () => true,
      (error) => (fault ? false : Promise.reject(error)),
    );

    if (fault) {
      disk.fullAt = Infinity;
      app = await startPhone(disk, world);
      await downloadsDone(app);
      assertTilesAgree(app, disk);
      expect(app.notices.state.getState()).toEqual([]);
    }
    const allowed = [{ ...model, ...change }, ...(acknowledged ? [] : [model])].map(asText);
    model = observe(app);
    expect(allowed, `operation ${step}`).toContain(asText(model));
    interrupted += !acknowledged;
  }

  for (const trail of rows(app, 'trails'))
    expect((await app.library.track(trail)).points).toHaveLength(trail.pointCount);
  expect(interrupted).toBeGreaterThan(500);
});
