import { applyMainActivityPlugin } from '../test/runPluginMod';
import withHealthPrivacyLink from './withHealthPrivacyLink';

const applyPlugin = (contents) => applyMainActivityPlugin(withHealthPrivacyLink, contents);

test('both privacy actions become a VIEW intent for formline://privacy', async () => {
  expect(await applyPlugin()).toMatch(
    /ACTION_SHOW_PERMISSIONS_RATIONALE.*VIEW_PERMISSION_USAGE.*Intent\.ACTION_VIEW.*"formline:\/\/privacy"/s,
  );
});

test.each(['onCreate', 'onNewIntent'])('%s redirects the intent before it calls super', async (method) => {
  expect(await applyPlugin()).toMatch(
    new RegExp(`fun ${method}\\([^}]*redirectPrivacyIntent\\(intent\\)[^}]*super\\.${method}`),
  );
});

test('Intent and Uri are imported', async () => {
  expect((await applyPlugin()).split('\n')).toEqual(
    expect.arrayContaining(['import android.content.Intent', 'import android.net.Uri']),
  );
});

test('a second prebuild leaves MainActivity unchanged', async () => {
  const contents = await applyPlugin();
  expect(await applyPlugin(contents)).toBe(contents);
});

test('prebuild fails when the template has no onCreate', async () => {
  await expect(applyPlugin('class MainActivity : ReactActivity() {\n}')).rejects.toThrow('Failed to match');
});
