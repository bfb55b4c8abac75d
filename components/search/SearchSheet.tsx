import { useDeferredValue, useState } from 'react';
import { useStore } from 'zustand';
import { useApp, useOnline } from '@/components/app/context';
import { MapSheet } from '@/components/map/MapSheet';
import { Button } from '@/components/ui/Button';
import { Heading, Rows } from '@/components/ui/Card';
import { SearchField } from '@/components/ui/Field';
import { Row } from '@/components/ui/Row';
import { StateView } from '@/components/ui/StateView';
import { NeedsConnection, SearchResults } from './SearchResults';

export function SearchSheet() {
  const [text, setText] = useState('');
  const asked = useDeferredValue(text.trim());
  return (
    <MapSheet
      title="Search"
      opensAt="full"
      pinned={
        <SearchField
          autoFocus
          label="Search places"
          placeholder="Place, address or coordinates"
          value={text}
          onChange={setText}
        />
      }
    >
      {asked ? <SearchResults text={asked} /> : <RecentSearches onPick={setText} />}
    </MapSheet>
  );
}

function RecentSearches({ onPick }: { onPick(text: string): void }) {
  const { recentSearches } = useApp();
  const recent = useStore(recentSearches);
  return (
    <>
      {!useOnline() && <NeedsConnection />}
      {recent.length === 0 ? (
        <StateView
          icon="search-outline"
          title="Find a place"
          message="Try a peak, lake, town, park or street address, one of your flags or trails, or coordinates in any format."
        />
      ) : (
        <>
          <Heading>Recent</Heading>
          <Rows>
            {recent.map((text) => (
              <Row key={text} title={text} icon="time-outline" onPress={() => onPick(text)} />
            ))}
          </Rows>
          <Button label="Forget these" onPress={() => recentSearches.setState([], true)} />
        </>
      )}
    </>
  );
}
