import BottomSheet from '@gorhom/bottom-sheet';
import { createContext, use, useEffect, useMemo, useState, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CORNER, SPACE } from '@/lib/theme/tokens';
import { AboveKeyboard } from './AboveKeyboard';
import { Dock } from './Dock';
import { SheetTitle, type SheetTitleProps } from './SheetTitle';
import { Tappable } from './Tappable';
import { LAYOUT, usePalette } from './theme';

const STOPS = { peek: 0, half: 1, full: 2 };
const ANIMATION = { duration: 220 };

export interface SheetProps extends SheetTitleProps {
  /** Stays under the title at every stop, and does not scroll. */
  pinned?: ReactNode;
  children?: ReactNode;
  actions?: ReactNode;
  opensAt?: keyof typeof STOPS;
  /** The half stop fits the content, up to this share of the screen. */
  halfShare?: number;
  /** Is told how much of the screen's bottom the sheet covers. */
  onCover?(height: number): void;
}

function useHeight() {
  const [height, setHeight] = useState(0);
  // A screen that is hidden behind another measures nothing.
  const measure = ({ nativeEvent }: LayoutChangeEvent) =>
    setHeight(Math.ceil(nativeEvent.layout.height) || height);
  return [height, measure] as const;
}

// The library mounts a new handle whenever it is given a new component, so this one never changes.
const HeaderContext = createContext<ReactNode>(null);
const Header = () => use(HeaderContext);

/** A sheet with three stops, over a dock of actions. Its content scrolls at any of them. */
export function Sheet({
  pinned,
  children,
  actions,
  opensAt = 'half',
  halfShare = 0.62,
  onCover,
  ...heading
}: SheetProps) {
  const palette = usePalette();
  const { top } = useSafeAreaInsets();
  const [room, measureRoom] = useHeight();
  const [header, measureHeader] = useHeight();
  const [content, measureContent] = useHeight();
  const [dock, measureDock] = useHeight();
  const [index, setIndex] = useState(STOPS[opensAt]);

  const heights = useMemo(() => {
    const full = Math.max(room - top - SPACE.sm, 3);
    const peek = Math.max(Math.min(header, full - 2), 1);
    const half = Math.min(header + content, (room + dock) * halfShare - dock, full - 1);
    return [peek, Math.max(Math.round(half), peek + 1), full];
  }, [room, header, content, dock, top, halfShare]);

  useEffect(() => {
    const shown = Keyboard.addListener('keyboardDidShow', () => setIndex(STOPS.full));
    const hidden = Keyboard.addListener('keyboardDidHide', () => setIndex(STOPS[opensAt]));
    return () => [shown, hidden].forEach((subscription) => subscription.remove());
  }, [opensAt]);

  const covered = header > 0 ? heights[index] + dock : 0;
  useEffect(() => {
    if (covered > 0) onCover?.(covered);
  }, [covered, onCover]);

  const contentRoom = Math.max(0, heights[Math.max(index, STOPS.half)] - header);
  const scrolls = content > contentRoom;
  const headerView = (
    <View onLayout={measureHeader}>
      <Tappable
        aria-label={index === STOPS.full ? 'Lower sheet' : 'Raise sheet'}
        hitSlop={14}
        onPress={() => setIndex((index + 1) % heights.length)}
        style={styles.grip}
      >
        <View style={[styles.grabber, { backgroundColor: palette.softInk }]} />
      </Tappable>
      <SheetTitle {...heading} />
      {pinned && <View style={styles.pinned}>{pinned}</View>}
    </View>
  );

  return (
    <AboveKeyboard role="region" aria-label={`${heading.title} sheet`} style={LAYOUT.overlay}>
      <View style={styles.room} onLayout={measureRoom}>
        <HeaderContext value={headerView}>
          <BottomSheet
            index={index}
            snapPoints={heights}
            onChange={(next) => next >= 0 && setIndex(next)}
            enableDynamicSizing={false}
            enableContentPanningGesture={false}
            animationConfigs={ANIMATION}
            activeOffsetY={[-8, 8]}
            failOffsetX={[-12, 12]}
            handleComponent={Header}
            backgroundComponent={null}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            style={[styles.sheet, { backgroundColor: palette.page }]}
          >
            <View style={{ height: contentRoom }}>
              <ScrollView tabIndex={0} scrollEnabled={scrolls} keyboardShouldPersistTaps="handled">
                <View onLayout={measureContent} style={styles.content}>
                  {children}
                </View>
              </ScrollView>
            </View>
          </BottomSheet>
        </HeaderContext>
      </View>
      <View onLayout={measureDock}>
        <Dock>{actions}</Dock>
      </View>
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, pointerEvents: 'box-none' },
  sheet: {
    borderTopLeftRadius: CORNER.sheet,
    borderTopRightRadius: CORNER.sheet,
    boxShadow: '0 -2px 14px rgba(0, 0, 0, 0.2)',
  },
  grip: {
    alignSelf: 'center',
    paddingHorizontal: SPACE.xl,
    paddingTop: SPACE.sm,
    paddingBottom: 2,
  },
  grabber: { width: 40, height: 4, borderRadius: 2, opacity: 0.35 },
  pinned: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
  content: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: 10 },
});
