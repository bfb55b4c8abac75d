import type { ElevationService } from '@/lib/elevation/elevationService';
import type { FeatureService } from '@/lib/features/featureService';
import type { LocationService } from '@/lib/position/locationService';
import type { PlaceSearch } from '@/lib/search/placeSearch';
import type { FileStore } from '@/lib/storage/fileStore';
import type { KeyValueStore } from '@/lib/storage/keyValueStore';
import type { Signal, SystemService } from '@/lib/system/systemService';
import type { TileService } from '@/lib/tiles/tileService';
import type { FileExchange } from '@/lib/transfer/fileExchange';

/** What the app asks of USGS and the Census Bureau. */
export interface NetworkServices {
  tiles: TileService;
  features: FeatureService;
  elevations: ElevationService;
  places: PlaceSearch;
}

/** Everything outside the app. An entry point hands these in. */
export interface Services extends NetworkServices {
  keyValue: KeyValueStore;
  files: FileStore;
  location: LocationService;
  exchange: FileExchange;
  system: SystemService;
  online: Signal<boolean>;
  /** True while the app is on the screen. */
  foreground: Signal<boolean>;
}
