import type { MapArea } from '@/lib/areas/area';
import { distanceM, type LatLon } from '@/lib/geo/sphere';
import { isInUs } from '@/lib/geo/usExtent';
import { isTrail, matching, nearestFirst, searchTextOf, type Listed } from '@/lib/items/listing';
import type { Tables } from '@/lib/storage/library';
import type { Place } from './placeSearch';
import { folded, readQuery, tidied } from './query';

const MOST_OWN = 12;
const MOST_PLACES = 30;

/** What was typed, and the same as the gazetteer would spell it. */
const spellingsOf = (text: string) => [
  ...new Set([tidied(text), ...readQuery(text).map(({ name }) => name)].map(folded)),
];

/** The user's own flags, trails and areas that match: exact names first, then the nearest. */
export function searchOwn(
  { flags, trails, areas }: Pick<Tables, 'flags' | 'trails' | 'areas'>,
  text: string,
  from: LatLon,
): { items: Listed[]; areas: MapArea[] } {
  const spellings = [...new Set([tidied(text), readQuery(text)[0]?.name ?? ''].map(folded))].filter(
    Boolean,
  );
  const found = spellings.flatMap((spelling) =>
    [flags, trails].map((table) => ({ spelling, items: matching<Listed>(table.all(), spelling) })),
  );
  const exact = found.flatMap(({ spelling, items }) =>
    items.filter(
      (item) =>
        item.name.length - spelling.length < 3 && searchTextOf(item).startsWith(`${spelling}  `),
    ),
  );
  const near = found.flatMap(({ items }) => nearestFirst(items, from).slice(0, MOST_OWN));
  return {
    items: [...new Set([exact, near].flatMap((items) => nearestFirst(items, from)))].slice(
      0,
      MOST_OWN,
    ),
    areas: areas.all().filter(({ name }) => spellings.some((each) => folded(name).includes(each))),
  };
}

export const isSamePlace = (item: Listed, place: Place) =>
  !isTrail(item) && item.name === place.name && distanceM(item, place) < 100;

/** Places in the US: addresses, parks and exact names first, and among equals the nearest. */
export function rankPlaces(places: readonly Place[], text: string, from: LatLon): Place[] {
  const spellings = spellingsOf(text);
  const isExact = ({ name, kind }: Place) =>
    kind === 'Address' ||
    [name, name.replace(/ National (Park|Forest)$/, '')].some((form) =>
      spellings.includes(folded(form)),
    );
  return places
    .filter(isInUs)
    .map((place) => ({ place, rank: (isExact(place) ? 0 : 1e8) + distanceM(from, place) }))
    .sort((a, b) => a.rank - b.rank)
    .slice(0, MOST_PLACES)
    .map(({ place }) => place);
}
