import { Platform } from 'react-native';
import { CONTAINER, DOCUMENTS } from './native/disk';
import { createPhone } from './native/phone';

/** iOS hands over a copy, which is the app's to delete. Android hands over the original. */
const KEEPS_SOURCE = Platform.OS === 'android';
let phone, otherApps, exchange, files, arrived;

beforeEach(() => {
  phone = createPhone().boot();
  ({ otherApps } = phone);
  exchange = require('@/device/exchange').phoneExchange;
  files = require('@/device/files').phoneFiles;
  arrived = [];
});

const listen = () => exchange.onIncoming((file) => arrived.push(file));

function leaveAndReturn() {
  phone.setAppState('background');
  phone.setAppState('active');
}

async function readAll(file) {
  const source = await file.open();
  const [tail, head] = [await source.read(2, source.size), await source.read(0, 2)];
  await source.close();
  expect(await files.list('scratch')).toEqual([]);
  return [file.name, String.fromCharCode(...head, ...tail)];
}

test('a picked file is read in any order, and no copy is left', async () => {
  expect(await exchange.pick()).toBeNull();
  const uri = otherApps.willPick('Mt Hood.gpx', 'picked');
  expect(await readAll(await exchange.pick())).toEqual(['Mt Hood.gpx', 'picked']);
  expect(phone.disk.has(uri)).toBe(KEEPS_SOURCE);
});

describe.each(['open', 'share'])('when another app is used to %s a file', (way) => {
  test('one that launched the app arrives once', async () => {
    const uri = otherApps[way]('Mt Hood.gpx', 'cold');
    listen();
    leaveAndReturn();
    expect(await readAll(arrived[0])).toEqual(['Mt Hood.gpx', 'cold']);
    leaveAndReturn();
    expect(arrived).toHaveLength(1);
    expect(phone.disk.has(uri)).toBe(KEEPS_SOURCE);
  });

  test('the same file can come twice while the app runs', async () => {
    listen();
    for (const text of ['first', 'second']) {
      otherApps[way]('a.gpx', text);
      expect(await readAll(arrived.pop())).toEqual(['a.gpx', text]);
    }
  });
});

test('a file arrives when it gives a window to an app that was recording without one', async () => {
  phone.setAppState('background');
  listen();
  otherApps.open('a.gpx', 'late', { event: false });
  phone.setAppState('active');
  expect(await readAll(arrived[0])).toEqual(['a.gpx', 'late']);
});

test('a link to a screen is no file, and nothing arrives after listening stops', () => {
  const stop = listen();
  otherApps.openLink('hachure://flags');
  stop();
  otherApps.open('a.gpx', 'text');
  leaveAndReturn();
  expect(arrived).toEqual([]);
});

test.each([
  'file:///private/var/mobile/Library/Mobile%20Documents/CloudDocs/Documents/Inbox/a.gpx',
  `${DOCUMENTS}recording/journal.jsonl`,
  `${CONTAINER}databases/RKStorage`,
])('%s is never moved or deleted', async (uri) => {
  listen();
  otherApps.openLink(phone.disk.put(uri, 'kept'));
  await readAll(arrived[0]);
  expect(phone.disk.text(uri)).toBe('kept');
});

test('an address that leads nowhere fails when it is opened, and not before', async () => {
  otherApps.openLink('content://com.example.mail/100%');
  listen();
  await expect(arrived[0].open()).rejects.toThrow('does not exist');
  expect(await files.list('scratch')).toEqual([]);
});

test('a file is shared with its type, and mailed as an attachment', async () => {
  const file = { path: 'scratch/outgoing/Cañon Peak.gpx', kind: 'gpx' };
  const uri = `${DOCUMENTS}scratch/outgoing/Ca%C3%B1on%20Peak.gpx`;
  await exchange.share(file);
  await exchange.mail(file, { subject: 'Peak', body: 'Attached' });
  expect(await exchange.canMail()).toBe(true);
  expect(otherApps.shareAsync).toHaveBeenCalledWith(uri, { mimeType: 'application/gpx+xml' });
  expect(otherApps.composeAsync).toHaveBeenCalledWith({
    subject: 'Peak',
    body: 'Attached',
    attachments: [uri],
  });
});
