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
]

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      // These layers import nothing from React Native, and run several times faster without its preset.
      displayName: 'logic',
      testEnvironment: 'node',
      roots: ['<rootDir>/app'],
      testMatch: ['<rootDir>/app/{api,database,domain,store}/**/*.test.js'],
    },
    {
      displayName: 'dev',
      testEnvironment: 'node',
      roots: ['<rootDir>/dev'],
      modulePathIgnorePatterns: ['<rootDir>/dev/dist'],
      transform: { '\\.m?js$': 'babel-jest' },
    },
    {
      displayName: 'native',
      preset: 'jest-expo',
      roots: ['<rootDir>/app'],
      testMatch: ['<rootDir>/app/{components,hooks,navigation,screens,services}/**/*.test.js'],
      resolver: 'react-native-worklets/jest/resolver',
      setupFilesAfterEnv: ['<rootDir>/test/setupNative.js'],
      transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
    },
  ],
}
