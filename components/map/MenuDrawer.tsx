import { router, useIsFocused, type Href } from 'expo-router';
import { useEffect } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useApp } from '@/components/app/context';
import { useBackButton } from '@/components/app/hooks';
import { Rows } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { SheetTitle } from '@/components/ui/SheetTitle';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { usePalette } from '@/components/ui/theme';
import { CORNER, SPACE } from '@/lib/theme/tokens';
import { useTool } from './MapSheet';

const WIDTH = 304;

export function MenuDrawer() {
  const { tools, transfer } = useApp();
  const { close } = useTool();
  const palette = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  const offset = useSharedValue(-WIDTH);
  const sliding = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, { duration: 180 })), [offset]);
  useBackButton(useIsFocused(), close);

  const closing = (then: () => unknown) => () => {
    close();
    then();
  };
  const go = (route: Href) => closing(() => router.navigate(route));

  return (
    <View role="dialog" aria-modal aria-label="Hachure" style={styles.cover}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={close}
        style={[styles.cover, { backgroundColor: palette.scrim }]}
      />
      <Animated.View
        style={[
          styles.drawer,
          sliding,
          { backgroundColor: palette.page, paddingTop: top + SPACE.md, paddingBottom: bottom },
        ]}
      >
        <SheetTitle title="Hachure" onClose={close} />
        <ScrollView contentContainerStyle={styles.content}>
          <View style={styles.tiles}>
            <Tile
              label="Download area"
              icon="download-outline"
              onPress={() => tools.open({ kind: 'download' })}
            />
            <Tile
              label="Import"
              icon="document-attach-outline"
              onPress={closing(transfer.pickFile)}
            />
            <Tile
              label="Plan a route"
              icon="git-branch-outline"
              onPress={() => tools.open({ kind: 'plan' })}
            />
            <Tile label="Where am I" icon="help-buoy-outline" onPress={go('/where')} />
          </View>
          <Rows>
            <Row title="Downloaded areas" icon="albums-outline" onPress={go('/areas')} />
            <Row title="Types" icon="color-palette-outline" onPress={go('/types')} />
            <Row title="Transfer" icon="swap-horizontal-outline" onPress={go('/transfer')} />
            <Row title="Settings" icon="settings-outline" onPress={go('/settings')} />
          </Rows>
        </ScrollView>
      </Animated.View>
    </View>
  );
}

function Tile({ label, icon, onPress }: { label: string; icon: IconName; onPress(): void }) {
  const palette = usePalette();
  return (
    <Tappable
      aria-label={label}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: palette.card, borderColor: palette.line }]}
    >
      <Icon name={icon} size={26} tone="accent" />
      <Text variant="small" bold>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0 },
  drawer: {
    flex: 1,
    width: WIDTH,
    borderTopRightRadius: CORNER.sheet,
    borderBottomRightRadius: CORNER.sheet,
  },
  content: { gap: SPACE.md, padding: SPACE.lg, paddingTop: SPACE.xs },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  tile: {
    flexBasis: '45%',
    flexGrow: 1,
    minHeight: 92,
    justifyContent: 'space-between',
    padding: SPACE.md,
    borderRadius: CORNER.card,
    borderWidth: 1,
  },
});
