import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApp, useLibrary, useMapState } from '@/components/app/context';
import { MapHandle } from '@/components/map/MapHandle';
import { useTool } from '@/components/map/MapSheet';
import type { MaxZoom } from '@/lib/areas/area';
import { CORNERS, frameWithin, groundUnder, withCornerAt, type Frame } from '@/lib/areas/frame';
import { centerOf } from '@/lib/geo/bbox';
import { hidesMap } from '@/lib/map/framing';
import { fromScreen, toScreen } from '@/lib/map/viewport';
import { FLOATING_SHADOW, MAP_COLORS } from '@/lib/theme/tokens';
import { DownloadSheet } from './DownloadSheet';

/** Once the sheet has had this long to find its height, only the user moves the map. */
const SETTLE_MS = 300;

/** A rectangle that stays on the screen while the map moves under it, and can be reshaped. */
export function DownloadTool() {
  const { map } = useApp();
  const { onTop } = useTool();
  const areas = useLibrary('areas');
  const view = useMapState((state) => state.view);
  const covered = useMapState((state) => state.covered);
  const [maxZoom, setMaxZoom] = useState<MaxZoom>(15);
  const [dragged, setDragged] = useState<Frame>();

  // The frame gives way as the sheet grows, but not back again, or a warning could come and go.
  const [room, setRoom] = useState({ ...covered, bottom: 0 });
  if (onTop && covered.bottom > room.bottom && !hidesMap(covered, view)) setRoom(covered);
  const sheetIsUp = room.bottom > 0;
  useEffect(() => map.keepInView(true), [map]);
  useEffect(() => {
    const settling = sheetIsUp ? setTimeout(map.hold, SETTLE_MS) : undefined;
    return () => clearTimeout(settling);
  }, [map, sheetIsUp]);

  const frame = useMemo(() => frameWithin(view, room, dragged), [dragged, view, room]);
  const shapes = useMemo(
    () => [{ bbox: groundUnder(view, frame), maxZoom, strip: null }],
    [view, frame, maxZoom],
  );
  const recenter = useEffectEvent(() => map.show({ at: centerOf(shapes[0].bbox) }));
  useEffect(() => () => recenter(), []);

  let number = areas.size + 1;
  while (areas.all().some(({ name }) => name === `Area ${number}`)) number++;

  return (
    <>
      {onTop &&
        sheetIsUp &&
        CORNERS.map((corner) => (
          <MapHandle
            key={corner.name}
            label={`${corner.name} corner`}
            at={fromScreen(view, { x: frame[corner.x], y: frame[corner.y] })}
            onDrag={(to) =>
              setDragged(withCornerAt(frame, corner, toScreen(view, to), view, covered))
            }
          >
            <View style={styles.corner} />
          </MapHandle>
        ))}
      <DownloadSheet
        title="Download area"
        suggestedName={`Area ${number}`}
        shapes={shapes}
        maxZoom={maxZoom}
        onMaxZoom={setMaxZoom}
      />
    </>
  );
}

const styles = StyleSheet.create({
  corner: {
    width: 22,
    height: 22,
    borderRadius: 11,
    borderWidth: 4,
    borderColor: MAP_COLORS.accent,
    backgroundColor: MAP_COLORS.halo,
    boxShadow: FLOATING_SHADOW,
  },
});
