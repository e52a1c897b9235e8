import { screen } from '@testing-library/react-native'

import { renderApp } from '../../../test/renderApp'
import { createTestStores, saveRecipe } from '../../../test/testStores'

let stores, photoPicker, recipeId, user

beforeEach(async () => {
  stores = await createTestStores()
  photoPicker = stores.services.photoPicker
  photoPicker.pickedUris = [Uint8Array.of(0xff, 1), Uint8Array.of(0xff, 2)].map(
    stores.services.photoFiles.addSourceFile,
  )
  recipeId = (await saveRecipe(stores)).id
  user = await renderApp(stores)
})

async function pressButtons(...names) {
  for (const name of names) await user.press(await screen.findByRole('button', { name }))
}

const getPhotoIds = () => stores.photoPickerStore.getPhotoIds({ recipeId })

test('the camera permission is explained before it is requested', async () => {
  photoPicker.permission = 'requestable'
  await pressButtons(/^Pancakes/, 'Add a photo', 'Take a photo')
  await screen.findByText('Photograph a dish or a recipe')
  expect(photoPicker.permission).toBe('requestable')

  await pressButtons('Continue')

  expect(await screen.findByLabelText('Photo of Pancakes')).toBeOnTheScreen()
})

test("the explanation offers no way around the system's prompt", async () => {
  photoPicker.permission = 'requestable'
  await pressButtons(/^Pancakes/, 'Add a photo', 'Take a photo')
  await screen.findByRole('button', { name: 'Continue' })

  expect(screen.getAllByRole('button')).toHaveLength(1)
})

test("a denied camera offers the phone's settings", async () => {
  photoPicker.permission = 'denied'
  await pressButtons(/^Pancakes/, 'Add a photo', 'Take a photo')

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen()
})

describe('the viewer', () => {
  beforeEach(() => pressButtons(/^Pancakes/, 'Add a photo', 'Choose from library', 'View 2 photos'))

  test('makes the photo that it shows the cover', async () => {
    const [firstId, secondId] = getPhotoIds()

    await pressButtons('Next photo', 'Make cover')
    await screen.findByText('Cover')

    expect(getPhotoIds()).toEqual([secondId, firstId])
  })

  test('closes when the last photo is removed', async () => {
    await pressButtons('Remove photo', 'Remove', 'Remove photo', 'Remove')

    expect(await screen.findByRole('heading', { name: 'Pancakes' })).toBeOnTheScreen()
    expect(getPhotoIds()).toEqual([])
  })
})
