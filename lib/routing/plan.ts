import { newItem } from '@/lib/items/item';
import type { Library } from '@/lib/storage/library';
import type { Track } from '@/lib/trails/track';
import { currentTypeId } from '@/lib/types/itemType';
import { formatDate, listed } from '@/lib/units/format';
import type { Leg } from './route';
import type { TravelMode } from './travel';

const TYPE_IDS: Record<TravelMode, string> = {
  foot: 'trail-hiking',
  bike: 'trail-biking',
  boat: 'trail-paddling',
};

/** What the user should know of a route before trusting it, a sentence each. */
export function cautionsFor(legs: readonly Leg[]): string[] {
  const broken = legs.flatMap(({ kind }, index) =>
    kind === 'unconnected' ? `${index + 1}–${index + 2}` : [],
  );
  return [
    broken.length > 0
      ? `No trail connects points ${listed(broken)}, so the dashed line is straight.`
      : '',
    legs.some((leg) => leg.unmarked) ? "Part of this isn't marked as open to bikes." : '',
  ].filter(Boolean);
}

export const savePlan = (library: Library, track: Track, mode: TravelMode) =>
  library.change((draft) => {
    const item = newItem(
      `Route of ${formatDate(Date.now())}`,
      currentTypeId(library.state.getState(), 'trail', TYPE_IDS[mode]),
    );
    return draft.putTrail({ ...item, origin: 'planned', survey: null, timing: null }, track);
  });
