const path = require('node:path')

const { getDefaultConfig } = require('expo/metro-config')

const config = getDefaultConfig(__dirname)

// The app's source is outside this project root.
config.watchFolders = [path.dirname(__dirname)]
// expo-sqlite runs as WebAssembly in the browser.
config.resolver.assetExts.push('wasm')
// As in the root config, the values that an export inlines belong in the cache key.
config.cacheVersion = JSON.stringify([process.env.EXPO_PUBLIC_API_URL, process.env.EXPO_PUBLIC_FAKE_SERVER_URL])

module.exports = config
