const { mkdir, writeFile } = require('node:fs/promises');
const { join } = require('node:path');
const {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withInfoPlist,
  withPlugins,
} = require('expo/config-plugins');

/** Folders of the app's file store that can be downloaded or made again. */
const LEFT_OUT = ['tiles', 'elevation', 'scratch', 'glyphs'];

const SWIFT = `    // The mark is lost with its folder, so it is set again whenever the app leaves the screen.
    for moment in [UIApplication.didFinishLaunchingNotification, UIApplication.didEnterBackgroundNotification] {
      _ = NotificationCenter.default.addObserver(forName: moment, object: nil, queue: nil) { _ in
        let documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
        for name in [${LEFT_OUT.map((name) => `"${name}"`).join(', ')}] {
          var folder = documents.appendingPathComponent(name, isDirectory: true)
          var values = URLResourceValues()
          values.isExcludedFromBackup = true
          try? FileManager.default.createDirectory(at: folder, withIntermediateDirectories: true)
          try? folder.setResourceValues(values)
        }
      }
    }`;

const withFoldersLeftOut = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'hachure-backups',
      comment: '    //',
      src: mod.modResults.contents,
      newSrc: SWIFT,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
    }).contents;
    return mod;
  });

const withStoreKept = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.RCTAsyncStorageExcludeFromBackup = false;
    return mod;
  });

/** Android leaves out whatever is not named. AsyncStorage is the database. */
const KEPT = '<include domain="database" path="." /><include domain="file" path="recording" />';

const RULES = [
  {
    // Up to Android 11.
    attribute: 'android:fullBackupContent',
    name: 'backup_rules',
    xml: `<full-backup-content>${KEPT}</full-backup-content>`,
  },
  {
    attribute: 'android:dataExtractionRules',
    name: 'data_extraction_rules',
    xml: `<data-extraction-rules><cloud-backup>${KEPT}</cloud-backup><device-transfer>${KEPT}</device-transfer></data-extraction-rules>`,
  },
];

const withRulesNamed = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    for (const { attribute, name } of RULES) application.$[attribute] = `@xml/${name}`;
    return mod;
  });

async function writeRules(mod) {
  const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await mkdir(folder, { recursive: true });
  for (const { name, xml } of RULES) await writeFile(join(folder, `${name}.xml`), `${xml}\n`);
  return mod;
}

/** Flags, trails and settings go into the system's backups. Maps stay out of them. */
module.exports = (config) =>
  withPlugins(config, [
    withStoreKept,
    withFoldersLeftOut,
    withRulesNamed,
    [withDangerousMod, ['android', writeRules]],
  ]);
