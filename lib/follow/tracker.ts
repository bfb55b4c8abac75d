import type { Pass } from '@/lib/geo/closestOnLine';
import { distanceM, type LatLon } from '@/lib/geo/sphere';
import type { Course, Direction } from '@/lib/trails/course';

/** Guesses are weighed again each time the user has gone this far. */
const STRIDE_M = 10;
/** A part of the trail is a candidate when it is at most this much farther than the nearest. */
const SLACK_M = 30;
/** Farther than this from the trail, only its nearest point matters. */
const FAR_M = 300;
const MOST_PASSES = 12;

// Costs, all in meters of disagreement.
const LEAP = 90;
const TURN = 45;
const PER_METER_OFF = 0.5;
const AGAINST_THE_ARROWS = 12;

interface Guess {
  alongM: number;
  direction: Direction;
  cost: number;
}

/**
 * Keeps the user's place on a trail. Where the trail passes close to itself, the nearest point
 * is often the wrong one, so every nearby pass in each direction is a guess, and the one whose
 * history best explains the fixes so far is taken. With `oneWay`, the goal is always the end.
 */
export function createTracker({ line }: Course, oneWay = false) {
  let guesses: Guess[] = [];
  let weighedAt: LatLon | null = null;

  function costOf(alongM: number, direction: Direction, movedM: number) {
    if (guesses.length === 0) {
      // At first, prefer to have the most of the trail still ahead.
      const behind = (direction > 0 ? alongM : line.lengthM - alongM) / (line.lengthM || 1);
      return (
        (direction > 0 ? 0 : AGAINST_THE_ARROWS) + behind ** 4 * 2 * AGAINST_THE_ARROWS + behind
      );
    }
    let least = Infinity;
    for (const guess of guesses) {
      const surpriseM = Math.abs((alongM - guess.alongM) * direction - movedM);
      const turn = direction === guess.direction ? 0 : TURN;
      least = Math.min(least, guess.cost + Math.min(surpriseM, LEAP + surpriseM / 100) + turn);
    }
    return least;
  }

  return function locate(at: LatLon) {
    const nearest = line.nearest(at) as Pass;
    const nearby = nearest.offM > FAR_M ? [] : line.passesWithin(at, nearest.offM + SLACK_M);
    const passes = nearby.length > 0 ? nearby : [nearest];
    const movedM = weighedAt ? distanceM(weighedAt, at) : 0;
    const next = passes
      .flatMap(({ position, offM }) =>
        ([1, -1] as const).map((direction): Guess => {
          const alongM = line.metersAt(position);
          return {
            alongM,
            direction,
            cost: costOf(alongM, direction, movedM) + offM * PER_METER_OFF,
          };
        }),
      )
      .sort((a, b) => a.cost - b.cost);
    const [best] = next;
    if (nearest.offM > FAR_M) {
      guesses = guesses.slice(0, 1);
    } else if (!weighedAt || movedM >= STRIDE_M) {
      guesses = next
        .slice(0, 2 * MOST_PASSES)
        .map((guess) => ({ ...guess, cost: guess.cost - best.cost }));
      weighedAt = at;
    }
    return { alongM: best.alongM, direction: oneWay ? 1 : best.direction, nearest } as const;
  };
}
