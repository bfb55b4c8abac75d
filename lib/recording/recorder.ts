import { createStore } from 'zustand/vanilla';
import type { Core } from '@/lib/core';
import type { Heights } from '@/lib/elevation/grids';
import type { Fix } from '@/lib/position/fix';
import { newId } from '@/lib/storage/fields';
import { causeOf } from '@/lib/system/notices';
import { createQueue } from '@/lib/system/queue';
import type { Trail } from '@/lib/trails/trail';
import { currentTypeId } from '@/lib/types/itemType';
import { JOURNAL_VERSION, type PauseCause, type RecordingEvent } from './events';
import { createJournal } from './journal';
import { Recording } from './recording';
import { createSegmentMaker } from './segmentMaker';

/** While nothing moves, the journal still notes this often that the app is alive. */
const HEARTBEAT_MS = 30_000;

interface RecorderState {
  status: 'idle' | 'recording' | 'paused';
  /** It grows in place; `pointCount` says when. */
  recording: Recording | null;
  pointCount: number;
  /** The last stretch that went unrecorded without the user's choosing. */
  missed: { cause: 'closed' | 'offScreen'; ms: number } | null;
  /** Why the newest points are only in memory. */
  unsaved: string | null;
}

/** The recording in progress, and its journal. What feeds it fixes is in `attendRecorder`. */
export async function openRecorder({ library, position, services }: Core, grids: Heights) {
  const journal = createJournal(services.files);
  const inTurn = createQueue();
  const idle: RecorderState = {
    status: 'idle',
    recording: null,
    pointCount: 0,
    missed: null,
    unsaved: null,
  };
  const state = createStore(() => idle);
  let segment = createSegmentMaker(grids);
  /** Fixes from this time or before are repeats, latecomers, or from a pause. */
  let seenUntil = 0;

  async function record(
    recording: Recording,
    events: RecordingEvent[],
    also?: Partial<RecorderState>,
  ) {
    const unsaved = await journal.append(events).then(() => null, causeOf);
    for (const event of events) recording.apply(event);
    const status = recording.pausedBy ? 'paused' : 'recording';
    state.setState({
      status,
      recording,
      pointCount: recording.track.points.length,
      unsaved,
      ...also,
    });
  }

  /** Begins a segment where the user stands, if that is known. */
  async function begin(
    recording: Recording,
    event: RecordingEvent,
    missed: RecorderState['missed'],
  ) {
    const { fix, stale } = position.state.getState();
    const here = fix && !stale && !missed && fix.t > seenUntil ? [fix] : [];
    seenUntil = Math.max(seenUntil, here[0]?.t ?? event[1] - 1);
    segment = createSegmentMaker(grids);
    await record(recording, [event, ...(await segment.take(here))], { missed });
  }

  async function pause(cause: PauseCause) {
    const { recording } = state.getState();
    if (!recording || recording.pausedBy) return;
    await record(recording, [...(await segment.finish()), ['pause', Date.now(), cause]]);
  }

  async function clear() {
    await journal.remove();
    state.setState(idle);
  }

  const events = await journal.read();
  if (events.length > 0) {
    const [first] = events;
    const recording = new Recording(
      first[0] === 'start' ? first[3] : `recovered-${first[1]}`,
      first[1],
    );
    for (const event of events) recording.apply(event);
    seenUntil = recording.lastEventAt;
    // A kill between saving the trail and removing the journal leaves both.
    const saved =
      recording.pausedBy && (await library.change((draft) => draft.trails.get(recording.id)));
    const missed = { cause: 'closed', ms: Math.max(0, Date.now() - seenUntil) } as const;
    // With no screen, Android ends the app after each batch of fixes and starts it for the next.
    const betweenBatches = !services.foreground.getState() && missed.ms < 3 * HEARTBEAT_MS;
    if (saved) await clear();
    else if (recording.pausedBy || betweenBatches) await record(recording, []);
    else await record(recording, [['gap', Date.now()]], { missed });
    segment = createSegmentMaker(grids, recording.openEnd);
  }

  return {
    state,

    start: () =>
      inTurn(async () => {
        if (state.getState().recording) return;
        await journal.remove();
        seenUntil = 0;
        const recording = new Recording(newId(), Date.now());
        await begin(recording, ['start', recording.startedAt, JOURNAL_VERSION, recording.id], null);
      }),

    pause: (cause: PauseCause = 'user') => inTurn(() => pause(cause)),

    /** With a `cause`, it ends only a pause that had that cause. */
    resume: (cause?: PauseCause) =>
      inTurn(async () => {
        const { recording } = state.getState();
        if (!recording?.pausedBy || (cause && cause !== recording.pausedBy)) return;
        const ms = Math.max(0, Date.now() - recording.lastEventAt);
        const missed =
          recording.pausedBy === 'offScreen' ? ({ cause: 'offScreen', ms } as const) : null;
        await begin(recording, ['resume', Date.now()], missed);
      }),

    take: (fixes: readonly Fix[]) =>
      inTurn(async () => {
        const { recording } = state.getState();
        if (!recording || recording.pausedBy) return;
        const fresh: Fix[] = [];
        for (const fix of [...fixes].sort((a, b) => a.t - b.t)) {
          if (fix.t <= seenUntil) continue;
          seenUntil = fix.t;
          fresh.push(fix);
        }
        const points = await segment.take(fresh);
        if (points.length > 0) await record(recording, points);
        else if (seenUntil - recording.lastEventAt >= HEARTBEAT_MS)
          await record(recording, [['alive', seenUntil]]);
      }),

    /** Saves under a default name. If that fails the recording stays, paused. Null: no points. */
    stop: () =>
      inTurn(async (): Promise<Trail | null> => {
        await pause('user');
        const { recording } = state.getState();
        const trail = recording?.track.points.length
          ? await library.change((draft) => {
              const typeId = currentTypeId(library.state.getState(), 'trail', 'trail-hiking');
              return draft.putTrail(recording.trailFields(typeId), recording.track);
            })
          : null;
        await clear();
        return trail;
      }),
  };
}

export type Recorder = Awaited<ReturnType<typeof openRecorder>>;
