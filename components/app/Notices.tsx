import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { FOOTER_HEIGHT } from '@/components/map/useMapFloor';
import { IconButton } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { LAYOUT, usePalette } from '@/components/ui/theme';
import { hidesMap } from '@/lib/map/framing';
import type { Notice } from '@/lib/system/notices';
import { CORNER, FLOATING_SHADOW, SPACE, TARGET } from '@/lib/theme/tokens';
import { useApp, useMapState } from './context';
import { useTabBarHeight } from './useTabBarHeight';

const SHOWN_MS = { plain: 3500, withAction: 10_000 };

/** What a notice stands clear of, above the tab bar: the status strip, or a selection's buttons. */
const CLEARANCE: Record<string, number> = {
  '/': FOOTER_HEIGHT.withStrip,
  '/flags': 76,
  '/trails': 76,
};

export function Notices() {
  const shown = useStore(useApp().notices.state);
  const overSheet = useMapState(({ covered, view }) =>
    hidesMap(covered, view) ? 0 : covered.bottom,
  );
  const path = usePathname();
  const onMap = path === '/';
  const usual = useTabBarHeight() + (CLEARANCE[path] ?? SPACE.lg);
  return (
    <View
      style={[
        styles.stack,
        onMap && styles.besideButtons,
        { bottom: onMap && overSheet ? overSheet + SPACE.sm : usual },
      ]}
    >
      {shown.slice(-3).map((notice) => (
        <Toast key={notice.id} notice={notice} />
      ))}
    </View>
  );
}

function Toast({ notice }: { notice: Notice }) {
  const { dismiss } = useApp().notices;
  const palette = usePalette();
  const { text, failure, action } = notice;
  useEffect(() => {
    if (notice.failure) return;
    const timer = setTimeout(
      () => dismiss(notice),
      notice.action ? SHOWN_MS.withAction : SHOWN_MS.plain,
    );
    return () => clearTimeout(timer);
  }, [notice, dismiss]);

  useEffect(() => {
    // `aria-live` does nothing on iOS.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  const tone = failure ? 'danger' : 'page';
  return (
    <View
      role={failure ? 'alert' : 'status'}
      aria-live="polite"
      style={[
        styles.toast,
        { backgroundColor: failure ? palette.dangerWash : palette.ink },
        !failure && !action && LAYOUT.untouchable,
      ]}
    >
      {failure && <Icon name="alert-circle-outline" tone={tone} />}
      <Text variant="small" tone={tone} style={styles.text} numberOfLines={4}>
        {text}
      </Text>
      {action && (
        <Tappable
          style={styles.action}
          onPress={() => {
            dismiss(notice);
            action.run();
          }}
        >
          <Text tone="accentWash" bold>
            {action.label}
          </Text>
        </Tappable>
      )}
      {failure && (
        <IconButton icon="close" label="Dismiss" tone={tone} onPress={() => dismiss(notice)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    left: SPACE.md,
    right: SPACE.md,
    gap: SPACE.sm,
    pointerEvents: 'box-none',
  },
  besideButtons: { marginRight: TARGET.button + SPACE.sm },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.xs,
    borderRadius: CORNER.control,
    boxShadow: FLOATING_SHADOW,
  },
  text: { flex: 1, marginVertical: 14 },
  action: { minHeight: TARGET.least, justifyContent: 'center', paddingHorizontal: SPACE.md },
});
