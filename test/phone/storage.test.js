import { DOCUMENTS } from './native/disk';
import { createPhone } from './native/phone';

const bytes = (...values) => Uint8Array.from(values);
let phone, files, keyValue, StorageFullError;

beforeEach(() => {
  phone = createPhone().boot();
  files = require('@/device/files').phoneFiles;
  keyValue = require('@/device/keyValue').phoneKeyValue;
  ({ StorageFullError } = require('@/lib/storage/errors'));
});

describe('files', () => {
  test('a written file is where the map looks for it, and can be replaced by a shorter one', async () => {
    await files.write('tiles/topo/3/1/2.jpg', bytes(1, 2, 3));
    await files.write('tiles/topo/3/1/2.jpg', bytes(9));
    expect(files.rootUrl).toBe(DOCUMENTS);
    expect(phone.disk.bytes(`${DOCUMENTS}tiles/topo/3/1/2.jpg`)).toEqual(bytes(9));
    expect(await files.list('scratch')).toEqual([]);
  });

  test('a folder is listed at every depth and removed with all that it holds', async () => {
    await files.write('tiles/a/1.jpg', bytes(1, 2));
    await files.write('tiles/b/c/Mt Hood.jpg', bytes(1));
    expect(await files.exists('tiles/b')).toBe(true);
    expect(await files.list('tiles')).toEqual([
      { path: 'tiles/a/1.jpg', size: 2 },
      { path: 'tiles/b/c/Mt Hood.jpg', size: 1 },
    ]);
    await files.remove('tiles/b');
    await files.remove('tiles/a/1.jpg');
    expect(await files.list('tiles')).toEqual([]);
  });

  test('what is absent is no error', async () => {
    await files.remove('nothing');
    expect(await files.exists('nothing')).toBe(false);
    expect(await files.read('nothing')).toBeNull();
    expect(await files.list('nothing')).toEqual([]);
  });

  test('appending makes the file and then adds to it, and a stream starts it afresh', async () => {
    await files.append('a/b', bytes(1));
    await files.append('a/b', bytes(2, 3));
    expect(await files.read('a/b')).toEqual(bytes(1, 2, 3));
    const sink = await files.openWrite('a/b');
    await sink.write(bytes(7));
    await sink.write(bytes(8));
    await sink.close();
    expect(await files.read('a/b')).toEqual(bytes(7, 8));
  });

  test.each([
    "Unable to write to a file handle: 'No space left on device'",
    'write failed: ENOSPC',
    'The file couldn’t be saved because there isn’t enough space.',
  ])('"%s" is a full disk, and leaves the file as it was', async (message) => {
    await files.write('a', bytes(1));
    for (const write of [files.write, files.append]) {
      phone.disk.failNextWrite(message);
      await expect(write('a', bytes(2))).rejects.toBeInstanceOf(StorageFullError);
    }
    expect(await files.read('a')).toEqual(bytes(1));
  });

  test('any other failure is a full disk only when the disk is full', async () => {
    phone.disk.failNextWrite('The file doesn’t exist.');
    await expect(files.write('a', bytes(1))).rejects.toThrow('doesn’t exist');
    phone.disk.module.availableDiskSpace = 4096;
    phone.disk.failNextWrite('The file doesn’t exist.');
    await expect(files.write('a', bytes(1))).rejects.toBeInstanceOf(StorageFullError);
    expect(await files.exists('a')).toBe(false);
    expect(await files.freeBytes()).toBe(4096);
  });
});

describe('the key-value store', () => {
  test('values come back in the order asked for, with null for absent ones', async () => {
    await keyValue.set(Object.entries({ a: '1', b: '2', c: '3' }));
    await keyValue.remove(['b']);
    expect(await keyValue.get(['c', 'b', 'a'])).toEqual(['3', null, '1']);
    expect(await keyValue.keys()).toEqual(['a', 'c']);
  });

  test('empty lists are no error', async () => {
    await keyValue.set([]);
    await keyValue.remove([]);
    expect(await keyValue.get([])).toEqual([]);
  });

  test.each([
    'database or disk is full (code 13 SQLITE_FULL)',
    'Failed to write value.Error Domain=NSPOSIXErrorDomain Code=28 "No space left on device"',
  ])('"%s" is a full disk', async (message) => {
    phone.storage.failure = message;
    await expect(keyValue.set([['a', '1']])).rejects.toBeInstanceOf(StorageFullError);
  });

  test('another failure keeps its message', async () => {
    phone.storage.failure = 'Database is locked';
    await expect(keyValue.set([['a', '1']])).rejects.toThrow('Database is locked');
  });
});
