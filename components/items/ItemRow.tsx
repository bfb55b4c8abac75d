import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSetting } from '@/components/app/context';
import { TypeBadge, useTypeOf } from '@/components/types/TypeBadge';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { bearingDeg, distanceM, type LatLon } from '@/lib/geo/sphere';
import { isTrail, placeOf, subtitleOf, type Listed } from '@/lib/items/listing';
import type { Tool } from '@/lib/map/tools';
import { compassPoint, formatDistance } from '@/lib/units/format';

export const detailOf = (item: Listed): Tool =>
  isTrail(item) ? { kind: 'trail', trailId: item.id } : { kind: 'flag', flagId: item.id };

/** How far off a place is, and which way. */
export function Away({ from, to }: { from: LatLon; to: LatLon }) {
  const meters = distanceM(from, to);
  return (
    <View style={styles.away}>
      <Text variant="heading">{formatDistance(meters, useSetting('units'))}</Text>
      <Text variant="caption" tone="softInk">
        {meters < 1 ? 'here' : `to the ${compassPoint(bearingDeg(from, to))}`}
      </Text>
    </View>
  );
}

interface Props {
  item: Listed;
  /** Where the user is, if that is known. */
  from: LatLon | null;
  /** Undefined unless the list is selecting. */
  checked?: boolean;
  onPress(item: Listed): void;
}

export const ItemRow = memo(function ItemRow({ item, from, checked, onPress }: Props) {
  const type = useTypeOf(item);
  const units = useSetting('units');
  return (
    <Row
      role={checked === undefined ? 'button' : 'checkbox'}
      checked={checked}
      title={item.name}
      subtitle={
        isTrail(item)
          ? `${formatDistance(item.lengthM, units)} · ${type.name}`
          : subtitleOf(item) || type.name
      }
      leading={<TypeBadge type={type} />}
      trailing={from && <Away from={from} to={placeOf(item, from)} />}
      onPress={() => onPress(item)}
    />
  );
});

const styles = StyleSheet.create({ away: { alignItems: 'flex-end' } });
