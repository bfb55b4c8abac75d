import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE, TARGET } from '@/lib/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { usePalette } from './theme';

const KINDS = {
  info: { ground: 'inset', tone: 'softInk', icon: 'information-circle-outline' },
  good: { ground: 'accentWash', tone: 'accent', icon: 'checkmark-circle-outline' },
  caution: { ground: 'cautionWash', tone: 'caution', icon: 'warning-outline' },
  danger: { ground: 'dangerWash', tone: 'danger', icon: 'alert-circle-outline' },
} as const;

interface Props {
  kind?: keyof typeof KINDS;
  icon?: IconName;
  title?: string;
  text?: string;
  action?: { label: string; onPress(): unknown };
}

/** A message in the flow of a screen, with at most one thing to do about it. */
export function Banner({ kind = 'info', icon, title, text, action }: Props) {
  const { ground, tone, icon: usualIcon } = KINDS[kind];
  const backgroundColor = usePalette()[ground];
  return (
    <View
      role={kind === 'danger' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor }]}
    >
      <Icon name={icon ?? usualIcon} tone={tone} size={18} />
      <View style={styles.text}>
        {title && (
          <Text variant="small" tone={tone} bold>
            {title}
          </Text>
        )}
        {text && (
          <Text variant="small" tone={tone}>
            {text}
          </Text>
        )}
      </View>
      {action && (
        <Tappable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="small" tone={tone} bold centered style={styles.actionLabel}>
            {action.label}
          </Text>
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: CORNER.control,
  },
  text: { flex: 1, marginVertical: SPACE.sm },
  action: {
    minHeight: TARGET.least,
    minWidth: TARGET.least,
    maxWidth: 96,
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
