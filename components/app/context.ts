import { createContext, use, type ComponentType, type Context } from 'react';
import { useStore } from 'zustand';
import type { App } from '@/lib/app';
import type { MapState } from '@/lib/map/mapControl';
import type { MapViewProps } from '@/lib/map/mapView';
import type { PositionState } from '@/lib/position/position';
import type { Settings } from '@/lib/settings/settings';
import type { LibraryState } from '@/lib/storage/library';

/** What the entry point gives the screens. */
export interface Host {
  MapView: ComponentType<MapViewProps>;
  open(): Promise<App>;
}

export const HostContext = createContext<Host | null>(null);
export const AppContext = createContext<App | null>(null);

function useProvided<T>(context: Context<T | null>): T {
  const value = use(context);
  if (!value) throw new Error('The app has not started');
  return value;
}

export const useHost = () => useProvided(HostContext);
export const useApp = () => useProvided(AppContext);

export const useSetting = <Key extends keyof Settings>(key: Key) =>
  useStore(useApp().settings, (settings) => settings[key]);

export const useLibrary = <Key extends keyof LibraryState>(key: Key) =>
  useStore(useApp().library.state, (state) => state[key]);

export const usePosition = <T>(pick: (state: PositionState) => T) =>
  useStore(useApp().position.state, pick);

export const useMapState = <T>(pick: (state: MapState) => T) => useStore(useApp().map.state, pick);

export const useOnline = () => useStore(useApp().services.online);
