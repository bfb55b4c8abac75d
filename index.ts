import { phoneExchange } from '@/device/exchange';
import { phoneFiles } from '@/device/files';
import { foreground } from '@/device/foreground';
import { phoneKeyValue } from '@/device/keyValue';
import { phoneLocation } from '@/device/location';
import { PhoneMap } from '@/device/map/PhoneMap';
import { online } from '@/device/online';
import { phoneSystem } from '@/device/system';
import { createLiveServices } from '@/lib/usgs/liveServices';
import { startApp } from '@/start';

export const host = startApp(
  {
    ...createLiveServices(),
    keyValue: phoneKeyValue,
    files: phoneFiles,
    location: phoneLocation,
    exchange: phoneExchange,
    system: phoneSystem,
    online,
    foreground,
  },
  PhoneMap,
);
