import { createStore } from 'zustand/vanilla';
import { openApp } from '@/lib/app';
import { createDisk } from './disk';
import { createScriptedLocation } from './scriptedLocation';

/** Services over `disk`, with an empty world behind the network unless `overrides` gives one. */
export function createServices(disk = createDisk(), overrides = {}) {
  const system = {
    ticks: 0,
    vibrations: 0,
    awakeHolds: 0,
    tick: () => void system.ticks++,
    vibrate: () => void system.vibrations++,
    holdAwake() {
      system.awakeHolds++;
      return () => void system.awakeHolds--;
    },
  };
  return {
    ...disk.mount(),
    location: createScriptedLocation(),
    system,
    online: createStore(() => true),
    foreground: createStore(() => true),
    exchange: { onIncoming: () => () => {} },
    tiles: {
      urlTemplate: (source) => `http://127.0.0.1/${source}/{z}/{y}/{x}`,
      fetchTile: async () => ({ status: 404, body: new Uint8Array(0), retryAfter: null }),
    },
    features: { landmarks: async () => [], trailSegments: async () => [] },
    elevations: { grid: async (_, width, height) => new Float32Array(width * height).fill(NaN) },
    places: { search: async () => [] },
    ...overrides,
  };
}

/** Starts the app without screens. Starting it again on the same disk is a restart. */
export async function startPhone(disk = createDisk(), overrides = {}) {
  const services = createServices(disk, overrides);
  const app = await openApp(services);
  services.location.onBackgroundFixes(app.takeBackgroundFixes);
  await app.downloads.recovered;
  return app;
}
