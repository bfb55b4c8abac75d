import { expect, test } from 'vitest';
import { changeType, removeType, typeNameProblem } from '@/lib/types/editTypes';
import { currentTypeId } from '@/lib/types/itemType';
import {
  formatBytes,
  formatClock,
  formatDistance,
  formatDuration,
  formatHeight,
} from '@/lib/units/format';
import { addFlags, addTrail, aFlag, HOME, near, rows, trackOf } from '@/test/builders';
import { createDisk } from '@/test/standIns/disk';
import { startPhone } from '@/test/standIns/phone';
import { filtered, sorted } from '../listing';
import { removeItems } from '../removeItems';

const FLAGS = [
  aFlag({
    name: 'Camp 10',
    ...near(900),
    createdAt: '2026-03-01T00:00:00Z',
    typeId: 'flag-campsite',
  }),
  aFlag({
    name: 'camp 2',
    ...near(0, -50),
    createdAt: '2026-01-01T00:00:00Z',
    typeId: 'flag-campsite',
  }),
  aFlag({
    name: 'Cañon Spring',
    ...near(-300),
    createdAt: '2026-02-01T00:00:00Z',
    origin: 'download',
    notes: 'Seep\nBring a filter',
  }),
];
const names = (items) => items.map(({ name }) => name);

test('lists sort by distance, by name as people count, and newest first', () => {
  expect(names(sorted(FLAGS, 'distance', HOME))).toEqual(['camp 2', 'Cañon Spring', 'Camp 10']);
  expect(names(sorted(FLAGS, 'name', HOME))).toEqual(['camp 2', 'Camp 10', 'Cañon Spring']);
  expect(names(sorted(FLAGS, 'date', HOME))).toEqual(['Camp 10', 'Cañon Spring', 'camp 2']);
});

test('the filter ignores case, accents and word order, and counts each type', () => {
  const filter = (fields) => filtered(FLAGS, { text: '', typeId: null, owner: 'all', ...fields });
  expect(names(filter({ text: 'seep CANON' }).shown)).toEqual(['Cañon Spring']);
  expect(filter({ typeId: 'flag-waypoint' })).toMatchObject({
    shown: [FLAGS[2]],
    total: 3,
    counts: { 'flag-campsite': 2, 'flag-waypoint': 1 },
  });
  expect([filter({ owner: 'mine' }).total, filter({ owner: 'downloaded' }).total]).toEqual([2, 1]);
});

test('Undo brings a deleted trail back with its points, for good', async () => {
  const disk = createDisk();
  const app = await startPhone(disk);
  const trail = await addTrail(app, trackOf([HOME, near(100)]));
  await removeItems(app, [trail]);
  expect(rows(app, 'trails')).toEqual([]);
  app.notices.state.getState()[0].action.run();
  await expect.poll(() => rows(app, 'trails')).toEqual([trail]);
  expect((await (await startPhone(disk)).library.track(trail)).points).toHaveLength(2);
});

test('a deleted type stays deleted, and its members and later arrivals go where the user said', async () => {
  const disk = createDisk();
  const first = await startPhone(disk);
  await addFlags(first, FLAGS);
  await changeType(first.library, [FLAGS[2]], 'flag-campsite');
  await removeType(
    first.library,
    first.library.state.getState().types.get('flag-campsite'),
    'flag-shelter',
  );

  const app = await startPhone(disk);
  const tables = app.library.state.getState();
  expect(tables.types.size).toBe(16);
  expect(rows(app, 'flags').map(({ typeId }) => typeId)).toEqual(Array(3).fill('flag-shelter'));
  expect(currentTypeId(tables, 'flag', 'flag-campsite')).toBe('flag-shelter');
  expect(typeNameProblem(tables.types, { id: 'new', kind: 'flag', name: 'water' })).toBe(
    'Another type has this name',
  );
});

test('figures are rounded before their unit is chosen', () => {
  expect([304.7, 999.6, 16_090].map((meters) => formatDistance(meters, 'imperial'))).toEqual([
    '0.19 mi',
    '0.62 mi',
    '10.0 mi',
  ]);
  expect([999.4, 999.6].map((meters) => formatDistance(meters, 'metric'))).toEqual([
    '999 m',
    '1.00 km',
  ]);
  expect([null, -0.1, -86].map((meters) => formatHeight(meters, 'imperial'))).toEqual([
    '—',
    '0 ft',
    '-282 ft',
  ]);
  expect([59_600, 3_599_000, 3_900_000].map(formatDuration)).toEqual(['1 min', '1 h', '1 h 5 min']);
  expect([formatClock(3_845_000), formatBytes(1234 * 25 * 1024)]).toEqual(['1:04:05', '30 MB']);
});
