import {
  addFlags,
  addTrail,
  aFlag,
  aSegment,
  near,
  pathThrough,
  trackOf,
  wander,
} from './builders';
import { download } from './downloads';
import { seededRandom } from './random';
import { createDisk } from './standIns/disk';
import { startPhone } from './standIns/phone';
import { createTiles, tileBytes } from './standIns/tiles';

const ZIP_SIGNATURES = [
  0x50, 0x4b, 7, 8, 9, 9, 0x50, 0x4b, 3, 4, 9, 0x50, 0x4b, 1, 2, 0x50, 0x4b, 5, 6,
];

/** The ground between so many meters east of home. */
export const stretch = (fromM, toM) => ({
  bbox: [near(fromM).lon, 40.08, near(toM).lon, 40.09],
  maxZoom: 12,
});

/** A country with one long trail, a summit every kilometer, and tiles that hold zip signatures. */
export const country = () => ({
  tiles: createTiles((tile) =>
    tile.z === 3 ? { status: 404 } : { body: tileBytes('any', tile, ZIP_SIGNATURES) },
  ),
  features: {
    landmarks: async () =>
      Array.from({ length: 30 }, (_, km) => ({
        id: `gnis-${km}`,
        name: `Peak ${km}`,
        kind: 'Summit',
        typeId: 'flag-summit',
        ...near(km * 1000 + 500),
      })),
    trailSegments: async () =>
      Array.from({ length: 30 }, (_, km) =>
        aSegment(
          `km-${km}`,
          pathThrough(
            [
              [km * 1000, 0],
              [km * 1000 + 1000, 0],
            ],
            250,
          ),
        ),
      ),
  },
  elevations: { grid: async (_, width, height) => new Float32Array(width * height).fill(2500) },
});

/** A phone with an area, a type, a flag and a trail of the user's own in it, and a flag far off. */
export async function packedPhone(disk = createDisk()) {
  const app = await startPhone(disk, country());
  const area = await download(app, { ...stretch(100, 1900), name: 'Lakes' });
  await app.library.change((draft) =>
    draft.types.put({
      id: 'berries',
      name: 'Berries',
      colour: '#66800B',
      kind: 'flag',
      editedAt: null,
    }),
  );
  await addFlags(app, [
    aFlag({
      id: 'patch',
      name: 'Patch 🫐',
      typeId: 'berries',
      ...near(300),
      notes: 'Ripe in August',
      elevationFt: 8200,
    }),
    aFlag({ id: 'home', name: 'Home', ...near(90_000) }),
  ]);
  await addTrail(
    app,
    trackOf(wander(40, seededRandom(11), near(1000)), wander(9, seededRandom(12), near(900))),
    { id: 'stroll', name: 'Stroll' },
  );
  return { app, disk, area };
}
