import { useStore } from 'zustand';
import { useApp, usePosition, useSetting } from '@/components/app/context';
import { MapSheet, useTool } from '@/components/map/MapSheet';
import { FixWarning } from '@/components/position/LocationState';
import { useAskForLocation, useOpenSettings } from '@/components/position/useWithFix';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Figures } from '@/components/ui/Figures';
import { WALKING_ZOOM } from '@/lib/map/mapControl';
import { isAccurate } from '@/lib/recording/travelFilter';
import { formatDistance, formatDuration, formatHeight, formatSpeed } from '@/lib/units/format';
import { useRecording } from './useRecording';

const TITLES = { idle: 'Record a trail', recording: 'Recording', paused: 'Recording paused' };

export function RecordSheet() {
  const { follower, map, notices, position, recorder, services, settings, tools } = useApp();
  const { close } = useTool();
  const units = useSetting('units');
  const askForLocation = useAskForLocation();
  const { status, recording, pointCount, clock, lengthM, gainM, speedMps } = useRecording();

  async function start() {
    if (!(await askForLocation())) return;
    const { backgroundGps, answeredHints } = settings.getState();
    if (
      backgroundGps &&
      position.state.getState().permission !== 'always' &&
      !answeredHints.includes('always')
    ) {
      settings.setState({ answeredHints: [...answeredHints, 'always'] });
      await notices.attempt("Couldn't ask for background location", position.request('always'));
    }
    if (!(await notices.attempt("Couldn't start recording", recorder.start()))) return;
    services.system.tick();
    const { fix } = position.state.getState();
    if (fix) map.follow(fix, Math.max(map.state.getState().view.zoom, WALKING_ZOOM + 1));
  }

  async function stop() {
    services.system.tick();
    const trail = await recorder
      .stop()
      .catch((error) => notices.fail("Couldn't save the trail, so it stays paused", error));
    if (trail === undefined) return;
    close();
    if (trail) tools.open({ kind: 'editTrail', trailId: trail.id, isNew: true });
    else notices.show({ text: 'No position came in, so there was nothing to save' });
  }

  function backtrack() {
    close();
    if (recording) void follower.start({ trailId: recording.id, backtrackFrom: pointCount });
  }

  return (
    <MapSheet
      title={TITLES[status]}
      pinned={
        <Figures
          figures={[
            { icon: 'resize-outline', label: 'Distance', value: formatDistance(lengthM, units) },
            { icon: 'time-outline', label: 'Time', value: clock },
            {
              icon: 'speedometer-outline',
              label: 'Moving speed',
              value: formatSpeed(speedMps, units),
            },
            { icon: 'trending-up-outline', label: 'Climb', value: formatHeight(gainM, units) },
          ]}
        />
      }
      actions={
        status === 'idle' ? (
          <Button kind="primary" label="Start" icon="radio-button-on" onPress={start} />
        ) : (
          <>
            <Button label="Backtrack" disabled={pointCount < 2} onPress={backtrack} />
            {status === 'paused' ? (
              <Button label="Resume" icon="play" onPress={() => recorder.resume()} />
            ) : (
              <Button label="Pause" icon="pause" onPress={() => recorder.pause()} />
            )}
            <Button kind="primary" label="Stop" icon="stop" onPress={stop} />
          </>
        )
      }
    >
      <Warnings />
    </MapSheet>
  );
}

function Warnings() {
  const { recorder, recordsInBackground } = useApp();
  const { status, missed, unsaved } = useStore(recorder.state);
  const inBackground = useStore(recordsInBackground);
  const wantsBackground = useSetting('backgroundGps');
  const always = usePosition((state) => state.permission === 'always');
  const weak = usePosition(({ fix, stale }) => fix !== null && !stale && !isAccurate(fix));
  const openSettings = useOpenSettings();
  const away = missed && formatDuration(missed.ms);
  return (
    <>
      {unsaved && (
        <Banner
          kind="danger"
          title={unsaved}
          text="What was recorded is kept. Free some space before closing Hachure, or the newest part will be lost."
        />
      )}
      <FixWarning />
      {weak && <Banner kind="caution" text="The GPS signal is too weak to record here." />}
      {missed && (
        <Banner
          kind="caution"
          text={
            missed.cause === 'closed'
              ? `Hachure was closed for ${away}. The trail up to then is intact, and the gap isn't counted.`
              : `Recording paused for ${away} while Hachure was off the screen. That stretch is missing.`
          }
        />
      )}
      {status === 'recording' && !inBackground && (
        <Banner
          kind="caution"
          text={`Recording pauses when Hachure is in the background.${wantsBackground && !always ? ' Set its location access to “Always” to keep going.' : ''}`}
          action={
            wantsBackground && !always
              ? { label: 'Open Settings', onPress: openSettings }
              : undefined
          }
        />
      )}
      <Banner
        icon="battery-half-outline"
        text="Continued use of GPS in the background drains the battery considerably."
      />
      {status === 'idle' && wantsBackground && !always && (
        <Banner
          icon="phone-portrait-outline"
          text="To record with the screen off, allow location “Always” when you are asked."
        />
      )}
    </>
  );
}
