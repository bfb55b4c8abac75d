import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CORNER, SPACE } from '@/lib/theme/tokens';
import { AboveKeyboard } from './AboveKeyboard';
import { IconButton } from './Button';
import { Dock } from './Dock';
import { Tappable } from './Tappable';
import { Note, Text } from './Text';
import { LAYOUT, usePalette } from './theme';

const STOPS = ['peek', 'half', 'full'] as const;
export type SheetStop = (typeof STOPS)[number];

const ANIMATION = { duration: 220 };

export interface SheetProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Stays under the title at every stop, and does not scroll. */
  pinned?: ReactNode;
  children?: ReactNode;
  actions?: ReactNode;
  opensAt?: SheetStop;
  /** The half stop fits the content, up to this share of the screen. */
  halfShare?: number;
  onClose(): void;
  /** Is told how much of the screen's bottom the sheet covers. */
  onCover?(height: number): void;
}

function useHeight() {
  const [height, setHeight] = useState(0);
  return [
    height,
    (event: LayoutChangeEvent) => setHeight(Math.ceil(event.nativeEvent.layout.height) || height),
  ] as const;
}

export function SheetTitle({
  title,
  subtitle,
  leading,
  onClose,
}: Pick<SheetProps, 'title' | 'subtitle' | 'leading' | 'onClose'>) {
  return (
    <View style={styles.titleRow}>
      {leading}
      <View style={LAYOUT.fill}>
        <Text role="heading" variant="title" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? <Note numberOfLines={2}>{subtitle}</Note> : null}
      </View>
      <IconButton icon="close" label="Close" onPress={onClose} />
    </View>
  );
}

/** A sheet with three stops, over a dock of actions. It rides above the keyboard. */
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
  const [index, setIndex] = useState(STOPS.indexOf(opensAt));

  const heights = useMemo(() => {
    const full = Math.max(room - top - SPACE.sm, 3);
    const peek = Math.max(Math.min(header, full - 2), 1);
    const half = Math.min(header + content, (room + dock) * halfShare - dock, full - 1);
    return [peek, Math.max(Math.round(half), peek + 1), full];
  }, [room, header, content, dock, top, halfShare]);

  useEffect(() => {
    // Only at its full height does a sheet scroll, which brings the field above the keyboard.
    const shown = Keyboard.addListener('keyboardDidShow', () => setIndex(STOPS.indexOf('full')));
    const hidden = Keyboard.addListener('keyboardDidHide', () => setIndex(STOPS.indexOf(opensAt)));
    return () => [shown, hidden].forEach((subscription) => subscription.remove());
  }, [opensAt]);

  const covered = header > 0 ? heights[index] + dock : 0;
  useEffect(() => {
    if (covered > 0) onCover?.(covered);
  }, [covered, onCover]);

  return (
    <AboveKeyboard role="region" aria-label={`${heading.title} sheet`} style={LAYOUT.overlay}>
      <View style={styles.room} onLayout={measureRoom}>
        <BottomSheet
          index={index}
          snapPoints={heights}
          onChange={(next) => next >= 0 && setIndex(next)}
          enableDynamicSizing={false}
          animationConfigs={ANIMATION}
          activeOffsetY={[-8, 8]}
          failOffsetX={[-12, 12]}
          handleComponent={null}
          backgroundComponent={null}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          style={[styles.sheet, { backgroundColor: palette.page }]}
        >
          <View onLayout={measureHeader}>
            <Tappable
              aria-label={index === 2 ? 'Lower sheet' : 'Raise sheet'}
              hitSlop={14}
              onPress={() => setIndex((index + 1) % STOPS.length)}
              style={styles.grip}
            >
              <View style={[styles.grabber, { backgroundColor: palette.softInk }]} />
            </Tappable>
            <SheetTitle {...heading} />
            {pinned && <View style={styles.pinned}>{pinned}</View>}
          </View>
          <BottomSheetScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
            <View onLayout={measureContent} style={styles.content}>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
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
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.sm,
    paddingBottom: 6,
  },
  pinned: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
  content: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: 10 },
});
