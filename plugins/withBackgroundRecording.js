const { AndroidConfig, withInfoPlist, withPlugins } = require('expo/config-plugins');

const LOCATION = {
  locationWhenInUsePermission:
    'Hachure uses your location to show you on the map, lead you to flags and record trails.',
  locationAlwaysAndWhenInUsePermission:
    'Hachure keeps recording your trail while the screen is off. It uses your location in the background only during a recording.',
  locationAlwaysPermission: false,
  // Never shown. expo-location links Core Motion, and the App Store wants a text for that.
  motionUsagePermission: 'Hachure does not use your motion activity.',
  isIosBackgroundLocationEnabled: true,
  isAndroidBackgroundLocationEnabled: true,
  isAndroidForegroundServiceEnabled: true,
  androidForegroundServiceIcon: './assets/notification-icon.png',
};

/** expo-task-manager declares background fetch for every app. */
const withoutBackgroundFetch = (config) =>
  withInfoPlist(config, (mod) => {
    const modes = mod.modResults.UIBackgroundModes;
    mod.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
    return mod;
  });

module.exports = (config) =>
  withPlugins(config, [
    // The mod that is added first runs last.
    withoutBackgroundFetch,
    'expo-task-manager',
    ['expo-location', LOCATION],
    // Fixes arrive as persisted jobs, and scheduling one without this permission ends the app.
    [AndroidConfig.Permissions.withPermissions, ['android.permission.RECEIVE_BOOT_COMPLETED']],
  ]);
