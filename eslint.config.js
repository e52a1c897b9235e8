const expoConfig = require('eslint-config-expo/flat')
const { defineConfig } = require('eslint/config')
const globals = require('globals')

const layerZones = require('./eslint.layers')

const TEST_FILES = ['**/*.test.js', 'test/**']

const HERMES_MESSAGE = 'Hermes does not implement this.'
const HERMES_MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'RegExp', property: 'escape' },
  { object: 'Iterator' },
  ...['Segmenter', 'PluralRules', 'ListFormat', 'RelativeTimeFormat'].map(property => ({ object: 'Intl', property })),
]
const HERMES_MISSING_SYNTAX = [
  'Literal[regex.flags=/v/]',
  // Iterator helpers, such as map.values().filter().
  'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
    ':not([object.callee.object.name="Object"])' +
    '[property.name=/^(map|filter|flatMap|reduce|some|every|find|forEach|take|drop|toArray)$/]',
]

module.exports = defineConfig([
  // The server has its own linter, which parses decorators.
  { ignores: ['server/', '**/dist/', '**/.expo/', 'app/api/types.d.ts'] },
  expoConfig,
  { rules: { 'no-unused-vars': ['error', { ignoreRestSiblings: true }], 'prefer-const': 'error' } },
  {
    files: ['app/**', 'App.js', 'index.js'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: '.', from: ['./dev', './test'], message: 'Production code never imports dev/ or test/.' },
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        ...HERMES_MISSING_PROPERTIES.map(entry => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        ...HERMES_MISSING_SYNTAX.map(selector => ({ selector, message: HERMES_MESSAGE })),
        {
          selector: 'PropertyDefinition[value=null][key.type="Identifier"]',
          message: 'Metro drops a class field that has no initializer, so MobX would not observe it.',
        },
      ],
    },
  },
  {
    files: ['app/domain/**', 'app/lib/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?(react|expo|mobx)', message: 'app/domain and app/lib hold pure functions only.' }] },
      ],
    },
  },
  {
    files: ['app/{components,hooks,navigation,screens}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [{ regex: '/style/', importNamePattern: '^(light|dark)', message: 'Read colours from useTheme.' }],
        },
      ],
    },
  },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: ['**/*.mjs', '**/*.config.js', 'eslint.layers.js', 'plugins/**', 'e2e/**', 'bench/**'],
    languageOptions: { globals: globals.node },
  },
])
