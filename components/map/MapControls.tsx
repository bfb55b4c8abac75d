import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useApp, useMapState } from '@/components/app/context';
import { useTabBarHeight } from '@/components/app/useTabBarHeight';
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

const ROW = TARGET.button + SPACE.sm;
const FOOTER = { alone: 36, withStrip: 104 };

/** Everything that floats over the map. As a sheet rises, controls give way rather than overlap. */
export function MapControls() {
  const { map, tools } = useApp();
  const top = useSafeAreaInsets().top + SPACE.md;
  const tabBar = useTabBarHeight();
  const covered = useMapState((state) => state.covered.bottom) || tabBar;
  const room = useMapState((state) => state.view.height) - covered - top;
  const open = useStore(tools.state, (stack) => stack[stack.length - 1]?.kind);
  useEffect(() => map.cover({ top: top + TARGET.button }), [map, top]);
  if (open === 'menu' || open === 'search' || room < ROW + FOOTER.alone) return null;

  return (
    <View style={[LAYOUT.overlay, styles.frame, { top, bottom: covered }]}>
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
        <SideButtons
          most={Math.floor((room - ROW - (open ? FOOTER.alone : FOOTER.withStrip)) / ROW)}
        />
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
