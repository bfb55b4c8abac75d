import FlatQueue from 'flatqueue';
import { lastAtMost } from '@/lib/geo/search';
import { distanceM, type LatLon } from '@/lib/geo/sphere';
import { createPacer } from '@/lib/system/pacer';
import type { LineIndex } from '@/lib/trails/lineIndex';
import { findLinks } from './junctions';

const START = -1;
const GOAL = -2;

/** Lines joined into a graph. Its nodes are the positions at which links leave them, in order. */
export async function buildNetwork(lines: LineIndex, signal: AbortSignal) {
  const links = await findLinks(lines, signal);
  const pace = createPacer();
  const exits = new Map<number, [to: number, meters: number][]>();
  for (const [count, [a, b, meters]] of links.entries()) {
    // Where two lines end together, the link is found as a crossing and from each end.
    if (!exits.get(a)?.some(([to]) => to === b)) {
      if (!exits.get(a)?.push([b, meters])) exits.set(a, [[b, meters]]);
      if (!exits.get(b)?.push([a, meters])) exits.set(b, [[a, meters]]);
    }
    if (count % 1024 === 0) await pace();
  }
  const positions = Float64Array.from(exits.keys()).sort();
  const nodes: (LatLon & {
    line: number;
    alongM: number;
    exits: [node: number, meters: number][];
  })[] = [];
  for (const position of positions) {
    const { lat, lon } = lines.pointAt(position);
    const ways = exits.get(position) ?? [];
    for (const way of ways) way[0] = lastAtMost(positions, way[0]);
    const node = {
      lat,
      lon,
      line: lines.lineAt(position),
      alongM: lines.metersAt(position),
      exits: ways,
    };
    if (nodes.push(node) % 512 === 0) await pace();
  }

  /** The nodes next to a position on its own line, each with the distance to it. */
  function nodesBeside(position: number) {
    const before = lastAtMost(positions, position);
    return new Map(
      [before, before + 1]
        .filter((node) => nodes[node]?.line === lines.lineAt(position))
        .map((node) => [node, Math.abs(nodes[node].alongM - lines.metersAt(position))]),
    );
  }

  /** By A*: the positions passed on the shortest way between two, or null if there is none. */
  function shortestWay(from: number, to: number): number[] | null {
    const target = lines.pointAt(to);
    const lastLegs = nodesBeside(to);
    // Offset by two, for the start and the goal.
    const bestM = new Float64Array(nodes.length + 2).fill(Infinity);
    const cameFrom = new Int32Array(nodes.length + 2);
    const atLeastM = new Float64Array(nodes.length);
    const done = new Uint8Array(nodes.length);
    const queue = new FlatQueue<number>();

    function reach(node: number, previous: number, meters: number) {
      if (meters >= bestM[node + 2]) return;
      bestM[node + 2] = meters;
      cameFrom[node + 2] = previous;
      const leftM = node === GOAL ? 0 : (atLeastM[node] ||= distanceM(nodes[node], target) * 0.999);
      queue.push(node, meters + leftM);
    }

    nodesBeside(from).forEach((meters, node) => reach(node, START, meters));
    if (lines.lineAt(from) === lines.lineAt(to)) {
      reach(GOAL, START, Math.abs(lines.metersAt(to) - lines.metersAt(from)));
    }
    for (let at = queue.pop(); at !== GOAL; at = queue.pop()) {
      if (at === undefined) return null;
      if (done[at]++) continue;
      const { line, alongM, exits: ways } = nodes[at];
      const soFarM = bestM[at + 2];
      if (at > 0 && nodes[at - 1].line === line)
        reach(at - 1, at, soFarM + alongM - nodes[at - 1].alongM);
      if (nodes[at + 1]?.line === line) reach(at + 1, at, soFarM + nodes[at + 1].alongM - alongM);
      for (let way = 0; way < ways.length; way++) reach(ways[way][0], at, soFarM + ways[way][1]);
      const lastLegM = lastLegs.get(at);
      if (lastLegM !== undefined) reach(GOAL, at, soFarM + lastLegM);
    }

    const way = [to];
    for (let node = GOAL; node !== START; node = cameFrom[node + 2]) {
      const previous = cameFrom[node + 2];
      if (previous === START) extend(way, from, bestM[node + 2]);
      else extend(way, positions[previous], bestM[node + 2] - bestM[previous + 2]);
    }
    return way.reverse();
  }

  /** Adds a position to a way, after the points in between unless it was reached over a link. */
  function extend(way: number[], there: number, stepM: number) {
    const here = way[way.length - 1];
    const lineM = Math.abs(lines.metersAt(here) - lines.metersAt(there));
    if (stepM + 1e-3 >= lineM && lines.lineAt(here) === lines.lineAt(there)) {
      for (let at = Math.floor(here) + 1; at < there; at++) way.push(at);
      for (let at = Math.ceil(here) - 1; at > there; at--) way.push(at);
    }
    way.push(there);
  }

  return { lines, shortestWay };
}

export type Network = Awaited<ReturnType<typeof buildNetwork>>;
