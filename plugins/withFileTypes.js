const { readFile, writeFile } = require('node:fs/promises');
const { join } = require('node:path');
const { withFinalizedMod, withInfoPlist, withPlugins } = require('expo/config-plugins');

/** Android knows no type for .loc or .hachure, and senders disagree about .gpx. */
const MIME_TYPES = [
  'application/gpx+xml',
  'application/gpx',
  'application/xml-loc',
  'application/xml',
  'text/xml',
  'application/zip',
  'application/x-zip-compressed',
  'application/octet-stream',
];

const declared = (id, description, extension, parents, mimeType) => ({
  UTTypeIdentifier: id,
  UTTypeDescription: description,
  UTTypeConformsTo: parents,
  UTTypeTagSpecification: {
    'public.filename-extension': [extension],
    'public.mime-type': [mimeType],
  },
});

const IMPORTED = [
  declared('com.topografix.gpx', 'GPX file', 'gpx', ['public.xml'], 'application/gpx+xml'),
  declared('com.topografix.loc', 'LOC file', 'loc', ['public.xml'], 'application/xml-loc'),
];

const SYSTEM_TYPES = [
  { UTTypeIdentifier: 'public.xml', UTTypeDescription: 'XML file' },
  { UTTypeIdentifier: 'public.zip-archive', UTTypeDescription: 'Zip archive' },
];

const conformsTo = (id) => `ANY $attachment.registeredTypeIdentifiers UTI-CONFORMS-TO "${id}"`;

/** Offers the app in the iOS share sheet for exactly one file of one of these types. */
function activationRule(types) {
  const known = types.map((type) => conformsTo(type.UTTypeIdentifier)).join(' OR ');
  const files = `SUBQUERY($extensionItem.attachments, $attachment, ${conformsTo('public.file-url')} AND (${known}))`;
  return `SUBQUERY(extensionItems, $extensionItem, ${files}.@count == 1).@count == 1`;
}

/** The share extension would otherwise go by its target's name, "expo-sharing-extension". */
async function nameExtension(mod) {
  const path = join(mod.modRequest.platformProjectRoot, 'expo-sharing-extension/Info.plist');
  const plist = await readFile(path, 'utf8');
  await writeFile(
    path,
    plist.replace(/(CFBundleDisplayName<\/key>\s*<string>)[^<]*/, `$1${mod.name}`),
  );
  return mod;
}

/** Lets other apps open GPX, LOC, zip and bundle files with Hachure, and share them to it. */
module.exports = (config) => {
  const { bundleIdentifier } = config.ios;
  // Declared as a zip, a bundle would be unpacked by a tap in Files.
  const bundle = declared(
    `${bundleIdentifier}.bundle`,
    'Hachure bundle',
    'hachure',
    ['public.data', 'public.content'],
    'application/x-hachure',
  );
  const types = [bundle, ...IMPORTED, ...SYSTEM_TYPES];

  const withDocumentTypes = (config) =>
    withInfoPlist(config, (mod) => {
      Object.assign(mod.modResults, {
        UTExportedTypeDeclarations: [bundle],
        UTImportedTypeDeclarations: IMPORTED,
        CFBundleDocumentTypes: types.map((type) => ({
          CFBundleTypeName: type.UTTypeDescription,
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: type === bundle ? 'Owner' : 'Alternate',
          LSItemContentTypes: [type.UTTypeIdentifier],
        })),
        // The right to read a file in place is lost when its address reaches JavaScript as text.
        LSSupportsOpeningDocumentsInPlace: false,
      });
      return mod;
    });

  config.android.intentFilters = [
    ...(config.android.intentFilters ?? []),
    {
      action: 'VIEW',
      category: ['DEFAULT', 'BROWSABLE'],
      data: [{ scheme: 'content' }, ...MIME_TYPES.map((mimeType) => ({ mimeType }))],
    },
  ];

  return withPlugins(config, [
    withDocumentTypes,
    [withFinalizedMod, ['ios', nameExtension]],
    [
      'expo-sharing',
      {
        ios: {
          enabled: true,
          appGroupId: `group.${bundleIdentifier}`,
          extensionBundleIdentifier: `${bundleIdentifier}.share`,
          activationRule: activationRule(types),
        },
        android: { enabled: true, singleShareMimeTypes: MIME_TYPES },
      },
    ],
  ]);
};
