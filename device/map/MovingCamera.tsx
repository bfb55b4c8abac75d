import { Camera } from '@rnmapbox/maps';
import { useEffect, useRef, useState } from 'react';
import { MAX_ZOOM, MIN_ZOOM, type MapViewProps } from '@/lib/map/mapView';

type Props = Pick<MapViewProps, 'initialCamera' | 'move'>;

const stopAt = ({ lat, lon, zoom, bearing }: Props['initialCamera']) => ({
  centerCoordinate: [lon, lat],
  zoomLevel: zoom,
  heading: bearing,
});

export function MovingCamera({ initialCamera, move }: Props) {
  const camera = useRef<Camera>(null);
  const [opening] = useState(() => stopAt(move?.to ?? initialCamera));

  // As props, a move back to where the last one went would be no change, and would not be made.
  useEffect(() => {
    if (!move) return;
    camera.current?.setCamera({
      ...stopAt(move.to),
      // iOS lacks the mode 'none', and would fly.
      animationMode: move.durationMs > 0 ? 'easeTo' : 'moveTo',
      animationDuration: move.durationMs,
    });
  }, [move]);

  return (
    <Camera
      ref={camera}
      defaultSettings={opening}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
    />
  );
}
