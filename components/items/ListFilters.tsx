import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLibrary } from '@/components/app/context';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Rows } from '@/components/ui/Card';
import { optionsOf } from '@/components/ui/Choice';
import { Dialog, OverAll } from '@/components/ui/Dialog';
import { SearchField } from '@/components/ui/Field';
import { Row } from '@/components/ui/Row';
import type { Filter, Order } from '@/lib/items/listing';
import { SPACE } from '@/lib/theme/tokens';
import { typesOfKind } from '@/lib/types/editTypes';
import type { ItemKind } from '@/lib/types/itemType';

const ORDERS: Record<Order, string> = { distance: 'Distance', name: 'Name', date: 'Date' };

const OWNERS = [
  ['mine', 'Mine'],
  ['downloaded', 'Downloaded'],
] as const;

interface Props {
  kind: ItemKind;
  filter: Filter;
  onFilter(change: Partial<Filter>): void;
  order: Order;
  onOrder(order: Order): void;
  counts: Record<string, number | undefined>;
  total: number;
}

export function ListFilters({ kind, filter, onFilter, order, onOrder, counts, total }: Props) {
  const [sorting, setSorting] = useState(false);
  const types = typesOfKind(useLibrary('types'), kind).filter(
    ({ id }) => counts[id] || id === filter.typeId,
  );
  return (
    <View style={styles.filters}>
      <SearchField
        label={`Filter ${kind}s`}
        placeholder={`Filter ${kind}s`}
        value={filter.text}
        onChange={(text) => onFilter({ text })}
      />
      <ChipRow>
        <Chip
          role="checkbox"
          label="All"
          count={total}
          checked={filter.typeId === null}
          onPress={() => onFilter({ typeId: null })}
        />
        {types.map(({ id, name, colour }) => (
          <Chip
            key={id}
            role="checkbox"
            label={name}
            colour={colour}
            count={counts[id] ?? 0}
            checked={id === filter.typeId}
            onPress={() => onFilter({ typeId: id === filter.typeId ? null : id })}
          />
        ))}
      </ChipRow>
      <ChipRow>
        {OWNERS.map(([owner, label]) => (
          <Chip
            key={owner}
            role="checkbox"
            label={label}
            checked={owner === filter.owner}
            onPress={() => onFilter({ owner: owner === filter.owner ? 'all' : owner })}
          />
        ))}
        <Chip
          label={`Sort: ${ORDERS[order]}`}
          icon="swap-vertical"
          onPress={() => setSorting(true)}
        />
      </ChipRow>
      {sorting && (
        <OverAll>
          <Dialog title="Sort by" onClose={() => setSorting(false)}>
            <Rows>
              {optionsOf(ORDERS).map(({ value, label }) => (
                <Row
                  key={value}
                  role="radio"
                  title={label}
                  checked={value === order}
                  onPress={() => {
                    setSorting(false);
                    onOrder(value);
                  }}
                />
              ))}
            </Rows>
          </Dialog>
        </OverAll>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: SPACE.xs, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs },
});
