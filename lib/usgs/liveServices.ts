import type { NetworkServices } from '@/lib/services';
import { createUsgsElevations } from './elevations';
import { createUsgsFeatures } from './features';
import { HOSTS, type Hosts } from './hosts';
import { createLivePlaceSearch } from './places';
import { createUsgsTiles } from './tiles';

/** The real clients. `retryMs` is the first wait before a failed query is tried again. */
export const createLiveServices = (hosts: Hosts = HOSTS, retryMs?: number): NetworkServices => ({
  tiles: createUsgsTiles(hosts.basemap),
  features: createUsgsFeatures(hosts.carto, retryMs),
  elevations: createUsgsElevations(hosts.elevation, retryMs),
  places: createLivePlaceSearch(hosts),
});
