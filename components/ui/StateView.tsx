import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SPACE } from '@/lib/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Note, Text } from './Text';
import { usePalette } from './theme';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  /** What to do next. */
  children?: ReactNode;
}

/** The one way in which an empty, offline, denied or failed screen is shown. */
export function StateView({ icon, title, message, children }: Props) {
  return (
    <View style={styles.state}>
      <View style={[styles.disc, { backgroundColor: usePalette().accentWash }]}>
        <Icon name={icon} size={28} tone="accent" />
      </View>
      <Text role="heading" variant="title" centered>
        {title}
      </Text>
      {message && (
        <Text tone="softInk" centered>
          {message}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

export function Loading({ label }: { label: string }) {
  return (
    <View style={styles.loading}>
      <ActivityIndicator aria-label={label} color={usePalette().accent} />
      <Note>{label}</Note>
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: SPACE.sm, padding: SPACE.xl },
  disc: { width: 60, height: 60, borderRadius: 30, alignItems: 'center', justifyContent: 'center' },
  actions: { minWidth: 220, gap: SPACE.sm, marginTop: SPACE.sm },
  loading: { flexDirection: 'row', justifyContent: 'center', gap: SPACE.sm, padding: SPACE.sm },
});
