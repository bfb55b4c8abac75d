import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { usePosition, useSetting } from '@/components/app/context';

import { CONTROL } from '@/components/map/MapButton';
import { OfflineBadge } from '@/components/map/MapFooter';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { LAYOUT } from '@/components/ui/theme';
import { printCoordinates } from '@/lib/coordinates/print';
import { formatAccuracy } from '@/lib/position/whereAmI';
import { CORNER, MAP_COLORS, SPACE } from '@/lib/theme/tokens';
import { formatHeight } from '@/lib/units/format';
import { OPEN_SKY, useNoFix, useStaleAge } from './LocationState';

/** Position, elevation and accuracy; or why there are none, and the way to get them. */
export function StatusStrip() {
  const units = useSetting('units');
  const format = useSetting('coordFormat');

  const fix = usePosition((state) => state.fix);
  const age = useStaleAge();
  const { text, action } = useNoFix();

  const [first, second] = fix
    ? [
        printCoordinates(fix, format),
        `${formatHeight(fix.elevationM, units)}  ·  ${formatAccuracy(fix, units)}`,
      ]
    : [text, action?.label ?? OPEN_SKY];

  return (
    <Tappable
      accessibilityHint={fix ? 'Opens Where am I' : undefined}
      onPress={() => (action ? action.onPress() : router.navigate('/where'))}
      style={[CONTROL.surface, styles.strip]}
    >
      <View style={LAYOUT.fill}>
        <Text
          variant={fix ? 'mono' : 'small'}
          maxFontSizeMultiplier={1.2}
          style={age ? CONTROL.softText : CONTROL.text}
        >
          {first}
        </Text>
        <View style={styles.figures}>
          <Text variant="heading" maxFontSizeMultiplier={1.2} style={CONTROL.text}>
            {second}
          </Text>
          {age && (
            <Text
              variant="heading"
              maxFontSizeMultiplier={1.2}
              style={{ color: MAP_COLORS.caution }}
            >
              {age} old
            </Text>
          )}
          <View style={LAYOUT.fill} />
          <OfflineBadge />
        </View>
      </View>
      <Icon name="chevron-forward" size={18} color={MAP_COLORS.softOnControl} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  strip: {
    height: 'auto',
    paddingVertical: 6,
    paddingLeft: 14,
    paddingRight: SPACE.sm,
    borderRadius: CORNER.card,
  },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
});
