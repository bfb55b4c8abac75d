import type { Map as MapLibre, MapMouseEvent, MapTouchEvent } from 'maplibre-gl';
import type { LatLon } from '@/lib/geo/sphere';

const LONG_PRESS_MS = 500;

/** Tells taps from long presses, which maplibre does not. A right click is a long press too. */
export function watchPresses(map: MapLibre, onPress: (at: LatLon, long: boolean) => void) {
  let holding: ReturnType<typeof setTimeout> | undefined;
  let answered = false;
  const release = () => clearTimeout(holding);

  function press({ lngLat }: MapMouseEvent | MapTouchEvent, long: boolean) {
    release();
    if (!answered) onPress({ lat: lngLat.lat, lon: lngLat.wrap().lng }, long);
    answered = true;
  }

  for (const name of ['mousedown', 'touchstart'] as const) {
    map.on(name, (event) => {
      release();
      answered = false;
      holding = setTimeout(() => press(event, true), LONG_PRESS_MS);
    });
  }
  for (const name of [
    'mouseup',
    'mouseout',
    'touchend',
    'touchcancel',
    'dragstart',
    'rotatestart',
  ] as const)
    map.on(name, release);
  map.on('zoomstart', (event) => event.originalEvent && release());
  map.on('click', (event) => press(event, false));
  map.on('contextmenu', (event) => press(event, true));
}
