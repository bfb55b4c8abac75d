import { createStore } from 'zustand/vanilla';
import { openApp } from '@/lib/app';
import { createDisk } from './disk';
import { createScriptedLocation } from './scriptedLocation';

import { createTiles } from './tiles';

/** Services over `disk`. Behind the network are tiles but nothing else, unless `overrides` says. */
function createServices(disk = createDisk(), overrides = {}) {
  const sent = [];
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
    exchange: {
      sent,
      onIncoming: () => () => {},
      canMail: async () => true,
      share: async (file) => void sent.push(file),
      mail: async (file, message) => void sent.push({ ...file, message }),
    },
    tiles: createTiles(),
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
