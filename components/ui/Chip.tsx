import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { CORNER, SPACE, TARGET } from '@/lib/theme/tokens';
import { formatNumber } from '@/lib/units/format';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { usePalette } from './theme';

interface Props {
  label: string;
  onPress(): void;
  /** With the role `radio` or `checkbox`. */
  checked?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  count?: number;
  colour?: string;
  icon?: IconName;
  disabled?: boolean;
}

export function Chip({
  label,
  onPress,
  checked,
  role = 'button',
  count,
  colour,
  icon,
  disabled,
}: Props) {
  const palette = usePalette();
  const tone = checked ? 'accent' : 'ink';
  const look = {
    backgroundColor: checked ? palette.accentWash : palette.card,
    borderColor: checked ? palette.accent : palette.line,
  };
  return (
    <Tappable
      role={role}
      aria-checked={checked}
      disabled={disabled}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, look]}>
        {colour && <View style={[styles.dot, { backgroundColor: colour }]} />}
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Text variant="small" tone={tone} bold numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="small" tone={checked ? 'accent' : 'softInk'}>
            {formatNumber(count)}
          </Text>
        )}
      </View>
    </Tappable>
  );
}

/** One line of chips that scrolls sideways, out to the edges of a padded parent. */
export const ChipRow = ({ children }: { children: ReactNode }) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={styles.row}
    contentContainerStyle={styles.rowContent}
  >
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  target: { minHeight: TARGET.least, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACE.md,
    borderRadius: CORNER.round,
    borderWidth: 1,
  },
  dot: { width: 10, height: 10, borderRadius: 5 },
  label: { maxWidth: 200 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.lg },
  rowContent: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
});
