const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const { updateAndroidBuildProperty } = AndroidConfig.BuildProperties;

/**
 * AsyncStorage on Android stops at 6 MB, which a family's log or a therapist's library can outgrow.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withRoomForRecords(config) {
  return withGradleProperties(config, (mod) => {
    mod.modResults = updateAndroidBuildProperty(mod.modResults, 'AsyncStorage_db_size_in_MB', '200');
    return mod;
  });
};
