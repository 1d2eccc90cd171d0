import { runPluginMod } from '../test/runPluginMod';
import withIosBackupExclusion from './withIosBackupExclusion';

const APP_DELEGATE = `  ) -> Bool {
    let delegate = ReactNativeDelegate()
    factory.startReactNative()
  }`;

async function applyPlugin(contents) {
  const modInput = { platform: 'ios', modName: 'appDelegate', modResults: { contents } };
  return (await runPluginMod(withIosBackupExclusion, modInput)).contents;
}

test('the SQLite directory is created and excluded before React Native starts', async () => {
  expect(await applyPlugin(APP_DELEGATE)).toMatch(
    /-> Bool \{.*"SQLite".*createDirectory.*isExcludedFromBackup = true.*startReactNative/s,
  );
});

test('a second prebuild leaves AppDelegate unchanged', async () => {
  const contents = await applyPlugin(APP_DELEGATE);
  expect(await applyPlugin(contents)).toBe(contents);
});

test('prebuild fails when the template has no launch code to extend', async () => {
  await expect(applyPlugin('class AppDelegate {}')).rejects.toThrow('Failed to match');
});
