import { readFile } from 'node:fs/promises'

import {
  addAllergy,
  createRecipe,
  getButton,
  getChip,
  getField,
  getHeading,
  getRecipeRow,
  getText,
  launchApp,
  loadSampleRecipes,
  openTab,
  pressButton,
  signInAs,
} from './support/actions'
import { expect, test } from './support/fixtures'

const ONION_TOAST = {
  title: 'Onion toast',
  ingredients: ['2 tbsp butter', '1 onion, sliced', '4 slices bread'],
  steps: ['Soften the onion in the butter and pile it on the bread.'],
}
const ONION_SOUP = {
  title: 'Onion soup',
  ingredients: ['1/4 cup butter', '2 onions', '4 cups water'],
  steps: ['Brown the onions in the butter, add the water and simmer.'],
}

function getDay(page, weekday) {
  return page.getByRole('group', { name: weekday })
}

/** Every day of next week can be filled, whichever day the test runs on. */
async function openNextWeek(page) {
  await openTab(page, 'Planner')
  await pressButton(page, 'Next week')
}

async function planRecipe(page, weekday, title) {
  await pressButton(page, `Add dinner on ${weekday}`)
  await getField(page, 'Search recipes').fill(title)
  await getRecipeRow(page, title).click()
  await expect(getDay(page, weekday)).toContainText(title)
}

async function shopForWeek(page) {
  await pressButton(page, 'Shop week')
  await pressButton(page, 'Add 2 dinners to the list')
  await expect(getHeading(page, 'Shopping list')).toBeVisible()
}

test.beforeEach(({ page }) => launchApp(page))

test('a subscriber plans one day, fills the rest within the rules, and swaps a dinner', async ({
  page,
  fakeServer,
}) => {
  await signInAs(page, 'Premium')
  await loadSampleRecipes(page)
  await addAllergy(page, 'Sesame')
  await openNextWeek(page)
  await planRecipe(page, 'Tuesday', 'Patty Melt')

  await pressButton(page, 'Fill week')
  await pressButton(page, 'Allow')

  await expect(getText(page, 'Add dinner')).toHaveCount(0)
  await expect(getDay(page, 'Tuesday')).toContainText('Patty Melt')
  await expect(page.getByRole('group').filter({ hasText: 'Tahini' })).toHaveCount(0)
  expect(JSON.stringify(await fakeServer.getModelRequests())).toMatch(/subject\W+sesame/i)

  await pressButton(page, 'Change dinner on Tuesday')
  await pressButton(page, 'Swap')

  await expect(getText(page, 'Tuesday swapped')).toBeVisible()
  await expect(getDay(page, 'Tuesday')).not.toContainText('Patty Melt')
})

test('a suggested title becomes a recipe through Audit and stays in its slot', async ({ page }) => {
  await signInAs(page, 'Premium')
  await openNextWeek(page)
  await pressButton(page, 'Fill week')
  await pressButton(page, 'Allow')
  await expect(getDay(page, 'Monday')).toContainText('Ingredients not checked')

  await pressButton(getDay(page, 'Monday'), /Write the recipe/)
  await expect(getHeading(page, 'Before you save')).toBeVisible()
  await pressButton(page, 'Save')
  await expect(getButton(page, 'Edit')).toBeVisible()
  await pressButton(page, 'Back')

  await expect(getDay(page, 'Monday')).toContainText('servings')
})

test('a planned week becomes one merged list, also when it is added twice', async ({ page }) => {
  await signInAs(page, 'Premium')
  for (const recipe of [ONION_TOAST, ONION_SOUP]) {
    await createRecipe(page, recipe)
    await pressButton(page, 'Back')
  }
  await openNextWeek(page)
  await planRecipe(page, 'Monday', ONION_TOAST.title)
  await planRecipe(page, 'Tuesday', ONION_SOUP.title)
  await shopForWeek(page)
  await pressButton(page, 'Back')
  await shopForWeek(page)

  await getChip(page, 'Bread, 4 slices').click()
  await expect(getChip(page, 'Bread, 4 slices')).toBeChecked()
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Share list')])

  expect(await readFile(await download.path(), 'utf8')).toBe(
    'Fruit and vegetables\n- Onions: 3\n\nDairy and chilled\n- Butter: 6 tbsp',
  )
})

test('a free user gets the Paywall in the Planner, and still shops offline', async ({ page, context }) => {
  await openTab(page, 'Planner')
  await pressButton(page, 'Add dinner on Monday')
  await pressButton(page, 'Decline')
  await expect(getHeading(page, 'Saltbox Premium')).toBeVisible()
  await pressButton(page, 'Close')

  await context.setOffline(true)
  await createRecipe(page, ONION_SOUP)
  await pressButton(page, /^Add to shopping list/)
  await pressButton(page, 'View')
  await getField(page, 'Add an item').fill('1 onion')
  await getField(page, 'Add an item').press('Enter')

  await expect(getChip(page, 'Onions, 3')).toBeVisible()
})
