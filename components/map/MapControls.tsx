import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useApp, useMapState } from '@/components/app/context';
import { StatusStrip } from '@/components/position/StatusStrip';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { LAYOUT } from '@/components/ui/theme';
import { MAP_COLORS, SPACE, TARGET } from '@/lib/theme/tokens';
import { CompassPill } from './CompassPill';
import { CONTROL, MapButton } from './MapButton';
import { MapFooter } from './MapFooter';
import { MapHints } from './MapHints';
import { SideButtons } from './SideButtons';
import { useMapFloor } from './useMapFloor';

const ROW = TARGET.button + SPACE.sm;

/** Everything that floats over the map. As a sheet rises, controls give way rather than overlap. */
export function MapControls() {
  const { map, tools } = useApp();
  const top = useSafeAreaInsets().top + SPACE.md;
  const { floor, footerTop } = useMapFloor();
  const rows = Math.floor((useMapState((state) => state.view.height) - footerTop - top) / ROW);
  const open = useStore(tools.state, (stack) => stack[stack.length - 1]?.kind);
  useEffect(() => map.cover({ top: top + TARGET.button }), [map, top]);
  if (open === 'menu' || open === 'search' || rows < 1) return null;

  return (
    <View style={[LAYOUT.overlay, styles.frame, { top, bottom: floor }]}>
      <View style={styles.row}>
        <MapButton label="Menu" icon="menu" onPress={() => tools.push({ kind: 'menu' })} />
        <CompassPill />
        <Tappable
          aria-label="Search"
          onPress={() => tools.push({ kind: 'search' })}
          style={[CONTROL.surface, styles.search]}
        >
          <Icon name="search-outline" color={MAP_COLORS.onControl} />
          <Text numberOfLines={1} maxFontSizeMultiplier={1.2} style={CONTROL.softText}>
            Search
          </Text>
        </Tappable>
      </View>
      <View style={[styles.row, LAYOUT.fill]}>
        <View style={styles.hints}>
          <MapHints quiet={open !== undefined} />
        </View>
        <SideButtons most={rows - 1} />
      </View>
      <MapFooter withBadge={open !== undefined} />
      {!open && <StatusStrip />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: SPACE.sm, paddingHorizontal: SPACE.md, paddingBottom: SPACE.sm },
  row: { flexDirection: 'row', gap: SPACE.sm, pointerEvents: 'box-none' },
  search: { flex: 1, justifyContent: 'flex-start', paddingHorizontal: SPACE.lg },
  hints: { flex: 1, gap: SPACE.sm, pointerEvents: 'box-none' },
});
