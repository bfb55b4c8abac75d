import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { RecordingBar } from '@/components/recording/RecordingBar';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { usePalette } from '@/components/ui/theme';
import { useApp } from './context';
import { useTabBarHeight } from './useTabBarHeight';

const TABS: { route: string; label: string; icon: IconName }[] = [
  { route: 'index', label: 'Map', icon: 'map-outline' },
  { route: 'flags', label: 'Flags', icon: 'flag-outline' },
  { route: 'trails', label: 'Trails', icon: 'trail-sign-outline' },
  { route: 'areas', label: 'Downloads', icon: 'download-outline' },
  { route: 'settings', label: 'Settings', icon: 'settings-outline' },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const palette = usePalette();
  const toolOpen = useStore(useApp().tools.state, (tools) => tools.length > 0);
  const current = state.routes[state.index].name;
  if (toolOpen && current === 'index') return null;

  return (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        layout.height > 0 && useTabBarHeight.setState(Math.floor(layout.height), true)
      }
      style={[styles.bar, { backgroundColor: palette.card, paddingBottom: insets.bottom }]}
    >
      <RecordingBar />
      <View role="tablist" style={[styles.tabs, { borderColor: palette.line }]}>
        {TABS.map(({ route, label, icon }) => {
          const tone = route === current ? 'accent' : 'softInk';
          return (
            <Tappable
              key={route}
              role="tab"
              aria-label={label}
              aria-selected={route === current}
              style={styles.tab}
              onPress={() => navigation.navigate(route)}
            >
              <Icon name={icon} tone={tone} size={22} />
              <Text
                variant="caption"
                tone={tone}
                bold
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}
              >
                {label}
              </Text>
              <View
                style={[styles.mark, route === current && { backgroundColor: palette.accent }]}
              />
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  tabs: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 8, paddingBottom: 4 },
  mark: { width: 20, height: 3, borderRadius: 2 },
});
