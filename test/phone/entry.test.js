import { Platform } from 'react-native';
import { HOSTS } from '@/lib/usgs/hosts';
import { GPX, launch } from './launch';
import { DOCUMENTS } from './native/disk';
import { nativeFix } from './native/location';
import { nativeMap } from './native/mapbox';
import { createPhone } from './native/phone';

const JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 7, 0xff, 0xd9);

async function usgs(request) {
  const url = new URL(request.url ?? request);
  if (url.origin === HOSTS.basemap) return new Response(JPEG);
  if (url.origin === HOSTS.carto) return Response.json({ layers: [], features: [] });
  const [width, height] = url.searchParams.get('size').split(',');
  return new Response(new Float32Array(width * height).fill(2240));
}

let phone;
beforeEach(() => (phone = createPhone()));

test('a file that launches the app is imported, and then every route and sheet opens', async () => {
  phone.otherApps.open('Geysers.gpx', GPX, { event: false });
  const { app, screen, testing, after, press } = await launch(phone);
  expect(screen.getByText('1 flag, 1 trail')).toBeTruthy();
  await press('Confirm import');
  await after(() => phone.gps.sendFix(nativeFix()));
  expect(nativeMap(testing).sources.flags.shape).toContain('Old Faithful ♨');
  expect(await app.services.files.list('scratch')).toEqual([]);

  const { flags, trails } = app.library.state.getState();
  const [{ id: flagId }, { id: trailId }] = [flags.all()[0], trails.all()[0]];
  const routes = {
    flags: 'Flags',
    trails: 'Trails',
    areas: /Download/,
    settings: 'Settings',
    transfer: 'Transfer',
    types: 'Types',
    about: 'About',
    where: /Where am I/,
    flag: 'Edit flag',
    navigate: 'Old Faithful ♨',
  };
  const files = require.context('../../app').keys();
  const names = files.flatMap((file) => /\/([a-z]+)\.tsx$/.exec(file)?.[1] ?? []);
  expect([...Object.keys(routes), 'index'].sort()).toEqual(names.sort());

  for (const [route, name] of Object.entries(routes)) {
    await after(() => phone.otherApps.openLink(`hachure://${route}?id=${flagId}`));
    expect(screen.getAllByRole('heading', { name })).not.toHaveLength(0);
  }

  await press('Show on map');
  const sheets = {
    menu: 'Hachure',
    layers: 'Layers',
    search: 'Search',
    flag: 'Old Faithful ♨',
    trail: 'Geyser Hill',
    editTrail: /trail/i,
    strip: /Download/,
    record: 'Record a trail',
    measure: 'Measure',
    plan: 'Plan a route',
    download: 'Download area',
  };
  for (const [kind, name] of Object.entries(sheets)) {
    await after(() => app.tools.open({ kind, flagId, trailId }));
    expect(screen.getAllByRole('heading', { name })).not.toHaveLength(0);
    await after(() => app.tools.close(kind));
  }
});

test('an area is downloaded, drawn offline after a restart, and shared to another phone', async () => {
  phone.fetch.mockImplementation(usgs);
  phone.otherApps.openLink('hachure:///?lat=44.46&lon=-110.83&zoom=14', { event: false });
  const first = await launch(phone);
  for (const button of ['Menu', 'Download area', 'Download']) await first.press(button);
  await first.after(() => {}, 5000);
  const [area] = first.app.library.state.getState().areas.all();
  expect(area.state).toBe('complete');
  const asked = phone.fetch.mock.calls.map(([request]) => new URL(request.url ?? request).origin);
  expect(new Set(asked)).toEqual(new Set([HOSTS.basemap, HOSTS.carto, HOSTS.elevation]));
  expect(phone.awakeTags).not.toContain('hachure');

  const { screen, testing, after, press } = await launch(phone);
  await after(() => phone.setNetwork(false));
  expect(screen.getByText('Offline')).toBeTruthy();
  const sources = Object.values(nativeMap(testing).sources);
  expect(sources.flatMap((source) => source.tileUrlTemplates ?? [])).toEqual([
    `${DOCUMENTS}tiles/topo/{z}/{x}/{y}.jpg`,
  ]);
  const tile = `${DOCUMENTS}tiles/topo/12/786/1482.jpg`;
  expect(phone.disk.bytes(tile)).toEqual(JPEG);

  await after(() => phone.otherApps.openLink('hachure://transfer'));
  await press('Export bundle');
  await press(/^(Share|Export|Send)/);
  const bundle = phone.disk.bytes(phone.otherApps.shareAsync.mock.calls[0][0]);

  const other = createPhone();
  const second = await launch(other);
  await second.after(() => other.otherApps.share('Trip.hachure', bundle));
  await second.press('Confirm import');
  expect(other.disk.bytes(tile)).toEqual(JPEG);
  expect(await second.app.services.files.list('tiles')).toHaveLength(area.tileCount);
  expect(other.fetch).not.toHaveBeenCalled();
});

test('a bad file that is opened over a screen is refused, and the screen stays', async () => {
  const { screen, after, press } = await launch(phone);
  await press('Settings', 'tab');
  await after(() => phone.otherApps.open('Cut.gpx', GPX.slice(0, 200)));
  expect(screen.getByText("Couldn't read file")).toBeTruthy();
  await press('OK');
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeTruthy();
});

if (Platform.OS === 'android') {
  test('the back button closes the topmost sheet, and leaves the app only after the last', async () => {
    const { app, screen, after, press } = await launch(phone);
    const { BackHandler, DeviceEventEmitter } = require('react-native');
    const exit = jest.spyOn(BackHandler, 'exitApp');
    async function back() {
      await after(() => DeviceEventEmitter.emit('hardwareBackPress'));
      return app.tools.state.getState().map(({ kind }) => kind);
    }
    await press('Measure');
    await press('Layers');
    await after(() => phone.otherApps.open('Geysers.gpx', GPX));
    expect(screen.getByText('1 flag, 1 trail')).toBeTruthy();

    expect(await back()).toEqual(['measure', 'layers']);
    expect(screen.queryByText('1 flag, 1 trail')).toBeNull();
    expect(await back()).toEqual(['measure']);
    expect(await back()).toEqual([]);
    expect(exit).not.toHaveBeenCalled();
    await back();
    expect(exit).toHaveBeenCalled();
  });
}
