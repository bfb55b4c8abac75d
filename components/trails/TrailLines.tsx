import { useEffect, useMemo, useState } from 'react';
import { useApp, useLibrary, useMapState, useSetting } from '@/components/app/context';
import { useMapPress, useScenePart } from '@/components/map/hooks';
import { createTrailDrawer, trailNear, type DrawnTrail } from '@/lib/trails/drawnTrails';
import { trailsPart } from '@/lib/trails/trailScene';

export function TrailLines() {
  const { library, tools } = useApp();
  const trails = useLibrary('trails');
  const types = useLibrary('types');
  const hidden = useSetting('hiddenTypeIds');
  const surroundings = useMapState((state) => state.surroundings);
  const [draw] = useState(() => createTrailDrawer(library));
  const [drawn, setDrawn] = useState<DrawnTrail[]>([]);

  useEffect(() => {
    const controller = new AbortController();
    const shown = trails.all().filter(({ typeId }) => !hidden.includes(typeId));
    void draw(shown, surroundings, controller.signal, setDrawn);
    return () => controller.abort();
  }, [draw, trails, hidden, surroundings]);
  useScenePart(
    'trails',
    useMemo(() => trailsPart(drawn, types), [drawn, types]),
  );

  useMapPress('trails', (tappedAt, reachM) => {
    const trail = trailNear(drawn, tappedAt, reachM);
    if (trail) tools.open({ kind: 'trail', trailId: trail.id, tappedAt });
    return trail !== undefined;
  });
  return null;
}
