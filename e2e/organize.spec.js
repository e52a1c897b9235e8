import { AxeBuilder } from '@axe-core/playwright'

import { createArchive, createPaprikaRecipe } from '../test/archives'
import {
  getButton,
  getChip,
  getField,
  getRadio,
  getRecipeRow,
  getSheet,
  getText,
  launchApp,
  pressButton,
  typeRecipe,
} from './support/actions'
import { chooseFile } from './support/fileActions'
import { expect, test } from './support/fixtures'

const SOUP = 'Leek soup'
const CAKE = 'Apple cake'
const PILAF = 'Chicken pilaf'
const ANY_TITLE = new RegExp(`^(${SOUP}|${CAKE}|${PILAF})$`)

const RECIPES = [
  {
    name: SOUP,
    ingredients: '2 leeks\n3 potatoes\nSalt',
    directions: 'Simmer the leeks and potatoes for 20 minutes.',
    source: 'Grandma Ruth',
    rating: 3,
  },
  {
    name: CAKE,
    ingredients: '3 apples\n2 cups flour',
    directions: 'Bake the apples and flour at 350°F.',
    total_time: '2 hours',
    on_favorites: true,
    rating: 5,
    categories: ['Autumn'],
  },
  {
    name: PILAF,
    ingredients: '4 chicken thighs\n1 cup rice\n1 leek\n1 tbsp olive oil',
    directions: 'Cook the chicken, rice and leek in the oil.',
    total_time: '45 min',
  },
]

function expectTitles(page, titles) {
  return expect
    .poll(() => page.getByRole('button').getByText(ANY_TITLE).evaluateAll(listTextsByPosition))
    .toEqual(titles)
}

/** Runs in the page. A recycling list does not keep its rows in document order. */
function listTextsByPosition(elements) {
  const getTop = element => element.getBoundingClientRect().top
  return elements.sort((first, second) => getTop(first) - getTop(second)).map(element => element.textContent)
}

async function chooseOption(page, buttonName, optionName) {
  await pressButton(page, buttonName)
  await getRadio(page, optionName).click()
}

async function selectRecipes(page, titles) {
  await pressButton(page, 'Select recipes')
  for (const title of titles) await getChip(page, new RegExp(`^${title}`)).click()
}

async function getDownloadName(page, buttonName) {
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, buttonName)])
  return download.suggestedFilename()
}

test('an empty Library has no search or filters', async ({ page }) => {
  await launchApp(page)

  await expect(getField(page, 'Search recipes')).toBeHidden()
  await expect(getChip(page, 'Diner')).toBeHidden()
})

test.describe('with saved recipes', () => {
  test.beforeEach(async ({ page }) => {
    await launchApp(page)
    await pressButton(page, /^Move from another app/)
    await chooseFile(page, /^Choose/, createArchive(RECIPES.map(createPaprikaRecipe)))
    await pressButton(page, 'Go to the library')
  })

  test('the sort by time shows each time, and is kept after a relaunch', async ({ page }) => {
    await chooseOption(page, 'Sort: Newest', 'Time')
    await expectTitles(page, [SOUP, PILAF, CAKE])

    await page.reload()

    await expectTitles(page, [SOUP, PILAF, CAKE])
    await expect(getRecipeRow(page, SOUP)).toContainText('about 25 min')
    await expect(getText(getRecipeRow(page, PILAF), '45 min')).toBeVisible()
  })

  test('each filter narrows the list', async ({ page }) => {
    await getChip(page, 'Favorites').click()
    await expectTitles(page, [CAKE])

    for (const [buttonName, optionName, title] of [
      [/^Time:/, '30 min or less', SOUP],
      [/^Course:/, 'Desserts', CAKE],
      [/^Collection:/, 'Autumn', CAKE],
    ]) {
      await pressButton(page, 'Clear filters')
      await chooseOption(page, buttonName, optionName)
      await expectTitles(page, [title])
    }
  })

  test('a search for the source forgives one typo', async ({ page }) => {
    await getField(page, 'Search recipes').fill('grnadma')

    await expectTitles(page, [SOUP])
    await expect(getText(page, 'Nothing for “grnadma”. Showing grandma.')).toBeVisible()
  })

  test('a note that was just typed can be searched', async ({ page }) => {
    await getRecipeRow(page, PILAF).click()
    await getField(page, 'Your notes').fill('Good for a picnic')
    await pressButton(page, 'Back')

    await getField(page, 'Search recipes').fill('picnic')

    await expectTitles(page, [PILAF])
  })

  test('a collection that is started on Detail gains recipes and is shared', async ({ page }) => {
    await getRecipeRow(page, SOUP).click()
    await pressButton(page, 'More actions')
    await pressButton(page, 'Add to collection')
    await getField(page, 'Find or create a collection').fill('Winter')
    await pressButton(page, 'Done')
    await expect(getButton(page, 'In Winter')).toBeVisible()
    await pressButton(page, 'Back')

    await pressButton(page, 'Collections and tags')
    await pressButton(page, 'Winter, 1 recipe')
    await pressButton(page, 'More actions')
    await pressButton(page, 'Add or remove recipes')
    await getChip(page, /^Chicken pilaf/).click()
    await getChip(page, /^Leek soup/).click()
    await pressButton(page, 'Done')

    await expectTitles(page, [PILAF])
    expect(await getDownloadName(page, 'Share collection')).toBe('Winter.saltbox')
  })

  test('selected recipes get a tag, which the tag browser lists', async ({ page }) => {
    await chooseOption(page, 'Sort: Newest', 'Title')
    await selectRecipes(page, [SOUP, CAKE])
    await pressButton(page, 'Tag')
    await getField(page, 'Find or create a tag').fill('Potluck 🎉')
    await pressButton(page, /^Create/)
    await expect(getChip(page, 'potluck 🎉, 2 recipes')).toBeChecked()
    await pressButton(page, 'Close')
    await pressButton(page, 'Done')

    await chooseOption(page, 'Collections and tags', 'Tags')
    await pressButton(page, 'potluck 🎉, 2 recipes')

    await expectTitles(page, [CAKE, SOUP])
  })

  test('all recipes are selected and shared as one file', async ({ page }) => {
    await pressButton(page, 'Select recipes')
    await pressButton(page, 'Select all')

    expect(await getDownloadName(page, 'Share')).toBe('3 recipes.saltbox')
  })

  test('Undo after two deletions restores both', async ({ page }) => {
    for (const title of [SOUP, CAKE]) {
      await selectRecipes(page, [title])
      await pressButton(page, 'Delete')
    }
    await expect(getText(page, '2 recipes deleted')).toBeVisible()

    await pressButton(page, 'Undo')

    await expect(getRecipeRow(page, SOUP)).toBeVisible()
    await expect(getRecipeRow(page, CAKE)).toBeVisible()
  })

  test('Delete says that it removes several variants', async ({ page }) => {
    await getRecipeRow(page, SOUP).click()
    await pressButton(page, 'Edit')
    await getField(page, 'Ingredients').fill('4 leeks\n3 potatoes')
    await pressButton(page, 'Save')

    await pressButton(page, 'More actions')
    await pressButton(page, 'Delete')

    await expect(getSheet(page, 'Delete all 2 variants?')).toBeVisible()
  })

  test('a filter does not hide a new draft', async ({ page }) => {
    await getChip(page, 'Favorites').click()
    await typeRecipe(page, { title: 'Plum jam' })

    await pressButton(page, 'Close')

    await expect(getButton(page, /^Plum jam/)).toContainText('Unfinished draft')
  })

  test('five ingredients lead to "What can I make?", and the rest goes on the list', async ({ page }) => {
    await getField(page, 'Search recipes').fill('leeks potatoes chicken feta spinach')
    await pressButton(page, 'What can I make with these?')
    await expectTitles(page, [SOUP, PILAF])
    await expect(getText(page, 'Missing 1: rice')).toBeVisible()

    await pressButton(page, `Add to list: ${PILAF}`)
    await pressButton(page, `On your list: ${PILAF}`)

    await expect(getChip(page, /rice/i)).toBeVisible()
    await expect(getChip(page, /thigh/i)).toBeHidden()
  })

  test('the grid is a choice on a phone, and the default from 700 points', async ({ page }) => {
    const getRowWidth = async () => (await getRecipeRow(page, SOUP).boundingBox())?.width
    await pressButton(page, 'Show as a grid')
    await expect.poll(getRowWidth).toBeLessThan(390 / 2)
    await pressButton(page, 'Show as a list')
    await expect.poll(getRowWidth).toBeGreaterThan(390 / 2)

    await page.setViewportSize({ width: 700, height: 1000 })

    await expect.poll(getRowWidth).toBeLessThan(700 / 3)
  })

  test('axe finds no violation in the Library, light or dark', async ({ page }) => {
    await selectRecipes(page, [CAKE])

    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme })
      const listViolations = async () =>
        (await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations
      await expect.poll(listViolations).toEqual([])
    }
  })
})
