import { createLiveServices } from '@/lib/usgs/liveServices';
import { startApp } from '@/start';
import { browserExchange } from './browser/exchange';
import { browserFiles } from './browser/files';
import { browserKeyValue } from './browser/keyValue';
import { browserLocation } from './browser/location';
import { browserSystem } from './browser/system';
import { controls, foreground, liveHosts, online } from './controls';
import { sampleServices, sampleTraffic } from './landscape/services';
import { BrowserMap } from './map/BrowserMap';
import { mountPanel } from './panel/Panel';

const { open } = startApp(
  {
    ...(liveHosts ? createLiveServices(liveHosts) : sampleServices),
    keyValue: browserKeyValue,
    files: browserFiles,
    location: browserLocation,
    exchange: browserExchange,
    system: browserSystem,
    online,
    foreground,
  },
  BrowserMap,
);
mountPanel();

// For the browser tests, and for the console.
Object.assign(window, {
  hachure: { open, controls, location: browserLocation, system: browserSystem, sampleTraffic },
});
