import { Images, MapView, type MapState } from '@rnmapbox/maps';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import type { MapViewProps } from '@/lib/map/mapView';
import { SLOTS } from '@/lib/map/scene';
import { MovingCamera } from './MovingCamera';
import { Part } from './Part';
import { EMPTY_STYLE } from './style';
import { useMapbox } from './useMapbox';

const toLatLon = ([lon, lat]: number[]) => ({ lat, lon });

export function PhoneMap(props: MapViewProps) {
  const { scene, onCameraChange } = props;
  // The map subscribes to its native events again whenever this changes.
  const cameraChanged = useCallback(
    ({ properties: { center, zoom, heading }, gestures }: MapState) =>
      onCameraChange({ ...toLatLon(center), zoom, bearing: heading }, gestures.isGestureActive),
    [onCameraChange],
  );
  if (!useMapbox(props.glyphs)) return null;

  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleJSON={EMPTY_STYLE}
      projection="mercator"
      pitchEnabled={false}
      compassEnabled={false}
      scaleBarEnabled={false}
      // Mapbox's terms ask for its logo and its info button.
      logoPosition={{ left: 12, bottom: props.footerTop }}
      attributionPosition={{ left: 100, bottom: props.footerTop }}
      onCameraChanged={cameraChanged}
      onPress={({ geometry }) => props.onPress(toLatLon(geometry.coordinates))}
      onLongPress={({ geometry }) => props.onLongPress(toLatLon(geometry.coordinates))}
    >
      <MovingCamera initialCamera={props.initialCamera} move={props.move} />
      <Images images={props.images} />
      {SLOTS.map((slot) => {
        const part = scene[slot];
        return part && <Part key={slot} slot={slot} part={part} />;
      })}
    </MapView>
  );
}
