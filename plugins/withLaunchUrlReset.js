// Android starts MainActivity with its original intent again when it recreates the activity or reopens
// it from Recents. Without this, a file that was opened once would be imported at each of those starts.
const { AndroidConfig, CodeGenerator, withMainActivity } = require('expo/config-plugins');

const RESET_SOURCE = `    val isFromRecents = (intent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromRecents) intent.data = null`;

module.exports = function withLaunchUrlReset(config) {
  return withMainActivity(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: AndroidConfig.CodeMod.addImports(contents, ['android.content.Intent'], false),
      newSrc: RESET_SOURCE,
      tag: 'formline-launch-url-reset',
      anchor: /super\.onCreate\(/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });
};
