import { screen } from '@testing-library/react-native'

import { createFakePermission } from '../../../test/fakes/permission'
import { renderApp } from '../../../test/renderApp'
import { createTestStores, saveRecipe } from '../../../test/testStores'

/** Opens a recipe and chooses "Take a photo" while the camera has `permission`. */
async function startTakingPhoto(permission) {
  const photoPicker = { ...createFakePermission(), permission }
  const stores = await createTestStores({ photoPicker })
  photoPicker.takePhoto = async () => stores.services.photoFiles.addSourceFile(Uint8Array.of(0xff))
  await saveRecipe(stores)
  const user = await renderApp(stores)
  for (const name of [/^Pancakes/, 'Add a photo', 'Take a photo']) {
    await user.press(await screen.findByRole('button', { name }))
  }
  return { user, photoPicker }
}

test('the camera permission is explained before it is requested', async () => {
  const { user, photoPicker } = await startTakingPhoto('requestable')
  await screen.findByText('Photograph your dish')
  expect(photoPicker.permission).toBe('requestable')

  await user.press(screen.getByRole('button', { name: 'Continue' }))

  expect(await screen.findByLabelText('Photo of Pancakes')).toBeOnTheScreen()
})

test("a denied camera offers the phone's settings", async () => {
  await startTakingPhoto('denied')

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen()
})
