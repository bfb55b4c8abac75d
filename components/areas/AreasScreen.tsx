import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useApp, useLibrary } from '@/components/app/context';
import { useGoToMap } from '@/components/map/hooks';
import { Button, HeaderButton } from '@/components/ui/Button';
import { Figures } from '@/components/ui/Figures';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { StateView } from '@/components/ui/StateView';
import { usedBytes } from '@/lib/areas/usedBytes';
import { problemsOf } from '@/lib/areas/words';
import { SPACE } from '@/lib/theme/tokens';
import { formatBytes, UNKNOWN } from '@/lib/units/format';
import { AreaCard } from './AreaCard';
import { useFreeBytes } from './useFreeBytes';

export function AreasScreen() {
  const goToMap = useGoToMap();
  const areas = useStore(useApp().downloads.state, (state) => state.areas);
  const newestFirst = useMemo(
    () => [...areas].sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt)),
    [areas],
  );
  const chooseArea = () => goToMap({ kind: 'download' });
  return (
    <Screen
      tab
      title="Downloads"
      headerActions={
        areas.length > 0 && <HeaderButton label="New area" icon="add" onPress={chooseArea} />
      }
    >
      <List
        data={newestFirst}
        initialNumToRender={2}
        maxToRenderPerBatch={2}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <AreaCard area={item} />
          </View>
        )}
        ListHeaderComponent={Storage}
        ListEmptyComponent={
          <StateView
            icon="download-outline"
            title="No maps downloaded"
            message="Download an area before you go, and its map, flags, trails and elevations work with no signal."
          >
            <Button kind="primary" label="Download area" onPress={chooseArea} />
          </StateView>
        }
      />
    </Screen>
  );
}

function Storage() {
  const areas = useLibrary('areas');
  const tileIndex = useLibrary('tileIndex');
  const used = useMemo(() => usedBytes({ areas, tileIndex }), [areas, tileIndex]);
  const free = useFreeBytes();
  const ready = areas
    .all()
    .filter((area) => area.state === 'complete' && problemsOf(area).length === 0);
  return (
    <Figures
      figures={[
        {
          icon: 'checkmark-circle-outline',
          label: 'Ready offline',
          value: areas.size > 0 ? `${ready.length} of ${areas.size}` : 'None',
        },
        {
          icon: 'albums-outline',
          label: 'Space used',
          value: useLibrary('ready') ? formatBytes(used) : UNKNOWN,
        },
        {
          icon: 'phone-portrait-outline',
          label: 'Space free',
          value: free === undefined ? UNKNOWN : formatBytes(free),
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingTop: SPACE.md },
});
