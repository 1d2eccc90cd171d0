// Health Connect asks for the privacy policy with an intent that has no data, and Linking reports
// only VIEW intents with data. MainActivity rewrites both policy intents to <scheme>://privacy.
const { AndroidConfig, CodeGenerator, withMainActivity } = require('expo/config-plugins');

function buildMembersSource(scheme) {
  return `  private fun redirectPrivacyIntent(intent: Intent) {
    val privacyActions = listOf(
      "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE",
      "android.intent.action.VIEW_PERMISSION_USAGE"
    )
    if (intent.action in privacyActions) {
      intent.action = Intent.ACTION_VIEW
      intent.data = Uri.parse("${scheme}://privacy")
    }
  }

  override fun onNewIntent(intent: Intent) {
    redirectPrivacyIntent(intent)
    // Linking.getInitialURL reads this intent if JavaScript has not started yet.
    setIntent(intent)
    super.onNewIntent(intent)
  }
`;
}

function insertBlock(source, { tag, anchor, offset, block }) {
  return CodeGenerator.mergeContents({ src: source, newSrc: block, tag, anchor, offset, comment: '//' })
    .contents;
}

module.exports = function withHealthPrivacyLink(config) {
  return withMainActivity(config, (modConfig) => {
    const imports = ['android.content.Intent', 'android.net.Uri'];
    let source = AndroidConfig.CodeMod.addImports(modConfig.modResults.contents, imports, false);
    source = insertBlock(source, {
      tag: 'formline-privacy-members',
      anchor: /^class MainActivity\b/,
      offset: 1,
      block: buildMembersSource(modConfig.scheme),
    });
    source = insertBlock(source, {
      tag: 'formline-privacy-launch',
      anchor: /override fun onCreate\(/,
      offset: 1,
      block: '    redirectPrivacyIntent(intent)',
    });
    modConfig.modResults.contents = source;
    return modConfig;
  });
};
