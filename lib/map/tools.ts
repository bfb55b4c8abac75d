import { createStore } from 'zustand/vanilla';
import type { Place } from '@/lib/search/placeSearch';

/** A sheet, drawer or mode that is open over the map. */
export type Tool =
  | { kind: 'menu' }
  | { kind: 'layers' }
  | { kind: 'search' }
  | { kind: 'place'; place: Place }
  | { kind: 'flag'; flagId: string }
  | { kind: 'trail'; trailId: string }
  | { kind: 'follow'; trailId: string }
  | { kind: 'backtrack' }
  | { kind: 'record' }
  | { kind: 'measure' }
  | { kind: 'plan' }
  | { kind: 'download' }
  | { kind: 'strip'; trailId: string };

export type ToolKind = Tool['kind'];

/** The open tools, topmost last. Those underneath keep their state, with their sheets hidden. */
export function createTools() {
  const state = createStore<readonly Tool[]>(() => []);
  const without = (...kinds: ToolKind[]) =>
    state.getState().filter((tool) => !kinds.includes(tool.kind));

  return {
    state,
    /** Opens on top, in place of whatever was only being looked at. Work in hand stays beneath. */
    open: (tool: Tool) =>
      state.setState(
        [...without(tool.kind, 'menu', 'layers', 'search', 'place', 'flag', 'trail'), tool],
        true,
      ),
    /** Opens on top of everything, so that closing it returns there. */
    push: (tool: Tool) => state.setState([...without(tool.kind), tool], true),
    close: (kind: ToolKind) => state.setState(without(kind), true),
  };
}
