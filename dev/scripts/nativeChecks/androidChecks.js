const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { AndroidConfig, XML } = require('expo/config-plugins');

const { listLinkedPackages } = require('./expoCommands');
const { findTrackingPackages } = require('./trackingPackages');

const EXPECTED_RELEASE_PERMISSIONS = [
  'android.permission.VIBRATE',
  'android.permission.health.READ_DISTANCE',
  'android.permission.health.READ_EXERCISE',
  'android.permission.health.READ_HEALTH_DATA_HISTORY',
  'android.permission.health.READ_HEART_RATE',
  'android.permission.health.READ_HEART_RATE_VARIABILITY',
  'android.permission.health.READ_POWER',
  'android.permission.health.READ_RESTING_HEART_RATE',
  'android.permission.health.READ_SLEEP',
  'android.permission.health.READ_WEIGHT',
];
const RATIONALE_ACTION = 'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE';
const PERMISSION_USAGE_ACTION = 'android.intent.action.VIEW_PERMISSION_USAGE';

const listAttributeValues = (elements, attribute) => elements.map((element) => element.$[attribute]);

const listActions = (activity) =>
  listAttributeValues(
    activity['intent-filter'].flatMap((filter) => filter.action),
    'android:name',
  );

/** Returns the permissions that `manifests` request and that none of them removes, sorted. */
function listEffectivePermissions(manifests) {
  const elements = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const removedElements = elements.filter((element) => element.$['tools:node'] === 'remove');
  const removedNames = listAttributeValues(removedElements, 'android:name');
  const requestedNames = new Set(listAttributeValues(elements, 'android:name'));
  return [...requestedNames].filter((name) => !removedNames.includes(name)).sort();
}

function readPackageManifests(projectDirectory, packageNames) {
  const manifestPaths = packageNames
    .map((name) => path.join(projectDirectory, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => fs.existsSync(manifestPath));
  return Promise.all(manifestPaths.map((manifestPath) => XML.readXMLAsync({ path: manifestPath })));
}

/** Returns the checks of the Android project that prebuild generated in `projectDirectory`. */
async function createAndroidChecks(projectDirectory) {
  const resolvePath = (relativePath) => path.join(projectDirectory, 'android', relativePath);
  const readText = (relativePath) => fs.readFileSync(resolvePath(relativePath), 'utf8');
  const readXml = (relativePath) => XML.readXMLAsync({ path: resolvePath(relativePath) });

  const linkedPackages = listLinkedPackages('android');
  const packageManifests = await readPackageManifests(projectDirectory, linkedPackages);
  const mainManifest = await readXml('app/src/main/AndroidManifest.xml');
  const releaseManifest = await readXml('app/src/release/AndroidManifest.xml');
  const extractionRules = await readXml('app/src/main/res/xml/data_extraction_rules.xml');
  const { contents: activitySource } = await AndroidConfig.Paths.getMainActivityAsync(projectDirectory);
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mainManifest);
  const mainActivity = AndroidConfig.Manifest.getMainActivityOrThrow(mainManifest);

  return {
    'release requests only health reads and vibration, so no INTERNET (npm packages included)'() {
      const permissions = listEffectivePermissions([releaseManifest, mainManifest, ...packageManifests]);
      assert.deepEqual(permissions, EXPECTED_RELEASE_PERMISSIONS);
    },
    'debug keeps INTERNET for Metro'() {
      assert.ok(listEffectivePermissions([mainManifest]).includes('android.permission.INTERNET'));
    },
    'blocks the advertising identifier'() {
      assert.match(readText('app/src/main/AndroidManifest.xml'), /permission\.AD_ID" tools:node="remove"/);
    },
    'has no update service, and links no known analytics or advertising package'() {
      const { getMainApplicationMetaDataValue } = AndroidConfig.Manifest;
      assert.equal(getMainApplicationMetaDataValue(mainManifest, 'expo.modules.updates.ENABLED'), 'false');
      assert.deepEqual(findTrackingPackages(linkedPackages), []);
    },
    'links Health Connect with minSdkVersion 26'() {
      assert.ok(linkedPackages.includes('react-native-health-connect'));
      assert.match(readText('gradle.properties'), /^android\.minSdkVersion=26$/m);
    },
    'links neither HealthKit nor Nitro'() {
      assert.deepEqual(
        linkedPackages.filter((name) => /healthkit|nitro/.test(name)),
        [],
      );
    },
    'declares both privacy policy intents of Health Connect'() {
      assert.ok(listActions(mainActivity).includes(RATIONALE_ACTION));
      assert.deepEqual(application['activity-alias'].flatMap(listActions), [PERMISSION_USAGE_ACTION]);
    },
    'redirects both to formline://privacy on a cold and a warm start'() {
      for (const literal of [RATIONALE_ACTION, PERMISSION_USAGE_ACTION, 'formline://privacy']) {
        assert.ok(activitySource.includes(`"${literal}"`), `MainActivity lacks "${literal}"`);
      }
      assert.match(activitySource, /fun onCreate\([^}]*redirectPrivacyIntent\(intent\)[^}]*super\.onCreate/);
      assert.match(
        activitySource,
        /fun onNewIntent\([^}]*redirectPrivacyIntent\(intent\)[^}]*super\.onNewIntent/,
      );
    },
    'delivers a launch URL once, including the privacy link'() {
      assert.match(
        activitySource,
        /fun onCreate\([^}]*redirectPrivacyIntent[^}]*intent\.data = null[^}]*super\.onCreate/,
      );
    },
    'excludes app storage from cloud backup and device transfer'() {
      assert.equal(application.$['android:allowBackup'], 'false');
      assert.equal(application.$['android:dataExtractionRules'], '@xml/data_extraction_rules');
      for (const section of ['cloud-backup', 'device-transfer']) {
        const domains = listAttributeValues(
          extractionRules['data-extraction-rules'][section][0].exclude,
          'domain',
        );
        const missingDomains = ['root', 'file', 'database', 'sharedpref', 'external'].filter(
          (domain) => !domains.includes(domain),
        );
        assert.deepEqual(missingDomains, []);
      }
    },
    'opens .fit, .zip and .gz files from content URIs only'() {
      const { data } = mainActivity['intent-filter'].find((filter) => filter.data?.[0].$['android:mimeType']);
      const mimeTypes = listAttributeValues(data, 'android:mimeType');
      for (const subtype of ['vnd.ant.fit', 'octet-stream', 'zip', 'gzip']) {
        assert.ok(mimeTypes.includes(`application/${subtype}`), `mimeTypes lacks application/${subtype}`);
      }
      assert.deepEqual([...new Set(listAttributeValues(data, 'android:scheme'))], ['content']);
    },
    'handles formline:// links'() {
      assert.ok(AndroidConfig.Scheme.hasScheme('formline', mainManifest));
    },
    'has an adaptive icon with a monochrome layer, and a dark splash colour'() {
      assert.match(
        readText('app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml'),
        /<foreground.*<monochrome/s,
      );
      assert.match(readText('app/src/main/res/values-night/colors.xml'), /splashscreen_background">#0A1628/);
    },
  };
}

module.exports = { createAndroidChecks };
