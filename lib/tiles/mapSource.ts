export const MAP_SOURCES = ['topo', 'hybrid'] as const;
export type MapSource = (typeof MAP_SOURCES)[number];

export const SOURCE_NAMES: Record<MapSource, string> = { topo: 'Topo', hybrid: 'Hybrid' };

export const otherSource = (source: MapSource): MapSource =>
  source === 'topo' ? 'hybrid' : 'topo';
