import type { Survey } from '@/lib/features/survey';

export type TravelMode = 'foot' | 'bike' | 'boat';

export type Use = Pick<Survey[number], 'typeId' | 'foot' | 'bike'>;

/** Many surveys leave their uses blank, so only a stated "no" closes a land trail. */
export function suits(mode: TravelMode, { typeId, foot, bike }: Use): boolean {
  if (mode === 'boat') return typeId === 'trail-paddling' || typeId === 'trail-portage';
  if (typeId === 'trail-paddling') return false;
  // A winter trail may cross lakes and bogs.
  const allowed = mode === 'foot' ? foot : bike;
  const needsYes = typeId === 'trail-snow' || (mode === 'bike' && typeId === 'trail-portage');
  return needsYes ? allowed === true : allowed !== false;
}

export const modeOf = (typeId: string): TravelMode =>
  typeId === 'trail-paddling' ? 'boat' : typeId === 'trail-biking' ? 'bike' : 'foot';

const LEVEL_KM_PER_HOUR: Record<TravelMode, number> = { foot: 5, bike: 12, boat: 4 };
const CLIMB_M_PER_HOUR = 600;

/** Naismith's rule: an hour for 5 km, and one more for 600 m of climb. It allows for no rests. */
export const travelMs = (mode: TravelMode, meters: number, climbM: number | null) =>
  (meters / 1000 / LEVEL_KM_PER_HOUR[mode] + Math.max(0, climbM ?? 0) / CLIMB_M_PER_HOUR) *
  3_600_000;
