import { useMemo } from 'react';
import { useNow } from '@/components/app/hooks';
import { Banner } from '@/components/ui/Banner';
import type { LatLon } from '@/lib/geo/sphere';
import { daylightAt, describeDaylight } from '@/lib/position/daylight';

const MINUTE_MS = 60_000;

/** The expected arrival beside today's sunset. */
export function Daylight({ place: { lat, lon }, travelMs }: { place: LatLon; travelMs: number }) {
  const now = useNow(true, MINUTE_MS);
  const arrival = now + Math.round(travelMs / MINUTE_MS) * MINUTE_MS;
  return useMemo(() => {
    const daylight = daylightAt({ lat, lon }, now, arrival);
    const times = describeDaylight(daylight, now, arrival);
    return daylight.afterDark ? (
      <Banner kind="caution" icon="moon-outline" text={`You'll arrive after dark.\n${times}`} />
    ) : (
      <Banner icon="sunny-outline" text={times} />
    );
  }, [lat, lon, now, arrival]);
}
