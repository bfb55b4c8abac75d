import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useApp } from '@/components/app/context';
import { Icon } from '@/components/ui/Icon';
import { kindOf, type Listed } from '@/lib/items/listing';
import { glyphOf, typeOf, type ItemType } from '@/lib/types/itemType';

export const useTypeOf = (item: Listed) =>
  useStore(useApp().library.state, ({ types }) => typeOf(types, kindOf(item), item.typeId));

export const TypeBadge = ({ type }: { type: ItemType }) => (
  <View style={[styles.badge, { backgroundColor: type.colour }]}>
    <Icon name={glyphOf(type.kind, type.id)} size={17} tone="onAccent" />
  </View>
);

const styles = StyleSheet.create({
  badge: {
    width: 34,
    height: 34,
    borderRadius: 17,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
