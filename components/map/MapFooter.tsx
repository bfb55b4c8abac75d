import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/shallow';
import { useApp, useMapState, useOnline, useSetting } from '@/components/app/context';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { LAYOUT } from '@/components/ui/theme';
import { scaleBar } from '@/lib/map/scaleBar';
import { metersPerPoint } from '@/lib/map/viewport';
import { CORNER, PALETTES, SPACE } from '@/lib/theme/tokens';

const { ink, caution, cautionWash } = PALETTES.light;

/** The scale bar and the map's credit. */
export function MapFooter({ withBadge }: { withBadge: boolean }) {
  const units = useSetting('units');
  const scale = useMapState(useShallow(({ view }) => scaleBar(metersPerPoint(view), 96, units)));
  return (
    <View style={[LAYOUT.line, LAYOUT.untouchable, styles.footer]}>
      <View accessible role="img" aria-label={`Scale: ${scale.label}`} style={styles.paper}>
        <Text maxFontSizeMultiplier={1} numberOfLines={1} bold style={styles.print}>
          {scale.label}
        </Text>
        <View style={[styles.bar, { width: scale.points }]} />
      </View>
      {withBadge && <OfflineBadge />}
      <Text maxFontSizeMultiplier={1} style={[styles.print, styles.paper]}>
        {useApp().services.tiles.credit}
      </Text>
    </View>
  );
}

/** Shows whenever the map cannot use the network, whether by circumstance or by choice. */
export function OfflineBadge() {
  const downloadedOnly = useSetting('downloadedOnly');
  if (useOnline() && !downloadedOnly) return null;
  return (
    <View role="status" aria-label="Offline" style={styles.badge}>
      <Icon name="cloud-offline-outline" size={14} color={caution} />
      <Text variant="caption" bold maxFontSizeMultiplier={1.2} style={{ color: caution }}>
        Offline
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { justifyContent: 'space-between' },
  print: { fontSize: 11, lineHeight: 16, color: ink },
  paper: { backgroundColor: 'rgba(255, 255, 255, 0.85)', paddingHorizontal: 5, borderRadius: 4 },
  bar: {
    height: 5,
    marginTop: -2,
    marginBottom: 3,
    borderWidth: 1.5,
    borderTopWidth: 0,
    borderColor: ink,
  },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
    borderRadius: CORNER.round,
    backgroundColor: cautionWash,
  },
});
