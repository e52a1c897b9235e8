const path = require('node:path')

const { version } = require('./package.json')

const APPLICATION_ID = 'app.saltbox.recipes'
const ACCENT_COLOR = '#b34b29'
const ICON_BACKGROUND_COLOR = '#efede3'
const SCREEN_BACKGROUND_COLOR = '#fafaf7'

// Expo's template and the modules' dependencies declare these. WRITE_EXTERNAL_STORAGE is not among them, since the
// camera requires it before Android 10.
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
]

// The plugin uploads source maps during a release build, and fails the build without a Sentry account.
function getSentryPlugins() {
  const options = {
    organization: process.env.SENTRY_ORG,
    project: process.env.SENTRY_PROJECT,
    url: process.env.SENTRY_URL,
  }
  return options.organization && options.project ? [['@sentry/react-native/expo', options]] : []
}

module.exports = ({ projectRoot }) => {
  // dev/ is a second Expo project that reuses this config, and Expo resolves asset paths from the project root.
  const getAssetPath = fileName => path.relative(projectRoot, path.join(__dirname, 'assets', fileName))

  return {
    name: 'Saltbox',
    slug: 'saltbox',
    scheme: 'saltbox',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    backgroundColor: SCREEN_BACKGROUND_COLOR,
    icon: getAssetPath('icon.png'),
    ios: {
      bundleIdentifier: APPLICATION_ID,
      config: { usesNonExemptEncryption: false },
      // Allows timer notifications while a Focus mode is on.
      entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    },
    android: {
      package: APPLICATION_ID,
      adaptiveIcon: {
        foregroundImage: getAssetPath('adaptive-icon.png'),
        monochromeImage: getAssetPath('adaptive-icon-monochrome.png'),
        backgroundColor: ICON_BACKGROUND_COLOR,
      },
      // Without exact alarms, a timer can ring minutes late. The first covers Android 12; the second, 13 and later.
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM', 'android.permission.USE_EXACT_ALARM'],
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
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
      ['expo-notifications', { icon: getAssetPath('notification-icon.png'), color: ACCENT_COLOR }],
      [
        'expo-calendar',
        {
          calendarPermission:
            'Saltbox adds the start time of each part of a dish to your calendar, and updates it when your plans change.',
          remindersPermission: false,
        },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission: 'Saltbox uses the camera when you take a photo for a recipe.',
          photosPermission: 'Saltbox opens your photos when you choose one for a recipe.',
          microphonePermission: false,
        },
      ],
      [
        'expo-share-intent',
        {
          iosShareExtensionName: 'Save to Saltbox',
          iosActivationRules: {
            NSExtensionActivationSupportsText: true,
            NSExtensionActivationSupportsWebURLWithMaxCount: 1,
            NSExtensionActivationSupportsWebPageWithMaxCount: 1,
          },
          androidIntentFilters: ['text/*'],
        },
      ],
      ...getSentryPlugins(),
    ],
  }
}
