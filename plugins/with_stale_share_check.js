const {withMainActivity} = require('expo/config-plugins');

const {replaceRequiredText} = require('./text_replacement');

const STALE_SHARE_CHECK = `
    // A restored task repeats the intent that created it. A new share arrives in onNewIntent.
    val isFromHistory = (intent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (intent.action == Intent.ACTION_SEND && (savedInstanceState != null || isFromHistory)) {
      intent.action = Intent.ACTION_MAIN
    }
`;

// Without the check, expo-sharing reports the link that launched the app again whenever Android
// restores the task in a new process. The library cannot detect that, because MainActivity passes
// null as savedInstanceState.
module.exports = function withStaleShareCheck(config) {
  return withMainActivity(config, modConfig => {
    const source = replaceRequiredText(
      modConfig.modResults.contents,
      /import android\.os\.Build/,
      'import android.content.Intent\n$&',
    );
    modConfig.modResults.contents = replaceRequiredText(
      source,
      /override fun onCreate\(savedInstanceState: Bundle\?\) \{/,
      `$&${STALE_SHARE_CHECK}`,
    );
    return modConfig;
  });
};
