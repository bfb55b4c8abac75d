import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import type { LocationService, Permission, RawFix } from '@/lib/position/locationService';
import { MAP_COLORS } from '@/lib/theme/tokens';
import { whilePrompting } from './foreground';
import { keepWatching } from './keepWatching';

/** The system keeps this name between runs and across updates. */
const TASK = 'hachure-recording';

const WATCH: Location.LocationOptions = {
  accuracy: Location.Accuracy.Highest,
  timeInterval: 1000,
  // Any distance would silence a phone at rest.
  distanceInterval: 0,
  // Android would ask for Google's network location, and give no GPS fix if the user declined.
  mayShowUserSettingsDialog: false,
};

const BACKGROUND: Location.LocationTaskOptions = {
  ...WATCH,
  activityType: Location.ActivityType.Fitness,
  // iOS does not resume after pausing at a rest stop.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Recording your trail',
    notificationBody: 'Open Hachure to pause or stop.',
    notificationColor: MAP_COLORS.accent,
    killServiceOnDestroy: false,
  },
};

const toRawFix = (
  { coords, timestamp }: Location.LocationObject,
  altitudeAbove: RawFix['altitudeAbove'],
): RawFix => ({
  lat: coords.latitude,
  lon: coords.longitude,
  t: timestamp,
  accuracyM: coords.accuracy ?? null,
  altitudeM: coords.altitude ?? null,
  altitudeAccuracyM: coords.altitudeAccuracy ?? null,
  altitudeAbove,
  speedMps: coords.speed ?? null,
  courseDeg: coords.heading ?? null,
});

async function permission(): Promise<Permission> {
  const [switchedOn, whileUsing, always] = await Promise.all([
    Location.hasServicesEnabledAsync(),
    Location.getForegroundPermissionsAsync(),
    Location.getBackgroundPermissionsAsync(),
  ]);
  if (!switchedOn || whileUsing.status === 'denied') return 'denied';
  if (!whileUsing.granted) return 'unasked';
  return always.granted ? 'always' : 'whileUsing';
}

export const phoneLocation: LocationService = {
  permission,

  request: (level) =>
    whilePrompting(async () => {
      // Both systems offer "always" only to an app that already has "while using".
      const { granted } = await Location.requestForegroundPermissionsAsync();
      if (granted && level === 'always') await Location.requestBackgroundPermissionsAsync();
      return permission();
    }),

  watchFixes(listener) {
    // Only this watcher on iOS reads CLLocation.altitude. Its task reads ellipsoidalAltitude.
    const above = Platform.OS === 'ios' ? 'seaLevel' : 'ellipsoid';
    return keepWatching((onError) =>
      Location.watchPositionAsync(WATCH, (fix) => listener(toRawFix(fix, above)), onError),
    );
  },

  watchCompass: (listener) =>
    keepWatching((onError) =>
      Location.watchHeadingAsync(
        ({ trueHeading, magHeading, accuracy }) =>
          listener({ trueDeg: trueHeading, magneticDeg: magHeading, accuracy }),
        onError,
      ),
    ),

  onBackgroundFixes: (handler) =>
    // iOS reports a lost signal as an error with no data, and carries on.
    defineTask<{ locations?: Location.LocationObject[] } | null>(TASK, async ({ data }) => {
      if (data?.locations) await handler(data.locations.map((fix) => toRawFix(fix, 'ellipsoid')));
    }),

  startBackground: () => Location.startLocationUpdatesAsync(TASK, BACKGROUND),

  async stopBackground() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK))
      await Location.stopLocationUpdatesAsync(TASK);
  },
};
