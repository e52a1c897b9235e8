import { createArchive, createPaprikaRecipe, PHOTO_BASE64 } from '../test/archives'
import { omitBackupTime, packBackup, unpackBackup } from '../test/backups'
import { createVersion1Contents } from '../test/backupVersion1'
import {
  addAllergy,
  getButton,
  getField,
  getHeading,
  getRecipeRow,
  getSheet,
  getText,
  launchApp,
  loadSampleRecipes,
  pressButton,
  signInAs,
} from './support/actions'
import { chooseFile, downloadBackup, openFromSettings, restoreFile } from './support/fileActions'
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
const CAPTION_INGREDIENTS = '8 oz noodles\n3 tbsp peanut butter\n2 tbsp soy sauce'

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

async function saveFromEditor(page) {
  await pressButton(page, 'Save')
  await expect(getHeading(page, 'Before you save')).toBeVisible()
  await pressButton(page, 'Save')
}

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
  await saveFromEditor(page)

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
  await pressButton(page, 'Import recipe')

  await expect(getField(page, 'Ingredients')).toHaveValue(CAPTION_INGREDIENTS)
  await pressButton(page, 'Original text')
  await expect(getText(page, /every single week/)).toBeVisible()
  await pressButton(page, 'Back')
  await saveFromEditor(page)
  await expect(getRecipeRow(page, 'Peanut noodles')).toBeVisible()
})

test.describe('a free user', () => {
  test.beforeEach(async ({ page }) => {
    await launchApp(page)
    await signInAs(page, 'Free')
  })

  test('saves a link that launched the app, without the model', async ({ page, fakeServer }) => {
    await launchWithShare(page, `You have to try this ${fakeServer.getPageUrl('with-markup')}`)

    await expect(getField(page, 'Title')).toHaveValue('Lemon Chickpea Orzo')
    await saveFromEditor(page)
    await expect(getRecipeRow(page, 'Lemon Chickpea Orzo')).toBeVisible()
    expect(await fakeServer.getModelRequests()).toEqual([])
  })

  test("gets a video's caption in the editor", async ({ page }) => {
    // With the platform's reply attached as the page, the server reads the caption and contacts no live site.
    const base64 = Buffer.from(JSON.stringify({ title: CAPTION.replaceAll('\n', ' ') })).toString('base64')
    await page.route('**/import', route =>
      route.continue({ postData: { ...route.request().postDataJSON(), page: { base64 } } }),
    )

    await sendShare(page, 'https://www.tiktok.com/@cook/video/1')

    await expect(getField(page, 'Title')).toHaveValue('Peanut noodles')
    await expect(getField(page, 'Ingredients')).toHaveValue(CAPTION_INGREDIENTS)
  })

  test('imports a link that was shared offline after a relaunch', async ({ page, context, fakeServer }) => {
    await context.setOffline(true)
    await sendShare(page, fakeServer.getPageUrl('with-markup'))
    await expect(getText(page, "You're offline; try again when connected")).toBeVisible()

    await context.setOffline(false)
    await page.reload()
    await pressButton(page, /Waiting to import/)
    await pressButton(page, 'Import recipe')

    await expect(getField(page, 'Title')).toHaveValue('Lemon Chickpea Orzo')
  })

  test('imports from a site that refuses the server', async ({ page, fakeServer }) => {
    const url = fakeServer.getPageUrl('browsers-only')

    const [siteRequest] = await Promise.all([page.waitForRequest(url), importInput(page, url)])

    await expect(getField(page, 'Title')).toHaveValue('Smashed Cucumber Salad')
    expect(await siteRequest.headerValue('Authorization')).toBeNull()
  })

  test('is asked for the text of an empty page, and keeps its link', async ({ page, fakeServer }) => {
    const url = fakeServer.getPageUrl('empty')
    await importInput(page, url)
    await expect(getText(page, /couldn't find any text on that page/)).toBeVisible()

    await getField(page, 'Recipe text').fill(CAPTION)
    await pressButton(page, 'Import recipe')

    await expect(getField(page, 'Title')).toHaveValue('Peanut noodles')
    await expect(getField(page, /^Source/)).toHaveValue(url)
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

  test('continues without the model after it fails', async ({ page, fakeServer }) => {
    await fakeServer.setModelMode('malformed')
    await importInput(page, fakeServer.getPageUrl('without-markup'))
    await pressButton(page, 'Allow')

    await pressButton(page, 'Continue without the assistant')

    await expect(getField(page, 'Title')).toHaveValue("Aunt Nell's Soda Bread")
  })
})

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
