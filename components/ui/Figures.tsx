import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE } from '@/lib/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { usePalette } from './theme';

export interface Figure {
  icon: IconName;
  label: string;
  value: string;
}

/** A row of tiles. Each is as wide as its value needs, and the row wraps before one is cut off. */
export function Figures({ figures }: { figures: Figure[] }) {
  const palette = usePalette();
  return (
    <View style={styles.row}>
      {figures.map(({ icon, label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[styles.tile, { backgroundColor: palette.card, borderColor: palette.line }]}
        >
          <Icon name={icon} size={14} tone="accent" />
          <Text variant="heading">{value}</Text>
          <Text variant="caption" tone="softInk">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
  tile: {
    flexGrow: 1,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 6,
    borderRadius: CORNER.control,
    borderWidth: 1,
  },
});
