// Exports the iOS and Android bundles and checks what went into them. The export compiles each with
// Hermes, which refuses syntax and regular expressions that it does not know.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import ts from 'typescript';

const NOT_FOR_PHONES =
  /^\/(dev|test|bench)\/|^\/(?!node_modules).*\/__tests__\/|maplibre|\/react-native-web\//;

/** These are written for Hermes. The app's own code and every other package is searched. */
const MADE_FOR_PHONES = /^(@?expo|@?react|@?metro|@babel|@rnmapbox|@gorhom|@shopify|scheduler$)/;

/** What browsers and Node have, and neither Hermes 250829098 nor React Native nor Expo supplies. */
const MISSING = new Set(
  `Atomics Buffer CompressionStream DOMParser DecompressionStream FinalizationRegistry Float16Array
  Iterator MessageChannel SharedArrayBuffer Temporal WebAssembly Worker crypto document indexedDB
  localStorage Array.fromAsync Intl.DisplayNames Intl.ListFormat Intl.Locale Intl.PluralRules
  Intl.RelativeTimeFormat Intl.Segmenter Map.groupBy Math.sumPrecise Object.groupBy RegExp.escape
  Uint8Array.fromBase64 .getOrInsert() .throwIfAborted() .toBase64() .toSorted() .transfer()`.split(
    /\s+/,
  ),
);

/** Uses that a package tests for first, or that lie in parts of it that the app never calls. */
const HARMLESS = {
  '@exodus/bytes': ['Buffer', 'Uint8Array.fromBase64', '.toBase64()'],
  axios: ['crypto', 'document'],
  'fast-xml-parser': ['Buffer'],
  fflate: ['Worker'],
};

/** The names in `MISSING` that a file calls, constructs or reads a member of. */
function missingIn(path, text) {
  const used = new Set();
  (function visit(node) {
    const { expression: subject } = node;
    const isCall = ts.isCallOrNewExpression(node);
    if ((isCall || ts.isPropertyAccessExpression(node)) && ts.isIdentifier(subject))
      used.add(subject.text).add(`${subject.text}.${node.name?.text}`);
    if (isCall && ts.isPropertyAccessExpression(subject)) used.add(`.${subject.name.text}()`);
    ts.forEachChild(node, visit);
  })(ts.createSourceFile(path, text, ts.ScriptTarget.Latest));
  return [...used].filter((name) => MISSING.has(name));
}

function faultsOf(path, text) {
  if (NOT_FOR_PHONES.test(path)) return [`${path} does not belong on a phone`];
  const owner = /.*node_modules\/((@[^/]+\/)?[^/]+)/.exec(path)?.[1] ?? '';
  if (MADE_FOR_PHONES.test(owner) || !/\.[cm]?[jt]sx?$/.test(path)) return [];
  return missingIn(path, text)
    .filter((name) => !HARMLESS[owner]?.includes(name))
    .map((name) => `${path} uses ${name}, which a phone lacks`);
}

const output = mkdtempSync(join(tmpdir(), 'hachure-bundles-'));
process.on('exit', () => rmSync(output, { recursive: true, force: true }));

const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
const options = '-p ios -p android --source-maps --max-workers 2 --output-dir'.split(' ');
execFileSync(process.execPath, [expo, 'export', ...options, output], {
  cwd: join(import.meta.dirname, '..'),
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  stdio: ['ignore', 'ignore', 'inherit'],
});

for (const platform of ['ios', 'android']) {
  const folder = join(output, '_expo/static/js', platform);
  const map = readdirSync(folder).find((name) => name.endsWith('.map'));
  const { sources, sourcesContent } = JSON.parse(readFileSync(join(folder, map), 'utf8'));
  const faults = sources.flatMap((path, at) => faultsOf(path, sourcesContent[at]));
  // With its paths in another form, a source map would pass every check above.
  if (!sources.includes('/device/location.ts')) faults.push('/device/location.ts is not in it');
  for (const fault of faults) console.error(`${platform}: ${fault}`);
  if (faults.length > 0) process.exitCode = 1;
  else console.log(`${platform}: ${sources.length} modules, compiled by Hermes, with no fault`);
}
