import { strToU8, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { describeCounts } from '@/lib/transfer/preview';
import { readContents } from '@/lib/transfer/previewFile';
import { rows } from '@/test/builders';
import { CACHES_LOC, POCKET_QUERY, TRIP_GPX } from '@/test/files';
import { seededRandom } from '@/test/random';
import { startPhone } from '@/test/standIns/phone';
import { importFile, openFile, sourceOf } from '@/test/transfers';

const read = (content) => readContents(sourceOf(content), null, () => {});
const declaring = (encoding) => TRIP_GPX.replace('UTF-8', encoding);
const wpt = (inner, at = 'lat="40" lon="-105"') => `<wpt ${at}>${inner}</wpt>`;
const points = (count, tag = 'trkpt') =>
  Array.from(
    { length: count },
    (_, at) => `<${tag} lat="40" lon="${-105 + at / 1e4}"><ele>${at}</ele></${tag}>\n`,
  ).join('');

async function imported(content) {
  const app = await startPhone();
  const preview = await importFile(app, content);
  return { app, preview, flags: rows(app, 'flags'), trails: rows(app, 'trails') };
}

test('waypoints become flags, and a track a trail with its segments, times and elevations', async () => {
  const { app, preview, flags, trails } = await imported(TRIP_GPX);
  expect(describeCounts(preview.counts)).toBe('3 flags, 1 trail');
  expect(flags.map(({ name, typeId }) => [name, typeId])).toEqual([
    ['001', 'flag-waypoint'],
    ['Cañon Spring – cold', 'flag-water'],
    ['Tom & Ü', 'flag-waypoint'],
  ]);
  const track = await app.library.track(trails[0]);
  expect(track.segmentStarts).toEqual([0, 3]);
  expect(track.points[0]).toMatchObject({ eleM: 2400, t: Date.UTC(2026, 6, 4, 15) });
  expect((await importFile(app, TRIP_GPX)).remarks).toEqual([
    '3 duplicate flags skipped',
    '1 duplicate trail skipped',
  ]);
});

test.each([
  ['a byte order mark', `\uFEFF${TRIP_GPX}`],
  ['CRLF', TRIP_GPX.replaceAll('\n', '\r\n')],
  ['a blank line first', `\r\n  \n${TRIP_GPX}`],
  ['no declaration', TRIP_GPX.replace(/<\?.*\?>/, '')],
  [
    'a comment, a style sheet and a doctype',
    TRIP_GPX.replace('<gpx', '<!-- <kml> --><?xml-stylesheet href="a"?><!DOCTYPE gpx><gpx'),
  ],
  ['UTF-16', Buffer.from(`\uFEFF${declaring('UTF-16')}`, 'utf16le')],
  ['UTF-16 big-endian', Buffer.from(`\uFEFF${declaring('UTF-16')}`, 'utf16le').swap16()],
  ['UTF-16 with no mark', Buffer.from(declaring('UTF-16LE'), 'utf16le')],
  ['windows-1252', Buffer.from(declaring('windows-1252').replace('–', '\x96'), 'latin1')],
  ['a prefix on every element', TRIP_GPX.replace(/<(\/?)(?=[a-z])/g, '<$1g:')],
  [
    'single quotes and spaces',
    TRIP_GPX.replaceAll('"', "'")
      .replace(/<(ele|time)>/g, '<$1>\n ')
      .replace(/lat='/g, "lat = ' "),
  ],
  ['times with an offset', TRIP_GPX.replace(/T15(.*)Z/g, 'T09$1-06:00')],
  ['times with no zone', TRIP_GPX.replaceAll('Z<', '.0000000<')],
  [
    'sensor readings and comments in points',
    TRIP_GPX.replaceAll('</trkpt>', '<extensions><x:ele>9</x:ele></extensions></trkpt>').replace(
      '<ele>2400',
      '<!-- <ele>1</ele> --><ele>2400',
    ),
  ],
])('a file with %s reads like the clean one', async (_, content) => {
  expect(await read(content)).toEqual(await read(TRIP_GPX));
});

test.each(
  [
    ['It is empty', ''],
    ['cut short', TRIP_GPX.slice(0, -60)],
    ['damaged at line 4', TRIP_GPX.replace('</type>', '</name>')],
    [
      'damaged at line 2001',
      `<gpx><trk><trkseg>${points(2000)}<trkpt></ele>${points(5000)}</trkseg></trk></gpx>`,
    ],
    ["isn't a GPX file", '<kml><Document/></kml>'],
    ["isn't a GPX file", 'name,lat,lon'],
    ['encoding that it states, UTF-8', Buffer.from(TRIP_GPX, 'latin1')],
    ['encoding that it states, UTF-16', declaring('utf-16')],
    ['encoding, EBCDIC-US', declaring('EBCDIC-US')],
    ['entity declarations', '<!DOCTYPE gpx [<!ENTITY a "b">]><gpx/>'],
    ['nested more than 64 deep', `<gpx>${'<a>'.repeat(64)}x${'</a>'.repeat(64)}</gpx>`],
    ['nested more than 64 deep', `<gpx>${'<a>'.repeat(3e6)}`],
    [
      'nested more than 64 deep',
      TRIP_GPX.replace(
        '</trkpt>',
        `<extensions>${'<a>'.repeat(60)}${'</a>'.repeat(60)}</extensions></trkpt>`,
      ),
    ],
    ['zip with no GPX file', zipSync({ 'notes.txt': strToU8('hello') })],
    ['cut short', POCKET_QUERY.slice(0, -30)],
  ].map(([cause, content]) => [cause, () => content]),
)('a bad file is refused: %s', async (cause, content) => {
  expect(await openFile(await startPhone(), content())).toEqual({
    kind: 'failed',
    title: "Couldn't read file",
    cause: expect.stringContaining(cause),
  });
});

test('nesting exactly 64 deep is read', async () => {
  expect(
    (await read(`<gpx>${wpt(`${'<a>'.repeat(62)}x${'</a>'.repeat(62)}`)}</gpx>`)).waypoints,
  ).toHaveLength(1);
});

test('more than 64 MB of XML is refused after its first bytes, also in a zip', async () => {
  const huge = Buffer.alloc(2 ** 26 + 1, ' ').fill('<gpx>', 0, 5);
  for (const content of [huge, zipSync({ 'a.gpx': huge }, { level: 1 })]) {
    const source = sourceOf(content);
    let bytesRead = 0;
    const { transfer } = await startPhone();
    await transfer.open({
      open: async () => ({
        ...source,
        read: (at, length) => ((bytesRead += length), source.read(at, length)),
      }),
    });
    expect([transfer.state.getState().cause, bytesRead < 100_000]).toEqual([
      'It is over the limit of 64 MB of XML.',
      true,
    ]);
  }
});

test('a file read in slices keeps its structure, whatever looks like a place to cut', async () => {
  const lookalikes = `<!-- ${points(3000)} --><desc><![CDATA[${points(900)}]]></desc><extensions>${'<wpt/> '.repeat(9000)}</extensions>`;
  const { trails, waypoints } = await read(
    `<gpx>${wpt('<name>&amp;</name>').repeat(3000)}<rte><name>R</name>${points(2500, 'rtept')}</rte>` +
      `<trk>${lookalikes}<trkseg>${points(2100)}</trkseg><trkseg/><trkseg>${points(1700)}</trkseg><name>Named last</name></trk><trk/></gpx>`,
  );
  expect(waypoints.map(({ name }) => name)).toEqual(Array(3000).fill('&'));
  expect(trails.map(({ name, track }) => [name, track.points.length, track.segmentStarts])).toEqual(
    [
      ['R', 2500, [0]],
      ['Named last', 3800, [0, 2100]],
    ],
  );
});

test('Garmin’s shaping points belong to their route', async () => {
  const shaping =
    '<extensions><gpxx:RoutePointExtension><gpxx:rpt lat="41" lon="-105"/></gpxx:RoutePointExtension></extensions>';
  const { trails } = await read(
    `<gpx><rte><rtept lat="40" lon="-105">${shaping}</rtept><rtept lat="42" lon="-105"/></rte></gpx>`,
  );
  expect(trails[0].track.points.map(({ lat }) => lat)).toEqual([40, 41, 42]);
});

test('what is left out, skipped or off the map is counted', async () => {
  const bad = [
    'lat="" lon="1"',
    'lat="91" lon="1"',
    'lat="0x10" lon="1"',
    'lat="40,5" lon="1"',
    'lon="1"',
  ].map((at) => wpt('', at));
  const { preview, flags } = await imported(
    `<gpx>${bad.join('')}${wpt('<ele>high</ele>')}${wpt('', 'lat="40.00004" lon="-105"')}${wpt('', 'lat="0" lon="0"')}</gpx>`,
  );
  expect(flags.map(({ name, elevationFt }) => [name, elevationFt])).toEqual(
    Array(2).fill(['Unnamed flag', null]),
  );
  expect(preview.remarks).toEqual([
    '1 duplicate flag skipped',
    '5 points without a usable position left out',
    '1 unreadable elevation or time value left out',
    '1 item outside the US: kept, but off the map',
  ]);
});

test('a long name is cut and kept whole in the notes, and duplicates are judged on all of it', async () => {
  const names = ['ab', 'a', 'a'].map((end) => `${'x'.repeat(79)}🏕${end}`);
  const file = `<gpx>${names.map((name) => wpt(`<name>${name}</name>`)).join('')}</gpx>`;
  const { app, flags } = await imported(file);
  expect(flags.map(({ name, notes }) => [name, notes])).toEqual(
    names.slice(0, 2).map((name) => ['x'.repeat(79), name]),
  );
  expect((await importFile(app, file)).changesAnything).toBe(false);
});

test('LOC files and pocket queries give Geocache flags with what a finder needs', async () => {
  const described = async (content) =>
    (await imported(content)).flags.map(({ name, typeId, notes }) => [name, typeId, notes]);
  expect(await described(CACHES_LOC)).toEqual([
    ['GCH001', 'flag-geocache', 'Marmot’s Pantry by Pika\nDifficulty 2 · Terrain 3.5 · Size Small'],
    ['GCH002', 'flag-geocache', 'Under the Old Bridge by Dipper'],
  ]);
  expect(await described(POCKET_QUERY)).toEqual([
    [
      'GCH101',
      'flag-geocache',
      'Far Lookout\nDifficulty 1.5 · Terrain 2 · Size Regular\nHint: Look up',
    ],
    [
      'GCH102',
      'flag-geocache',
      'Rock & Roll\nDifficulty 1.5 · Terrain 2 · Size Regular\nHint: Behind the\nsplit boulder',
    ],
    ['PKH102', 'flag-waypoint', 'Parking'],
  ]);
});

test('mutated files are read or refused with a cause of the app’s own, never anything else', async () => {
  const random = seededRandom(7);
  const pick = (count) => Math.floor(random() * count);
  const app = await startPhone();
  const outcomes = new Set();
  for (let trial = 0; trial < 1500; trial++) {
    const bytes = [...Buffer.from([TRIP_GPX, CACHES_LOC, POCKET_QUERY][trial % 3])];
    for (let edits = 1 + pick(3); edits > 0; edits--) {
      const from = pick(bytes.length);
      bytes.splice(
        pick(bytes.length),
        [1, 1, 0, 9][pick(4)],
        ...[[pick(256)], [], bytes.slice(from, from + 40)][pick(3)],
      );
    }
    outcomes.add(
      await importFile(app, Uint8Array.from(bytes)).then(
        () => 'read',
        ({ message }) => (/^Its? /.test(message) ? 'refused' : message),
      ),
    );
  }
  expect(outcomes).toEqual(new Set(['read', 'refused']));
});
