import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '@/lib/theme/tokens';
import { AboveKeyboard } from './AboveKeyboard';
import { IconButton } from './Button';
import { Dock } from './Dock';
import { Text } from './Text';
import { LAYOUT, usePalette } from './theme';

/** A link can open a screen with nothing behind it. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

interface Props {
  title: string;
  /** One of the five tabs, which have no way back. */
  tab?: boolean;
  headerActions?: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
}

export function Screen({ title, tab, headerActions, actions, children }: Props) {
  const palette = usePalette();
  const { top } = useSafeAreaInsets();
  return (
    <AboveKeyboard
      aboveTabs={tab}
      style={[LAYOUT.fill, { backgroundColor: palette.page, paddingTop: top }]}
    >
      <View style={[styles.header, tab && styles.tabHeader]}>
        {!tab && <IconButton icon="chevron-back" label="Back" onPress={goBack} />}
        <Text
          role="heading"
          variant={tab ? 'display' : 'title'}
          numberOfLines={2}
          style={LAYOUT.fill}
        >
          {title}
        </Text>
        {headerActions}
      </View>
      <View style={LAYOUT.fill}>{children}</View>
      <Dock aboveTabs={tab}>{actions}</Dock>
    </AboveKeyboard>
  );
}

/** A screen's padded, scrolling content. */
export const Page = ({ children }: { children: ReactNode }) => (
  <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.xs,
    paddingRight: SPACE.sm,
    paddingVertical: SPACE.xs,
  },
  tabHeader: { paddingLeft: SPACE.lg, paddingTop: SPACE.md },
  page: { flexGrow: 1, gap: SPACE.lg, padding: SPACE.lg, paddingTop: SPACE.sm },
});
