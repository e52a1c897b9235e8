const path = require('node:path')

const { version } = require('./package.json')
const withAndroidBackupRules = require('./plugins/withAndroidBackupRules')
const withDocumentTypes = require('./plugins/withDocumentTypes')
const withoutIntentReplay = require('./plugins/withoutIntentReplay')
const withShareExtensionName = require('./plugins/withShareExtensionName')

const APPLICATION_ID = 'app.saltbox.recipes'
const ACCENT_COLOR = '#b34b29'
const ICON_BACKGROUND_COLOR = '#efede3'
const SCREEN_BACKGROUND_COLOR = '#fafaf7'
const DARK_SCREEN_BACKGROUND_COLOR = '#1c1a17'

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

module.exports = ({ projectRoot, applicationIdSuffix = '' }) => {
  const applicationId = APPLICATION_ID + applicationIdSuffix
  // dev/ is a second Expo project that reuses this config, and Expo resolves asset paths from the project root.
  const getAssetPath = fileName => path.relative(projectRoot, path.join(__dirname, 'assets', fileName))

  return {
    name: 'Saltbox',
    slug: 'saltbox',
    scheme: 'saltbox',
    version,
    platforms: ['ios', 'android'],
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    backgroundColor: SCREEN_BACKGROUND_COLOR,
    icon: getAssetPath('icon.png'),
    ios: {
      bundleIdentifier: applicationId,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      // Allows timer notifications while a Focus mode is on.
      entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    },
    android: {
      package: applicationId,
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
      // iOS 27 stops an app without a scene manifest at launch.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      'expo-sqlite',
      // The plugin's Android backup rules include only shared preferences, which would leave out the database.
      ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
      withAndroidBackupRules,
      'expo-font',
      'expo-localization',
      [
        'expo-splash-screen',
        {
          image: getAssetPath('splash.png'),
          imageWidth: 180,
          backgroundColor: SCREEN_BACKGROUND_COLOR,
          dark: { backgroundColor: DARK_SCREEN_BACKGROUND_COLOR },
        },
      ],
      '@react-native-vector-icons/material-design-icons',
      [
        'expo-notifications',
        { icon: getAssetPath('notification-icon.png'), color: ACCENT_COLOR, sounds: [getAssetPath('timer_alarm.wav')] },
      ],
      ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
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
        'expo-sharing',
        {
          ios: {
            enabled: true,
            appGroupId: `group.${applicationId}`,
            extensionBundleIdentifier: `${applicationId}.share-extension`,
            activationRule: {
              supportsText: true,
              supportsWebUrlWithMaxCount: 1,
              supportsImageWithMaxCount: 6,
              supportsFileWithMaxCount: 1,
            },
          },
          android: {
            enabled: true,
            singleShareMimeTypes: ['text/plain', 'image/*'],
            multipleShareMimeTypes: ['image/*'],
          },
        },
      ],
      withShareExtensionName,
      withDocumentTypes,
      withoutIntentReplay,
      ...getSentryPlugins(),
    ],
  }
}
