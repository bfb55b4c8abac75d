import type { LocationService, RawFix } from '@/lib/position/locationService';
import { createScriptedLocation, rawFix } from '@/test/standIns/scriptedLocation';
import { controls, foreground, liveHosts } from '../controls';
import { walkerAt } from '../landscape/walk';

const script = createScriptedLocation();

/** Hands a fix to whichever of the foreground watcher and the background task is running. */
async function deliver(fix: Parameters<typeof rawFix>[0]) {
  const raw = rawFix(fix);
  script.sendFix(raw);
  if (script.backgroundRunning) await script.sendBackground([raw]);
}

let fromBrowser: Omit<RawFix, 't'> | null = null;

function reportPosition() {
  const { gps, walkedM, strayM, speed } = controls.getState();
  const fix = liveHosts ? fromBrowser : { ...walkerAt(walkedM, strayM), speedMps: speed };
  if (gps && fix) void deliver(fix);
}

function reportHeading() {
  const { heading, compassAccuracy } = controls.getState();
  if (compassAccuracy >= 0)
    script.sendCompass({ trueDeg: heading, magneticDeg: heading, accuracy: compassAccuracy });
}

if (liveHosts) {
  navigator.geolocation.watchPosition(({ coords }) => {
    fromBrowser = {
      lat: coords.latitude,
      lon: coords.longitude,
      accuracyM: coords.accuracy,
      altitudeM: coords.altitude,
      altitudeAccuracyM: coords.altitudeAccuracy,
      altitudeAbove: 'ellipsoid',
      speedMps: coords.speed,
      courseDeg: coords.heading,
    };
    reportPosition();
  });
}

setInterval(() => {
  const { speed, walkedM } = controls.getState();
  if (speed > 0)
    controls.setState({
      walkedM: walkedM + speed,
      heading: Math.round(walkerAt(walkedM + speed, 0).courseDeg),
    });
  reportPosition();
}, 1000);

const adopt = () =>
  Object.assign(script, {
    granted: controls.getState().permission,
    answer: controls.getState().answer,
  });
adopt();

controls.subscribe((now, before) => {
  const changedOutside =
    now.permission !== script.granted || (now.compassAccuracy < 0 && before.compassAccuracy >= 0);
  adopt();
  if (changedOutside && foreground.getState()) {
    // On a phone, this takes a trip to the system's settings and back.
    foreground.setState(false, true);
    foreground.setState(true, true);
  }
  if (now.heading !== before.heading || now.compassAccuracy !== before.compassAccuracy)
    reportHeading();
});

/** The sample walker or, with the live services, the browser's own position. */
export const browserLocation = {
  ...script,
  deliver,
  async request(level) {
    const permission = await script.request(level);
    controls.setState({ permission });
    return permission;
  },
  watchFixes(listener) {
    setTimeout(reportPosition, 0);
    return script.watchFixes(listener);
  },
  watchCompass(listener) {
    setTimeout(reportHeading, 0);
    return script.watchCompass(listener);
  },
} satisfies LocationService & { deliver: unknown };
