import {
  CircleLayer,
  FillLayer,
  LineLayer,
  RasterLayer,
  RasterSource,
  ShapeSource,
  SymbolLayer,
} from '@rnmapbox/maps';
import { memo, type ComponentType } from 'react';
import type { SceneLayer, ScenePart, Slot } from '@/lib/map/scene';
import { anchorId } from './style';

type LayerProps = Omit<LineLayer['props'], 'style' | 'children'> & { style: object };

const LAYERS = {
  raster: RasterLayer,
  fill: FillLayer,
  line: LineLayer,
  circle: CircleLayer,
  symbol: SymbolLayer,
};

const camelCase = (name: string) => name.replace(/-./g, (dashed) => dashed[1].toUpperCase());

const Layer = memo(function Layer({ layer, under }: { layer: SceneLayer; under: string }) {
  const Drawn = LAYERS[layer.type] as ComponentType<LayerProps>;
  const properties = Object.entries({ ...layer.layout, ...layer.paint });
  return (
    <Drawn
      id={layer.id}
      sourceID={layer.source}
      belowLayerID={under}
      filter={layer.filter as LayerProps['filter']}
      minZoomLevel={layer.minzoom}
      maxZoomLevel={layer.maxzoom}
      style={Object.fromEntries(properties.map(([name, value]) => [camelCase(name), value]))}
    />
  );
});

/** Rendering a shape source serializes all its data, so an unchanged part must not render. */
export const Part = memo(function Part({ slot, part }: { slot: Slot; part: ScenePart }) {
  return Object.entries(part.sources).map(([id, source]) => {
    const layers = part.layers.flatMap((layer, index) =>
      layer.source === id ? (
        <Layer key={layer.id} layer={layer} under={anchorId(slot, index)} />
      ) : (
        []
      ),
    );
    return source.type === 'geojson' ? (
      <ShapeSource key={id} id={id} shape={source.data}>
        {layers}
      </ShapeSource>
    ) : (
      <RasterSource
        key={id}
        id={id}
        tileUrlTemplates={source.tiles}
        tileSize={source.tileSize}
        minZoomLevel={source.minzoom}
        maxZoomLevel={source.maxzoom}
      >
        {layers}
      </RasterSource>
    );
  });
});
