const { expo, read } = require('./project')();

test.each([
  ['ios', ''],
  ['android', 'sk.secret'],
])('a build for %s with the token "%s" stops and says where to get one', (platform, token) => {
  const { status, stderr } = expo(`prebuild --no-install --platform ${platform}`, token);
  expect(status).toBe(1);
  expect(stderr).toContain('https://console.mapbox.com/account/access-tokens/');
});

describe('the native projects', () => {
  const resource = (path) => read(`android/app/src/main/res/${path}`);

  beforeAll(() => expect(expo('prebuild --no-install --clean', 'pk.test').status).toBe(0));

  test('iOS marks the folders of maps as left out of backups while it launches', () => {
    expect(read('ios/Hachure/AppDelegate.swift')).toMatch(
      /didFinishLaunchingWithOptions.*\["tiles", "elevation", "scratch", "glyphs"\].*isExcludedFromBackup = true.*return super.application\(application, didFinish/s,
    );
  });

  test.each(['backup_rules', 'data_extraction_rules'])('Android keeps maps out by %s', (name) => {
    const included = resource(`xml/${name}.xml`).matchAll(/<include domain="(.*?)" path="(.*?)"/g);
    expect(new Set(Array.from(included, ([, domain, path]) => `${domain}/${path}`))).toEqual(
      new Set(['database/.', 'file/recording']),
    );
  });

  test('the iOS share extension goes by the name of the app, and takes its files', () => {
    const plist = read('ios/expo-sharing-extension/Info.plist');
    expect(plist).toMatch(/CFBundleDisplayName<\/key>\s*<string>Hachure</);
    expect(plist).toMatch(/SUBQUERY.*app\.hachure\.topo\.bundle.*com\.topografix\.gpx/);
  });

  test('the icons and both splash screens are in place', () => {
    expect(read('ios/Hachure/Images.xcassets/AppIcon.appiconset/Contents.json')).toContain('.png');
    expect(resource('mipmap-anydpi-v26/ic_launcher.xml')).toMatch(/foreground.*monochrome/s);
    expect(resource('drawable-xxhdpi/location_foreground_service_icon.png')).toContain('PNG');
    expect(resource('values/colors.xml')).toContain('"splashscreen_background">#F6F7F3');
    expect(resource('values-night/colors.xml')).toContain('"splashscreen_background">#0D100E');
  });
});
