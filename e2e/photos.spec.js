import {
  createRecipe,
  getButton,
  getField,
  getHeading,
  getRecipeRow,
  getSheet,
  launchApp,
  pressButton,
  signInAs,
} from './support/actions'
import { expect, test } from './support/fixtures'

const PHOTO_PATH = 'dev/fakeServer/pages/orzo.jpg'
const RECIPE = { title: 'Buttered orzo', ingredients: ['1 cup orzo'], steps: ['Boil the orzo.'] }

async function choosePhoto(page) {
  await pressButton(page, 'Add a photo')
  const fileChooser = page.waitForEvent('filechooser')
  await pressButton(page, 'Choose from library')
  await (await fileChooser).setFiles(PHOTO_PATH)
}

async function expectLoadedImage(image) {
  await expect.poll(() => image.evaluate(element => element.naturalWidth)).toBeGreaterThan(0)
}

/** Returns a live list of "METHOD status" for each response from /media. */
function recordMediaResponses(page) {
  const responses = []
  page.on('response', response => {
    if (response.url().includes('/media')) responses.push(`${response.request().method()} ${response.status()}`)
  })
  return responses
}

test('a photo added offline is uploaded after consent, fetched back when lost, and deleted', async ({
  page,
  context,
}) => {
  const mediaResponses = recordMediaResponses(page)
  await launchApp(page)
  await signInAs(page, 'Free')
  await createRecipe(page, RECIPE)

  await context.setOffline(true)
  await choosePhoto(page)
  await pressButton(getSheet(page, 'Keep copies of your photos?'), 'Keep copies')
  await expectLoadedImage(page.getByRole('img', { name: `Photo of ${RECIPE.title}` }))
  await context.setOffline(false)
  await expect.poll(() => mediaResponses).toEqual(['POST 201'])

  await pressButton(page, 'Back')
  await expectLoadedImage(getRecipeRow(page, RECIPE.title).locator('img'))
  await page.evaluate(() => caches.delete('photos'))
  await page.reload()
  await expectLoadedImage(getRecipeRow(page, RECIPE.title).locator('img'))

  await getRecipeRow(page, RECIPE.title).click()
  await pressButton(page, 'Change photo')
  await pressButton(page, 'Remove photo')
  await pressButton(page, 'Remove')
  await expect(getButton(page, 'Add a photo')).toBeVisible()
  await expect.poll(() => mediaResponses).toEqual(['POST 201', 'GET 200', 'DELETE 204'])
})

test("an imported page's image is fetched without the token, and is not uploaded unasked", async ({
  page,
  fakeServer,
}) => {
  const mediaResponses = recordMediaResponses(page)
  await launchApp(page)
  await signInAs(page, 'Free')
  await page.goto(`/?${new URLSearchParams({ share: fakeServer.getPageUrl('with-markup') })}`)
  await expect(getField(page, 'Title')).toHaveValue('Lemon Chickpea Orzo')
  await pressButton(page, 'Save')
  await expect(getHeading(page, 'Before you save')).toBeVisible()

  const imageRequest = page.waitForRequest('**/orzo.jpg')
  await pressButton(page, 'Save')
  await getRecipeRow(page, 'Lemon Chickpea Orzo').click()

  await expectLoadedImage(page.getByRole('img', { name: 'Photo of Lemon Chickpea Orzo' }))
  expect(await (await imageRequest).allHeaders()).not.toHaveProperty('authorization')
  await expect(getButton(page, 'Keep a copy in your account?')).toBeVisible()
  expect(mediaResponses).toEqual([])
})
