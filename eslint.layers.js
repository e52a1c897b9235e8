const { readdirSync } = require('node:fs')

// In each list, a directory may import from those in its own row and in the rows above it.
const APP_LAYERS = [
  ['lib'],
  ['domain'],
  ['config', 'style'],
  ['database', 'api', 'services'],
  ['store'],
  ['context'],
  ['components', 'hooks'],
  ['screens'],
  ['navigation'],
]
const DOMAIN_LAYERS = [['text'], ['foods'], ['parsing'], ['recipe'], ['features']]

// A feature may import only those before it, so features form no cycle. An unlisted feature follows all of these.
const FEATURE_ORDER = [
  'rules',
  'search',
  'tags',
  'drinks',
  'scaling',
  'nutrition',
  'schedule',
  'audit',
  'taste',
  'variants',
  'pantry',
  'library',
  'cooking',
  'timeline',
  'sharing',
  'import',
  'drafts',
  'archives',
  'assistant',
  'chat',
  'planner',
  'shopping',
  'backup',
]
const featureNames = new Set([...FEATURE_ORDER, ...readdirSync(`${__dirname}/app/domain/features`)])

function createLayerZones(parentPath, layers) {
  const getPaths = directories => directories.map(directory => `${parentPath}/${directory}`)
  return layers.slice(0, -1).map((directories, index) => ({
    target: getPaths(directories),
    from: getPaths(layers.slice(index + 1).flat()),
    message: `${directories.join(', ')} must not import a later layer. See eslint.layers.js.`,
  }))
}

/** Zones for the rule import/no-restricted-paths. */
module.exports = [
  ...createLayerZones('./app', APP_LAYERS),
  ...createLayerZones('./app/domain', DOMAIN_LAYERS),
  ...createLayerZones(
    './app/domain/features',
    [...featureNames].map(name => [name]),
  ),
]
