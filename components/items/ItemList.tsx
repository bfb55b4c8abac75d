import { useIsFocused } from 'expo-router';
import { useCallback, useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useApp, useLibrary } from '@/components/app/context';
import { useBackButton } from '@/components/app/hooks';
import { useGoToMap } from '@/components/map/hooks';
import { Button, HeaderButton } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Card';
import { List } from '@/components/ui/List';
import { Page, Screen } from '@/components/ui/Screen';
import { Loading, StateView } from '@/components/ui/StateView';
import { filtered, sorted, type Filter, type Listed, type Order } from '@/lib/items/listing';
import type { Table } from '@/lib/storage/pagedTable';
import { KIND_NAMES, type ItemKind } from '@/lib/types/itemType';
import { formatNumber } from '@/lib/units/format';
import { detailOf, ItemRow } from './ItemRow';
import { ListFilters } from './ListFilters';
import { SelectionActions } from './SelectionActions';
import { useOrigin } from './useOrigin';

const NO_FILTER: Filter = { text: '', typeId: null, owner: 'all' };

/** The flags or trails as they were when the tab last showed, so that a hidden tab does no sorting. */
function useItems(kind: ItemKind, focused: boolean) {
  const table: Table<Listed> = useLibrary(kind === 'flag' ? 'flags' : 'trails');
  const [seen, setSeen] = useState(() => ({ table, items: table.all() }));
  if (focused && seen.table !== table) setSeen({ table, items: table.all() });
  return seen.items;
}

/** The Flags tab or the Trails tab. */
export function ItemList({ kind, empty }: { kind: ItemKind; empty: ReactNode }) {
  const { map, transfer } = useApp();
  const goToMap = useGoToMap();
  const focused = useIsFocused();
  const ready = useLibrary('ready');
  const items = useItems(kind, focused);
  const origin = useOrigin();
  const [order, setOrder] = useState<Order>('distance');
  const [filter, setFilter] = useState(NO_FILTER);
  const [selected, setSelected] = useState<ReadonlySet<string> | null>(null);
  const stopSelecting = () => setSelected(null);
  useBackButton(focused && selected !== null, stopSelecting);

  // Sorting thousands takes a moment, which comes after the screen has answered the tap.
  const sorting = useDeferredValue(
    useMemo(() => ({ items, order, origin }), [items, order, origin]),
    null,
  );
  const inOrder = useMemo(
    () =>
      sorting
        ? sorted(sorting.items, sorting.order, sorting.origin ?? map.state.getState().view)
        : [],
    [sorting, map],
  );
  const applied = useDeferredValue(filter);
  const { shown, counts, total } = useMemo(() => filtered(inOrder, applied), [inOrder, applied]);
  const chosen = useMemo(
    () => (selected ? inOrder.filter(({ id }) => selected.has(id)) : []),
    [inOrder, selected],
  );

  const open = useCallback((item: Listed) => goToMap(detailOf(item)), [goToMap]);
  const toggle = useCallback(({ id }: Listed) => {
    setSelected((last) => {
      const next = new Set(last);
      return next.delete(id) ? next : next.add(id);
    });
  }, []);

  const allChosen = chosen.length > 0 && shown.every(({ id }) => selected?.has(id));
  return (
    <Screen
      tab
      title={selected ? `${formatNumber(chosen.length)} selected` : `${KIND_NAMES[kind]}s`}
      actions={selected && <SelectionActions kind={kind} items={chosen} onDone={stopSelecting} />}
      headerActions={
        selected ? (
          <>
            <HeaderButton
              label={allChosen ? 'None' : 'Select all'}
              onPress={() =>
                setSelected(new Set(allChosen ? [] : [...chosen, ...shown].map(({ id }) => id)))
              }
            />
            <HeaderButton label="Done" onPress={stopSelecting} />
          </>
        ) : (
          <>
            <HeaderButton
              label="Import"
              icon="document-attach-outline"
              onPress={transfer.pickFile}
            />
            {items.length > 0 && (
              <HeaderButton
                label="Select"
                icon="checkmark-circle-outline"
                onPress={() => setSelected(new Set())}
              />
            )}
          </>
        )
      }
    >
      {!ready || (items.length > 0 && inOrder.length === 0) ? (
        <Loading label={`Reading your ${kind}s…`} />
      ) : items.length === 0 ? (
        <Page>{empty}</Page>
      ) : (
        <>
          <ListFilters
            {...{ kind, filter, order, counts, total }}
            onOrder={setOrder}
            onFilter={(change) => setFilter({ ...filter, ...change })}
          />
          <List
            key={order}
            data={shown}
            renderItem={({ item }) => (
              <ItemRow
                item={item}
                from={origin}
                checked={selected?.has(item.id)}
                onPress={selected ? toggle : open}
              />
            )}
            ItemSeparatorComponent={Divider}
            ListEmptyComponent={
              <StateView icon="funnel-outline" title={`No ${kind}s match`}>
                <Button label="Clear the filter" onPress={() => setFilter(NO_FILTER)} />
              </StateView>
            }
          />
        </>
      )}
    </Screen>
  );
}
