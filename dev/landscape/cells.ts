import type { Landmark } from '@/lib/features/featureService';
import { wordFor } from './names';
import { chance, groundAt, toPlace, wave, type Ground, type Xy } from './terrain';

// The country is cut into square cells. Each has a trail junction, trails to its east and south
// neighbors, and the landmarks that its ground happens to hold.

const CELL_M = 1900;
const STATIONS = 18;
const LANES = 17;
const LANE_M = 55;

interface SampleTrail {
  id: string;
  name: string;
  bike: boolean;
  line: Xy[];
}

export interface Cell {
  trails: SampleTrail[];
  landmarks: (Landmark & { xy: Xy })[];
}

/** Climbs from `start` to the nearby place that scores highest. */
function bestNear(start: Xy, firstStepM: number, score: (ground: Ground) => number): Xy {
  let [best, top] = [start, score(groundAt(...start))];
  for (let stepM = firstStepM; stepM > 4; stepM *= 0.72) {
    const [x, y] = best;
    for (let turn = 0; turn < 6.28; turn += 0.785) {
      const next: Xy = [x + stepM * Math.cos(turn), y + stepM * Math.sin(turn)];
      const value = score(groundAt(...next));
      if (value > top) [best, top] = [next, value];
    }
  }
  return best;
}

function junctionOf(column: number, row: number): Xy {
  const wanted: Xy = [
    (column + 0.5 * chance(column, row, 1)) * CELL_M,
    (row + 0.5 * chance(column, row, 2)) * CELL_M,
  ];
  return bestNear(wanted, 200, ({ lake }) => Math.min(0.015, -lake));
}

/** The gentlest dry way between two junctions, rounded off and given a footpath's wiggle. */
function wayBetween(from: Xy, to: Xy): Xy[] {
  const [dx, dy] = [to[0] - from[0], to[1] - from[1]];
  const across = LANE_M / Math.hypot(dx, dy);
  type Step = { xy: Xy; heightM: number; cost: number; before?: Step };
  let steps: Step[] = [{ xy: from, heightM: groundAt(...from).heightM, cost: 0 }];
  for (let station = 1; station <= STATIONS; station++) {
    const lanes =
      station < STATIONS ? Array.from({ length: LANES }, (_, lane) => lane - (LANES >> 1)) : [0];
    steps = lanes.map((lane) => {
      const share = station / STATIONS;
      const xy: Xy =
        share < 1
          ? [from[0] + dx * share - dy * lane * across, from[1] + dy * share + dx * lane * across]
          : to;
      const { heightM, lake } = groundAt(...xy);
      return steps
        .map((before) => {
          const runM = Math.hypot(xy[0] - before.xy[0], xy[1] - before.xy[1]);
          const cost =
            before.cost +
            runM +
            (45 * (heightM - before.heightM) ** 2) / runM +
            (lake > -0.01 ? 5000 : 0);
          return { xy, heightM, cost, before };
        })
        .reduce((best, step) => (step.cost < best.cost ? step : best));
    });
  }

  let line: Xy[] = [];
  for (let step: Step | undefined = steps[0]; step; step = step.before) line.unshift(step.xy);
  for (let round = 0; round < 2; round++) {
    const corners = line;
    const cut = corners
      .slice(1)
      .flatMap(([x, y], at) =>
        [0.75, 0.25].map((share): Xy => [
          x + (corners[at][0] - x) * share,
          y + (corners[at][1] - y) * share,
        ]),
      );
    line = [
      from,
      ...cut.map(([x, y]): Xy => [x + 4 * wave(x, y, 140), y + 4 * wave(x, y, 160)]),
      to,
    ];
  }
  return line;
}

function trailsOf(column: number, row: number): SampleTrail[] {
  const nearHome = Math.abs(column) < 2 && Math.abs(row) < 2;
  const ways = [
    {
      way: 'east',
      to: junctionOf(column + 1, row),
      name: `${wordFor(Math.floor(column / 3), row, 3)} Trail`,
      bike: row % 2 !== 0,
    },
    {
      way: 'south',
      to: junctionOf(column, row + 1),
      name: `${wordFor(column, Math.floor(row / 3), 4)} Ridge Trail`,
      bike: false,
    },
  ];
  return ways
    .filter((_, at) => nearHome || chance(column, row, 5 + at) < 0.7)
    .map(({ way, to, ...use }) => ({
      ...use,
      id: `sample-${column}-${row}-${way}`,
      line: wayBetween(junctionOf(column, row), to),
    }));
}

function landmarksOf(column: number, row: number): Cell['landmarks'] {
  const landmarks: Cell['landmarks'] = [];
  function add(xy: Xy, kind: string, suffix: string, type: string) {
    const name = `${wordFor(column, row, suffix.charCodeAt(0))} ${suffix}`;
    landmarks.push({
      ...toPlace(xy),
      xy,
      id: `sample-${column}-${row}-${suffix}`,
      name,
      kind,
      typeId: `flag-${type}`,
    });
  }
  const isHere = ([x, y]: Xy) =>
    Math.floor(x / CELL_M) === column && Math.floor(y / CELL_M) === row;
  const middle: Xy = [(column + 0.5) * CELL_M, (row + 0.5) * CELL_M];

  const top = bestNear(middle, 700, (ground) => ground.heightM);
  if (isHere(top)) add(top, 'Summit', 'Peak', 'summit');
  const deep = bestNear(middle, 600, (ground) => ground.lake + 0.6 * Math.abs(ground.river));
  if (isHere(deep) && groundAt(...deep).lake > 0.015) add(deep, 'Lake', 'Lake', 'water');

  const luck = column === 0 && row === 0 ? 0 : chance(column, row, 9);
  const [x, y] = junctionOf(column, row);
  if (luck < 0.1) add([x - 70, y - 40], 'Trailhead', 'Trailhead', 'trailhead');
  else if (luck < 0.3) add([x, y], 'Campground', 'Camp', 'campsite');
  else if (luck < 0.42) add([x, y], 'Spring', 'Spring', 'water');
  else if (luck < 0.5) add([x, y], 'Shelter', 'Hut', 'shelter');
  return landmarks;
}

const cells = new Map<string, Cell>();

export function cellAt(column: number, row: number): Cell {
  const key = `${column},${row}`;
  const cell = cells.get(key) ?? {
    trails: trailsOf(column, row),
    landmarks: landmarksOf(column, row),
  };
  cells.set(key, cell);
  return cell;
}

/** The cells whose trails or landmarks may reach the ground between two corners. */
export function* cellsAround([left, top]: Xy, [right, bottom]: Xy): Iterable<Cell> {
  for (let row = Math.floor(top / CELL_M - 1.7); row <= bottom / CELL_M + 0.5; row++) {
    for (let column = Math.floor(left / CELL_M - 1.7); column <= right / CELL_M + 0.5; column++)
      yield cellAt(column, row);
  }
}
