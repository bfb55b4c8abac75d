import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApp, useHost, useMapState } from '@/components/app/context';
import { useDropFlag } from '@/components/flags/useDropFlag';
import { wrap180, type LatLon } from '@/lib/geo/sphere';
import { BLANK_COLOR } from '@/lib/map/mapView';
import { metersPerPoint } from '@/lib/map/viewport';
import { MAP_GLYPHS, MAP_IMAGES } from './assets';
import { offerPress, useScene } from './hooks';
import { useMapFloor } from './useMapFloor';

export const FINGER_POINTS = 24;

export function MapCanvas() {
  const { MapView } = useHost();
  const { map, tools } = useApp();
  const scene = useScene();
  const move = useMapState((state) => state.move);
  const [initialCamera] = useState(() => map.state.getState().view);
  const { footerTop } = useMapFloor();
  const dropFlag = useDropFlag();

  function press({ lat, lon }: LatLon) {
    const at = { lat, lon: wrap180(lon) };
    if (!offerPress(at, FINGER_POINTS * metersPerPoint(map.state.getState().view))) tools.putAway();
  }

  return (
    <View
      style={styles.canvas}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.height > 0 && map.resized({ width: layout.width, height: layout.height })
      }
    >
      <MapView
        scene={scene}
        images={MAP_IMAGES}
        glyphs={MAP_GLYPHS}
        initialCamera={initialCamera}
        move={move}
        footerTop={footerTop}
        onCameraChange={map.cameraChanged}
        onPress={press}
        onLongPress={dropFlag}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', inset: 0, backgroundColor: BLANK_COLOR },
});
