import { near } from '../builders';
import { TRIP_GPX } from '../files';
import { expect, test } from './fixtures';

const watchers = (phone) =>
  phone.page.evaluate(() => [
    window.hachure.location.fixWatchers.size,
    window.hachure.location.compassWatchers.size,
  ]);

test('the first launch explains location before asking, and a refusal leaves the map working', async ({
  newPhone,
}) => {
  const phone = await newPhone({ controls: { permission: 'unasked', answer: 'denied' } });
  await phone.open();
  await phone.sees('See where you are');
  expect(await phone.drawnShare()).toBeGreaterThan(0.95);
  await phone.press('Continue');
  await phone.sees('Take the map with you');
  await phone.text('Location off – enable in Settings').click();
  expect((await phone.effects()).settingsOpened).toBe(1);
  await phone.set({ permission: 'whileUsing' });
  await phone.sees(/±16 ft/);
});

test('the GPS and compass stop when nothing shows them, and the map reopens where it was left', async ({
  phone,
}) => {
  expect(await watchers(phone)).toEqual([1, 1]);
  await phone.drag({ x: 100, y: 400 }, { x: 250, y: 600 });
  await phone.settle();
  const before = await phone.pointOf(near(0));
  await phone.tab('Flags');
  await expect.poll(() => watchers(phone)).toEqual([0, 0]);
  await phone.open();
  expect(await phone.pointOf(near(0))).toEqual({
    x: expect.closeTo(before.x, 0),
    y: expect.closeTo(before.y, 0),
  });
});

test('an old fix shows its age, and Add flag waits for a fresh one', async ({ newPhone }) => {
  const phone = await newPhone({ controls: { gps: false } });
  await phone.open();
  await phone.moveThrough([{ ...near(0), t: Date.now() - 300_000 }]);
  await phone.sees('5 min old');
  await phone.sees(/^—\s+·/);
  await phone.press('Add flag');
  await phone.sees('Waiting for a fresh GPS fix…');
  await phone.moveThrough([{ ...near(100), altitudeM: 3048 }]);
  await expect(phone.field('Elevation (ft)')).toHaveValue('10000');
});

test('a recording survives a reload, says how long it was away, and shows on every tab', async ({
  phone,
}) => {
  await phone.moveThrough([near(0)]);
  await phone.press('Record', 'Start');
  await phone.sees('Pause');
  await phone.moveThrough([30, 60, 90].map((eastM) => near(eastM)));
  await phone.open();
  await phone.sees(/^Hachure was closed for \d+ s\./);
  await phone.moveThrough([500, 530].map((eastM) => near(eastM)));
  await expect.poll(() => phone.figure('Distance')).toBe('394 ft');
  await phone.press('Close');
  for (const tab of ['Flags', 'Trails', 'Downloads', 'Settings']) {
    await phone.tab(tab);
    await expect(phone.button('Trail in progress')).toContainText('394 ft');
  }
});

test('without “always”, a recording warns, pauses in the background and says what it missed', async ({
  phone,
}) => {
  await phone.set({ answer: 'whileUsing' });
  await phone.press('Record', 'Start');
  await phone.sees(/^Recording pauses when Hachure is in the background/);
  await phone.set({ inBackground: true });
  await phone.sees('Recording paused');
  await phone.set({ inBackground: false });
  await phone.sees(/while Hachure was off the screen/);
});

test('the editor never moves a flag by itself, takes pasted coordinates, and loses no typing', async ({
  phone,
}) => {
  await phone.longPress(120, 500);
  await phone.press('Save');
  await phone.tab('Flags');
  const [{ lat, lon }] = await phone.rows('flags');
  await phone.press('Flag 1', 'Edit');
  await phone.choose('UTM');
  await phone.field('Name').fill('Ford');
  await phone.press('Back', 'Keep editing');
  await phone.set({ freeMb: 0 });
  await phone.press('Save');
  await phone.sees("Couldn't save the flag. Not enough storage");
  await phone.set({ freeMb: 100 });
  await phone.press('Save');
  await expect.poll(() => phone.rows('flags')).toMatchObject([{ name: 'Ford', lat, lon }]);

  await phone.press('Edit');
  await phone.field('Longitude').fill('105.2');
  await phone.choose('UTM');
  await phone.sees(/That point is in Asia/);
  await phone.field('Latitude').fill('N 39° 44.994 W 105° 00.000');
  await expect(phone.field('Longitude')).toHaveValue('-105.000000');
  await phone.press('Delete', 'Undo');
  await expect.poll(() => phone.rows('flags')).toMatchObject([{ name: 'Ford', lat, lon }]);
});

test('a double tap never presses the button that takes the first one’s place', async ({
  phone,
}) => {
  await phone.press('Record');
  await phone.settle();
  const { x, y, width } = await phone.button('Start').boundingBox();
  // The clock stands still between the two taps, however slow the machine is.
  await phone.page.clock.pauseAt(Date.now() + 10_000);
  await phone.page.mouse.click(x + width / 2, y + 24);
  await phone.sees('Pause');
  await phone.page.mouse.click(x + width / 2, y + 24);
  await phone.page.clock.resume();
  await phone.settle();
  expect(await phone.app(({ recorder }) => recorder.state.getState().status)).toBe('recording');
  await phone.press('Pause');
  await phone.sees('Recording paused');
});

test('a selection outlasts the filter, and each Undo outlasts later notices', async ({ phone }) => {
  await phone.importFile(TRIP_GPX);
  await phone.tab('Flags');
  await phone.press('Select');
  for (const name of ['001', 'Tom & Ü']) {
    await phone.field('Filter flags').fill(name);
    await phone.role('checkbox', name).click();
  }
  await phone.sees('2 selected');
  await phone.press('Delete', 'Erase text', 'Select', 'Select all', 'Delete');
  await phone.sees('No flags yet');
  await phone.press('Undo', 'Undo');
  await expect.poll(() => phone.rows('flags')).toHaveLength(3);
});

test('types can be made, given to a selection, hidden and deleted', async ({ phone }) => {
  await phone.importFile(TRIP_GPX);
  await phone.press('Menu', 'Types', 'New flag type');
  await phone.field('Name').fill('Berries');
  await phone.choose('Navy');
  await phone.press('Save', 'Back');
  await phone.tab('Flags');
  await phone.press('Select', 'Select all');
  expect((await phone.sharedBy('Email')).name).toBe('Hachure 3 flags.gpx');
  await phone.press('Change type');
  await phone.choose('Berries');
  await phone.tab('Map');
  const colors = async () =>
    (await phone.drawn('flags')).map(({ properties }) => properties.colour);
  await expect.poll(colors).toEqual(Array(3).fill('#2B3F9E'));

  await phone.press('Layers', 'Raise sheet');
  await phone.role('switch', 'Berries').click();
  await expect.poll(colors).toEqual([]);
  await phone.press('Close', 'Menu', 'Types', 'Berries', 'Delete');
  await phone.choose('Water');
  await phone.press('Delete', 'Back');
  await expect.poll(colors).toEqual(Array(3).fill('#1478C8'));
});

test('Search reads coordinates in the user’s format, and notices a missing minus sign', async ({
  phone,
}) => {
  await phone.tab('Settings');
  await phone.choose('USNG');
  await phone.tab('Map');
  await phone.press('Search');
  await expect(phone.field('Search places')).toBeFocused();
  await phone.field('Search places').fill('36.578581, 118.291994');
  await phone.sees(/That point is in Asia/);
  await phone.press('11S LA 84409 48901');
  await phone.settle();
  expect((await phone.pointOf({ lat: 36.578581, lon: -118.291994 })).x).toBeCloseTo(195, 0);
  await phone.press('Search');
  await expect(phone.button('36.578581, 118.291994')).toBeVisible();
});

test('the status strip opens Where am I, which copies as text', async ({ phone }) => {
  await phone.importFile(TRIP_GPX);
  await phone.text(/±16 ft/).click();
  await phone.sees(/^0\.3 mi N of Ridge walk$/);
  await phone.press('Copy');
  await phone.sees('Copied');
  expect((await phone.effects()).text).toMatch(/WGS84[^]+UTM: 13T[^]+0\.3 mi SW of Cañon Spring/);
});

test('a bad file says “Couldn’t read file” and why', async ({ phone }) => {
  await phone.press('Menu');
  await phone.pickFile('Import', 'trip.gpx', TRIP_GPX.slice(0, 500));
  await phone.sees("Couldn't read file");
  await phone.sees('It is cut short.');
  expect(await phone.rows('flags')).toEqual([]);
});

test('a new fix or heading rebuilds no layer but the position’s', async ({ phone }) => {
  await phone.importFile(TRIP_GPX);
  await phone.settle();
  const changed = await phone.page.evaluateHandle(() => {
    const sources = new Set();
    window.hachureMap.on('sourcedataloading', ({ sourceId }) => sources.add(sourceId));
    return sources;
  });
  await phone.moveThrough([near(500), near(520)]);
  await phone.set({ heading: 200 });
  await phone.settle();
  expect(await changed.evaluate((sources) => [...sources])).toEqual(['position']);
});
