import { ItemList } from '@/components/items/ItemList';
import { useGoToMap } from '@/components/map/hooks';
import { Button } from '@/components/ui/Button';
import { StateView } from '@/components/ui/StateView';

export function TrailsScreen() {
  const goToMap = useGoToMap();
  return (
    <ItemList
      kind="trail"
      empty={
        <StateView
          icon="trail-sign-outline"
          title="No trails yet"
          message="Record where you go, to see it and follow it later. Trails also come with a downloaded area, and from GPX files."
        >
          <Button
            kind="primary"
            label="Record a trail"
            onPress={() => goToMap({ kind: 'record' })}
          />
        </StateView>
      }
    />
  );
}
