import { useDeferredValue, useMemo } from 'react';
import { useApp, useLibrary, useMapState, useSetting } from '@/components/app/context';
import { useMapPress, useScenePart } from '@/components/map/hooks';
import { flagsPart } from '@/lib/flags/flagScene';
import { markersFor, nearestWithin } from '@/lib/flags/markers';
import { boundsOf, centerOf } from '@/lib/geo/bbox';
import { distanceM } from '@/lib/geo/sphere';
import { MAX_ZOOM } from '@/lib/map/mapView';

/** Flags closer than this never part, however far the map zooms. */
const ONE_SPOT_M = 12;

export function FlagMarkers() {
  const { map, tools } = useApp();
  // Thousands of flags are sorted into markers after the tap that changed them has been answered.
  const flags = useDeferredValue(useLibrary('flags'));
  const types = useLibrary('types');
  const hidden = useSetting('hiddenTypeIds');
  const surroundings = useDeferredValue(useMapState((state) => state.surroundings));
  const markers = useMemo(
    () => markersFor(flags.all(), hidden, surroundings),
    [flags, hidden, surroundings],
  );
  useScenePart(
    'flags',
    useMemo(() => flagsPart(markers, types), [markers, types]),
  );

  useMapPress('flags', (at, reachM) => {
    const here = nearestWithin(markers, at, reachM)?.flags;
    if (!here) return false;
    const { zoom } = map.state.getState().view;
    if (zoom < MAX_ZOOM - 0.1 && here.some((flag) => distanceM(flag, here[0]) > ONE_SPOT_M)) {
      map.show({ at: centerOf(boundsOf(here)), zoom: Math.min(zoom + 2, MAX_ZOOM) });
    } else {
      // Each tap on flags that share a spot opens the next of them.
      const open = tools.state.getState().find((tool) => tool.kind === 'flag');
      const next = here[(here.findIndex(({ id }) => id === open?.flagId) + 1) % here.length];
      tools.open({ kind: 'flag', flagId: next.id });
    }
    return true;
  });
  return null;
}
