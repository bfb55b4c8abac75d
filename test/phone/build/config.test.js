const project = require('./project')();

let config, plist, manifest, mods;

beforeAll(() => {
  // With no Mapbox token.
  config = JSON.parse(project.expo('config --type introspect --json').stdout);
  mods = config._internal.modResults;
  plist = mods.ios.infoPlist;
  ({ manifest } = mods.android.manifest);
});

const named = (elements = [], attribute = 'name') =>
  elements.flatMap(({ $ }) => $[`android:${attribute}`] ?? []);

test('the app has its own identifiers and scheme, and stays upright', () => {
  expect([config.ios.bundleIdentifier, config.android.package]).toEqual([
    'app.hachure.topo',
    'app.hachure.topo',
  ]);
  expect(plist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('hachure');
  expect(plist.UISupportedInterfaceOrientations.join()).not.toMatch(/Landscape/);
  expect(named(manifest.application[0].activity, 'screenOrientation')).toEqual(['portrait']);
});

test('iOS explains location, and runs in the background for nothing else', () => {
  expect(plist.UIBackgroundModes).toEqual(['location']);
  const texts = Object.entries(plist).filter(([key]) => key.endsWith('UsageDescription'));
  expect(Object.fromEntries(texts)).toEqual({
    NSLocationWhenInUseUsageDescription: expect.stringContaining('show you on the map'),
    NSLocationAlwaysAndWhenInUseUsageDescription: expect.stringContaining('screen is off'),
    NSMotionUsageDescription: expect.stringContaining('does not use'),
  });
});

test('Android gets the permissions that recording needs, and loses those of the template', () => {
  const permissions = (removed) =>
    named(manifest['uses-permission'].filter(({ $ }) => ($['tools:node'] === 'remove') === removed))
      .map((name) => name.replace('android.permission.', ''))
      .sort();
  expect(permissions(false)).toEqual([
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
  ]);
  expect(permissions(true)).toEqual([
    'READ_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('iOS opens copies of GPX, LOC, zip and bundle files, and owns only the bundle type', () => {
  const extensions = (types) =>
    types.flatMap((type) => type.UTTypeTagSpecification['public.filename-extension']);
  expect(extensions(plist.UTExportedTypeDeclarations)).toEqual(['hachure']);
  expect(extensions(plist.UTImportedTypeDeclarations)).toEqual(['gpx', 'loc']);
  expect(plist.CFBundleDocumentTypes.flatMap((type) => type.LSItemContentTypes)).toEqual([
    'app.hachure.topo.bundle',
    'com.topografix.gpx',
    'com.topografix.loc',
    'public.xml',
    'public.zip-archive',
  ]);
  expect(plist.LSSupportsOpeningDocumentsInPlace).toBe(false);
  expect(mods.ios.entitlements).toEqual({
    'com.apple.security.application-groups': [plist.ExpoShareIntoAppGroupId],
  });
});

test.each(['VIEW', 'SEND'])(
  'Android offers the app to %s what senders call these files',
  (action) => {
    const types = manifest.application[0].activity[0]['intent-filter']
      .filter((filter) => named(filter.action).includes(`android.intent.action.${action}`))
      .flatMap((filter) => named(filter.data, 'mimeType'));
    for (const type of ['gpx+xml', 'gpx', 'xml', 'zip', 'octet-stream'])
      expect(types).toContain(`application/${type}`);
    expect(types).toContain('text/xml');
    expect(types).not.toContain('*/*');
  },
);

test('the store can grow on Android, and is backed up on both', () => {
  expect(mods.android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '1024',
  });
  expect(plist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  expect(manifest.application[0].$).toMatchObject({
    'android:allowBackup': 'true',
    'android:fullBackupContent': '@xml/backup_rules',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});
