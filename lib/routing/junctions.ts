import { closestOnLine } from '@/lib/geo/closestOnLine';
import { boundsOf, padded } from '@/lib/geo/bbox';
import { stopIfCanceled } from '@/lib/system/attempts';
import { createPacer } from '@/lib/system/pacer';
import type { LineIndex, Stretch } from '@/lib/trails/lineIndex';

/** Survey lines that should meet often miss by a few meters. */
const BRIDGE_M = 15;
const EDGE = 1e-9;

/** A way from one position to another that is on no line: nothing at a crossing, or a bridge. */
type Link = [from: number, to: number, meters: number];

function addCrossings(xy: number[], a: Stretch, b: Stretch, links: Link[]) {
  const [west, south, east, north] = b.box;
  for (let i = a.first; i < a.last; i++) {
    const x = xy[2 * i];
    const y = xy[2 * i + 1];
    const x2 = xy[2 * i + 2];
    const y2 = xy[2 * i + 3];
    if ((x < west && x2 < west) || (x > east && x2 > east)) continue;
    if ((y < south && y2 < south) || (y > north && y2 > north)) continue;
    // A step always touches the next one of its own line.
    for (let j = Math.max(b.first, i + 2); j < b.last; j++) {
      const dx = xy[2 * j + 2] - xy[2 * j];
      const dy = xy[2 * j + 3] - xy[2 * j + 1];
      const apartX = xy[2 * j] - x;
      const apartY = xy[2 * j + 1] - y;
      const turn = (x2 - x) * dy - (y2 - y) * dx;
      const onA = (apartX * dy - apartY * dx) / turn;
      if (!(onA >= -EDGE && onA <= 1 + EDGE)) continue;
      const onB = (apartX * (y2 - y) - apartY * (x2 - x)) / turn;
      if (onB >= -EDGE && onB <= 1 + EDGE) links.push([i + within(onA), j + within(onB), 0]);
    }
  }
}

const within = (share: number) => Math.min(1, Math.max(0, share));

function addBridges(lines: LineIndex, end: number, links: Link[]) {
  const point = lines.pointAt(end);
  for (const { first, last } of lines.stretchesIn(padded(boundsOf([point]), BRIDGE_M))) {
    const { position, offM } = closestOnLine(lines.xy, first, last, point);
    if (offM > BRIDGE_M || position === end) continue;
    // Where a stretch is nearest at a seam, its neighbor is nearer still or gives the same link.
    const seam = (at: number) => position === at && lines.lineAt(at - 1) === lines.lineAt(at + 1);
    const beside =
      seam(first) || seam(last) ? closestOnLine(lines.xy, position - 1, position + 1, point) : null;
    if (!(beside && beside.offM < offM - 1e-6)) links.push([end, position, offM]);
  }
}

/** Where lines cross or meet, and where one ends just short of another. */
export async function findLinks(lines: LineIndex, signal: AbortSignal): Promise<Link[]> {
  const links: Link[] = [];
  const pace = createPacer();
  for (const [count, stretch] of lines.stretches.entries()) {
    for (const other of lines.stretchesIn(stretch.box)) {
      if (other.first >= stretch.first) addCrossings(lines.xy, stretch, other, links);
    }
    if (count % 16 === 0) await pace();
    stopIfCanceled(signal);
  }
  for (const [line, start] of lines.lineStarts.entries()) {
    addBridges(lines, start, links);
    addBridges(lines, (lines.lineStarts[line + 1] ?? lines.alongM.length) - 1, links);
    await pace();
  }
  return links;
}
