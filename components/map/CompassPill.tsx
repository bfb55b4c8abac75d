import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useApp, useMapState, usePosition } from '@/components/app/context';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { MAP_COLORS, SPACE } from '@/lib/theme/tokens';
import { compassPoint, formatBearing, UNKNOWN } from '@/lib/units/format';
import { CONTROL } from './MapButton';

/** The needle points to north on the map; the figures are the way the user faces. */
export function CompassPill() {
  const { map } = useApp();
  const heading = usePosition((state) => state.heading && Math.round(state.heading.degrees));
  const bearing = useMapState((state) => Math.round(state.view.bearing));
  return (
    <Tappable
      aria-label="Compass: turn north up"
      onPress={map.northUp}
      style={[CONTROL.surface, styles.pill]}
    >
      <View style={{ transform: [{ rotate: `${-bearing}deg` }] }}>
        <Svg width={30} height={30} viewBox="-15 -15 30 30">
          <Circle r={14} fill="none" stroke={MAP_COLORS.stale} />
          <Path d="M0 -11 4 0H-4Z" fill={MAP_COLORS.north} />
          <Path d="M0 11 4 0H-4Z" fill={MAP_COLORS.onControl} />
        </Svg>
      </View>
      <View style={styles.figures}>
        <Text variant="heading" maxFontSizeMultiplier={1} style={[CONTROL.text, styles.point]}>
          {heading === null ? UNKNOWN : compassPoint(heading)}
        </Text>
        {heading !== null && (
          <Text variant="caption" maxFontSizeMultiplier={1} style={CONTROL.softText}>
            {formatBearing(heading)}
          </Text>
        )}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pill: { paddingLeft: 9, paddingRight: SPACE.md },
  figures: { width: 30 },
  point: { lineHeight: 21 },
});
