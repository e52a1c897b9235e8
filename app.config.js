const path = require('node:path')

const APPLICATION_ID = 'app.saltbox.recipes'
const ICON_BACKGROUND_COLOR = '#efede3'
const SCREEN_BACKGROUND_COLOR = '#fafaf7'

module.exports = ({ projectRoot }) => {
  // dev/ is a second Expo project that reuses this config, and Expo resolves asset paths from the project root.
  const getAssetPath = fileName => path.relative(projectRoot, path.join(__dirname, 'assets', fileName))

  return {
    name: 'Saltbox',
    slug: 'saltbox',
    scheme: 'saltbox',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    backgroundColor: SCREEN_BACKGROUND_COLOR,
    icon: getAssetPath('icon.png'),
    ios: {
      bundleIdentifier: APPLICATION_ID,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APPLICATION_ID,
      adaptiveIcon: {
        foregroundImage: getAssetPath('adaptive-icon.png'),
        monochromeImage: getAssetPath('adaptive-icon-monochrome.png'),
        backgroundColor: ICON_BACKGROUND_COLOR,
      },
    },
    plugins: [
      'expo-sqlite',
      // The plugin's Android backup rules include only shared preferences, which would leave the recipe database out
      // of backups and device transfers. A restored session token cannot be decrypted, and the module discards it.
      ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
      'expo-font',
      'expo-localization',
      [
        'expo-splash-screen',
        { image: getAssetPath('splash.png'), imageWidth: 180, backgroundColor: SCREEN_BACKGROUND_COLOR },
      ],
      '@react-native-vector-icons/material-design-icons',
    ],
  }
}
