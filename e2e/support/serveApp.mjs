// Exports the dev entry point for the web, unless the previous export is current, and serves it.
import { execSync } from 'node:child_process'
import { createHash } from 'node:crypto'
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs'
import { createServer } from 'node:http'
import path from 'node:path'

import express from 'express'

const SOURCE_PATHS = ['App.js', 'app', 'assets', 'dev', 'app.config.js', 'babel.config.js', 'package-lock.json']
const GENERATED_DIRECTORY_NAMES = ['dist', '.expo', 'node_modules', 'android', 'ios']
const OUTPUT_DIRECTORY = path.resolve('dev/dist')
const FINGERPRINT_PATH = path.join(OUTPUT_DIRECTORY, '.fingerprint')

function listFiles(sourcePath) {
  if (!statSync(sourcePath).isDirectory()) return [sourcePath]
  return readdirSync(sourcePath)
    .filter(name => !GENERATED_DIRECTORY_NAMES.includes(name) && !name.endsWith('.test.js'))
    .flatMap(name => listFiles(path.join(sourcePath, name)))
}

function computeFingerprint() {
  const inlinedSettings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
  const hash = createHash('sha256').update(JSON.stringify(inlinedSettings.sort()))
  for (const filePath of SOURCE_PATHS.flatMap(listFiles)) hash.update(filePath).update(readFileSync(filePath))
  return hash.digest('hex')
}

const fingerprint = computeFingerprint()
const isExportCurrent = existsSync(FINGERPRINT_PATH) && readFileSync(FINGERPRINT_PATH, 'utf8') === fingerprint
if (!isExportCurrent) {
  // An unminified bundle builds faster and keeps function names in stack traces.
  execSync('npx expo export --platform web --no-minify', { cwd: 'dev', stdio: 'inherit' })
  writeFileSync(FINGERPRINT_PATH, fingerprint)
}

const app = express()
  .use(express.static(OUTPUT_DIRECTORY))
  .get('/*route', (request, response) => response.sendFile('index.html', { root: OUTPUT_DIRECTORY }))

createServer(app).listen(Number(process.env.APP_PORT), '127.0.0.1')
