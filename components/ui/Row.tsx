import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE } from '@/lib/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Note, Text } from './Text';
import { LAYOUT, usePalette } from './theme';

interface Props {
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress(): void;
  /** Each role but `button` shows its own mark for `checked`. */
  role?: 'button' | 'radio' | 'checkbox' | 'switch';
  checked?: boolean;
}

export function Row({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  onPress,
  role = 'button',
  checked,
}: Props) {
  return (
    <Tappable
      role={role}
      aria-label={title}
      accessibilityHint={subtitle}
      aria-checked={checked}
      onPress={() => onPress()}
      style={styles.row}
    >
      {role === 'checkbox' && <Tick checked={checked} />}
      {icon ? <Icon name={icon} size={22} tone="softInk" /> : leading}
      <View style={LAYOUT.fill}>
        <Text bold numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        {subtitle ? (
          <Note numberOfLines={role === 'switch' ? undefined : 1}>{subtitle}</Note>
        ) : null}
      </View>
      {role === 'switch' && <Toggle on={checked} />}
      {role === 'radio' && <Tick checked={checked} />}
      {trailing ?? (role === 'button' && <Icon name="chevron-forward" size={18} tone="softInk" />)}
    </Tappable>
  );
}

const Tick = ({ checked }: { checked?: boolean }) => (
  <Icon
    name={checked ? 'checkmark-circle' : 'ellipse-outline'}
    size={24}
    tone={checked ? 'accent' : 'softInk'}
  />
);

/** Drawn rather than native, because the whole row is the control. */
function Toggle({ on }: { on?: boolean }) {
  const palette = usePalette();
  const track = on
    ? { backgroundColor: palette.accentFill, borderColor: palette.accentFill }
    : { backgroundColor: palette.inset, borderColor: palette.softInk };
  return (
    <View style={[styles.toggle, track, on && styles.toggleOn]}>
      <View style={[styles.knob, { backgroundColor: on ? palette.onAccent : palette.softInk }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  title: { lineHeight: 22 },
  toggle: { width: 48, height: 28, padding: 3, borderRadius: CORNER.round, borderWidth: 1 },
  toggleOn: { alignItems: 'flex-end' },
  knob: { width: 20, height: 20, borderRadius: 10 },
});
