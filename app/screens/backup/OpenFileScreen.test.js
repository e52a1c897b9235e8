import { act, screen } from '@testing-library/react-native'

import { createArchive, createFile, createPaprikaRecipe } from '../../../test/archives'
import { packBackup } from '../../../test/backups'
import { createVersion1Contents } from '../../../test/backupVersion1'
import { renderApp } from '../../../test/renderApp'
import { countRows } from '../../../test/sqliteConnection'
import { createTestStores } from '../../../test/testStores'

async function chooseBackup(contents) {
  const stores = await createTestStores()
  stores.services.documents.pickedFile = packBackup(contents)
  const user = await renderApp(stores)
  await user.press(screen.getByRole('button', { name: 'Preferences' }))
  for (const name of ['Settings', /Restore a backup/, 'Choose a backup']) {
    await user.press(await screen.findByRole('button', { name }))
  }
  return { stores, user }
}

test('a rule that the cook unticks is not restored', async () => {
  const { stores, user } = await chooseBackup(createVersion1Contents())

  await user.press(await screen.findByRole('checkbox', { name: /Vegetarian/, checked: true }))
  await user.press(screen.getByRole('button', { name: 'Restore and add 1 rule' }))

  expect(await screen.findByText('1 allergy or diet rule')).toBeOnTheScreen()
  expect(stores.ruleStore.rules).toMatchObject([{ subject: 'sesame' }])
})

test('a backup from a newer version says why it is refused', async () => {
  await chooseBackup({ 'saltbox-backup.json': { format: 'saltbox-backup', version: 3 } })

  expect(await screen.findByText(/made by a newer Saltbox/)).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Choose a backup' })).toBeEnabled()
})

describe('a file from another app', () => {
  const ARCHIVE = createArchive([createPaprikaRecipe(), createPaprikaRecipe({ name: 'Waffles' })])

  /** Android may give a file no name to go by. */
  async function receiveFile({ bytes }) {
    const stores = await createTestStores()
    const user = await renderApp(stores)
    const file = { uri: 'file:///cache/1', name: '1', mimeType: 'application/octet-stream' }
    stores.services.documents.bytesByUri.set(file.uri, bytes)
    await act(async () => stores.services.shareIntake.sendShare(null, [file]))
    return { stores, user }
  }

  test('is imported only after the cook confirms, if it is an archive', async () => {
    const { stores, user } = await receiveFile(ARCHIVE)
    const importButton = await screen.findByRole('button', { name: 'Import 2 recipes' })
    expect(await countRows(stores.database, 'recipes')).toBe(0)

    await user.press(importButton)

    expect(await screen.findByText('2 recipes added')).toBeOnTheScreen()
  })

  test('opens the restore review if it is a backup', async () => {
    await receiveFile(packBackup(createVersion1Contents()))

    expect(await screen.findByRole('button', { name: 'Restore and add 2 rules' })).toBeOnTheScreen()
  })

  test('says so if it holds no recipes', async () => {
    await receiveFile(createFile('letter.txt', 'Dear Rosa'))

    expect(await screen.findByText(/found no recipes/)).toBeOnTheScreen()
  })
})
