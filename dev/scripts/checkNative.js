// Exports the Hermes bundles and generates both native projects in a temporary directory, then
// asserts on the results. Needs no network, Xcode or Android SDK, and compiles no native code.
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const { createAndroidChecks } = require('./nativeChecks/androidChecks');
const { createBundleChecks } = require('./nativeChecks/bundleChecks');
const { exportBundles, prebuildProjects } = require('./nativeChecks/expoCommands');
const { createIosChecks } = require('./nativeChecks/iosChecks');

/** Runs `checks`, an object of assertion functions by title, and prints one line for each. */
function runChecks(heading, checks) {
  console.log(`\n${heading}`);
  for (const [title, runCheck] of Object.entries(checks)) {
    try {
      runCheck();
      console.log(`  ok    ${title}`);
    } catch (error) {
      console.log(`  FAIL  ${title}\n${error.message}`);
      process.exitCode = 1;
    }
  }
}

async function checkNative() {
  const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'formline-native-'));
  try {
    const projectDirectory = prebuildProjects(outputDirectory);
    runChecks('iOS project', createIosChecks(projectDirectory));
    runChecks('Android project', await createAndroidChecks(projectDirectory));
    const bundleDirectory = exportBundles(outputDirectory);
    runChecks('iOS bundle', createBundleChecks(bundleDirectory, 'ios'));
    runChecks('Android bundle', createBundleChecks(bundleDirectory, 'android'));
  } finally {
    fs.rmSync(outputDirectory, { recursive: true });
  }
}

checkNative();
