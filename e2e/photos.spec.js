import {
  createRecipe,
  getButton,
  getHeading,
  getRecipeRow,
  getSheet,
  launchApp,
  pressButton,
  signInAs,
  typeRecipe,
} from './support/actions'
import { expect, test } from './support/fixtures'

const PHOTO_PATH = 'dev/fakeServer/pages/orzo.jpg'
const TRANSPARENT_PNG_PATH = 'assets/splash.png'
const RECIPE = { title: 'Buttered orzo', ingredients: ['1 cup orzo'], steps: ['Boil the orzo.'] }

const getImage = (page, name = `Photo of ${RECIPE.title}`) => page.getByAltText(name).filter({ visible: true })

async function choosePhotos(page, ...filePaths) {
  await pressButton(page, 'Add a photo')
  const fileChooser = page.waitForEvent('filechooser')
  await pressButton(page, 'Choose from library')
  await (await fileChooser).setFiles(filePaths)
}

async function expectLoadedImage(image) {
  await expect.poll(() => image.evaluate(element => element.naturalWidth)).toBeGreaterThan(0)
}

/** Returns a live list of "METHOD status" for each request that changes the account's photos. */
function recordMediaWrites(page) {
  const writes = []
  page.on('response', response => {
    const method = response.request().method()
    if (response.url().includes('/media') && method !== 'GET') writes.push(`${method} ${response.status()}`)
  })
  return writes
}

test.beforeEach(({ page }) => launchApp(page))

test('photos that are added in the editor stay on the saved recipe', async ({ page }) => {
  await typeRecipe(page, RECIPE)
  await choosePhotos(page, PHOTO_PATH, TRANSPARENT_PNG_PATH)
  await expect(getButton(page, 'View photo 2')).toBeVisible()

  await pressButton(page, 'Save')

  await expect(getButton(page, 'View 2 photos')).toBeVisible()
})

test('a double tap zooms the full-screen photo', async ({ page }) => {
  await createRecipe(page, RECIPE)
  await choosePhotos(page, PHOTO_PATH)
  await pressButton(page, 'View photo')
  const image = getImage(page, 'Photo 1')
  await expectLoadedImage(image)
  const { width, height } = page.viewportSize()

  await page.mouse.dblclick(width / 2, height / 2)

  await expect.poll(async () => (await image.boundingBox()).width).toBeGreaterThan(2 * width)
})

test('a transparent PNG stays transparent', async ({ page }) => {
  await createRecipe(page, RECIPE)
  await choosePhotos(page, TRANSPARENT_PNG_PATH)
  await expectLoadedImage(getImage(page))

  const cornerAlpha = await getImage(page).evaluate(element => {
    const context = new OffscreenCanvas(1, 1).getContext('2d')
    context.drawImage(element, 0, 0)
    return context.getImageData(0, 0, 1, 1).data[3]
  })

  expect(cornerAlpha).toBe(0)
})

test.describe('with copies in the account', () => {
  let mediaWrites

  test.beforeEach(async ({ page }) => {
    mediaWrites = recordMediaWrites(page)
    await signInAs(page, 'Free')
    await createRecipe(page, RECIPE)
  })

  async function addPhotoWithConsent(page) {
    await choosePhotos(page, PHOTO_PATH)
    await pressButton(getSheet(page, 'Keep copies of your photos?'), 'Keep copies')
    await expectLoadedImage(getImage(page))
  }

  const expectOneUpload = () => expect.poll(() => mediaWrites).toEqual(['POST 201'])

  test('a photo that is added offline is uploaded on reconnecting', async ({ page, context }) => {
    await context.setOffline(true)
    await addPhotoWithConsent(page)

    await context.setOffline(false)

    await expectOneUpload()
  })

  test('a lost file is fetched back', async ({ page }) => {
    await addPhotoWithConsent(page)
    await expectOneUpload()

    await page.evaluate(() => caches.delete('photos'))
    await page.reload()

    await expectLoadedImage(getRecipeRow(page, RECIPE.title).locator('img'))
  })

  test('removing a photo deletes its copy', async ({ page }) => {
    await addPhotoWithConsent(page)
    await expectOneUpload()

    for (const name of ['View photo', 'Remove photo', 'Remove']) await pressButton(page, name)

    await expect.poll(() => mediaWrites).toEqual(['POST 201', 'DELETE 204'])
  })
})

test.describe("an imported page's image", () => {
  const TITLE = 'Lemon Chickpea Orzo'

  async function importPage(page, fakeServer) {
    await signInAs(page, 'Free')
    await page.goto(`/?${new URLSearchParams({ share: fakeServer.getPageUrl('with-markup') })}`)
    await expect(getHeading(page, 'Before you save')).toBeVisible()
    await pressButton(page, 'Save')
    await expectLoadedImage(getImage(page, `Photo of ${TITLE}`))
  }

  test('is fetched without the session token', async ({ page, fakeServer }) => {
    const imageRequest = page.waitForRequest('**/orzo.jpg', { timeout: 0 })

    await importPage(page, fakeServer)

    expect(await (await imageRequest).allHeaders()).not.toHaveProperty('authorization')
  })

  test('is not uploaded without consent', async ({ page, fakeServer }) => {
    const mediaWrites = recordMediaWrites(page)

    await importPage(page, fakeServer)

    await expect(getButton(page, 'Keep a copy in your account?')).toBeVisible()
    expect(mediaWrites).toEqual([])
  })
})
