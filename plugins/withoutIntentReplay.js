const { CodeGenerator, withMainActivity } = require('expo/config-plugins')

const RESET_INTENT = `    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (isFromRecents || savedInstanceState != null) {
      intent = android.content.Intent.makeMainActivity(componentName)
    }`

/**
 * Android passes an activity its original intent again when it is reopened from Recents or recreated, which would repeat
 * a share or an opened file. This replaces that intent before super.onCreate lets the modules read it.
 */
module.exports = appConfig =>
  withMainActivity(appConfig, config => {
    config.modResults.contents = CodeGenerator.mergeContents({
      src: config.modResults.contents,
      newSrc: RESET_INTENT,
      anchor: /super\.onCreate\(/,
      offset: 0,
      tag: 'saltbox-intent-replay',
      comment: '    //',
    }).contents
    return config
  })
