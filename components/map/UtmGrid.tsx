import { useMemo } from 'react';
import { useMapState, useSetting } from '@/components/app/context';
import { utmGridPart } from '@/lib/coordinates/utmGrid';
import { useScenePart } from './hooks';

export function UtmGrid() {
  const shown = useSetting('showUtmGrid');
  const surroundings = useMapState((state) => (shown ? state.surroundings : null));
  useScenePart(
    'utmGrid',
    useMemo(() => surroundings && utmGridPart(surroundings), [surroundings]),
  );
  return null;
}
