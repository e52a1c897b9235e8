const { getSentryExpoConfig } = require('@sentry/react-native/metro')

// Expo's default config, plus the debug IDs that match a crash report to its source map.
const config = getSentryExpoConfig(__dirname)

// An export inlines EXPO_PUBLIC_* values into cached modules, but Metro's own cache key omits them.
config.cacheVersion = JSON.stringify([process.env.EXPO_PUBLIC_API_URL, process.env.EXPO_PUBLIC_SENTRY_DSN])

module.exports = config
