import { SpotFacts, usePin } from '@/components/flags/SpotFacts';
import { useDropFlag } from '@/components/flags/useDropFlag';
import { MapSheet } from '@/components/map/MapSheet';
import { Button } from '@/components/ui/Button';
import { WALKING_ZOOM } from '@/lib/map/mapControl';
import type { Place } from '@/lib/search/placeSearch';
import { MAP_COLORS } from '@/lib/theme/tokens';

export const TYPED_KIND = 'Coordinates';
const PARK_ZOOM = 8.5;

export const kindAndState = ({ kind, state }: Place) => (state ? `${kind} · ${state}` : kind);

export function PlaceSheet({ place }: { place: Place }) {
  const dropFlag = useDropFlag();
  usePin(
    place,
    MAP_COLORS.accent,
    'search',
    place.kind.startsWith('National') ? PARK_ZOOM : WALKING_ZOOM,
  );
  const name = place.kind === TYPED_KIND ? undefined : place.name;
  return (
    <MapSheet
      title={place.name}
      subtitle={kindAndState(place)}
      actions={
        <Button
          kind="primary"
          label="Save as flag"
          icon="flag-outline"
          onPress={() => dropFlag(place, { name })}
        />
      }
    >
      <SpotFacts spot={place} />
    </MapSheet>
  );
}
