const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');

const { findTrackingPackages } = require('./trackingPackages');

const HERMES_MAGIC_HEX = 'c61fbc03c103191f';
const HEALTH_PACKAGES = { ios: '@kingstinct/react-native-healthkit', android: 'react-native-health-connect' };
const DEVELOPMENT_PACKAGES = [
  'react-native-web',
  'react-dom',
  'better-sqlite3',
  '@garmin/fitsdk',
  'fast-check',
];

function listPackageNames(sourcePaths) {
  const names = sourcePaths.map(
    (sourcePath) => sourcePath.match(/.*node_modules\/((?:@[^/]+\/)?[^/]+)/)?.[1],
  );
  return [...new Set(names.filter(Boolean))];
}

/** Returns the checks of the bundle that `expo export` wrote to `bundleDirectory` for `platform`. */
function createBundleChecks(bundleDirectory, platform) {
  const { fileMetadata } = JSON.parse(fs.readFileSync(path.join(bundleDirectory, 'metadata.json'), 'utf8'));
  const { bundle, assets } = fileMetadata[platform];
  const bundleBytes = fs.readFileSync(path.join(bundleDirectory, bundle));
  const { sources } = JSON.parse(fs.readFileSync(path.join(bundleDirectory, `${bundle}.map`), 'utf8'));
  const packageNames = listPackageNames(sources);
  const sizeMb = (bundleBytes.length / 1e6).toFixed(1);

  return {
    [`is Hermes bytecode (${sizeMb} MB, ${sources.length} modules, ${assets.length} assets)`]() {
      assert.equal(bundleBytes.toString('hex', 0, 8), HERMES_MAGIC_HEX);
    },
    'contains the production entry, the app and the health library'() {
      assert.ok(sources.includes('/index.js'), 'sources lacks /index.js');
      assert.ok(sources.includes('/App.js'), 'sources lacks /App.js');
      assert.ok(
        packageNames.includes(HEALTH_PACKAGES[platform]),
        `sources lacks ${HEALTH_PACKAGES[platform]}`,
      );
    },
    'contains nothing from dev/, test/, e2e/ or bench/, and no test file'() {
      assert.deepEqual(
        sources.filter((source) => /^\/(dev|test|e2e|bench)\/|\.test\.js$/.test(source)),
        [],
      );
    },
    'contains no browser or test package'() {
      assert.deepEqual(
        packageNames.filter((name) => DEVELOPMENT_PACKAGES.includes(name)),
        [],
      );
    },
    'contains no known update, analytics or advertising package'() {
      assert.deepEqual(findTrackingPackages(packageNames), []);
    },
  };
}

module.exports = { createBundleChecks };
