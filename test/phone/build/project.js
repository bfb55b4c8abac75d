const { spawnSync } = require('node:child_process');
const { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');

/** A copy of the app's configuration, so that neither a `.env.local` nor `ios/` is touched. */
module.exports = function copyProject() {
  const root = join(__dirname, '../../..');
  const folder = mkdtempSync(join(tmpdir(), 'hachure-'));
  for (const name of ['app.json', 'package.json', 'index.ts', 'assets', 'plugins'])
    cpSync(join(root, name), join(folder, name), { recursive: true });
  symlinkSync(join(root, 'node_modules'), join(folder, 'node_modules'), 'junction');
  afterAll(() => rmSync(folder, { recursive: true }));

  return {
    read: (path) => readFileSync(join(folder, path), 'utf8'),
    expo: (command, token = '') =>
      spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...command.split(' ')], {
        cwd: folder,
        encoding: 'utf8',
        env: {
          ...process.env,
          CI: '1',
          EXPO_OFFLINE: '1',
          EXPO_NO_TELEMETRY: '1',
          EXPO_UNSTABLE_HEADLESS: '1',
          EXPO_PUBLIC_MAPBOX_TOKEN: token,
        },
      }),
  };
};
