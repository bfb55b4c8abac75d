import { BLANK_COLOR } from '@/lib/map/mapView';
import { SLOTS, type Slot } from '@/lib/map/scene';
import { GLYPHS_URL } from './glyphs';

/** The most layers that one part of the scene may have. */
const ANCHORS_PER_SLOT = 10;

export const anchorId = (slot: Slot, index: number) => `anchor-${slot}-${index}`;

/**
 * The map stacks layers in the order in which they mount, unless each names a layer to go under.
 * So the style holds a hidden anchor for every place in every slot, and those never come or go.
 */
const anchors = SLOTS.flatMap((slot) =>
  Array.from({ length: ANCHORS_PER_SLOT }, (_, index) => ({
    id: anchorId(slot, index),
    type: 'background',
    layout: { visibility: 'none' },
  })),
);

export const EMPTY_STYLE = JSON.stringify({
  version: 8,
  glyphs: GLYPHS_URL,
  sources: {},
  layers: [
    { id: 'blank', type: 'background', paint: { 'background-color': BLANK_COLOR } },
    ...anchors,
  ],
});
