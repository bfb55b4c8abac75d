import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { shallow, useShallow } from 'zustand/shallow';
import { useApp, useMapState, useOnline, useSetting } from '@/components/app/context';
import { baseMapPart, networkNeed, storedDepths, type NetworkNeed } from '@/lib/areas/baseMap';
import { useScenePart } from './hooks';

/** When a download ends, the network's tiles stay this long while the stored ones load under them. */
const HANDOVER_MS = 400;

function useNetworkNeed(): NetworkNeed | null {
  const { library, map } = useApp();
  const [need, setNeed] = useState<NetworkNeed | null>(null);

  useEffect(() => {
    let handover: ReturnType<typeof setTimeout>;
    function update() {
      const { source, view } = map.state.getState();
      const next = networkNeed(library.state.getState(), source, view);
      setNeed((last) => (shallow(last, next) ? last : next));
    }
    const stops = [
      map.state.subscribe(update),
      library.state.subscribe((now, before) => {
        clearTimeout(handover);
        handover = setTimeout(update, now.ready === before.ready ? HANDOVER_MS : 0);
      }),
      () => clearTimeout(handover),
    ];
    update();
    return () => stops.forEach((stop) => stop());
  }, [library, map]);

  const downloadedOnly = useSetting('downloadedOnly');
  return useOnline() && !downloadedOnly ? need : null;
}

/** The tiles: from files first, and from the network only for what the files lack. */
export function BaseMap() {
  const { downloads, services } = useApp();
  const source = useMapState((state) => state.source);
  const revision = useStore(downloads.state, (state) => state.revision);
  const depths = useStore(
    downloads.state,
    useShallow(({ areas }) => storedDepths(areas, source)),
  );
  const need = useNetworkNeed();
  const filesUrl = services.files.rootUrl;
  const networkTemplate = services.tiles.urlTemplate(source);
  useScenePart(
    'tiles',
    useMemo(
      () => baseMapPart({ source, filesUrl, depths, revision, networkTemplate, need }),
      [source, filesUrl, depths, revision, networkTemplate, need],
    ),
  );
  return null;
}
