import { router } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useLayoutEffect } from 'react';
import { create } from 'zustand';
import { useApp } from '@/components/app/context';
import type { LatLon } from '@/lib/geo/sphere';
import type { Subject } from '@/lib/map/framing';
import { SLOTS, type Scene, type ScenePart, type Slot } from '@/lib/map/scene';
import type { Tool } from '@/lib/map/tools';

export const useScene = create<Scene>(() => ({}));

/** Draws a memoized `part` on the map for as long as the component is mounted. */
export function useScenePart(slot: Slot, part: ScenePart | null) {
  useLayoutEffect(() => {
    if (!part) return;
    useScene.setState({ [slot]: part });
    return () => useScene.setState((scene) => (scene[slot] === part ? { [slot]: null } : scene));
  }, [slot, part]);
}

/** Is given the ground under a finger's width as `reachM`, and returns whether it took the tap. */
type PressHandler = (at: LatLon, reachM: number) => boolean;

const pressHandlers = new Map<Slot, PressHandler>();

export function useMapPress(slot: Slot, onPress: PressHandler, enabled = true) {
  const press = useEffectEvent(onPress);
  useEffect(() => {
    if (!enabled) return;
    pressHandlers.set(slot, (at, reachM) => press(at, reachM));
    return () => void pressHandlers.delete(slot);
  }, [slot, enabled]);
}

export const offerPress: PressHandler = (at, reachM) =>
  [...SLOTS].reverse().some((slot) => pressHandlers.get(slot)?.(at, reachM));

/** Goes to the map from any screen, to open a tool there or to show a place. */
export function useGoToMap() {
  const { map, tools } = useApp();
  return useCallback(
    (what?: Tool | Subject) => {
      if (what && 'kind' in what) tools.open(what);
      else if (what) map.show(what);
      if (router.canDismiss()) router.dismissTo('/');
      else router.navigate('/');
    },
    [map, tools],
  );
}
