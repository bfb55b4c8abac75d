import { execFileSync } from 'node:child_process';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import which from 'which';
import { fileNameOf } from '@/lib/transfer/outgoing';
import { readContents } from '@/lib/transfer/previewFile';
import { addFlags, addTrail, aFlag, rows, trackOf, wander } from '@/test/builders';
import { seededRandom } from '@/test/random';
import { startPhone } from '@/test/standIns/phone';
import { importFile, lastSent, sourceOf } from '@/test/transfers';

const BERRIES = {
  id: 'berries',
  name: 'Berries & <such>',
  colour: '#66800B',
  kind: 'flag',
  editedAt: null,
};
const TRACK = trackOf(wander(700, seededRandom(8)), wander(5, seededRandom(9)));

async function shared(flags, track, fields) {
  const app = await startPhone();
  await app.library.change((draft) => draft.types.put(BERRIES));
  await addFlags(app, flags);
  const trail = await addTrail(app, track, fields);
  await app.transfer.send([trail, ...flags], 'share');
  return { app, bytes: await lastSent(app) };
}

/** Everything about a phone's flags and trails that a GPX file should carry. */
async function contentsOf(app) {
  const described = ({ name, notes, typeId }) => {
    const type = app.library.state.getState().types.get(typeId);
    return [name, notes, type.name, type.colour];
  };
  const flags = rows(app, 'flags').map((flag) => [
    described(flag),
    flag.lat,
    flag.lon,
    flag.elevationFt && Math.round(flag.elevationFt),
    flag.createdAt,
  ]);
  return [
    flags,
    await Promise.all(
      rows(app, 'trails').map(async (trail) => [described(trail), await app.library.track(trail)]),
    ),
  ];
}

test('whatever is written reads back the same on another phone', async () => {
  const pieces = fc.oneof(
    fc.constantFrom(
      '<',
      '&',
      ']]>',
      '&amp;',
      '&#60;',
      '"',
      '🏕',
      '\n',
      '\r\n',
      '\t',
      ' ',
      '<!--',
      '<wpt ',
      '007',
    ),
    fc.string({ unit: 'grapheme', maxLength: 1 }),
  );
  const text = fc.array(pieces, { maxLength: 8 }).map((parts) => `a${parts.join('')}z`);
  const scaled = (limit, parts) =>
    fc.integer({ min: -limit * parts, max: limit * parts - 1 }).map((whole) => whole / parts);
  const place = { lat: scaled(90, 1e7), lon: scaled(180, 1e7) };
  const flag = fc.record({
    ...place,
    name: text,
    notes: text,
    typeId: fc.constantFrom('berries', 'flag-summit'),
    elevationFt: fc.option(scaled(20_000, 1)),
  });
  const point = fc.record({
    ...place,
    eleM: fc.option(scaled(9000, 100)),
    t: fc.option(fc.integer({ min: 0, max: 4e12 })),
  });
  const segments = fc.array(fc.array(point, { minLength: 1, maxLength: 5 }), {
    minLength: 1,
    maxLength: 3,
  });
  await fc.assert(
    fc.asyncProperty(
      fc.uniqueArray(flag, { selector: ({ name }) => name }),
      segments,
      text,
      async (flags, parts, name) => {
        const track = trackOf(...parts);
        track.points.at(-1).straight = true;
        const { app, bytes } = await shared(flags.map(aFlag), track, {
          name,
          notes: name,
          typeId: 'trail-portage',
        });
        const other = await startPhone();
        await importFile(other, bytes);
        expect(await contentsOf(other)).toEqual(await contentsOf(app));
      },
    ),
    { seed: 10, numRuns: 150 },
  );
});

test('elements stand in the schema’s order', async () => {
  const { bytes } = await shared(
    [aFlag({ notes: 'n', elevationFt: 1 })],
    trackOf(TRACK.points.slice(0, 1)),
    { notes: 'n' },
  );
  expect(
    Buffer.from(bytes)
      .toString()
      .match(/(?<=<)\w+(?=[ >])/g)
      .join(' '),
  ).toBe(
    'gpx wpt ele time name desc type extensions trk name desc type extensions trkseg trkpt ele time',
  );
});

test.skipIf(!which.sync('gpsbabel', { nothrow: true }))(
  'GPSBabel reads back the same points and names',
  async () => {
    const { app, bytes } = await shared(
      [aFlag({ name: '<b> & ]]> \u0001\u001B 🏕 \uD83C' })],
      TRACK,
    );
    const rewritten = execFileSync('gpsbabel', ['-i', 'gpx', '-f', '-', '-o', 'gpx', '-F', '-'], {
      input: bytes,
    });
    const { waypoints, trails } = await readContents(sourceOf(rewritten), null, () => {});
    expect(waypoints).toMatchObject([{ name: '<b> & ]]> ␁␛ 🏕 \uFFFD', lat: 40.085, lon: -105.59 }]);
    expect(trails[0].track).toEqual(await app.library.track(rows(app, 'trails')[0]));
  },
);

test.each([
  ['Cañon Loop (day 2)', 'Cañon Loop (day 2).gpx'],
  ['../../a/b: 50% #1?', 'a b 50 1.gpx'],
  ['🏕', 'Hachure.gpx'],
  ['NUL', 'Hachure NUL.gpx'],
])('“%s” is sent as %s', (title, name) => {
  expect(fileNameOf(title, 'gpx')).toBe(name);
});

test('mail has a one-line subject, gives way to sharing with no account, and leaves one file at most', async () => {
  const app = await startPhone();
  const { exchange, files } = app.services;
  await app.transfer.send([aFlag({ name: 'Camp\nBcc: x' })], 'mail');
  exchange.canMail = async () => false;
  await app.transfer.send([aFlag(), aFlag()], 'mail');
  await expect
    .poll(() => exchange.sent.map(({ message }) => message?.subject))
    .toEqual(['Camp Bcc: x', undefined]);
  expect(await files.list('scratch')).toMatchObject([
    { path: 'scratch/outgoing/Hachure 2 flags.gpx' },
  ]);
});
