import { destination } from '@/lib/geo/sphere';
import { loadTestingLibrary, pass } from './clock';
import { nativeFix } from './native/location';

/** Runs the real entry and mounts what it registers, as a tap on the icon does. */
export async function launch(phone) {
  phone.boot();
  const testing = loadTestingLibrary();
  const register = jest.spyOn(require('react-native').AppRegistry, 'registerComponent');
  const { host } = require('@/index');
  const [, rootComponent] = register.mock.calls.findLast(([name]) => name === 'main');
  testing.render(require('react').createElement(rootComponent()));

  /** Does something outside the app, and lets the app catch up. */
  async function after(action, ms = 200) {
    await testing.act(async () => void (await action()));
    await testing.act(() => pass(ms));
  }
  await after(() => pass(200));

  return {
    app: await host.open(),
    testing,
    screen: testing.screen,
    after,
    press: (name, role = 'button') =>
      after(() => void testing.fireEvent.press(testing.screen.getByRole(role, { name }))),
  };
}

/** The fix, as of now, of someone who has walked so far north. */
export function fixAfter(meters) {
  const { lat, lon } = destination({ lat: 44.46, lon: -110.83 }, 0, meters);
  return nativeFix({ latitude: lat, longitude: lon });
}

export const GPX = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">
  <wpt lat="44.4605" lon="-110.8281"><name>Old Faithful ♨</name></wpt>
  <trk><name>Geyser Hill</name><trkseg>
    <trkpt lat="44.46" lon="-110.83"><ele>2240</ele></trkpt>
    <trkpt lat="44.465" lon="-110.829"><ele>2260</ele></trkpt>
  </trkseg></trk>
</gpx>`;
