import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import type { Permission } from '@/lib/position/locationService';
import { HOSTS, type Hosts } from '@/lib/usgs/hosts';

/** The state of the pretend phone. The dev panel and the browser tests set it. */
export interface Controls {
  airplaneMode: boolean;
  inBackground: boolean;
  permission: Permission;
  /** The most that the pretend user allows when asked. */
  answer: Permission;
  gps: boolean;
  /** Meters a second along the sample walk. */
  speed: number;
  walkedM: number;
  /** How far beside the trail the walker is. */
  strayM: number;
  heading: number;
  /** From 0 to 3, or -1 for a phone without a compass. */
  compassAccuracy: number;
  freeMb: number;
}

export const controls = createStore<Controls>()(
  persist(
    (): Controls => ({
      airplaneMode: false,
      inBackground: false,
      permission: 'whileUsing',
      answer: 'always',
      gps: true,
      speed: 0,
      walkedM: 0,
      strayM: 0,
      heading: 40,
      compassAccuracy: 3,
      freeMb: 24_000,
    }),
    { name: 'hachure-dev' },
  ),
);

const isOnline = () => navigator.onLine && !controls.getState().airplaneMode;
const isShown = () => !controls.getState().inBackground;

export const online = createStore(isOnline);
export const foreground = createStore(isShown);

function update() {
  online.setState(isOnline(), true);
  foreground.setState(isShown(), true);
}
controls.subscribe(update);
window.addEventListener('online', update);
window.addEventListener('offline', update);

// The router drops the query, so the choice of services is kept for the tab.
const asked = new URLSearchParams(window.location.search);
if (asked.has('services')) sessionStorage.setItem('services', asked.toString());
const chosen = new URLSearchParams(sessionStorage.getItem('services') ?? '');
const loopback = `http://127.0.0.1:${Number(chosen.get('port'))}`;

/** With `?services=live`, where the real clients go: to USGS, or with `&port=` to this machine. */
export const liveHosts: Hosts | null =
  chosen.get('services') !== 'live'
    ? null
    : chosen.has('port')
      ? { basemap: loopback, carto: loopback, elevation: loopback, census: loopback }
      : HOSTS;
