import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { useApp, useSetting } from '@/components/app/context';
import { useScenePart } from '@/components/map/hooks';
import { areaOutlinesPart } from '@/lib/areas/areaScene';

export function AreaOutlines() {
  const { state } = useApp().library;
  const shown = useSetting('showAreaOutlines');
  // By id, since an area's shape never changes while its record does with every few tiles.
  const ids = useStore(
    state,
    useShallow(({ areas }) => (shown ? areas.all().map(({ id }) => id) : [])),
  );
  useScenePart(
    'areaOutlines',
    useMemo(
      () => areaOutlinesPart(ids.flatMap((id) => state.getState().areas.get(id) ?? [])),
      [ids, state],
    ),
  );
  return null;
}
