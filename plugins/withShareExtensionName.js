const { readFile, writeFile } = require('node:fs/promises')
const path = require('node:path')

const { withFinalizedMod } = require('expo/config-plugins')

const DISPLAY_NAME = /(?<=<key>CFBundleDisplayName<\/key>\s*<string>)[^<]*/

async function writeDisplayName(config) {
  const plistPath = path.join(config.modRequest.platformProjectRoot, 'expo-sharing-extension/Info.plist')
  const plist = await readFile(plistPath, 'utf8')
  await writeFile(plistPath, plist.replace(DISPLAY_NAME, `Save to ${config.name}`))
  return config
}

/** expo-sharing has no option for the name that iOS shows, which would be "expo-sharing-extension". */
module.exports = config => withFinalizedMod(config, ['ios', writeDisplayName])
