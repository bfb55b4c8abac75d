import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useApp, useMapState } from '@/components/app/context';
import { useDropFlag } from '@/components/flags/useDropFlag';
import { useWithFix } from '@/components/position/useWithFix';
import { isInUs } from '@/lib/geo/usExtent';
import { WALKING_ZOOM } from '@/lib/map/mapControl';
import type { ToolKind } from '@/lib/map/tools';
import { MAP_COLORS, SPACE } from '@/lib/theme/tokens';
import { otherSource } from '@/lib/tiles/mapSource';
import { MapButton } from './MapButton';

/** With less room, the buttons at the end of this list go first. */
const BY_IMPORTANCE = [
  'Center on me',
  'Layers',
  'Record',
  'Add flag',
  'Switch map source',
  'Measure',
];

/** These tools need the map more than the user needs the buttons. */
const BUTTONS_BESIDE: Partial<Record<ToolKind, number>> = {
  download: 0,
  strip: 0,
  layers: 0,
  measure: 2,
  plan: 2,
};

export function SideButtons({ most }: { most: number }) {
  const { map, notices, tools, recorder } = useApp();
  const source = useMapState((state) => state.source);
  const following = useMapState((state) => state.following);
  const recording = useStore(recorder.state, ({ status }) => status !== 'idle');
  const allowed = useStore(
    tools.state,
    (stack) => BUTTONS_BESIDE[stack[stack.length - 1]?.kind] ?? most,
  );
  const dropFlag = useDropFlag();
  const flagging = useWithFix((fix) => dropFlag(fix, { elevationM: fix.elevationM }));
  const centering = useWithFix(
    (fix) =>
      isInUs(fix)
        ? map.follow(fix, Math.max(map.state.getState().view.zoom, WALKING_ZOOM))
        : notices.show({ text: 'You are outside the United States, beyond the edge of the map' }),
    'any',
  );

  const buttons: Parameters<typeof MapButton>[0][] = [
    { label: 'Layers', icon: 'layers-outline', onPress: () => tools.push({ kind: 'layers' }) },
    {
      label: 'Switch map source',
      icon: source === 'topo' ? 'earth-outline' : 'map-outline',
      onPress: () => map.setSource(otherSource(source)),
    },
    { label: 'Measure', icon: 'resize-outline', onPress: () => tools.open({ kind: 'measure' }) },
    {
      label: 'Add flag',
      icon: flagging.waiting ? 'hourglass-outline' : 'flag-outline',
      onPress: flagging.run,
      lit: flagging.waiting && MAP_COLORS.accent,
    },
    {
      label: 'Record',
      icon: 'radio-button-on-outline',
      iconColor: MAP_COLORS.north,
      onPress: () => tools.open({ kind: 'record' }),
      lit: recording && MAP_COLORS.recording,
    },
    {
      label: 'Center on me',
      icon: 'locate-outline',
      onPress: centering.run,
      lit: following && MAP_COLORS.accent,
    },
  ];

  return (
    <View style={styles.column}>
      {buttons
        .filter(({ label }) => BY_IMPORTANCE.indexOf(label) < Math.min(most, allowed))
        .map((button) => (
          <MapButton key={button.label} {...button} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({ column: { gap: SPACE.sm, pointerEvents: 'box-none' } });
