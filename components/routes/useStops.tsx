import { useCallback, useEffect, useMemo, useReducer, useState } from 'react';
import type { StoreApi } from 'zustand';
import { useApp, useSetting } from '@/components/app/context';
import { useLoaded } from '@/components/app/hooks';
import { useMapPress, useScenePart } from '@/components/map/hooks';
import { MapHandle } from '@/components/map/MapHandle';
import { useTool } from '@/components/map/MapSheet';
import { Button } from '@/components/ui/Button';
import { drape } from '@/lib/elevation/drape';
import { distanceM, type LatLon } from '@/lib/geo/sphere';
import { trackOfLegs, type Leg, type Stop } from '@/lib/routing/route';
import { routePart } from '@/lib/routing/routeScene';
import { editStops, MOST_STOPS, NO_STOPS, type StopEdit } from '@/lib/routing/stopHistory';
import { buildCourse } from '@/lib/trails/course';

/** The points of Measure or of a plan: their history, and the one chosen to be moved or removed. */
export function useStops(saved?: StoreApi<readonly Stop[]>) {
  const { map, notices } = useApp();
  const [history, dispatch] = useReducer(editStops, {
    ...NO_STOPS,
    stops: saved?.getState() ?? [],
  });
  useEffect(() => saved?.setState(history.stops, true), [saved, history.stops]);
  const [chosen, choose] = useState<number | null>(null);
  const [dragged, drag] = useState<Stop | null>(null);
  const stops = useMemo(
    () => history.stops.map((stop, index) => (dragged && index === chosen ? dragged : stop)),
    [history, dragged, chosen],
  );
  // The ground that was in view stays in view above the sheet, and then holds still for the taps.
  useEffect(() => map.keepInView(), [map]);

  function edit(change: StopEdit) {
    map.hold();
    if (editStops(history, change) === history)
      notices.show({ text: `A route has at most ${MOST_STOPS} points` });
    dispatch(change);
    if (change.kind !== 'move') choose(null);
    drag(null);
  }

  return { stops, chosen, dragged, choose, drag, edit, canUndo: history.earlier.length > 0 };
}

type Stops = ReturnType<typeof useStops>;

/** The legs as one course, with heights from the downloaded grids. */
export function useLegsCourse(legs: readonly Leg[]) {
  const { grids } = useApp();
  return useLoaded(
    useCallback(
      async () => (legs.length > 0 ? buildCourse(await drape(grids, trackOfLegs(legs))) : null),
      [grids, legs],
    ),
  );
}

interface MapProps {
  editor: Stops;
  /** Memoized: where each stop stands, which may be on a trail beside where it was tapped. */
  places: readonly LatLon[];
  legs: readonly Leg[];
  /** Whether the next stop is reached in a straight line. */
  straight: boolean;
}

/** Draws the route. A tap adds a point, or chooses one to drag. */
export function StopsOnMap({ editor, places, legs, straight }: MapProps) {
  const { onTop } = useTool();
  const units = useSetting('units');
  const { stops, chosen, dragged, edit } = editor;
  useScenePart(
    'route',
    useMemo(
      () => (onTop ? routePart(places, legs, chosen, units) : null),
      [onTop, places, legs, chosen, units],
    ),
  );
  useMapPress(
    'route',
    ({ lat, lon }, reachM) => {
      const tapped = places.findLastIndex((place) => distanceM(place, { lat, lon }) < reachM * 0.7);
      if (tapped >= 0) editor.choose(tapped);
      else if (chosen !== null) editor.choose(null);
      else edit({ kind: 'add', stop: { lat, lon, reachM, straight } });
      return true;
    },
    onTop,
  );

  if (!onTop || chosen === null) return null;
  return (
    <MapHandle
      label={`Point ${chosen + 1}`}
      at={places[chosen]}
      onDrag={(to, reachM) => editor.drag({ ...stops[chosen], ...to, reachM })}
      onDrop={() => dragged && edit({ kind: 'move', index: chosen, stop: dragged })}
    />
  );
}

export const hintFor = ({ stops, chosen }: Stops) =>
  chosen !== null
    ? `Drag point ${chosen + 1} to move it`
    : stops.length === 0
      ? 'Tap the map to set the first point'
      : 'Tap to add a point, or tap one to change it';

/** Undo, which gives way to Remove while a point is chosen. */
export const UndoOrRemove = ({ editor: { chosen, canUndo, edit } }: { editor: Stops }) =>
  chosen === null ? (
    <Button
      label="Undo"
      icon="arrow-undo-outline"
      disabled={!canUndo}
      onPress={() => edit({ kind: 'undo' })}
    />
  ) : (
    <Button
      kind="danger"
      label={`Remove point ${chosen + 1}`}
      onPress={() => edit({ kind: 'remove', index: chosen })}
    />
  );
