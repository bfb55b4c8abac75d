import { router } from 'expo-router';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useApp, useLibrary, usePosition, useSetting } from '@/components/app/context';
import { useScenePart } from '@/components/map/hooks';
import { IconButton } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { LAYOUT, usePalette } from '@/components/ui/theme';
import { distanceM } from '@/lib/geo/sphere';
import { beeline } from '@/lib/position/positionScene';
import { CORNER, FLOATING_SHADOW, SPACE, TARGET } from '@/lib/theme/tokens';
import { formatDistance } from '@/lib/units/format';

const targetPart = beeline('target');

/** On the map: the line to the flag that Navigate leads to, and a bar that returns there. */
export function TargetLine({ quiet }: { quiet: boolean }) {
  const { target } = useApp();
  const palette = usePalette();
  const units = useSetting('units');
  const id = useStore(target) ?? '';
  const flag = useLibrary('flags').get(id);
  const fix = usePosition((state) => (flag ? state.fix : null));
  useScenePart(
    'target',
    useMemo(() => (fix && flag ? targetPart(fix, flag) : null), [fix, flag]),
  );
  if (!flag || quiet) return null;

  return (
    <View style={[styles.bar, { backgroundColor: palette.card }]}>
      <Tappable
        onPress={() => router.navigate({ pathname: '/navigate', params: { id } })}
        style={[LAYOUT.line, LAYOUT.fill, styles.open]}
      >
        <Icon name="navigate" tone="accent" />
        <Text variant="small" bold numberOfLines={1} style={LAYOUT.fill}>
          {flag.name}
        </Text>
        <Text variant="heading">{formatDistance(fix && distanceM(fix, flag), units)}</Text>
      </Tappable>
      <IconButton icon="close" label="End navigation" onPress={() => target.setState(null, true)} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: CORNER.round,
    boxShadow: FLOATING_SHADOW,
  },
  open: { minHeight: TARGET.button, paddingLeft: SPACE.lg },
});
