import { applyMainActivityPlugin } from '../test/runPluginMod';
import withLaunchUrlReset from './withLaunchUrlReset';

test('a repeated launch intent loses its data before onCreate calls super', async () => {
  expect(await applyMainActivityPlugin(withLaunchUrlReset)).toMatch(
    /LAUNCHED_FROM_HISTORY.*savedInstanceState != null.*intent\.data = null.*super\.onCreate/s,
  );
});

test('a second prebuild leaves MainActivity unchanged', async () => {
  const contents = await applyMainActivityPlugin(withLaunchUrlReset);
  expect(await applyMainActivityPlugin(withLaunchUrlReset, contents)).toBe(contents);
});
