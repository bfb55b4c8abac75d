import 'maplibre-gl/dist/maplibre-gl.css';
import { Asset } from 'expo-asset';
import { addProtocol, Map as MapLibre } from 'maplibre-gl';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { MAX_ZOOM, MIN_ZOOM, type MapViewProps } from '@/lib/map/mapView';
import { flatten } from '@/lib/map/scene';
import type { Camera } from '@/lib/map/viewport';
import { applyScene } from './applyScene';
import { watchPresses } from './presses';
import { addTileProtocols } from './protocols';

addTileProtocols();

const optionsFor = ({ lat, lon, zoom, bearing }: Camera) => ({
  center: { lat, lng: lon },
  zoom,
  bearing,
});

/** Draws the scene in a browser, where @rnmapbox/maps cannot. It never reaches a phone. */
export function BrowserMap(props: MapViewProps) {
  const { scene, move } = props;
  const element = useRef<HTMLDivElement>(null);
  const shown = useRef(flatten({}));
  const [map, setMap] = useState<MapLibre>();
  const latest = useEffectEvent(() => props);

  useEffect(() => {
    const { glyphs, images, initialCamera } = latest();
    // Fetched at once, as a phone has them with no connection.
    const ranges = new Map(
      Object.entries(glyphs).map(([range, asset]) => [
        range,
        fetch(Asset.fromModule(asset).uri).then((reply) => reply.arrayBuffer()),
      ]),
    );
    addProtocol('glyphs', async ({ url }) => ({
      data: (await ranges.get(url.split('/').pop() ?? ''))?.slice(0) ?? new ArrayBuffer(0),
    }));

    const made = new MapLibre({
      ...optionsFor(initialCamera),
      container: element.current as HTMLElement,
      style: { version: 8, glyphs: 'glyphs://{fontstack}/{range}', sources: {}, layers: [] },
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      maxPitch: 0,
      fadeDuration: 0,
      attributionControl: false,
      locale: { 'Map.Title': 'Topographic view' },
    });
    made.on('move', ({ originalEvent }) => {
      const { lat, lng } = made.getCenter();
      latest().onCameraChange(
        { lat, lon: lng, zoom: made.getZoom(), bearing: made.getBearing() },
        originalEvent !== undefined,
      );
    });
    // A tile that cannot be had is left blank, as on a phone.
    made.on('error', (event) => 'tile' in event || console.error(event.error));
    watchPresses(made, (at, long) => (long ? latest().onLongPress(at) : latest().onPress(at)));

    const pictures = Object.entries(images).map(async ([name, asset]) => ({
      name,
      ...(await made.loadImage(Asset.fromModule(asset).uri)),
    }));
    made.on('style.load', async () => {
      for (const { name, data } of await Promise.all(pictures)) made.addImage(name, data);
      shown.current = flatten({});
      setMap(made);
    });
    Object.assign(window, { hachureMap: made });
    return () => made.remove();
  }, []);

  useLayoutEffect(() => {
    if (!map) return;
    const [before, after] = [shown.current, flatten(scene)];
    shown.current = after;
    // maplibre throws if a source goes in the very microtask in which it starts to load a tile.
    queueMicrotask(() => applyScene(map, before, after));
  }, [map, scene]);

  useLayoutEffect(() => {
    if (move) map?.easeTo({ ...optionsFor(move.to), duration: move.durationMs });
  }, [map, move]);

  return <div ref={element} style={{ position: 'absolute', inset: 0, zIndex: 0 }} />;
}
