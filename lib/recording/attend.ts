import { createStore } from 'zustand/vanilla';
import type { Core } from '@/lib/core';
import { createQueue } from '@/lib/system/queue';
import { createSwitch } from '@/lib/system/switch';
import type { Recorder } from './recorder';

/**
 * Keeps a recording fed. On the screen it takes the position watcher's fixes. Off the screen it
 * relies on the background task, and where that cannot run it pauses until the app returns.
 * The store that it gives says whether the task is running.
 */
export function attendRecorder(
  { position, services, settings, notices, tools }: Core,
  recorder: Recorder,
) {
  const { location, foreground } = services;
  const wantsTask = () =>
    recorder.state.getState().status === 'recording' &&
    settings.getState().backgroundGps &&
    position.state.getState().permission === 'always';
  // An app that starts off the screen in mid-recording was started by the task itself.
  const inBackground = createStore(() => wantsTask() && !foreground.getState());
  const inTurn = createQueue();
  /** What the task was last asked to do. It outlives the app, so at first that is not known. */
  let asked: boolean | null = null;
  const setWatching = createSwitch(position.watchFix);
  const setAwake = createSwitch(services.system.holdAwake);

  async function setTask() {
    const wanted = wantsTask();
    // Android starts a foreground service only from the screen.
    if (wanted === asked || (wanted && !foreground.getState())) return;
    asked = wanted;
    const [what, work] = wanted
      ? ["Couldn't record in the background", location.startBackground()]
      : ["Couldn't stop background location", location.stopBackground()];
    inBackground.setState((await notices.attempt(what, work)) && wanted, true);
  }

  function update() {
    const recording = recorder.state.getState().status === 'recording';
    setWatching(recording);
    void inTurn(async () => {
      await setTask();
      // Without the task, a screen that dozed off would pause the recording.
      setAwake(recording && !inBackground.getState());
      if (foreground.getState()) await recorder.resume('offScreen');
      else if (!inBackground.getState()) await recorder.pause('offScreen');
    });
  }

  function tellWhatWasMissed() {
    if (recorder.state.getState().missed) tools.push({ kind: 'record' });
  }

  position.state.subscribe((now, before) => {
    if (now.fix && now.fix !== before.fix) void recorder.take([now.fix]);
    if (now.permission !== before.permission) update();
  });
  recorder.state.subscribe((now, before) => {
    if (now.status !== before.status) update();
    if (now.missed !== before.missed) tellWhatWasMissed();
    if (now.unsaved && !before.unsaved) notices.fail("Couldn't save the recording", now.unsaved);
  });
  settings.subscribe((now, before) => now.backgroundGps !== before.backgroundGps && update());
  foreground.subscribe(update);
  update();
  tellWhatWasMissed();
  return inBackground;
}
