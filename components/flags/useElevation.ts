import { useCallback } from 'react';
import { useApp } from '@/components/app/context';
import { useLoaded } from '@/components/app/hooks';
import type { LatLon } from '@/lib/geo/sphere';
import { toMeters } from '@/lib/units/format';

/** A place's own elevation in meters, or else the downloaded grid's. */
export function useElevation({
  lat,
  lon,
  elevationFt = null,
}: LatLon & { elevationFt?: number | null }) {
  const { grids } = useApp();
  const ground = useLoaded(useCallback(() => grids.heightsAt([{ lat, lon }]), [grids, lat, lon]));
  return toMeters(elevationFt) ?? (ground.fresh ? (ground.value?.[0] ?? null) : null);
}
