const answer = (status) => ({ status, granted: status === 'granted' });

/** A position as both platforms' modules export it. */
export const nativeFix = (coords, timestamp = Date.now()) => ({
  timestamp,
  coords: {
    latitude: 44.46,
    longitude: -110.83,
    accuracy: 5,
    altitude: 2240,
    altitudeAccuracy: 4,
    speed: 1.2,
    heading: 0,
    ...coords,
  },
});

/** What the system knows about the app's use of location. It outlives any one run of the app. */
export function createGps() {
  let location, tasks;
  const unfinished = new Map();
  let events = 0;

  const send = (kind, event, fields) =>
    gps.watches.forEach((watch, watchId) => {
      if (watch.kind === kind) location.emit(event, { watchId, ...fields });
    });

  async function prompt(level) {
    if (gps.status[level] === 'undetermined') gps.status[level] = await gps.prompt(level);
    return answer(gps.status[level]);
  }

  async function watch(id, kind, options) {
    if (gps.status.whileUsing !== 'granted') throw new Error('Not authorized');
    gps.watches.set(id, { kind, options });
  }

  const gps = {
    switchedOn: true,
    status: { whileUsing: 'granted', always: 'granted' },
    prompt: async () => 'granted',
    watches: new Map(),
    /** The registered background task's `name` and `options`. */
    task: null,

    sendFix: (fix) => send('position', 'Expo.locationChanged', { location: fix }),
    sendHeading: (heading) => send('heading', 'Expo.headingChanged', { heading }),
    sendError: (kind) => send(kind, 'Expo.locationError', { reason: 'Unavailable' }),

    /** Resolves when the app says that it has finished, after which the system may end it. */
    runTask: (data, error = null) =>
      new Promise((resolve) => {
        const eventId = String(events++);
        unfinished.set(eventId, resolve);
        const executionInfo = { eventId, taskName: gps.task.name };
        tasks.emit(tasks.EVENT_NAME, { data, error, executionInfo });
      }),

    modules(nativeModule) {
      location = nativeModule('ExpoLocation', {
        hasServicesEnabledAsync: async () => gps.switchedOn,
        getForegroundPermissionsAsync: async () => answer(gps.status.whileUsing),
        getBackgroundPermissionsAsync: async () => answer(gps.status.always),
        requestForegroundPermissionsAsync: () => prompt('whileUsing'),
        requestBackgroundPermissionsAsync: () => prompt('always'),
        watchPositionImplAsync: (id, options) => watch(id, 'position', options),
        watchDeviceHeading: (id) => watch(id, 'heading'),
        removeWatchAsync: async (id) => gps.watches.delete(id),
        startLocationUpdatesAsync: async (name, options) => (gps.task = { name, options }),
        hasStartedLocationUpdatesAsync: async (name) => gps.task?.name === name,
        async stopLocationUpdatesAsync(name) {
          if (gps.task?.name !== name) throw new Error(`Task '${name}' not found`);
          gps.task = null;
        },
      });
      tasks = nativeModule('ExpoTaskManager', {
        EVENT_NAME: 'TaskManager.executeTask',
        notifyTaskFinishedAsync: async (_, { eventId }) => unfinished.get(eventId)(),
      });
    },
  };
  return gps;
}
