import { createStore } from 'zustand/vanilla';
import type { LatLon } from '@/lib/geo/sphere';
import type { Services } from '@/lib/services';
import { wait, withDeadline } from '@/lib/system/attempts';
import { SEARCH_TIMEOUT_MS, type Place } from './placeSearch';
import { readQuery } from './query';
import { rankPlaces } from './results';

const TYPING_PAUSE_MS = 300;

interface Lookup {
  status: 'idle' | 'searching' | 'answered' | 'unreachable';
  places: Place[];
}

/** Search as you type: it waits for a pause, and only the latest text's answer is ever shown. */
export function createPlaceLookup({ places, online }: Pick<Services, 'places' | 'online'>) {
  const state = createStore<Lookup>(() => ({ status: 'idle', places: [] }));
  let latest = new AbortController();

  async function lookUp(text: string, near: LatLon) {
    latest.abort();
    const { signal } = (latest = new AbortController());
    if (readQuery(text).length === 0) return state.setState({ status: 'idle', places: [] });
    if (!online.getState()) return state.setState({ status: 'unreachable', places: [] });

    state.setState({ status: 'searching' });
    await wait(TYPING_PAUSE_MS, signal);
    const show = (status: Lookup['status'], found: Place[]) =>
      signal.aborted || state.setState({ status, places: rankPlaces(found, text, near) });
    // A little past the search's own time-out, at which it hands over what did answer.
    const found = await withDeadline(SEARCH_TIMEOUT_MS + 200, signal, (own) =>
      places.search(text, { signal: own, near, onFound: (soFar) => show('searching', soFar) }),
    ).catch(() => null);
    show(found ? 'answered' : 'unreachable', found ?? []);
  }

  return { state, lookUp, cancel: () => latest.abort() };
}
