const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.join(__dirname, '../../..');
const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];

/** Runs an executable of node_modules/.bin offline and returns its standard output. */
function runTool(toolName, toolArguments, workingDirectory) {
  return execFileSync(path.join(ROOT_DIRECTORY, 'node_modules/.bin', toolName), toolArguments, {
    cwd: workingDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'pipe', 'inherit'],
    encoding: 'utf8',
  });
}

/** Generates ios/ and android/ in a copy of the project, and returns the directory of that copy. */
function prebuildProjects(outputDirectory) {
  const projectDirectory = path.join(outputDirectory, 'project');
  for (const input of PREBUILD_INPUTS) {
    fs.cpSync(path.join(ROOT_DIRECTORY, input), path.join(projectDirectory, input), { recursive: true });
  }
  fs.symlinkSync(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(projectDirectory, 'node_modules'));
  runTool('expo', ['prebuild', '--no-install'], projectDirectory);
  return projectDirectory;
}

/** Exports the release bundles of index.js with source maps, and returns their directory. */
function exportBundles(outputDirectory) {
  const bundleDirectory = path.join(outputDirectory, 'bundles');
  runTool('expo', ['export', '--source-maps', '--output-dir', bundleDirectory], ROOT_DIRECTORY);
  return bundleDirectory;
}

/** Returns the names of the React Native and Expo packages that a build for `platform` links. */
function listLinkedPackages(platform) {
  const runAutolinking = (command) =>
    JSON.parse(
      runTool('expo-modules-autolinking', [command, '--platform', platform, '--json'], ROOT_DIRECTORY),
    );
  return [
    ...Object.keys(runAutolinking('react-native-config').dependencies),
    ...runAutolinking('resolve').modules.map(({ packageName }) => packageName),
  ];
}

module.exports = { exportBundles, listLinkedPackages, prebuildProjects };
