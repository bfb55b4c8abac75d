import type { LatLon } from '@/lib/geo/sphere';

export const SEARCH_TIMEOUT_MS = 8000;

export interface Place extends LatLon {
  name: string;
  /** In words: Summit, Town, Address. */
  kind: string;
  /** The postal code of the state. */
  state: string | null;
}

export interface PlaceSearch {
  /** Rejects when errors or the time-out leave nothing to show. Places `near` are not missed. */
  search(text: string, options?: { signal?: AbortSignal; near?: LatLon }): Promise<Place[]>;
}
