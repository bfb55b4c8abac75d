import type { MapSource } from '@/lib/tiles/mapSource';
import type { Tile } from '@/lib/tiles/tileService';
import { cellsAround } from './cells';
import { paintGround, TILE_PIXELS } from './paintGround';
import { ORIGIN, WORLD_M, type Xy } from './terrain';

const PRINT = {
  topo: { line: '#3B3B3B', water: '#1F6FA8', halo: 'rgba(255, 255, 255, 0.8)' },
  hybrid: { line: '#FFFFFF', water: '#BFE3FF', halo: 'rgba(0, 0, 0, 0.6)' },
};

async function drawTile(source: MapSource, { z, x, y }: Tile): Promise<ArrayBuffer> {
  const tileM = WORLD_M / 2 ** z;
  const corner: Xy = [x * tileM - ORIGIN[0], y * tileM - ORIGIN[1]];
  const canvas = new OffscreenCanvas(TILE_PIXELS, TILE_PIXELS);
  const pen = canvas.getContext('2d', {
    willReadFrequently: true,
  }) as OffscreenCanvasRenderingContext2D;
  pen.putImageData(
    new ImageData(paintGround(source, corner, tileM / TILE_PIXELS), TILE_PIXELS),
    0,
    0,
  );

  const print = PRINT[source];
  const pixelOf = (xy: Xy) =>
    xy.map((meters, axis) => ((meters - corner[axis]) / tileM) * TILE_PIXELS) as Xy;
  const cells = z >= 13 ? [...cellsAround(corner, [corner[0] + tileM, corner[1] + tileM])] : [];

  Object.assign(pen, {
    strokeStyle: print.line,
    lineWidth: z > 13 ? 1.3 : 0.9,
    lineJoin: 'round',
    textAlign: 'center',
  });
  pen.setLineDash([5, 3]);
  for (const { line } of cells.flatMap((cell) => cell.trails))
    pen.stroke(new Path2D(`M${line.map(pixelOf).join(' ')}`));

  pen.setLineDash([]);
  Object.assign(pen, { strokeStyle: print.halo, lineWidth: 3, font: 'italic 12px Georgia, serif' });
  for (const { xy, name, kind } of cells.flatMap((cell) => cell.landmarks)) {
    if (kind !== 'Summit' && kind !== 'Lake') continue;
    const [left, top] = pixelOf(xy);
    pen.fillStyle = kind === 'Lake' ? print.water : print.line;
    if (kind === 'Summit') pen.fill(new Path2D(`M${left} ${top - 4}l4 7h-8z`));
    pen.strokeText(name, left, top - 16);
    pen.fillText(name, left, top - 16);
  }
  return (await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.88 })).arrayBuffer();
}

self.onmessage = async ({ data, ports }: MessageEvent<{ source: MapSource; tile: Tile }>) =>
  ports[0].postMessage(await drawTile(data.source, data.tile));
