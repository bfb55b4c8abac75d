import { memo, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { useApp, useLibrary, useOnline, useSetting } from '@/components/app/context';
import { Away, detailOf, ItemRow } from '@/components/items/ItemRow';
import { useGoToMap } from '@/components/map/hooks';
import { Banner } from '@/components/ui/Banner';
import { Heading, Rows } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Loading, StateView } from '@/components/ui/StateView';
import { printCoordinates } from '@/lib/coordinates/print';
import { readCoordinates } from '@/lib/coordinates/read';
import { isInUs } from '@/lib/geo/usExtent';
import type { Listed } from '@/lib/items/listing';
import type { Subject } from '@/lib/map/framing';
import type { Tool } from '@/lib/map/tools';
import { createPlaceLookup } from '@/lib/search/placeLookup';
import type { Place } from '@/lib/search/placeSearch';
import { tidied } from '@/lib/search/query';
import { isSamePlace, searchOwn } from '@/lib/search/results';
import { kindAndState, TYPED_KIND } from './PlaceSheet';

const RECENT_KEPT = 8;

export const NeedsConnection = () => (
  <Banner
    kind="caution"
    icon="cloud-offline-outline"
    title="Search needs a connection"
    text="Coordinates, and what is on this phone, are still found."
  />
);

export const SearchResults = memo(function SearchResults({ text }: { text: string }) {
  const { map, position, recentSearches, services, tools } = useApp();
  const goToMap = useGoToMap();
  const format = useSetting('coordFormat');
  const online = useOnline();
  const flags = useLibrary('flags');
  const trails = useLibrary('trails');
  const areas = useLibrary('areas');
  const [from] = useState(() => position.state.getState().fix ?? map.state.getState().view);
  const [lookup] = useState(() => createPlaceLookup(services));
  const { status, places: found } = useStore(lookup.state);

  const typed = useMemo(() => readCoordinates(text), [text]);
  const own = useMemo(
    () => searchOwn({ flags, trails, areas }, text, from),
    [flags, trails, areas, text, from],
  );
  useEffect(() => {
    // Coordinates are not a name, and are nobody else's business.
    void lookup.lookUp(typed ? '' : text, from);
    return lookup.cancel;
  }, [lookup, text, typed, from, online]);

  // Through a ref, so that a row which stays from one key to the next is not drawn again.
  const asked = useRef(text);
  useEffect(() => void (asked.current = text), [text]);
  const pick = useCallback(
    (what: Tool | Subject) => {
      recentSearches.setState(
        (recent) => [...new Set([tidied(asked.current), ...recent])].slice(0, RECENT_KEPT),
        true,
      );
      tools.close('search');
      goToMap(what);
    },
    [recentSearches, tools, goToMap],
  );
  const pickItem = useCallback((item: Listed) => pick(detailOf(item)), [pick]);

  const placeRow = (place: Place) => (
    <Row
      key={`${place.name} ${place.lat} ${place.lon}`}
      icon="location-outline"
      title={place.name}
      subtitle={kindAndState(place)}
      trailing={<Away from={from} to={place} />}
      onPress={() => pick({ kind: 'place', place })}
    />
  );

  const problem =
    typed?.problem ??
    (typed?.at && !isInUs(typed.at) ? 'That point is outside the United States.' : null);
  const places = found.filter((place) => !own.items.some((item) => isSamePlace(item, place)));
  const hasOwn = own.items.length + own.areas.length > 0;
  return (
    <>
      {problem && <Banner kind="caution" text={problem} />}
      {typed?.at &&
        isInUs(typed.at) &&
        placeRow({
          ...typed.at,
          name: printCoordinates(typed.at, format),
          kind: TYPED_KIND,
          state: null,
        })}
      {status === 'unreachable' && <NeedsConnection />}
      {hasOwn && (
        <>
          <Heading>On this phone</Heading>
          <Rows>
            {own.items.map((item) => (
              <ItemRow key={item.id} item={item} from={from} onPress={pickItem} />
            ))}
            {own.areas.map(({ id, name, bbox }) => (
              <Row
                key={id}
                icon="albums-outline"
                title={name}
                subtitle="Downloaded area"
                onPress={() => pick({ bbox })}
              />
            ))}
          </Rows>
        </>
      )}
      {places.length > 0 && (
        <>
          <Heading>Places</Heading>
          <Rows>{places.map(placeRow)}</Rows>
        </>
      )}
      {status === 'searching' && <Loading label="Searching…" />}
      {status === 'answered' && places.length === 0 && !hasOwn && (
        <StateView
          icon="search-outline"
          title="Nothing found"
          message="Check the spelling, or add a state, as in “Bear Lake, CO”."
        />
      )}
    </>
  );
});
