import { screen } from '@testing-library/react-native'

import { packBackup } from '../../../test/backups'
import { createVersion1Contents } from '../../../test/backupVersion1'
import { renderApp } from '../../../test/renderApp'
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
