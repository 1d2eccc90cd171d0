import { XML } from 'expo/config-plugins';

import { readGeneratedAndroidFile, runPluginMod } from '../test/runPluginMod';
import withAndroidBackupExclusion from './withAndroidBackupExclusion';

test('the application element references the extraction rules', async () => {
  const { manifest } = await runPluginMod(withAndroidBackupExclusion, {
    platform: 'android',
    modName: 'manifest',
    modResults: { manifest: { application: [{ $: { 'android:name': '.MainApplication' } }] } },
  });
  expect(manifest.application[0].$['android:dataExtractionRules']).toBe('@xml/data_extraction_rules');
});

test.each(['cloud-backup', 'device-transfer'])(
  '%s excludes the domains of the database and the flags',
  async (section) => {
    const xml = await readGeneratedAndroidFile(
      withAndroidBackupExclusion,
      'app/src/main/res/xml/data_extraction_rules.xml',
    );
    const [{ exclude }] = (await XML.parseXMLAsync(xml))['data-extraction-rules'][section];
    expect(exclude).toContainEqual({ $: { domain: 'file', path: '.' } });
    expect(exclude).toContainEqual({ $: { domain: 'database', path: '.' } });
  },
);
