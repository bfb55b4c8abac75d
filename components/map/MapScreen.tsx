import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useApp, useMapState } from '@/components/app/context';
import { AreaOutlines } from '@/components/areas/AreaOutlines';
import { FlagMarkers } from '@/components/flags/FlagMarkers';
import { PositionMarker } from '@/components/position/PositionMarker';
import { RecordingLine } from '@/components/recording/RecordingLine';
import { TrailLines } from '@/components/trails/TrailLines';
import { LAYOUT } from '@/components/ui/theme';
import { clamp } from '@/lib/geo/bbox';
import { linkedPlace } from '@/lib/map/links';
import { WALKING_ZOOM } from '@/lib/map/mapControl';
import { MAX_ZOOM, MIN_ZOOM } from '@/lib/map/mapView';
import { BaseMap } from './BaseMap';
import { MapCanvas } from './MapCanvas';
import { MapControls } from './MapControls';
import { ToolSheets } from './ToolSheets';
import { UtmGrid } from './UtmGrid';

/** Each part follows its own state, so none needs to be drawn again when the route changes. */
export const MapScreen = () => PARTS;

const PARTS = (
  <View style={[LAYOUT.fill, { overflow: 'hidden' }]}>
    <LinkedView />
    <MapStatusBar />
    <BaseMap />
    <UtmGrid />
    <AreaOutlines />
    <TrailLines />
    <RecordingLine />
    <FlagMarkers />
    <PositionMarker />
    <MapCanvas />
    <MapControls />
    <ToolSheets />
  </View>
);

/** `?lat=&lon=&zoom=` centers the map once. Left in place, it would undo every later move. */
function LinkedView() {
  const { map } = useApp();
  const { lat, lon, zoom } = useLocalSearchParams<{ lat?: string; lon?: string; zoom?: string }>();
  useEffect(() => {
    const at = linkedPlace(lat, lon);
    if (!at) return;
    map.show({ at, zoom: clamp(Number(zoom) || WALKING_ZOOM, MIN_ZOOM, MAX_ZOOM) }, 0);
    const clearing = setTimeout(
      () => router.setParams({ lat: undefined, lon: undefined, zoom: undefined }),
      0,
    );
    return () => clearTimeout(clearing);
  }, [map, lat, lon, zoom]);
  return null;
}

/** The map runs under the clock, and is light or dark by its source rather than by the theme. */
function MapStatusBar() {
  const source = useMapState((state) => state.source);
  return useIsFocused() ? <StatusBar style={source === 'topo' ? 'dark' : 'light'} /> : null;
}
