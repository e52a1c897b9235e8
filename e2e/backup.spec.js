import { readFile } from 'node:fs/promises'

import { createArchive, createPaprikaRecipe, PHOTO_BASE64 } from '../test/archives'
import { omitBackupTime, packBackup, unpackBackup } from '../test/backups'
import { createVersion1Contents } from '../test/backupVersion1'
import {
  addAllergy,
  getField,
  getHeading,
  getRecipeRow,
  getText,
  launchApp,
  loadSampleRecipes,
  openTab,
  pressButton,
} from './support/actions'
import { expect, test } from './support/fixtures'

async function openFromSettings(page, rowName) {
  await openTab(page, 'Preferences')
  await pressButton(page, 'Settings')
  await pressButton(page, rowName)
}

async function chooseFile(page, buttonName, { name, bytes }) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, buttonName)])
  await fileChooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) })
}

async function downloadBackup(page) {
  await openFromSettings(page, /^Back up/)
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Make a backup')])
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) }
}

async function restoreFile(page, file, confirmLabel) {
  await openFromSettings(page, /^Restore a backup/)
  await chooseFile(page, 'Choose a backup', file)
  await pressButton(page, confirmLabel)
  await expect(getHeading(page, 'Backup restored')).toBeVisible()
  await pressButton(page, 'Go to the library')
}

test('a Paprika file brings in its recipes, skips a duplicate and lists a failure', async ({ page }) => {
  const soup = createPaprikaRecipe({
    name: 'Leek soup',
    ingredients: 'For the base:\n3 leeks\n4 cups stock',
    directions: '1. Simmer the leeks in the stock for 20 minutes.',
    notes: 'Better the next day.',
    categories: ['Winter'],
    photo_data: PHOTO_BASE64,
  })
  const bookmark = createPaprikaRecipe({ name: 'Bookmark', ingredients: '', directions: '' })
  await launchApp(page)

  await openFromSettings(page, 'Import from Paprika or Mela')
  await chooseFile(page, 'Choose a file', createArchive([soup, createPaprikaRecipe(), soup, bookmark]))

  await expect(getText(page, '2 recipes added')).toBeVisible()
  await expect(getText(page, '1 recipe already in your library')).toBeVisible()
  await expect(getText(page, 'It has no ingredients or steps.')).toBeVisible()
  await pressButton(page, 'Go to the library')
  await expect(getRecipeRow(page, 'Leek soup')).toContainText('winter')
  await getRecipeRow(page, 'Leek soup').click()
  await expect(getText(page, '4 cups stock')).toBeVisible()
  await expect(getField(page, 'Your notes')).toHaveValue('Better the next day.')
})

test('a backup restored into an empty app has equal content', async ({ page, browser }) => {
  await launchApp(page)
  await loadSampleRecipes(page)
  await addAllergy(page, 'Peanut', { member: 'Theo' })
  await restoreFile(page, packBackup(createVersion1Contents()), 'Restore and add 2 rules')
  const backup = await downloadBackup(page)

  const newPhone = await browser.newPage()
  await launchApp(newPhone)
  await restoreFile(newPhone, backup, 'Restore and add 3 rules')

  await expect(getHeading(newPhone, 'No recipes yet')).toBeHidden()
  const restoredContents = unpackBackup(await downloadBackup(newPhone))
  expect(omitBackupTime(restoredContents)).toEqual(omitBackupTime(unpackBackup(backup)))
  expect(Object.keys(restoredContents)).toEqual(expect.arrayContaining(Object.keys(createVersion1Contents())))
  await newPhone.close()
})
