const fs = require('node:fs/promises');
const path = require('node:path');

/** Writes `contents` to `relativePath` under android/app/src of the project that a mod receives. */
async function writeAndroidFile(modConfig, relativePath, contents) {
  const filePath = path.join(modConfig.modRequest.platformProjectRoot, 'app/src', relativePath);
  await fs.mkdir(path.dirname(filePath), { recursive: true });
  await fs.writeFile(filePath, contents);
}

module.exports = { writeAndroidFile };
