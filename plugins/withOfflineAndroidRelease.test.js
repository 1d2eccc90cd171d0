import { XML } from 'expo/config-plugins';

import { readGeneratedAndroidFile } from '../test/runPluginMod';
import withOfflineAndroidRelease from './withOfflineAndroidRelease';

test('the release manifest removes the INTERNET permission', async () => {
  const xml = await readGeneratedAndroidFile(
    withOfflineAndroidRelease,
    'app/src/release/AndroidManifest.xml',
  );
  const { manifest } = await XML.parseXMLAsync(xml);
  expect(manifest['uses-permission']).toEqual([
    { $: { 'android:name': 'android.permission.INTERNET', 'tools:node': 'remove' } },
  ]);
});
