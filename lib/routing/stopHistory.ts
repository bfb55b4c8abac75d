import type { Stop } from './route';

export const MOST_STOPS = 99;

interface StopHistory {
  stops: readonly Stop[];
  /** The stops before each edit, latest last. */
  earlier: readonly (readonly Stop[])[];
}

export type StopEdit =
  | { kind: 'add'; stop: Stop }
  | { kind: 'move'; index: number; stop: Stop }
  | { kind: 'remove'; index: number }
  | { kind: 'outAndBack' | 'closeLoop' | 'clear' | 'undo' };

export const NO_STOPS: StopHistory = { stops: [], earlier: [] };

function applied(stops: readonly Stop[], edit: StopEdit): readonly Stop[] {
  switch (edit.kind) {
    case 'add':
      return [...stops, edit.stop];
    case 'move':
      return stops.map((stop, index) => (index === edit.index ? edit.stop : stop));
    case 'remove':
      return stops.filter((_, index) => index !== edit.index);
    case 'outAndBack': {
      // A stop says how the leg that ends at it runs, so on the way back that moves along one.
      const back = stops
        .slice(0, -1)
        .map((stop, index) => ({ ...stop, straight: stops[index + 1].straight }));
      return [...stops, ...back.reverse()];
    }
    case 'closeLoop':
      return [...stops, { ...stops[0], straight: stops[stops.length - 1].straight }];
    default:
      return [];
  }
}

/** The point editing that Measure and the planner share. */
export function editStops(history: StopHistory, edit: StopEdit): StopHistory {
  const { stops, earlier } = history;
  if (edit.kind === 'undo')
    return { stops: earlier[earlier.length - 1] ?? stops, earlier: earlier.slice(0, -1) };
  const next = applied(stops, edit);
  return next.length > MOST_STOPS ? history : { stops: next, earlier: [...earlier, stops] };
}
