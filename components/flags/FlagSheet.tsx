import { router } from 'expo-router';
import { ItemActions, ORIGIN_NAMES } from '@/components/items/ItemActions';
import { MapSheet } from '@/components/map/MapSheet';
import { TypeBadge, useTypeOf } from '@/components/types/TypeBadge';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { Flag } from '@/lib/flags/flag';
import { glyphOf } from '@/lib/types/itemType';
import { formatDate } from '@/lib/units/format';
import { SpotFacts, usePin } from './SpotFacts';

export function FlagSheet({ flag }: { flag: Flag }) {
  const type = useTypeOf(flag);
  usePin(flag, type.colour, glyphOf('flag', type.id));
  const params = { id: flag.id };
  return (
    <MapSheet
      title={flag.name}
      subtitle={`${type.name} · ${ORIGIN_NAMES[flag.origin]}${flag.origin === 'user' ? ` ${formatDate(flag.createdAt)}` : ''}`}
      leading={<TypeBadge type={type} />}
      actions={
        <>
          <ItemActions item={flag} onEdit={() => router.navigate({ pathname: '/flag', params })} />
          <Button
            kind="primary"
            label="Navigate"
            onPress={() => router.navigate({ pathname: '/navigate', params })}
          />
        </>
      }
    >
      <SpotFacts spot={flag} />
      {flag.notes !== '' && flag.notes !== type.name && <Text selectable>{flag.notes}</Text>}
    </MapSheet>
  );
}
