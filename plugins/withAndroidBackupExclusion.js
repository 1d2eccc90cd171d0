// From Android 12, allowBackup="false" stops cloud backup but not device-to-device transfer.
// Data extraction rules that exclude every storage domain stop both.
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const { writeAndroidFile } = require('./writeAndroidFile');

const RESOURCE_NAME = 'data_extraction_rules';
const STORAGE_DOMAINS = [
  'root',
  'file',
  'database',
  'sharedpref',
  'external',
  'device_root',
  'device_file',
  'device_database',
  'device_sharedpref',
];
const EXCLUDE_ELEMENTS = STORAGE_DOMAINS.map((domain) => `    <exclude domain="${domain}" path="."/>`).join(
  '\n',
);
const EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUDE_ELEMENTS}
  </cloud-backup>
  <device-transfer>
${EXCLUDE_ELEMENTS}
  </device-transfer>
</data-extraction-rules>
`;

function referenceRules(modConfig) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
  application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
  return modConfig;
}

async function writeRules(modConfig) {
  await writeAndroidFile(modConfig, `main/res/xml/${RESOURCE_NAME}.xml`, EXTRACTION_RULES);
  return modConfig;
}

module.exports = function withAndroidBackupExclusion(config) {
  return withDangerousMod(withAndroidManifest(config, referenceRules), ['android', writeRules]);
};
