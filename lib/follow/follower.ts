import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Core } from '@/lib/core';
import { drape } from '@/lib/elevation/drape';
import type { Heights } from '@/lib/elevation/grids';
import { distanceM, type LatLon } from '@/lib/geo/sphere';
import type { Fix } from '@/lib/position/fix';
import type { Recorder } from '@/lib/recording/recorder';
import { openSavedValue } from '@/lib/storage/savedValue';
import { buildCourse, type Course, type Direction } from '@/lib/trails/course';
import { reversedTrack } from '@/lib/trails/reverse';
import type { Track } from '@/lib/trails/track';
import { createTracker } from './tracker';

const OFF_TRAIL_M = 50;
/** Nearer than the alert's distance, so that walking along the edge does not keep setting it off. */
const BACK_ON_TRAIL_M = 30;

/** A trail or, with `backtrackFrom`, the first so many points of a recording, walked backward. */
const goalSchema = z.object({ trailId: z.string(), backtrackFrom: z.int().optional() }).nullable();
type Goal = NonNullable<z.infer<typeof goalSchema>>;

export interface Progress {
  alongM: number;
  direction: Direction;
  leftM: number;
  climbLeftM: number | null;
  /** Where the user is, and the nearest point of the trail. */
  from: LatLon;
  nearest: LatLon;
  offM: number;
  offTrail: boolean;
}

/** Following a trail. It goes on without a screen, and after a restart. */
export async function openFollower(core: Core, recorder: Recorder, grids: Heights) {
  const { library, position, notices, services, tools } = core;
  const goal = await openSavedValue(core, 'followed trail', goalSchema, null);
  // Saved, because with no screen Android starts the app afresh for each batch of fixes.
  const alerted = await openSavedValue(core, 'off-trail alert', z.boolean(), false);
  const state = createStore<{ course: Course | null; progress: Progress | null }>(() => ({
    course: null,
    progress: null,
  }));
  let locate: ReturnType<typeof createTracker>;
  let seenUntil = 0;
  let prepared: Promise<unknown>;

  function take(fix: Fix) {
    const { course } = state.getState();
    if (!course || fix.t <= seenUntil) return;
    seenUntil = fix.t;
    const { alongM, direction, nearest } = locate(fix);
    const offM = distanceM(fix, nearest);
    const offTrail = alerted.getState()
      ? offM > BACK_ON_TRAIL_M
      : offM - (fix.accuracyM ?? 0) > OFF_TRAIL_M;
    if (offTrail && !alerted.getState()) {
      services.system.vibrate();
      tools.push({ kind: 'follow' });
    }
    alerted.setState(offTrail, true);
    const left = course.leftFrom(alongM, direction);
    state.setState({
      progress: { alongM, direction, ...left, from: fix, nearest, offM, offTrail },
    });
  }

  async function savedTrack(trailId: string) {
    await library.loaded;
    const trail = library.state.getState().trails.get(trailId);
    return trail ? library.track(trail) : null;
  }

  async function trackOf({ trailId, backtrackFrom }: Goal): Promise<Track | null> {
    const { recording } = recorder.state.getState();
    const track = recording?.id === trailId ? recording.track : await savedTrack(trailId);
    if (!track || !backtrackFrom) return track && drape(grids, track);
    return reversedTrack({
      points: track.points.slice(0, backtrackFrom),
      segmentStarts: track.segmentStarts.filter((start) => start < backtrackFrom),
    });
  }

  async function prepare(wanted: Goal | null) {
    state.setState({ course: null, progress: null });
    if (!wanted) return tools.close('follow');
    tools.open({ kind: 'follow' });
    const track = await trackOf(wanted).catch((error) =>
      notices.fail("Couldn't follow the trail", error),
    );
    const course = track && (await buildCourse(track));
    if (goal.getState() !== wanted) return;
    if (!course) return goal.setState(null, true);
    locate = createTracker(course, Boolean(wanted.backtrackFrom));
    seenUntil = 0;
    state.setState({ course });
    const { fix, stale } = position.state.getState();
    if (fix && !stale) take(fix);
  }

  prepared = prepare(goal.getState());
  goal.subscribe((wanted) => void (prepared = prepare(wanted)));
  let wasSaved: string | undefined;
  function stopIfDeleted() {
    const id = goal.getState()?.trailId;
    const saved = library.state.getState().trails.get(id ?? '')?.id;
    if (id && id === wasSaved && !saved) goal.setState(null, true);
    wasSaved = saved;
  }
  goal.subscribe(stopIfDeleted);
  library.state.subscribe(stopIfDeleted);
  position.state.subscribe((now, before) => now.fix && now.fix !== before.fix && take(now.fix));

  return {
    state,
    goal,
    start(wanted: Goal) {
      alerted.setState(false, true);
      goal.setState(wanted, true);
      return prepared;
    },
    stop: () => goal.setState(null, true),
    async take(fixes: readonly Fix[]) {
      await prepared;
      [...fixes].sort((a, b) => a.t - b.t).forEach(take);
    },
  };
}
