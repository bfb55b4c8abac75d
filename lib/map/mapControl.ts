import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { encloses, type Bbox } from '@/lib/geo/bbox';
import { distanceM, wrap180, type LatLon } from '@/lib/geo/sphere';
import { nearestInUs, reachesUs } from '@/lib/geo/usExtent';
import type { MapSource } from '@/lib/tiles/mapSource';
import { frame, hidesMap, type Covered, type Subject } from './framing';
import type { CameraMove } from './mapView';
import { toScreen, visibleBoxes, type Camera, type Size, type Viewport } from './viewport';

export const cameraSchema = z
  .object({ lat: z.number(), lon: z.number(), zoom: z.number(), bearing: z.number() })
  .nullable();

const LOWER_48: Camera = { lat: 39, lon: -97, zoom: 2.2, bearing: 0 };
const MOVE_MS = 450;
const REST_MS = 250;
/** The view is saved this often on a walk, and not at every fix. */
const SAVE_WHILE_FOLLOWING_M = 200;

/** The zoom at which a topo sheet shows trails and a walk's worth of ground. */
export const WALKING_ZOOM = 13;

/** The ground in and around the view. It changes far less often than the view does. */
export interface Surroundings {
  boxes: Bbox[];
  /** The view's zoom, rounded down. */
  zoom: number;
}

export interface MapState {
  source: MapSource;
  /** Changes on every frame of a movement. */
  view: Viewport;
  surroundings: Surroundings;
  covered: Covered;
  following: boolean;
  move: CameraMove | null;
}

function surround(view: Viewport, last?: Surroundings): Surroundings {
  // Map views report a whole zoom a hair under itself.
  const zoom = Math.floor(view.zoom + 1e-6);
  const holds = (box: Bbox) => last?.boxes.some((outer) => encloses(outer, box));
  if (last?.zoom === zoom && visibleBoxes(view, 40).every(holds)) return last;
  return { boxes: visibleBoxes(view, 320), zoom };
}

/** Where the map looks, and every way to move it. `lastCamera` keeps that for the next start. */
export function createMapControl(lastCamera: StoreApi<Camera | null>, source: MapSource) {
  const first: Viewport = { ...(lastCamera.getState() ?? LOWER_48), width: 390, height: 844 };
  const state = createStore<MapState>(() => ({
    source,
    view: first,
    surroundings: surround(first),
    covered: { top: 0, bottom: 0 },
    following: false,
    move: null,
  }));
  /** Kept in view as sheets come and go, until the user moves the map. */
  let subject: Subject | null = null;
  let resting: ReturnType<typeof setTimeout> | undefined;
  /** Where the move under way will end. */
  let heading: Camera | null = null;

  function moveTo(to: Camera, durationMs = MOVE_MS) {
    heading = to;
    // The scene has to suit the new view before a jump, or the old one asks for tiles there.
    if (durationMs === 0) setView(to);
    state.setState({ move: { to, durationMs } });
  }

  function reframe(durationMs?: number) {
    const { view, covered } = state.getState();
    if (!subject || hidesMap(covered, view)) return;
    const to = frame({ ...view, ...heading }, covered, subject);
    // Gliding a long way would fetch the tiles of all the ground and zooms in between.
    const { x, y } = toScreen(view, to);
    const far = Math.hypot(x, y) > 3 * view.height || Math.abs(to.zoom - view.zoom) > 3;
    moveTo(to, far ? 0 : durationMs);
  }

  /** Brings a point or a box into the uncovered part of the map and keeps it there. */
  function show(next: Subject, durationMs?: number) {
    subject = next;
    state.setState({ following: false });
    reframe(durationMs);
  }

  function setView(change: Partial<Viewport>) {
    const view = { ...state.getState().view, ...change };
    state.setState({ view, surroundings: surround(view, state.getState().surroundings) });
  }

  function rest() {
    heading = null;
    const { view, following } = state.getState();
    const { lat, lon, zoom, bearing } = view;
    const saved = lastCamera.getState() ?? LOWER_48;
    const moved = distanceM(saved, view) > (following ? SAVE_WHILE_FOLLOWING_M : 1);
    if (!visibleBoxes(view).some(reachesUs)) {
      subject = null;
      state.setState({ following: false });
      moveTo({ ...nearestInUs(view), zoom, bearing });
    } else if (moved || Math.abs(zoom - saved.zoom) + Math.abs(bearing - saved.bearing) > 0.01) {
      lastCamera.setState({ lat, lon, zoom, bearing }, true);
    }
  }

  return {
    state,
    /** False until the map has been anywhere but its opening view of the whole country. */
    hasBeenPlaced: () => lastCamera.getState() !== null || state.getState().move !== null,
    setSource: (next: MapSource) => state.setState({ source: next }),

    show,

    /** Brings a point into view only if it is out of it. */
    reveal(at: LatLon) {
      const { view, covered } = state.getState();
      const { x, y } = toScreen(view, at);
      if (x < 0 || x > view.width || y < covered.top || y > view.height - covered.bottom)
        show({ at });
    },

    /** Keeps the ground now in view in the middle of what a rising sheet leaves uncovered. */
    keepInView(northUp = false) {
      const at = subject && 'at' in subject ? subject.at : (heading ?? state.getState().view);
      show({ at, northUp });
    },

    /** Centers on the user. The map follows until a gesture or `show` takes it elsewhere. */
    follow(at: LatLon, zoom?: number) {
      subject = { at, zoom };
      state.setState({ following: true });
      reframe();
    },

    /** Leaves the map where it is, for tools in which the user works on the ground in view. */
    hold() {
      subject = null;
      state.setState({ following: false });
    },

    northUp() {
      const { lat, lon, zoom } = heading ?? state.getState().view;
      moveTo({ lat, lon, zoom, bearing: 0 });
    },

    cover(change: Partial<Covered>) {
      const { covered } = state.getState();
      state.setState({ covered: { ...covered, ...change } });
      if ((change.bottom ?? covered.bottom) !== covered.bottom) reframe();
    },

    resized(size: Size) {
      setView(size);
      reframe(0);
    },

    cameraChanged(camera: Camera, byUser: boolean) {
      if (byUser) {
        subject = heading = null;
        if (state.getState().following) state.setState({ following: false });
      }
      setView({ ...camera, lon: wrap180(camera.lon) });
      clearTimeout(resting);
      resting = setTimeout(rest, REST_MS);
    },
  };
}
