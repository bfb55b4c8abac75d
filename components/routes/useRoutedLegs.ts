import { useCallback, useMemo, useState } from 'react';
import { useApp, useLibrary } from '@/components/app/context';
import { useLoaded } from '@/components/app/hooks';
import { boundsOf, encloses, padded } from '@/lib/geo/bbox';
import { straightLeg, type Stop } from '@/lib/routing/route';
import { buildRouter } from '@/lib/routing/router';
import type { TravelMode } from '@/lib/routing/travel';

/** Trails are read this far around the points, and read again when a point nears the edge. */
const READ_AROUND_M = 40_000;
const DETOUR_ROOM_M = 15_000;

export function useRoutedLegs(stops: readonly Stop[], mode: TravelMode, ownTrails: boolean) {
  const { library, map } = useApp();
  const trails = useLibrary('trails');
  const [within, setWithin] = useState(() =>
    padded(boundsOf([map.state.getState().view]), READ_AROUND_M),
  );
  if (stops.length > 0 && !encloses(within, padded(boundsOf(stops), DETOUR_ROOM_M))) {
    setWithin(padded(boundsOf(stops), READ_AROUND_M));
  }
  const { value, fresh, failure } = useLoaded(
    useCallback(
      (signal: AbortSignal) =>
        buildRouter(library, trails.all(), { mode, ownTrails, within }, signal),
      [library, trails, mode, ownTrails, within],
    ),
  );
  const router = fresh ? value : undefined;

  const route = useMemo(
    () => ({
      places: router ? stops.map(router.place) : stops,
      legs: stops.slice(1).map((stop, index) => (router?.leg ?? straightLeg)(stops[index], stop)),
    }),
    [router, stops],
  );
  return { ...route, router, failure };
}
