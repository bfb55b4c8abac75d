import { router } from 'expo-router';
import { useApp } from '@/components/app/context';
import { wrap180, type LatLon } from '@/lib/geo/sphere';

/** Opens the editor on a new flag. A downloaded grid's height is truer than the GPS's. */
export function useDropFlag() {
  const { grids, services } = useApp();
  return async (at: LatLon, known: { name?: string; elevationM?: number | null } = {}) => {
    services.system.tick();
    const place = { lat: at.lat, lon: wrap180(at.lon) };
    const [groundM] = await grids.heightsAt([place]);
    const params = { ...place, name: known.name ?? '', ele: groundM ?? known.elevationM ?? '' };
    router.navigate({ pathname: '/flag', params });
  };
}
