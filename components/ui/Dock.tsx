import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '@/lib/theme/tokens';
import { usePalette } from './theme';

/** The row of actions at the bottom of a sheet or screen. Empty, it only clears the home bar. */
export function Dock({ children, aboveTabs }: { children?: ReactNode; aboveTabs?: boolean }) {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={{ backgroundColor: palette.page, paddingBottom: aboveTabs ? 0 : bottom }}>
      {children ? (
        <View style={[styles.actions, { borderColor: palette.line }]}>{children}</View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 10,
    borderTopWidth: 1,
  },
});
