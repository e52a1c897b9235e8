// Fails when an `expo export --source-maps` output contains a development or test module.
import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import path from 'node:path'

const FORBIDDEN_DIRECTORIES = ['/dev/', '/e2e/', '/test/', '/bench/', '/server/']

const exportDirectory = process.argv[2]
const readExportedJson = filePath => JSON.parse(readFileSync(path.join(exportDirectory, filePath), 'utf8'))

const { fileMetadata } = readExportedJson('metadata.json')

for (const platform of ['ios', 'android']) {
  const { sources } = readExportedJson(`${fileMetadata[platform].bundle}.map`)
  assert(sources.includes('/App.js'), `The ${platform} source map must list paths from the repository root.`)

  const forbiddenSources = sources.filter(source => FORBIDDEN_DIRECTORIES.some(prefix => source.startsWith(prefix)))
  assert.deepEqual(forbiddenSources, [], `The ${platform} bundle contains ${forbiddenSources.join(', ')}.`)
  console.log(`${platform}: ${sources.length} modules, none from ${FORBIDDEN_DIRECTORIES.join(' ')}`)
}
