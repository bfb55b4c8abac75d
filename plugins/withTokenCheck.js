const { withDangerousMod } = require('expo/config-plugins');

const MESSAGE = `Hachure needs a Mapbox token to draw its map on a phone.
Get a public one (it starts with "pk.") at https://console.mapbox.com/account/access-tokens/
and put it in .env.local as EXPO_PUBLIC_MAPBOX_TOKEN. See docs/building.md.`;

function check(config) {
  // The token is compiled into the app, so a secret one must not pass either.
  if (!process.env.EXPO_PUBLIC_MAPBOX_TOKEN?.startsWith('pk.')) throw new Error(MESSAGE);
  return config;
}

/** A dangerous mod runs only when a native project is written, and not for reading the config. */
module.exports = (config) =>
  withDangerousMod(withDangerousMod(config, ['ios', check]), ['android', check]);
