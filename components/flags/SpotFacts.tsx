import { useEffect, useMemo } from 'react';
import { useApp, usePosition, useSetting } from '@/components/app/context';
import { useScenePart } from '@/components/map/hooks';
import { Figures } from '@/components/ui/Figures';
import { Text } from '@/components/ui/Text';
import { printCoordinates } from '@/lib/coordinates/print';
import { pinPart } from '@/lib/flags/flagScene';
import { bearingDeg, distanceM, type LatLon } from '@/lib/geo/sphere';
import { isInUs } from '@/lib/geo/usExtent';
import { WALKING_ZOOM } from '@/lib/map/mapControl';
import { Banner } from '@/components/ui/Banner';
import {
  compassPoint,
  formatBearing,
  formatDistance,
  formatHeight,
  UNKNOWN,
} from '@/lib/units/format';
import { useElevation } from './useElevation';

/** Marks a spot on the map, and brings it into view above its sheet. */
export function usePin({ lat, lon }: LatLon, colour: string, glyph: string, zoom?: number) {
  const { map } = useApp();
  useScenePart(
    'pin',
    useMemo(() => pinPart({ lat, lon }, colour, glyph), [lat, lon, colour, glyph]),
  );
  useEffect(() => {
    const at = { lat, lon };
    if (isInUs(at))
      map.show({ at, zoom: zoom ?? Math.max(map.state.getState().view.zoom, WALKING_ZOOM - 1) });
  }, [map, lat, lon, zoom]);
}

export const OffTheMap = () => (
  <Banner text="This is outside the United States, beyond the edge of the map." />
);

/** What a flag's sheet and a found place's sheet both say. */
export function SpotFacts({ spot }: { spot: Parameters<typeof useElevation>[0] }) {
  const units = useSetting('units');
  const fix = usePosition((state) => state.fix);
  const bearing = fix && bearingDeg(fix, spot);
  return (
    <>
      <Figures
        figures={[
          {
            icon: 'resize-outline',
            label: 'From here',
            value: formatDistance(fix && distanceM(fix, spot), units),
          },
          {
            icon: 'compass-outline',
            label: 'Bearing',
            value:
              bearing === null ? UNKNOWN : `${formatBearing(bearing)} ${compassPoint(bearing)}`,
          },
          {
            icon: 'triangle-outline',
            label: 'Elevation',
            value: formatHeight(useElevation(spot), units),
          },
        ]}
      />
      <Text variant="mono" tone="softInk" selectable>
        {printCoordinates(spot, useSetting('coordFormat'))}
      </Text>
      {!isInUs(spot) && <OffTheMap />}
    </>
  );
}
