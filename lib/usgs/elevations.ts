import type { ElevationService } from '@/lib/elevation/elevationService';
import type { Bbox } from '@/lib/geo/bbox';
import { between } from '@/lib/geo/bilinear';
import { withDeadline, withRetries } from '@/lib/system/attempts';
import { serviceUrl, withQuery } from './hosts';

const TIMEOUT_MS = 90_000;

/** Little-endian floats, north row first, then perhaps a mask with a set bit for each valid one. */
export function readGrid(body: ArrayBuffer, count: number): Float32Array {
  if (body.byteLength < 4 * count) throw new Error('The elevation grid came short');
  const values = new DataView(body);
  const mask = new Uint8Array(body, 4 * count);
  if (mask.length > 0 && mask.length < count / 8) throw new Error('The elevation grid came short');
  const heights = new Float32Array(count);
  for (let at = 0; at < count; at++) {
    const height = values.getFloat32(4 * at, true);
    const valid = mask.length === 0 || (mask[at >> 3] << (at & 7)) & 0x80;
    heights[at] = valid && height >= -500 && height <= 9000 ? height : NaN;
  }
  return heights;
}

export function createUsgsElevations(host: string, retryMs?: number): ElevationService {
  const service = serviceUrl(host, '3DEPElevation', 'ImageServer');

  const whole: ElevationService['grid'] = (bbox, width, height, signal) => {
    const url = withQuery(`${service}/exportImage`, {
      bbox: bbox.join(','),
      bboxSR: 4326,
      imageSR: 4326,
      size: `${width},${height}`,
      format: 'bsq',
      pixelType: 'F32',
      interpolation: 'RSP_BilinearInterpolation',
      adjustAspectRatio: false,
      f: 'image',
    });
    const ask = async (own: AbortSignal) => {
      const response = await fetch(url, { signal: own });
      const body = await response.arrayBuffer();
      const isText = /json|html/.test(response.headers.get('Content-Type') ?? '');
      if (!response.ok || isText) throw new Error('USGS refused the elevation request');
      return readGrid(body, width * height);
    };
    return withRetries(signal, () => withDeadline(TIMEOUT_MS, signal, ask), retryMs);
  };

  /** A time-out can be replayed from the server's cache, so a piece that fails is asked anew. */
  const inHalves: ElevationService['grid'] = async (bbox, width, height, signal) => {
    const [west, south, east, north] = bbox;
    const topRows = height >> 1;
    const middle = between(north, south, topRows / height);
    const top: Bbox = [west, middle, east, north];
    const bottom: Bbox = [west, south, east, middle];
    const heights = new Float32Array(width * height);
    heights.set(await whole(top, width, topRows, signal));
    heights.set(await whole(bottom, width, height - topRows, signal), width * topRows);
    return heights;
  };

  return { grid: (...request) => whole(...request).catch(() => inHalves(...request)) };
}
