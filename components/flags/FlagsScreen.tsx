import { ItemList } from '@/components/items/ItemList';
import { useGoToMap } from '@/components/map/hooks';
import { Button } from '@/components/ui/Button';
import { StateView } from '@/components/ui/StateView';

export function FlagsScreen() {
  const goToMap = useGoToMap();
  return (
    <ItemList
      kind="flag"
      empty={
        <StateView
          icon="flag-outline"
          title="No flags yet"
          message="Press and hold the map to mark a spot. Flags also come with a downloaded area, and from GPX and LOC files."
        >
          <Button kind="primary" label="Go mark a spot" onPress={() => goToMap()} />
        </StateView>
      }
    />
  );
}
