import { readFile } from 'node:fs/promises'

import { createArchive, createFile, createPaprikaRecipe, PHOTO_BASE64 } from '../test/archives'
import { omitBackupTime, packBackup, unpackBackup } from '../test/backups'
import { createVersion1Contents } from '../test/backupVersion1'
import {
  getField,
  getHeading,
  getRecipeRow,
  getText,
  launchApp,
  loadSampleRecipes,
  pressButton,
} from './support/actions'
import { chooseFile, downloadBackup, openFromSettings, restoreFile } from './support/fileActions'
import { expect, test } from './support/fixtures'

/** It holds a sesame allergy and one other rule. */
const BACKUP = packBackup(createVersion1Contents())

async function openFile(page, file) {
  await openFromSettings(page, /^Move from another app/)
  await chooseFile(page, 'Choose a file', file)
}

test('a Paprika file brings in its recipes, skips a duplicate and lists a failure', async ({ page }) => {
  const soup = createPaprikaRecipe({ name: 'Leek soup', ingredients: '4 cups stock', notes: 'Better the next day.' })
  await launchApp(page)

  await openFile(page, createArchive([soup, createPaprikaRecipe(), soup, createFile('Stew.paprikarecipe', '{')]))

  await expect(getText(page, '2 recipes added')).toBeVisible()
  await expect(getText(page, '1 recipe already in your library')).toBeVisible()
  await expect(getText(page, 'The file is damaged or incomplete.')).toBeVisible()
  await pressButton(page, 'Go to the library')
  await getRecipeRow(page, 'Leek soup').click()
  await expect(getText(page, '4 cups stock')).toBeVisible()
  await expect(getField(page, 'Your notes')).toHaveValue('Better the next day.')
})

test("a recipe shared as a file is checked against the receiver's rules, then added", async ({ page, browser }) => {
  await launchApp(page)
  await openFile(
    page,
    createPaprikaRecipe({ name: 'Hummus', ingredients: '3 tbsp tahini', notes: 'Private', photo_data: PHOTO_BASE64 }),
  )
  await pressButton(page, 'Share')
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, /^As a Saltbox file/)])
  const receiver = await browser.newPage()
  await launchApp(receiver)
  await restoreFile(receiver, BACKUP, 'Restore and add 2 rules')

  await openFile(receiver, { name: download.suggestedFilename(), bytes: await readFile(await download.path()) })

  await expect(getText(receiver, /^Contains sesame/).first()).toBeVisible()
  await expect(receiver.getByRole('img', { name: 'Photo of Hummus' })).toBeVisible()
  await pressButton(receiver, 'Add with warning')
  await expect(getField(receiver, 'Your notes')).toHaveValue('')
  await receiver.close()
})

test('a backup restored into an empty app has equal content', async ({ page, browser }) => {
  await launchApp(page)
  await loadSampleRecipes(page)
  await restoreFile(page, BACKUP, 'Restore and add 2 rules')
  const backup = await downloadBackup(page)

  const newPhone = await browser.newPage()
  await launchApp(newPhone)
  await restoreFile(newPhone, backup, 'Restore and add 2 rules')

  await expect(getHeading(newPhone, 'No recipes yet')).toBeHidden()
  const restoredContents = unpackBackup(await downloadBackup(newPhone))
  expect(omitBackupTime(restoredContents)).toEqual(omitBackupTime(unpackBackup(backup)))
  expect(Object.keys(restoredContents)).toEqual(
    expect.arrayContaining(['data/chatMessages-1.json', 'photos/flatbread.jpg']),
  )
  await newPhone.close()
})
