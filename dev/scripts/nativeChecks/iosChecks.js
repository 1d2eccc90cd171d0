const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const plist = require('@expo/plist').default;

const { listLinkedPackages } = require('./expoCommands');
const { findTrackingPackages } = require('./trackingPackages');

/** Returns the checks of the iOS project that prebuild generated in `projectDirectory`. */
function createIosChecks(projectDirectory) {
  const readText = (relativePath) =>
    fs.readFileSync(path.join(projectDirectory, 'ios/Formline', relativePath), 'utf8');
  const info = plist.parse(readText('Info.plist'));
  const linkedPackages = listLinkedPackages('ios');

  return {
    'has the HealthKit entitlement and no other, so no background delivery or iCloud'() {
      const entitlements = plist.parse(readText('Formline.entitlements'));
      assert.deepEqual({ ...entitlements }, { 'com.apple.developer.healthkit': true });
      assert.equal(info.UIBackgroundModes, undefined);
    },
    'explains what it reads from Health and that it never writes'() {
      assert.match(info.NSHealthShareUsageDescription, /workouts.*heart rate.*HRV, sleep and weight/);
      assert.match(info.NSHealthUpdateUsageDescription, /only reads/);
    },
    "has the usage text that the share sheet's Save Image needs"() {
      assert.match(info.NSPhotoLibraryAddUsageDescription, /workout card/);
    },
    'links HealthKit and Nitro'() {
      assert.ok(linkedPackages.includes('@kingstinct/react-native-healthkit'));
      assert.ok(linkedPackages.includes('react-native-nitro-modules'));
    },
    'uses the scene life cycle, without which a build from Xcode 27 stops at launch'() {
      const [scene] =
        info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
      assert.equal(scene.UISceneDelegateClassName, 'EXExpoAppSceneDelegate');
      assert.match(readText('AppDelegate.swift'), /class AppDelegate: .*ExpoReactNativeFactoryProvider/);
    },
    'excludes the database from backup before React Native starts'() {
      assert.match(
        readText('AppDelegate.swift'),
        /"SQLite".*isExcludedFromBackup = true.*ReactNativeDelegate\(\)/s,
      );
    },
    'excludes flags from backup and hides Documents from the Files app'() {
      assert.equal(info.RCTAsyncStorageExcludeFromBackup, true);
      assert.equal(info.UIFileSharingEnabled, undefined);
    },
    'has no update service, and links no known analytics or advertising package'() {
      assert.equal(plist.parse(readText('Supporting/Expo.plist')).EXUpdatesEnabled, false);
      assert.equal(info.NSUserTrackingUsageDescription, undefined);
      assert.deepEqual(findTrackingPackages(linkedPackages), []);
    },
    'declares no tracking, no collected data and no non-exempt encryption'() {
      const privacyManifest = plist.parse(readText('PrivacyInfo.xcprivacy'));
      assert.equal(privacyManifest.NSPrivacyTracking, false);
      assert.deepEqual(privacyManifest.NSPrivacyCollectedDataTypes, []);
      assert.equal(info.ITSAppUsesNonExemptEncryption, false);
    },
    'opens copies of .fit, .zip and .gz files'() {
      const contentTypes = info.CFBundleDocumentTypes.flatMap((type) => type.LSItemContentTypes);
      const [fitType] = info.UTImportedTypeDeclarations;
      assert.deepEqual(contentTypes, [
        fitType.UTTypeIdentifier,
        'public.zip-archive',
        'org.gnu.gnu-zip-archive',
      ]);
      assert.deepEqual(fitType.UTTypeTagSpecification['public.filename-extension'], ['fit']);
      assert.equal(info.LSSupportsOpeningDocumentsInPlace, false);
    },
    'handles formline:// links'() {
      assert.ok(info.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes).includes('formline'));
    },
    'has light, dark and tinted icons, and a dark splash image'() {
      const listAppearances = (imageSet) =>
        JSON.parse(readText(`Images.xcassets/${imageSet}/Contents.json`)).images.map(
          ({ appearances }) => appearances?.[0].value ?? 'light',
        );
      assert.deepEqual(listAppearances('AppIcon.appiconset'), ['light', 'dark', 'tinted']);
      assert.ok(listAppearances('SplashScreenLogo.imageset').includes('dark'));
    },
  };
}

module.exports = { createIosChecks };
