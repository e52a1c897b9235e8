import { readFile } from 'node:fs/promises'

import { expect } from '@playwright/test'

import { getHeading, pressButton } from './actions'

export async function openFromSettings(page, rowName) {
  await pressButton(page, 'Preferences')
  await pressButton(page, 'Settings')
  await pressButton(page, rowName)
}

export async function chooseFile(page, buttonName, { name, bytes }) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, buttonName)])
  await fileChooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) })
}

export async function downloadBackup(page) {
  await openFromSettings(page, /^Back up/)
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Make a backup')])
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) }
}

export async function restoreFile(page, file, confirmLabel) {
  await openFromSettings(page, /^Restore a backup/)
  await chooseFile(page, 'Choose a backup', file)
  await pressButton(page, confirmLabel)
  await expect(getHeading(page, 'Backup restored')).toBeVisible()
  await pressButton(page, 'Go to the library')
}
