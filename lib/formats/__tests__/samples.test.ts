import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { readContents } from '@/lib/transfer/previewFile';
import { rows } from '@/test/builders';
import { hasSamples, samplePath } from '@/test/samples';
import { startPhone } from '@/test/standIns/phone';
import { importFile, openFile, sourceOf } from '@/test/transfers';
import { zipEntries } from '../readZip';

const answers = hasSamples
  ? JSON.parse(readFileSync(samplePath('imports', 'expected.json'), 'utf8')).files
  : { 'each real file': {} };

test.skipIf(!hasSamples).each(Object.entries(answers))(
  '%s gives the expected answers',
  async (name, expected) => {
    const bytes = readFileSync(samplePath('imports', 'files', name));
    const app = await startPhone();
    const mislabeled = /^declares UTF/.test(expected.problem);
    if (expected.outcome === 'refuse' || mislabeled) {
      const cause = expect.stringMatching(mislabeled ? /encoding/ : /cut short|no GPX|EasyGPS/);
      return expect(await openFile(app, bytes)).toEqual({
        kind: 'failed',
        title: "Couldn't read file",
        cause,
      });
    }

    const source = sourceOf(bytes);
    const { waypoints, trails, unusablePoints } = await readContents(
      source,
      expected.outcome === 'archive' ? await zipEntries(source) : null,
      () => {},
    );
    expect([waypoints.length, trails.length, unusablePoints]).toEqual([
      expected.wptCount,
      expected.trailCount,
      expected.invalidPoints,
    ]);
    if (expected.firstFlag) {
      const { text, ...first } = expected.firstFlag;
      expect(waypoints[0]).toMatchObject({
        ...first,
        lat: expect.closeTo(first.lat, 8),
        lon: expect.closeTo(first.lon, 8),
      });
      if (text) expect(waypoints[0].notes.split('\n')[0]).toBe(text);
      expect(
        createHash('sha256')
          .update(waypoints.map((each) => each.name).join('\n'))
          .digest('hex'),
      ).toBe(expected.wptNamesSha256);
    }

    await importFile(app, bytes);
    expect(rows(app, 'flags')).toHaveLength(expected.flagCount);
    expected.trails.forEach((trail, at) => {
      const { points, segmentStarts } = trails[at].track;
      const shape = trail.withGarminRpt ?? trail;
      const having = (field) => points.filter((point) => point[field] !== null).length;
      expect([
        trails[at].name,
        segmentStarts.length,
        points.length,
        having('eleM'),
        having('t'),
      ]).toEqual([
        trail.name,
        trail.segments,
        shape.points,
        trail.pointsWithEle,
        trail.pointsWithTime,
      ]);
      expect(Math.abs(rows(app, 'trails')[at].lengthM - shape.lengthM)).toBeLessThan(0.01);
    });
    expect((await importFile(app, bytes)).changesAnything).toBe(false);
  },
);
