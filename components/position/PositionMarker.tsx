import { useEffect, useMemo } from 'react';
import { useApp, usePosition } from '@/components/app/context';
import { useWhileShown } from '@/components/app/hooks';
import { useScenePart } from '@/components/map/hooks';
import { isInUs } from '@/lib/geo/usExtent';
import { WALKING_ZOOM } from '@/lib/map/mapControl';
import { positionPart } from '@/lib/position/positionScene';

/** The dot, accuracy circle and heading cone, and the map's following of them. */
export function PositionMarker() {
  const { map, position } = useApp();
  useWhileShown(position.watchFix);
  useWhileShown(position.watchHeading);
  const fix = usePosition((state) => state.fix);
  const stale = usePosition((state) => state.stale);
  const heading = usePosition((state) => state.heading && Math.round(state.heading.degrees));
  useScenePart(
    'position',
    useMemo(() => fix && positionPart(fix, stale, heading), [fix, stale, heading]),
  );

  const [lat, lon] = [fix?.lat, fix?.lon];
  useEffect(() => {
    if (lat === undefined || lon === undefined) return;
    if (map.state.getState().following) map.follow({ lat, lon });
    else if (!map.hasBeenPlaced() && isInUs({ lat, lon })) map.follow({ lat, lon }, WALKING_ZOOM);
  }, [map, lat, lon]);
  return null;
}
