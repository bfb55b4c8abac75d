import type {
  CompassReading,
  LocationService,
  Permission,
  RawFix,
} from '@/lib/position/locationService';

export const rawFix = (fix: Partial<RawFix> & { lat: number; lon: number }): RawFix => ({
  t: Date.now(),
  accuracyM: 5,
  altitudeM: null,
  altitudeAccuracyM: 5,
  altitudeAbove: 'seaLevel',
  speedMps: null,
  courseDeg: null,
  ...fix,
});

/** A GPS and compass that report what they are told to. */
export function createScriptedLocation(granted: Permission = 'always') {
  const fixWatchers = new Set<(fix: RawFix) => void>();
  const compassWatchers = new Set<(reading: CompassReading) => void>();
  let backgroundHandler: (fixes: RawFix[]) => Promise<void> = async () => {};

  const script = {
    granted,
    /** The most that the user allows when asked. */
    answer: 'always' as Permission,
    backgroundRunning: false,
    fixWatchers,
    compassWatchers,
    sendFix: (fix: RawFix) => fixWatchers.forEach((watcher) => watcher(fix)),
    sendCompass: (reading: CompassReading) =>
      compassWatchers.forEach((watcher) => watcher(reading)),
    sendBackground: (fixes: RawFix[]) => backgroundHandler(fixes),
  };

  const service: LocationService = {
    permission: async () => script.granted,
    async request(level) {
      if (script.granted === 'unasked' || script.granted === 'whileUsing') {
        script.granted = script.answer === 'always' ? level : script.answer;
      }
      return script.granted;
    },
    watchFixes(listener) {
      fixWatchers.add(listener);
      return () => void fixWatchers.delete(listener);
    },
    watchCompass(listener) {
      compassWatchers.add(listener);
      return () => void compassWatchers.delete(listener);
    },
    onBackgroundFixes: (handler) => void (backgroundHandler = handler),
    startBackground: async () => void (script.backgroundRunning = true),
    stopBackground: async () => void (script.backgroundRunning = false),
  };

  return Object.assign(script, service);
}
