import { z } from 'zod';
import type { Core } from '@/lib/core';
import { newItem } from '@/lib/items/item';
import { latField, lonField } from '@/lib/storage/fields';
import type { Library } from '@/lib/storage/library';
import { openSavedValue } from '@/lib/storage/savedValue';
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

const stopsSchema = z
  .array(z.object({ lat: latField, lon: lonField, reachM: z.number(), straight: z.boolean() }))
  .readonly();

/** The points of the plan in hand. They outlast a restart, which opens the planner again. */
export async function openPlannedStops(core: Core) {
  const stops = await openSavedValue(core, 'route plan', stopsSchema, []);
  if (stops.getState().length > 0) core.tools.open({ kind: 'plan' });
  core.tools.state.subscribe((open) => {
    if (stops.getState().length > 0 && !open.some(({ kind }) => kind === 'plan'))
      stops.setState([], true);
  });
  return stops;
}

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
