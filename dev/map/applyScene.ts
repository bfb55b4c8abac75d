import type { GeoJSONSource, LayerSpecification, Map as MapLibre } from 'maplibre-gl';
import type { ScenePart } from '@/lib/map/scene';

const same = (a: unknown, b: unknown) => a === b || JSON.stringify(a) === JSON.stringify(b);

/** Changes a map that shows `before` so that it shows `after`. */
export function applyScene(map: MapLibre, before: ScenePart, after: ScenePart) {
  for (const layer of before.layers) {
    if (
      !same(
        layer,
        after.layers.find(({ id }) => id === layer.id),
      )
    )
      map.removeLayer(layer.id);
  }
  for (const id of Object.keys(before.sources)) if (!after.sources[id]) map.removeSource(id);

  for (const [id, source] of Object.entries(after.sources)) {
    if (!before.sources[id]) map.addSource(id, source);
    else if (source !== before.sources[id] && source.type === 'geojson')
      map.getSource<GeoJSONSource>(id)?.setData(source.data);
  }
  // From the top down, so that the layer above each one is there to put it under.
  for (let at = after.layers.length - 1; at >= 0; at--) {
    const layer = after.layers[at];
    if (!map.getLayer(layer.id))
      map.addLayer(layer as LayerSpecification, after.layers[at + 1]?.id);
  }
}
