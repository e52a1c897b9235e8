const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@sentry/',
  '@shopify/flash-list',
  '@gorhom/',
  'mobx',
  'marked',
  'github-slugger',
  'color',
  'p-limit',
  'yocto-queue',
]
const transformIgnorePatterns = [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`]

// Metro's caller for Hermes. Babel's default profile rewrites /u regular expressions, which splits emoji differently.
const caller = { name: 'metro', bundler: 'metro', platform: 'ios', engine: 'hermes' }
const transform = { '\\.m?js$': ['babel-jest', { caller }] }

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      // These layers import nothing from React Native, and run several times faster without its preset.
      displayName: 'logic',
      testEnvironment: 'node',
      roots: ['<rootDir>/app'],
      testMatch: ['<rootDir>/app/{api,database,domain,lib,store}/**/*.test.js'],
      transform,
      transformIgnorePatterns,
    },
    {
      displayName: 'dev',
      testEnvironment: 'node',
      roots: ['<rootDir>/dev'],
      modulePathIgnorePatterns: ['<rootDir>/dev/dist'],
      transform,
      transformIgnorePatterns,
    },
    {
      displayName: 'native',
      preset: 'jest-expo',
      roots: ['<rootDir>/app'],
      testMatch: ['<rootDir>/app/{components,hooks,navigation,screens,services}/**/*.test.js'],
      resolver: 'react-native-worklets/jest/resolver',
      setupFilesAfterEnv: ['<rootDir>/test/setupNative.js'],
      transformIgnorePatterns,
    },
  ],
}
