import { createStore } from 'zustand/vanilla';
import type { LatLon } from '@/lib/geo/sphere';
import type { Place } from '@/lib/search/placeSearch';
import type { Library } from '@/lib/storage/library';

/** A sheet, drawer or mode that is open over the map. */
export type Tool =
  | { kind: 'menu' | 'layers' | 'search' | 'follow' | 'record' | 'measure' | 'plan' | 'download' }
  | { kind: 'place'; place: Place }
  | { kind: 'flag'; flagId: string }
  | { kind: 'trail'; trailId: string; tappedAt?: LatLon }
  | { kind: 'editTrail'; trailId: string; isNew?: boolean }
  | { kind: 'strip'; trailId: string };

export type ToolKind = Tool['kind'];

/** These hold the user's work. The rest are only being looked at. */
const WORK_IN_HAND: ToolKind[] = [
  'follow',
  'measure',
  'plan',
  'download',
  'strip',
  'editTrail',
  'record',
];

/** One tool of a kind is open at a time, except that each trail's editor keeps what was typed. */
export const keyOf = (tool: Tool) => (tool.kind === 'editTrail' ? tool.trailId : tool.kind);

const replaces = (tool: Tool, other: Tool) => keyOf(tool) === keyOf(other);

/** The open tools, topmost last. Those underneath keep their state, with their sheets hidden. */
export function createTools(library: Library) {
  const state = createStore<readonly Tool[]>(() => []);
  const isWork = (tool: Tool) => WORK_IN_HAND.includes(tool.kind);

  function keep(test: (tool: Tool) => boolean, ...added: Tool[]) {
    const kept = state.getState().filter(test);
    if (added.length > 0 || kept.length < state.getState().length)
      state.setState([...kept, ...added], true);
  }

  // A tool closes when the flag or trail that it shows is deleted.
  library.state.subscribe(({ flags, trails }) =>
    keep((tool) =>
      Boolean(
        'flagId' in tool
          ? flags.get(tool.flagId)
          : !('trailId' in tool) || trails.get(tool.trailId),
      ),
    ),
  );

  return {
    state,
    /** Opens on top, in place of whatever was only being looked at. */
    open: (tool: Tool) => keep((other) => isWork(other) && !replaces(tool, other), tool),
    /** Opens on top of everything, so that closing it returns there. */
    push: (tool: Tool) => keep((other) => !replaces(tool, other), tool),
    close: (kind: ToolKind) =>
      keep((tool) => tool !== state.getState().findLast((each) => each.kind === kind)),
    closeAll: () => keep(() => false),
    /** At a tap on bare map: closes the topmost tool unless it holds work. */
    putAway: () => keep((tool) => isWork(tool) || tool !== state.getState().at(-1)),
  };
}
