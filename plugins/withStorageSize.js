const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** On Android, AsyncStorage refuses to grow past 6 MB unless it is given another ceiling. */
module.exports = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      '1024',
    );
    return mod;
  });
