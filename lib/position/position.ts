import { createStore } from 'zustand/vanilla';
import { wrap180 } from '@/lib/geo/sphere';
import type { Services } from '@/lib/services';
import { isStale, STALE_AFTER_MS, toFix, type Fix } from './fix';
import { steadied, travelHeading, trueHeadingDeg, type Heading } from './heading';
import type { CompassReading, Permission, RawFix } from './locationService';
import { createSharedWatch } from './sharedWatch';

export interface PositionState {
  permission: Permission;
  fix: Fix | null;
  /** The fix is more than 30 s old. */
  stale: boolean;
  heading: Heading | null;
}

const SETTLE_STEP_MS = 60;

export const isAllowed = (permission: Permission) =>
  permission === 'whileUsing' || permission === 'always';

/** Where the user is and which way they face, watched only while something needs it. */
export async function openPosition({
  location,
  foreground,
}: Pick<Services, 'location' | 'foreground'>) {
  const permission = await location.permission();
  const state = createStore<PositionState>(() => ({
    permission,
    fix: null,
    stale: false,
    heading: null,
  }));
  let aging: ReturnType<typeof setTimeout> | undefined;
  let settling: ReturnType<typeof setTimeout> | undefined;
  let reading: CompassReading | null = null;

  function takeFix(raw: RawFix) {
    const last = state.getState();
    if (last.fix && !last.stale && raw.t < last.fix.t) return;
    const fix = toFix(raw);
    const now = Date.now();
    const heading = last.heading?.from === 'compass' ? last.heading : travelHeading(fix, now);
    state.setState({ fix, stale: isStale(fix, now), heading });
    if (heading?.from !== 'compass') steer();
    clearTimeout(aging);
    aging = setTimeout(markStale, STALE_AFTER_MS - Math.max(0, now - fix.t));
  }

  function markStale() {
    const { heading } = state.getState();
    state.setState({ stale: true, heading: heading?.from === 'compass' ? heading : null });
  }

  /** A phone at rest stops reporting, so the heading goes on to the last reading by itself. */
  function steer() {
    clearTimeout(settling);
    const { fix, heading } = state.getState();
    const readDeg = reading && trueHeadingDeg(reading, fix);
    if (!reading || readDeg === null) return;
    const next = heading?.from === 'compass' ? steadied(heading.degrees, readDeg) : readDeg;
    const settled = Math.abs(wrap180(readDeg - next)) < 1;
    const degrees = settled ? readDeg : next;
    state.setState({ heading: { degrees, from: 'compass', poor: reading.accuracy < 2 } });
    if (!settled) settling = setTimeout(steer, SETTLE_STEP_MS);
  }

  const allowed = () => foreground.getState() && isAllowed(state.getState().permission);
  const fixes = createSharedWatch(() => location.watchFixes(takeFix), allowed);
  const compass = createSharedWatch(() => {
    const stop = location.watchCompass((next) => {
      reading = next;
      steer();
    });
    return () => {
      stop();
      reading = null;
      state.setState({ heading: null });
    };
  }, allowed);

  function setPermission(next: Permission) {
    state.setState(isAllowed(next) ? { permission: next } : { permission: next, fix: null });
    fixes.update();
    compass.update();
    return next;
  }

  foreground.subscribe((onScreen) => {
    // Timers stand still in the background, and the user may have been to the system's settings.
    const { fix } = state.getState();
    if (fix && isStale(fix, Date.now())) markStale();
    setPermission(state.getState().permission);
    if (onScreen) void location.permission().then(setPermission);
  });

  return {
    state,
    /** Keeps `fix` coming, while the app is on the screen, until the returned function is called. */
    watchFix: fixes.join,
    watchHeading: compass.join,
    request: (level: 'whileUsing' | 'always') => location.request(level).then(setPermission),
  };
}

export type Position = Awaited<ReturnType<typeof openPosition>>;
