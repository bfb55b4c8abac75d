import type { Bbox } from '@/lib/geo/bbox';

export interface ElevationService {
  /**
   * Meters above sea level at the centers of `width` × `height` cells whose outer edges are
   * `bbox`: north row first, west to east, NaN where there is no data.
   */
  grid(bbox: Bbox, width: number, height: number, signal: AbortSignal): Promise<Float32Array>;
}
