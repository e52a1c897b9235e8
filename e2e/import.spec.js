import {
  addAllergy,
  getButton,
  getField,
  getHeading,
  getRecipeRow,
  getSheet,
  getText,
  launchApp,
  pressButton,
  signInAs,
} from './support/actions'
import { expect, test } from './support/fixtures'

const INPUT_LABEL = 'Link or recipe text'
const CAPTION = [
  'Peanut noodles 🍜',
  'I make these every single week and you will too!',
  'Serves 2',
  '🥢 8 oz noodles',
  '🥜 3 tbsp peanut butter',
  '✨ 2 tbsp soy sauce',
  '1. Boil the noodles for 4 minutes.',
  '2. Toss with the peanut butter and soy sauce.',
  '#easydinner #noodles',
].join('\n')

function launchWithShare(page, text) {
  return page.goto(`/?${new URLSearchParams({ share: text })}`)
}

function sendShare(page, text) {
  return page.evaluate(detail => dispatchEvent(new CustomEvent('share', { detail })), text)
}

async function importInput(page, input) {
  await pressButton(page, 'Import')
  await getField(page, INPUT_LABEL).fill(input)
  await pressButton(page, 'Import recipe')
}

async function importPhoto(page) {
  await pressButton(page, 'Add a recipe')
  await pressButton(page, /^Photo/)
  const fileChooser = page.waitForEvent('filechooser')
  await pressButton(page, 'Choose from library')
  await (await fileChooser).setFiles('dev/fakeServer/pages/orzo.jpg')
}

async function expectPreview(page, title) {
  await expect(getHeading(page, 'Before you save')).toBeVisible()
  await expect(getHeading(page, title)).toBeVisible()
}

async function saveRecipe(page) {
  await pressButton(page, 'Save')
  await expect(getButton(page, 'Cook')).toBeVisible()
}

test('onboarding leads to Import, with the Library behind it', async ({ page }) => {
  await page.goto('/')

  await pressButton(page, /^Import a recipe/)

  await expect(getField(page, INPUT_LABEL)).toBeVisible()
  await pressButton(page, 'Close')
  await expect(getHeading(page, 'No recipes yet')).toBeVisible()
})

test('shares during onboarding wait, and a link resumes after sign-in', async ({ page, fakeServer }) => {
  const email = 'cook@example.com'
  await launchWithShare(page, CAPTION)
  await expect(getButton(page, 'Get started')).toBeVisible()
  await sendShare(page, fakeServer.getPageUrl('without-markup'))

  await pressButton(page, 'Get started')
  await pressButton(page, 'Import recipe')
  await getField(page, 'Email').fill(email)
  await pressButton(page, 'Email me a code')
  await expect(getField(page, 'Code')).toBeVisible()
  await getField(page, 'Code').fill(await fakeServer.getLatestCode(email))
  await pressButton(page, 'Sign in')
  await saveRecipe(page)
  await pressButton(page, 'Back')

  await expect(getRecipeRow(page, "Aunt Nell's Soda Bread")).toBeVisible()
  await expect(getButton(page, /^Peanut noodles.*Waiting to import/)).toBeVisible()
})

test('pasted text is split offline and without an account, and its original stays', async ({ page, context }) => {
  await launchApp(page)
  await context.grantPermissions(['clipboard-read', 'clipboard-write'])
  await page.evaluate(text => navigator.clipboard.writeText(text), CAPTION)
  await context.setOffline(true)

  await pressButton(page, 'Import')
  await pressButton(page, 'Paste what you copied')

  await expect(getText(page, '3 tbsp peanut butter')).toBeVisible()
  await pressButton(page, 'Original text')
  await expect(getText(page, /every single week/)).toBeVisible()
  await pressButton(page, 'Back')
  await saveRecipe(page)
  await pressButton(page, 'Back')
  await expect(getRecipeRow(page, 'Peanut noodles')).toBeVisible()
})

test.describe('a free user', () => {
  test.beforeEach(async ({ page }) => {
    await launchApp(page)
    await signInAs(page, 'Free')
  })

  test('saves a link that launched the app, without the model', async ({ page, fakeServer }) => {
    await launchWithShare(page, `You have to try this ${fakeServer.getPageUrl('with-markup')}`)

    await expectPreview(page, 'Lemon Chickpea Orzo')
    await saveRecipe(page)
    await pressButton(page, 'Back')
    await expect(getRecipeRow(page, 'Lemon Chickpea Orzo')).toBeVisible()
    expect(await fakeServer.getModelRequests()).toEqual([])
  })

  test("gets a video's caption in the preview", async ({ page }) => {
    // With the platform's reply attached as the page, the server reads the caption and contacts no live site.
    const base64 = Buffer.from(JSON.stringify({ title: CAPTION.replaceAll('\n', ' ') })).toString('base64')
    await page.route('**/import', route =>
      route.continue({ postData: { ...route.request().postDataJSON(), page: { base64 } } }),
    )

    await sendShare(page, 'https://www.tiktok.com/@cook/video/1')

    await expectPreview(page, 'Peanut noodles')
    await expect(getText(page, '3 tbsp peanut butter')).toBeVisible()
  })

  test('imports a link that was shared offline after a relaunch', async ({ page, context, fakeServer }) => {
    await context.setOffline(true)
    await sendShare(page, fakeServer.getPageUrl('with-markup'))
    await expect(getText(page, "You're offline; try again when connected")).toBeVisible()

    await context.setOffline(false)
    await page.reload()
    await pressButton(page, /Waiting to import/)
    await pressButton(page, 'Import recipe')

    await expectPreview(page, 'Lemon Chickpea Orzo')
  })

  test('types a recipe beside its photo, which stays on it', async ({ page, fakeServer }) => {
    await importPhoto(page)
    await pressButton(page, 'Type it in')

    await getField(page, 'Title').fill('Nan’s card')
    await pressButton(page, 'Save')

    await expect(page.getByRole('img', { name: 'Photo of Nan’s card' })).toBeVisible()
    expect(await fakeServer.getModelRequests()).toEqual([])
  })

  test('imports from a site that refuses the server', async ({ page, fakeServer }) => {
    const url = fakeServer.getPageUrl('browsers-only')

    const [siteRequest] = await Promise.all([page.waitForRequest(url), importInput(page, url)])

    await expectPreview(page, 'Smashed Cucumber Salad')
    expect(await siteRequest.headerValue('Authorization')).toBeNull()
  })

  test('is asked for the text of an empty page, and keeps its link', async ({ page, fakeServer }) => {
    const url = fakeServer.getPageUrl('empty')
    await importInput(page, url)
    await expect(getText(page, /couldn't find any text on that page/)).toBeVisible()

    await getField(page, 'Recipe text').fill(CAPTION)
    await pressButton(page, 'Import recipe')

    await expectPreview(page, 'Peanut noodles')
    await pressButton(page, 'Edit recipe')
    await expect(getField(page, 'Source link')).toHaveValue(url)
  })
})

test.describe('a Premium user', () => {
  test.beforeEach(async ({ page }) => {
    await launchApp(page)
    await signInAs(page, 'Premium')
  })

  test('consents, and the extracted recipe opens in Audit with its rule warning', async ({ page, fakeServer }) => {
    await addAllergy(page, /^Peanut/)
    await importInput(page, CAPTION)
    await expect(getSheet(page, 'Before you use the assistant')).toBeVisible()
    expect(await fakeServer.getModelRequests()).toEqual([])

    await pressButton(page, 'Allow')

    await expect(getHeading(page, 'Before you save')).toBeVisible()
    await expect(getButton(page, 'Edit it out')).toBeVisible()
    expect(await fakeServer.getModelRequests()).toMatchObject([{ task: 'import', rules: [{ kind: 'allergy' }] }])
  })

  test('gets complete markup in Audit without the model', async ({ page, fakeServer }) => {
    await importInput(page, fakeServer.getPageUrl('with-markup'))
    await pressButton(page, 'Allow')

    await expect(getHeading(page, 'Before you save')).toBeVisible()
    expect(await fakeServer.getModelRequests()).toEqual([])
  })

  test('has a photo transcribed after consent, with unreadable parts marked', async ({ page }) => {
    await importPhoto(page)
    await pressButton(page, 'Import recipe')
    await expect(getSheet(page, 'Before you use the assistant')).toContainText('photos')

    await pressButton(page, 'Allow')

    await expect(getText(page, /couldn’t read part of this/)).toBeVisible()
    await saveRecipe(page)
    await expect(page.getByRole('img', { name: 'Photo of Oat crisps' })).toBeVisible()
  })

  test('is told when the model takes no images', async ({ page, fakeServer }) => {
    await fakeServer.setModelMode('no_images')
    await importPhoto(page)
    await pressButton(page, 'Import recipe')

    await pressButton(page, 'Allow')

    await expect(getText(page, /assistant can't read photos/)).toBeVisible()
  })

  test('continues without the model after it fails', async ({ page, fakeServer }) => {
    await fakeServer.setModelMode('malformed')
    await importInput(page, fakeServer.getPageUrl('without-markup'))
    await pressButton(page, 'Allow')

    await pressButton(page, 'Continue without the assistant')

    await expectPreview(page, "Aunt Nell's Soda Bread")
  })
})
