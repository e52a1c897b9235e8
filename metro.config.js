const { getSentryExpoConfig } = require('@sentry/react-native/metro')

// This project builds only releases, which block cleartext. dev/ has its own config.
if (!process.env.EXPO_PUBLIC_API_URL?.startsWith('https://')) {
  throw new Error("EXPO_PUBLIC_API_URL must be the server's https:// URL.")
}

// Expo's default config, plus the debug IDs that match a crash report to its source map.
const config = getSentryExpoConfig(__dirname)

// An export inlines EXPO_PUBLIC_* values into cached modules, but Metro's own cache key omits them.
config.cacheVersion = JSON.stringify(Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_')))

module.exports = config
