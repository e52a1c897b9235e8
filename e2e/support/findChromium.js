import { existsSync } from 'node:fs'
import path from 'node:path'

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome']

/** Returns the path of the system's Chromium. Playwright itself looks only for the builds that it downloads. */
export function findChromium() {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH

  const directories = process.env.PATH.split(path.delimiter)
  const candidatePaths = EXECUTABLE_NAMES.flatMap(name => directories.map(directory => path.join(directory, name)))
  const executablePath = candidatePaths.find(existsSync)
  if (!executablePath) throw new Error(`PATH has none of ${EXECUTABLE_NAMES.join(', ')}. Set CHROMIUM_PATH.`)
  return executablePath
}
