// Removes INTERNET from release builds only. android.blockedPermissions would also cut debug builds
// off from Metro. A build type's manifest has priority over the main manifest and over libraries.
const { withDangerousMod } = require('expo/config-plugins');

const { writeAndroidFile } = require('./writeAndroidFile');

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
</manifest>
`;

module.exports = function withOfflineAndroidRelease(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      await writeAndroidFile(modConfig, 'release/AndroidManifest.xml', RELEASE_MANIFEST);
      return modConfig;
    },
  ]);
};
