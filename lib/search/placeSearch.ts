import type { LatLon } from '@/lib/geo/sphere';

export const SEARCH_TIMEOUT_MS = 8000;

export interface Place extends LatLon {
  name: string;
  /** In words: Summit, Town, Address. */
  kind: string;
  /** The postal code of the state. */
  state: string | null;
}

interface SearchOptions {
  signal?: AbortSignal;
  /** Places around here are not missed, however common their name. */
  near?: LatLon;
  /** Is given all that has been found so far, while slower parts of the search go on. */
  onFound?(places: Place[]): void;
}

export interface PlaceSearch {
  /** Rejects when errors or the time-out leave nothing to show. */
  search(text: string, options?: SearchOptions): Promise<Place[]>;
}
