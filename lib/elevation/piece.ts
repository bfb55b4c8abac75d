import { exactBoxes } from '@/lib/areas/ground';
import type { Ground } from '@/lib/areas/area';
import { clamp, type Bbox } from '@/lib/geo/bbox';
import { bilinear } from '@/lib/geo/bilinear';
import type { LatLon } from '@/lib/geo/sphere';

/**
 * A square of 256 × 256 heights, 2^level arc-seconds apart, counted from 180° W and the north
 * pole. Neighbors repeat each other's edge, so any point needs only one piece. Areas share them.
 */
interface Piece {
  level: number;
  column: number;
  row: number;
}

export const ELEVATION_FOLDER = 'elevation';
export const PIECE_NODES = 256;
export const PIECE_BYTES = 2 * PIECE_NODES ** 2;
const STEPS = PIECE_NODES - 1;
const PIECES_PER_AREA = 128;

/** A height is stored in 16 bits as fifths of a meter above this depth; 0 means no data. */
const FLOOR_M = 600;

const stepDeg = (level: number) => 2 ** level / 3600;

export const piecePath = ({ level, column, row }: Piece) =>
  `${ELEVATION_FOLDER}/${level}/${column}-${row}.bin`;

export const pieceAt = ({ lat, lon }: LatLon, level: number): Piece => ({
  level,
  column: Math.floor((lon + 180) / stepDeg(level) / STEPS),
  row: Math.floor((90 - lat) / stepDeg(level) / STEPS),
});

/** The outer edges of the cells that have the piece's nodes at their centers. */
export function pieceBounds({ level, column, row }: Piece): Bbox {
  const step = stepDeg(level);
  const west = (column * STEPS - 0.5) * step - 180;
  const north = 90 - (row * STEPS - 0.5) * step;
  return [west, north - PIECE_NODES * step, west + PIECE_NODES * step, north];
}

function piecesAtLevel(boxes: Bbox[], level: number): Piece[] | null {
  const pieces = new Map<number, Piece>();
  for (const [west, south, east, north] of boxes) {
    const first = pieceAt({ lat: north, lon: west }, level);
    const last = pieceAt({ lat: south, lon: east }, level);
    for (let row = first.row; row <= last.row; row++) {
      for (let column = first.column; column <= last.column; column++) {
        pieces.set(row * 10_000 + column, { level, column, row });
        if (pieces.size > PIECES_PER_AREA) return null;
      }
    }
  }
  return [...pieces.values()];
}

const piecesByGround = new Map<string, Piece[]>();

/** An area's grid: about 30 m between heights, or as much coarser as a very large area needs. */
export function piecesOf(ground: Ground): Piece[] {
  let pieces = piecesByGround.get(ground.id) ?? null;
  for (let level = 0; !pieces; level++) pieces = piecesAtLevel(exactBoxes(ground), level);
  piecesByGround.set(ground.id, pieces);
  return pieces;
}

export function encodePiece(heightsM: Float32Array): Uint8Array {
  const view = new DataView(new ArrayBuffer(PIECE_BYTES));
  for (let at = 0; at < heightsM.length; at++) {
    view.setUint16(2 * at, Math.round((heightsM[at] + FLOOR_M) * 5) || 0, true);
  }
  return new Uint8Array(view.buffer);
}

export function heightIn(bytes: Uint8Array, piece: Piece, { lat, lon }: LatLon): number | null {
  const step = stepDeg(piece.level);
  const x = clamp((lon + 180) / step - piece.column * STEPS, 0, STEPS);
  const y = clamp((90 - lat) / step - piece.row * STEPS, 0, STEPS);
  function node(column: number, row: number) {
    const at = 2 * (row * PIECE_NODES + column);
    return bytes[at] | (bytes[at + 1] << 8) || NaN;
  }
  // At the edge of the data, the nearest height stands in for a blend.
  const fifths = bilinear(x, y, node) || node(Math.round(x), Math.round(y));
  return Number.isNaN(fifths) ? null : fifths / 5 - FLOOR_M;
}
